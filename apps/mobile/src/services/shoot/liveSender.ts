import type { LiveFrame } from "@booth/protocol";
import type { FrameSource } from "../../types/live";
import type { PictureTake } from "../../types/takes";
import { Signal } from "../../utils/signal";
import type { LiveSocket } from "../transport/liveSocket";

/** The pace of clock probes before a shutter, so that one frame can follow each. */
const FRAME_MS = 100;
const PROBE_GRACE_MS = 15;
const SIDE = { most: 240, least: 160, step: 16 };
/** Frames shrink above the first figure, and grow again below the second. */
const BYTES = [6800, 5800] as const;
const COST_MS = [40, 25] as const;

/** What the friends should see: the camera, my shot, whatever they saw last, or nothing. */
export type Scene = "camera" | { still: PictureTake } | "held" | null;

/** Sends my frames over one socket, as often and as large as its link allows. */
export class LiveSender {
  /** The server holds a frame of mine. */
  isSeen = false;
  readonly changed = new Signal();
  private side = SIDE.least;
  private isBusy = false;
  private sentStill: Uint8Array | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly socket: LiveSocket,
    private readonly userId: string,
    private readonly source: FrameSource,
    private readonly scene: () => Scene,
  ) {
    this.tickIn(FRAME_MS);
  }

  /** A frame that leaves right behind a clock probe is out of the way before the next. */
  followProbe(): void {
    this.tickIn(FRAME_MS + PROBE_GRACE_MS);
    this.tick();
  }

  /** Acts at once on a scene that is no moving picture. */
  update(): void {
    const scene = this.scene();
    if (scene === null) this.hide();
    else if (typeof scene === "object" && scene.still.bytes !== this.sentStill)
      void this.send("still", scene.still);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private tickIn(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      // On a fixed beat, a pause just over one would halve the rate.
      this.tickIn(Math.max(FRAME_MS, this.socket.pauseMs ?? 0));
      this.tick();
    }, ms);
  }

  private tick(): void {
    if (this.scene() !== "camera") return this.update();
    if (this.socket.hasRoomWithin(PROBE_GRACE_MS)) void this.send("moving");
  }

  private async send(
    kind: LiveFrame["kind"],
    still?: PictureTake,
  ): Promise<void> {
    const { socket, source, userId } = this;
    if (this.isBusy || !socket.isReady) return;
    this.isBusy = true;
    const jpeg = await (
      still ? source.shrink(still, SIDE.most) : source.grab(this.side)
    ).catch(() => null);
    this.isBusy = false;
    if (this.isStopped) return;

    // The person may have pressed "Hide me" meanwhile.
    if (!jpeg || this.scene() === null) {
      this.hide();
    } else {
      socket.send({ kind, userId, jpeg });
      this.setSeen(true);
      if (!still) this.resize(jpeg.length);
    }
    if (this.scene() !== null) this.sentStill = still?.bytes ?? null;
  }

  private hide(): void {
    this.sentStill = null;
    if (this.isSeen) this.socket.hide(this.userId);
    this.setSeen(false);
  }

  private resize(bytes: number): void {
    const { costMs } = this.socket;
    if (bytes > BYTES[0] || costMs > COST_MS[0])
      this.side = Math.max(SIDE.least, this.side - SIDE.step);
    else if (bytes < BYTES[1] && costMs < COST_MS[1])
      this.side = Math.min(SIDE.most, this.side + SIDE.step);
  }

  private setSeen(isSeen: boolean): void {
    if (isSeen === this.isSeen) return;
    this.isSeen = isSeen;
    this.changed.emit();
  }
}
