import { Platform } from "react-native";
import { microphone, speaker } from "../../../../test/native/audio";
import { filesOnDisk } from "../../../../test/native/disk";
import { permissions } from "../../../../test/native/permissions";
import { audio } from "./audio";

const SOUND = Uint8Array.of(7);

async function recordFor(ms, onLevel = () => {}) {
  const recording = await audio.record(onLevel);
  await jest.advanceTimersByTimeAsync(ms);
  const finishing = recording.finish();
  await jest.advanceTimersByTimeAsync(1);
  return finishing;
}

beforeEach(() => {
  jest.useFakeTimers();
  permissions.microphone.reset();
  Object.assign(microphone, { sound: SOUND, isBusy: false, pausedAt: null });
});

afterEach(() => {
  expect([filesOnDisk(), speaker.players.size]).toEqual([[], 0]);
  expect(speaker.mode.playsInSilentMode).toBe(true);
  expect(speaker.mode.allowsRecording).toBeFalsy();
});

test("a sound plays whatever the silent switch says, and its player is freed at its end", async () => {
  const { ended } = audio.play("file:///voice.m4a");
  const [player] = speaker.players;
  expect([player.source.uri, player.plays]).toEqual(["file:///voice.m4a", 1]);
  player.emit("playbackStatusUpdate", { didJustFinish: true });
  await ended;
});

test("a sound can be stopped, and one that can't load fails", async () => {
  const playback = audio.play("file:///voice.m4a");
  playback.stop();
  await playback.ended;

  const { ended } = audio.play("file:///voice.m4a");
  const [player] = speaker.players;
  player.emit("playbackStatusUpdate", { error: "Not a sound" });
  await expect(ended).rejects.toThrow("Not a sound");
});

test("the tick sounds each time, and one that is overtaken by leaving is dropped", async () => {
  const leave = audio.prepareTick();
  const [player] = speaker.players;
  audio.tick();
  audio.tick();
  await jest.advanceTimersByTimeAsync(0);
  audio.tick();
  leave();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.plays).toBe(2);
});

test("a voice tag is AAC, metered, and as long as it was before stopping zeroed it", async () => {
  const onLevel = jest.fn();
  expect(await recordFor(2500, onLevel)).toEqual({ bytes: SOUND, ms: 2500 });
  expect(onLevel).toHaveBeenLastCalledWith(0.8);
  expect(microphone.options).toMatchObject({
    extension: ".m4a",
    ...Platform.select({
      ios: { outputFormat: "aac ", audioQuality: 96 },
      android: { outputFormat: "mpeg4", audioEncoder: "aac" },
    }),
  });
});

test("a recording that the system pauses is reported lost, and keeps what it has", async () => {
  const onLost = jest.fn();
  const recording = await audio.record(() => {}, onLost);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onLost).not.toHaveBeenCalled();
  microphone.pausedAt = Date.now();
  await jest.advanceTimersByTimeAsync(100);
  expect(onLost).toHaveBeenCalled();
  const finishing = recording.finish();
  await jest.advanceTimersByTimeAsync(1);
  expect(await finishing).toEqual({ bytes: SOUND, ms: 1000 });
});

test("a recording that caught nothing gives nothing, and the next one works", async () => {
  microphone.sound = null;
  expect(await recordFor(Platform.select({ ios: 0, android: 30 }))).toBeNull();
  microphone.sound = SOUND;
  expect(await recordFor(1000)).not.toBeNull();
});

test("a permission that has lapsed is asked for again, and looking never asks", async () => {
  permissions.microphone.reset("lapsed");
  expect(await audio.isMicrophoneDenied()).toBe(false);
  expect(permissions.microphone.prompts).toBe(0);
  expect(await recordFor(1000)).not.toBeNull();
  expect(permissions.microphone.prompts).toBe(1);
});

test("a denied microphone and a busy one are told apart", async () => {
  microphone.isBusy = true;
  await expect(recordFor(0)).rejects.toMatchObject({ code: "microphone_busy" });
  permissions.microphone.reset("blocked");
  expect(await audio.isMicrophoneDenied()).toBe(true);
  await expect(recordFor(0)).rejects.toMatchObject({
    code: "microphone_denied",
  });
});
