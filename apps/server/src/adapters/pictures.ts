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
const PREVIEW_SHORT_SIDE = 400;
const PREVIEW_QUALITY = 75;

// Each upload is seen once, so libvips' cache would only hold memory.
sharp.cache(false);

function lane(atOnce: number) {
  const limit = pLimit(atOnce);
  return <T>(work: () => Promise<T>): Promise<T> => {
    if (limit.pendingCount >= MAX_QUEUED) throw new Refusal("busy");
    return limit(work);
  };
}

/** Two at a time leave the rest of libuv's four threads to file reads and password hashing. */
export const queuePictureWork = lane(2);
/** A preview is quick and a lock waits for it, so it does not queue behind uploads. */
const queuePreview = lane(1);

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

/** A small copy of a picture that has been cleaned. */
export const previewOf = (picture: Uint8Array): Promise<Uint8Array> =>
  queuePreview(() =>
    sharp(picture)
      .resize(PREVIEW_SHORT_SIDE, PREVIEW_SHORT_SIDE, {
        fit: "outside",
        withoutEnlargement: true,
      })
      .jpeg({ quality: PREVIEW_QUALITY })
      .toBuffer(),
  );
