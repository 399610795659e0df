// Which of a party's booths somebody could be dealt into.
import { SEAT_COUNT } from "@booth/protocol";
import { dealsUntil } from "../../domain/booth/party";
import type { BoothRecord } from "../../domain/booth/record";
import { isRemoved, othersIn } from "../../domain/booth/seats";
import { hasEnded, type PartyRecord } from "../../domain/party/record";
import type { Repositories } from "../../repositories/store";

export async function wouldDeal(
  { blocks }: Repositories,
  userId: string,
  booth: BoothRecord,
  now: number,
): Promise<boolean> {
  if ((dealsUntil(booth) ?? now) <= now || isRemoved(booth, userId))
    return false;
  return (await blocks.among(userId, othersIn(booth, userId))).length === 0;
}

/** No block or removal stands between the people of two booths. */
export async function wouldCombine(
  tx: Repositories,
  booth: BoothRecord,
  other: BoothRecord,
  now: number,
): Promise<boolean> {
  if (other.id === booth.id || other.party?.id !== booth.party?.id)
    return false;
  for (const { person } of booth.seats) {
    if (!(await wouldDeal(tx, person.id, other, now))) return false;
    // Two who have stayed in one booth after a block are not seated together anew.
    const blockedIds = await tx.blocks.among(
      person.id,
      othersIn(booth, person.id),
    );
    if (blockedIds.length > 0) return false;
  }
  return !other.seats.some(({ person }) => isRemoved(booth, person.id));
}

/** Fullest first. */
export async function waitingBooths(
  { booths }: Repositories,
  party: PartyRecord | undefined,
  now: number,
  isWanted: (booth: BoothRecord) => Promise<boolean>,
): Promise<BoothRecord[]> {
  if (!party || hasEnded(party, now)) return [];
  const wanted = [];
  for (const { id } of await booths.dealtAt(party.id, now)) {
    const booth = await booths.find(id);
    if (booth && (await isWanted(booth))) wanted.push(booth);
  }
  return wanted;
}

/** For someone of whom nothing is known. */
export async function seatsFreeAt(
  { booths }: Repositories,
  party: PartyRecord,
  now: number,
): Promise<number> {
  if (hasEnded(party, now)) return 0;
  const waiting = await booths.dealtAt(party.id, now);
  return waiting.reduce(
    (sum, { seatsFilled }) => sum + SEAT_COUNT - seatsFilled,
    0,
  );
}
