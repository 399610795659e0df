import { COVER, cropFor, PRINT, type Focus, type Size } from "@booth/protocol";
import {
  decoding,
  open,
  queuePictureWork,
  release,
  toBitmap,
  toJpeg,
} from "./pictures";

const GREY = 128;

/** The pixels of a cut that a cell shows. */
export function regionIn(cut: Size, cell: Size, focus: Focus) {
  const crop = cropFor(cut, cell, focus);
  const [width, height] = [Math.round(crop.width), Math.round(crop.height)];
  const left = Math.round((cut.width - width) * focus.x);
  const top = Math.round((cut.height - height) * focus.y);
  return { left, top, width, height };
}

/** Greys out all that neither the cover nor the print shows. The size stays, so the focus still holds. */
export const keepShownParts = (
  jpeg: Uint8Array,
  focus: Focus,
  quality: number,
): Promise<Uint8Array> =>
  queuePictureWork(async () => {
    const whole = await toBitmap(decoding(jpeg));
    const pixels = new Uint8Array(whole.pixels.length).fill(GREY);
    for (const { cells } of [COVER, PRINT]) {
      const { left, top, width, height } = regionIn(whole, cells[0], focus);
      for (let row = top; row < top + height; row += 1) {
        const from = (row * whole.width + left) * 3;
        pixels.set(whole.pixels.subarray(from, from + width * 3), from);
      }
    }
    const shown = { ...whole, pixels };
    const bytes = await toJpeg(open(shown), quality);
    [whole, shown].forEach(release);
    return bytes;
  });
