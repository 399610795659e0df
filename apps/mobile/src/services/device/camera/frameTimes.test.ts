import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { FrameTimes } from "./frameTimes";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The frame on show when moment 1000 is reached, with `shown` behind and `coming` still in the camera. */
async function reached(shown, coming) {
  let callback;
  let onShow;
  const times = new FrameTimes({
    requestVideoFrameCallback: (next) => (callback = next),
  });
  const present = (captureTime) =>
    callback(0, { captureTime: (onShow = captureTime) });
  shown.forEach(present);

  const kept = times.reach(1000).then(() => onShow);
  for (const captureTime of coming) {
    await vi.advanceTimersByTimeAsync(33);
    present(captureTime);
  }
  await vi.runAllTimersAsync();
  return kept;
}

test.each([
  ["before it", [857, 890], [923, 956, 989, 1022], 989],
  ["after it", [909, 942], [975, 1008, 1041], 1008],
  ["already on show", [957, 990], [1023], 990],
  ["of a slow camera", [770, 870], [970, 1070], 970],
  ["of a page that missed some", [777, 810, 909], [975, 1008], 1008],
])(
  "the frame nearest the moment is the one %s",
  async (_, shown, coming, nearest) => {
    expect(await reached(shown, coming)).toBe(nearest);
  },
);

test.each([
  ["has no time", undefined],
  ["has a time from another clock", 0],
  ["is past the moment, after a late timer", 1040],
])("a frame that %s is taken at once", async (_, onShow) => {
  expect(await reached([onShow], [1000])).toBe(onShow);
});

test("a camera that stops giving frames is not waited for", async () => {
  expect(await reached([897, 930], [963])).toBe(963);
});
