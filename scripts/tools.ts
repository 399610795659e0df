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
    // Expo's commands would otherwise call its hosted service.
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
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
): Promise<boolean> {
  // The Linux build of the Hermes compiler runs only on x64.
  const noHermes = process.platform === "linux" && process.arch !== "x64";
  const args = ["export", "--platform", platform, "--output-dir", folder];
  return succeeds(
    startTool(
      "expo",
      [...args, "--max-workers", "2", ...(noHermes ? ["--no-bytecode"] : [])],
      {
        env: {
          CI: "1",
          NODE_ENV: "production",
          // These phone bundles are only checked, and the web build uses its own origin.
          EXPO_PUBLIC_SERVER_URL: "https://booth.example.org",
        },
      },
    ),
  );
}
