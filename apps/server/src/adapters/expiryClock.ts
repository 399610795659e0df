import { systemClock, type Clock } from "./clock";

const LEAP_MS = 24 * 60 * 60 * 1000;
const BELIEVED_AFTER_MS = 60 * 60 * 1000;

/**
 * The time by which sessions and limits expire, which cannot be undone. It believes a leap of the
 * date only once that has lasted an hour, since a wrong date is usually put right sooner.
 */
export class ExpiryClock implements Clock {
  private leap: { from: number; at: number } | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly monotonic: Clock = systemClock,
  ) {}

  now(): number {
    const { leap, clock, monotonic } = this;
    const elapsed = leap ? monotonic.now() - leap.at : Infinity;
    if (!leap || elapsed > BELIEVED_AFTER_MS) return clock.now();
    return Math.min(clock.now(), leap.from + elapsed);
  }

  /** The clock has just gone from that moment to its present one, by a jump or a restart. */
  noticeGap(from: number): void {
    if (this.clock.now() - from <= LEAP_MS) return;
    this.leap = { from: Math.min(from, this.now()), at: this.monotonic.now() };
  }
}
