import { Refusal } from "@booth/protocol";
import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioPlayer,
} from "expo-audio";
import { Platform } from "react-native";
import TICK from "../../../../assets/tick.wav";
import type { DeviceAudio } from "../../../types/audio";
import { levelOf } from "../../../utils/levelOf";
import { consumeFile } from "../storage/consumeFile";

const METER_INTERVAL_MS = 80;

/** Outside its hook, the recorder takes one platform's options, flattened. */
const AAC = {
  extension: ".m4a",
  numberOfChannels: 1,
  sampleRate: 44_100,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios"
    ? {
        outputFormat: IOSOutputFormat.MPEG4AAC,
        audioQuality: AudioQuality.HIGH,
      }
    : { outputFormat: "mpeg4", audioEncoder: "aac" }),
};

const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

let tickPlayer: AudioPlayer | undefined;
const withoutTick = () => undefined;

export const audio: DeviceAudio = {
  play(uri) {
    const player = createAudioPlayer({ uri });
    let stop = () => {};
    const ended = new Promise<void>((resolve, reject) => {
      stop = resolve;
      player.addListener("playbackStatusUpdate", (status) => {
        if (status.didJustFinish) resolve();
        if (status.error) reject(new Error(status.error));
      });
      player.play();
    }).finally(() => {
      player.pause();
      player.remove();
    });
    return { ended, stop };
  },

  prepareTick() {
    allowRecording(false).catch(withoutTick);
    const player = (tickPlayer = createAudioPlayer(TICK));
    return () => {
      if (tickPlayer === player) tickPlayer = undefined;
      player.remove();
    };
  },

  tick() {
    const player = tickPlayer;
    player
      ?.seekTo(0)
      .then(() => player.play())
      .catch(withoutTick);
  },

  async isMicrophoneDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async record(onLevel) {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new Refusal("microphone_denied");

    await allowRecording(true);
    const recorder = new AudioModule.AudioRecorder(AAC);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch {
      recorder.release();
      await allowRecording(false);
      throw new Refusal("microphone_busy");
    }
    const meter = setInterval(
      () => onLevel(levelOf(recorder.getStatus().metering ?? -Infinity)),
      METER_INTERVAL_MS,
    );

    return {
      async finish() {
        clearInterval(meter);
        // Stopping zeroes the duration.
        const ms = recorder.getStatus().durationMillis;
        const { uri } = recorder;
        await recorder.stop().finally(() => recorder.release());
        await allowRecording(false);
        const bytes = uri && (await consumeFile(uri));
        return bytes && bytes.length > 0 ? { bytes, ms } : null;
      },
    };
  },
};
