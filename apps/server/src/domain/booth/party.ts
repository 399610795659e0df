// What only a party's booth does.
import {
  AWAY_LIMIT_MS,
  Refusal,
  SEAT_COUNT,
  type BoothMatch,
} from "@booth/protocol";
import { closesAt } from "./deadlines";
import { enterLab } from "./lab";
import { awaySince } from "./presence";
import type { BoothRecord, SeatRecord } from "./record";
import { removedIdsOf } from "./removals";
import { join, seatsFilled, vacate } from "./seating";
import { requireHost, requireSeat, requireState, seatOf } from "./seats";

/** Enough for a device that was away while its guest was moved several times. */
const FORMER_BOOTHS = 8;

/** A guest who is dealt in has at least this long before the booth expires. */
const LEAST_WAIT_MS = 5 * 60_000;

const heardUntil = (seat: SeatRecord): number =>
  (awaySince(seat) ?? Infinity) + AWAY_LIMIT_MS;

/** Those who count as present: a phone that locked a moment ago, or is still connecting, does. */
export const heardSeats = (booth: BoothRecord, now: number): SeatRecord[] =>
  booth.seats.filter((seat) => now < heardUntil(seat));

/** Until when guests are dealt into the booth as things stand. */
export function dealsUntil(booth: BoothRecord): number | null {
  if (!booth.party?.isDealt || booth.state !== "waiting") return null;
  return Math.min(
    closesAt(booth) - LEAST_WAIT_MS,
    Math.max(...booth.seats.map(heardUntil)),
  );
}

export const seatsFree = (booth: BoothRecord): number =>
  SEAT_COUNT - seatsFilled(booth);

/** What `other` can offer a booth: room for everyone, or its last seat for one of them. */
export function matchWith(
  booth: BoothRecord,
  other: BoothRecord,
  now: number,
): BoothMatch | null {
  const movesAlone = heardSeats(booth, now).length > seatsFree(other);
  if (dealsUntil(booth) === null || (movesAlone && seatsFree(other) > 1))
    return null;
  return { otherId: other.id, seatsFilled: seatsFilled(other), movesAlone };
}

export interface Dealing {
  userId: string;
  isDealt: boolean;
}

export function setDealing(
  booth: BoothRecord,
  { userId, isDealt }: Dealing,
): void {
  requireHost(booth, userId);
  if (!booth.party || booth.party.isDeleted) throw new Refusal("no_such_party");
  if (booth.party.isDealt === isDealt) return;
  requireState(booth, "waiting");
  booth.party.isDealt = isDealt;
}

/** The party has been deleted, so the roll can only be private. */
export function loseParty(booth: BoothRecord): void {
  if (!booth.party || booth.state === "closed") return;
  booth.party.isDeleted = true;
  booth.party.isDealt = false;
  booth.visibilityDraft = "private";
}

export function barFromParty(
  booth: BoothRecord,
  userId: string,
  now: number,
): void {
  vacate(booth, [requireSeat(booth, userId)], "party_barred", now);
}

/** Frees the seats of people who go to another booth. It closes if nobody who is present stays. */
export function moveOut(
  booth: BoothRecord,
  userIds: string[],
  now: number,
): void {
  vacate(
    booth,
    userIds.map((id) => requireSeat(booth, id)),
    "left",
    now,
  );
  if (heardSeats(booth, now).length === 0)
    vacate(booth, booth.seats, "away", now);
}

export interface Arrival {
  /** Their booth, as it was while they sat in it. */
  from: BoothRecord;
  userIds: string[];
}

/** Seats people from another booth of the party, with their takes and its removals. */
export function moveIn(
  booth: BoothRecord,
  { from, userIds }: Arrival,
  now: number,
): void {
  for (const userId of userIds) {
    const seat = requireSeat(from, userId);
    const { person, timeZone, takes, cut } = seat;
    // A socket is dropped from the booth that it last asked for, so each device attends anew.
    join(booth, { person, timeZone, connection: null }, now);
    const lastHeardAt = awaySince(seat) ?? now;
    Object.assign(requireSeat(booth, userId), { takes, cut, lastHeardAt });
  }
  for (const userId of removedIdsOf(from)) {
    if (!seatOf(booth, userId)) booth.departures[userId] = "removed";
  }
  if (booth.party) {
    const earlierIds = [
      ...booth.party.formerIds,
      ...(from.party?.formerIds ?? []),
    ];
    booth.party.formerIds = [...earlierIds, from.id].slice(-FORMER_BOOTHS);
  }
  if (booth.state === "shooting" && booth.seats.every((seat) => seat.cut))
    enterLab(booth);
}
