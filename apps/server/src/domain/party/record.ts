import { PARTY_LIMIT_MS, styleOf, type BoothStyle } from "@booth/protocol";
import type { BoothPlan } from "../booth/reduce";

export interface PartyRecord extends BoothStyle {
  id: string;
  organiserId: string;
  code: string;
  timeZone: string;
  createdAt: number;
  /** When it was ended. Null also for one that has run out of time. */
  endedAt: number | null;
}

export const endsAt = (party: PartyRecord): number =>
  party.endedAt ?? party.createdAt + PARTY_LIMIT_MS;

export const hasEnded = (party: PartyRecord, now: number): boolean =>
  party.endedAt !== null || endsAt(party) <= now;

/** What every booth of a party starts with. */
export const boothPlanOf = (party: PartyRecord, isDealt: boolean) =>
  ({
    ...styleOf(party),
    kind: "private",
    isStyleFixed: true,
    party: { id: party.id, isDealt, isDeleted: false, formerIds: [] },
  }) satisfies Partial<BoothPlan>;
