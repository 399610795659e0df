import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { setStage } from "./support";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
  lockAndFetch,
  quartersOf,
} from "./support/shooting";

const stage = setStage();
const UPRIGHT = ["red", "green", "blue", "yellow"];

async function openLibrary() {
  const { ada, ben } = await adaInFullBooth(stage, { camera: "denied" });
  // Only its owner is served all of a cut. This client stays unconnected, so the browser keeps the seat.
  const owner = stage.server.client();
  owner.credentials.set(ada.user);
  return {
    /** Takes a file through the picker and the lock, and gives the picture that the server keeps. */
    async cutOf(name: string, file: Buffer) {
      const uploading = ada.page.waitForRequest("**/pictures/*");
      await chooseFromLibrary(ada, name, file);
      const upload = (await uploading).postDataBuffer() ?? Buffer.of();
      const { picture, width, height } = await lockAndFetch(ada, ben);
      const bytes = await owner.http.download(picture);
      await ada.button("Unlock").click();

      // Nothing but a JPEG of the final size, without its place or date, leaves the device.
      const { exif, ...sent } = await sharp(upload).metadata();
      expect(sent).toMatchObject({ format: "jpeg", width, height });
      expect(exif).toBeUndefined();
      return { bytes, size: [width, height] };
    },
    async expectRefused(name: string, file: Buffer, words: RegExp) {
      await chooseFromLibrary(ada, name, file);
      await ada.sees(words);
    },
  };
}

/** By way of a PNG: sharp shrinks a JPEG as it loads, and drops a few rows in doing so. */
const pixelsOf = async (picture: Uint8Array, width: number) =>
  sharp(await sharp(picture).autoOrient().png().toBuffer())
    .resize(width)
    .raw()
    .toBuffer();

async function pixelAt(picture: Uint8Array, left: number, top: number) {
  const area = { left, top, width: 1, height: 1 };
  return [...(await sharp(picture).extract(area).raw().toBuffer())];
}

const distance = (a: Buffer, b: Buffer) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - (b[at] ?? 0)), 0) /
  a.length;

test("library photos come out upright, unmirrored, on white and no larger than they were", async () => {
  const { cutOf, expectRefused } = await openLibrary();

  const upright = await drawQuarters(2400, 1600).png().toBuffer();
  const sideways = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const turned = await cutOf("sideways.jpg", sideways);
  expect(turned.size).toEqual([1080, 720]);
  expect(await quartersOf(turned.bytes)).toEqual(UPRIGHT);

  const progressive = await sharp(upright)
    .jpeg({ progressive: true })
    .toBuffer();
  for (const jpeg of [sideways, progressive]) {
    const unended = await cutOf("panorama.jpg", jpeg.subarray(0, -2));
    expect(await quartersOf(unended.bytes)).toEqual(UPRIGHT);
  }

  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const sticker = await sharp({
    create: { width: 120, height: 80, channels: 4, background: clear },
  })
    .png()
    .toBuffer();
  const flattened = await cutOf("sticker.png", sticker);
  expect(flattened.size).toEqual([120, 80]);
  expect(await quartersOf(flattened.bytes)).toEqual(Array(4).fill("white"));

  const heic = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic");
  await expectRefused("IMG_0001.jpg", heic, /^HEIC photos can't be read here/);
  await expectRefused(
    "notes.txt",
    Buffer.from("hello"),
    /not a picture we can use/,
  );
  await expectRefused(
    "cut-short.jpg",
    sideways.subarray(0, -2000),
    /damaged or cut short/,
  );

  const webp = await cutOf(
    "after.webp",
    await sharp(upright).resize(300).webp().toBuffer(),
  );
  expect(await quartersOf(webp.bytes)).toEqual(UPRIGHT);
});

// Real files from phones and cameras, which are not ours to keep in the repository.
const folder = process.env.BOOTH_MEDIA_DIR;

if (folder) {
  test("each picture in BOOTH_MEDIA_DIR comes through the picker right", async () => {
    const library = await openLibrary();
    const sample = (name: string) => readFile(join(folder, name));
    const cutOf = async (name: string, size: number[]) => {
      const cut = await library.cutOf(name, await sample(name));
      expect(cut.size, name).toEqual(size);
      return cut.bytes;
    };
    /** How far a cut is from the file as an independent decoder turns it upright and into sRGB. */
    const errorOf = async (name: string, size: number[]) => {
      const wanted = await sample(name);
      return distance(
        await pixelsOf(await cutOf(name, size), 48),
        await pixelsOf(wanted, 48),
      );
    };

    const sizes = {
      "Landscape_1.jpg": [1080, 720],
      "Landscape_2.jpg": [1080, 720],
      "Landscape_3.jpg": [1080, 720],
      "Landscape_6.jpg": [1080, 720],
      "Landscape_8.jpg": [1080, 720],
      "Portrait_6.jpg": [720, 1080],
      "gps-iphone.jpg": [600, 800],
      "p3-bars.jpg": [1000, 800],
      "photo.webp": [480, 360],
      "derived-panorama-4to1.jpg": [1080, 270],
    };
    for (const [name, size] of Object.entries(sizes)) {
      expect(await errorOf(name, size), name).toBeLessThan(3);
    }

    const toucan = await cutOf("alpha.png", [162, 150]);
    expect(Math.min(...(await pixelAt(toucan, 1, 1)))).toBeGreaterThan(250);
    const cmyk = await cutOf("cmyk.jpg", [100, 100]);
    expect(Math.max(...(await pixelAt(cmyk, 90, 90)))).toBeLessThan(60);
    await library.expectRefused(
      "landscape.heic",
      await sample("landscape.heic"),
      /^HEIC photos/,
    );
  });
}
