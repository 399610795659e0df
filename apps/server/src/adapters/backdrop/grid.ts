import type { Size } from "@booth/protocol";
import type { Bitmap } from "../pictures";

/** The model sees any picture stretched to a square of this side. */
export const SIDE = 256;

/** A square of points laid over a picture. Each point's values lie side by side, row by row. */
export class Grid {
  readonly values: Float32Array<ArrayBuffer>;

  constructor(
    readonly side: number,
    readonly channels: number,
  ) {
    this.values = new Float32Array(side * side * channels);
  }
}

export const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

const inside = (index: number, side: number) =>
  Math.max(0, Math.min(side - 1, index));

/** The mean of the pixels under each point, from 0 to 1, in as many channels as they have. */
export function gridOf({ pixels, width, height }: Bitmap, side = SIDE): Grid {
  const grid = new Grid(side, pixels.length / (width * height));
  const { values, channels } = grid;
  for (let y = 0, to = 0; y < side; y++) {
    const top = Math.floor((y * height) / side);
    const bottom = Math.ceil(((y + 1) * height) / side);
    for (let x = 0; x < side; x++) {
      const left = Math.floor((x * width) / side);
      const right = Math.ceil(((x + 1) * width) / side);
      const scale = 1 / (255 * (bottom - top) * (right - left));
      for (let channel = 0; channel < channels; channel++) {
        let sum = 0;
        for (let row = top; row < bottom; row++)
          for (let column = left; column < right; column++)
            sum += pixels[(row * width + column) * channels + channel]!;
        values[to++] = sum * scale;
      }
    }
  }
  return grid;
}

/** Swaps left and right. */
export function mirror(grid: Grid): Grid {
  const { values, side, channels } = grid;
  for (let y = 0; y < side; y++) {
    let left = y * side * channels;
    let right = left + (side - 1) * channels;
    for (; left < right; left += channels, right -= channels) {
      for (let channel = 0; channel < channels; channel++) {
        const value = values[left + channel]!;
        values[left + channel] = values[right + channel]!;
        values[right + channel] = value;
      }
    }
  }
  return grid;
}

/** Replaces each value with the mean of the square around it. Running sums make any radius cost the same. */
export function blur(grid: Grid, radius: number): Grid {
  const { values, side, channels } = grid;
  const span = 2 * radius + 1;
  const stride = side * channels;
  // The rows under the square are copies, since the grid's own are overwritten on the way down.
  const rows = Array.from({ length: span }, () => new Float32Array(stride));
  const columnSums = new Float64Array(stride + 2 * radius * channels);
  const margin = radius * channels;

  for (let y = -radius; y < side + radius; y++) {
    const row = rows[(y + radius) % span]!;
    const entering = inside(y, side) * stride;
    for (let at = 0; at < stride; at++) {
      const value = values[entering + at]!;
      columnSums[margin + at]! += value - row[at]!;
      row[at] = value;
    }
    if (y >= radius) averageAcross(columnSums, grid, y - radius, radius);
  }
  return grid;
}

/** Fills one row from the sums down each column, which have `radius` spare columns at each end. */
function averageAcross(
  sums: Float64Array,
  grid: Grid,
  y: number,
  radius: number,
): void {
  const { values, side, channels } = grid;
  const stride = side * channels;
  const margin = radius * channels;
  for (let at = 0; at < margin; at++) {
    sums[at] = sums[margin + (at % channels)]!;
    sums[margin + stride + at] = sums[margin + stride + at - channels]!;
  }
  const scale = 1 / (2 * radius + 1) ** 2;
  const first = y * stride;
  for (let channel = 0; channel < channels; channel++) {
    let sum = 0;
    let ahead = channel;
    for (; ahead < 2 * margin; ahead += channels) sum += sums[ahead]!;
    for (let at = channel; at < stride; at += channels, ahead += channels) {
      const entering = sums[ahead]!;
      values[first + at] = (sum + entering) * scale;
      sum += entering - sums[at]!;
    }
  }
}

/** For each pixel along an edge: the grid point before it, and how far it is towards the next. */
function placesAlong(length: number, side: number) {
  const exact = Float32Array.from({ length }, (_, pixel) =>
    inside(((pixel + 0.5) * side) / length - 0.5, side),
  );
  const before = Int32Array.from(exact, (place) => Math.min(place, side - 2));
  return { before, share: exact.map((place, at) => place - before[at]!) };
}

/** Reads a grid at a picture's pixels. */
export class Sampler {
  private readonly columns;
  private readonly rows;

  constructor(
    private readonly grid: Grid,
    { width, height }: Size,
  ) {
    this.columns = placesAlong(width, grid.side);
    this.rows = placesAlong(height, grid.side);
  }

  /** The first value of the point above and left of the pixel. */
  near(x: number, y: number): number {
    return this.grid.values[this.indexOf(x, y)]!;
  }

  /** Between the four points around the pixel. */
  at(x: number, y: number, channel: number): number {
    const { values, side, channels } = this.grid;
    const above = this.indexOf(x, y) + channel;
    const below = above + side * channels;
    const across = this.columns.share[x]!;
    return mix(
      mix(values[above]!, values[above + channels]!, across),
      mix(values[below]!, values[below + channels]!, across),
      this.rows.share[y]!,
    );
  }

  private indexOf(x: number, y: number): number {
    const { side, channels } = this.grid;
    return (this.rows.before[y]! * side + this.columns.before[x]!) * channels;
  }
}
