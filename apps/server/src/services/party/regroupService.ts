import { randomUUID } from "node:crypto";
import {
  Refusal,
  styleOf,
  type Booth,
  type CommandRequest,
  type PartySeats,
} from "@booth/protocol";
import { closesAt } from "../../domain/booth/deadlines";
import { heardSeats, matchWith, seatsFree } from "../../domain/booth/party";
import type { BoothRecord, SeatRecord } from "../../domain/booth/record";
import { openBooth, reduce } from "../../domain/booth/reduce";
import { isPresent, longestSeated } from "../../domain/booth/seats";
import { snapshotOf } from "../../domain/booth/snapshot";
import { hasEnded } from "../../domain/party/record";
import type { Caller } from "../account/sessionService";
import type { BoothChanges, BoothTransaction } from "../booth/boothChanges";
import type { CodeService } from "../booth/codeService";
import type { ConnectedCaller } from "../booth/presenceService";
import type { Dependencies } from "../dependencies";
import { requireAtParty } from "./access";
import { waitingBooths, wouldCombine, wouldDeal } from "./waitingBooths";

const idsOf = (seats: SeatRecord[]) => seats.map(({ person }) => person.id);

/** Sees to it that nobody at a party is left over, by moving those who wait to one booth. */
export class RegroupService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly codes: CodeService,
  ) {
    changes.extend(async (tx, before, after) => {
      if (
        before.party &&
        before.state !== "closed" &&
        after.endReason === "host_left"
      )
        await this.seatAgain(tx, before);
    });
  }

  async seats({ userId }: Caller, partyId: string): Promise<PartySeats> {
    const { store, clock } = this.deps;
    const now = clock.now();
    const party = await requireAtParty(
      store,
      userId,
      await store.parties.find(partyId),
    );
    const [boothId] = await store.booths.idsOf(userId, ["seated"]);
    const seated = boothId ? await store.booths.find(boothId) : undefined;
    const mine = seated?.party?.id === partyId ? seated : undefined;

    const others = await waitingBooths(store, party, now, (other) =>
      mine
        ? wouldCombine(store, mine, other, now)
        : wouldDeal(store, userId, other, now),
    );
    const matches = mine
      ? others.flatMap((other) => matchWith(mine, other, now) ?? [])
      : [];
    return {
      hasEnded: hasEnded(party, now),
      seatsFree: others.reduce((sum, other) => sum + seatsFree(other), 0),
      match:
        matches.find(({ movesAlone }) => !movesAlone) ?? matches[0] ?? null,
    };
  }

  /** Takes up a match. If someone in either booth already has, it only gives the result. */
  combine(
    { userId, connection }: ConnectedCaller,
    request: CommandRequest<"booth:combine">,
  ): Promise<{ booth: Booth }> {
    const { boothId, otherId } = request;
    return this.changes.transact(async (tx) => {
      // Dealing locks booths fullest first, so the two would deadlock if they did not take turns.
      const at = (await tx.booths.find(boothId))?.party;
      if (at) await tx.parties.lock(at.id);
      // In the order of any other move between two booths.
      for (const id of [boothId, otherId].sort()) await tx.booths.lock(id);
      let booth = await tx.booths.lockSeatedIn(userId);
      if (!booth?.party) throw new Refusal("no_such_booth");
      const { id: partyId, formerIds } = booth.party;
      const attend = {
        type: "attend",
        userId,
        connection,
        takeCamera: true,
      } as const;
      // First, so that the caller counts as present.
      booth = await tx.apply(booth, attend);
      const other = await tx.booths.find(otherId);
      const haveCome =
        formerIds.includes(otherId) &&
        (booth.state !== "waiting" || other?.state === "closed");
      if (booth.id !== otherId && !haveCome) {
        const party = await tx.parties.find(partyId);
        if (!party || hasEnded(party, this.deps.clock.now()))
          throw new Refusal("party_ended");
        booth = await tx.apply(
          await this.move(tx, booth, other, { ...request, userId }),
          attend,
        );
      }
      return { booth: snapshotOf(booth) };
    });
  }

  private async move(
    tx: BoothTransaction,
    from: BoothRecord,
    other: BoothRecord | undefined,
    { boothId, userId, movesAlone }: CommandRequest<"booth:combine"> & Caller,
  ): Promise<BoothRecord> {
    const now = this.deps.clock.now();
    if (
      !other ||
      from.id !== boothId ||
      !(await wouldCombine(tx, from, other, now)) ||
      matchWith(from, other, now)?.movesAlone !== movesAlone
    )
      throw new Refusal(
        "booth_moved_on",
        "Those seats are no longer free. You still have yours.",
      );

    const userIds = movesAlone ? [userId] : idsOf(heardSeats(from, now));
    await tx.apply(from, { type: "moveOut", userIds });
    return tx.apply(other, { type: "moveIn", from, userIds });
  }

  /** The host has left, which closes a booth. The guests who are present get a new one. */
  private async seatAgain(
    tx: BoothTransaction,
    from: BoothRecord,
  ): Promise<void> {
    const now = this.deps.clock.now();
    if (closesAt(from) <= now) return;
    const seats: SeatRecord[] = [];
    for (const seat of heardSeats(from, now)) {
      if (seat.person.id === from.hostId) continue;
      const blockedIds = await tx.blocks.among(seat.person.id, idsOf(seats));
      if (blockedIds.length === 0) seats.push(seat);
    }
    const host = longestSeated(seats.filter(isPresent)) ?? longestSeated(seats);
    if (!host) return;

    const { kind, isStyleFixed, againOf, party } = from;
    const plan = {
      ...styleOf(from),
      id: randomUUID(),
      code: await this.codes.freeCode(tx),
      kind,
      isStyleFixed,
      againOf,
      party: party && { ...party, formerIds: [] },
    };
    const opened = openBooth(
      plan,
      { person: host.person, timeZone: host.timeZone, connection: null },
      now,
    );
    await tx.insert(
      reduce(opened, { type: "moveIn", from, userIds: idsOf(seats) }, now),
    );
  }
}
