import {
  BLANK_CELL,
  COVER,
  cropFor,
  PRINT,
  STRIP_LAYOUTS,
  stickerSvg,
} from "@booth/protocol";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import {
  boothOf,
  drawPicture,
  labBooth,
  lockCut,
  SEAT_COLOURS,
  shootingBooth,
  uploadPicture,
} from "./factories";
import {
  archivedStrip,
  cellColours,
  colourIn,
  confirmStrip,
  FRAME_COLOUR,
  nameOfColour,
  regionOf,
  renderStrip,
} from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();
const COLOURS = [...SEAT_COLOURS, BLANK_CELL];
const FORMATS = Object.entries(STRIP_LAYOUTS);

const svg = (body, width, height) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  )
    .png()
    .toBuffer();

/** A doodle on thin ruled lines, which no two ways of shrinking it agree on. */
const graphPaper = (pitch, width, height) =>
  svg(
    `<pattern id="p" width="${pitch}" height="${pitch}" patternUnits="userSpaceOnUse">
       <rect width="100%" height="100%" fill="white"/><path d="M0 0.5H${pitch}M0.5 0V${pitch}" stroke="#3060c0"/>
     </pattern>
     <rect width="100%" height="100%" fill="url(#p)"/>
     <circle cx="30%" cy="45%" r="20%" fill="none" stroke="black" stroke-width="9"/>`,
    width,
    height,
  );

const pixelsOf = (picture, area) =>
  sharp(picture).extract(regionOf(area)).raw().toBuffer();

const meanError = (a, b) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) /
  a.length;

const keysOf = async (strip) =>
  (await the.server.app.deps.store.strips.find(strip.id)).keys;

async function lose(...keys) {
  for (const key of keys) await the.server.app.deps.media.remove(key);
}

async function withStars() {
  const { phones } = await labBooth(the.server);
  await the.server.app.db
    .insertInto("ownerships")
    .values({ userId: phones[0].userId, additionId: "star", acquiredAt: 0 })
    .execute();
  const booth = await phones[0].booths.decorate(["star", "star", "star"]);
  return { phones, booth };
}

/** Each place holds the whole star: laying the art over it once more changes nothing. */
async function expectWholeStars(phone, strip) {
  for (const [format, layout] of FORMATS) {
    const picture = await phone.http.download(strip[format]);
    for (const place of layout.stickers) {
      const again = await sharp(picture)
        .extract(regionOf(place))
        .composite([{ input: Buffer.from(stickerSvg("star", place.width)) }])
        .removeAlpha()
        .raw()
        .toBuffer();
      expect(meanError(await pixelsOf(picture, place), again)).toBeLessThan(2);
    }
  }
}

describe("a strip", () => {
  test("shows ruled, tiny and very wide cuts in their cells, cropped where their owners chose", async () => {
    const { phones } = await shootingBooth(the.server);
    const pictures = await Promise.all([
      graphPaper(9, 1080, 810),
      graphPaper(4, 800, 1080),
      svg('<rect width="8" height="6" fill="orange"/>', 8, 6),
      graphPaper(12, 1080, 120),
    ]);
    for (const [index, phone] of phones.entries()) {
      await phone.booths.lockCut({
        pictureId: await uploadPicture(phone, pictures[index]),
        voiceId: null,
        source: "library",
        focus: { x: index % 2 ? 0 : 1, y: 1 },
      });
    }
    const { seats } = boothOf(phones[3]);
    const strip = await confirmStrip(phones[0]);

    for (const [format, { cells }] of FORMATS) {
      const picture = await phones[0].http.download(strip[format]);
      for (const { index, cut } of seats) {
        const cell = cells[index];
        const wanted = await sharp(
          await phones[index].http.download(cut.picture),
        )
          .extract(regionOf(cropFor(cut, cell, cut.focus)))
          .resize(cell.width, cell.height, { fit: "fill" })
          .raw()
          .toBuffer();
        expect(meanError(await pixelsOf(picture, cell), wanted)).toBeLessThan(
          4,
        );
      }
      const corner = await colourIn(picture, {
        x: 0,
        y: 0,
        width: 30,
        height: 30,
      });
      expect(nameOfColour(corner, [FRAME_COLOUR])).toBe(FRAME_COLOUR);
    }
  });

  test("holds the locked cuts, whatever the host drew in the cells", async () => {
    const { phones, booth } = await labBooth(the.server);
    const seats = booth.seats.map((seat) => ({
      ...seat,
      index: 3 - seat.index,
    }));
    const strip = await phones[0].strips.confirm(booth, () =>
      renderStrip(phones[0], { ...booth, seats }),
    );
    const print = await phones[0].http.download(strip.print);
    expect(await cellColours(print, PRINT, COLOURS)).toEqual(SEAT_COLOURS);
  });

  test("has its stickers over the cuts, and keeps them whole when cuts are removed", async () => {
    const { phones } = await withStars();
    const strip = await confirmStrip(phones[0]);
    await expectWholeStars(phones[0], strip);
    await phones[1].strips.removeCut(strip.id);
    await phones[2].strips.removeCut(strip.id);
    await expectWholeStars(phones[0], await phones[0].strips.find(strip.id));
  });

  test("that version 0.1.0 stored loses all of a removed cut, even where it overran its cell", async () => {
    const { phones, booth } = await withStars();
    const renders = await renderStrip(phones[0], booth);
    const strip = await confirmStrip(phones[0]);
    const keys = await keysOf(strip);
    for (const [format, { width, height }] of FORMATS) {
      const nudged = await sharp(Buffer.from(renders[format], "base64"))
        .extract({ left: 1, top: 1, width: width - 1, height: height - 1 })
        .extend({ right: 1, bottom: 1 })
        .jpeg({ quality: 90, chromaSubsampling: "4:4:4" })
        .toBuffer();
      await the.server.app.deps.media.put(keys[format], nudged);
    }

    await phones[0].strips.removeCut(strip.id);
    const after = await phones[1].strips.find(strip.id);
    await expectWholeStars(phones[1], after);
    const cover = await phones[1].http.download(after.cover);
    const [{ x, y, width }] = COVER.cells;
    for (const area of [
      { x, y, width: 400, height: 400 },
      { x, y: y - 1, width, height: 1 },
    ]) {
      expect(nameOfColour(await colourIn(cover, area), COLOURS)).toBe(
        BLANK_CELL,
      );
    }
  });

  test.each([
    ["its cover and print", ({ keys }) => [keys.cover, keys.print]],
    ["the others' cuts", ({ takes }) => takes],
  ])(
    "that has lost %s still lets a member go, and the rest stay",
    async (_, pick) => {
      const { phones, strip } = await archivedStrip(the.server);
      const { seats } = await the.server.app.deps.store.booths.find(strip.id);
      const takes = seats.map((seat) => seat.takes[0].mediaKey);
      await lose(...pick({ keys: await keysOf(strip), takes }));

      await phones[2].strips.removeCut(strip.id);
      const after = await phones[0].strips.find(strip.id);
      for (const [format, layout] of FORMATS) {
        const picture = await phones[0].http.download(after[format]);
        expect(await cellColours(picture, layout, COLOURS)).toEqual(
          SEAT_COLOURS.with(2, BLANK_CELL),
        );
      }
    },
  );
});

