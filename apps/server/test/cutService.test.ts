import { randomUUID } from "node:crypto";
import { AWAY_LIMIT_MS, DEFAULT_FRAME_ID } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  CutService,
  MAX_PICTURES,
} from "../../mobile/src/services/shoot/cutService";
import { TakeUploads } from "../../mobile/src/services/shoot/takeUploads";
import {
  boothOf,
  drawPicture,
  lockCut,
  seat,
  shootingBooth,
} from "./factories";
import { reconnect } from "./harness";
import { expectRefusal, linkTo, useServer } from "./useServer";

const context = useServer();

const photo = async (width = 640) => ({
  bytes: await drawPicture("teal", width, 480),
  width,
  height: 480,
});

/** Ada's uploads cross a link that the test breaks, with short pauses. Her socket is left alone. */
async function adaBehindLink({ stallMs = 30_000 } = {}) {
  const { server } = context;
  const { phones } = await shootingBooth(server);
  const [ada] = phones;
  const link = await linkTo(server);
  const { http, credentials } = server.client(link.url);
  credentials.set(ada);

  const tries = { count: 0, before: (_count) => {} };
  const call = (...args) => {
    tries.before((tries.count += 1));
    return http.call(...args);
  };
  const timing = { pausesMs: [5, 5, 5], stallMs };
  const uploads = new TakeUploads({ call }, timing);
  const cuts = new CutService(
    uploads,
    ada.booths,
    ada.tracker,
    ada.clock,
    randomUUID,
  );
  const phase = () => uploads.of(cuts.picture)?.phase;
  return { ada, cuts, link, tries, phase, timing };
}

test("a take is uploaded as soon as it exists, so locking sends nothing again", async () => {
  const { ada, cuts, tries, phase } = await adaBehindLink();
  cuts.setPicture(await photo(), "library");
  await expect.poll(phase).toBe("sent");

  cuts.setFocus({ x: 0.2, y: 0.5 });
  await cuts.lock();
  expect(tries.count).toBe(1);
  expect(ada.tracker.mySeat?.cut).toMatchObject({
    source: "library",
    focus: { x: 0.2, y: 0.5 },
  });
});

test("a lock waits for an upload that needs all three retries", async () => {
  const { ada, cuts, link, tries } = await adaBehindLink();
  tries.before = (count) => link.setDown(count < 4);
  cuts.setPicture(await photo(), "camera");
  await cuts.lock();
  expect(tries.count).toBe(4);
  expect(ada.tracker.mySeat?.cut?.id).toBe(cuts.picture.id);
});

test("after three retries an upload rests until Retry, or until the socket is back", async () => {
  const { ada, cuts, link, tries, phase } = await adaBehindLink();
  link.setDown(true);
  cuts.setPicture(await photo(), "camera");
  await expectRefusal(cuts.lock(), "offline");
  expect([phase(), tries.count]).toEqual(["failed", 4]);

  cuts.upload();
  await expect.poll(phase).toBe("failed");
  expect(tries.count).toBe(8);

  link.setDown(false);
  ada.realtime.disconnect();
  await reconnect(ada);
  await expect.poll(phase).toBe("sent");
});

test("an upload whose answer never comes is given up and sent again, and is stored once", async () => {
  const { cuts, link, tries, phase, timing } = await adaBehindLink({
    stallMs: 1000,
  });
  const { media } = context.server.app.deps;
  const put = media.put.bind(media);
  media.put = (...args) => {
    link.silence("down");
    media.put = put;
    return put(...args);
  };
  tries.before = (count) => {
    if (count > 1) timing.stallMs = 30_000;
  };
  cuts.setPicture(await photo(), "camera");
  await expect.poll(phase).toBe("sent");
  expect(tries.count).toBeGreaterThan(1);
  await expect.poll(() => context.server.mediaKeys()).toHaveLength(1);
});

test("a picture that the server refuses is not retried, and the next one can be locked", async () => {
  const { cuts, tries } = await adaBehindLink();
  cuts.setPicture(
    { ...(await photo()), bytes: Buffer.from("words") },
    "library",
  );
  await expectRefusal(cuts.lock(), "picture_type");
  expect(tries.count).toBe(1);

  cuts.setPicture(await photo(), "library");
  expect((await cuts.lock()).seats[0].cut).not.toBeNull();
});

