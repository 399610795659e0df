import { USUAL_PAUSE_MS } from "./story";
import type { Offer } from "./types";
import type { World } from "./world/world";

const FINISH_WITHIN_MS = 5 * 60_000;
const HALF_DAY_MS = 13 * 60 * 60_000;

/** Nothing more goes wrong, and everyone does what leads on. */
async function finish(world: World, offers: () => Offer[]): Promise<void> {
  const { people, history, time } = world;
  await world.calmDown();
  for (const person of people) person.closeOtherTab();
  const isUnderWay = () =>
    people.some(
      ({ tab }) =>
        (history.boothOf(tab.userId)?.state ?? "waiting") !== "waiting",
    );
  const giveUpAt = Date.now() + FINISH_WITHIN_MS;
  for (let turn = 0; isUnderWay() && Date.now() < giveUpAt; turn += 1) {
    const ways = offers().filter(({ isWayOn }) => isWayOn);
    const offer = ways[turn % ways.length];
    if (offer) await world.perform(offer);
    await time.pass(offer ? USUAL_PAUSE_MS : 2000);
  }
  world.tell("finished");
}

async function passDay(world: World): Promise<void> {
  for (const tab of world.tabs) tab.close();
  await world.time.pass(USUAL_PAUSE_MS);
  // The first half closes the booths, and the second clears away those who had only a name.
  await world.time.sleep(HALF_DAY_MS);
  await world.time.sleep(HALF_DAY_MS);
  world.tell("nextDay");
}

/** The last steps of every seed. */
export const ENDING = { "everyone finishes": finish, "a day passes": passDay };
