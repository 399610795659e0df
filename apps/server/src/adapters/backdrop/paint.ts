import { rgbOf } from "@booth/protocol";
import type { Bitmap } from "../pictures";
import { blur, Grid, gridOf, mix, Sampler } from "./grid";

/** How much darker the corners are than the middle. */
const VIGNETTE = 0.12;
/** It falls to the right and down, by these shares of the picture. */
const SHADOW = { depth: 0.13, side: 64, radius: 2, right: 0.02, down: 0.015 };
/** How far around an edge the person's and the room's colours are looked for. */
const FRINGE = { side: 128, radius: 2 };
const NEARLY_NOTHING = 1e-4;

/**
 * A pixel on the outline is part person and part room, and would leave a fringe of the room's colour.
 * This gives it the person's alone, by Forte and Pitié's blur fusion. No other pixel changes.
 */
export function removeFringe(picture: Bitmap, matte: Uint8Array): void {
  const { pixels, width, height } = picture;
  const shares = gridOf({ pixels: matte, width, height }, FRINGE.side).values;
  const colours = gridOf(picture, FRINGE.side).values;
  // The person's colour and its weight, then the room's. Points that are mixed count for little.
  const sums = new Grid(FRINGE.side, 8);
  for (let point = 0; point < shares.length; point++) {
    const person = shares[point]!;
    const room = 1 - person;
    for (let channel = 0; channel < 4; channel++) {
      const value = channel < 3 ? 255 * colours[point * 3 + channel]! : 1;
      sums.values[point * 8 + channel] = value * person * person * person;
      sums.values[point * 8 + 4 + channel] = value * room * room * room;
    }
  }

  const around = new Sampler(blur(sums, FRINGE.radius), picture);
  for (let at = 0; at < matte.length; at++) {
    if (matte[at] === 0 || matte[at] === 255) continue;
    const share = matte[at]! / 255;
    const x = at % width;
    const y = (at - x) / width;
    const personWeight = around.at(x, y, 3) + NEARLY_NOTHING;
    const roomWeight = around.at(x, y, 7) + NEARLY_NOTHING;
    for (let channel = 0; channel < 3; channel++) {
      const person = around.at(x, y, channel) / personWeight;
      const room = around.at(x, y, 4 + channel) / roomWeight;
      const detail = pixels[at * 3 + channel]! - mix(room, person, share);
      pixels[at * 3 + channel] = Math.max(
        0,
        Math.min(255, person + share * detail + 0.5),
      );
    }
  }
}

/** Paints over all that the matte leaves out, as a lit sheet of paper with the person's shadow on it. */
export function paintBackdrop(
  picture: Bitmap,
  matte: Uint8Array,
  colour: string,
): void {
  const { pixels, width, height } = picture;
  const paper = rgbOf(colour);
  const outline = gridOf({ pixels: matte, width, height }, SHADOW.side);
  const shadow = new Sampler(
    blur(blur(outline, SHADOW.radius), SHADOW.radius),
    picture,
  );
  const right = Math.round(width * SHADOW.right);
  const down = Math.round(height * SHADOW.down);

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (matte[at] === 255) continue;
      const share = matte[at]! / 255;
      const dx = x / width - 0.5;
      const dy = y / height - 0.5;
      const shade = shadow.at(Math.max(0, x - right), Math.max(0, y - down), 0);
      const light =
        (1 - 2 * VIGNETTE * (dx * dx + dy * dy)) * (1 - SHADOW.depth * shade);
      for (let channel = 0; channel < 3; channel++) {
        const own = pixels[at * 3 + channel]!;
        pixels[at * 3 + channel] =
          mix(paper[channel]! * light, own, share) + 0.5;
      }
    }
  }
}
