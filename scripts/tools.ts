import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { APP, ROOT } from "./paths";

const PROGRAMS = {
  eslint: "node_modules/eslint/bin/eslint.js",
  expo: "scripts/expo.js",
  jest: "node_modules/jest/bin/jest.js",
  playwright: "node_modules/playwright-core/cli.js",
  prettier: "node_modules/prettier/bin/prettier.cjs",
  tsc: "node_modules/typescript/bin/tsc",
  vitest: "node_modules/vitest/vitest.mjs",
};
export type Tool = keyof typeof PROGRAMS;

/** Starts an installed tool. What it prints goes to stderr unless `stdio` says otherwise. */
export function startTool(
  tool: Tool,
  args: string[],
  { env, ...options }: SpawnOptions = {},
): ChildProcess {
  return spawn(process.execPath, [join(ROOT, PROGRAMS[tool]), ...args], {
    cwd: tool === "expo" ? APP : ROOT,
    stdio: ["ignore", 2, 2],
    env: {
      ...process.env,
      // Expo's commands would otherwise call its hosted service.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // These tools spend a fifth of their time collecting garbage in Node's small default space.
      NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`,
      ...env,
    },
    ...options,
  });
}

export async function succeeds(child: ChildProcess): Promise<boolean> {
  await once(child, "close");
  return child.exitCode === 0;
}

/** Bundles the app into `folder`. It needs no phone SDK. */
export function exportApp(
  platform: "android" | "ios" | "web",
  folder: string,
  workers = 1,
): ChildProcess {
  // The Linux build of the Hermes compiler runs only on x64.
  const noHermes = process.platform === "linux" && process.arch !== "x64";
  const args = ["export", "--platform", platform, "--output-dir", folder];
  return startTool(
    "expo",
    [
      ...args,
      "--max-workers",
      String(workers),
      ...(noHermes ? ["--no-bytecode"] : []),
    ],
    {
      env: {
        CI: "1",
        NODE_ENV: "production",
        // These phone bundles are only checked, and the web build uses its own origin.
        EXPO_PUBLIC_SERVER_URL: "https://booth.example.org",
      },
    },
  );
}
