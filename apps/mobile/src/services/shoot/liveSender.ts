import type { FrameSource } from "../../types/live";
import type { PictureTake } from "../../types/takes";
import type { LiveSocket } from "../transport/liveSocket";

/** The pace of clock probes before a shutter, so that one frame can follow each. */
const FRAME_MS = 100;
const PROBE_GRACE_MS = 15;
/** A frozen frame is sent again this often, so that the friends' tiles do not go stale. */
const REPEAT_MS = 800;
const SIDE = { most: 240, least: 160, step: 16 };
/** Frames shrink above the first figure, and grow again below the second. */
const BYTES = [6800, 5800] as const;
const COST_MS = [40, 25] as const;

export interface Shot {
  picture: PictureTake;
  /** The friends who were there when it was shot. */
  viewerIds: string[];
}

/** What to send: the camera, its last frame again, my shot, nothing new, or word to hide me. */
export type Scene = "camera" | "frozen" | Shot | "held" | null;

/** Sends my frames over one socket, as often and as large as its link allows. */
export class LiveSender {
  /** The server holds a frame of mine. */
  private isShown = false;
  private side = SIDE.least;
  /** Infinity during a grab. */
  private mayGrabAt = 0;
  private lastFrame: { jpeg: Uint8Array; sentAt: number } | null = null;
  /** The shot that has been sent, or is about to be. */
  private shotBytes: Uint8Array | null = null;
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
    else if (typeof scene === "object") void this.sendShot(scene);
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
    const scene = this.scene();
    if (scene !== "camera" && scene !== "frozen") return this.update();
    if (!this.socket.hasRoomWithin(PROBE_GRACE_MS)) return;
    const { lastFrame } = this;
    const now = performance.now();
    if (scene === "camera" && now >= this.mayGrabAt) void this.sendFrame();
    if (scene === "frozen" && lastFrame && now - lastFrame.sentAt >= REPEAT_MS)
      this.send("moving", lastFrame.jpeg);
  }

  private async sendFrame(): Promise<void> {
    this.mayGrabAt = Infinity;
    const jpeg = await this.source.grab(this.side).catch(() => null);
    this.mayGrabAt = performance.now() + (this.source.restMs ?? 0);
    // The person may have pressed "Hide me" meanwhile.
    if (this.isStopped || this.scene() !== "camera") return;
    if (!jpeg) return this.hide();
    this.shotBytes = null;
    this.send("moving", jpeg);
    this.resize(jpeg.length);
  }

  private async sendShot({ picture, viewerIds }: Shot): Promise<void> {
    if (picture.bytes === this.shotBytes || !this.socket.isReady) return;
    this.shotBytes = picture.bytes;
    const jpeg = await this.source.shrink(picture, SIDE.most).catch(() => null);
    if (this.isStopped || picture.bytes !== this.shotBytes) return;
    if (!jpeg) return this.socket.hide(this.userId);
    this.socket.setAudience(viewerIds);
    this.send("still", jpeg);
  }

  private send(kind: "moving" | "still", jpeg: Uint8Array): void {
    this.socket.send({ kind, userId: this.userId, jpeg });
    this.isShown = true;
    this.lastFrame =
      kind === "moving" ? { jpeg, sentAt: performance.now() } : null;
  }

  private hide(): void {
    this.shotBytes = this.lastFrame = null;
    if (this.isShown) this.socket.hide(this.userId);
    this.isShown = false;
  }

  private resize(bytes: number): void {
    const { costMs } = this.socket;
    if (bytes > BYTES[0] || costMs > COST_MS[0])
      this.side = Math.max(SIDE.least, this.side - SIDE.step);
    else if (bytes < BYTES[1] && costMs < COST_MS[1])
      this.side = Math.min(SIDE.most, this.side + SIDE.step);
  }
}
