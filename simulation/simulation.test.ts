import { readdirSync, readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { explore, replay } from "./play";
import { shrink } from "./shrink";
import { lineOf, readStory } from "./story";

const STORIES = new URL("stories/", import.meta.url);
const SHRINK_MS = 60_000;

// A seed that fails needs the time to shrink.
vi.setConfig({ testTimeout: 3 * SHRINK_MS });

test.each([1, 2, 3])("seed %i breaks no promise", async (seed) => {
  const {
    steps,
    strips,
    faults: [fault],
  } = await explore(seed, 200);
  if (fault)
    expect.fail(await shrink(steps.slice(0, fault.after), fault, SHRINK_MS));
  expect(strips).toBeGreaterThan(0);
});

test("a seed's story replays step for step", async () => {
  const { steps, strips } = await explore(4, 80);
  expect(await replay(readStory(steps.map(lineOf).join("\n")))).toMatchObject({
    steps,
    strips,
  });
});

test.each(readdirSync(STORIES))("%s no longer breaks one", async (file) => {
  const story = readStory(readFileSync(new URL(file, STORIES), "utf8"));
  const { steps, faults } = await replay(story);
  expect(faults).toEqual([]);
  expect(steps).toEqual(story);
});
