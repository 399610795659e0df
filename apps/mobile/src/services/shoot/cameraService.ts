import { Refusal } from "@booth/protocol";
import type { CameraDriver, CameraState } from "../../types/camera";
import type { Photo } from "../../types/takes";
import { showsPreview } from "../../utils/words/cameraWords";
import { Signal } from "../../utils/signal";

/** Shorter than the countdown's wait for a camera, so the seat turns to the library in time. */
const START_LIMIT_MS = 12_000;
/** Android can need 2.5 s. */
const TAKE_LIMIT_MS = 8000;

/** Keeps one camera warm, and makes sure that a press of the shutter ends in one picture or none. */
export class CameraService<Preview> {
  state: CameraState = "off";
  /** From the shutter until the picture is there. */
  isTaking = false;
  /** The first part of that, while the frame of the moment is still on its way. */
  isAwaitingFrame = false;
  /** Counts openings, so that each gets a preview of its own and late answers are dropped. */
  opening = 0;
  readonly changed = new Signal();
  readonly taken = new Signal<[Photo]>();
  readonly failed = new Signal<[Refusal]>();
  private startTimer: ReturnType<typeof setTimeout> | undefined;
  private shots = 0;
  private isOpening = false;
  private wasAllowed = false;
  private isMuted = false;

  constructor(private readonly driver: CameraDriver<Preview>) {}

  /** Starts the camera. Without `mayAsk`, only if that shows no prompt. */
  async open({ mayAsk }: { mayAsk: boolean }): Promise<void> {
    // Asking again is what wins a camera back from another tab.
    const isRetry = mayAsk && this.state === "muted";
    if (this.isOpening || (showsPreview(this.state) && !isRetry)) return;
    this.isOpening = true;
    const opening = (this.opening += 1);
    const report = (state: CameraState) => {
      if (opening === this.opening) this.show(state);
    };

    try {
      const permission = await this.driver.permission();
      if (opening !== this.opening) return;
      // Some browsers never admit to a permission that they have given.
      const isResuming = permission === "unasked" && this.wasAllowed;
      if (permission === "granted") this.limitStart();
      else if (permission === "insecure") return report(permission);
      else if (mayAsk || isResuming) report("asking");
      // A refusal stands until the person asks or the next booth does, though the system would ask again.
      else return report(this.state === "denied" ? "denied" : permission);
      this.isMuted = false;
      report(await this.driver.start(report, this.reportMuted));
    } catch {
      report("busy");
    }
  }

  close(): void {
    if (this.state === "off" && !this.isOpening) return;
    this.opening += 1;
    this.show("off");
  }

  /** Lets go of a running camera, and leaves a prompt or a problem as it is. */
  pause(): void {
    if (showsPreview(this.state)) this.close();
  }

  /** Says whether there is another camera to switch to. Returns how to stop. */
  watchChoice(onChange: (hasSeveral: boolean) => void) {
    return this.driver.choice?.watch(onChange);
  }

  async switchToNext(): Promise<void> {
    await this.driver.choice?.chooseNext();
    if (this.state === "off") return;
    this.close();
    await this.open({ mayAsk: true });
  }

  readonly setPreview = (preview: Preview | null) => this.driver.show(preview);

  /** A preview can say so more than once. */
  readonly reportLive = () => {
    if (this.state === "starting") this.showRunning();
  };

  readonly reportMuted = (isMuted: boolean) => {
    this.isMuted = isMuted;
    if (this.state === "live" || this.state === "muted") this.showRunning();
  };

  readonly reportFailure = () => {
    if (showsPreview(this.state)) this.show("busy");
  };

  /** Call it straight from the shutter: the camera hears of it before any listener does. */
  shoot(moment = performance.now()): void {
    if (this.state !== "live") return;
    const picture = this.takeAt(moment);
    const shot = (this.shots += 1);
    const settle = (photo: Photo | null) => {
      clearTimeout(timer);
      if (shot !== this.shots || !this.isTaking) return;
      this.isTaking = false;
      if (photo) this.taken.emit(photo);
      this.changed.emit();
      if (!photo) this.recover();
    };
    const timer = setTimeout(() => settle(null), TAKE_LIMIT_MS);
    picture.then(settle, () => settle(null));
    this.isTaking = true;
    this.changed.emit();
  }

  private async takeAt(moment: number): Promise<Photo> {
    const { driver } = this;
    if (!driver.reach) return driver.take();
    this.isAwaitingFrame = true;
    await driver.reach(moment);
    this.isAwaitingFrame = false;
    const picture = driver.take();
    this.changed.emit();
    return picture;
  }

  /** A camera that failed once is started anew before the next go. */
  private recover(): void {
    if (this.state === "off") return;
    this.failed.emit(new Refusal("camera_failed"));
    this.close();
    void this.open({ mayAsk: false });
  }

  private showRunning(): void {
    this.show(this.isMuted ? "muted" : "live");
  }

  private limitStart(): void {
    clearTimeout(this.startTimer);
    this.startTimer = setTimeout(() => {
      this.opening += 1;
      this.show("busy");
    }, START_LIMIT_MS);
  }

  private show(state: CameraState): void {
    clearTimeout(this.startTimer);
    if (state === "starting") this.limitStart();
    if (state !== "asking" && !showsPreview(state)) this.driver.stop();
    this.isOpening = state === "asking";
    this.wasAllowed =
      state === "starting" || (this.wasAllowed && state !== "denied");
    this.state = state;
    this.changed.emit();
  }
}
