import {
  isSameStyle,
  Refusal,
  type BoothStyle,
  type LookId,
} from "@booth/protocol";
import { awaitCamera } from "./countdown";
import { enterLab } from "./lab";
import type {
  BackdropTake,
  BoothRecord,
  CutRecord,
  SeatRecord,
  Take,
} from "./record";
import {
  backdropIdOf,
  pictureOf,
  requireSeat,
  requireState,
  seatOf,
  sharedPictureOf,
  voiceOf,
} from "./seats";

/** Takes lie side by side and the lock names one, so a late upload replaces nothing. */
export const MAX_TAKES = 8;

export const findTake = (booth: BoothRecord, userId: string, takeId: string) =>
  seatOf(booth, userId)?.takes.find((take) => take.id === takeId);

/** Waiting counts too: a picture from a shoot that stopped can still be locked. */
export function requireOpenSeat(
  booth: BoothRecord,
  userId: string,
): SeatRecord {
  const seat = requireSeat(booth, userId);
  if (seat.cut) throw new Refusal("cut_locked");
  requireState(booth, "waiting", "shooting");
  return seat;
}

export function addTake(booth: BoothRecord, userId: string, take: Take): void {
  if (findTake(booth, userId, take.id)) return;
  const seat = requireOpenSeat(booth, userId);
  // A cut's address is its take's id, so no two seats may share one.
  if (booth.seats.some(({ takes }) => takes.some(({ id }) => id === take.id))) {
    throw new Refusal("bad_request", "Each take needs an id of its own.");
  }
  const all = [...seat.takes, take];
  const keptIds = all
    .filter(({ kind }) => kind !== "backdrop")
    .slice(-MAX_TAKES)
    .flatMap(({ id }) => [id, backdropIdOf(id)]);
  seat.takes = all.filter(({ id }) => keptIds.includes(id));
}

export interface BackdropRequest {
  userId: string;
  pictureId: string;
  lookId: LookId;
}

/** The picture take to make a backdrop from, or why there can be none. */
export function requireBackdropSource(
  booth: BoothRecord,
  { userId, pictureId, lookId }: BackdropRequest,
): Take {
  requireOpenSeat(booth, userId);
  if (lookId !== booth.lookId) throw new Refusal("style_changed");
  const picture = findTake(booth, userId, pictureId);
  if (picture?.kind !== "picture") throw new Refusal("take_missing");
  return picture;
}

export function addBackdrop(
  booth: BoothRecord,
  request: BackdropRequest,
  take: BackdropTake,
): void {
  requireBackdropSource(booth, request);
  addTake(booth, request.userId, take);
}

export interface Lock {
  userId: string;
  cut: CutRecord;
  seen?: BoothStyle;
}

export function lock(booth: BoothRecord, { userId, cut, seen }: Lock): void {
  const locked = seatOf(booth, userId)?.cut;
  const isRepeat =
    locked?.pictureId === cut.pictureId &&
    !locked.hasBackdrop === !cut.hasBackdrop;
  if (isRepeat) return;
  const seat = requireOpenSeat(booth, userId);
  if (seen && !isSameStyle(seen, booth)) throw new Refusal("style_changed");
  seat.cut = cut;

  const picture = pictureOf(seat);
  const shared = sharedPictureOf(seat);
  const voice = voiceOf(seat);
  if (!picture || !shared || (cut.voiceId !== null && !voice)) {
    throw new Refusal("take_missing");
  }
  const keptIds = [picture.id, shared.id, voice?.id];
  seat.takes = seat.takes.filter(({ id }) => keptIds.includes(id));
  const isFull = booth.state === "shooting";
  if (isFull && booth.seats.every((each) => each.cut)) enterLab(booth);
}

export function unlock(booth: BoothRecord, userId: string, now: number): void {
  const seat = requireSeat(booth, userId);
  requireState(booth, "waiting", "shooting");
  if (seat.cut && !seat.sitsOut) awaitCamera(booth, seat, now);
  seat.cut = null;
}
