import { AWAY_LIMIT_MS, awayLimitAt, WAITING_LIMIT_MS } from "@booth/protocol";
import { countdownDueAt } from "./countdown";
import { handOver, handOverDueAt } from "./lab";
import { practiceShotAt, shootPractice } from "./practice";
import { awaySince } from "./presence";
import type { BoothRecord, SeatRecord } from "./record";
import { close, vacate } from "./seating";
import { seatOf } from "./seats";

export const closesAt = (booth: BoothRecord): number =>
  booth.state === "waiting" ? booth.waitingSince + WAITING_LIMIT_MS : Infinity;

const freedAt = (booth: BoothRecord, seat: SeatRecord): number =>
  awayLimitAt(booth, awaySince(seat));

const releasedAt = (seat: SeatRecord): number => seat.heldUntil ?? Infinity;

/** Until when the Lobby lists the booth as things stand. */
export function listedUntil(booth: BoothRecord): number {
  const host = seatOf(booth, booth.hostId);
  if (booth.kind !== "lobby" || booth.state !== "waiting" || !host) {
    return -Infinity;
  }
  return (awaySince(host) ?? Infinity) + AWAY_LIMIT_MS;
}

/** The next moment at which time alone changes the booth. */
export function nextDeadline(booth: BoothRecord): number | null {
  const next = Math.min(
    closesAt(booth),
    countdownDueAt(booth),
    handOverDueAt(booth),
    practiceShotAt(booth),
    booth.listed ? listedUntil(booth) : Infinity,
    ...booth.seats.map((seat) => freedAt(booth, seat)),
    ...booth.seats.map(releasedAt),
  );
  return next === Infinity ? null : next;
}

/** Acts on the deadlines that cost somebody something. */
export function expire(booth: BoothRecord, now: number): void {
  const overdue = booth.seats.filter((seat) => freedAt(booth, seat) <= now);
  if (overdue.length > 0) vacate(booth, overdue, "away", now);
  for (const seat of booth.seats) {
    if (releasedAt(seat) <= now) seat.heldUntil = null;
  }
  if (practiceShotAt(booth) <= now) shootPractice(booth);
  if (closesAt(booth) <= now) close(booth, "expired", now);
  if (handOverDueAt(booth) <= now) handOver(booth);
}
