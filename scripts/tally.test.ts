import { expect, test } from "vitest";
import { tallyOfRun } from "./tally";

const file = (status, ...tests) => ({
  name: "a.test.ts",
  status,
  assertionResults: tests.map((status) => ({ fullName: "it", status })),
});
const tally = (succeeded, ...testResults) =>
  tallyOfRun("the run", succeeded, { testResults });

test("passing and failing tests are each counted once", () => {
  expect(tally(false, file("failed", "passed", "failed", "passed"))).toEqual({
    passed: 2,
    failures: ["it (failed)"],
  });
});

test("a skipped test fails a run that its runner calls a success", () => {
  expect(tally(true, file("passed", "passed", "skipped")).failures).toEqual([
    "it (skipped)",
  ]);
});

test("a file that would not load is a failure", () => {
  expect(tally(false, file("failed"), file("passed", "passed"))).toEqual({
    passed: 1,
    failures: ["a.test.ts"],
  });
});

test("a run that broke outside its tests, or ran none, is a failure", () => {
  expect(tally(false, file("passed", "passed")).failures).toEqual(["the run"]);
  expect(tallyOfRun("the run", true).failures).toEqual(["the run"]);
});
