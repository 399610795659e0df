import {
  COVER,
  cropFor,
  PRINT,
  type Focus,
  type Rect,
  type Size,
} from "@booth/protocol";

const [COVER_CELL] = COVER.cells;
const [PRINT_CELL] = PRINT.cells;

interface CropView {
  picture: Rect;
  cover: Rect;
  print: Rect;
  /** How far a finger goes to take the focus from 0 to 1. Zero where nothing can move. */
  travel: Focus;
}

/** The picture moves under its crops. Where it has no room to, the smaller crop moves over it. */
function travelOf(whole: number, cover: number, print: number): number {
  const spare = whole - Math.max(cover, print);
  const between = Math.abs(cover - print);
  return spare >= between ? -spare : whole - Math.min(cover, print);
}

/** Lays a picture out in a square, as large as lets both of its crops be seen whole. */
export function cropViewOf(size: Size, focus: Focus, side: number): CropView {
  const cover = cropFor(size, COVER_CELL, focus);
  const print = cropFor(size, PRINT_CELL, focus);
  const width = Math.max(cover.width, print.width);
  const height = Math.max(cover.height, print.height);
  const scale = side / Math.max(width, height);

  const left = (side - width * scale) / 2 - Math.min(cover.x, print.x) * scale;
  const top = (side - height * scale) / 2 - Math.min(cover.y, print.y) * scale;
  const place = (rect: Rect): Rect => ({
    x: left + rect.x * scale,
    y: top + rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  });
  return {
    picture: place({ x: 0, y: 0, width: size.width, height: size.height }),
    cover: place(cover),
    print: place(print),
    travel: {
      x: travelOf(size.width, cover.width, print.width) * scale,
      y: travelOf(size.height, cover.height, print.height) * scale,
    },
  };
}

/** The focus after a drag, in the view's points. */
export function dragFocus(from: Focus, travel: Focus, drag: Focus): Focus {
  const along = (axis: "x" | "y") =>
    Math.abs(travel[axis]) < 1
      ? from[axis]
      : Math.min(1, Math.max(0, from[axis] + drag[axis] / travel[axis]));
  return { x: along("x"), y: along("y") };
}
