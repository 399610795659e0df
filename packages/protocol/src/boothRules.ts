// Rules that the server enforces and the app shows, so that the two cannot disagree.
import type { Booth, LeaveEffect } from "./booth";
import { AWAY_LIMIT_MS, STALL_LIMIT_MS } from "./limits";

export type RoundTimes = Pick<
  Booth,
  "state" | "filledAt" | "waitsUntil" | "shutterAt"
>;

/** Seats can still be taken and freed, and cuts locked and unlocked. */
export const isBeforeLab = ({ state }: Pick<Booth, "state">): boolean =>
  state === "waiting" || state === "shooting";

/** What leaving does as things stand. In Strip Lab it does neither: the person only steps out. */
export function leaveEffectOf(
  booth: Pick<Booth, "state" | "hostId">,
  userId: string,
): LeaveEffect | undefined {
  if (!isBeforeLab(booth)) return undefined;
  return booth.state === "waiting" && booth.hostId === userId
    ? "close_booth"
    : "free_seat";
}

/** A round has been called, and has no moment yet. */
export const isGathering = ({ state, shutterAt }: RoundTimes): boolean =>
  state === "shooting" && shutterAt === null;

/** The seat is in the shared round. */
export const isShooter = (seat: {
  cut: object | null;
  sitsOut: boolean;
}): boolean => !seat.cut && !seat.sitsOut;

/** When the shoot goes on without a seat that is away. Time away before the fill does not count. */
export function awayLimitAt(
  { state, filledAt }: Pick<Booth, "state" | "filledAt">,
  awaySince: number | null,
): number {
  if (state !== "shooting" || awaySince === null) return Infinity;
  return Math.max(awaySince, filledAt ?? 0) + AWAY_LIMIT_MS;
}

/** From when a seat that has locked may free one that has not: never in a round. */
export function stallLimitAt({ filledAt, shutterAt }: RoundTimes): number {
  if (filledAt === null || shutterAt === null) return Infinity;
  // A server outage moves the fill on, so it can be the later one.
  return Math.max(filledAt, shutterAt) + STALL_LIMIT_MS;
}
