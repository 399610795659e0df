import type { Rect } from "@booth/protocol";

/** A picture shrunk to a square of patches, row by row, each as red, green and blue. */
type Patches = Uint8Array;

const CHANNELS = [0, 1, 2];

/** Devices handle colour differently, which tints a whole cell a little. */
const MAX_TINT = 12;
/** What two rounds of JPEG leave in a plain picture. */
const NOISE = 2.5;
/** A render that is a pixel or two off loses a little of a picture's contrast. A blank loses it all. */
const MAX_CONTRAST_LOST = 0.35;
/** One patch this far off has something else drawn on it. */
const MAX_PATCH_ERROR = 80;

const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function variance(values: number[]): number {
  const middle = mean(values);
  return mean(values.map((value) => (value - middle) ** 2));
}

const overlaps = (a: Rect, b: Rect) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** The patches of `area` that no sticker touches. */
export function patchesInView(
  area: Rect,
  side: number,
  stickers: Rect[],
): number[] {
  const width = area.width / side;
  const height = area.height / side;
  return Array.from({ length: side * side }, (_, index) => index).filter(
    (index) => {
      const x = area.x + (index % side) * width;
      const y = area.y + Math.floor(index / side) * height;
      return !stickers.some((place) =>
        overlaps(place, { x, y, width, height }),
      );
    },
  );
}

const channelsOf = (rgb: Patches) =>
  CHANNELS.map((channel) =>
    Array.from(rgb.filter((_, index) => index % CHANNELS.length === channel)),
  );

const spread = (channels: number[][]) =>
  Math.sqrt(mean(channels.map(variance)));

export const contrastOf = (picture: Patches): number =>
  spread(channelsOf(picture));

interface Comparison {
  cut: Patches;
  drawn: Patches;
  inView: number[];
  /** The cut's, measured more finely than its patches: stripes shift them without showing in them. */
  contrast: number;
}

/** The error is weighed against the cut's contrast, so that a dark picture is told from a black one. */
export function isLikeness({
  cut,
  drawn,
  inView,
  contrast,
}: Comparison): boolean {
  if (inView.length === 0) return true;
  const errors = CHANNELS.map((channel) =>
    inView.map((patch) => {
      const index = patch * CHANNELS.length + channel;
      return (drawn[index] ?? 0) - (cut[index] ?? 0);
    }),
  );
  return (
    errors.every((values) => Math.abs(mean(values)) <= MAX_TINT) &&
    errors.flat().every((error) => Math.abs(error) <= MAX_PATCH_ERROR) &&
    spread(errors) <= Math.max(NOISE, contrast * MAX_CONTRAST_LOST)
  );
}
