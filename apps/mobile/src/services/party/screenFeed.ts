import {
  isRefusal,
  partyApi,
  SCREEN_POLL_MS,
  type PartyScreen,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";
import { Answers } from "../transport/answers";
import { Credentials } from "../transport/credentials";
import { Http } from "../transport/http";

const TIMEOUT_MS = 5000;
const RETRY_MS = 2000;

export interface ScreenState {
  /** Only `revoked` is final. */
  status: "loading" | "live" | "offline" | "revoked";
  /** While offline it has no strips, since any of them may have been made private. */
  screen: PartyScreen | null;
}

/**
 * What a party's screen shows, with its link's secret in place of a session. Each answer is the
 * whole screen, so nothing builds up over a night, and nothing is missed during an outage.
 */
export class ScreenFeed {
  /** The same object until something differs. */
  state: ScreenState = { status: "loading", screen: null };
  readonly changed = new Signal<[ScreenState]>();
  readonly answers = new Answers();
  private readonly http: Http;

  constructor(baseUrl: string, secret: string) {
    const credentials = new Credentials();
    // A damaged link may hold what no header can.
    credentials.token = encodeURIComponent(secret);
    this.http = new Http(baseUrl, credentials, this.answers);
  }

  /** Returns how to stop. */
  start(): () => void {
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const poll = async () => {
      const state = await this.read();
      if (isStopped) return;
      if (state.status !== "revoked")
        timer = setTimeout(
          () => void poll(),
          state.status === "live" ? SCREEN_POLL_MS : RETRY_MS,
        );
      if (JSON.stringify(state) === JSON.stringify(this.state)) return;
      this.state = state;
      this.changed.emit(state);
    };
    void poll();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }

  /** A strip's print. */
  download(path: string): Promise<Uint8Array> {
    return this.http.download(path);
  }

  private async read(): Promise<ScreenState> {
    try {
      const screen = await this.http.call(
        partyApi.screen,
        {},
        { timeoutMs: TIMEOUT_MS },
      );
      return { status: "live", screen };
    } catch (error) {
      if (isRefusal(error, "screen_revoked"))
        return { status: "revoked", screen: null };
      const { screen } = this.state;
      return { status: "offline", screen: screen && { ...screen, strips: [] } };
    }
  }
}
