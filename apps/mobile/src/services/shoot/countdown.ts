import { COUNTDOWN_MS } from "@booth/protocol";
import type { Cancel, DeviceClock } from "./deviceClock";

const SECOND = 1000;
/** A shot with less warning than this, or later than that, would be a surprise. */
const LEAST_WARNING_MS = 300;
const MOST_LATENESS_MS = 500;

export type Digit = 3 | 2 | 1;
const DIGITS: Digit[] = [1, 2, 3];

export interface CountdownListener {
  onDigit(): void;
  /** Called once. A fair zero is on time, and followed a digit that there was time to see. */
  onZero(moment: number, isFair: boolean): void;
}

/** A 3-2-1 towards a moment on the device's monotonic clock, which may move on the way. */
export class Countdown {
  /** Null until the 3 is due. */
  digit: Digit | null = null;
  private warnedAt = Infinity;
  private cancelTimer: Cancel | undefined;

  constructor(
    private readonly device: DeviceClock,
    private readonly listener: CountdownListener,
  ) {}

  aim(moment: number): void {
    const { device } = this;
    this.cancel();
    const left = moment - device.now();
    if (left <= 0) return this.finish(moment);

    const due = DIGITS.find((digit) => left <= digit * SECOND) ?? null;
    const untilNext = left - (due ? (due - 1) * SECOND : COUNTDOWN_MS);
    this.cancelTimer =
      due === 1
        ? device.at(moment, () => this.finish(moment))
        : device.after(untilNext, () => this.aim(moment));

    // A moment that moves back across a second must not repeat a digit.
    if (due === null || due >= (this.digit ?? Infinity)) return;
    if (this.digit === null) this.warnAgain();
    this.digit = due;
    this.listener.onDigit();
  }

  /** For when the person may not have seen the digits so far. */
  warnAgain(): void {
    this.warnedAt = this.device.now();
  }

  cancel(): void {
    this.cancelTimer?.();
  }

  private finish(moment: number): void {
    const now = this.device.now();
    this.listener.onZero(
      moment,
      this.digit !== null &&
        now - this.warnedAt >= LEAST_WARNING_MS &&
        now - moment <= MOST_LATENESS_MS,
    );
  }
}
