/** One tab's timers, which never fire once it has closed. */
export class Timers {
  isStopped = false;
  /** How many things the tab's hardware is in the middle of. */
  working = 0;

  readonly setTimeout = (run: () => void, ms = 0) =>
    setTimeout(() => this.isStopped || run(), Math.ceil(ms));

  readonly setInterval = (run: () => void, ms: number) => {
    const timer = setInterval(
      (): void => (this.isStopped ? clearInterval(timer) : run()),
      ms,
    );
    return timer;
  };

  /** The time that a camera, a decoder or an encoder takes. */
  async work(ms: number): Promise<void> {
    this.working += 1;
    await new Promise<void>((resolve) => this.setTimeout(resolve, ms));
    this.working -= 1;
  }
}
