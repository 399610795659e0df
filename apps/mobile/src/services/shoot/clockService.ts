import {
  addProbe,
  estimateClock,
  fitsProbe,
  localTime,
  remoteTime,
  roundTripOf,
  type ClockEstimate,
  type ClockProbe,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { BoothTracker } from "../booth/boothTracker";
import type { Cancel, DeviceClock } from "./deviceClock";
import type { Realtime } from "../transport/realtime";

/** Probes any closer queue behind each other and tell nothing new. */
const FAST_PACE_MS = 100;
const WAITING_PACE_MS = 5000;
const BURST_MS = 3000;
/** It takes this many fresh probes to beat an estimate from before a reconnect. */
const PROBES_TO_REPLACE = 15;
/** The wall clock gaining this much at once means sleep, or that someone set it. */
const SLEEP_MS = 250;

type Link = Pick<Realtime, "connection" | "isConnected" | "probe" | "wake">;

/** Follows the server's clock, by probes over the socket. */
export class ClockService {
  /** Emits with each answer, after the estimate has taken it in. */
  readonly probed = new Signal<[ClockProbe]>();
  /** Emits as each probe leaves. */
  readonly asked = new Signal();
  private probes: ClockProbe[] = [];
  private estimate: ClockEstimate | null = null;
  /** The estimate rests on probes that have been discarded. */
  private isInherited = false;
  private mayHaveSlept = false;
  private wallLead: number;
  /** Counts fresh starts, so that an answer from before one is ignored. */
  private era = 0;
  private burstUntil = -Infinity;
  private lastSentAt = -Infinity;
  private cancelProbe: Cancel | undefined;

  constructor(
    private readonly link: Link,
    private readonly tracker: Pick<BoothTracker, "booth" | "changed">,
    private readonly device: DeviceClock,
  ) {
    this.wallLead = device.wallNow() - device.now();
    link.connection.on(() => this.resync());
    tracker.changed.on(() => this.schedule());
  }

  /** The device's wall clock stands in until the first probe is back. */
  serverNow(): number {
    const { estimate, device } = this;
    return estimate ? remoteTime(estimate, device.now()) : device.wallNow();
  }

  /** When a moment of the server's falls on the device's monotonic clock. Null before any probe. */
  localMoment(serverMoment: number): number | null {
    return this.estimate && localTime(this.estimate, serverMoment);
  }

  /** Infinity before any probe. */
  get quickestRoundTripMs(): number {
    return Math.min(...this.probes.map(roundTripOf));
  }

  /** False from a possible sleep, which the monotonic clock may have missed, to the next answer. */
  isTrusted(): boolean {
    this.noticeSleep();
    return !this.mayHaveSlept;
  }

  /** Discards the probes and gathers new ones. The last estimate serves until they beat it. */
  resync(): void {
    this.era += 1;
    this.probes = [];
    this.isInherited = this.estimate !== null;
    this.burstUntil = this.device.now() + BURST_MS;
    this.schedule();
  }

  /** The time between probes, as things stand. */
  private pace(): number {
    const { booth } = this.tracker;
    if (this.device.now() < this.burstUntil) return FAST_PACE_MS;
    if (booth?.state === "waiting") return WAITING_PACE_MS;
    const isShutterAhead =
      booth?.state === "shooting" &&
      this.serverNow() < (booth.shutterAt ?? Infinity);
    return isShutterAhead ? FAST_PACE_MS : Infinity;
  }

  private schedule(): void {
    this.cancelProbe?.();
    if (!this.link.isConnected) return;
    const pace = this.pace();
    if (pace === Infinity) return;
    const wait = this.lastSentAt + pace - this.device.now();
    if (wait <= 0) void this.probe();
    else this.cancelProbe = this.device.after(wait, () => this.schedule());
  }

  private async probe(): Promise<void> {
    const { device, link } = this;
    this.lastSentAt = device.now();
    this.noticeSleep();
    this.schedule();

    const { era } = this;
    const sentAt = device.now();
    const answer = link.probe();
    // Later, so that no listener's work holds the probe back.
    device.after(0, () => this.asked.emit());
    const remoteAt = await answer;
    const receivedAt = device.now();
    this.noticeSleep();
    if (era !== this.era) return;

    if (remoteAt !== null) {
      this.accept({ sentAt, remoteAt, receivedAt });
    } else {
      // The probes behind this one are stuck too, and one look at the link is enough.
      this.era += 1;
      await link.wake();
    }
  }

  private accept(probe: ClockProbe): void {
    this.probes = addProbe(this.probes, probe);
    this.isInherited &&=
      !this.mayHaveSlept &&
      this.probes.length < PROBES_TO_REPLACE &&
      this.estimate !== null &&
      fitsProbe(this.estimate, probe);
    if (!this.isInherited) this.estimate = estimateClock(this.probes);
    this.mayHaveSlept = false;
    this.probed.emit(probe);
  }

  private noticeSleep(): void {
    const wallLead = this.device.wallNow() - this.device.now();
    const gained = wallLead - this.wallLead;
    this.wallLead = wallLead;
    if (gained < SLEEP_MS) return;
    this.mayHaveSlept = true;
    this.resync();
  }
}
