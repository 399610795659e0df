import { Refusal, type Attention, type BoothState } from "@booth/protocol";
import type {
  BoothRecord,
  PictureTake,
  SeatConnection,
  SeatRecord,
  Take,
  VoiceTake,
} from "./record";

export const seatOf = (booth: BoothRecord, userId: string) =>
  booth.seats.find((seat) => seat.person.id === userId);

export const isSeated = (booth: BoothRecord, userId: string): boolean =>
  seatOf(booth, userId)?.left === false;

export const isRemoved = (booth: BoothRecord, userId: string): boolean =>
  booth.departures[userId] === "removed";

export const othersIn = (booth: BoothRecord, userId: string): string[] =>
  booth.seats.map((seat) => seat.person.id).filter((id) => id !== userId);

export const isPresent = (seat: SeatRecord): boolean =>
  seat.connections.length > 0;

export const cameraOf = (seat: SeatRecord): SeatConnection | undefined =>
  seat.connections.at(-1);

export const attentionOf = (seat: SeatRecord): Attention =>
  cameraOf(seat)?.attention ?? "booth";

export const isReady = (seat: SeatRecord): boolean =>
  cameraOf(seat)?.ready === true && attentionOf(seat) === "booth";

export const longestSeated = (seats: SeatRecord[]): SeatRecord | undefined =>
  seats.toSorted((a, b) => a.joinedAt - b.joinedAt)[0];

export const pictureOf = (seat: SeatRecord): PictureTake | undefined =>
  seat.takes
    .filter((take) => take.kind === "picture")
    .find((take) => take.id === seat.cut?.pictureId);

/** No upload can have this id, since it is no UUID. */
export const backdropIdOf = (pictureId: string): string =>
  `${pictureId}:backdrop`;

/** The locked picture as the others and the strip get it: with its backdrop, if it has one. */
export function sharedPictureOf(seat: SeatRecord): Take | undefined {
  if (!seat.cut?.hasBackdrop) return pictureOf(seat);
  const id = backdropIdOf(seat.cut.pictureId);
  return seat.takes.find((take) => take.id === id);
}

export const voiceOf = (seat: SeatRecord): VoiceTake | undefined =>
  seat.takes
    .filter((take) => take.kind === "voice")
    .find((take) => take.id === seat.cut?.voiceId);

/** To anyone without a seat, a booth does not exist. */
export function requireSeat(booth: BoothRecord, userId: string): SeatRecord {
  const seat = seatOf(booth, userId);
  if (!seat) throw new Refusal("no_such_booth");
  if (booth.state === "closed") throw new Refusal("booth_ended");
  if (seat.left) throw new Refusal("booth_moved_on");
  return seat;
}

export function requireHost(booth: BoothRecord, userId: string): void {
  requireSeat(booth, userId);
  if (booth.hostId !== userId) throw new Refusal("host_only");
}

export function requireState(
  booth: BoothRecord,
  ...states: BoothState[]
): void {
  if (!states.includes(booth.state)) throw new Refusal("booth_moved_on");
}
