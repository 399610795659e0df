export interface Clock {
  /** Milliseconds since 1970, with fractions. */
  now(): number;
}

/** Monotonic, so that a correction to the machine's clock cannot move a shutter. */
export const systemClock: Clock = {
  now: () => performance.timeOrigin + performance.now(),
};
