import { siteApi } from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { Http } from "./http";
import type { Realtime } from "./realtime";

const ASK_TIMEOUT_MS = 2000;
const ASK_AGAIN_MS = 5000;

/**
 * Online means that our server answers. A device that says it has no network is only a reason to
 * ask: a laptop with no internet says so too, and still reaches a server on its own network.
 */
export class Connectivity {
  readonly changed = new Signal();
  private hasNetwork = true;
  private isAnswering = true;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly http: Http,
    private readonly realtime: Realtime,
  ) {
    realtime.connection.on((isConnected) => {
      if (isConnected && !this.isAnswering) void this.ask();
      this.changed.emit();
    });
  }

  get isOnline(): boolean {
    return this.isAnswering && !this.realtime.isLost;
  }

  /** What the device says of its network. */
  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    void this.realtime.wake();
    void this.ask();
  }

  private async ask(): Promise<void> {
    const hasAnswered =
      this.hasNetwork ||
      (await this.http
        .call(siteApi.site, {}, { timeoutMs: ASK_TIMEOUT_MS })
        .then(
          () => true,
          () => false,
        ));
    this.isAnswering = hasAnswered || this.hasNetwork;
    this.changed.emit();
    clearTimeout(this.timer);
    if (!this.isAnswering)
      this.timer = setTimeout(() => void this.ask(), ASK_AGAIN_MS);
  }
}
