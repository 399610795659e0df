import type { BoothRecord, Connection, SeatRecord } from "./record";
import { cameraOf, isPresent, requireSeat } from "./seats";

export interface Attendance {
  userId: string;
  connection: Connection;
  takeCamera: boolean;
}

export function attend(
  booth: BoothRecord,
  { userId, connection, takeCamera }: Attendance,
  now: number,
): void {
  const seat = requireSeat(booth, userId);
  const { connections } = seat;
  const cameraId = cameraOf(seat)?.id;

  const known = connections.findIndex(({ id }) => id === connection.id);
  if (known === -1) {
    // A device that reconnects before its old socket is noticed dead keeps its rank.
    const ghost = connections.findLastIndex(
      ({ deviceId }) => deviceId === connection.deviceId,
    );
    connections.splice(takeCamera ? connections.length : ghost + 1, 0, {
      ...connection,
      ready: false,
    });
  } else if (takeCamera && known < connections.length - 1) {
    connections.push(...connections.splice(known, 1));
  }
  if (cameraOf(seat)?.id !== cameraId) seat.hereSince = now;
}

/** Forgets the connections that match, as last heard at `heardAt`. */
export function drop(
  booth: BoothRecord,
  isGone: (connection: Connection) => boolean,
  heardAt: number,
): void {
  for (const seat of booth.seats) {
    if (!seat.connections.some(isGone)) continue;
    seat.connections = seat.connections.filter((known) => !isGone(known));
    seat.lastHeardAt = Math.max(seat.lastHeardAt, heardAt);
  }
}

/** Nobody could have come back while the server was down, so that time does not count. */
export function excuseOutage(
  booth: BoothRecord,
  since: number,
  now: number,
): void {
  const excuse = excusing(since, now);
  for (const seat of booth.seats) {
    if (!isPresent(seat)) seat.lastHeardAt = excuse(seat.lastHeardAt);
  }
  if (booth.state === "shooting" && booth.filledAt !== null) {
    booth.filledAt = excuse(booth.filledAt);
  }
}

/** The clock has jumped from `since`. No time passed by that, and nothing past may lie ahead. */
export function followClock(
  booth: BoothRecord,
  since: number,
  now: number,
): void {
  excuseOutage(booth, since, now);
  const excuse = excusing(since, now);
  if (booth.state === "waiting")
    booth.waitingSince = excuse(booth.waitingSince);
  const { phase } = booth;
  const call = phase.kind === "timed" ? phase.previous : phase;
  if (call.kind === "gathering") call.calledAt = excuse(call.calledAt);
  if (since < now) return;

  const notAhead = (moment: number) => Math.min(moment, Math.floor(now));
  if (phase.kind === "timed") phase.shutterAt = notAhead(phase.shutterAt);
  for (const seat of booth.seats) {
    seat.joinedAt = notAhead(seat.joinedAt);
    seat.hereSince = notAhead(seat.hereSince);
    seat.lastHeardAt = notAhead(seat.lastHeardAt);
    seat.heldUntil &&= notAhead(seat.heldUntil);
  }
}

/** Never moves a moment further back than to now, since two instances may both do this. */
const excusing = (since: number, now: number) => (moment: number) =>
  Math.min(now, moment + Math.max(0, now - since));

export const awaySince = (seat: SeatRecord): number | null =>
  isPresent(seat) ? null : seat.lastHeardAt;
