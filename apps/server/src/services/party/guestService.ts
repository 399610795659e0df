import {
  isBeforeLab,
  Refusal,
  type Page,
  type PartyGuest,
} from "@booth/protocol";
import type { Caller } from "../account/sessionService";
import type { BoothChanges, BoothTransaction } from "../booth/boothChanges";
import type { CodeService } from "../booth/codeService";
import type { OfferService } from "../booth/offerService";
import type { Dependencies } from "../dependencies";
import { requireOrganiser } from "./access";

/** A party's guests, and whom its organiser has barred. */
export class GuestService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
    private readonly offers: OfferService,
  ) {}

  async page(
    caller: Caller,
    partyId: string,
    cursor?: string,
  ): Promise<Page<PartyGuest>> {
    const { parties, partyGuests } = this.deps.store;
    requireOrganiser(caller, await parties.find(partyId));
    return partyGuests.page(partyId, cursor);
  }

  async setBarred(
    caller: Caller,
    { partyId, personId }: { partyId: string; personId: string },
    isBarred: boolean,
  ): Promise<void> {
    await this.changes.transact(async (tx) => {
      requireOrganiser(caller, await tx.parties.find(partyId));
      const id = await tx.merges.currentId(personId);
      if (id === caller.userId)
        throw new Refusal("bad_request", "You can't do that to yourself.");
      // Taking a seat holds this row too, so they sit down before the bar or not at all.
      await tx.users.hold(id);
      if (!(await tx.partyGuests.setBarred(partyId, id, isBarred)))
        throw new Refusal("no_such_person");
      if (isBarred) await this.putOut(tx, partyId, id);
    });
    this.deps.publisher.toUsers([caller.userId], "party:changed", { partyId });
  }

  /** Gives a user's parties and bars to the account that they merge into. Call it once their seats have moved. */
  async followMerge(
    tx: BoothTransaction,
    fromId: string,
    toId: string,
  ): Promise<void> {
    const { partyGuests } = tx;
    for (const { party, joinedAt, isBarred } of await partyGuests.visitsOf(
      fromId,
    )) {
      await partyGuests.add(party.id, toId, joinedAt);
      if (isBarred && party.organiserId !== toId)
        await partyGuests.setBarred(party.id, toId, true);
    }
    for (const { party, isBarred } of await partyGuests.visitsOf(toId)) {
      if (isBarred) await this.putOut(tx, party.id, toId);
    }
  }

  /** A roll that has reached Strip Lab is its members' to finish. */
  private async putOut(
    tx: BoothTransaction,
    partyId: string,
    userId: string,
  ): Promise<void> {
    const booth = await tx.booths.lockSeatedIn(userId);
    if (booth?.party?.id === partyId && isBeforeLab(booth)) {
      const after = await tx.apply(booth, { type: "barFromParty", userId });
      if (isBeforeLab(after)) await this.codes.replace(tx, after);
    }
    const offer = await tx.offers.findOpen(userId);
    const offered = offer && (await tx.booths.find(offer.boothId));
    if (offered?.party?.id === partyId)
      await this.offers.withdraw(tx, userId, offered.id);
  }
}
