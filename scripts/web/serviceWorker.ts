import { build as bundle } from "esbuild";
import { readFileSync } from "node:fs";
import { join, relative, sep } from "node:path";
import { APP } from "../paths";
import { filesUnder, hashOf } from "./files";

/** Bundles the service worker with the list of this build's files. */
export async function writeServiceWorker(build: string): Promise<void> {
  const files = filesUnder(build);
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
