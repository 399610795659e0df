const START = 0xffd8;
const END = 0xffd9;
const JFIF = 0xffe0;
const SCAN = 0xffda;
const BASELINE = 0xffc0;
/** Baseline, extended and progressive: the three that browsers and phones write. */
const SIZE_MARKERS = [BASELINE, 0xffc1, 0xffc2];
/** With the Huffman tables, the quantisation tables and the restart interval. */
const PICTURE_MARKERS = [BASELINE, SCAN, 0xffc4, 0xffdb, 0xffdd];
/** APP0 to APP13: JFIF, Exif, XMP, ICC, IPTC and makers' notes. APP14 changes what the colours mean. */
const isMetadata = (marker: number) => marker >= 0xffe0 && marker <= 0xffed;
/** Among the pixels, 0xFF is followed by a zero or by one of eight restart markers. */
const isInScan = (word: number) =>
  word === 0xff00 || (word >= 0xffd0 && word <= 0xffd7);
/** A camera's file has about a dozen. */
const MAX_SEGMENTS = 64;

const wordAt = (jpeg: Uint8Array, at: number) =>
  (jpeg[at] ?? 0) * 256 + (jpeg[at + 1] ?? 0);

/** What comes before the compressed pixels, down to the first scan's header. */
function jpegSegments(jpeg: Uint8Array) {
  const segments: { marker: number; start: number; end: number }[] = [];
  let start = wordAt(jpeg, 0) === START ? 2 : jpeg.length;
  while (jpeg[start] === 0xff && segments.length < MAX_SEGMENTS) {
    const marker = wordAt(jpeg, start);
    const end = start + 2 + wordAt(jpeg, start + 2);
    segments.push({ marker, start, end });
    if (marker === SCAN) break;
    start = end;
  }
  return segments;
}

/** The longer side that a JPEG declares, without decoding it. Infinity if it is no JPEG. */
export function jpegSide(jpeg: Uint8Array): number {
  const size = jpegSegments(jpeg).find((it) =>
    SIZE_MARKERS.includes(it.marker),
  );
  if (!size) return Infinity;
  return Math.max(wordAt(jpeg, size.start + 5), wordAt(jpeg, size.start + 7));
}

/** The same picture, with a JFIF header that states its dots an inch. Nothing is encoded again. */
export function jpegWithDpi(
  jpeg: Uint8Array,
  dpi: number,
): Uint8Array<ArrayBuffer> {
  const [first] = jpegSegments(jpeg);
  const rest = jpeg.subarray(first?.marker === JFIF ? first.end : 2);
  // After the length: "JFIF", a zero, version 1.01, inches, both densities and no thumbnail.
  const words = [START, JFIF, 16, 0x4a46, 0x4946, 0x0001, 0x0101, dpi, dpi, 0];
  const head = words.flatMap((word) => [word >> 8, word & 0xff]);
  const file = new Uint8Array(head.length + rest.length);
  file.set(head);
  file.set(rest, head.length);
  return file;
}

/** The parts of a plain baseline JPEG that make its picture, and nothing else. Null for any other file. */
export function jpegPictureParts(jpeg: Uint8Array): Uint8Array[] | null {
  const kept = jpegSegments(jpeg).filter(({ marker }) => !isMetadata(marker));
  const scan = kept.at(-1);
  if (scan?.marker !== SCAN) return null;
  if (!kept.every(({ marker }) => PICTURE_MARKERS.includes(marker)))
    return null;

  let at = jpeg.indexOf(0xff, scan.end);
  while (at >= 0 && isInScan(wordAt(jpeg, at))) at = jpeg.indexOf(0xff, at + 2);
  if (wordAt(jpeg, at) !== END) return null;
  return [
    jpeg.subarray(0, 2),
    ...kept.map(({ start, end }) => jpeg.subarray(start, end)),
    jpeg.subarray(scan.end, at + 2),
  ];
}

/** Some phones save a panorama without this closing marker, and a file that was cut short has none. */
export function lacksJpegEnd(file: Uint8Array): boolean {
  const scan = jpegSegments(file).at(-1);
  if (scan?.marker !== SCAN) return false;
  for (let at = file.length - 2; at >= scan.end; at--) {
    if (wordAt(file, at) === END) return false;
  }
  return true;
}

/** A second end marker does no harm. */
export function withJpegEnd(
  jpeg: Uint8Array,
  padding: Uint8Array = new Uint8Array(),
): Uint8Array<ArrayBuffer> {
  const ending = [...padding, END >> 8, END & 0xff];
  const ended = new Uint8Array(jpeg.length + ending.length);
  ended.set(jpeg);
  ended.set(ending, jpeg.length);
  return ended;
}
