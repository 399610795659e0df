import {
  addProbe,
  estimateClock,
  remoteTime,
  roundTripAt,
  type ClockProbe,
} from "@booth/protocol";
import { systemClock, type Clock } from "./clock";

const BURST = 12;
/** For each call of `creep`, which comes once a second. Phones follow such a pace as drift. */
const MAX_CREEP_MS = 0.2;
const FAR_OFF_MS = 100;

/** A monotonic clock that keeps to a reference, with the estimator that phones use to keep to it. */
export class FollowingClock implements Clock {
  private probes: ClockProbe[] = [];
  private offset = 0;

  constructor(
    private readonly readReference: () => Promise<number>,
    private readonly local: Clock = systemClock,
  ) {}

  now(): number {
    return this.local.now() + this.offset;
  }

  /** Moves a little towards the reference. False if it is too far off for that to do. */
  async creep(): Promise<boolean> {
    await this.probe();
    const error = this.error();
    this.offset += Math.max(-MAX_CREEP_MS, Math.min(MAX_CREEP_MS, error));
    return Math.abs(error) <= FAR_OFF_MS + roundTripAt(this.probes, 0);
  }

  /** Takes the reference's time at once. */
  async jump(): Promise<void> {
    for (let count = 0; count < BURST; count += 1) await this.probe();
    this.offset += this.error();
  }

  private async probe(): Promise<void> {
    const sentAt = this.local.now();
    const remoteAt = await this.readReference();
    const receivedAt = this.local.now();
    this.probes = addProbe(this.probes, { sentAt, remoteAt, receivedAt });
  }

  private error(): number {
    const estimate = estimateClock(this.probes);
    const local = this.local.now();
    return estimate ? remoteTime(estimate, local) - local - this.offset : 0;
  }
}
