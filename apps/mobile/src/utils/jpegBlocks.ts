// Reads through a JPEG's compressed blocks, as ITU T.81 annex F describes, without decoding them.
import { jpegSegments } from "@booth/protocol";

const SEQUENTIAL_FRAMES = [0xffc0, 0xffc1];
const HUFFMAN_TABLES = 0xffc4;
const RESTART_INTERVAL = 0xffdd;
const SCAN = 0xffda;
const AC_TABLE = 0x10;
const LONGEST_CODE = 16;
const END_OF_BLOCK = 0;

/** Each code's symbol. A 1 stands before the code, so that its leading zeros count. */
type HuffmanTable = Map<number, number>;

function readTables(segments: DataView[]): Map<number, HuffmanTable> {
  const tables = new Map<number, HuffmanTable>();
  for (const segment of segments) {
    for (let at = 0; at < segment.byteLength;) {
      const table: HuffmanTable = new Map();
      const start = at;
      tables.set(segment.getUint8(start), table);
      at += 1 + LONGEST_CODE;
      for (
        let length = 1, code = 2;
        length <= LONGEST_CODE;
        length++, code *= 2
      ) {
        for (let left = segment.getUint8(start + length); left > 0; left--)
          table.set(code++, segment.getUint8(at++));
      }
    }
  }
  return tables;
}

/** Throws a `RangeError` where the data runs out or makes no sense. */
class ScanReader {
  private at = 0;
  private byte = 0;
  private bitsLeft = 0;

  constructor(private readonly data: DataView) {}

  skipBlock(dc?: HuffmanTable, ac?: HuffmanTable): void {
    this.readCoefficient(dc);
    for (let index = 1; index < 64; index++) {
      const symbol = this.readCoefficient(ac);
      if (symbol === END_OF_BLOCK) return;
      index += symbol >> 4;
    }
  }

  skipRestartMarker(): void {
    this.bitsLeft = 0;
    this.at += 2;
  }

  /** Its symbol: the zeros before it in the high half, and its own bits in the low. */
  private readCoefficient(table?: HuffmanTable): number {
    for (let length = 1, code = 1; length <= LONGEST_CODE; length++) {
      code = code * 2 + this.readBit();
      const symbol = table?.get(code);
      if (symbol === undefined) continue;
      for (let bits = symbol & 15; bits > 0; bits--) this.readBit();
      return symbol;
    }
    throw new RangeError("No such Huffman code.");
  }

  private readBit(): number {
    if (this.bitsLeft === 0) {
      this.byte = this.data.getUint8(this.at);
      // A zero follows each 0xFF, to tell it from a marker.
      this.at += this.byte === 0xff ? 2 : 1;
      this.bitsLeft = 8;
    }
    return (this.byte >> --this.bitsLeft) & 1;
  }
}

function readEveryBlock(jpeg: Uint8Array): boolean {
  const segments = jpegSegments(jpeg);
  const viewOf = (part: Uint8Array) =>
    new DataView(part.buffer, part.byteOffset, part.length);
  const bodiesOf = (...markers: number[]) =>
    segments
      .filter(({ marker }) => markers.includes(marker))
      .map(({ start, end }) => viewOf(jpeg.subarray(start + 4, end)));
  const [frame] = bodiesOf(...SEQUENTIAL_FRAMES);
  const [scan] = bodiesOf(SCAN);
  const count = scan?.getUint8(0) ?? 0;
  if (!scan || frame?.getUint8(5) !== count) return false;

  const tables = readTables(bodiesOf(HUFFMAN_TABLES));
  const channels = Array.from({ length: count }, (_, n) => {
    const sampling = count === 1 ? 0x11 : frame.getUint8(7 + 3 * n);
    const tableIds = scan.getUint8(2 + 2 * n);
    return {
      across: sampling >> 4,
      down: sampling & 15,
      dc: tables.get(tableIds >> 4),
      ac: tables.get(AC_TABLE | (tableIds & 15)),
    };
  });
  const unitsAlong = (pixels: number, side: "across" | "down") =>
    Math.ceil(pixels / 8 / Math.max(1, ...channels.map((it) => it[side])));
  const units =
    unitsAlong(frame.getUint16(1), "down") *
    unitsAlong(frame.getUint16(3), "across");
  const restartEvery = bodiesOf(RESTART_INTERVAL)[0]?.getUint16(0) || Infinity;

  const reader = new ScanReader(viewOf(jpeg.subarray(segments.at(-1)?.end)));
  for (let unit = 1; unit <= units; unit++) {
    for (const { across, down, dc, ac } of channels) {
      for (let left = across * down; left > 0; left--) reader.skipBlock(dc, ac);
    }
    if (unit % restartEvery === 0) reader.skipRestartMarker();
  }
  return true;
}

/** Whether this is a JPEG in one scan, as cameras write it, with all of its picture. */
export function hasEveryJpegBlock(jpeg: Uint8Array): boolean {
  try {
    return readEveryBlock(jpeg);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}
