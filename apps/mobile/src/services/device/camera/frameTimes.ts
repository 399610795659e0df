/** Past this, a camera has stopped giving frames, or their times are by some other clock. */
const LONGEST_LAG_MS = 600;
const FRAMES_KEPT = 10;

/**
 * Follows when a video's frames were captured, by `performance.now()`. A camera hands a frame over
 * late, so the one on show at a moment is not the picture of that moment.
 */
export class FrameTimes {
  /** Of the last frames shown. Empty where frames carry no time. */
  private times: number[] = [];
  private onFrame: (() => void) | undefined;
  private isStopped = false;

  constructor(private readonly video: HTMLVideoElement) {
    this.follow();
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Resolves once no frame to come would be nearer the moment than the one on show. */
  reach(moment: number): Promise<void> {
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer);
        this.onFrame = undefined;
        resolve();
      };
      const timer = setTimeout(finish, LONGEST_LAG_MS);
      this.onFrame = () => {
        const early = moment - (this.times.at(-1) ?? moment);
        if (early <= this.frameMs / 2 || early > LONGEST_LAG_MS) finish();
      };
      this.onFrame();
    });
  }

  /** The shortest gap, since a busy page does not hear of every frame. */
  private get frameMs(): number {
    const { times } = this;
    const gaps = times.slice(1).map((time, n) => time - (times[n] ?? time));
    return gaps.length > 0 ? Math.min(...gaps) : 0;
  }

  private follow(): void {
    // Firefox before 132 has no such callback.
    this.video.requestVideoFrameCallback?.((_, { captureTime }) => {
      if (this.isStopped) return;
      if (captureTime !== undefined)
        this.times = [...this.times, captureTime].slice(-FRAMES_KEPT);
      this.follow();
      this.onFrame?.();
    });
  }
}
