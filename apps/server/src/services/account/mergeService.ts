import { Refusal, type Account, type Merge } from "@booth/protocol";
import { toPerson } from "../../repositories/personRow";
import { toAccount, type User } from "../../repositories/userRepository";
import type { BoothChanges, BoothTransaction } from "../booth/boothChanges";
import type { RemovalService } from "../booth/removalService";
import type { Dependencies } from "../dependencies";
import type { MediaService } from "../media/mediaService";
import type { GuestService } from "../party/guestService";
import type { StripService } from "../strip/stripService";
import type { SessionService } from "./sessionService";

const SEAT_CLASH =
  "This account has a seat in a booth too. Leave one of the two seats, and try again.";

/** "Keep your rolls": makes one user of someone with only a name and their account. */
export class MergeService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly removals: RemovalService,
    private readonly partyGuests: GuestService,
    private readonly sessions: SessionService,
    private readonly strips: StripService,
    private readonly files: MediaService,
  ) {}

  /** One transaction, and safe to repeat. The account's token then stands for both. */
  async merge({ nameOnlyToken, accountToken }: Merge): Promise<Account> {
    const { store, publisher } = this.deps;
    const ownerId = (await this.sessions.find(accountToken))?.userId;
    const nameOnlyId = (await this.sessions.find(nameOnlyToken))?.userId;
    if (!ownerId) throw new Refusal("unauthorized");

    const merged = await this.changes.transact(async (tx) => {
      const held = new Map<string | undefined, User | undefined>();
      // Always in one order, so that two merges cannot deadlock.
      for (const id of [ownerId, nameOnlyId ?? ownerId].sort()) {
        held.set(id, await tx.users.hold(id));
      }
      const [owner, nameOnly] = [held.get(ownerId), held.get(nameOnlyId)];
      if (owner?.kind !== "account" || owner.standing !== "active") {
        throw new Refusal("unauthorized");
      }
      if (nameOnly?.kind !== "nameOnly" || nameOnly.standing !== "active") {
        return { user: owner, stripIds: [], unusedKey: null };
      }

      // Whoever else holds a token for the name must not gain the account.
      await this.sessions.revokeAll(tx, nameOnly.id);
      return owner.displayName === null
        ? this.promote(tx, nameOnly, owner)
        : this.absorb(tx, nameOnly, owner);
    });

    if (merged.unusedKey) await this.files.discard([merged.unusedKey]);
    if (nameOnlyId) publisher.disconnect(nameOnlyId);
    publisher.toUsers([ownerId], "strips:changed", {});
    for (const id of merged.stripIds) {
      const strip = await store.strips.find(id);
      if (strip) await this.strips.announce(strip);
    }
    await this.deps.scrub();
    return toAccount(merged.user);
  }

  /** A new account has only its ways to sign in. Those move, so friends notice no change. */
  private async promote(tx: BoothTransaction, nameOnly: User, owner: User) {
    const { email, emailVerified, passwordHash } = owner;
    await tx.merges.moveSignIns(owner.id, nameOnly.id);
    const unusedKey = await tx.users.remove(owner.id);
    const changes = { kind: owner.kind, email, emailVerified, passwordHash };
    await tx.users.update(nameOnly.id, changes);
    return { user: { ...nameOnly, ...changes }, stripIds: [], unusedKey };
  }

  /** An account in use keeps its profile, and gains the seats, removals, bars, strips, blocks and reports. */
  private async absorb(tx: BoothTransaction, nameOnly: User, owner: User) {
    if (
      (await sitsInTheWayOf(tx, nameOnly, owner)) ||
      (await sitsInTheWayOf(tx, owner, nameOnly))
    ) {
      throw new Refusal("in_another_booth", SEAT_CLASH);
    }
    const userId = nameOnly.id;
    const person = toPerson({ ...owner, personId: owner.id });
    const offer = await tx.offers.findOpen(userId);
    if (offer) await tx.offers.make(owner.id, offer.boothId);
    await this.removals.followMerge(tx, userId, person);
    await this.partyGuests.followMerge(tx, userId, owner.id);

    const stripIds = await tx.merges.moveStrips(userId, owner.id);
    await tx.merges.copyBlocks(userId, owner.id);
    await tx.merges.copyReports(userId, owner.id);
    await tx.reports.close(userId);
    await tx.merges.record(userId, owner.id);
    return { user: owner, stripIds, unusedKey: await tx.users.remove(userId) };
  }
}

/** One person sits in one seat, and does not sit beside another of their own. */
async function sitsInTheWayOf(
  { booths }: BoothTransaction,
  user: User,
  other: User,
): Promise<boolean> {
  const [boothId] = await booths.idsOf(user.id, ["seated"]);
  if (!boothId) return false;
  const seatedIn = await booths.idsOf(other.id, ["seated"]);
  const steppedOutOf = await booths.idsOf(other.id, ["out"]);
  return seatedIn.length > 0 || steppedOutOf.includes(boothId);
}
