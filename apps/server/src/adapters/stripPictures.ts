import { BLANK_CELL, Refusal, type Rect, type Size } from "@booth/protocol";
import sharp, { type Sharp } from "sharp";
import { checkHeader } from "./pictures";

// Call these inside `queuePictureWork`.

const QUALITY = 90;
const THUMBNAIL = { side: 540, quality: 80 };
/** A device can draw a cut a pixel or two past its cell. */
const BLEED = 2;
const FINE_SIDE = 300;

/** A decoded picture: three bytes a pixel, sRGB. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

const open = ({ pixels, width, height }: Bitmap) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

async function toBitmap(picture: Sharp): Promise<Bitmap> {
  const { data, info } = await picture
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export const decodeStored = (bytes: Uint8Array) => toBitmap(sharp(bytes));

/** Refuses any other size before decoding. */
export async function decodeUpload(
  upload: Uint8Array,
  size: Size,
): Promise<Bitmap> {
  const { width, height } = await checkHeader(upload);
  if (width !== size.width || height !== size.height) {
    throw new Refusal("strip_size");
  }
  return toBitmap(sharp(upload, { failOn: "error" })).catch(() => {
    throw new Refusal("picture_damaged");
  });
}

export function cutOut(bitmap: Bitmap, area: Rect): Promise<Bitmap> {
  const left = Math.floor(area.x);
  const top = Math.floor(area.y);
  const width = Math.ceil(area.x + area.width) - left;
  const height = Math.ceil(area.y + area.height) - top;
  // sharp cuts only at whole pixels, which is too coarse for a small picture until it is enlarged.
  const zoom = Math.ceil(FINE_SIDE / Math.min(width, height));
  const part = open(bitmap)
    .extract({ left, top, width, height })
    .resize(width * zoom, height * zoom, { kernel: "nearest" })
    .extract({
      left: Math.floor((area.x - left) * zoom),
      top: Math.floor((area.y - top) * zoom),
      width: Math.floor(area.width * zoom),
      height: Math.floor(area.height * zoom),
    });
  return toBitmap(part);
}

export const shrink = (bitmap: Bitmap, side: number): Promise<Uint8Array> =>
  open(bitmap)
    .resize(side, side, { fit: "fill", kernel: "linear" })
    .raw()
    .toBuffer();

export function blankCells(bitmap: Bitmap, cells: Rect[]): void {
  const colour = Buffer.from(BLANK_CELL.slice(1), "hex");
  for (const { x, y, width, height } of cells) {
    const line = Buffer.alloc((width + 2 * BLEED) * 3, colour);
    for (let row = y - BLEED; row < y + height + BLEED; row += 1) {
      bitmap.pixels.set(line, (row * bitmap.width + x - BLEED) * 3);
    }
  }
}

/** Full colour resolution keeps the frame's edges and the date crisp. */
export const encode = (bitmap: Bitmap): Promise<Uint8Array> =>
  open(bitmap)
    .jpeg({ quality: QUALITY, chromaSubsampling: "4:4:4" })
    .toBuffer();

export const encodeThumbnail = (cover: Bitmap): Promise<Uint8Array> =>
  open(cover)
    .resize(THUMBNAIL.side)
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer();
