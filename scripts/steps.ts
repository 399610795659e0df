// The steps of a test run. It goes on after a failure, and ends with "N passed, N failed".
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  sumOf,
  tallyOfCheck,
  tallyOfRun,
  type Tally,
  type TestReport,
} from "./tally";
import { startTool, succeeds, type Tool } from "./tools";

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

export const check = (name: string, run: () => Promise<boolean>) =>
  step(name, async () => tallyOfCheck(name, await run()));

export const tool = (name: string, program: Tool, ...args: string[]) =>
  check(name, () => succeeds(startTool(program, args)));

const REPORTING = {
  jest: ["--json", "--reporters=default", "--ci", "--maxWorkers=2"],
  vitest: ["run", "--reporter=default", "--reporter=json", "--allowOnly=false"],
};

export const tests = (
  name: string,
  runner: "jest" | "vitest",
  ...args: string[]
) =>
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

export function finish(): void {
  rmSync(scratch, { recursive: true });

  const { passed, failures } = sumOf(tallies);
  for (const failure of failures) console.log(`FAIL ${failure}`);
  console.log(`${passed} passed, ${failures.length} failed`);
  process.exitCode = failures.length > 0 ? 1 : 0;
}
