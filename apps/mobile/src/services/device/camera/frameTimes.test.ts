import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { FrameTimes } from "./frameTimes";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Shoots at moment 1000 with `onShow` in the video, and `coming` still in the camera. */
async function shoot(onShow, coming) {
  let callback;
  let shown;
  const times = new FrameTimes({
    requestVideoFrameCallback: (next) => (callback = next),
  });
  const present = (captureTime) =>
    callback(0, { captureTime: (shown = captureTime) });
  present(onShow);

  const kept = [];
  const startedAt = Date.now();
  const tookMs = times
    .keepNearest(1000, () => kept.push(shown))
    .then(() => Date.now() - startedAt);
  for (const captureTime of coming) {
    await vi.advanceTimersByTimeAsync(33);
    present(captureTime);
  }
  await vi.runAllTimersAsync();
  return { kept, tookMs: await tookMs };
}

test("a late camera is waited for until a frame is past the moment, and the nearer of the two is kept", async () => {
  expect(await shoot(890, [923, 956, 989, 1022, 1055])).toEqual({
    kept: [890, 956, 989],
    tookMs: 132,
  });
  expect((await shoot(942, [975, 1008, 1041])).kept.at(-1)).toBe(1008);
  expect((await shoot(990, [1023])).kept).toEqual([990]);
});

test.each([
  ["has no time", undefined],
  ["has a time from another clock", 0],
  ["is past the moment, after a late timer", 1040],
])("a frame that %s is taken at once", async (_, onShow) => {
  expect(await shoot(onShow, [1000])).toEqual({ kept: [onShow], tookMs: 0 });
});

test("a camera that stops giving frames leaves the best so far", async () => {
  expect((await shoot(930, [963])).kept.at(-1)).toBe(963);
});
