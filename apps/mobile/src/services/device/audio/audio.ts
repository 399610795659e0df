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
  type AudioRecorder,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import TICK from "../../../../assets/tick.wav";
import type { DeviceAudio } from "../../../types/audio";
import { levelOf } from "../../../utils/levelOf";
import { consumeFile } from "../storage/consumeFile";
import { obtainPermission } from "../system/permission";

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

/** Only recording changes, so that the silent switch and other apps' music are treated alike throughout. */
const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });

/** iOS refuses during a call, when nothing would be heard anyway. */
const unheard = () => undefined;
allowRecording(false).catch(unheard);

function dispose(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** False if the file is of no use. Android says so in an event, and iOS always leaves a whole file. */
async function stopRecorder(recorder: AudioRecorder): Promise<boolean> {
  const isWhole =
    Platform.OS === "ios" ||
    new Promise<boolean>((resolve) =>
      recorder.addListener("recordingStatusUpdate", ({ hasError }) =>
        resolve(!hasError),
      ),
    );
  await recorder.stop();
  return isWhole;
}

let tickPlayer: AudioPlayer | undefined;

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
    }).finally(() => dispose(player));
    return { ended, stop };
  },

  prepareTick() {
    // Otherwise iOS closes the audio session after each tick, and the next is late.
    const player = createAudioPlayer(TICK, { keepAudioSessionActive: true });
    tickPlayer = player;
    return () => {
      if (tickPlayer === player) tickPlayer = undefined;
      dispose(player);
    };
  },

  tick() {
    const player = tickPlayer;
    player
      ?.seekTo(0)
      .then(() => player.play())
      .catch(unheard);
  },

  async isMicrophoneDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },

  async record(onLevel, onLost) {
    const granted = await obtainPermission(
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    );
    if (!granted) throw new Refusal("microphone_denied");

    const recorder = new AudioModule.AudioRecorder(AAC);
    async function close(): Promise<Uint8Array | null> {
      const { uri } = recorder;
      recorder.release();
      await allowRecording(false).catch(unheard);
      return uri && new File(uri).exists ? consumeFile(uri) : null;
    }

    try {
      await allowRecording(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch {
      await close();
      throw new Refusal("microphone_busy");
    }
    const meter = setInterval(() => {
      const { isRecording, metering } = recorder.getStatus();
      // For a call or an alarm, iOS pauses the recorder and sends no event.
      if (isRecording) onLevel(levelOf(metering ?? -Infinity));
      else onLost();
    }, METER_INTERVAL_MS);

    return {
      async finish() {
        clearInterval(meter);
        // Stopping zeroes the duration.
        const ms = recorder.getStatus().durationMillis;
        const isWhole = await stopRecorder(recorder).catch(() => false);
        const bytes = await close();
        return isWhole && bytes && ms > 0 ? { bytes, ms } : null;
      },
    };
  },
};
