import {
  AWAY_LIMIT_MS,
  leaveEffectOf,
  SEAT_COUNT,
  WAITING_LIMIT_MS,
  type Booth,
  type EndReason,
} from "@booth/protocol";
import type { BoothRoom, RoomNews } from "../../types/booth";

const ENDING_WORDS: Partial<Record<EndReason, string>> = {
  expired: `The booth closed because it didn't fill in ${WAITING_LIMIT_MS / 60_000} minutes.`,
  host_left: "The host closed the booth.",
  emptied: "The booth closed because everyone had left.",
  party_barred: "The organiser has barred you from the party.",
  removed: "The host removed you from the booth.",
  away: `You were away for over ${AWAY_LIMIT_MS / 1000} seconds, so your seat was freed.`,
  stalled: "Your cut wasn't locked in time, so your seat was freed.",
};

export const endingWordsOf = (reason: EndReason | null): string =>
  (reason && ENDING_WORDS[reason]) ?? "You are no longer in that booth.";

function goneWordsOf({ gone, hasStopped, hasNewCode }: RoomNews): string {
  const names = gone.map(({ person }) => person.displayName).join(" and ");
  // A new code means that someone was put out, and "left" would not be true of them.
  const went = hasNewCode
    ? `${gone.length > 1 ? "are" : "is"} no longer here`
    : "left";
  return `${names} ${went}${hasStopped ? ", so the shoot has stopped" : ""}.`;
}

export function roomNewsWordsOf(
  news: RoomNews,
  { booth, isHost }: BoothRoom,
  hasPicture: boolean,
): string {
  const { gone, hasStopped, hasNewHost, hasNewCode, hasMoved } = news;
  const host = booth.seats.find(({ person }) => person.id === booth.hostId);
  return [
    hasMoved && "You are in another booth of the party.",
    gone.length > 0 && goneWordsOf(news),
    hasNewHost &&
      (isHost
        ? "You are the host now."
        : `${host?.person.displayName} is the host now.`),
    (hasStopped || hasMoved) && hasPicture && "Your picture is kept.",
    // A party fills a dealt booth, so nobody needs its code.
    (hasNewCode || hasMoved) &&
      !booth.party?.isDealt &&
      "The booth has a new code, so share it with anyone still to come.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** If its host leaves, a party seats the others again together. */
const outlastsHost = ({ party, seats }: Booth) =>
  party !== null && seats.filter(({ person }) => !person.isPractice).length > 1;

export const closesBooth = ({ booth, mySeat }: BoothRoom): boolean =>
  leaveEffectOf(booth, mySeat.person.id) === "close_booth" &&
  !outlastsHost(booth);

export const leaveLabelOf = (room: BoothRoom): string =>
  closesBooth(room) ? "Close booth" : "Leave booth";

/** What giving up my seat would do, as things stand. */
export function costOfLeaving(room: BoothRoom): string {
  const { booth, mySeat } = room;
  if (booth.state === "lab") {
    return "Leaving keeps the four cuts. The roll waits in Rolls until one of you finishes it.";
  }
  if (closesBooth(room)) {
    const closing =
      booth.seats.length > 1
        ? "Leaving closes the booth for everyone in it, and its code stops working."
        : "Leaving closes the booth, and its code stops working.";
    return booth.seats.some(({ cut }) => cut)
      ? `${closing} The locked cuts will be lost.`
      : closing;
  }
  const loss = mySeat.cut
    ? "Leaving frees your seat and deletes your cut."
    : "Leaving frees your seat for someone else.";
  return booth.state === "shooting"
    ? `${loss} The others go back to waiting.`
    : loss;
}

/** What deleting my account would do to the booth that I sit in. */
export function costOfDeletion(room: BoothRoom): string {
  if (closesBooth(room))
    return "Your booth closes for everyone in it, and its code stops working.";
  return room.booth.state === "shooting"
    ? "You leave your booth, and the others go back to waiting."
    : "You leave your booth.";
}

export const waitingStatusOf = ({ seats }: Booth): string =>
  `Waiting ${seats.length}/${SEAT_COUNT}`;
