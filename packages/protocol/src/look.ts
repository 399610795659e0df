import { z } from "zod";

export const LookId = z.enum([
  "natural",
  "mono",
  "warm",
  "studio",
  "sky",
  "blush",
  "butter",
]);
export type LookId = z.infer<typeof LookId>;
export const DEFAULT_LOOK_ID: LookId = "natural";

/**
 * A look's colour: desaturate, then multiply. Both are blend modes, so a phone can show them live,
 * and neither can make anyone's skin lighter.
 */
export interface Tone {
  saturation: number;
  multiply: string;
}

export interface Look {
  name: string;
  tone: Tone | null;
  /** The colour that takes the place of each room, before the tone. */
  backdrop: string | null;
}

const MONO: Tone = { saturation: 0, multiply: "#FFFFFF" };
const WARM: Tone = { saturation: 0.85, multiply: "#FFF1DC" };
/** Draws four rooms' lights a little closer together. */
const SOFT: Tone = { saturation: 0.88, multiply: "#FFFAFA" };

export const LOOKS: Record<LookId, Look> = {
  natural: { name: "Natural", tone: null, backdrop: null },
  mono: { name: "Mono", tone: MONO, backdrop: null },
  warm: { name: "Warm", tone: WARM, backdrop: null },
  studio: { name: "Studio", tone: MONO, backdrop: "#C4C4C4" },
  sky: { name: "Sky", tone: SOFT, backdrop: "#A3D0F0" },
  blush: { name: "Blush", tone: SOFT, backdrop: "#F6C6D0" },
  butter: { name: "Butter", tone: SOFT, backdrop: "#F7E3A1" },
};

export const hasBackdrop = (lookId: LookId): boolean =>
  LOOKS[lookId].backdrop !== null;

export type Rgb = [red: number, green: number, blue: number];

/** Of "#RRGGBB", from 0 to 255. */
export function rgbOf(colour: string): Rgb {
  const value = parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** The weights of the "saturation" blend mode. */
const LUMA: Rgb = [0.3, 0.59, 0.11];

/** A tone as one matrix over sRGB values, with a row for each channel of the result. */
export function matrixOf({ saturation, multiply }: Tone): [Rgb, Rgb, Rgb] {
  const gains = rgbOf(multiply);
  const row = (to: 0 | 1 | 2): Rgb => {
    const weight = (from: 0 | 1 | 2) =>
      (gains[to] / 255) *
      (LUMA[from] * (1 - saturation) + (from === to ? saturation : 0));
    return [weight(0), weight(1), weight(2)];
  };
  return [row(0), row(1), row(2)];
}

/** Why a backdrop is not used unless its owner asks: the model found nobody, or no clear outline. */
export const Doubt = z.enum(["nobody", "outline"]);
export type Doubt = z.infer<typeof Doubt>;
