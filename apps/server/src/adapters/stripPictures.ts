import {
  BLANK_CELL,
  COVER,
  matrixOf,
  PRINT,
  Refusal,
  stickerSvg,
  type Focus,
  type Rect,
  type Size,
  type Stickers,
  type StripFormat,
  type StripLayout,
  type Tone,
} from "@booth/protocol";
import { dateStamp } from "./dateStamp";
import {
  checkHeader,
  decoding,
  open,
  queuePictureWork,
  release,
  toBitmap,
  toJpeg,
  type Bitmap,
} from "./pictures";
import { regionIn } from "./shownParts";

const QUALITY = 90;
const THUMBNAIL = { side: 540, quality: 80 };
/** A device that drew the cuts itself may have gone a pixel or two past their cells. */
const BLEED = 2;

export interface StripParts {
  /** Gives the frame to stamp on. Its cells may hold anything. */
  frameOf(format: StripFormat, layout: StripLayout): Promise<Bitmap>;
  /** A seat that is not here is blanked. One whose cut has been lost keeps its cell as it is. */
  seats: { index: number; cut: Uint8Array | null; focus: Focus }[];
  stickers: Stickers;
  tone: Tone | null;
}

/** A host's render. Any other size is refused before it is decoded. */
export async function decodeRender(upload: Uint8Array, size: Size) {
  const header = await checkHeader(upload);
  if (header.width !== size.width || header.height !== size.height)
    throw new Refusal("strip_size");
  return toBitmap(decoding(upload, header));
}

const decodeStored = async (file: Uint8Array | null) =>
  file?.length ? toBitmap(decoding(file)).catch(() => null) : null;

/** A strip's own picture, or plain paper where that has been lost. */
export const decodeFrame = async (file: Uint8Array | null, size: Size) =>
  (await decodeStored(file)) ?? filled(size, "#FFFFFF");

/** The frame of a strip that no device could draw: white, with blank cells and the date. */
export async function plainFrame(layout: StripLayout, shotOn: string | null) {
  const sheet = filled(layout, "#FFFFFF");
  for (const cell of layout.cells) paste(sheet, filled(cell, BLANK_CELL), cell);
  if (layout.date && shotOn)
    await overlay(sheet, dateStamp(shotOn, layout.date), layout.date);
  return sheet;
}

/**
 * Pastes each cut into its cell, and draws the stickers over them. Its steps run side by side,
 * since on a busy server each one in turn would wait for the event loop.
 */
export const stampStrip = (parts: StripParts) =>
  queuePictureWork(async () => {
    const [cover, print] = await Promise.all([
      parts.frameOf("cover", COVER),
      parts.frameOf("print", PRINT),
    ]);
    const sheets = new Map([
      [COVER, cover],
      [PRINT, print],
    ] satisfies [StripLayout, Bitmap][]);

    const lostSeats: number[] = [];
    async function fillCells(index: number): Promise<void> {
      const seat = parts.seats.find((each) => each.index === index);
      const cut = await decodeStored(seat?.cut ?? null);
      await Promise.all(
        [...sheets].map(async ([{ cells }, sheet]) => {
          const cell = cells[index] as Rect;
          if (!seat) blank(sheet, cell);
          else if (cut)
            paste(sheet, await fit(cut, cell, seat.focus, parts.tone), cell);
        }),
      );
      if (cut) release(cut);
      else if (seat) lostSeats.push(index);
    }
    await Promise.all([...COVER.cells.keys()].map(fillCells));
    for (const [{ stickers: places }, sheet] of sheets) {
      for (const [index, place] of places.entries()) {
        const svg = stickerSvg(parts.stickers[index], place.width);
        if (svg) await overlay(sheet, svg, place);
      }
    }
    const [coverJpeg, printJpeg, thumbnail] = await Promise.all([
      // Full colour resolution keeps the frame's edges and the date crisp.
      toJpeg(open(cover), QUALITY, "4:4:4"),
      toJpeg(open(print), QUALITY, "4:4:4"),
      encodeThumbnail(cover),
    ]);
    sheets.forEach(release);
    return {
      cover: coverJpeg,
      print: printJpeg,
      thumbnail,
      lostSeats: lostSeats.sort(),
    };
  });

export const encodeThumbnail = (cover: Bitmap) =>
  toJpeg(open(cover).resize(THUMBNAIL.side), THUMBNAIL.quality);

function fit(
  cut: Bitmap,
  cell: Size,
  focus: Focus,
  tone: Tone | null,
): Promise<Bitmap> {
  const fitted = open(cut)
    .extract(regionIn(cut, cell, focus))
    .resize(cell.width, cell.height, { fit: "fill" });
  return toBitmap(tone ? fitted.recomb(matrixOf(tone)) : fitted);
}

const filled = ({ width, height }: Size, colour: string): Bitmap => ({
  width,
  height,
  pixels: Buffer.alloc(width * height * 3, colour.slice(1), "hex"),
});

function blank(sheet: Bitmap, { x, y, width, height }: Rect): void {
  const size = { width: width + 2 * BLEED, height: height + 2 * BLEED };
  paste(sheet, filled(size, BLANK_CELL), { x: x - BLEED, y: y - BLEED });
}

/** Uses the tile up. Copying rows takes a fiftieth of the time of sharp's `composite` on a whole sheet. */
function paste(sheet: Bitmap, tile: Bitmap, at: Pick<Rect, "x" | "y">): void {
  const rowBytes = tile.width * 3;
  for (let row = 0; row < tile.height; row += 1) {
    sheet.pixels.set(
      tile.pixels.subarray(row * rowBytes, (row + 1) * rowBytes),
      ((at.y + row) * sheet.width + at.x) * 3,
    );
  }
  release(tile);
}

async function overlay(sheet: Bitmap, svg: string, place: Rect) {
  const { x: left, y: top, width, height } = place;
  const { data: pixels } = await open(sheet)
    .extract({ left, top, width, height })
    .composite([{ input: Buffer.from(svg) }])
    .removeAlpha()
    .raw()
    .toUint8Array();
  paste(sheet, { pixels, width, height }, place);
}
