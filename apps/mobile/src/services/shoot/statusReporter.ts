import type { CommandRequest } from "@booth/protocol";
import { isShallowEqual } from "../../utils/isShallowEqual";
import type { BoothService } from "../booth/boothService";
import type { BoothTracker } from "../booth/boothTracker";
import type { ClockService } from "./clockService";
import type { Realtime } from "../transport/realtime";

type SeatStatus = Omit<CommandRequest<"seat:status">, "boothId">;

const AT_FIRST: SeatStatus = {
  ready: false,
  attention: "booth",
  progress: "posing",
};

/** Keeps the server told of my seat's status, which it forgets with each connection. */
export class StatusReporter {
  private status: SeatStatus | null = null;
  private told: SeatStatus | null = null;

  constructor(
    private readonly realtime: Pick<Realtime, "isConnected">,
    private readonly booths: Pick<BoothService, "reportStatus" | "synced">,
    private readonly tracker: Pick<BoothTracker, "booth" | "changed">,
    clock: Pick<ClockService, "probed">,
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
    const status = { ...AT_FIRST, ...this.status, ...change };
    if (!this.status || !isShallowEqual(status, this.status))
      this.status = status;
    this.report();
  }

  private report(): void {
    const { status } = this;
    const state = this.tracker.booth?.state;
    if (!status || status === this.told || !this.realtime.isConnected) return;
    if (state !== "waiting" && state !== "shooting") return;

    this.told = status;
    this.booths.reportStatus(status).catch(() => {
      // The next probe, change or reconnect tries again.
      if (this.told === status) this.told = null;
    });
  }
}
