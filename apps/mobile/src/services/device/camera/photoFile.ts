import { CUT_JPEG_QUALITY, type Rect, type Size } from "@booth/protocol";
import type { PictureRef } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Photo } from "../../../types/takes";
import { cutSizeOf } from "../../../utils/cutSize";
import { consumeFile } from "../storage/consumeFile";

export interface PhotoOptions {
  /** Picks the part to keep from the upright picture. */
  crop?: (picture: Size) => Rect;
  /** The size that the kept part is brought to. */
  resize?: (part: Size) => Size;
  /** How far to turn the result clockwise, in degrees. */
  turn?: (picture: Size) => number;
  format?: SaveFormat;
  quality?: number;
}

/** Encodes a picture on a phone: upright and as a cut, unless told otherwise. It leaves no file. */
export async function readPhoto(
  source: string | PictureRef,
  {
    crop,
    resize = cutSizeOf,
    turn,
    format = SaveFormat.JPEG,
    quality = CUT_JPEG_QUALITY,
  }: PhotoOptions,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(source);
  try {
    // Cameras and pickers report sizes from before the turn, so only the decoded size counts.
    const upright = await context.renderAsync();
    const whole = { x: 0, y: 0, width: upright.width, height: upright.height };
    upright.release();
    const { x, y, ...size } = crop?.(whole) ?? whole;
    context.crop({ originX: x, originY: y, ...size }).resize(resize(size));
    const degrees = turn?.(whole);
    if (degrees) context.rotate(degrees);

    const result = await context.renderAsync();
    const { uri, width, height } = await result
      .saveAsync({ format, compress: quality })
      .finally(() => result.release());
    return { bytes: await consumeFile(uri), width, height };
  } finally {
    context.release();
  }
}
