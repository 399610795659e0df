import fc from "fast-check";
import { replay } from "./play";
import { tellStory, USUAL_PAUSE_MS, type Step } from "./story";
import type { Fault } from "./types";

type Edit = [id: string, edited: Step[]];

/** The boldest first: without one kind of step, one person, or a run of steps. */
function* editsOf(steps: Step[]): Generator<Edit> {
  for (const key of ["name", "who"] as const) {
    const without = [...new Set(steps.map((step) => step[key]))].map(
      (value): Edit => [value, steps.filter((step) => step[key] !== value)],
    );
    yield* without.sort(([, a], [, b]) => a.length - b.length);
  }
  for (const size of [32, 8, 3, 1]) {
    if (size > 1 && size * 3 > steps.length) continue;
    for (
      let at = Math.floor((steps.length - 1) / size) * size;
      at >= 0;
      at -= size
    )
      yield [`${size} from ${at}`, steps.toSpliced(at, size)];
  }
  const unhurried = (step: Step) => ({ ...step, pauseMs: USUAL_PAUSE_MS });
  yield ["every pause", steps.map(unhurried)];
  for (const [at, step] of steps.entries()) {
    if (step.pauseMs !== USUAL_PAUSE_MS)
      yield [`pause ${at}`, steps.with(at, unhurried(step))];
  }
}

/** One story and its shorter forms. `fc.array` would start afresh after each cut, at a whole run a try. */
class Retellings extends fc.Arbitrary<Step[]> {
  private readonly tried = new Set<string>();

  constructor(private readonly shortest: () => Step[]) {
    super();
  }

  generate(): fc.Value<Step[]> {
    return new fc.Value(this.shortest(), undefined);
  }

  canShrinkWithoutContext(value: unknown): value is Step[] {
    return Array.isArray(value);
  }

  shrink(): fc.Stream<fc.Value<Step[]>> {
    return fc
      .stream(editsOf(this.shortest()))
      .filter(([id]) => !this.tried.has(id))
      .map(([id, steps]) => {
        this.tried.add(id);
        return new fc.Value(steps, undefined);
      });
  }
}

/** The shortest story found in the time that breaks the same rule. */
export async function shrink(
  steps: Step[],
  fault: Fault,
  withinMs: number,
): Promise<string> {
  let best = { steps, fault };
  async function keepsRule(story: Step[]): Promise<boolean> {
    const outcome = await replay(story, fault.rule);
    const again = outcome.faults.find(({ rule }) => rule === fault.rule);
    if (again) best = { steps: outcome.steps, fault: again };
    return !again;
  }
  const giveUpAt = Date.now() + withinMs;
  // One cut can make another possible that had already been tried.
  for (
    let length = Infinity;
    best.steps.length < length && Date.now() < giveUpAt;
  ) {
    length = best.steps.length;
    await fc.check(
      fc.asyncProperty(new Retellings(() => best.steps), keepsRule),
      { numRuns: 1, skipAllAfterTimeLimit: giveUpAt - Date.now() },
    );
  }
  return tellStory(best.steps, best.fault);
}
