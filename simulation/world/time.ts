import { performance } from "node:perf_hooks";
import { setImmediate } from "node:timers/promises";
import { install } from "@sinonjs/fake-timers";
import sharp from "sharp";

const START = Date.UTC(2027, 0, 1, 12);
const NODE_WORK = /^(Immediate|FSReq|CloseReq)/;
/** Node does not list sharp's work among its own. */
const SHARP_WORK = ["metadata", "toBuffer", "toUint8Array"] as const;
type SharpWork = (...args: unknown[]) => Promise<unknown>;

/**
 * The clock of the whole process. Timers fire one at a time, and all the real work that one starts
 * ends before the next, so the same steps always have the same outcome.
 */
export class Time {
  private readonly clock = install({
    now: START,
    toFake: [
      "setTimeout",
      "clearTimeout",
      "setInterval",
      "clearInterval",
      "Date",
      "performance",
    ],
  });
  private readonly working = new Set<Promise<unknown>>();
  private readonly undos = [() => void this.clock.uninstall()];

  constructor() {
    const { standStillFor } = this;
    const methods = sharp.prototype as Record<
      (typeof SHARP_WORK)[number],
      SharpWork
    >;
    for (const name of SHARP_WORK) {
      const real = methods[name];
      this.replace(methods, name, function (this: unknown, ...args) {
        return standStillFor(real.apply(this, args));
      });
    }
    // The relay paces frames by the real load. A steady, high one keeps them repeatable and few.
    this.replace(performance, "eventLoopUtilization", () => ({
      idle: 0,
      active: 1,
      utilization: 1,
    }));
  }

  /** For work that waits for no timer. */
  readonly standStillFor = <T>(work: Promise<T>): Promise<T> => {
    const forget = () => this.working.delete(work);
    this.working.add(work);
    work.then(forget, forget);
    return work;
  };

  async pass(ms: number): Promise<void> {
    await this.finishWork();
    let isOver = ms === 0;
    if (!isOver) setTimeout(() => (isOver = true), ms);
    while (!isOver) {
      this.clock.next();
      await this.finishWork();
    }
  }

  /** As if every machine had slept: each timer that came due fires once. */
  async sleep(ms: number): Promise<void> {
    this.clock.jump(ms);
    await this.finishWork();
  }

  restore(): void {
    for (const undo of this.undos) undo();
  }

  private async finishWork(): Promise<void> {
    do {
      if (this.working.size > 0) await Promise.allSettled(this.working);
      await setImmediate();
    } while (
      this.working.size > 0 ||
      process.getActiveResourcesInfo().some((kind) => NODE_WORK.test(kind))
    );
  }

  private replace<T, K extends keyof T>(owner: T, key: K, value: T[K]): void {
    const real = owner[key];
    owner[key] = value;
    this.undos.push(() => void (owner[key] = real));
  }
}
