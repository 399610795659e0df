/** How many checks passed, and the name of each that did not. */
export interface Tally {
  passed: number;
  failures: string[];
}

/** The part of the JSON report that vitest and jest share. */
export interface TestReport {
  testResults: {
    name: string;
    status: string;
    assertionResults: { fullName: string; status: string }[];
  }[];
}

export const tallyOfCheck = (name: string, passed: boolean): Tally =>
  passed ? { passed: 1, failures: [] } : { passed: 0, failures: [name] };

export const sumOf = (tallies: Tally[]): Tally => ({
  passed: tallies.reduce((sum, { passed }) => sum + passed, 0),
  failures: tallies.flatMap(({ failures }) => failures),
});

/** A skipped test is a failure. So is a file that would not load, and a run that broke or found no tests. */
export function tallyOfRun(
  name: string,
  succeeded: boolean,
  report: TestReport = { testResults: [] },
): Tally {
  const tally = sumOf(
    report.testResults.flatMap((file) => {
      const tests = file.assertionResults.map(({ fullName, status }) =>
        tallyOfCheck(`${fullName} (${status})`, status === "passed"),
      );
      const unexplained =
        file.status === "failed" && sumOf(tests).failures.length === 0;
      return unexplained ? [...tests, tallyOfCheck(file.name, false)] : tests;
    }),
  );
  const broken = !succeeded || tally.passed === 0;
  return broken && tally.failures.length === 0
    ? { ...tally, failures: [name] }
    : tally;
}
