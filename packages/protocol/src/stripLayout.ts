import { z } from "zod";

export interface Size {
  width: number;
  height: number;
}
export interface Rect extends Size {
  x: number;
  y: number;
}

/** Where a crop sits in its picture: 0 is the left or top edge, 1 the right or bottom. */
export const Focus = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type Focus = z.infer<typeof Focus>;
export const CENTRED: Focus = { x: 0.5, y: 0.5 };

export const STICKER_PLACES = 3;

export interface StripLayout extends Size {
  /** In seat order. */
  cells: readonly [Rect, Rect, Rect, Rect];
}

const coverCell = (column: number, row: number): Rect => ({
  x: 36 + column * 516,
  y: 36 + row * 516,
  width: 492,
  height: 492,
});
export const COVER: StripLayout = {
  width: 1080,
  height: 1080,
  cells: [coverCell(0, 0), coverCell(1, 0), coverCell(0, 1), coverCell(1, 1)],
};

const printCell = (row: number): Rect => ({
  x: 48,
  y: 40 + row * 398,
  width: 504,
  height: 378,
});
export const PRINT: StripLayout = {
  width: 600,
  height: 1800,
  cells: [printCell(0), printCell(1), printCell(2), printCell(3)],
};

/** The largest part of a picture that has the cell's shape, in the picture's pixels. */
export function cropFor(picture: Size, cell: Size, focus: Focus): Rect {
  const scale = Math.min(
    picture.width / cell.width,
    picture.height / cell.height,
  );
  const width = cell.width * scale;
  const height = cell.height * scale;
  return {
    x: (picture.width - width) * focus.x,
    y: (picture.height - height) * focus.y,
    width,
    height,
  };
}
