// In a browser expo-audio records in the browser's own format, which phones can't all play.
import { Refusal } from "@booth/protocol";
import type { DeviceAudio } from "../../../types/audio";
import { levelOf } from "../../../utils/levelOf";
import { permissionOf } from "../system/browserPermission";
import { explainFailedImport } from "../system/lateCode";
import { requestMicrophone } from "./audioSession";
import { audioContext, prepareTick, tick } from "./tones";

const METER_INTERVAL_MS = 80;

/** The smallest WebAssembly module with a SIMD instruction, which the encoder needs. */
const USES_SIMD = Uint8Array.from(
  "\0asm\x01\0\0\0\x01\x05\x01`\0\x01{\x03\x02\x01\0\n\b\x01\x06\0A\0\xfd\x0f\v",
  (character) => character.charCodeAt(0),
);

/** It weighs 400 kB. Expo forgets a download that failed, so the next call tries again. */
const loadEncoder = () => import("./aacEncoder");

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await requestMicrophone();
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

  prepareTick,
  tick,

  async isMicrophoneDenied() {
    return !isSecureContext || (await permissionOf("microphone")) === "denied";
  },

  async record(onLevel, onLost) {
    if (!globalThis.WebAssembly?.validate(USES_SIMD)) {
      throw new Refusal(
        "voice_type",
        "This browser can't make voice tags. Safari can from 16.4.",
      );
    }
    const stream = await openMicrophone();
    // While the person speaks.
    loadEncoder().catch(() => undefined);

    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startedAt = performance.now();
    // For a call, a phone's browser mutes the track and does not end it.
    for (const track of stream.getTracks())
      track.onended = track.onmute = onLost;
    const stopMeter = meter(stream, onLevel);

    return {
      async finish() {
        recorder.stop();
        stopMeter();
        for (const track of stream.getTracks()) track.stop();
        const ms = Math.round(performance.now() - startedAt);
        const bytes = new Uint8Array(await (await recorded).arrayBuffer());
        return bytes.length > 0 ? { bytes, ms } : null;
      },
    };
  },

  // Decoding empties the buffer that it is given, and the draft still needs this one.
  convert: async ({ bytes }) =>
    (await loadEncoder().catch(explainFailedImport)).toAac(
      bytes.slice().buffer,
    ),
};
