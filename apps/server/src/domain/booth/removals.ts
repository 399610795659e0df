import { isBeforeLab, Refusal, type Person } from "@booth/protocol";
import type { BoothRecord } from "./record";
import { vacate } from "./seating";
import { isRemoved, requireHost, requireState, seatOf } from "./seats";

/** Whom a booth keeps out. Another booth takes them over as its plan's `removedIds`. */
export const removedIdsOf = (booth: BoothRecord): string[] =>
  Object.keys(booth.departures).filter((userId) => isRemoved(booth, userId));

export function remove(
  booth: BoothRecord,
  { userId, targetId }: { userId: string; targetId: string },
  now: number,
): void {
  requireHost(booth, userId);
  requireState(booth, "waiting", "shooting");
  if (targetId === userId) {
    throw new Refusal("bad_request", "Leave the booth to give up your seat.");
  }
  const practising = booth.practiceGuests.findIndex(
    ({ id }) => id === targetId,
  );
  if (practising !== -1) {
    booth.practiceGuests.splice(practising, 1);
    return vacate(booth, [], "removed", now);
  }
  const target = seatOf(booth, targetId);
  if (isRemoved(booth, targetId) || !(target || booth.departures[targetId]))
    return;
  // Under a new name, they would be dealt straight back in.
  if (booth.party) booth.party.isDealt = false;
  if (target) vacate(booth, [target], "removed", now);
  // A guest who left a moment before must not come back either.
  else booth.departures[targetId] = "removed";
}

/** A host's block removes the guest. Anyone else chooses for themselves whether to leave. */
export function block(
  booth: BoothRecord,
  removal: { userId: string; targetId: string },
  now: number,
): void {
  if (isBeforeLab(booth) && booth.hostId === removal.userId) {
    remove(booth, removal, now);
  }
}

/** A guest turns out to be someone whom a member has blocked, and would not have been let in. */
export function bar(booth: BoothRecord, userId: string, now: number): void {
  const seat = seatOf(booth, userId);
  if (seat && isBeforeLab(booth) && booth.hostId !== userId)
    vacate(booth, [seat], "barred", now);
}

/** A seat or a departure passes to the account that its holder has become part of, and a removal of either holds. */
export function reassign(
  booth: BoothRecord,
  { userId, person }: { userId: string; person: Person },
  now: number,
): void {
  const oldSeat = seatOf(booth, userId);
  if (oldSeat) oldSeat.person = person;
  if (booth.hostId === userId) booth.hostId = person.id;
  const reason = isRemoved(booth, person.id)
    ? "removed"
    : booth.departures[userId];
  if (!reason) return;

  for (const id of [userId, person.id])
    Reflect.deleteProperty(booth.departures, id);
  const seat = seatOf(booth, person.id);
  if (booth.hostId === person.id || (seat && reason !== "removed")) return;
  if (seat && isBeforeLab(booth)) vacate(booth, [seat], reason, now);
  else booth.departures[person.id] = reason;
}
