import { isRefusal } from "@booth/protocol";
import { PracticeGuest } from "./guest";
import { freeMembers } from "./roster";

export interface Party {
  baseUrl: string;
  code: string;
  count: number;
  /** Where the guests' accounts are remembered between runs. */
  rosterFolder: string;
  say: (line: string) => void;
  /** Asks the guests to leave. */
  signal: AbortSignal;
}

/** A host's removal or block is of one account, so the next guest may still be welcome. */
const MAX_TURNED_AWAY = 3;

/** Seats the guests, and returns once none of them has a seat any more. */
export async function sendGuests(party: Party): Promise<void> {
  const guests: PracticeGuest[] = [];
  const visits: Promise<void>[] = [];
  const stopped = new Promise((resolve) =>
    party.signal.addEventListener("abort", resolve),
  );
  try {
    await seatGuests(party, guests, (guest) => {
      const visit = guest.play();
      // It is awaited below, but may fail while the next guest is still sitting down.
      visit.catch(() => undefined);
      visits.push(visit);
    });
    await Promise.race([Promise.all(visits), stopped]);
  } finally {
    await Promise.all(guests.map((guest) => guest.dismiss()));
  }
}

async function seatGuests(
  { baseUrl, code, count, rosterFolder, say, signal }: Party,
  guests: PracticeGuest[],
  onSeated: (guest: PracticeGuest) => void,
): Promise<void> {
  let turnedAway = 0;
  for (const member of freeMembers(rosterFolder)) {
    if (guests.some((guest) => guest.member.animal === member.animal)) {
      member.release();
      continue;
    }
    const guest = new PracticeGuest(baseUrl, member, say);
    try {
      await guest.sit(code);
    } catch (error) {
      await guest.dismiss();
      if (isRefusal(error, "barred") && ++turnedAway <= MAX_TURNED_AWAY)
        continue;
      if (!isRefusal(error, "booth_full") || guests.length === 0) throw error;
      say(`The booth had room for ${guests.length} of ${count} guests.`);
      return;
    }
    guests.push(guest);
    onSeated(guest);
    if (guests.length === count || signal.aborted) return;
  }
  throw new Error("Every practice guest is in another booth.");
}
