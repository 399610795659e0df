import { Refusal } from "@booth/protocol";
import { Audio } from "expo-av";
import TICK from "../../../assets/tick.wav";
import type { DeviceAudio } from "../../types/audio";
import { levelOf } from "../../utils/levelOf";
import { consumeFile } from "./consumeFile";

const METER_INTERVAL_MS = 80;

const SPEECH = {
  extension: ".m4a",
  numberOfChannels: 1,
  sampleRate: 44_100,
  bitRate: 64_000,
};
const AAC: Audio.RecordingOptions = {
  isMeteringEnabled: true,
  android: {
    ...SPEECH,
    outputFormat: Audio.AndroidOutputFormat.MPEG_4,
    audioEncoder: Audio.AndroidAudioEncoder.AAC,
  },
  ios: {
    ...SPEECH,
    outputFormat: Audio.IOSOutputFormat.MPEG4AAC,
    audioQuality: Audio.IOSAudioQuality.HIGH,
  },
  web: {},
};

/** While recording is allowed, iOS sends sound to the earpiece. */
const allowRecording = (allowsRecordingIOS: boolean) =>
  Audio.setAudioModeAsync({ allowsRecordingIOS, playsInSilentModeIOS: true });

let tickSound: Promise<Audio.SoundObject> | undefined;
const withoutTick = () => undefined;

export const audio: DeviceAudio = {
  play(uri) {
    const sound = new Audio.Sound();
    let stop = () => {};
    const finished = new Promise<void>((resolve, reject) => {
      stop = resolve;
      sound.setOnPlaybackStatusUpdate((status) => {
        if (status.isLoaded && status.didJustFinish) resolve();
        if (!status.isLoaded && status.error) reject(new Error(status.error));
      });
    });
    const started = allowRecording(false).then(() =>
      sound.loadAsync({ uri }, { shouldPlay: true }),
    );
    const ended = Promise.all([started, finished])
      .then(() => undefined)
      .finally(() => void sound.unloadAsync());
    return { ended, stop };
  },

  prepareTick() {
    const loaded = Audio.Sound.createAsync(TICK);
    loaded.catch(withoutTick);
    tickSound = loaded;
    return () =>
      void loaded.then(({ sound }) => sound.unloadAsync()).catch(withoutTick);
  },

  tick() {
    tickSound?.then(({ sound }) => sound.replayAsync()).catch(withoutTick);
  },

  async isMicrophoneDenied() {
    const { status } = await Audio.getPermissionsAsync();
    return status === Audio.PermissionStatus.DENIED;
  },

  async record(onLevel) {
    const { granted } = await Audio.requestPermissionsAsync();
    if (!granted) throw new Refusal("microphone_denied");

    await allowRecording(true);
    const { recording } = await Audio.Recording.createAsync(
      AAC,
      ({ metering }) => onLevel(levelOf(metering ?? -Infinity)),
      METER_INTERVAL_MS,
    ).catch(async () => {
      await allowRecording(false);
      throw new Refusal("microphone_busy");
    });

    return {
      async finish() {
        // Android throws when it is stopped before the first sound has arrived.
        const status = await recording.stopAndUnloadAsync().catch(() => null);
        await allowRecording(false);
        const uri = recording.getURI();
        const bytes = uri && (await consumeFile(uri));
        return bytes && status ? { bytes, ms: status.durationMillis } : null;
      },
    };
  },
};
