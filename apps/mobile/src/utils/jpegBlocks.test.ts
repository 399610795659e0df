import sharp from "sharp";
import { expect, test } from "vitest";
import { hasEveryJpegBlock } from "./jpegBlocks";

const raw = { width: 203, height: 77, channels: 3 } as const;
const pixels = new Uint8Array(raw.width * raw.height * 3).map(
  (_, at) => (at * at) % 251,
);
const photo = () => sharp(pixels, { raw });

test.each([
  ["4:2:0", photo().jpeg()],
  ["4:4:4", photo().jpeg({ chromaSubsampling: "4:4:4", quality: 100 })],
  ["coarse", photo().jpeg({ quality: 10, optimiseCoding: false })],
  ["grey", photo().toColourspace("b-w").jpeg()],
])(
  "a %s JPEG is whole without its end marker, and not with any less",
  async (_, picture) => {
    const jpeg = await picture.toBuffer();
    const isWholeUpTo = (end: number) =>
      hasEveryJpegBlock(jpeg.subarray(0, end));
    expect([jpeg.length, -1, -2].filter((end) => !isWholeUpTo(end))).toEqual(
      [],
    );
    expect([-4, 0.6 * jpeg.length, 200, 2, 0].filter(isWholeUpTo)).toEqual([]);
  },
);
