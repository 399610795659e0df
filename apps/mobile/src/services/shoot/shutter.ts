import { COUNTDOWN_MS, isShooter } from "@booth/protocol";
import { mayShoot } from "../../utils/shootSeats";
import { Signal } from "../../utils/signal";
import type { BoothService } from "../booth/boothService";
import type { BoothTracker } from "../booth/boothTracker";
import type { ClockService } from "./clockService";
import { Countdown, type Digit } from "./countdown";
import type { DeviceClock } from "./deviceClock";
import type { Realtime } from "../transport/realtime";

/** The report waits, so that it competes with nobody's camera. */
const REPORT_DELAY_MS = 50;

export type ShotKind = "shared" | "own";

export type ShutterState =
  | { phase: "idle" }
  /** While "watching", the others shoot: I have locked or sit out, or another device has the camera. */
  | { phase: "counting"; kind: ShotKind | "watching"; digit: Digit | null }
  /** The moment passed without a shot here. */
  | { phase: "missed" };

interface Round {
  boothId: string;
  round: number;
  shutterAt: number;
}

export interface ShutterParts {
  realtime: Pick<Realtime, "request">;
  booths: Pick<BoothService, "holdsCamera">;
  tracker: Pick<BoothTracker, "booth" | "changed" | "mySeat">;
  clock: ClockService;
  device: DeviceClock;
}

/** Counts down to each shared moment, or to a private one, and says when to shoot. */
export class Shutter {
  state: ShutterState = { phase: "idle" };
  readonly changed = new Signal<[ShutterState]>();
  /** Emits straight from the timer, before `changed`, and at most once a round. */
  readonly fired = new Signal<[ShotKind, localMoment: number]>();
  /** `round` is null for a private countdown. */
  private running: { countdown: Countdown; round: Round | null } | null = null;
  private lastRound: Round | null = null;
  private isInView = true;

  constructor(private readonly parts: ShutterParts) {
    parts.tracker.changed.on((booth, previous) => {
      if (booth?.id !== previous?.id) this.stop();
      this.follow();
    });
    parts.clock.probed.on(() => this.aim());
  }

  /** A device that is out of view never shoots. */
  setInView(isInView: boolean): void {
    if (isInView && !this.isInView) this.running?.countdown.warnAgain();
    this.isInView = isInView;
  }

  /** A private 3-2-1, unless a countdown is running. */
  startOwn(): void {
    if (this.running || !this.firesIn(null)) return;
    this.start(null).aim(this.parts.device.now() + COUNTDOWN_MS);
  }

  cancelOwn(): void {
    if (this.running?.round === null) this.stop();
  }

  private firesIn(round: Round | null): boolean {
    const { tracker, booths } = this.parts;
    const seat = tracker.mySeat;
    if (round && seat && !isShooter(seat)) return false;
    return mayShoot(seat, booths.holdsCamera);
  }

  private follow(): void {
    const { booth } = this.parts.tracker;
    if (!booth) return;
    const { id: boothId, round, shutterAt } = booth;

    if (booth.state !== "shooting" || shutterAt === null) {
      const mayGoOn = this.running?.round === null && booth.state !== "lab";
      if (!mayGoOn) this.stop();
    } else if (
      boothId !== this.lastRound?.boothId ||
      round !== this.lastRound.round
    ) {
      this.lastRound = { boothId, round, shutterAt };
      this.start(this.lastRound);
      this.aim();
    } else if (shutterAt !== this.lastRound.shutterAt) {
      // The server's clock was set back.
      this.lastRound.shutterAt = shutterAt;
      this.aim();
    }
    if (!this.running?.round && !this.firesIn(null)) this.stop();
    this.showCounting();
  }

  private start(round: Round | null): Countdown {
    this.running?.countdown.cancel();
    const countdown = new Countdown(this.parts.device, {
      onDigit: () => this.showCounting(),
      onZero: (moment, isFair) => this.handleZero(round, moment, isFair),
    });
    this.running = { countdown, round };
    return countdown;
  }

  private aim(): void {
    const { running } = this;
    if (!running?.round) return;
    const moment = this.parts.clock.localMoment(running.round.shutterAt);
    if (moment !== null) running.countdown.aim(moment);
  }

  private handleZero(
    round: Round | null,
    moment: number,
    isFair: boolean,
  ): void {
    const { clock, device, realtime } = this.parts;
    this.running = null;
    if (!this.firesIn(round)) return this.stop();
    if (!isFair || !this.isInView || (round && !clock.isTrusted()))
      return this.stop("missed");

    const firedAt = clock.serverNow();
    this.fired.emit(round ? "shared" : "own", moment);
    this.stop();
    if (!round) return;
    const report = { boothId: round.boothId, round: round.round, firedAt };
    device.after(REPORT_DELAY_MS, () => {
      // It only feeds a metric, so nobody needs to hear that it was lost.
      realtime.request("shoot:fired", report).catch(() => undefined);
    });
  }

  private showCounting(): void {
    const { running, state } = this;
    if (!running) return;
    const { digit } = running.countdown;
    const sharedKind = this.firesIn(running.round) ? "shared" : "watching";
    const kind = running.round ? sharedKind : "own";
    const isShown =
      state.phase === "counting" &&
      state.kind === kind &&
      state.digit === digit;
    if (!isShown) this.show({ phase: "counting", kind, digit });
  }

  private stop(phase: "idle" | "missed" = "idle"): void {
    this.running?.countdown.cancel();
    this.running = null;
    if (this.state.phase !== phase) this.show({ phase });
  }

  private show(state: ShutterState): void {
    this.state = state;
    this.changed.emit(state);
  }
}
