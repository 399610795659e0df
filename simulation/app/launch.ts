// The app keeps its services and stores in modules, so each tab needs its own copy of those. They
// are bundled once, and the bundle is run for each launch with that tab's devices and globals.
import { join, relative, sep } from "node:path";
import { compileFunction } from "node:vm";
import * as protocol from "@booth/protocol";
import { build, type Plugin } from "esbuild";
import * as react from "react";
import * as zod from "zod";
import { APP } from "../../scripts/paths";
import { DEVICE_MODULES } from "./deviceModules";
import { GLOBALS } from "./globals";
import type { RunningApp } from "./runningApp";
import type { Tab } from "./tab";

/** These hold no state, so all tabs share them. */
const SHARED: Record<string, unknown> = {
  "@booth/protocol": protocol,
  react,
  zod,
};
const NATIVE = /^(@?react-native|@?expo)/;

const leaveOutDevices: Plugin = {
  name: "leave out devices",
  setup(bundler) {
    bundler.onResolve({ filter: /./ }, ({ path, resolveDir, importer }) => {
      const name = path.startsWith(".")
        ? relative(join(APP, "src"), join(resolveDir, path)).replaceAll(
            sep,
            "/",
          )
        : path;
      if (name in DEVICE_MODULES || name in SHARED)
        return { path: name, external: true };
      if (!NATIVE.test(name)) return undefined;
      return {
        errors: [
          {
            text: `${importer} needs a fake in simulation/app/deviceModules.ts.`,
          },
        ],
      };
    });
  },
};

const { outputFiles } = await build({
  entryPoints: [join(APP, "test", "simulatedApp.ts")],
  bundle: true,
  write: false,
  format: "cjs",
  define: { __DEV__: "false" },
  logLevel: "silent",
  plugins: [leaveOutDevices],
});
const run = compileFunction(
  outputFiles.map(({ text }) => text).join(""),
  ["module", "require", ...Object.keys(GLOBALS)],
  { filename: "app.js" },
) as (...args: unknown[]) => void;

export function launch(tab: Tab): RunningApp {
  const modules = { ...SHARED };
  const module = { exports: {} };
  run(
    module,
    (name: string) => (modules[name] ??= DEVICE_MODULES[name]?.(tab)),
    ...Object.values(GLOBALS).map((make) => make(tab)),
  );
  return (module.exports as { app: RunningApp }).app;
}
