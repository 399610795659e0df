import { Refusal } from "@booth/protocol";
import { seatOf } from "../../domain/booth/seats";
import {
  memberIdsOf,
  memberOf,
  type PictureKeys,
  type StripRecord,
} from "../../domain/strip/record";
import type { BoothChanges } from "../booth/boothChanges";
import type { BoothService } from "../booth/boothService";
import type { Dependencies } from "../dependencies";
import type { Caller } from "../account/sessionService";
import { NO_ROLL, type StripPictureService } from "./stripPictureService";
import type { StripService } from "./stripService";

/**
 * Takes people out of strips. The booth always goes first, with the original cut and the voice
 * tag: a confirm under way has then either stored its strip, which is blanked next, or will find
 * the seat empty. The membership goes last, so a removal that was cut short can be asked again.
 */
export class CutRemovalService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly booths: BoothService,
    private readonly pictures: StripPictureService,
    private readonly strips: StripService,
  ) {}

  /** It is the same to a stranger as to a member who has already removed their cut. */
  async remove({ userId }: Caller, stripId: string): Promise<void> {
    const booth = await this.deps.store.booths.find(stripId);
    if (booth?.shotOn && seatOf(booth, userId)) {
      await this.changes.dispatch(stripId, { type: "erase", userId });
    }
    await this.blank(stripId, userId);
    this.deps.publisher.toUsers([userId], "strips:changed", {});
  }

  /** For someone who was told that leaving takes their cut along, if Confirm has overtaken their press. */
  async followLeave(caller: Caller, boothId: string): Promise<void> {
    const strip = await this.deps.store.strips.find(boothId);
    if (strip && memberOf(strip, caller.userId))
      await this.remove(caller, boothId);
  }

  /** For deleting an account: every booth and every strip. One that fails does not stop the rest. */
  async removeEverywhere(userId: string): Promise<void> {
    await this.booths.eraseEverywhere(userId);
    const failures: unknown[] = [];
    for (const stripId of await this.deps.store.strips.idsOf(userId)) {
      await this.blank(stripId, userId).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  /** For the operator: deletes a strip with its cuts, voice tags and reports. */
  async takeDown(stripId: string): Promise<void> {
    const deleted = await this.changes.transact(async (tx) => {
      let booth = await tx.booths.lock(stripId);
      const strip = await tx.strips.lock(stripId);
      if (!strip) throw new Refusal("not_found", "No strip has this id.");
      for (const { person } of strip.members) {
        booth &&= await tx.apply(booth, { type: "erase", userId: person.id });
      }
      await tx.strips.delete(stripId);
      await tx.reports.close(stripId);
      return strip;
    });
    this.deps.publisher.toUsers(memberIdsOf(deleted), "strips:changed", {});
    await this.strips.announceToOrganiser(deleted);
    await this.pictures.discard(deleted.keys);
  }

  private async blank(stripId: string, userId: string): Promise<void> {
    const { strips, booths } = this.deps.store;
    // Pictures are made outside the strip's lock. If another removal wins, start from its result.
    for (;;) {
      const strip = await strips.find(stripId);
      if (!strip || !memberOf(strip, userId)) return;
      const roll = (await booths.find(stripId)) ?? NO_ROLL;
      const keys = await this.pictures.fromStrip(roll, strip.keys);
      await this.pictures.keepIf(keys, () => this.replace(strip, userId, keys));
    }
  }

  /** Whether the strip now uses the new pictures. With its last member gone it is deleted. */
  private async replace(
    drawn: StripRecord,
    userId: string,
    keys: PictureKeys,
  ): Promise<boolean> {
    const after = await this.deps.store.transaction(
      async ({ strips, reports }) => {
        const before = await strips.lock(drawn.id);
        if (before?.edition !== drawn.edition) return null;
        const strip = {
          ...before,
          revision: before.revision + 1,
          edition: before.edition + 1,
          keys,
          members: before.members.filter(({ person }) => person.id !== userId),
        };
        if (strip.members.length > 0) {
          await strips.update(strip);
        } else {
          await strips.delete(strip.id);
          await reports.close(strip.id);
        }
        return strip;
      },
    );
    if (!after) return false;
    await this.strips.announce(after);
    await this.pictures.discard(drawn.keys);
    return after.members.length > 0;
  }
}