test("an earlier take that is still retrying never replaces a later one", async () => {
  const { cuts, link, tries } = await adaBehindLink();
  tries.before = (count) => link.setDown(count === 1);
  const [first, second] = [await photo(500), await photo(600)];
  cuts.setPicture(first, "camera");
  cuts.setPicture(second, "camera");
  await expect
    .poll(() => cuts.uploads.of(cuts.draft.pictures[0]).phase)
    .not.toBe("sending");
  expect((await cuts.lock()).seats[0].cut.width).toBe(600);
});

test("a take that the server has dropped is sent again by the lock", async () => {
  const { phones } = await shootingBooth(context.server);
  const [ada] = phones;
  ada.cuts.setPicture(await photo(500), "camera");
  await ada.cuts.lock();
  await ada.booths.unlockCut();
  // Locking this one deletes the first from the server.
  ada.cuts.setPicture(await photo(600), "camera");
  await ada.cuts.lock();
  await ada.booths.unlockCut();

  ada.cuts.choosePicture(ada.cuts.draft.pictures[0].id);
  expect((await ada.cuts.lock()).seats[0].cut.width).toBe(500);
});

test("however many shared rounds follow, the picture that I chose stays in the row", async () => {
  const { phones } = await shootingBooth(context.server);
  const [{ cuts }] = phones;
  for (const width of [100, 101, 102])
    cuts.setPicture(await photo(width), "camera", width - 99);
  const chosen = cuts.draft.pictures[1];
  cuts.choosePicture(chosen.id);
  for (let round = 0; round < MAX_PICTURES; round += 1)
    cuts.setPicture(await photo(200 + round), "camera", round + 4);

  const widths = cuts.draft.pictures.map(({ width }) => width);
  expect(widths).toHaveLength(MAX_PICTURES);
  expect(widths.slice(0, 2)).toEqual([101, 201]);
  cuts.choosePicture(chosen.id);
  expect((await cuts.lock()).seats[0].cut.width).toBe(101);
});

test("a freed seat keeps its picture for that booth, and for no other", async () => {
  const { server } = context;
  const { phones, booth } = await shootingBooth(server);
  const [ada, ben] = phones;
  ben.cuts.setPicture(await photo(), "camera");
  const { id } = (await ben.cuts.lock()).seats[1].cut;
  ben.realtime.disconnect();
  await expect.poll(() => boothOf(ada).seats[1].awaySince).not.toBeNull();
  await server.pass(AWAY_LIMIT_MS);
  await reconnect(ben);

  await ben.booths.join({ code: booth.code });
  expect((await ben.cuts.lock()).seats[1].cut.id).toBe(id);

  await ben.booths.leave();
  expect(ben.cuts.draft).not.toBeNull();
  await ben.booths.open("private", DEFAULT_FRAME_ID);
  expect(ben.cuts.draft).toBeNull();
});

test("a draft is dropped when its guest is removed, and when the roll reaches Strip Lab", async () => {
  const { server } = context;
  const { phones } = await shootingBooth(server);
  const [ada, ben, cleo, dev] = phones;
  for (const phone of [ada, dev])
    phone.cuts.setPicture(await photo(), "camera");
  const { code } = await ada.booths.removeGuest(dev.userId);
  await expect.poll(() => dev.cuts.draft).toBeNull();

  const eve = await server.phone("Eve");
  await eve.booths.join({ code });
  for (const phone of [ben, cleo, eve]) await lockCut(phone);
  expect((await ada.cuts.lock()).state).toBe("lab");
  expect(ada.cuts.draft).toBeNull();
});

test("a draft from an earlier launch is taken up, unless it is for another booth", async () => {
  const { server } = context;
  const { phones } = await shootingBooth(server);
  phones[0].cuts.setPicture(await photo(), "camera");
  const { draft } = phones[0].cuts;

  const relaunched = await server.phone(phones[0]);
  relaunched.cuts.restore(draft);
  expect((await relaunched.cuts.lock()).seats[0].cut.id).toBe(draft.chosenId);

  const elsewhere = await server.phone("Eve");
  await seat([elsewhere]);
  elsewhere.cuts.restore(draft);
  expect(elsewhere.cuts.draft).toBeNull();
});
