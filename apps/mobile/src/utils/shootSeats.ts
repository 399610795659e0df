import {
  AWAY_LIMIT_MS,
  awayLimitAt,
  isShooter,
  stallLimitAt,
  type Booth,
  type Seat,
} from "@booth/protocol";
import type { BoothRoom } from "../types/booth";
import type { ShootParts } from "../types/shoot";

/** This device can take a picture for its seat, in a round or alone. */
export const mayShoot = (
  seat: Seat | undefined,
  holdsCamera: boolean,
): boolean => seat?.cut === null && holdsCamera;

/** The countdown does not wait for this seat. */
export const isReady = (seat: Seat): boolean =>
  seat.heldUntil === null && (!isShooter(seat) || seat.ready);

/** Null if the round waits only for cameras: that wait is far shorter than `waitsUntil`. */
export function waitEndsAt({ seats, waitsUntil }: Booth): number | null {
  const holds = seats.flatMap((seat) => seat.heldUntil ?? []);
  if (holds.length > 0) return Math.max(...holds);
  return seats.some((seat) => isShooter(seat) && seat.attention !== "booth")
    ? waitsUntil
    : null;
}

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

/** The round that a friend has chosen, while I choose too and there is more than one to choose from. */
export function markedRoundOf({ room, shoot }: ShootParts, seat: Seat) {
  const isChoosing = shoot.stage === "review" || shoot.stage === "locked";
  const isFriends = seat.index !== room.mySeat.index;
  if (room.booth.state !== "shooting" || !isChoosing || !isFriends) return null;
  const rounds = new Set([
    ...shoot.pictures.flatMap(({ round }) => round ?? []),
    ...room.booth.seats.flatMap(({ chosenRound }) => chosenRound ?? []),
  ]);
  return rounds.size > 1 ? seat.chosenRound : null;
}

/** The seats that I may free for taking too long. */
export function stalledSeats(room: BoothRoom, now: number): Seat[] {
  const isDue = now >= stallLimitAt(room.booth);
  return room.mySeat.cut && isDue ? othersShooting(room) : [];
}

/** Until the booth goes on without a seat that is away. Time away before the fill does not count. */
export function secondsUntilFreed(booth: Booth, seat: Seat, now: number) {
  const freedAt = awayLimitAt(booth, seat.awaySince);
  const msLeft = Math.min(AWAY_LIMIT_MS, freedAt - now);
  return Math.max(0, Math.ceil(msLeft / 1000));
}
