import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addProbe,
  estimateClock,
  fitsProbe,
  localTime,
  remoteTime,
  roundTripAt,
  type ClockEstimate,
  type ClockProbe,
} from "./clockEstimate";

const OFFSET = 1_800_000_000_000;

function probe(sentAt: number, up: number, down: number, ppm = 0): ClockProbe {
  const answeredAt = sentAt + up;
  return {
    sentAt,
    remoteAt: OFFSET + answeredAt * (1 + ppm / 1e6),
    receivedAt: answeredAt + down,
  };
}

const estimateOf = (probes: ClockProbe[]) =>
  estimateClock(probes.reduce<ClockProbe[]>(addProbe, [])) as ClockEstimate;

const errorAt = (local: number, probes: ClockProbe[], ppm = 0) =>
  remoteTime(estimateOf(probes), local) - OFFSET - local * (1 + ppm / 1e6);

test("there is no estimate without a probe, and one probe is split evenly", () => {
  expect(estimateClock([])).toBeNull();
  expect(errorAt(100, [probe(0, 30, 10)])).toBeCloseTo(10, 1);
});

test("the fastest trips out and back count, though they belong to different probes", () => {
  const probes = [probe(0, 20, 90), probe(100, 30, 45), probe(200, 400, 20)];
  expect(errorAt(700, probes)).toBeCloseTo(0, 1);
});

test("a link that is slower one way is out by half the difference", () => {
  const probes = [0, 100, 200].map((sentAt) => probe(sentAt, 50, 10));
  expect(errorAt(300, probes)).toBeCloseTo(20, 1);
});

test.each([-300, -40, 0, 15, 200])(
  "a drift of %d ppm is followed through a long wait",
  (ppm) => {
    const probes = Array.from({ length: 360 }, (_, n) =>
      probe(n * 5000, 20 + ((n * 7) % 5), 20 + ((n * 3) % 4), ppm),
    );
    expect(Math.abs(errorAt(360 * 5000, probes, ppm))).toBeLessThan(1);
  },
);

test("a few noisy probes are not mistaken for drift", () => {
  const probes = [probe(0, 20, 60), probe(100, 40, 40), probe(200, 60, 20)];
  expect(Math.abs(estimateOf(probes).drift)).toBeLessThan(5e-6);
});

test("a clock that jumps drops the probes from before, and a stall drops none", () => {
  const before = [probe(0, 10, 10), probe(100, 10, 10)];
  const usual = probe(200, 10, 10);
  for (const jump of [-50, 50]) {
    const jumped = { ...usual, remoteAt: usual.remoteAt + jump };
    expect(addProbe(before, jumped)).toEqual([jumped]);
    expect(fitsProbe(estimateOf(before), jumped)).toBe(false);
  }
  expect(addProbe(before, probe(200, 3000, 10))).toHaveLength(3);
  expect(fitsProbe(estimateOf(before), probe(200, 3000, 10))).toBe(true);
});

test("the probes kept are bounded in number and in age", () => {
  const kept = (pace: number) =>
    Array.from({ length: 1000 }, (_, n) => probe(n * pace, 5, 5)).reduce<
      ClockProbe[]
    >(addProbe, []);
  expect(kept(100)).toHaveLength(200);
  expect(kept(5000)).toHaveLength(24);
});

test("a round trip is picked by its share", () => {
  const probes = [30, 10, 50, 20, 40].map((up) => probe(0, up, 0));
  expect([0, 0.5, 1].map((share) => roundTripAt(probes, share))).toEqual([
    10, 30, 50,
  ]);
});

test("whatever the delays, the error is within half the fastest round trip, and converts back", () => {
  const delay = fc.double({ min: 0, max: 2000, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(delay, delay), { minLength: 1, maxLength: 50 }),
      (delays) => {
        const probes = delays.map(([up, down], n) => probe(n * 100, up, down));
        const estimate = estimateOf(probes);
        const { at } = estimate;
        // The greatest drift, over the seven seconds that these probes can span.
        const driftMs = 7;
        expect(Math.abs(errorAt(at, probes))).toBeLessThanOrEqual(
          roundTripAt(probes, 0) / 2 + driftMs,
        );
        const later = at + 4000;
        expect(localTime(estimate, remoteTime(estimate, later))).toBeCloseTo(
          later,
        );
      },
    ),
    { seed: 4 },
  );
});
