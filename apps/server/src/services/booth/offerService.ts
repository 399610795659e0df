import type { BoothRecord } from "../../domain/booth/record";
import { isRemoved, requireSeat } from "../../domain/booth/seats";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import { isBarredFrom } from "../party/access";
import type { BoothChanges, BoothTransaction } from "./boothChanges";

/** Seats that are offered to the members of an earlier booth. */
export class OfferService {
  constructor(
    private readonly deps: Dependencies,
    changes: BoothChanges,
  ) {
    changes.observe(({ before, after }) => {
      const hasStoppedWaiting =
        before?.state === "waiting" && after.state !== "waiting";
      // An offer names the code, so its holders fetch it again when that changes.
      const hasNewCode = before && before.code !== after.code;
      if (after.againOf && (hasStoppedWaiting || hasNewCode))
        void this.endOffers(after.id);
    });
  }

  /** Offers a new booth's seats to those of `friendIds` whom it would let in. */
  async make(
    tx: BoothTransaction,
    booth: BoothRecord,
    { friendIds, isReopened }: { friendIds: string[]; isReopened: boolean },
  ): Promise<void> {
    const { id: boothId, code, hostId } = booth;
    const blockedIds = await tx.blocks.among(hostId, friendIds);
    const userIds: string[] = [];
    for (const id of friendIds) {
      const isKeptOut =
        blockedIds.includes(id) ||
        isRemoved(booth, id) ||
        (await isBarredFrom(tx, booth.party, id));
      if (!isKeptOut) userIds.push(id);
    }
    for (const id of userIds) await tx.offers.make(id, boothId);
    const host = requireSeat(booth, hostId).person;
    const offer = { boothId, code, host, isReopened };
    tx.afterCommit(() =>
      this.deps.publisher.toUsers(userIds, "booth:offered", offer),
    );
  }

  /** Whether there was such an offer. */
  async withdraw(
    tx: BoothTransaction,
    userId: string,
    boothId: string,
  ): Promise<boolean> {
    if (!(await tx.offers.remove(userId, boothId))) return false;
    tx.afterCommit(() =>
      this.deps.publisher.toUsers([userId], "offer:ended", { boothId }),
    );
    return true;
  }

  async decline({ userId }: Caller, boothId: string): Promise<void> {
    await this.deps.store.offers.remove(userId, boothId);
  }

  private async endOffers(boothId: string): Promise<void> {
    const { store, publisher, log } = this.deps;
    try {
      const holderIds = await store.offers.holderIds(boothId);
      publisher.toUsers(holderIds, "offer:ended", { boothId });
    } catch (err) {
      log.warn({ err }, "The end of an offer could not be announced");
    }
  }
}
