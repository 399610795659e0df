// expo-av's own JavaScript runs here, on a stand-in for its native half.
import native from "expo-av/build/ExponentAV";
import { DeviceEventEmitter } from "react-native";
import { disk } from "../../../../test/fakeDisk";
import { audio } from "./audio";

jest.mock("expo-file-system", () =>
  jest.requireActual("../../../../test/fakeDisk"),
);

const RECORDING = "file:///cache/recording.m4a";
const settle = () => new Promise((resolve) => setTimeout(resolve, 0));
const answer = (value) => jest.fn(async () => value);
const lastMode = () => native.setAudioMode.mock.calls.at(-1)[0];

beforeEach(() => {
  Object.assign(native, {
    getPermissionsAsync: answer({ status: "undetermined" }),
    requestPermissionsAsync: answer({ granted: true }),
    setAudioMode: answer(),
    prepareAudioRecorder: jest.fn(async () => {
      disk.set(RECORDING, Uint8Array.of(7));
      return { uri: RECORDING, status: {} };
    }),
    startAudioRecording: answer({ metering: -11 }),
    getAudioRecordingStatus: answer({ metering: -160 }),
    stopAudioRecording: answer({ durationMillis: 2500 }),
    unloadAudioRecorder: answer(),
    loadForSound: answer([1, { isLoaded: true }]),
    unloadForSound: answer({ isLoaded: false }),
  });
});

test("a voice tag is AAC on both platforms, metered, and leaves no file or earpiece mode behind", async () => {
  const levels = [];
  const recording = await audio.record((level) => levels.push(level));
  expect(lastMode()).toMatchObject({
    allowsRecordingIOS: true,
    playsInSilentModeIOS: true,
  });
  expect(native.prepareAudioRecorder.mock.calls[0][0]).toMatchObject({
    isMeteringEnabled: true,
    // MediaRecorder's MPEG_4 and AAC, and Core Audio's kAudioFormatMPEG4AAC.
    android: { extension: ".m4a", outputFormat: 2, audioEncoder: 3 },
    ios: { extension: ".m4a", outputFormat: "aac " },
  });
  expect([Math.min(...levels), Math.max(...levels)]).toEqual([0, 0.8]);

  expect(await recording.finish()).toEqual({
    bytes: Uint8Array.of(7),
    ms: 2500,
  });
  expect(lastMode().allowsRecordingIOS).toBe(false);
  expect(disk.size).toBe(0);
});

test("a recording that Android refuses to stop gives nothing, and the next one works", async () => {
  native.stopAudioRecording.mockRejectedValueOnce(new Error("E_AUDIO_NODATA"));
  expect(await (await audio.record(() => {})).finish()).toBeNull();
  expect(await (await audio.record(() => {})).finish()).not.toBeNull();
});

test("a denied microphone and a busy one are told apart, and looking never asks", async () => {
  expect(await audio.isMicrophoneDenied()).toBe(false);
  native.getPermissionsAsync.mockResolvedValue({ status: "denied" });
  expect(await audio.isMicrophoneDenied()).toBe(true);
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();

  native.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(audio.record(() => {})).rejects.toMatchObject({
    code: "microphone_denied",
  });
  native.prepareAudioRecorder.mockRejectedValueOnce(new Error("In a call"));
  await expect(audio.record(() => {})).rejects.toMatchObject({
    code: "microphone_busy",
  });
  expect(lastMode().allowsRecordingIOS).toBe(false);
});

test("a sound plays through the speaker and is unloaded at its end", async () => {
  const { ended } = audio.play("file:///voice.m4a");
  await settle();
  expect(lastMode()).toMatchObject({
    allowsRecordingIOS: false,
    playsInSilentModeIOS: true,
  });
  expect(native.loadForSound.mock.calls[0][1].shouldPlay).toBe(true);
  expect(native.unloadForSound).not.toHaveBeenCalled();

  const status = { isLoaded: true, didJustFinish: true };
  DeviceEventEmitter.emit("didUpdatePlaybackStatus", { key: 1, status });
  await ended;
  expect(native.unloadForSound).toHaveBeenCalledWith(1);
});

test("a sound that is stopped while it loads is unloaded too, and one that can't load fails", async () => {
  const playback = audio.play("file:///voice.m4a");
  playback.stop();
  await playback.ended;
  expect(native.unloadForSound).toHaveBeenCalledWith(1);

  native.loadForSound.mockRejectedValue(new Error("Not a sound"));
  await expect(audio.play("file:///voice.m4a").ended).rejects.toThrow(
    "Not a sound",
  );
});
