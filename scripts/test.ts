// Runs every check, goes on after a failure, and ends with "N passed, N failed".
import { join } from "node:path";
import { installPackages } from "./installPackages.js";
import { APP, ROOT } from "./paths";
import { check, finish, tests, tool } from "./steps";
import { exportApp } from "./tools";
import { buildWeb } from "./web/build";

async function checkSource(): Promise<void> {
  await tool("formatting", "prettier", "--check", ".");
  for (const project of [".", "apps/mobile", "apps/mobile/web"]) {
    await tool(`types in ${project}`, "tsc", "-p", project);
  }
  await tool("lint", "eslint", "--max-warnings=0", ".");
  await tests("phone tests", "jest", "--config", join(APP, "jest.config.js"));
}

async function checkBundles(): Promise<void> {
  await check("web build", () => buildWeb().then(() => true));
  for (const platform of ["android", "ios"] as const) {
    await check(`${platform} bundle`, () =>
      exportApp(platform, join(APP, "dist", platform)),
    );
  }
}

// Types and lint cover the benchmarks, whose peers are installed apart.
installPackages(join(ROOT, "bench"));
await Promise.all([checkSource(), checkBundles()]);
await tests(
  "unit and server tests",
  "vitest",
  "--project=unit",
  "--project=server",
);
await tests("browser tests", "vitest", "--project=e2e");
finish();
