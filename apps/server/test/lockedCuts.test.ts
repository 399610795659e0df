import { boothApi, CENTRED, pathOf } from "@booth/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import { drawPerson } from "./drawPerson";
import { boothOf, lockCut, shootingBooth, uploadPicture } from "./factories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

/** The share of a picture's pixels that are the room's green. */
async function greenIn(picture: Uint8Array): Promise<number> {
  const pixels = await sharp(picture).raw().toBuffer();
  let green = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (pixels[at + 1] > Math.max(pixels[at], pixels[at + 2]) + 60) green += 3;
  return green / pixels.length;
}

function previewsSentTo(phone): Uint8Array[] {
  const previews = [];
  phone.booths.pictureArrived.on((_path, bytes) => previews.push(bytes));
  return previews;
}

const redOnGreen = (width: number, height: number, red: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#0f0"/><path d="${red}" fill="#f00"/></svg>`),
  )
    .jpeg({ quality: 95 })
    .toBuffer();

test.each([
  ["wide", 1080, 300, CENTRED, "M340 0h400v300h-400Z"],
  ["tall", 400, 1000, { x: 0.5, y: 1 }, "M0 600h400v400H0Z"],
  ["nearly square", 1000, 900, { x: 0, y: 0 }, "M0 0H1000V750H900V900H0Z"],
])(
  "of a %s photo, the others get only what its two cells show",
  async (_shape, width, height, focus, cells) => {
    const {
      phones: [ada, ben],
    } = await shootingBooth(t.server);
    const sent = previewsSentTo(ada);
    const pictureId = await uploadPicture(
      ben,
      await redOnGreen(width, height, cells),
    );
    const lock = { pictureId, voiceId: null, source: "library", focus };
    const { cut } = (await ben.booths.lockCut(lock)).seats[1];
    await expect.poll(() => sent.length).toBe(1);

    for (const got of [
      sent[0],
      await ada.http.download(cut.picture),
      await ada.http.download(cut.preview),
    ]) {
      expect(await greenIn(got)).toBe(0);
      expect((await sharp(got).stats()).channels[0].mean).toBeGreaterThan(170);
    }
    expect(await greenIn(await ben.http.download(cut.picture))).toBeGreaterThan(
      0.01,
    );

    await ben.booths.unlockCut();
    const moved = (
      await ben.booths.lockCut({ ...lock, focus: { x: 1, y: 0.9 } })
    ).seats[1].cut;
    expect(
      await greenIn(await ada.http.download(moved.preview)),
    ).toBeGreaterThan(0.01);
    await expectRefusal(ada.http.download(cut.preview), "not_found");
  },
);

test("of a cut with a backdrop, no other member is served the room", async () => {
  const {
    phones: [ada, ben],
    booth,
  } = await shootingBooth(t.server);
  const sent = previewsSentTo(ada);
  await ada.booths.changeStyle({ lookId: "blush" });
  const pictureId = await uploadPicture(ben, await drawPerson());
  const lock = {
    pictureId,
    voiceId: null,
    source: "camera",
    focus: CENTRED,
    hasBackdrop: true,
  };
  await expectRefusal(ben.booths.lockCut(lock), "take_missing");

  const params = { boothId: booth.id, takeId: pictureId };
  const request = { params, body: { lookId: "blush" } };
  await expectRefusal(
    ada.http.call(boothApi.makeBackdrop, request),
    "take_missing",
  );
  await ben.http.call(boothApi.makeBackdrop, request);
  const { cut } = (await ben.booths.lockCut(lock)).seats[1];
  await expect.poll(() => sent.length).toBe(1);

  expect(await greenIn(sent[0])).toBe(0);
  for (const path of [
    cut.picture,
    cut.preview,
    pathOf(boothApi.cutPreview, params),
  ])
    expect(await greenIn(await ada.http.download(path))).toBe(0);
  expect(await greenIn(await ben.http.download(cut.picture))).toBeGreaterThan(
    0.5,
  );
});

test("after a block, neither of the two gets the other's cut, and the rest still do", async () => {
  const {
    phones: [ada, ben, cleo],
  } = await shootingBooth(t.server);
  const { cut: hers } = (await lockCut(cleo)).seats[2];
  await t.server.app.services.safety.block(ben, cleo.userId);
  const sent = previewsSentTo(cleo);
  const { cut: his } = (await lockCut(ben)).seats[1];
  await expect.poll(() => boothOf(cleo).seats[1].cut).not.toBeNull();

  expect(sent).toEqual([]);
  for (const part of ["picture", "preview"]) {
    await expectRefusal(cleo.http.download(his[part]), "not_found");
    await expectRefusal(ben.http.download(hers[part]), "not_found");
    expect((await ada.http.download(his[part])).length).toBeGreaterThan(0);
  }
});
