/** Past this, a camera has stopped giving frames, and the best so far has to do. */
const LONGEST_LAG_MS = 600;
/** Frames further from the moment than this have a nearer one behind them. */
const NEAR_MS = 50;

/**
 * Follows when a video's frames were captured, by `performance.now()`. A camera hands a frame over
 * late, so the one on show at a moment is not the picture of that moment.
 */
export class FrameTimes {
  /** Undefined where frames carry no time. */
  private shownAt: number | undefined;
  private onFrame: (() => void) | undefined;
  private isStopped = false;

  constructor(private readonly video: HTMLVideoElement) {
    this.follow();
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Calls `keep` for the frame on show, and again for each that turns out nearer the moment. */
  keepNearest(moment: number, keep: () => void): Promise<void> {
    const offset = () => (this.shownAt ?? Infinity) - moment;
    keep();
    let nearest = Math.abs(offset());
    // A frame with no time, or one too old to be believed, is taken as it is.
    if (offset() >= 0 || nearest > LONGEST_LAG_MS) return Promise.resolve();

    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        this.onFrame = undefined;
        resolve();
      };
      const timer = setTimeout(finish, LONGEST_LAG_MS);
      this.onFrame = () => {
        if (offset() > -NEAR_MS && Math.abs(offset()) < nearest) {
          nearest = Math.abs(offset());
          keep();
        }
        if (offset() >= 0) finish();
      };
    });
  }

  private follow(): void {
    // Firefox before 132 has no such callback.
    this.video.requestVideoFrameCallback?.((_, frame) => {
      if (this.isStopped) return;
      this.shownAt = frame.captureTime;
      this.follow();
      this.onFrame?.();
    });
  }
}
