import type { LookId } from "@booth/protocol";

export interface PartyTables {
  parties: {
    id: string;
    organiserId: string;
    code: string;
    title: string;
    frameStyleId: string;
    lookId: LookId;
    timeZone: string;
    createdAt: number;
    endedAt: number | null;
  };
  /** Every code that a party has or has had. */
  partyCodes: { code: string; partyId: string; restsUntil: number };
  partyScreens: { secretHash: string; partyId: string };
  /** Everyone who has been told that the party's strips start as shown, and has sat down. */
  partyGuests: {
    userId: string;
    partyId: string;
    joinedAt: number;
    isBarred: 0 | 1;
  };
}
