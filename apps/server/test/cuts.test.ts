import { randomUUID } from "node:crypto";
import { boothApi, pathOf } from "@booth/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  boothOf,
  drawPicture,
  labBooth,
  lockCut,
  lockTake,
  seat,
  shootingBooth,
  uploadPicture,
} from "./factories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

const takeKeys = async () =>
  (await t.server.app.db.selectFrom("takes").select("mediaKey").execute()).map(
    (row) => row.mediaKey,
  );
const storedOf = async (keys) =>
  (
    await Promise.all(keys.map((key) => t.server.app.deps.media.get(key)))
  ).filter(Boolean);

test("nobody can fetch a take until it is locked, and then only members", async () => {
  const {
    phones: [ada, ben],
    booth,
  } = await shootingBooth(t.server);
  const eve = await t.server.phone("Eve");
  const pushed = [];
  ada.booths.pictureArrived.on((path, bytes) =>
    pushed.push([path, new Uint8Array(bytes)]),
  );

  const noise = { type: "gaussian", mean: 128, sigma: 20 };
  const size = { width: 640, height: 480, channels: 3 };
  const photo = sharp({ create: { ...size, background: "grey", noise } });
  const takeId = await uploadPicture(ben, await photo.jpeg().toBuffer());
  const path = pathOf(boothApi.cutPicture, { boothId: booth.id, takeId });
  const preview = pathOf(boothApi.cutPreview, { boothId: booth.id, takeId });
  await expectRefusal(ada.http.download(path), "not_found");
  await expectRefusal(ada.http.download(preview), "not_found");

  const { cut } = (await lockTake(ben, takeId)).seats[1];
  await expect
    .poll(() => pushed)
    .toEqual([[cut.preview, await ada.http.download(preview)]]);
  expect(pushed[0][1].length).toBeLessThan(
    (await ada.http.download(path)).length,
  );
  expect(await sharp(pushed[0][1]).metadata()).toMatchObject({ height: 400 });
  expect(await sharp(await ada.http.download(path)).metadata()).toMatchObject({
    height: 480,
  });
  await expectRefusal(eve.http.download(preview), "not_found");
  await expectRefusal(eve.http.download(path), "not_found");

  await ben.booths.unlockCut();
  await expectRefusal(ada.http.download(path), "not_found");
});

test("a late retry replaces nothing, and takes that were not locked are deleted", async () => {
  const {
    phones: [ada],
    booth,
  } = await shootingBooth(t.server);
  const earlier = {
    params: { boothId: booth.id, takeId: randomUUID() },
    body: await drawPicture("red", 100, 100),
  };
  const laterId = await uploadPicture(ada, await drawPicture("blue", 200, 200));
  await Promise.all(
    [1, 2, 3].map(() => ada.http.call(boothApi.uploadPicture, earlier)),
  );
  const keys = await takeKeys();
  expect(keys).toHaveLength(2);

  const first = await lockTake(ada, laterId);
  await expectRefusal(
    ada.http.call(boothApi.uploadPicture, earlier),
    "cut_locked",
  );
  expect((await lockTake(ada, laterId)).seats[0].cut).toEqual(
    first.seats[0].cut,
  );
  expect(first.seats[0].cut).toMatchObject({ id: laterId, width: 200 });
  await expect.poll(() => storedOf(keys)).toHaveLength(1);
});

test("a seat can lock only its own take", async () => {
  const {
    phones: [ada, ben],
  } = await shootingBooth(t.server);
  const takeId = await uploadPicture(ben, await drawPicture("red"));
  await expectRefusal(lockTake(ada, takeId), "take_missing");
  await expectRefusal(lockTake(ben, takeId, randomUUID()), "take_missing");
});

test("a freed seat's cut is deleted, and whoever sits there next starts clean", async () => {
  const {
    phones: [ada, ben],
    booth,
  } = await shootingBooth(t.server);
  await lockCut(ada);
  const { picture } = (await lockCut(ben)).seats[1].cut;
  const keys = await takeKeys();
  await ben.booths.leave();

  const eve = await t.server.phone("Eve");
  const { seats } = await eve.booths.join({ code: booth.code });
  expect(seats.map(({ cut }) => cut !== null)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  await expectRefusal(eve.http.download(picture), "not_found");
  await expect.poll(() => storedOf(keys)).toHaveLength(1);
});

test("a booth that closes unfinished leaves no picture behind", async () => {
  const {
    phones: [ada, ben, cleo],
  } = await shootingBooth(t.server);
  await lockCut(ben);
  const keys = await takeKeys();
  await cleo.booths.leave();
  await ada.booths.leave();
  expect(await takeKeys()).toEqual([]);
  await expect.poll(() => storedOf(keys)).toEqual([]);
});

test("four locks at once open Strip Lab once, for everyone", async () => {
  const { phones } = await shootingBooth(t.server);
  const heard = phones.map(() => 0);
  phones.forEach((phone, n) =>
    phone.realtime.on("lab:ready", () => (heard[n] += 1)),
  );
  await Promise.all(phones.map((phone) => lockCut(phone)));
  await phones[3].booths.choose("shown");
  await expect
    .poll(() => phones.map((phone) => boothOf(phone).visibilityDraft))
    .toEqual(Array(4).fill("shown"));
  await expect.poll(() => heard).toEqual([1, 1, 1, 1]);
});

test("someone who steps out of Strip Lab is free, and the roll waits for them", async () => {
  const { phones, booth } = await labBooth(t.server);
  const [, ben] = phones;
  for (const phone of phones) await phone.booths.leave();
  await seat([ben]);
  await t.server.pass(60_000);

  const { booths } = await ben.http.call(boothApi.unfinishedRolls, {
    query: {},
  });
  expect(booths.map(({ id }) => id)).toEqual([booth.id]);
  await expectRefusal(ben.booths.resume(booth.id), "in_another_booth");
  await ben.booths.resume(booth.id, { leaveCurrent: true });
  expect(boothOf(ben)).toMatchObject({
    id: booth.id,
    state: "lab",
    hostId: ben.userId,
  });
  expect(boothOf(ben).seats.every(({ cut }) => cut)).toBe(true);
});
