/** One question to a remote clock, in milliseconds. Only `remoteAt` is by that clock. */
export interface ClockProbe {
  sentAt: number;
  remoteAt: number;
  receivedAt: number;
}

/** At local time `at` the remote clock was `offset` ahead, and it gains `drift` each millisecond. */
export interface ClockEstimate {
  at: number;
  offset: number;
  drift: number;
}

const MAX_PROBES = 200;
/** Quartz changes pace with its temperature, so a drift is trusted for only so long. */
const MAX_AGE_MS = 120_000;
/** Some browsers round their clock to a millisecond. */
const READING_ERROR_MS = 2;
const MAX_DRIFT = 1000e-6;
const TYPICAL_DRIFT = 30e-6;
const LEAST_DOUBT_MS = 0.02;

/** Drifts to try, up to the greatest. Their odds follow a Cauchy curve: most drifts are small. */
const DRIFT_STEPS = 42;
const DRIFTS = Array.from({ length: 2 * DRIFT_STEPS + 1 }, (_, step) => {
  const x = (step / DRIFT_STEPS - 1) * Math.asinh(MAX_DRIFT / TYPICAL_DRIFT);
  return { drift: TYPICAL_DRIFT * Math.sinh(x), odds: 1 / Math.cosh(x) };
});

export const remoteTime = (
  { at, offset, drift }: ClockEstimate,
  local: number,
): number => local + offset + drift * (local - at);

export const localTime = (
  { at, offset, drift }: ClockEstimate,
  remote: number,
): number => at + (remote - offset - at) / (1 + drift);

export const roundTripOf = (probe: ClockProbe): number =>
  probe.receivedAt - probe.sentAt;

/** Whether the estimate has the answer made after the question left and before it came back. */
export function fitsProbe(estimate: ClockEstimate, probe: ClockProbe): boolean {
  const answeredAt = localTime(estimate, probe.remoteAt);
  return (
    answeredAt >= probe.sentAt - READING_ERROR_MS &&
    answeredAt <= probe.receivedAt + READING_ERROR_MS
  );
}

/** The probes worth keeping. If no offset fits both old and new, a clock has jumped: start afresh. */
export function addProbe(
  probes: readonly ClockProbe[],
  probe: ClockProbe,
): ClockProbe[] {
  const recent = probes
    .slice(1 - MAX_PROBES)
    .filter(({ sentAt }) => probe.receivedAt - sentAt <= MAX_AGE_MS);
  const hasJumped = recent.some((old) => {
    const { floor, ceiling } = boundsOf([old, probe], 0, 0);
    const drifted = MAX_DRIFT * (probe.receivedAt - old.sentAt);
    return floor - ceiling > drifted + READING_ERROR_MS;
  });
  return hasJumped ? [probe] : [...recent, probe];
}

/**
 * The fastest trip out is a ceiling on the offset and the fastest trip back a floor, even when
 * they belong to different probes, so the offset is put midway. The true drift is the one that
 * tends to leave most room between the two; each candidate is weighted by the room it leaves.
 */
export function estimateClock(
  probes: readonly ClockProbe[],
): ClockEstimate | null {
  const at = probes.at(-1)?.receivedAt;
  if (at === undefined) return null;

  const candidates = DRIFTS.map(({ drift, odds }) => {
    const { floor, ceiling } = boundsOf(probes, at, drift);
    return {
      drift,
      odds,
      offset: (floor + ceiling) / 2,
      room: ceiling - floor,
    };
  });
  const best = candidates.reduce((a, b) => (b.room > a.room ? b : a));
  const doubt = doubtOf(probes, best.room);

  let [total, shift, drift] = [0, 0, 0];
  for (const candidate of candidates) {
    const weight =
      candidate.odds * Math.exp((candidate.room - best.room) / doubt);
    total += weight;
    shift += weight * (candidate.offset - best.offset);
    drift += weight * candidate.drift;
  }
  return { at, offset: best.offset + shift / total, drift: drift / total };
}

/** The round trip that the given share of the probes beat. Zero without probes. */
export function roundTripAt(
  probes: readonly ClockProbe[],
  share: number,
): number {
  const sorted = probes.map(roundTripOf).sort((a, b) => a - b);
  return sorted[Math.floor(share * (sorted.length - 1))] ?? 0;
}

/** What the offset must lie between at local time `at`, were this the drift. */
function boundsOf(probes: readonly ClockProbe[], at: number, drift: number) {
  let [floor, ceiling] = [-Infinity, Infinity];
  for (const { sentAt, remoteAt, receivedAt } of probes) {
    ceiling = Math.min(ceiling, remoteAt - sentAt - drift * (sentAt - at));
    floor = Math.max(floor, remoteAt - receivedAt - drift * (receivedAt - at));
  }
  return { floor, ceiling };
}

/** How much room luck alone may add: the fastest of n trips misses the floor by jitter ÷ n. */
function doubtOf(probes: readonly ClockProbe[], room: number): number {
  const jitter = roundTripAt(probes, 0.5) - room;
  return Math.max(jitter / probes.length, LEAST_DOUBT_MS);
}
