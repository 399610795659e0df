import {
  AWAY_LIMIT_MS,
  Refusal,
  type Stickers,
  type Visibility,
} from "@booth/protocol";
import { isoFormatIn } from "../localTime";
import { timesOf } from "./phase";
import { attend } from "./presence";
import type { Joiner, BoothRecord } from "./record";
import { close } from "./seating";
import {
  isPresent,
  isSeated,
  longestSeated,
  requireHost,
  requireSeat,
  requireState,
  seatOf,
} from "./seats";

export function enterLab(booth: BoothRecord): void {
  booth.state = "lab";
  booth.shotOn = isoFormatIn(seatOf(booth, booth.hostId)?.timeZone).format(
    timesOf(booth).shutterAt ?? booth.filledAt ?? booth.createdAt,
  );
}

export interface Choice {
  userId: string;
  visibility: Visibility;
  /** As the member's screen had it. */
  timesKeptPrivate?: number;
}

export function choose(
  booth: BoothRecord,
  { userId, visibility, timesKeptPrivate = booth.timesKeptPrivate }: Choice,
): void {
  if (booth.endReason === "archived" && seatOf(booth, userId)) {
    // It crossed the host's Confirm. Only the careful choice may still be carried out.
    if (visibility === "private" || visibility === booth.visibilityDraft)
      return;
    throw new Refusal(
      "booth_moved_on",
      "The host had already confirmed. You can show the strip from its page.",
    );
  }
  requireSeat(booth, userId);
  requireState(booth, "lab");
  if (visibility === "private") {
    booth.timesKeptPrivate += 1;
  } else if (booth.party?.isDeleted) {
    throw new Refusal("party_deleted");
  } else if (
    booth.visibilityDraft === "private" &&
    timesKeptPrivate !== booth.timesKeptPrivate
  ) {
    throw new Refusal(
      "choice_changed",
      "One of you has just chosen Keep Private, so that stands.",
    );
  }
  booth.visibilityDraft = visibility;
}

export interface Decoration {
  userId: string;
  stickers: Stickers;
  ownedStickers: string[];
}

export function decorate(booth: BoothRecord, decoration: Decoration): void {
  requireHost(booth, decoration.userId);
  requireState(booth, "lab");
  decoration.stickers.forEach((sticker, place) => {
    // An earlier host's stickers may stay where they are.
    if (sticker === booth.stickers[place]) return;
    if (sticker !== null && !decoration.ownedStickers.includes(sticker)) {
      throw new Refusal("not_owned");
    }
    booth.stickers[place] = sticker;
  });
}

/** What the host had on screen when they confirmed. */
export interface Confirmation {
  userId: string;
  visibility: Visibility;
  stickers: Stickers;
}

export function confirm(
  booth: BoothRecord,
  { userId, visibility, stickers }: Confirmation,
  now: number,
): void {
  if (booth.endReason === "archived" && seatOf(booth, userId)) return;
  requireHost(booth, userId);
  requireState(booth, "lab");
  if (
    visibility !== booth.visibilityDraft ||
    stickers.some((sticker, place) => sticker !== booth.stickers[place])
  ) {
    throw new Refusal("choice_changed");
  }
  close(booth, "archived", now);
}

export function resume(
  booth: BoothRecord,
  { person, connection }: Joiner,
  now: number,
): void {
  const seat = seatOf(booth, person.id);
  if (seat?.left && booth.state === "lab") {
    seat.left = false;
    seat.joinedAt = now;
  }
  if (!connection) return;
  attend(booth, { userId: person.id, connection, takeCamera: true }, now);
}

/** When an away host's role passes on: Infinity while they are here, or nobody else is. */
export function handOverDueAt(booth: BoothRecord): number {
  const host = seatOf(booth, booth.hostId);
  if (booth.state !== "lab" || !host || isPresent(host)) return Infinity;
  return booth.seats.some(isPresent)
    ? host.lastHeardAt + AWAY_LIMIT_MS
    : Infinity;
}

export function handOver(booth: BoothRecord): void {
  const successor =
    longestSeated(booth.seats.filter(isPresent)) ??
    longestSeated(booth.seats.filter((seat) => !seat.left)) ??
    seatOf(booth, booth.hostId) ??
    longestSeated(booth.seats);
  if (successor) booth.hostId = successor.person.id;
}

/** Round the seats in order, so that two devices that cannot render do not keep it from a third. */
export function passHosting(booth: BoothRecord, userId: string): void {
  const { index } = requireSeat(booth, userId);
  requireState(booth, "lab");
  const present = booth.seats.filter(isPresent);
  const next = present.find((seat) => seat.index > index) ?? present[0];
  if (next && booth.hostId === userId) booth.hostId = next.person.id;
}

export const needsHost = (booth: BoothRecord): boolean =>
  booth.state === "lab" && !isSeated(booth, booth.hostId);
