import {
  CUT_JPEG_QUALITY,
  MAX_PICTURE_PIXELS,
  Refusal,
  type Size,
} from "@booth/protocol";
import pLimit from "p-limit";
import sharp, { type ResizeOptions } from "sharp";

const FORMATS = ["jpeg", "png", "webp"];
const MAX_QUEUED = 200;

// Two at a time leave the rest of libuv's four threads to file reads and password hashing.
const limit = pLimit(2);

// Each upload is seen once, so libvips' cache would only hold memory.
sharp.cache(false);

/** Every use of sharp waits its turn here. */
export function queuePictureWork<T>(work: () => Promise<T>): Promise<T> {
  if (limit.pendingCount >= MAX_QUEUED) throw new Refusal("busy");
  return limit(work);
}

export interface CleanPicture extends Size {
  bytes: Uint8Array;
}

/** Decodes an upload and encodes it anew: an upright sRGB JPEG on white, with no metadata. */
export function cleanPicture(
  upload: Uint8Array,
  resize: ResizeOptions,
): Promise<CleanPicture> {
  return queuePictureWork(async () => {
    await checkHeader(upload);
    try {
      const { data, info } = await sharp(upload, {
        failOn: "error",
        limitInputPixels: MAX_PICTURE_PIXELS,
      })
        .autoOrient()
        .resize(resize)
        .flatten({ background: "white" })
        .jpeg({ quality: CUT_JPEG_QUALITY * 100 })
        .toBuffer({ resolveWithObject: true });
      return { bytes: data, width: info.width, height: info.height };
    } catch {
      throw new Refusal("picture_damaged");
    }
  });
}

export async function checkHeader(upload: Uint8Array): Promise<Size> {
  if (upload.length === 0) throw new Refusal("picture_damaged");
  const { format, compression, width, height } = await sharp(upload, {
    limitInputPixels: false,
  })
    .metadata()
    .catch((error: Error) => {
      const isForeign = error.message.includes("unsupported image format");
      throw new Refusal(isForeign ? "picture_type" : "picture_damaged");
    });
  if (compression === "hevc") throw new Refusal("picture_heic");
  if (!FORMATS.includes(format)) throw new Refusal("picture_type");
  if (width * height > MAX_PICTURE_PIXELS) {
    throw new Refusal("picture_too_large");
  }
  return { width, height };
}
