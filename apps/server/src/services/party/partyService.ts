import {
  isBeforeLab,
  Refusal,
  styleOf,
  type MyParties,
  type NewParty,
  type Party,
} from "@booth/protocol";
import { hashOf, idFrom, newSecret } from "../../adapters/secrets";
import { endsAt, hasEnded, type PartyRecord } from "../../domain/party/record";
import { ownsFrame, type Buyer } from "../account/additions";
import type { Caller } from "../account/sessionService";
import type { BoothChanges, BoothTransaction } from "../booth/boothChanges";
import type { CodeService } from "../booth/codeService";
import type { Dependencies } from "../dependencies";
import { requireOrganiser } from "./access";

const PARTIES_A_PERSON = 100;
const SCREENS_A_PARTY = 200;

/** A party's life, from "Host a party" to its deletion. */
export class PartyService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
  ) {}

  async host(caller: Buyer, { requestId, ...form }: NewParty): Promise<Party> {
    const organiserId = caller.userId;
    // Not the caller's to choose, or anyone could take the place of a deleted party.
    const id = idFrom(organiserId, requestId);
    await this.changes.transact(async (tx) => {
      if (!(await tx.users.lock(organiserId)))
        throw new Refusal("unauthorized");
      const hosted = await tx.parties.hostedBy(organiserId);
      const started = await tx.parties.lock(id);
      // A repeat may carry corrections, which hold until a guest has sat down.
      if (started && (await tx.parties.counts(id)).guests > 0) return;
      if (!started && hosted.length >= PARTIES_A_PERSON)
        throw new Refusal(
          "too_many_tries",
          `You have ${PARTIES_A_PERSON} parties. Delete one to host another.`,
        );
      if (!(await ownsFrame(this.deps, caller, tx, form.frameStyleId)))
        throw new Refusal("not_owned");
      await tx.parties.save({
        ...(started ?? {
          id,
          organiserId,
          code: await this.codes.freeCode(tx),
          createdAt: this.deps.clock.now(),
          endedAt: null,
        }),
        ...form,
      });
    });
    this.announce(caller, id);
    return this.find(caller, id);
  }

  async find(caller: Caller, partyId: string): Promise<Party> {
    return this.viewOf(
      requireOrganiser(caller, await this.deps.store.parties.find(partyId)),
    );
  }

  async mine({ userId }: Caller): Promise<MyParties> {
    const { store, clock } = this.deps;
    const hosted = [];
    for (const party of await store.parties.hostedBy(userId))
      hosted.push(await this.viewOf(party));
    const joined = (await store.partyGuests.visitsOf(userId))
      .filter(
        ({ party, isBarred }) => !isBarred && !hasEnded(party, clock.now()),
      )
      .map(({ party: { id, title } }) => ({ id, title }));
    return { hosted, joined };
  }

  /** Ends every way in that a barred guest may know: the code, the screens that show it, and the booths' codes. */
  replaceCode(
    caller: Caller,
    partyId: string,
    oldCode: string,
  ): Promise<Party> {
    return this.change(caller, partyId, async (tx, party) => {
      const now = this.deps.clock.now();
      if (party.code !== oldCode) return;
      if (hasEnded(party, now)) throw new Refusal("party_ended");
      await tx.parties.restCode(party, now);
      await tx.parties.save({ ...party, code: await this.codes.freeCode(tx) });
      await tx.parties.removeScreens(partyId);
      for (const id of await tx.booths.idsOpenAt(partyId)) {
        const booth = await tx.booths.lock(id);
        if (booth && isBeforeLab(booth)) await this.codes.replace(tx, booth);
      }
    });
  }

  /** Only a hash is stored, so each call makes another link, and the earlier ones go on working. */
  async addScreen(
    caller: Caller,
    partyId: string,
  ): Promise<{ secret: string }> {
    const secret = newSecret();
    await this.change(caller, partyId, async ({ parties }) => {
      if ((await parties.counts(partyId)).screens >= SCREENS_A_PARTY)
        throw new Refusal(
          "too_many_tries",
          "This party has too many screen links. Revoke them to make a new one.",
        );
      await parties.addScreen(partyId, hashOf(secret));
    });
    return { secret };
  }

  revokeScreens(caller: Caller, partyId: string): Promise<Party> {
    return this.change(caller, partyId, (tx) =>
      tx.parties.removeScreens(partyId),
    );
  }

  end(caller: Caller, partyId: string): Promise<Party> {
    return this.change(caller, partyId, async (tx, party) => {
      const endedAt = this.deps.clock.now();
      if (!hasEnded(party, endedAt))
        await tx.parties.save({ ...party, endedAt });
    });
  }

  /** It is the same to a stranger as to an organiser who has already deleted it. */
  async remove(caller: Caller, partyId: string): Promise<void> {
    await this.changes.transact(async (tx) => {
      const party = await tx.parties.lock(partyId);
      if (party?.organiserId !== caller.userId) return;
      // Booths first: a Confirm under way has then stored its strip, or will find the party gone.
      await this.releaseBooths(tx, partyId);
      const memberIds = await tx.strips.loseParty(partyId);
      await tx.parties.restCode(
        party,
        Math.min(endsAt(party), this.deps.clock.now()),
      );
      await tx.parties.remove(partyId);
      tx.afterCommit(() => {
        this.deps.publisher.toUsers(memberIds, "strips:changed", {});
        this.announce(caller, partyId);
      });
    });
  }

  /** For an account that is being deleted. */
  async removeAllOf(userId: string): Promise<void> {
    for (const { id } of await this.deps.store.parties.hostedBy(userId))
      await this.remove({ userId }, id);
  }

  /** For a suspended account, which could neither watch over a wall nor be trusted with one. */
  async stopAllOf(userId: string): Promise<void> {
    for (const { id } of await this.deps.store.parties.hostedBy(userId)) {
      await this.end({ userId }, id);
      await this.revokeScreens({ userId }, id);
    }
  }

  private async releaseBooths(
    tx: BoothTransaction,
    partyId: string,
  ): Promise<void> {
    const ids = await tx.booths.idsOpenAt(partyId);
    for (const id of ids) {
      const booth = await tx.booths.lock(id);
      if (booth) await tx.apply(booth, { type: "loseParty" });
    }
    // A host may have left meanwhile, which gives their guests a new booth.
    if (ids.length > 0) await this.releaseBooths(tx, partyId);
  }

  private async change(
    caller: Caller,
    partyId: string,
    work: (tx: BoothTransaction, party: PartyRecord) => Promise<void>,
  ): Promise<Party> {
    await this.changes.transact(async (tx) =>
      work(tx, requireOrganiser(caller, await tx.parties.lock(partyId))),
    );
    this.announce(caller, partyId);
    return this.find(caller, partyId);
  }

  private announce({ userId }: Caller, partyId: string): void {
    this.deps.publisher.toUsers([userId], "party:changed", { partyId });
  }

  private async viewOf(party: PartyRecord): Promise<Party> {
    const { store, clock } = this.deps;
    const { screens, guests, shownStrips } = await store.parties.counts(
      party.id,
    );
    return {
      ...styleOf(party),
      id: party.id,
      code: hasEnded(party, clock.now()) ? null : party.code,
      createdAt: party.createdAt,
      endsAt: endsAt(party),
      hasScreen: screens > 0,
      guestCount: guests,
      stripCount: shownStrips,
    };
  }
}
