// The thread that cuts people out. It is sent one job at a time, and any failure ends it.
import { parentPort } from "node:worker_threads";
import type { Doubt } from "@booth/protocol";
import type { Bitmap } from "../pictures";
import { gridOf } from "./grid";
import { doubtOf, matteOf } from "./matte";
import { loadModel } from "./model";
import { paintBackdrop, removeFringe } from "./paint";

export interface BackdropJob {
  picture: Bitmap;
  colour: string;
}
export interface BackdropResult {
  picture: Bitmap;
  doubt: Doubt | null;
}

const findPerson = await loadModel();

async function answer({ picture, colour }: BackdropJob): Promise<void> {
  const colours = gridOf(picture);
  const chances = await findPerson(colours);
  const matte = matteOf(picture, colours, chances);
  removeFringe(picture, matte);
  paintBackdrop(picture, matte, colour);
  const result: BackdropResult = { picture, doubt: doubtOf(chances) };
  parentPort?.postMessage(result, [picture.pixels.buffer as ArrayBuffer]);
}

parentPort?.on("message", (job: BackdropJob) => void answer(job));
