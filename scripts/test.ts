// Runs every check, goes on after a failure, and ends with "N passed, N failed".
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { tmpdir } from "node:os";
import { installPackages } from "./installPackages.js";
import { APP, ROOT } from "./paths";
import {
  sumOf,
  tallyOfCheck,
  tallyOfRun,
  type Tally,
  type TestReport,
} from "./tally";
import { exportApp, startTool, succeeds, type Tool } from "./tools";
import { buildWeb } from "./web/build";

const scratch = mkdtempSync(join(tmpdir(), "booth-test-"));
const tallies: Tally[] = [];

async function step(name: string, run: () => Promise<Tally>): Promise<void> {
  const startedAt = performance.now();
  const tally = await run().catch((error: unknown) => {
    console.error(error);
    return tallyOfCheck(name, false);
  });
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(
    `${tally.failures.length ? "FAIL" : "ok  "} ${name} (${seconds} s)`,
  );
  tallies.push(tally);
}

const check = (name: string, run: () => Promise<boolean>) =>
  step(name, async () => tallyOfCheck(name, await run()));

const tool = (name: string, program: Tool, ...args: string[]) =>
  check(name, () => succeeds(startTool(program, args)));

const REPORTING = {
  jest: ["--json", "--reporters=default", "--ci", "--maxWorkers=2"],
  vitest: ["run", "--reporter=default", "--reporter=json", "--allowOnly=false"],
};

const tests = (name: string, runner: "jest" | "vitest", ...args: string[]) =>
  step(name, async () => {
    const file = join(scratch, `${name}.json`);
    const succeeded = await succeeds(
      startTool(runner, [
        ...REPORTING[runner],
        `--outputFile=${file}`,
        ...args,
      ]),
    );
    const report = existsSync(file)
      ? (JSON.parse(readFileSync(file, "utf8")) as TestReport)
      : undefined;
    return tallyOfRun(name, succeeded, report);
  });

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
rmSync(scratch, { recursive: true });

const { passed, failures } = sumOf(tallies);
for (const failure of failures) console.log(`FAIL ${failure}`);
console.log(`${passed} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
