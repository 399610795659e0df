import { isDeepStrictEqual } from "node:util";
import type { ServerEvent, ServerPayload } from "@booth/protocol";
import type { BoothRecord } from "../../domain/booth/record";
import { isSeated, seatOf } from "../../domain/booth/seats";
import { endingFor, snapshotOf } from "../../domain/booth/snapshot";
import type { Dependencies } from "../dependencies";

export interface BoothChange {
  /** Null for a booth that has just opened. */
  before: BoothRecord | null;
  after: BoothRecord;
  /** Of the cut that was locked. Without it, members fetch it. */
  preview?: Uint8Array;
}

const seatedIn = (booth: BoothRecord | null) =>
  booth?.seats.filter((seat) => !seat.left).map((seat) => seat.person.id) ?? [];

/** Turns the difference between two revisions into the socket events that name it. */
export class BoothAnnouncer {
  constructor(private readonly deps: Dependencies) {}

  announce({ before, after, preview }: BoothChange): void {
    const { publisher } = this.deps;
    const booth = snapshotOf(after);
    const earlier = before && snapshotOf(before);
    const wereSeated = seatedIn(before);
    const seated = seatedIn(after);
    const departed = wereSeated.filter((userId) => !isSeated(after, userId));
    let hasSpoken = false;
    const tell = <E extends ServerEvent>(
      event: E,
      payload: ServerPayload<E>,
      audience = seated,
    ) => {
      hasSpoken = true;
      publisher.toUsers(audience, event, payload);
    };

    if (after.state === "closed" && before?.state !== "closed") {
      const members = after.seats.map((seat) => seat.person.id);
      tell("booth:closed", { booth }, members);
    }
    for (const userId of departed) {
      if (after.state === "closed" && seatOf(after, userId)) continue;
      const { reason } = endingFor(after, userId);
      tell("seat:left", { booth, userId, reason }, [...seated, userId]);
    }
    const formerSeat = (userId: string) =>
      earlier?.seats.find(({ person, left }) => person.id === userId && !left);
    for (const { person, left } of booth.seats) {
      if (!left && !formerSeat(person.id))
        tell("seat:joined", { booth, userId: person.id });
    }
    if (!before) return;

    if (booth.shutterAt !== null && after.round !== before.round) {
      tell("shoot:start", { booth, shutterAt: booth.shutterAt });
    }
    for (const { index: seatIndex, person, cut } of booth.seats) {
      if (!cut || formerSeat(person.id)?.cut !== null) continue;
      tell("cut:locked", { booth, seatIndex, preview });
    }
    if (after.state === "lab" && before.state !== "lab") {
      tell("lab:ready", { booth });
    }
    if (after.state === "lab" && after.seats.length < before.seats.length) {
      // Whoever has left Strip Lab still sees its cuts, in Rolls.
      const away = after.seats.flatMap((seat) =>
        seat.left ? seat.person.id : [],
      );
      publisher.toUsers(away, "strips:changed", {});
    }
    if (after.visibilityDraft !== before.visibilityDraft) {
      tell("visibility:changed", { booth });
    }
    const looksTheSame = () =>
      isDeepStrictEqual(booth, { ...earlier, revision: after.revision });
    if (!hasSpoken && !looksTheSame()) tell("booth:changed", { booth });
  }
}
