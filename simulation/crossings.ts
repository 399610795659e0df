import type { Tab } from "./app/tab";
import type { Offer } from "./types";
import type { World } from "./world/world";

/** What someone can be in the middle of. */
const SITUATIONS: Record<string, (tab: Tab) => unknown> = {
  waiting: ({ room }) => room?.booth.state === "waiting",
  round: ({ shoot }) => shoot.stage === "gathering" || shoot.countdown,
  "later round": ({ room }) =>
    room?.booth.state === "shooting" && room.booth.round > 1,
  review: ({ shoot }) => shoot.stage === "review",
  voice: ({ shoot }) => shoot.isRecording || shoot.voiceSave,
  locked: ({ room }) => room?.booth.state !== "lab" && room?.mySeat.cut,
  lab: ({ room }) => room?.booth.state === "lab",
  live: ({ shoot }) => shoot.isLiveChosen,
  party: ({ room }) => room?.booth.party,
  "name only": ({ isNameOnly }) => isNameOnly,
};

/** How often each disturbance met each situation. */
export type Crossings = Record<string, Record<string, number>>;

export function countCrossing(
  counts: Crossings,
  { crossing, tab }: Offer,
  world: World,
): void {
  if (!crossing) return;
  const row = (counts[crossing] ??= {});
  for (const [situation, holds] of Object.entries(SITUATIONS))
    row[situation] =
      (row[situation] ?? 0) + Number((tab ? [tab] : world.tabs).some(holds));
}
