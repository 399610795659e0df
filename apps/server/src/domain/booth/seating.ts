import {
  leaveEffectOf,
  Refusal,
  SEAT_COUNT,
  stallLimitAt,
  type EndReason,
  type LeaveEffect,
  type Person,
} from "@booth/protocol";
import { callRound } from "./countdown";
import { timesOf } from "./phase";
import { attend } from "./presence";
import type { Joiner, BoothRecord, SeatRecord } from "./record";
import {
  isRemoved,
  isSeated,
  longestSeated,
  requireHost,
  requireSeat,
  requireState,
  seatOf,
} from "./seats";

export interface CodeChange {
  userId: string;
  oldCode: string;
  code: string;
}

export function join(booth: BoothRecord, joiner: Joiner, now: number): void {
  const { person, timeZone, connection } = joiner;
  if (!isSeated(booth, person.id)) {
    if (booth.state === "closed") throw new Refusal("booth_ended");
    if (isRemoved(booth, person.id)) {
      throw new Refusal("barred", "The host removed you from this booth.");
    }
    if (booth.state !== "waiting") throw new Refusal("booth_full");

    const [index = 0] = freeIndexes(booth);
    booth.seats.push({
      index,
      person,
      timeZone,
      joinedAt: now,
      left: false,
      connections: [],
      hereSince: now,
      lastHeardAt: now,
      progress: "posing",
      sitsOut: false,
      heldUntil: null,
      holds: 0,
      firedAt: null,
      takes: [],
      cut: null,
    });
    booth.seats.sort((a, b) => a.index - b.index);
    Reflect.deleteProperty(booth.departures, person.id);
    fill(booth, now);
  }
  if (!connection) return;
  attend(booth, { userId: person.id, connection, takeCamera: true }, now);
}

export const seatsFilled = (booth: BoothRecord): number =>
  booth.seats.length + booth.practiceGuests.length;

export function freeIndexes({ seats, practiceGuests }: BoothRecord): number[] {
  const taken = [...seats, ...practiceGuests].map(({ index }) => index);
  return [...Array(SEAT_COUNT).keys()].filter((i) => !taken.includes(i));
}

/** Starts the shoot if the fourth seat has just been taken. */
export function fill(booth: BoothRecord, now: number): void {
  if (seatsFilled(booth) < SEAT_COUNT) return;
  booth.state = "shooting";
  booth.filledAt = now;
  callRound(booth, now);
}

export interface Leaving {
  userId: string;
  leaveEffect?: LeaveEffect;
}

export function leave(
  booth: BoothRecord,
  { userId, leaveEffect = leaveEffectOf(booth, userId) }: Leaving,
  now: number,
): void {
  const seat = seatOf(booth, userId);
  if (!seat || seat.left) return;
  if (!leaveEffect) {
    standUp(seat);
  } else if (booth.state === "lab") {
    // It crossed the fourth lock, and they were told that their cut would go.
    erase(booth, userId, now);
  } else if (leaveEffect === "close_booth" && booth.hostId === userId) {
    close(booth, "host_left", now);
  } else {
    vacate(booth, [seat], "left", now);
  }
}

export function changeCode(
  booth: BoothRecord,
  { userId, oldCode, code }: CodeChange,
): void {
  requireHost(booth, userId);
  if (booth.code === oldCode) booth.code = code;
}

/** Whoever lost a seat by being away or slow needs no code to take one again, nor to repeat that. */
export const mayRejoin = (booth: BoothRecord, userId: string): boolean =>
  isSeated(booth, userId) ||
  booth.departures[userId] === "away" ||
  booth.departures[userId] === "stalled";

export const mayReopen = (booth: BoothRecord, userId: string): boolean =>
  booth.endReason === "expired" && booth.hostId === userId;

export function changeProfile(booth: BoothRecord, person: Person): void {
  const seat = seatOf(booth, person.id);
  if (seat) Object.assign(seat.person, person);
}

export function freeStalled(
  booth: BoothRecord,
  { userId, targetId }: { userId: string; targetId: string },
  now: number,
): void {
  const seat = requireSeat(booth, userId);
  const target = seatOf(booth, targetId);
  if (!target) return;
  requireState(booth, "shooting");
  if (!seat.cut) throw new Refusal("lock_first");
  if (target.cut) throw new Refusal("cut_locked");
  if (now < stallLimitAt(timesOf(booth))) {
    throw new Refusal("too_soon");
  }
  vacate(booth, [target], "stalled", now);
}

/** Takes every trace of a person out of a booth, finished or not. */
export function erase(booth: BoothRecord, userId: string, now: number): void {
  leave(booth, { userId }, now);
  Reflect.deleteProperty(booth.departures, userId);
  booth.seats = booth.seats.filter((seat) => seat.person.id !== userId);
  if (booth.state === "lab" && booth.seats.length === 0) {
    close(booth, "emptied", now);
  }
}

/** Frees seats before Strip Lab. Their takes go with them; the others' cuts stay. */
export function vacate(
  booth: BoothRecord,
  seats: SeatRecord[],
  reason: EndReason,
  now: number,
): void {
  const userIds = seats.map((seat) => seat.person.id);
  booth.seats = booth.seats.filter((seat) => !userIds.includes(seat.person.id));
  for (const userId of userIds) booth.departures[userId] = reason;

  const successor = longestSeated(booth.seats);
  if (!successor) {
    close(booth, "emptied", now);
    return;
  }
  if (userIds.includes(booth.hostId)) booth.hostId = successor.person.id;
  if (booth.state === "shooting") {
    booth.state = "waiting";
    booth.waitingSince = now;
    booth.filledAt = null;
    booth.phase = { kind: "idle" };
  }
}

export function close(
  booth: BoothRecord,
  reason: EndReason,
  now: number,
): void {
  booth.state = "closed";
  booth.closedAt = now;
  booth.endReason = reason;
  for (const seat of booth.seats) {
    standUp(seat);
    if (reason !== "archived") {
      seat.takes = [];
      seat.cut = null;
    }
  }
}

function standUp(seat: SeatRecord): void {
  seat.left = true;
  seat.connections = [];
}
