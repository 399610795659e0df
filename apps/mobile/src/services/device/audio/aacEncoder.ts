import { VOICE_LIMIT_MS } from "@booth/protocol";
import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  AudioBufferSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import type { Sound } from "../../../types/takes";

const SAMPLE_RATE = 44_100;
const BIT_RATE = 64_000;
/** The encoder adds up to two frames of 1,024 samples, which count towards the limit. */
const MOST_SAMPLES = (SAMPLE_RATE * VOICE_LIMIT_MS) / 1000 - 2 * 1024;

// Browsers' own AAC encoders depend on the operating system. This one is the same everywhere.
registerAacEncoder();

/** One channel, cut to the limit: a hidden tab's timers can stop a recorder late. */
async function decode(recording: ArrayBuffer): Promise<AudioBuffer | null> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await decoder.decodeAudioData(recording).catch(() => null);
  if (!buffer) return null;
  const length = Math.min(buffer.length, MOST_SAMPLES);
  const mixer = new OfflineAudioContext(1, length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(mixer, { buffer });
  source.connect(mixer.destination);
  source.start();
  return mixer.startRendering();
}

/** Converts what a browser recorded. Null if it holds no sound. */
export async function toAac(recording: ArrayBuffer): Promise<Sound | null> {
  const samples = await decode(recording);
  if (!samples) return null;

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new AudioBufferSource({ codec: "aac", bitrate: BIT_RATE });
  output.addAudioTrack(source);
  await output.start();
  await source.add(samples);
  await output.finalize();

  const ms = Math.round(samples.duration * 1000);
  return target.buffer && { bytes: new Uint8Array(target.buffer), ms };
}
