import { readdirSync, readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { explore, replay } from "./play";
import { shrink } from "./shrink";
import { lineOf, readStory } from "./story";

const STORIES = new URL("stories/", import.meta.url);
const SHRINK_MS = 60_000;

// A seed that fails needs the time to shrink.
vi.setConfig({ testTimeout: 3 * SHRINK_MS });

// A new action changes every seed's story, and in some stories nobody finishes a roll.
test("three seeds break no promise, and lead to a strip", async () => {
  let strips = 0;
  for (const seed of [1, 2, 3]) {
    const outcome = await explore(seed, 200);
    const [fault] = outcome.faults;
    if (fault)
      expect.fail(
        await shrink(outcome.steps.slice(0, fault.after), fault, SHRINK_MS),
      );
    strips += outcome.strips;
  }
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
