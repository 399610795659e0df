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
/** A head sits high in a selfie, so the print drops more of the chest than of the hair. */
export const SELFIE_FOCUS: Focus = { x: 0.5, y: 0.3 };

export const STICKER_PLACES = 3;

/** The colour of a cell that has no cut. */
export const BLANK_CELL = "#D8D4CC";

export interface StripLayout extends Size {
  /** In seat order. A frame is drawn around the cells, never over them. */
  cells: readonly [Rect, Rect, Rect, Rect];
  /** A sticker stays inside its place, which covers only corners of cells. */
  stickers: readonly [Rect, Rect, Rect];
  /** The title and the date. */
  date?: Rect;
}

const square = (x: number, y: number, side: number): Rect => ({
  x,
  y,
  width: side,
  height: side,
});

const coverCell = (column: number, row: number) =>
  square(36 + column * 516, 36 + row * 516, 492);
export const COVER: StripLayout = {
  width: 1080,
  height: 1080,
  cells: [coverCell(0, 0), coverCell(1, 0), coverCell(0, 1), coverCell(1, 1)],
  stickers: [square(892, 4, 184), square(448, 448, 184), square(4, 892, 184)],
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
  stickers: [
    square(456, 358, 140),
    square(4, 756, 140),
    square(456, 1154, 140),
  ],
  date: { x: 48, y: 1648, width: 504, height: 116 },
};

export const STRIP_LAYOUTS = { cover: COVER, print: PRINT };
export type StripFormat = keyof typeof STRIP_LAYOUTS;

/** What the server makes from a finished print, when it is asked for. */
export type PrintCopy = "sheet" | "story";
/** The pictures that can be saved and shared. */
export type ExportFormat = StripFormat | PrintCopy;

export const PICTURE_SIZES: Record<ExportFormat, Size & { dpi?: number }> = {
  print: { width: PRINT.width, height: PRINT.height, dpi: 300 },
  cover: { width: COVER.width, height: COVER.height },
  sheet: { width: 2 * PRINT.width, height: PRINT.height, dpi: 300 },
  story: { width: 1080, height: 1920 },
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
