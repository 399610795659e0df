import { REACTIONS_A_MINUTE } from "@booth/protocol";
import type { Dependencies } from "../dependencies";

const MINUTE_MS = 60 * 1000;
/** A flood from this many sources starts the minute again, instead of taking more memory. */
const MAX_SOURCES = 200_000;

/** Limits that protect this instance's memory and time, so it counts them for itself. */
export class LimitService {
  private readonly counts = new Map<string, number>();
  private minuteEndsAt = 0;

  constructor(private readonly deps: Dependencies) {}

  private get limits() {
    return this.deps.settings.limits;
  }

  admitAddress(address: string): boolean {
    return this.count(address) <= this.limits.requestsAMinuteForAddress;
  }

  admitAccount(userId: string): boolean {
    return this.count(userId) <= this.limits.requestsAMinuteForAccount;
  }

  admitReaction(userId: string): boolean {
    return this.count(`reactions of ${userId}`) <= REACTIONS_A_MINUTE;
  }

  admitLiveSocket(userId: string): boolean {
    return (
      this.count(`live sockets of ${userId}`) <=
      this.limits.liveSocketsAMinuteForAccount
    );
  }

  admitEvent(connectionId: string): boolean {
    return this.count(connectionId) <= this.limits.eventsAMinuteForConnection;
  }

  admitAppError(address: string): boolean {
    const { appErrorsAMinuteForAddress, appErrorsAMinute } = this.limits;
    return (
      this.count(`errors:${address}`) <= appErrorsAMinuteForAddress &&
      this.count("errors") <= appErrorsAMinute
    );
  }

  private count(source: string): number {
    const now = this.deps.clock.now();
    const hasMinuteEnded =
      now >= this.minuteEndsAt || now < this.minuteEndsAt - MINUTE_MS;
    if (hasMinuteEnded || this.counts.size >= MAX_SOURCES) {
      this.counts.clear();
      this.minuteEndsAt = now + MINUTE_MS;
    }
    const count = (this.counts.get(source) ?? 0) + 1;
    this.counts.set(source, count);
    return count;
  }
}
