import {
  AWAY_LIMIT_MS,
  SEAT_COUNT,
  WAITING_LIMIT_MS,
  type Booth,
  type EndReason,
} from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";

/** Why I am no longer in a booth. Leaving needs no words, and an archived strip speaks for itself. */
export const ENDING_WORDS: Record<EndReason, string | null> = {
  archived: null,
  left: null,
  expired: `The booth closed because it didn't fill in ${WAITING_LIMIT_MS / 60_000} minutes.`,
  host_left: "The host closed the booth.",
  emptied: "The booth closed because everyone had left.",
  removed: "The host removed you from the booth.",
  away: `You were away for over ${AWAY_LIMIT_MS / 1000} seconds, so your seat was freed.`,
  stalled: "Your cut wasn't locked in time, so your seat was freed.",
};

const closesBooth = ({ booth, isHost }: BoothRoom) =>
  isHost && booth.state === "waiting";

export const leaveLabelOf = (room: BoothRoom): string =>
  closesBooth(room) ? "Close booth" : "Leave booth";

/** What giving up my seat would do, as things stand. */
export function costOfLeaving(room: BoothRoom): string {
  const { booth, mySeat } = room;
  if (booth.state === "lab") {
    return "Leaving keeps the four cuts. The roll waits in Rolls until one of you finishes it.";
  }
  if (closesBooth(room)) {
    return booth.seats.length > 1
      ? "Leaving closes the booth for everyone in it, and its code stops working."
      : "Leaving closes the booth, and its code stops working.";
  }
  const loss = mySeat.cut
    ? "Leaving frees your seat and deletes your cut."
    : "Leaving frees your seat for someone else.";
  return booth.state === "shooting"
    ? `${loss} The others go back to waiting.`
    : loss;
}

export const waitingStatusOf = ({ seats }: Booth): string =>
  `Waiting ${seats.length}/${SEAT_COUNT}`;
