// Draws the first screen's strip of practice guests. Run `npx tsx scripts/drawSampleStrip.ts` after changing them.
import { join } from "node:path";
import sharp from "sharp";
import { drawAnimal } from "../apps/server/src/adapters/practice/pictures";
import { APP } from "./paths";

const CELL = 136;
const GAP = 12;
const CUTS = [
  ["Fox", 3],
  ["Frog", 9],
  ["Bear", 12],
  ["Cat", 1],
] as const;

const cells = await Promise.all(
  CUTS.map(async ([animal, pose], index) => ({
    input: await drawAnimal(animal, pose, CELL).png().toBuffer(),
    left: GAP + index * (CELL + GAP),
    top: GAP,
  })),
);
const size = {
  width: GAP + CUTS.length * (CELL + GAP),
  height: CELL + 2 * GAP,
};
await sharp({ create: { ...size, channels: 3, background: "white" } })
  .composite(cells)
  .removeAlpha()
  .webp({ quality: 60, effort: 6 })
  .toFile(join(APP, "assets/sample-strip.webp"));
