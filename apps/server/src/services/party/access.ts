// Who may do what at a party.
import { Refusal, type BoothParty } from "@booth/protocol";
import type { PartyRecord } from "../../domain/party/record";
import type { Repositories } from "../../repositories/store";
import type { Caller } from "../account/sessionService";

/** To anyone else, a party's own page does not exist. */
export function requireOrganiser(
  { userId }: Caller,
  party: PartyRecord | undefined,
): PartyRecord {
  if (party?.organiserId !== userId) throw new Refusal("no_such_party");
  return party;
}

/** For what needs no code: the organiser, or someone who has sat down there before. */
export async function requireAtParty(
  { partyGuests }: Repositories,
  userId: string,
  party: PartyRecord | undefined,
): Promise<PartyRecord> {
  if (!party) throw new Refusal("no_such_party");
  const role = await partyGuests.roleOf(party.id, userId);
  if (role === "barred") throw new Refusal("party_barred");
  return role === "guest" ? party : requireOrganiser({ userId }, party);
}

/** Everyone who takes a seat in a party's booth passes here, whichever way they came. */
export async function admit(
  { partyGuests }: Repositories,
  party: BoothParty | null | undefined,
  { userId, knowsParty }: { userId: string; knowsParty: boolean },
  now: number,
): Promise<void> {
  if (!party || party.isDeleted) return;
  const role = await partyGuests.roleOf(party.id, userId);
  if (role === "guest") return;
  if (role === "barred") throw new Refusal("party_barred");
  if (!knowsParty) throw new Refusal("party_notice");
  await partyGuests.add(party.id, userId, now);
}

export const isBarredFrom = async (
  { partyGuests }: Repositories,
  party: { id: string } | null,
  userId: string,
): Promise<boolean> =>
  party !== null && (await partyGuests.roleOf(party.id, userId)) === "barred";

/** A barred guest keeps their strips, and puts no more of them on the wall. */
export async function requireMayShow(
  tx: Repositories,
  party: { id: string } | null,
  userId: string,
): Promise<void> {
  if (await isBarredFrom(tx, party, userId))
    throw new Refusal(
      "party_barred",
      "The organiser has barred you, so you can only keep this strip private.",
    );
}
