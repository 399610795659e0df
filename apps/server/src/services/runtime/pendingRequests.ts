import { EventEmitter, once } from "node:events";

/** Counts the requests and commands that a stop should wait for. */
export class PendingRequests {
  isStopping = false;
  private count = 0;
  private readonly events = new EventEmitter();

  begin(): void {
    this.count += 1;
  }

  readonly end = (): void => {
    this.count -= 1;
    if (this.count === 0) this.events.emit("idle");
  };

  /** Resolves when nothing is left, or when the time is up. */
  async stop(withinMs: number): Promise<void> {
    this.isStopping = true;
    if (this.count === 0) return;
    const signal = AbortSignal.timeout(withinMs);
    await once(this.events, "idle", { signal }).catch(() => undefined);
  }
}
