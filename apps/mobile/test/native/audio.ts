// After expo-audio's AudioModule and AudioRecorder, in Swift and in Kotlin.
import { Platform } from "react-native";
import { cacheUri, writeFile } from "./disk";
import { permissions } from "./permissions";

const { SharedObject } = globalThis.expo;
const isIos = Platform.OS === "ios";
/** What a recorder has written before any sound. */
const HEADER = Uint8Array.from(Buffer.from("\0\0\0\x18ftypM4A "));

export const microphone = {
  /** The file that a recording becomes. Null if no sound has reached the recorder. */
  sound: null as Uint8Array | null,
  decibels: -11,
  isBusy: false,
  /** When the system paused the recorder, as iOS does for a call. */
  pausedAt: null as number | null,
  /** The options of the last recorder. */
  options: null,
};
export const speaker = {
  mode: { playsInSilentMode: !isIos, allowsRecording: false },
  /** Those that have not been released. */
  players: new Set<AudioPlayer>(),
};

class AudioRecorder extends SharedObject {
  uri = isIos ? cacheUri("ExpoAudio", ".m4a") : "";
  private startedAt = null;

  constructor(options) {
    super();
    microphone.options = options;
  }

  async prepareToRecordAsync() {
    if (microphone.isBusy && isIos)
      throw new Error("Failed to configure audio session");
    this.uri = writeFile(
      cacheUri("Audio", microphone.options.extension),
      HEADER,
    );
  }

  record() {
    if (isIos && !speaker.mode.allowsRecording)
      throw new Error("Recording not allowed on iOS");
    if (microphone.isBusy) throw new Error("start failed");
    this.startedAt = Date.now();
  }

  getStatus() {
    const hasStarted = this.startedAt !== null;
    const isRecording = hasStarted && microphone.pausedAt === null;
    const isMetered = isRecording && microphone.options.isMeteringEnabled;
    return {
      isRecording,
      durationMillis: hasStarted
        ? (microphone.pausedAt ?? Date.now()) - this.startedAt
        : 0,
      ...(isMetered && { metering: microphone.decibels }),
    };
  }

  async stop() {
    this.startedAt = null;
    if (microphone.sound) writeFile(this.uri, microphone.sound);
    const hasError = !isIos && !microphone.sound;
    // It comes from the main thread, so it may follow the answer.
    setTimeout(() =>
      this.emit("recordingStatusUpdate", { isFinished: true, hasError }),
    );
  }

  release() {
    this.removeAllListeners("recordingStatusUpdate");
  }
}

class AudioPlayer extends SharedObject {
  plays = 0;

  constructor(readonly source) {
    super();
    speaker.players.add(this);
  }

  play() {
    if (!speaker.players.has(this)) throw new Error("Released");
    this.plays++;
  }
  pause() {}
  async seekTo() {}
  /** This only takes it off the module's list. */
  remove() {}
  release() {
    speaker.players.delete(this);
  }
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder,
  getRecordingPermissionsAsync: permissions.microphone.get,
  requestRecordingPermissionsAsync: permissions.microphone.request,
  async setAudioModeAsync(mode) {
    speaker.mode = mode;
  },
};
