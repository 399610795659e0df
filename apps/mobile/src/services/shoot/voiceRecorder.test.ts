import { Refusal, VOICE_LIMIT_MS } from "@booth/protocol";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { VoiceRecorder } from "./voiceRecorder";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUp() {
  const microphone = { isOn: false, isDenied: false, onLevel: null };
  const record = vi.fn(async (onLevel) => {
    const startedAt = performance.now();
    Object.assign(microphone, { isOn: true, onLevel });
    return {
      async finish() {
        microphone.isOn = false;
        const ms = performance.now() - startedAt;
        return ms > 0 ? { ms } : null;
      },
    };
  });
  const isMicrophoneDenied = async () => microphone.isDenied;
  const recorder = new VoiceRecorder({ record, isMicrophoneDenied });
  const heard = [];
  recorder.recorded.on(({ ms }) => heard.push(ms));
  recorder.failed.on((error) => heard.push(error));
  return { recorder, record, microphone, heard };
}

test("a recording shows its level and time left, and stops by itself within the limit", async () => {
  const { recorder, microphone, heard } = setUp();
  await Promise.all([recorder.start(), recorder.start()]);
  await vi.advanceTimersByTimeAsync(4000);
  microphone.onLevel(0.6);
  expect(recorder.state.level).toBe(0.6);
  expect(Math.ceil(recorder.state.msLeft / 1000)).toBe(6);

  await vi.advanceTimersByTimeAsync(60_000);
  microphone.onLevel(0.1);
  expect([recorder.state.phase, microphone.isOn]).toEqual(["idle", false]);
  expect(heard).toHaveLength(1);
  expect(heard[0]).toBeGreaterThan(VOICE_LIMIT_MS - 500);
  expect(heard[0]).toBeLessThanOrEqual(VOICE_LIMIT_MS);
});

test("a recording that caught nothing says so", async () => {
  const { recorder, heard } = setUp();
  await recorder.start();
  await recorder.stop();
  expect(heard).toEqual([expect.stringContaining("too short")]);
});

test("a microphone that is granted after the person has moved on records nothing", async () => {
  const { recorder, microphone, heard } = setUp();
  await Promise.all([recorder.start(), recorder.stop()]);
  expect([recorder.state.phase, microphone.isOn, heard]).toEqual([
    "idle",
    false,
    [],
  ]);
});

test("a microphone that is lost ends the recording, and says so", async () => {
  const { recorder, record, heard } = setUp();
  await recorder.start();
  await vi.advanceTimersByTimeAsync(2000);
  const [, onLost] = record.mock.lastCall;
  onLost();
  await vi.advanceTimersByTimeAsync(0);
  expect(recorder.state.phase).toBe("idle");
  expect(heard).toEqual([expect.stringContaining("microphone stopped"), 2000]);
});

test("a denied microphone stays disabled until it is allowed in Settings", async () => {
  const { recorder, record, microphone } = setUp();
  microphone.isDenied = true;
  record.mockRejectedValueOnce(new Refusal("microphone_denied"));
  await recorder.start();
  await recorder.checkPermission();
  await recorder.start();
  expect(recorder.state.phase).toBe("denied");

  microphone.isDenied = false;
  await recorder.checkPermission();
  await recorder.start();
  expect(recorder.state.phase).toBe("recording");
});
