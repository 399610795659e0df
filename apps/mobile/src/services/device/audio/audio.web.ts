// In a browser expo-av has no level meter, records Opus, and prompts when asked for the permission.
import { Refusal } from "@booth/protocol";
import type { DeviceAudio } from "../../../types/audio";
import { levelOf } from "../../../utils/levelOf";
import { permissionOf } from "../system/browserPermission";

const METER_INTERVAL_MS = 80;
const TICK = { hertz: 1200, seconds: 0.06, volume: 0.2 };

let shared: AudioContext | undefined;
function audioContext(): AudioContext {
  shared ??= new AudioContext();
  // It stays suspended until the person has touched the page.
  void shared.resume();
  return shared;
}

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    const isDenied = error instanceof Error && error.name === "NotAllowedError";
    throw new Refusal(isDenied ? "microphone_denied" : "microphone_busy");
  }
}

/** Returns how to stop. */
function meter(stream: MediaStream, onLevel: (level: number) => void) {
  const context = audioContext();
  const source = context.createMediaStreamSource(stream);
  const analyser = new AnalyserNode(context);
  source.connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0);
    onLevel(levelOf(10 * Math.log10(power / samples.length)));
  }, METER_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    source.disconnect();
  };
}

export const audio: DeviceAudio = {
  play(uri) {
    const element = new Audio(uri);
    let stop = () => {};
    const ended = new Promise<void>((resolve, reject) => {
      stop = () => {
        resolve();
        element.pause();
      };
      element.onpause = () => resolve();
      element.onerror = reject;
      element.play().catch(reject);
    });
    return { ended, stop };
  },

  prepareTick() {
    audioContext();
    // Safari wakes a context only from within a touch.
    addEventListener("click", audioContext, true);
    return () => {
      removeEventListener("click", audioContext, true);
      void shared?.suspend();
    };
  },

  tick() {
    const context = audioContext();
    // Ticks that queued up in a suspended context would all sound at the first touch.
    if (context.state !== "running") return;
    const now = context.currentTime;
    const tone = new OscillatorNode(context, { frequency: TICK.hertz });
    const envelope = new GainNode(context);
    envelope.gain
      .setValueAtTime(TICK.volume, now)
      .exponentialRampToValueAtTime(0.001, now + TICK.seconds);
    tone.connect(envelope).connect(context.destination);
    tone.start();
    tone.stop(now + TICK.seconds);
  },

  async isMicrophoneDenied() {
    return !isSecureContext || (await permissionOf("microphone")) === "denied";
  },

  async record(onLevel) {
    const stream = await openMicrophone();
    // The encoder weighs 1 MB, so it is fetched only now, while the person speaks.
    const encoder = import("./aacEncoder");
    encoder.catch(() => undefined);

    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const stopMeter = meter(stream, onLevel);

    return {
      async finish() {
        recorder.stop();
        stopMeter();
        for (const track of stream.getTracks()) track.stop();
        const file = await (await recorded).arrayBuffer();
        return (await encoder).toAac(file);
      },
    };
  },
};