describe("a store that has stalled", () => {
  /** Until the returned function is called. */
  function stall(method) {
    const { media } = the.server.app.deps;
    const original = media[method].bind(media);
    let resume;
    const resumed = new Promise((resolve) => (resume = resolve));
    const spy = vi
      .spyOn(media, method)
      .mockImplementation((...args) => resumed.then(() => original(...args)));
    return { spy, resume };
  }

  test("holds up the confirms that read from it, and nobody's upload", async () => {
    const labs = await Promise.all(
      [1, 2, 3, 4].map(() => labBooth(the.server)),
    );
    const { phones } = await shootingBooth(the.server);
    const { spy, resume } = stall("get");
    const confirms = labs.map((lab) => confirmStrip(lab.phones[0]));
    await expect.poll(() => spy.mock.calls.length).toBe(16);

    expect((await lockCut(phones[0])).seats[0].cut).not.toBeNull();
    resume();
    expect(await Promise.all(confirms)).toHaveLength(4);
  });

  test("holds up no lock, whose preview still comes with it", async () => {
    const { phones } = await shootingBooth(the.server);
    await uploadPicture(phones[0], await drawPicture("black"));
    const stalls = [stall("get"), stall("remove")];
    const arrived = vi.fn();
    phones[1].realtime.on("cut:locked", ({ preview }) => arrived(preview));

    const { cut } = (await lockCut(phones[0])).seats[0];
    const preview = await phones[2].http.download(cut.preview);
    await expect
      .poll(() => arrived.mock.lastCall?.[0].length)
      .toBe(preview.length);
    for (const { resume } of stalls) resume();
    await expect.poll(() => the.server.mediaKeys()).toHaveLength(1);
  });
});

test("after a restart a preview is made once, however often it is fetched", async () => {
  const { phones, booth } = await labBooth(the.server);
  await the.server.restart();
  const get = vi.spyOn(the.server.app.deps.media, "get");
  const fetchAll = () =>
    Promise.all(
      phones.map(({ http }) => http.download(booth.seats[0].cut.preview)),
    );
  await fetchAll();
  const [preview] = await fetchAll();
  expect(await sharp(preview).metadata()).toMatchObject({ height: 400 });
  expect(get.mock.calls.filter(([key]) => key.endsWith(".jpg"))).toHaveLength(
    1,
  );
});

test("a picture that would take too much memory to open is refused by its header", async () => {
  const { phones } = await shootingBooth(the.server);
  const jpeg = await sharp(await drawPicture("teal"))
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.of(0xff, 0xc2));
  jpeg.writeUInt16BE(6000, frameHeader + 5);
  jpeg.writeUInt16BE(8000, frameHeader + 7);
  await expectRefusal(uploadPicture(phones[0], jpeg), "picture_too_large");
});
