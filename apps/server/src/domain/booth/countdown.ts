import {
  AWAY_LIMIT_MS,
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  HOLD_LIMIT_MS,
  HOLDS_A_ROUND,
  isShooter,
  POSE_MS,
  Refusal,
  type Attention,
  type PoseId,
  type SeatProgress,
} from "@booth/protocol";
import { waitsUntil } from "./phase";
import type { BoothRecord, SeatRecord, Timed } from "./record";
import {
  attentionOf,
  cameraOf,
  isReady,
  requireHost,
  requireSeat,
  requireState,
} from "./seats";

/** A "Wait" pressed just before the 3 is still on its way. Any later, and some would not hear in time. */
const POSE_GRACE_MS = 1000;

export interface SeatStatus {
  userId: string;
  connectionId: string;
  ready: boolean;
  attention: Attention;
  progress: SeatProgress;
  chosenRound?: number;
}

/** A request about the countdown that the person saw. A repeat of it names one that is over. */
export interface RoundRequest {
  userId: string;
  round: number;
}

/** At the fill, and at each "Again together". The countdown follows once its shooters are ready. */
export function callRound(booth: BoothRecord, now: number): void {
  booth.phase = { kind: "gathering", calledAt: now };
  for (const guest of booth.practiceGuests) guest.hasShot = false;
  for (const seat of booth.seats) {
    seat.sitsOut = false;
    seat.heldUntil = null;
    seat.holds = 0;
  }
}

export function reportStatus(
  booth: BoothRecord,
  { userId, connectionId, ready, attention, progress, chosenRound }: SeatStatus,
  now: number,
): void {
  const seat = requireSeat(booth, userId);
  const connection = seat.connections.find(({ id }) => id === connectionId);
  if (!connection) return;
  const wasLooking = attentionOf(seat) === "booth";
  const wasReady = isReady(seat);
  connection.ready = ready;
  connection.attention = attention;
  // To immer, a new key is a change even if its value is undefined.
  if (connection.chosenRound !== chosenRound)
    connection.chosenRound = chosenRound;
  if (connection !== cameraOf(seat)) return;

  seat.progress = progress;
  const isLooking = attention === "booth";
  const hasLostCamera = wasReady && !ready;
  if (isLooking && (!wasLooking || hasLostCamera)) seat.hereSince = now;
  if (isShooter(seat) && (!isLooking || hasLostCamera))
    waitForShooter(booth, now);
}

/** A shooter who looks away or loses the camera stops the time to pose, while the round still waits for anyone. */
function waitForShooter(booth: BoothRecord, now: number): void {
  const { phase } = booth;
  if (phase.kind !== "timed" || !isPoseTime(phase, now)) return;
  const { previous } = phase;
  if (previous.kind === "gathering" && now < waitsUntil(previous))
    booth.phase = previous;
}

/** When the countdown may start as things stand: Infinity while it is held or a shooter is away. */
export function countdownDueAt(booth: BoothRecord): number {
  const { state, phase, filledAt, seats } = booth;
  if (state !== "shooting" || filledAt === null) return Infinity;
  if (seats.some((seat) => seat.heldUntil !== null)) return Infinity;
  if (phase.kind === "starting") return filledAt;
  if (phase.kind !== "gathering") return Infinity;

  const readyAt = (seat: SeatRecord) => {
    if (!cameraOf(seat)) return Infinity;
    if (attentionOf(seat) !== "booth") return waitsUntil(phase);
    if (isReady(seat)) return filledAt;
    // Capped, so that a link that keeps dropping cannot restart the wait for ever.
    const since = Math.min(seat.hereSince, phase.calledAt + AWAY_LIMIT_MS);
    return Math.max(since, phase.calledAt, filledAt) + CAMERA_WAIT_MS;
  };
  return Math.max(filledAt, ...seats.filter(isShooter).map(readyAt));
}

