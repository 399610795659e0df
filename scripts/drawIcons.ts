// Draws the app's icons: four cuts on coral. Run `npx tsx scripts/drawIcons.ts` after changing it.
import { join } from "node:path";
import sharp from "sharp";
import { COLORS } from "../apps/mobile/src/config/tokens";
import { APP } from "./paths";

const cut = (x: number, y: number) => `
  <g transform="translate(${x} ${y})">
    <rect width="46" height="46" rx="9" fill="${COLORS.white}"/>
    <circle cx="23" cy="18" r="7.5" fill="${COLORS.accentBright}"/>
    <path d="M10 39a13 11 0 0 1 26 0z" fill="${COLORS.accentBright}"/>
  </g>`;

/** `margin` is the ground around a mark of 100 units. */
function draw(file: string, pixels: number, margin: number) {
  const side = 100 + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
      ${cut(0, 0)}${cut(54, 0)}${cut(0, 54)}${cut(54, 54)}
    </svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: COLORS.accentBright })
    .png({ palette: true })
    .toFile(join(APP, file));
}

await Promise.all([
  draw("assets/icon.png", 1024, 28),
  // Android crops to a circle of 61% of the side.
  draw("assets/adaptive-icon.png", 1024, 62),
  draw("public/icon.png", 180, 24),
  draw("public/icon-192.png", 192, 24),
  // A launcher may crop this to a circle of 80% of the side.
  draw("public/icon-512.png", 512, 40),
]);
