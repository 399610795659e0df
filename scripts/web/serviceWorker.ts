import { build as bundle } from "esbuild";
import { readFileSync } from "node:fs";
import { basename, join, relative, sep } from "node:path";
import { APP } from "../paths";
import { filesUnder, hashOf } from "./files";

/** Bundles the service worker with the list of this build's files. */
export async function writeServiceWorker(build: string): Promise<void> {
  // The voice encoder is as large as the app, and of no use without a booth.
  const files = filesUnder(build).filter(
    (file) => !basename(file).startsWith("aacEncoder"),
  );
  await bundle({
    entryPoints: [join(APP, "web/serviceWorker.ts")],
    outfile: join(build, "service-worker.js"),
    format: "iife",
    minify: true,
    define: {
      BUILD: JSON.stringify({
        id: hashOf(files.map((file) => readFileSync(file))),
        files: files.map(
          (file) => `/${relative(build, file).replaceAll(sep, "/")}`,
        ),
      }),
    },
  });
}
