export interface Clock {
  /** Milliseconds since 1970, with fractions. */
  now(): number;
}

/** Monotonic, so that a correction to the machine's clock cannot move a shutter. */
export const systemClock: Clock = {
  now: () => performance.timeOrigin + performance.now(),
};

/** The machine's date, which NTP corrects and which runs on in sleep. It is rounded down. */
export const readWallClock = (): Promise<number> =>
  Promise.resolve(Date.now() + 0.5);
