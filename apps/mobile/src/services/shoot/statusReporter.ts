import type { SeatProgress } from "@booth/protocol";
import type { BoothService } from "../booth/boothService";
import type { BoothTracker } from "../booth/boothTracker";
import type { ClockService } from "./clockService";
import type { Realtime } from "../transport/realtime";

/** A waiting seat tells the server again once its link has changed by this much. */
const ROUND_TRIP_CHANGE_MS = 250;

export interface SeatStatus {
  /** The camera is up, or the library is on offer in its place. */
  ready: boolean;
  progress: SeatProgress;
}

/** Keeps the server told of my seat's status, which it forgets with each connection. */
export class StatusReporter {
  private status: SeatStatus | null = null;
  private told: (SeatStatus & { roundTripMs: number }) | null = null;

  constructor(
    private readonly realtime: Pick<Realtime, "isConnected">,
    private readonly booths: Pick<BoothService, "reportStatus" | "synced">,
    private readonly tracker: Pick<BoothTracker, "booth" | "changed">,
    private readonly clock: ClockService,
  ) {
    booths.synced.on(() => {
      this.told = null;
      this.report();
    });
    tracker.changed.on((booth, previous) => {
      if (booth?.id === previous?.id) return;
      if (previous) this.status = null;
      this.told = null;
      this.report();
    });
    clock.probed.on(() => this.report());
  }

  set(change: Partial<SeatStatus>): void {
    this.status = {
      ready: change.ready ?? this.status?.ready ?? false,
      progress: change.progress ?? this.status?.progress ?? "posing",
    };
    this.report();
  }

  private report(): void {
    const { status, told } = this;
    const state = this.tracker.booth?.state;
    if (!status || !this.realtime.isConnected) return;
    if (state !== "waiting" && state !== "shooting") return;

    const roundTripMs = Math.round(this.clock.slowRoundTripMs);
    const isKnown =
      told?.ready === status.ready &&
      told.progress === status.progress &&
      (state === "shooting" ||
        Math.abs(roundTripMs - told.roundTripMs) < ROUND_TRIP_CHANGE_MS);
    if (isKnown) return;

    const telling = { ...status, roundTripMs };
    this.told = telling;
    this.booths.reportStatus(telling).catch(() => {
      // The next probe, change or reconnect tries again.
      if (this.told === telling) this.told = null;
    });
  }
}
