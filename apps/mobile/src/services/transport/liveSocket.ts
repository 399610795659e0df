import {
  decodeLive,
  encodeLive,
  LIVE_PATH,
  LIVE_PROTOCOL,
  Pacer,
  type LiveFrame,
  type LiveMessage,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";

const LINK_SHARE = 0.4;
const PING_MS = 1000;

export interface LiveAddress {
  baseUrl: string;
  boothId: string;
  deviceId: string;
  token: string;
}

/** One connection for live frames, which knows how many the link can take. */
export class LiveSocket {
  readonly received = new Signal<[LiveMessage]>();
  /** The server has answered for the first time, so frames may leave. */
  readonly ready = new Signal();
  readonly closed = new Signal();
  /** What the server asks for between frames. Null until it has answered a ping. */
  pauseMs: number | null = null;
  private readonly socket: WebSocket;
  private readonly pacer = new Pacer(LINK_SHARE, 1);
  private pinging: ReturnType<typeof setInterval> | undefined;
  private sentAt = -Infinity;

  constructor(
    Socket: typeof WebSocket,
    { baseUrl, boothId, deviceId, token }: LiveAddress,
    private readonly roundTripMs: () => number,
  ) {
    const url = `${baseUrl.replace(/^http/, "ws")}${LIVE_PATH}?booth=${boothId}&device=${deviceId}`;
    const socket = (this.socket = new Socket(url, [LIVE_PROTOCOL, token]));
    socket.binaryType = "arraybuffer";
    socket.onopen = () => {
      this.pinging = setInterval(() => this.ping(), PING_MS);
      this.ping();
    };
    socket.onmessage = ({ data }) => this.receive(data);
    socket.onerror = socket.onclose = () => this.fail();
  }

  get costMs(): number {
    return this.pacer.costMs;
  }

  get isReady(): boolean {
    return this.pauseMs !== null;
  }

  /** Whether a moving frame may leave within this time. */
  hasRoomWithin(ms: number): boolean {
    const now = performance.now();
    const pausedMs = this.sentAt + (this.pauseMs ?? Infinity) - now;
    return Math.max(pausedMs, this.pacer.waitMs(now)) <= ms;
  }

  send(frame: LiveFrame): void {
    this.sentAt = performance.now();
    this.write(frame);
    if (this.pacer.noteFrame(this.sentAt)) this.writePing();
  }

  hide(userId: string): void {
    this.write({ kind: "hidden", userId });
  }

  setAudience(userIds: string[]): void {
    this.write({ kind: "audience", userIds });
  }

  close(): void {
    const { socket } = this;
    clearInterval(this.pinging);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.onerror = () => undefined;
    socket.close();
  }

  private write(message: LiveMessage): void {
    this.socket.send(encodeLive(message));
  }

  private writePing(): void {
    this.pacer.noteRoundTrip(this.roundTripMs());
    this.write({ kind: "ping", ms: this.pacer.roundTripMs });
  }

  private ping(): void {
    const now = performance.now();
    if (this.pacer.isSilent(now)) return this.fail();
    if (this.pacer.notePing(now)) this.writePing();
  }

  private receive(data: unknown): void {
    const message = decodeLive(new Uint8Array(data as ArrayBuffer));
    if (message?.kind === "pong") {
      this.pacer.noteAnswer(performance.now());
      const wasReady = this.isReady;
      this.pauseMs = message.ms;
      if (!wasReady) this.ready.emit();
    }
    if (message) this.received.emit(message);
  }

  private fail(): void {
    this.close();
    this.closed.emit();
  }
}
