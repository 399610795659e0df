import {
  Refusal,
  type Addition,
  type Booth,
  type CommandRequest,
  type LeaveEffect,
  type Stickers,
} from "@booth/protocol";
import type { BoothAction } from "../../domain/booth/reduce";
import { isSeated, seatOf } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import type { BoothChanges } from "./boothChanges";
import type { Dependencies } from "../dependencies";
import { additionsOf, type Buyer } from "../account/additions";
import type { Caller } from "../account/sessionService";
import type { StripService } from "../strip/stripService";

/** What a member can do in a booth. The reducer checks their seat and role. */
export class BoothService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly strips: StripService,
  ) {}

  async act(
    boothId: string,
    action: BoothAction & Caller,
  ): Promise<{ booth: Booth }> {
    const booth = await this.changes.dispatch(boothId, action);
    if (!seatOf(booth, action.userId)) throw new Refusal("no_such_booth");
    return { booth: snapshotOf(booth) };
  }

  /** Leaving is the same to a stranger as to a member who has already left. */
  async leave(
    { userId }: Caller,
    boothId: string,
    leaveEffect?: LeaveEffect,
  ): Promise<void> {
    await this.changes.transact(async (tx) => {
      let booth = await tx.booths.lock(boothId);
      if (booth?.party && !isSeated(booth, userId)) {
        // The press may have crossed their move to another of the party's booths.
        const next = await tx.booths.lockSeatedIn(userId);
        if (next?.party?.formerIds.includes(boothId)) booth = next;
      }
      if (booth) await tx.apply(booth, { type: "leave", userId, leaveEffect });
    });
  }

  async changeStyle(
    caller: Buyer,
    { boothId, ...style }: CommandRequest<"booth:style">,
  ) {
    return this.act(boothId, {
      type: "changeStyle",
      userId: caller.userId,
      ...style,
      ownedFrames: await this.idsOwnedBy(caller, "frame"),
    });
  }

  /** "Keep Private" holds even if the host's Confirm came first. */
  async choose(
    caller: Caller,
    { boothId, visibility, timesKeptPrivate }: CommandRequest<"lab:choose">,
  ) {
    const { userId } = caller;
    const reply = await this.act(boothId, {
      type: "choose",
      userId,
      visibility,
      timesKeptPrivate,
    });
    if (reply.booth.endReason === "archived" && visibility === "private")
      await this.strips.setVisibility(caller, boothId, { visibility });
    return reply;
  }

  async decorate(caller: Buyer, boothId: string, stickers: Stickers) {
    const ownedStickers = await this.idsOwnedBy(caller, "sticker");
    return this.act(boothId, {
      type: "decorate",
      userId: caller.userId,
      stickers,
      ownedStickers,
    });
  }

  async unfinishedRolls({ userId }: Caller, cursor?: string) {
    const { items, nextCursor } = await this.deps.store.booths.unfinishedRolls(
      userId,
      cursor,
    );
    return { booths: items.map((booth) => snapshotOf(booth)), nextCursor };
  }

  /** Deletes a person's seat, takes and cut from every booth that they were ever in. */
  async eraseEverywhere(userId: string): Promise<void> {
    const { booths } = this.deps.store;
    for (const id of await booths.idsOf(userId, ["seated", "out", "done"])) {
      await this.changes.dispatch(id, { type: "erase", userId });
    }
  }

  private async idsOwnedBy(buyer: Buyer, kind: Addition["kind"]) {
    const owned = await additionsOf(this.deps, buyer);
    return owned.filter((each) => each.kind === kind).map(({ id }) => id);
  }
}
