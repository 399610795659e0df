import type { Size } from "@booth/protocol";

/** The seven bars of a digit 18 wide and 36 high: clockwise from the top, then the middle. */
const BARS = {
  a: "M0 0h18",
  b: "M18 0v18",
  c: "M18 18v18",
  d: "M0 36h18",
  e: "M0 18v18",
  f: "M0 0v18",
  g: "M0 18h18",
};
const DIGITS =
  "abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg".split(" ");
const DOT = "M9 36h0.1";
const ADVANCE = 30;

function strokesOf(character: string): string {
  const lit = DIGITS[Number(character)];
  if (!lit) return DOT;
  return Object.entries(BARS)
    .flatMap(([name, bar]) => (lit.includes(name) ? bar : []))
    .join("");
}

/** An ISO date as an SVG of strokes, since a server may have no fonts. */
export function dateStamp(day: string, { width, height }: Size): string {
  const left = (width - day.length * ADVANCE + 12) / 2;
  const paths = day
    .split("")
    .map(
      (character, index) =>
        `<path transform="translate(${left + index * ADVANCE} ${height / 2 - 18})" d="${strokesOf(character)}"/>`,
    );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke="#141414" stroke-width="4" stroke-linecap="round">${paths.join("")}</svg>`;
}
