import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { Refusal } from "@booth/protocol";
import type { FailOnOptions, ResizeOptions } from "sharp";

const DAMAGED = 65;
const SHARP = createRequire(import.meta.url).resolve("sharp");
const PROGRAM = `
  const shrink = require(process.argv[1])({ failOn: process.argv[3] })
    .autoOrient()
    .resize(JSON.parse(process.argv[2]))
    .png({ compressionLevel: 0 })
    .on("error", () => process.exit(${DAMAGED}));
  process.stdin.pipe(shrink).pipe(process.stdout);`;

/**
 * Shrinks a picture, without loss, in a process of its own. glibc keeps what each thread has once
 * used, so here a run of large pictures would leave 50 MB with every one of libvips' threads.
 */
export async function shrinkApart(
  picture: Uint8Array,
  resize: ResizeOptions,
  failOn: FailOnOptions,
) {
  const shrinking = promisify(execFile)(
    process.execPath,
    ["--eval", PROGRAM, SHARP, JSON.stringify(resize), failOn],
    { encoding: "buffer", maxBuffer: Infinity },
  );
  // A process that dies early breaks the pipe, and its exit says why.
  shrinking.child.stdin?.on("error", () => undefined).end(picture);
  const { stdout } = await shrinking.catch((error: Error) => {
    const isDamaged = "code" in error && error.code === DAMAGED;
    throw isDamaged ? new Refusal("picture_damaged") : error;
  });
  return stdout;
}
