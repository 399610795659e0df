import type { Logger } from "pino";

/** Work that repeats, never overlapping itself. A run of failures is logged once. */
export class RepeatingJob {
  private timer: NodeJS.Timeout | undefined;
  private running: Promise<void> = Promise.resolve();
  private hasFailed = false;

  constructor(
    private readonly name: string,
    private readonly pauseMs: number,
    private readonly work: () => Promise<unknown>,
    private readonly log: Logger,
  ) {}

  start(): void {
    this.timer = setTimeout(() => {
      this.running = this.run();
    }, this.pauseMs);
  }

  stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.running;
  }

  private async run(): Promise<void> {
    const job = this.name;
    try {
      await this.work();
      if (this.hasFailed)
        this.log.warn({ job }, "A background job works again");
      this.hasFailed = false;
    } catch (err) {
      if (!this.hasFailed)
        this.log.error({ job, err }, "A background job failed");
      this.hasFailed = true;
    }
    if (this.timer) this.start();
  }
}
