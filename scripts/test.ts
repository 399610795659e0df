// Runs every check, goes on after a failure, and ends with "N passed, N failed".
import { join } from "node:path";
import { buildSqlite } from "./buildSqlite";
import { installPackages } from "./installPackages.js";
import { APP, ROOT } from "./paths";
import { check, finish, prepare, tests } from "./steps";
import { exportApp, startTool } from "./tools";
import { buildWeb } from "./web/build";

async function checkSource(): Promise<void> {
  await check("formatting", startTool("prettier", ["--check", "."]));
  for (const project of [".", "apps/mobile", "apps/mobile/web"])
    await check(`types in ${project}`, startTool("tsc", ["-p", project]));
}

async function runTests(): Promise<void> {
  await Promise.all([
    prepare("SQLite build", buildSqlite),
    prepare("web build", buildWeb),
  ]);
  await Promise.all([
    tests("phone tests", "jest", "--config", join(APP, "jest.config.js")),
    tests(
      "browser, server, simulation and unit tests",
      "vitest",
      ...["e2e", "server", "simulation", "unit"].map(
        (name) => `--project=${name}`,
      ),
    ),
  ]);
}

// Types and lint cover the benchmarks, whose peers are installed apart.
installPackages(join(ROOT, "bench"));
await Promise.all([
  runTests(),
  checkSource(),
  check("lint", startTool("eslint", ["--max-warnings=0", "."])),
  ...(["android", "ios"] as const).map((platform) =>
    check(
      `${platform} bundle`,
      exportApp(platform, join(APP, "dist", platform)),
    ),
  ),
]);
finish();