/** The time to pose also lets a slow link hear of the moment before the 3. */
export function startCountdown(booth: BoothRecord, now: number): void {
  const previous = booth.phase;
  if (previous.kind === "idle" || previous.kind === "timed") return;
  const shutterAt = Math.ceil(now + POSE_MS + COUNTDOWN_MS);
  booth.round += 1;
  booth.phase = { kind: "timed", shutterAt, previous };
  for (const seat of booth.seats) seat.firedAt = null;
}

export function shootAgain(
  booth: BoothRecord,
  { userId, round }: RoundRequest,
  now: number,
): void {
  shootingSeat(booth, userId);
  const isOver = booth.phase.kind === "timed" && booth.phase.shutterAt <= now;
  if (round === booth.round && isOver) callRound(booth, now);
}

export function startNow(
  booth: BoothRecord,
  { userId, round }: RoundRequest,
): void {
  const seat = shootingSeat(booth, userId);
  if (round !== booth.round || booth.phase.kind !== "gathering") return;
  if (isShooter(seat) && !isReady(seat)) {
    throw new Refusal("too_soon", "Get your own camera ready first.");
  }
  booth.phase = { kind: "starting" };
}

export function hold(
  booth: BoothRecord,
  { userId, round }: RoundRequest,
  now: number,
): void {
  const seat = shootingSeat(booth, userId);
  if (round !== booth.round || seat.heldUntil !== null) return;
  const { phase } = booth;
  if (phase.kind === "timed" && !isPoseTime(phase, now)) {
    throw new Refusal("booth_moved_on", "The 3-2-1 has already started.");
  }
  if (seat.holds >= HOLDS_A_ROUND) {
    throw new Refusal("too_many_tries", "You can't hold this round again.");
  }
  seat.holds += 1;
  seat.heldUntil = now + HOLD_LIMIT_MS;
  if (phase.kind === "timed") booth.phase = phase.previous;
}

export function release(booth: BoothRecord, userId: string): void {
  requireSeat(booth, userId).heldUntil = null;
}

/** Joining in unlocks a cut, since the new shot may be the better one. */
export function sitOut(
  booth: BoothRecord,
  { userId, sitsOut }: { userId: string; sitsOut: boolean },
  now: number,
): void {
  const seat = shootingSeat(booth, userId);
  if (!sitsOut && !isShooter(seat)) awaitCamera(booth, seat, now);
  seat.sitsOut = sitsOut;
  if (!sitsOut) seat.cut = null;
}

/** For a seat that comes into the round late. While it was locked, its camera was off. */
export function awaitCamera(
  booth: BoothRecord,
  seat: SeatRecord,
  now: number,
): void {
  seat.hereSince = now;
  if (!isReady(seat)) waitForShooter(booth, now);
}

export function choosePose(
  booth: BoothRecord,
  { userId, poseId }: { userId: string; poseId: PoseId | null },
): void {
  requireHost(booth, userId);
  requireState(booth, "waiting", "shooting");
  booth.poseId = poseId;
}

export function reportFired(
  booth: BoothRecord,
  report: RoundRequest & { firedAt: number },
): void {
  const seat = requireSeat(booth, report.userId);
  if (report.round === booth.round) seat.firedAt ??= report.firedAt;
}

/** First shutter to last, once every seat has fired or is out of the round. */
export function spreadOf({ seats }: BoothRecord): number | null {
  if (seats.some((seat) => isShooter(seat) && seat.firedAt === null))
    return null;
  const moments = seats.flatMap((seat) => seat.firedAt ?? []);
  return moments.length < 2
    ? null
    : Math.max(...moments) - Math.min(...moments);
}

const isPoseTime = ({ shutterAt }: Timed, now: number) =>
  now < shutterAt - COUNTDOWN_MS + POSE_GRACE_MS;

function shootingSeat(booth: BoothRecord, userId: string): SeatRecord {
  const seat = requireSeat(booth, userId);
  requireState(booth, "shooting");
  return seat;
}
