// The steps of a test run. It goes on after a failure, and ends with "N passed, N failed".
import type { ChildProcess } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { constants, setPriority, tmpdir } from "node:os";
import { join } from "node:path";
import {
  sumOf,
  tallyOfCheck,
  tallyOfRun,
  type Tally,
  type TestReport,
} from "./tally";
import { startTool, succeeds } from "./tools";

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

/** A step that fails by throwing. */
export const prepare = (name: string, run: () => Promise<unknown>) =>
  step(name, () => run().then(() => tallyOfCheck(name, true)));

/** A program that has no deadline, and so gets only the processor time that tests leave. */
export const check = (name: string, program: ChildProcess) =>
  step(name, async () => {
    if (program.pid) setPriority(program.pid, constants.priority.PRIORITY_LOW);
    return tallyOfCheck(name, await succeeds(program));
  });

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
