import { Refusal, requirePictureFormat, withJpegEnd } from "@booth/protocol";
import { hasEveryJpegBlock } from "./jpegBlocks";

/** For a file that would not decode: opens it if it lacks only its JPEG end marker, or says why not. */
export async function openMended<T>(
  file: Uint8Array,
  open: (mended: Uint8Array<ArrayBuffer>) => Promise<T>,
): Promise<T> {
  requirePictureFormat(file);
  const damaged = new Refusal("picture_damaged");
  // Once it has the marker, a decoder fills whatever is missing with grey, and says nothing.
  if (!hasEveryJpegBlock(file)) throw damaged;
  return open(withJpegEnd(file)).catch(() => Promise.reject(damaged));
}
