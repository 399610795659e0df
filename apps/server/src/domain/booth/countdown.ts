import {
  AWAY_LIMIT_MS,
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  type SeatProgress,
} from "@booth/protocol";
import type { BoothRecord, SeatRecord } from "./record";
import { cameraOf, requireHost, requireSeat, requireState } from "./seats";

/** Outlasts a stalled link, and gives people a moment to look up before the 3. */
const HEAD_START_MARGIN_MS = 800;
const MAX_HEAD_START_MS = 3000;
const UNREPORTED_ROUND_TRIP_MS = 600;

export interface SeatStatus {
  userId: string;
  connectionId: string;
  ready: boolean;
  progress: SeatProgress;
  roundTripMs: number;
}

export function reportStatus(booth: BoothRecord, status: SeatStatus): void {
  const seat = requireSeat(booth, status.userId);
  const connection = seat.connections.find(
    ({ id }) => id === status.connectionId,
  );
  if (!connection) return;
  connection.ready = status.ready;
  connection.roundTripMs = status.roundTripMs;
  if (connection === cameraOf(seat)) seat.progress = status.progress;
}

/** When the first countdown may start as things stand: Infinity while a shooter is away. */
export function countdownDueAt(booth: BoothRecord): number {
  const { filledAt } = booth;
  if (booth.state !== "shooting" || filledAt === null) return Infinity;
  if (booth.shutterAt !== null) return Infinity;

  const readyAt = (seat: SeatRecord) => {
    const camera = cameraOf(seat);
    if (!camera) return Infinity;
    if (camera.ready) return filledAt;
    // Capped, so that a link that keeps dropping cannot restart the wait for ever.
    const since = Math.min(seat.hereSince, filledAt + AWAY_LIMIT_MS);
    return Math.max(since, filledAt) + CAMERA_WAIT_MS;
  };
  return Math.max(filledAt, ...shootersOf(booth).map(readyAt));
}

export function startCountdown(booth: BoothRecord, now: number): void {
  const slowest = Math.max(
    0,
    ...shootersOf(booth).map(
      (seat) => cameraOf(seat)?.roundTripMs ?? UNREPORTED_ROUND_TRIP_MS,
    ),
  );
  const headStart = Math.min(slowest + HEAD_START_MARGIN_MS, MAX_HEAD_START_MS);
  booth.round += 1;
  booth.shutterAt = Math.ceil(now + headStart + COUNTDOWN_MS);
  for (const seat of booth.seats) seat.firedAt = null;
}

export function shootAgain(
  booth: BoothRecord,
  { userId, round }: { userId: string; round: number },
  now: number,
): void {
  requireHost(booth, userId);
  requireState(booth, "shooting");
  const isOver = booth.shutterAt !== null && booth.shutterAt <= now;
  if (round === booth.round && isOver) startCountdown(booth, now);
}

export function reportFired(
  booth: BoothRecord,
  report: { userId: string; round: number; firedAt: number },
): void {
  const seat = requireSeat(booth, report.userId);
  if (report.round === booth.round) seat.firedAt ??= report.firedAt;
}

/** First shutter to last, once every seat has fired or locked without firing. */
export function spreadOf(booth: BoothRecord): number | null {
  if (shootersOf(booth).some((seat) => seat.firedAt === null)) return null;
  const moments = booth.seats.flatMap((seat) => seat.firedAt ?? []);
  return moments.length < 2
    ? null
    : Math.max(...moments) - Math.min(...moments);
}

const shootersOf = (booth: BoothRecord) =>
  booth.seats.filter((seat) => !seat.cut);
