import { readdirSync } from "node:fs";
import fc from "fast-check";
import { countCrossing, type Crossings } from "./crossings";
import { ENDING } from "./ending";
import { lineOf, stepOf, USUAL_PAUSE_MS, type Step } from "./story";
import type { Actions, Check, Fault, Offer } from "./types";
import { NAMES, World } from "./world/world";

const FEWEST_PEOPLE = 6;
/** With the short ones, two people's requests cross on their way. */
const PAUSES_MS = [0, 20, USUAL_PAUSE_MS, USUAL_PAUSE_MS];
/** Each seed does without some actions and has more of others, which reaches rarer states. */
const EMPHASES = [0, 1, 1, 3];

async function loadAll<T>(folder: string): Promise<T[]> {
  const url = new URL(`${folder}/`, import.meta.url);
  const loaded: T[] = [];
  for (const file of readdirSync(url).sort())
    loaded.push(((await import(url.href + file)) as { default: T }).default);
  return loaded;
}
const ACTIONS = await loadAll<Actions>("actions");
const CHECKS = await loadAll<Check>("checks");

const offersIn = (world: World): Offer[] => [
  ...ACTIONS.flatMap((actions) => actions(world)),
  ...Object.entries(ENDING).map(([name, end]) => ({
    name,
    weight: 0,
    run: () => end(world, () => offersIn(world)),
  })),
];

export interface Outcome {
  steps: Step[];
  strips: number;
  crossings: Crossings;
  /** Every rule that was broken, with the number of steps that it took. */
  faults: (Fault & { after: number })[];
}

/** Chooses one step's offer, or none. */
interface Turn {
  choose: (offers: Offer[]) => Offer | undefined;
  pauseMs: number;
}

/** Plays the steps that a seed leads to. */
export function explore(seed: number, length: number): Promise<Outcome> {
  const draw = <T>(from: fc.Arbitrary<T>, numRuns: number) =>
    fc.sample(fc.noBias(from), { seed, numRuns });
  const [people] = draw(
    fc.integer({ min: FEWEST_PEOPLE, max: NAMES.length }),
    1,
  );
  const emphases = new Map<string, number>();
  const spare = draw(fc.constantFrom(...EMPHASES), 200);
  function weightOf({ name, weight, isWayOn, isEssential }: Offer): number {
    if (isWayOn || isEssential) return weight;
    if (!emphases.has(name)) emphases.set(name, spare.pop() ?? 1);
    return weight * (emphases.get(name) ?? 1);
  }

  const dice = fc.record({
    roll: fc.nat(999_999),
    pauseMs: fc.constantFrom(...PAUSES_MS),
  });
  const ending = Object.keys(ENDING).map((name): Turn => ({
    pauseMs: USUAL_PAUSE_MS,
    choose: (offers) => offers.find((offer) => offer.name === name),
  }));
  const turns = draw(dice, length - ending.length).map(
    ({ roll, pauseMs }): Turn => ({
      pauseMs,
      choose(offers) {
        let left =
          (roll / 1e6) *
          offers.reduce((sum, offer) => sum + weightOf(offer), 0);
        return offers.find((offer) => (left -= weightOf(offer)) < 0);
      },
    }),
  );
  return play(NAMES.slice(0, people), [...turns, ...ending]);
}

/** Plays a story, less any step that is not on offer. It stops early once `rule` is broken. */
export function replay(steps: Step[], rule?: string): Promise<Outcome> {
  const turns = steps.map((step): Turn => ({
    pauseMs: step.pauseMs,
    choose: (offers) =>
      offers.find(
        (offer) =>
          offer.name === step.name &&
          lineOf(stepOf(offer, step.pauseMs)) === lineOf(step),
      ),
  }));
  return play(
    NAMES.filter((name) => steps.some(({ who }) => who === name)),
    turns,
    rule,
  );
}

async function play(
  names: string[],
  turns: Turn[],
  rule?: string,
): Promise<Outcome> {
  const outcome: Outcome = { steps: [], strips: 0, crossings: {}, faults: [] };
  const { steps, faults, crossings } = outcome;
  const world = new World(CHECKS);

  try {
    await world.begin(names);
    for (const { choose, pauseMs } of turns) {
      const offer = choose(offersIn(world));
      if (!offer) continue;
      steps.push(stepOf(offer, pauseMs));
      countCrossing(crossings, offer, world);
      await world.perform(offer);
      await world.time.pass(pauseMs);
      world.tell("stepped");
      for (const fault of world.faults.slice(faults.length))
        faults.push({ ...fault, after: steps.length });
      if (faults.some((fault) => fault.rule === rule)) break;
    }

    outcome.strips = world.history.booths.filter(
      ({ endReason }) => endReason === "archived",
    ).length;
    return outcome;
  } finally {
    await world.end();
  }
}
