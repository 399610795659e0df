import { encodeLive, Pacer, SEAT_COUNT } from "@booth/protocol";
import type { WebSocket } from "ws";

/** Less than on the way up, where a frame can be timed to miss the probes. */
const LINK_SHARE = 0.3;

/** The leg from the server to one device. It holds the newest frame of each other seat, and no more. */
export class Viewer {
  private readonly pacer = new Pacer(LINK_SHARE, SEAT_COUNT - 1);
  /** By sender, the one who has waited longest first. */
  private readonly waiting = new Map<string, Uint8Array>();
  private readonly shownIds = new Set<string>();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly socket: WebSocket) {
    socket.on("pong", () => {
      this.pacer.noteAnswer(performance.now());
      this.flush();
    });
    socket.on("close", () => clearTimeout(this.timer));
    this.ping();
  }

  show(senderId: string, frame: Uint8Array): void {
    this.waiting.set(senderId, frame);
    this.flush();
  }

  /** Never waits for its turn. */
  hide(senderId: string): void {
    this.waiting.delete(senderId);
    if (this.shownIds.delete(senderId))
      this.socket.send(encodeLive({ kind: "hidden", userId: senderId }));
  }

  answer(roundTripMs: number, pauseMs: number): void {
    this.pacer.noteRoundTrip(roundTripMs);
    this.socket.send(encodeLive({ kind: "pong", ms: pauseMs }));
  }

  /** Call it every second. It also ends a device that has stopped reading. */
  ping(): void {
    const now = performance.now();
    if (this.pacer.isSilent(now)) this.socket.terminate();
    if (this.pacer.notePing(now)) this.socket.ping();
  }

  private flush(): void {
    const { pacer, socket } = this;
    for (const [senderId, frame] of this.waiting) {
      const now = performance.now();
      // A device can answer pings that it never read, so the socket's own queue counts too.
      const waitMs = socket.bufferedAmount > 0 ? Infinity : pacer.waitMs(now);
      if (waitMs === Infinity) return;
      if (waitMs > 0) return this.flushAfter(waitMs);

      this.waiting.delete(senderId);
      this.shownIds.add(senderId);
      socket.send(frame);
      if (pacer.noteFrame(now)) socket.ping();
    }
  }

  private flushAfter(ms: number): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.flush();
    }, ms);
  }
}
