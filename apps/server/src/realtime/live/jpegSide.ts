const START = 0xffd8;
/** Baseline, extended and progressive: the three that browsers and phones write. */
const SIZE_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** The longer side that a JPEG declares, without decoding it. Infinity if it is no JPEG. */
export function jpegSide(jpeg: Uint8Array): number {
  const wordAt = (at: number) => (jpeg[at] ?? 0) * 256 + (jpeg[at + 1] ?? 0);
  if (wordAt(0) !== START) return Infinity;
  for (let at = 2; jpeg[at] === 0xff; at += 2 + wordAt(at + 2)) {
    if (SIZE_MARKERS.includes(wordAt(at)))
      return Math.max(wordAt(at + 5), wordAt(at + 7));
  }
  return Infinity;
}
