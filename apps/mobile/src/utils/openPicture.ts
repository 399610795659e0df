import {
  lacksJpegEnd,
  Refusal,
  requirePictureFormat,
  withJpegEnd,
} from "@booth/protocol";
import type { Photo } from "../types/takes";

/** Any bytes but 0xFF, which would start a marker. */
const PADDING = Uint8Array.from({ length: 4096 }, (_, at) => at % 251);

/**
 * Opens a chosen file, or says why not. `decode` reads the file as it is, or else the bytes that it
 * is given. Some phones save a whole JPEG without its end marker, and that one is mended.
 */
export async function openPicture(
  file: Uint8Array,
  decode: (mended?: Uint8Array<ArrayBuffer>) => Promise<Photo>,
): Promise<Photo> {
  try {
    if (!lacksJpegEnd(file)) return await decode();
    // A decoder fills in what is missing, and says nothing. But it reads the padding only if something is.
    const photo = await decode(withJpegEnd(file));
    const { bytes } = await decode(withJpegEnd(file, PADDING));
    if (photo.bytes.every((byte, at) => byte === bytes[at])) return photo;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    requirePictureFormat(file);
  }
  throw new Refusal("picture_damaged");
}
