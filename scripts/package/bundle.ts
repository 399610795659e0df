import { dirname, join, parse } from "node:path";
import { build } from "esbuild";
import manifest from "../../package.json";
import { ROOT } from "../paths";

/** The bundled CommonJS libraries expect these. */
const BANNER = `#!/usr/bin/env node
import { createRequire as __createRequire } from "node:module";
const require = __createRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/**
 * Writes the command into a package's folder, and returns its path. It holds every library at the
 * version that was tested, but for the native ones and the backdrop's model and runtime: those are
 * the package's only dependencies.
 */
export async function bundleServer(packageRoot: string): Promise<string> {
  const outfile = join(packageRoot, manifest.bin["shared-photo-booth"]);
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      [parse(outfile).name]: "apps/server/src/main.ts",
      backdropWorker: "apps/server/src/adapters/backdrop/worker.ts",
    },
    outdir: dirname(outfile),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(manifest.dependencies),
    banner: { js: BANNER },
    logLevel: "warning",
  });
  return outfile;
}
