import {
  CENTRED,
  CUT_JPEG_QUALITY,
  CUT_LONG_SIDE,
  isRefusal,
  jpegPictureParts,
  MAX_PICTURE_PIXELS,
  Refusal,
  requirePictureFormat,
  withJpegEnd,
  type Focus,
  type Size,
} from "@booth/protocol";
import { parse as parseProfile } from "icc";
import pLimit from "p-limit";
import sharp, {
  type FailOnOptions,
  type Metadata,
  type ResizeOptions,
  type Sharp,
} from "sharp";
import { shrinkApart } from "./largePictures";
import { cropOf, shownPartsOf } from "./shownParts";

const PREVIEW = { side: 400, quality: 75 };
/** The app's own uploads are all well below both. */
const LARGE = { pixels: 4_000_000, decodedBytes: 8_000_000 };
const MAX_DECODED_BYTES = 50_000_000;
/** Of a picture that can be decoded from top to bottom, about this many rows are held. */
const ROWS_HELD = 1024;
/** Twice what a grainy cut takes. */
const MAX_BYTES_A_PIXEL = 0.5;
/** As Chromium names it, and as Apple and Android do. The longest has 3,144 bytes. */
const SRGB = { names: ["sRGB", "sRGB IEC61966-2.1"], maxBytes: 4096 };

// Each upload is seen once, so libvips' cache would only hold memory.
sharp.cache(false);
// SVG is for our own drawings. `checkHeader` keeps uploads from it.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Svg"].map(
    (format) => `VipsForeignLoad${format}`,
  ),
});

export function queue(atOnce: number, maxWaiting: number) {
  const limit = pLimit(atOnce);
  return <T>(work: () => Promise<T>): Promise<T> =>
    limit.pendingCount < maxWaiting
      ? limit(work)
      : Promise.reject(new Refusal("busy"));
}

/** Fewer than libuv's four threads, which files need too. Work in here must not wait for the store or the database. */
export const queuePictureWork = queue(3, 1000);
/** One at a time bounds the memory. */
const queueLargeUpload = queue(1, 16);

/** A decoded picture: three bytes a pixel, sRGB. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export const open = ({ pixels, width, height }: Bitmap) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

const onWhite = (picture: Sharp) =>
  picture.flatten({ background: "white" }).toColourspace("srgb");
const asDamaged = () => Promise.reject(new Refusal("picture_damaged"));

export async function toBitmap(picture: Sharp): Promise<Bitmap> {
  const raw = onWhite(picture).raw();
  const { data, info } = await raw.toUint8Array().catch(asDamaged);
  return { pixels: data, width: info.width, height: info.height };
}

const closedPort = new MessageChannel().port1;
closedPort.close();

/**
 * Frees a bitmap at once: what is transferred to a closed port is dropped. Left to itself, V8 would
 * collect the whole heap about once a booth, which costs as much as the pictures do.
 */
export function release({ pixels: { buffer } }: Bitmap): void {
  closedPort.postMessage(null, [buffer as ArrayBuffer]);
}

function isSrgb({ icc }: Metadata): boolean {
  if (!icc) return true;
  if (icc.length > SRGB.maxBytes) return false;
  try {
    return SRGB.names.includes(parseProfile(icc).description ?? "");
  } catch {
    return false;
  }
}

/** Browsers and phones tag their pictures as sRGB, and converting that to itself doubles the work. */
export const decoding = (
  file: Uint8Array,
  header?: Metadata,
  failOn: FailOnOptions = "error",
) => sharp(file, { failOn, ignoreIcc: !!header && isSrgb(header) });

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

export async function checkHeader(upload: Uint8Array): Promise<Metadata> {
  requirePictureFormat(upload);
  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(asDamaged);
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

/** Encodes an upload anew as an upright sRGB picture on white, so that none of its metadata is kept. */
async function encodeAnew(
  upload: Uint8Array,
  header: Metadata,
  resize: ResizeOptions,
): Promise<Uint8Array> {
  try {
    return await encode(upload, header, resize, "error");
  } catch (error) {
    if (header.format !== "jpeg" || !isRefusal(error, "picture_damaged"))
      throw error;
    // It may lack only its end marker. With one, missing rows are just a warning.
    return encode(withJpegEnd(upload), header, resize, "warning");
  }
}

async function encode(
  upload: Uint8Array,
  header: Metadata,
  resize: ResizeOptions,
  failOn: FailOnOptions,
): Promise<Uint8Array> {
  const isLarge =
    header.width * header.height > LARGE.pixels ||
    decodedBytesOf(header) > LARGE.decodedBytes;
  const picture = isLarge
    ? decoding(
        await queueLargeUpload(() => shrinkApart(upload, resize, failOn)),
      )
    : decoding(upload, header, failOn).autoOrient().resize(resize);
  return queuePictureWork(() =>
    toJpeg(onWhite(picture), CUT_JPEG_QUALITY * 100).catch(asDamaged),
  );
}

export const within = (side: number, fit: "inside" | "outside") =>
  ({ width: side, height: side, fit, withoutEnlargement: true }) as const;

export const cleanPicture = async (upload: Uint8Array, resize: ResizeOptions) =>
  encodeAnew(upload, await checkHeader(upload), resize);

/** As the app makes a cut. To encode that again would only cost time and detail. */
const isFinished = (header: Metadata, bytes: number) =>
  Math.max(header.width, header.height) <= CUT_LONG_SIDE &&
  bytes <= header.width * header.height * MAX_BYTES_A_PIXEL &&
  header.channels === 3 &&
  (header.orientation ?? 1) === 1 &&
  isSrgb(header);

export async function cleanCut(upload: Uint8Array) {
  const header = await checkHeader(upload);
  const parts = isFinished(header, upload.length) && jpegPictureParts(upload);
  const bytes = parts
    ? Buffer.concat(parts)
    : await encodeAnew(upload, header, within(CUT_LONG_SIDE, "inside"));
  const { width, height } = parts ? header : await checkHeader(bytes);
  // Few people move the crop, so this preview is most often the one that the lock needs.
  const crop = cropOf({ width, height }, CENTRED);
  return { width, height, bytes, preview: await previewOf(bytes, crop) };
}

const encodeShown = (cut: Sharp, crop: Focus | null, quality: number) =>
  queuePictureWork(async () => {
    if (!crop) return toJpeg(cut, quality).catch(asDamaged);
    const whole = await toBitmap(cut);
    const shown = shownPartsOf(whole, crop);
    release(whole);
    return toJpeg(open(shown), quality).finally(() => release(shown));
  });

/** A cut without what its crop leaves out of the strip. */
export const keepShownParts = async (cut: Uint8Array, crop: Focus | null) =>
  crop ? encodeShown(decoding(cut), crop, CUT_JPEG_QUALITY * 100) : cut;

export interface Preview {
  bytes: Uint8Array;
  crop: Focus | null;
}

/** The same, but small. It reads every row, so it also proves that the cut is whole. */
export async function previewOf(
  cut: Uint8Array,
  crop: Focus | null,
): Promise<Preview> {
  const size = within(PREVIEW.side, "outside");
  const small = decoding(cut).resize({ ...size, kernel: "linear" });
  return { bytes: await encodeShown(small, crop, PREVIEW.quality), crop };
}
