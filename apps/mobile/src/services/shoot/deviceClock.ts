export type Cancel = () => void;

/** A device's own clocks and timers, in milliseconds. Tests and benchmarks bring wrong ones. */
export interface DeviceClock {
  /** Never jumps, but may stand still while the device sleeps. */
  now(): number;
  /** Runs on through sleep, but may be wrong, and can be set. */
  wallNow(): number;
  /** An ordinary timer. */
  after(ms: number, run: () => void): Cancel;
  /** A precise timer, for a moment by `now`. */
  at(moment: number, run: () => void): Cancel;
}

/** React Native on Android runs timers on frame boundaries, so one can be a frame late. */
const SPIN_MS = 20;

function after(ms: number, run: () => void): Cancel {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

export const deviceClock: DeviceClock = {
  now: () => performance.now(),
  wallNow: () => Date.now(),
  after,
  at: (moment, run) =>
    after(Math.max(0, moment - SPIN_MS - performance.now()), () => {
      while (performance.now() < moment) {
        // Holding the thread is the only way to keep a render from landing on the moment.
      }
      run();
    }),
};
