import {
  BLANK_CELL,
  pathOfPicture,
  PICTURE_SIZES,
  PLAIN_FRAME_ID,
  PRINT,
} from "@booth/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import { labBooth, SEAT_COLOURS } from "./factories";
import {
  archivedStrip,
  cellColours,
  colourIn,
  FRAME_COLOUR,
  nameOfColour,
  renderFrames,
} from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();
const COLOURS = [
  ...SEAT_COLOURS,
  BLANK_CELL,
  FRAME_COLOUR,
  "#808080",
  "#FFFFFF",
];

const colourAt = async (picture, x, y, width = 20) =>
  nameOfColour(await colourIn(picture, { x, y, width, height: 20 }), COLOURS);

async function expectFiles(phone, strip, cells) {
  const [print, sheet, story] = await Promise.all(
    (["print", "sheet", "story"] as const).map((name) =>
      phone.http.download(pathOfPicture(strip, name)),
    ),
  );
  expect(await sharp(print).metadata()).toMatchObject({
    width: 600,
    density: 300,
  });
  expect(await sharp(sheet).metadata()).toMatchObject({
    width: 1200,
    height: 1800,
    density: 300,
  });
  expect(await sharp(story).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
  for (const [row, { y }] of PRINT.cells.entries()) {
    expect(await colourAt(sheet, 300, y + 100)).toBe(cells[row]);
    expect(await colourAt(sheet, 900, y + 100)).toBe(cells[row]);
    expect(
      await colourAt(story, PICTURE_SIZES.story.width / 2, 430 + row * 310),
    ).toBe(cells[row]);
  }
  expect(await colourAt(sheet, 599, 0, 2)).toBe("#808080");
  expect(await colourAt(sheet, 604, 0)).toBe(FRAME_COLOUR);
}

test("the print, the sheet and the story follow a removal, and are for those who may see the strip", async () => {
  const { phones, strip } = await archivedStrip(the.server);
  await expectFiles(phones[0], strip, SEAT_COLOURS);
  const eve = await the.server.phone("Eve");
  await expectRefusal(
    eve.http.download(pathOfPicture(strip, "story")),
    "no_such_strip",
  );

  await phones[1].strips.removeCut(strip.id);
  await expectRefusal(
    phones[0].http.download(pathOfPicture(strip, "sheet")),
    "not_found",
  );
  await expectFiles(
    phones[0],
    await phones[0].strips.find(strip.id),
    SEAT_COLOURS.with(1, BLANK_CELL),
  );
});

test("with no renders, a strip is made on plain paper with its date, and says so", async () => {
  const {
    phones: [ada],
    booth,
  } = await labBooth(the.server);
  const { cover } = await renderFrames();
  await expectRefusal(
    ada.strips.confirm(booth, async () => ({ cover })),
    "bad_request",
  );

  const strip = await ada.strips.confirm(booth, async () => ({}));
  expect(strip.frameStyleId).toBe(PLAIN_FRAME_ID);
  const print = await ada.http.download(strip.print);
  expect(await cellColours(print, PRINT, COLOURS)).toEqual(SEAT_COLOURS);
  expect(await colourAt(print, 0, 0)).toBe("#FFFFFF");
  const [dateInk] = await colourIn(print, {
    x: 150,
    y: 1686,
    width: 300,
    height: 40,
  });
  expect(dateInk).toBeLessThan(230);
});

test("a lost cut stops Confirm until the host accepts it, and the strip then says whose it was", async () => {
  const {
    phones: [ada, ben, cleo],
    booth,
  } = await labBooth(the.server);
  const { store, media } = the.server.app.deps;
  await media.remove(
    (await store.booths.find(booth.id)).seats[1].takes[0].mediaKey,
  );

  await expect(ada.strips.confirm(booth, renderFrames)).rejects.toMatchObject({
    code: "cut_lost",
    message: expect.stringContaining("Ben"),
  });
  expect(await the.server.mediaKeys()).toHaveLength(3);

  await ada.strips.confirm(booth, renderFrames, { acceptsLostCuts: true });
  await cleo.strips.removeCut(booth.id);
  const { members } = await ben.strips.find(booth.id);
  expect(members.map(({ isLost }) => isLost)).toEqual([
    undefined,
    true,
    undefined,
    undefined,
  ]);
});
