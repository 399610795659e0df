import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { compileFunction } from "node:vm";
import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";
import { Grid, mirror, SIDE } from "./grid";

const MODEL = "@mediapipe/selfie_segmentation/selfie_segmentation.tflite";
const packages = createRequire(import.meta.url);

/** LiteRT expects a browser's worker, whose scripts leave their variables global. */
function importScripts(file: string): void {
  const script = compileFunction(
    `${readFileSync(file, "utf8")}\nself.ModuleFactory = ModuleFactory;`,
    ["require", "__dirname", "__filename"],
  ) as (require: NodeJS.Require, folder: string, file: string) => void;
  script(packages, dirname(file), file);
}

/** Gives a function from a grid of colours to the chance that each point is a person. It sets globals. */
export async function loadModel(): Promise<(colours: Grid) => Promise<Grid>> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(join(packages.resolve("@litertjs/core"), "../../wasm"));
  const model = await loadAndCompile(readFileSync(packages.resolve(MODEL)), {
    accelerator: "wasm",
  });

  async function run(colours: Grid): Promise<Grid> {
    const tensors = [new Tensor(colours.values, [1, SIDE, SIDE, 3])];
    try {
      tensors.push(...(await model.run([...tensors])));
      const chances = new Grid(SIDE, 1);
      chances.values.set(tensors[1]!.toTypedArray());
      return chances;
    } finally {
      for (const tensor of tensors) tensor.delete();
    }
  }

  // Where the model disagrees with itself in a mirror, the average shows that it is unsure.
  return async (colours) => {
    const chances = await run(colours);
    const other = mirror(await run(mirror(colours)));
    mirror(colours);
    for (let at = 0; at < SIDE * SIDE; at++)
      chances.values[at] = (chances.values[at]! + other.values[at]!) / 2;
    return chances;
  };
}
