import { Refusal } from "@booth/protocol";
import { enterLab } from "./lab";
import type { BoothRecord, CutRecord, SeatRecord, Take } from "./record";
import { pictureOf, requireSeat, requireState, seatOf, voiceOf } from "./seats";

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
  seat.takes = [...seat.takes, take].slice(-MAX_TAKES);
}

export function lock(booth: BoothRecord, userId: string, cut: CutRecord): void {
  if (seatOf(booth, userId)?.cut?.pictureId === cut.pictureId) return;
  const seat = requireOpenSeat(booth, userId);
  seat.cut = cut;

  const picture = pictureOf(seat);
  const voice = voiceOf(seat);
  if (!picture || (cut.voiceId !== null && !voice)) {
    throw new Refusal("take_missing");
  }
  seat.takes = voice ? [picture, voice] : [picture];
  const isFull = booth.state === "shooting";
  if (isFull && booth.seats.every((each) => each.cut)) enterLab(booth);
}

export function unlock(booth: BoothRecord, userId: string): void {
  const seat = requireSeat(booth, userId);
  requireState(booth, "waiting", "shooting");
  seat.cut = null;
}
