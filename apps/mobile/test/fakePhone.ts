import type { Booth, Seat } from "@booth/protocol";
import { afterEach, beforeEach, vi } from "vitest";
import { BoothTracker } from "../src/services/booth/boothTracker";
import { ClockService } from "../src/services/shoot/clockService";
import { Credentials } from "../src/services/transport/credentials";
import {
  deviceClock,
  type DeviceClock,
} from "../src/services/shoot/deviceClock";
import { Shutter, type ShutterState } from "../src/services/shoot/shutter";
import { StatusReporter } from "../src/services/shoot/statusReporter";
import { Signal } from "../src/utils/signal";

const PROBE_TIMEOUT_MS = 4000;

export function runOnFakeTime(): void {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** The app's clock and shutter on fake time, with the device and its link in the test's hands. */
export class FakePhone {
  upMs = 20;
  downMs = 20;
  isAnswered = true;
  /** How wrong the wall clock is. */
  wallErrorMs = 3_600_000;
  readonly probesSent: number[] = [];
  /** The server's time at each shot. */
  readonly shots: { kind: string; at: number }[] = [];
  readonly states: ShutterState[] = [];

  private readonly bootedAt = Date.now();
  /** Time that passed while timers stood still, and how much of it the monotonic clock saw. */
  private frozenMs = 0;
  private frozenButCountedMs = 0;
  private revision = 0;

  private readonly device: DeviceClock = {
    now: () => Date.now() - this.bootedAt + this.frozenButCountedMs,
    wallNow: () => this.serverTime + this.wallErrorMs,
    after: (ms, run) => deviceClock.after(Math.ceil(ms), run),
    at: (moment, run) => this.device.after(moment - this.device.now(), run),
  };

  readonly realtime = {
    connection: new Signal<[boolean]>(),
    isConnected: false,
    wake: vi.fn(async () => {}),
    request: vi.fn().mockResolvedValue({}),
    probe: () =>
      new Promise<number | null>((resolve) => {
        const { upMs, downMs, isAnswered } = this;
        this.probesSent.push(this.serverTime);
        if (!isAnswered)
          return void setTimeout(resolve, PROBE_TIMEOUT_MS, null);
        setTimeout(() => setTimeout(resolve, downMs, this.serverTime), upMs);
      }),
  };
  readonly booths = {
    holdsCamera: true,
    synced: new Signal(),
    reportStatus: vi.fn().mockResolvedValue({}),
  };
  readonly tracker: BoothTracker;
  readonly clock: ClockService;
  readonly status: StatusReporter;
  readonly shutter: Shutter;

  constructor() {
    const { realtime, booths, device } = this;
    const credentials = new Credentials();
    credentials.set({ token: "token", userId: "me" });
    const tracker = (this.tracker = new BoothTracker(credentials));
    const clock = (this.clock = new ClockService(realtime, tracker, device));
    this.status = new StatusReporter(realtime, booths, tracker, clock);
    this.shutter = new Shutter({
      realtime,
      booths,
      tracker,
      clock,
      device,
    });
    this.shutter.fired.on((kind) =>
      this.shots.push({ kind, at: this.serverTime }),
    );
    this.shutter.changed.on((state) => this.states.push(state));
  }

  /** Connected, and past the first burst of probes. */
  static async settled(): Promise<FakePhone> {
    const phone = new FakePhone();
    phone.setConnected(true);
    await pass(5000);
    return phone;
  }

  get serverTime(): number {
    return Date.now() + this.frozenMs;
  }

  get clockErrorMs(): number {
    return Math.abs(this.clock.serverNow() - this.serverTime);
  }

  setConnected(isConnected: boolean): void {
    this.realtime.isConnected = isConnected;
    this.realtime.connection.emit(isConnected);
    if (isConnected) this.booths.synced.emit();
  }

  /** Timers and the monotonic clock both stand still. */
  sleep(ms: number): void {
    this.frozenMs += ms;
  }

  /** Only timers stand still, as in a throttled tab. */
  throttle(ms: number): void {
    this.sleep(ms);
    this.frozenButCountedMs += ms;
  }

  /** A newer snapshot arrives, with these changes. */
  hear(change: Partial<Booth>, mySeat: Partial<Seat> = {}): void {
    const seat = { person: { id: "me" }, joinedAt: 1, cut: null, ...mySeat };
    this.tracker.accept({
      id: "booth",
      state: "waiting",
      round: 0,
      shutterAt: null,
      ...this.tracker.booth,
      ...change,
      seats: [seat],
      revision: ++this.revision,
    } as Booth);
  }

  /** A new round is announced. Returns its moment. */
  hearShutterIn(ms: number, mySeat: Partial<Seat> = {}): number {
    const shutterAt = this.serverTime + ms;
    const round = (this.tracker.booth?.round ?? 0) + 1;
    this.hear({ state: "shooting", round, shutterAt }, mySeat);
    return shutterAt;
  }
}
