import { CUT_JPEG_QUALITY, type Rect, type Size } from "@booth/protocol";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Photo } from "../../../types/takes";
import { cutSizeOf } from "../../../utils/cutSize";
import { consumeFile } from "../storage/consumeFile";

interface Options {
  /** Picks the part to keep from the upright picture. */
  crop?: (picture: Size) => Rect;
  /** The manipulator turns transparency black in a JPEG. From a PNG, the server makes it white. */
  keepsTransparency?: boolean;
}

/** Reads a picture file on a phone, turns it upright and brings it down to a cut's size. */
export async function readPhoto(
  uri: string,
  { crop, keepsTransparency = false }: Options,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Cameras and pickers report sizes from before the turn, so only the decoded size counts.
    const upright = await context.renderAsync();
    const whole = { x: 0, y: 0, width: upright.width, height: upright.height };
    upright.release();
    const { x, y, ...size } = crop?.(whole) ?? whole;

    const resized = await context
      .crop({ originX: x, originY: y, ...size })
      .resize(cutSizeOf(size))
      .renderAsync();
    const saved = await resized.saveAsync({
      format: keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: CUT_JPEG_QUALITY,
    });
    resized.release();
    const bytes = await consumeFile(saved.uri);
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
