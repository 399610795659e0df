import {
  isBeforeLab,
  type Booth,
  type CommandRequest,
  type Person,
} from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { removedIdsOf } from "../../domain/booth/removals";
import { isSeated, othersIn } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { BoothChanges, BoothTransaction } from "./boothChanges";
import type { CodeService } from "./codeService";
import type { OfferService } from "./offerService";

/** Puts people out of booths. They could come back under a new name, so the code goes with them. */
export class RemovalService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
    private readonly offers: OfferService,
  ) {}

  async remove(
    { userId }: Caller,
    { boothId, userId: targetId }: CommandRequest<"seat:remove">,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.withBooth(boothId, async (tx, before) => {
      const after = await tx.apply(before, {
        type: "remove",
        userId,
        targetId: await tx.merges.currentId(targetId),
      });
      return this.keepOut(tx, before, after);
    });
    return { booth: snapshotOf(booth) };
  }

  /** What a new block does to the booth that its maker sits in. */
  async followBlock(
    tx: BoothTransaction,
    userId: string,
    targetId: string,
  ): Promise<void> {
    const [id] = await tx.booths.idsOf(userId, ["seated"]);
    const before = id && (await tx.booths.lock(id));
    if (!before) return;
    const after = await this.block(tx, before, userId, targetId);
    // An offer has told them the code, though they may never have sat down.
    const wasOffered = await this.offers.withdraw(tx, targetId, before.id);
    if (wasOffered && after.hostId === userId && isBeforeLab(after))
      await this.codes.replace(tx, after);
    else await this.keepOut(tx, before, after);
  }

  /** Gives a user's seats and departures to the account that they merge into. Call it before their blocks move. */
  async followMerge(
    tx: BoothTransaction,
    userId: string,
    person: Person,
  ): Promise<void> {
    const boothIds = new Set([
      ...(await tx.booths.idsOf(userId, ["seated", "out", "done"])),
      ...(await tx.booths.idsRemovedFrom(userId)),
      ...(await tx.booths.openIdsLeftBy(userId)),
      ...(await tx.booths.idsOf(person.id, ["seated"])),
      ...(await tx.booths.idsRemovedFrom(person.id)),
    ]);
    for (const id of [...boothIds].sort()) {
      const before = await tx.booths.lock(id);
      if (!before) continue;
      let after = await tx.apply(before, { type: "reassign", userId, person });
      if (isSeated(after, person.id)) {
        const absentId = isSeated(before, userId) ? person.id : userId;
        after = await this.inheritBlocks(tx, after, absentId, person.id);
      }
      await this.keepOut(tx, before, after);
    }
  }

  /** The member `userId` has turned out to be `absentId` too, whose blocks no join has checked. */
  private async inheritBlocks(
    tx: BoothTransaction,
    before: BoothRecord,
    absentId: string,
    userId: string,
  ): Promise<BoothRecord> {
    const blocks = await tx.blocks.between(absentId, othersIn(before, userId));
    let booth = before;
    for (const { userId: makerId, blockedId } of blocks) {
      if (makerId === absentId) {
        booth = await this.block(tx, booth, userId, blockedId);
      } else {
        booth = await this.block(tx, booth, makerId, userId);
        booth = await tx.apply(booth, { type: "bar", userId });
      }
    }
    return booth;
  }

  private block(
    tx: BoothTransaction,
    booth: BoothRecord,
    userId: string,
    targetId: string,
  ): Promise<BoothRecord> {
    tx.afterCommit(() => this.deps.publisher.block(booth.id, userId, targetId));
    return tx.apply(booth, { type: "block", userId, targetId });
  }

  /** Replaces the code if the change has put anyone out. A repeat puts nobody out. */
  private async keepOut(
    tx: BoothTransaction,
    before: BoothRecord,
    after: BoothRecord,
  ): Promise<BoothRecord> {
    if (!isBeforeLab(after)) return after;
    const removedIds = removedIdsOf(after);
    // An offer would tell them each new code.
    for (const id of removedIds) await this.offers.withdraw(tx, id, after.id);
    const hasPutOut =
      after.seats.length < before.seats.length ||
      removedIds.length > removedIdsOf(before).length;
    return hasPutOut ? this.codes.replace(tx, after) : after;
  }
}
