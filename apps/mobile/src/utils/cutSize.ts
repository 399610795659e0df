import {
  CENTRED,
  cropFor,
  CUT_LONG_SIDE,
  type Rect,
  type Size,
} from "@booth/protocol";

/** The size at which a picture is uploaded. Small ones are not enlarged. */
export function cutSizeOf({ width, height }: Size): Size {
  const scale = Math.min(1, CUT_LONG_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The part of a camera's frame that the square viewfinder shows, in whole pixels. */
export function viewfinderOf(frame: Size): Rect {
  const { x, y, width } = cropFor(frame, { width: 1, height: 1 }, CENTRED);
  return { x: Math.floor(x), y: Math.floor(y), width, height: width };
}
