import {
  CUT_JPEG_QUALITY,
  CUT_LONG_SIDE,
  MAX_PICTURE_PIXELS,
  Refusal,
  type Size,
} from "@booth/protocol";
import pLimit from "p-limit";
import sharp, { type Metadata, type ResizeOptions, type Sharp } from "sharp";

const FORMATS = ["jpeg", "png", "webp"];
const PREVIEW = { side: 400, quality: 75 };
/** The app's own uploads are all well below this. */
const LARGE_PIXELS = 4_000_000;
const MAX_DECODED_BYTES = 50_000_000;
/** Of a picture that can be decoded from top to bottom, about this many rows are held. */
const ROWS_HELD = 1024;

// Each upload is seen once, so libvips' cache would only hold memory.
sharp.cache(false);

function queue(atOnce: number, maxWaiting: number) {
  const limit = pLimit(atOnce);
  return <T>(work: () => Promise<T>): Promise<T> =>
    limit.pendingCount < maxWaiting
      ? limit(work)
      : Promise.reject(new Refusal("busy"));
}

/** Three of libuv's four threads. Work in here must not wait for the store or the database. */
export const queuePictureWork = queue(3, 1000);
/** One at a time bounds the memory, and leaves two threads to everyone else's cuts. */
const queueLargeUpload = queue(1, 16);

/** A decoded picture: three bytes a pixel, sRGB. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export const open = ({ pixels, width, height }: Bitmap) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

export async function toBitmap(picture: Sharp): Promise<Bitmap> {
  const { data, info } = await picture
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toUint8Array()
    .catch(() => Promise.reject(new Refusal("picture_damaged")));
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Gives a bitmap's memory to an object that nothing holds. Left to itself, V8 would get it back by
 * collecting the whole heap about once a booth, which costs as much as the pictures do.
 */
export function release({ pixels: { buffer } }: Bitmap): void {
  structuredClone(buffer, { transfer: [buffer as ArrayBuffer] });
}

export const decoding = (file: Uint8Array) => sharp(file, { failOn: "error" });

/** Fitted Huffman tables would save a few percent of a photo's bytes, for the same pixels at three times the CPU. */
export const toJpeg = (
  picture: Sharp,
  quality: number,
  chromaSubsampling = "4:2:0",
): Promise<Uint8Array> =>
  picture
    .jpeg({ quality, chromaSubsampling, optimiseCoding: false })
    .toBuffer();

/** What a decoder holds at once. For a progressive JPEG that is two bytes a sample. */
function decodedBytesOf(header: Metadata): number {
  const { format, width, height, channels, isProgressive } = header;
  if (format === "webp") return width * height * 4;
  const isHalved = header.chromaSubsampling === "4:2:0";
  const isWide = format === "jpeg" ? !isHalved : header.depth === "ushort";
  const rows = isProgressive ? height : Math.min(height, ROWS_HELD);
  return width * rows * channels * (isWide ? 2 : 1);
}

export async function checkHeader(upload: Uint8Array): Promise<Size> {
  if (upload.length === 0) throw new Refusal("picture_damaged");
  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      const isForeign = error.message.includes("unsupported image format");
      throw new Refusal(isForeign ? "picture_type" : "picture_damaged");
    });
  if (header.compression === "hevc") throw new Refusal("picture_heic");
  if (!FORMATS.includes(header.format)) throw new Refusal("picture_type");
  if (header.width * header.height > MAX_PICTURE_PIXELS)
    throw new Refusal("picture_too_large");
  if (decodedBytesOf(header) > MAX_DECODED_BYTES) {
    throw new Refusal(
      "picture_too_large",
      "That picture takes more than 50 MB to open. Choose a smaller copy.",
    );
  }
  return header;
}

/** Decodes an upload to an upright sRGB picture on white, so that none of its metadata is kept. */
async function clean<T>(
  upload: Uint8Array,
  resize: ResizeOptions,
  encode: (bitmap: Bitmap) => Promise<T>,
): Promise<T> {
  const { width, height } = await checkHeader(upload);
  const work = () =>
    queuePictureWork(async () => {
      const picture = decoding(upload).autoOrient().resize(resize);
      const bitmap = await toBitmap(picture);
      return encode(bitmap).finally(() => release(bitmap));
    });
  return width * height > LARGE_PIXELS ? queueLargeUpload(work) : work();
}

const encodeWhole = (bitmap: Bitmap) =>
  toJpeg(open(bitmap), CUT_JPEG_QUALITY * 100);

const within = (side: number, fit: "inside" | "outside") =>
  ({ width: side, height: side, fit, withoutEnlargement: true }) as const;

const encodePreview = (cut: Sharp) =>
  toJpeg(
    cut.resize({ ...within(PREVIEW.side, "outside"), kernel: "linear" }),
    PREVIEW.quality,
  );

export const cleanPicture = (upload: Uint8Array, resize: ResizeOptions) =>
  clean(upload, resize, async (bitmap) => ({
    bytes: await encodeWhole(bitmap),
  }));

export const cleanCut = (upload: Uint8Array) =>
  clean(upload, within(CUT_LONG_SIDE, "inside"), async (bitmap) => ({
    width: bitmap.width,
    height: bitmap.height,
    bytes: await encodeWhole(bitmap),
    preview: await encodePreview(open(bitmap)),
  }));

export const previewOf = (cut: Uint8Array): Promise<Uint8Array> =>
  queuePictureWork(() => encodePreview(decoding(cut)));
