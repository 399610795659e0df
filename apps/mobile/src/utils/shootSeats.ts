import {
  AWAY_LIMIT_MS,
  STALL_LIMIT_MS,
  type Booth,
  type Seat,
} from "@booth/protocol";
import type { BoothRoom } from "../types/booth";

/** A round has been called, and has no moment yet. */
export const isGathering = (booth: Booth): boolean =>
  booth.state === "shooting" && booth.shutterAt === null;

/** The seat is in the shared round. */
export const isShooter = (seat: Seat): boolean => !seat.cut && !seat.sitsOut;

/** The countdown does not wait for this seat. */
export const isReady = (seat: Seat): boolean =>
  seat.heldUntil === null && (!isShooter(seat) || seat.ready);

/** The booth waits for me to come back from another app. */
export const isCalledBack = (room: BoothRoom | null): boolean =>
  room !== null &&
  room.holdsCamera &&
  room.booth.waitsUntil !== null &&
  isShooter(room.mySeat) &&
  room.mySeat.attention === "other_app";

/** The other seats that have yet to lock a cut. */
export const othersShooting = ({ booth, mySeat }: BoothRoom): Seat[] =>
  booth.seats.filter((seat) => seat.index !== mySeat.index && !seat.cut);

/** The seats that I may free for taking too long. */
export function stalledSeats(room: BoothRoom, now: number): Seat[] {
  const isDue = now >= (room.booth.filledAt ?? now) + STALL_LIMIT_MS;
  return room.mySeat.cut && isDue ? othersShooting(room) : [];
}

/** Until the booth goes on without a seat that is away. Time away before the fill does not count. */
export function secondsUntilFreed(booth: Booth, seat: Seat, now: number) {
  const since = Math.max(seat.awaySince ?? now, booth.filledAt ?? 0);
  const msLeft = Math.min(AWAY_LIMIT_MS, since + AWAY_LIMIT_MS - now);
  return Math.max(0, Math.ceil(msLeft / 1000));
}
