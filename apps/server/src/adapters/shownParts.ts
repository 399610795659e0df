import { COVER, cropFor, PRINT, type Focus, type Size } from "@booth/protocol";
import type { Bitmap } from "./pictures";

const GREY = 128;

/** The pixels of a cut that a cell shows. */
export function regionIn(cut: Size, cell: Size, focus: Focus) {
  const crop = cropFor(cut, cell, focus);
  const [width, height] = [Math.round(crop.width), Math.round(crop.height)];
  const left = Math.round((cut.width - width) * focus.x);
  const top = Math.round((cut.height - height) * focus.y);
  return { left, top, width, height };
}

/** Null where no focus hides anything: the cover shows all of a square, which every camera's take is. */
export const cropOf = ({ width, height }: Size, focus: Focus): Focus | null =>
  width === height ? null : focus;

/** A copy that is grey where neither the cover nor the print shows it. Its size stays, so the focus still holds. */
export function shownPartsOf(whole: Bitmap, focus: Focus): Bitmap {
  const pixels = new Uint8Array(whole.pixels.length).fill(GREY);
  for (const { cells } of [COVER, PRINT]) {
    const { left, top, width, height } = regionIn(whole, cells[0], focus);
    for (let row = top; row < top + height; row += 1) {
      const from = (row * whole.width + left) * 3;
      pixels.set(whole.pixels.subarray(from, from + width * 3), from);
    }
  }
  return { ...whole, pixels };
}
