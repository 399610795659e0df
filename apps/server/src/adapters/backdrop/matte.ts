import type { Doubt } from "@booth/protocol";
import type { Bitmap } from "../pictures";
import { blur, Grid, Sampler, SIDE } from "./grid";

const LEAST_PERSON = 0.03;
const UNSURE = { from: 0.1, to: 0.9, mostOfPerson: 0.15 };
/** A pass keeps its grids from cut to cut, since fresh memory costs as much as the sums do. */
const passAt = (side: number, radius: number) => ({
  radius,
  moments: new Grid(side, 13),
  fitted: new Grid(side, 4),
});
/** The wide pass finds hair that the model rounded off, and the narrow one sharpens the edge. */
const WIDE = passAt(SIDE / 2, 3);
const NARROW = passAt(SIDE, 2);
/** Colour that varies less than this is noise, and no edge. */
const NOISE = 0.0003;

/** Whether the model's answer is too weak to use without asking. */
export function doubtOf({ values }: Grid): Doubt | null {
  let person = 0;
  let unsure = 0;
  for (let at = 0; at < SIDE * SIDE; at++) {
    const chance = values[at]!;
    if (chance > 0.5) person++;
    if (chance > UNSURE.from && chance < UNSURE.to) unsure++;
  }
  if (person < LEAST_PERSON * values.length) return "nobody";
  return unsure > UNSURE.mostOfPerson * person ? "outline" : null;
}

/** 0 up to `margin`, 1 from `1 - margin`, and a smooth step between. */
function steepen(value: number, margin: number): number {
  const share = (value - margin) / (1 - 2 * margin);
  return share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** Of a mask's mean over an area: all of it is room, or all is person. Most of a picture is so. */
const isUniform = (mean: number) => mean < 1e-5 || mean > 1 - 1e-5;

/** Fills `moments` with the means of the colours, the mask and their products. */
function measure(colours: Grid, mask: Grid, moments: Grid): Grid {
  const { side, channels } = moments;
  const means = moments.values.fill(0);
  const shrink = side / SIDE;
  const share = shrink * shrink;
  for (let y = 0, point = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++, point++) {
      const r = colours.values[point * 3]!;
      const g = colours.values[point * 3 + 1]!;
      const b = colours.values[point * 3 + 2]!;
      const m = mask.values[point]!;
      let at =
        (Math.floor(y * shrink) * side + Math.floor(x * shrink)) * channels;
      means[at++]! += share * r;
      means[at++]! += share * g;
      means[at++]! += share * b;
      means[at++]! += share * m;
      means[at++]! += share * r * m;
      means[at++]! += share * g * m;
      means[at++]! += share * b * m;
      means[at++]! += share * r * r;
      means[at++]! += share * g * g;
      means[at++]! += share * b * b;
      means[at++]! += share * r * g;
      means[at++]! += share * r * b;
      means[at]! += share * g * b;
    }
  }
  return moments;
}

/**
 * The colour guided filter of He, Sun and Tang. Around each point it fits the mask as a weighted sum
 * of red, green, blue and 1, and gives those four weights. Applied to pixels, they follow the picture's edges.
 */
function fitToColours(
  colours: Grid,
  mask: Grid,
  { moments, fitted, radius }: typeof WIDE,
): Grid {
  const {
    values: means,
    side,
    channels,
  } = blur(measure(colours, mask, moments), radius);
  const weights = fitted.values;
  for (let point = 0; point < side * side; point++) {
    let at = point * channels;
    const r = means[at++]!;
    const g = means[at++]!;
    const b = means[at++]!;
    const m = means[at++]!;
    if (isUniform(m)) {
      weights[point * 4] = weights[point * 4 + 1] = weights[point * 4 + 2] = 0;
      weights[point * 4 + 3] = m;
      continue;
    }
    const rm = means[at++]! - r * m;
    const gm = means[at++]! - g * m;
    const bm = means[at++]! - b * m;
    const rr = means[at++]! - r * r + NOISE;
    const gg = means[at++]! - g * g + NOISE;
    const bb = means[at++]! - b * b + NOISE;
    const rg = means[at++]! - r * g;
    const rb = means[at++]! - r * b;
    const gb = means[at++]! - g * b;
    // Least squares, by the cofactors of the colours' covariance.
    const cRR = gg * bb - gb * gb;
    const cGG = rr * bb - rb * rb;
    const cBB = rr * gg - rg * rg;
    const cRG = gb * rb - rg * bb;
    const cRB = rg * gb - gg * rb;
    const cGB = rb * rg - rr * gb;
    const scale = 1 / (rr * cRR + rg * cRG + rb * cRB);
    const red = (cRR * rm + cRG * gm + cRB * bm) * scale;
    const green = (cRG * rm + cGG * gm + cGB * bm) * scale;
    const blue = (cRB * rm + cGB * gm + cBB * bm) * scale;
    weights[point * 4] = red;
    weights[point * 4 + 1] = green;
    weights[point * 4 + 2] = blue;
    weights[point * 4 + 3] = m - red * r - green * g - blue * b;
  }
  return blur(fitted, radius);
}

const weigh = (
  weights: Sampler,
  x: number,
  y: number,
  r: number,
  g: number,
  b: number,
) =>
  weights.at(x, y, 0) * r +
  weights.at(x, y, 1) * g +
  weights.at(x, y, 2) * b +
  weights.at(x, y, 3);

/** How far a pass's two blurs carry the mask. Where it is uniform that far around, the pass changes nothing. */
const reachOf = ({ radius, fitted }: typeof WIDE) =>
  ((2 * radius + 1) * SIDE) / fitted.side;

function maskOf(colours: Grid, chances: Grid): Grid {
  const mask = new Grid(SIDE, 1);
  const { values } = mask;
  for (let at = 0; at < values.length; at++)
    values[at] = steepen(chances.values[at]!, 0.25);

  const size = { width: SIDE, height: SIDE };
  const weights = new Sampler(fitToColours(colours, mask, WIDE), size);
  const rgb = colours.values;
  blur(mask, reachOf(WIDE));
  for (let y = 0, at = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++, at += 3) {
      if (isUniform(values[y * SIDE + x]!)) continue;
      const fitted = weigh(weights, x, y, rgb[at]!, rgb[at + 1]!, rgb[at + 2]!);
      values[y * SIDE + x] = steepen(fitted, 0.2);
    }
  }
  return mask;
}

/** How much of each of the picture's pixels is the person, from 0 to 255. */
export function matteOf(
  picture: Bitmap,
  colours: Grid,
  chances: Grid,
): Uint8Array {
  const { pixels, width, height } = picture;
  const mask = maskOf(colours, chances);
  const weights = new Sampler(fitToColours(colours, mask, NARROW), picture);
  const around = new Sampler(blur(mask, reachOf(NARROW)), picture);

  const matte = new Uint8Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const mean = around.near(x, y);
      const fitted = isUniform(mean)
        ? mean
        : weigh(
            weights,
            x,
            y,
            pixels[at]! / 255,
            pixels[at + 1]! / 255,
            pixels[at + 2]! / 255,
          );
      matte[y * width + x] = 255 * steepen(fitted, 0.08) + 0.5;
    }
  }
  return matte;
}
