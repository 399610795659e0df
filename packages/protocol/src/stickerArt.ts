import type { StickerId } from "./catalogue";

interface Sticker {
  /** In a box of 100, with room left for the die-cut edge. */
  outline: string;
  colour: string;
  detail: string;
}

const line = (d: string, colour: string, width: number, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
const dot = (x: number, y: number, radius: number, colour: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;
const gleam = (d: string) => line(d, "#FFFFFF", 4, 0.7);

const PETALS = 8;
function petalJoint(index: number): string {
  const angle = (2 * Math.PI * index) / PETALS;
  return `${(50 + 27 * Math.cos(angle)).toFixed(1)} ${(50 + 27 * Math.sin(angle)).toFixed(1)}`;
}
const petals = Array.from(
  { length: PETALS },
  (_, index) =>
    `M50 50L${petalJoint(index)}A10.6 10.6 0 1 1 ${petalJoint(index + 1)}Z`,
).join("");

const STICKERS: Record<StickerId, Sticker> = {
  heart: {
    outline:
      "M50 85C27 69 12 56 12 39C12 26 21 18 32 18C40 18 46 22 50 30C54 22 60 18 68 18C79 18 88 26 88 39C88 56 73 69 50 85Z",
    colour: "#FF385C",
    detail: gleam("M22 39C22 32 26 28 32 28"),
  },
  star: {
    outline: "M50 11L62 36L89 40L69 59L74 86L50 73L26 86L31 59L11 40L38 36Z",
    colour: "#FFC82E",
    detail:
      dot(42, 49, 3, "#5A3A00") +
      dot(58, 49, 3, "#5A3A00") +
      line("M43 58Q50 65 57 58", "#5A3A00", 3),
  },
  daisy: {
    outline: petals,
    colour: "#FFB3CF",
    detail:
      line(petals, "#F27DA8", 1.5) +
      dot(50, 50, 14, "#FFC82E") +
      gleam("M43 48Q44 44 48 43"),
  },
  bolt: {
    outline: "M44 10L72 10L58 39L78 39L35 90L44 56L24 56Z",
    colour: "#6C5CFF",
    detail: gleam("M49 19L38 44"),
  },
};

/**
 * Null for an empty place, and for a sticker that is newer than this code. A sticker is opaque
 * to its edge, so drawing it again over itself changes nothing.
 */
export function stickerSvg(id: string | null | undefined, side = 100) {
  const sticker = new Map(Object.entries(STICKERS)).get(id ?? "");
  if (!sticker) return null;
  const { outline, colour, detail } = sticker;
  const body = `<path d="${outline}" fill="${colour}" stroke="${colour}" stroke-width="3"/>`;
  const edge = line(outline, "#D6D6D6", 14) + line(outline, "#FFFFFF", 12);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100"><g stroke-linejoin="round" stroke-linecap="round">${edge}${body}${detail}</g></svg>`;
}
