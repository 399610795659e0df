import { Refusal, VOICE_LIMIT_MS } from "@booth/protocol";
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

/** A recorder stopped at the limit runs a few frames over. */
const LONGEST_MS = VOICE_LIMIT_MS + 250;
/** Recorders differ a little on how long their own file is. */
const SLACK_SECONDS = 0.25;
const SAMPLES_IN_AAC_FRAME = 1024;

export interface CleanVoice {
  bytes: Uint8Array;
  ms: number;
}

/** Measures a voice tag by its frames and copies them into a new file, leaving all tags behind. */
export async function cleanVoice(upload: Uint8Array): Promise<CleanVoice> {
  const input = new Input({
    source: new BufferSource(upload),
    formats: ALL_FORMATS,
  });
  try {
    return await copyFrames(input);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("voice_damaged");
  } finally {
    input.dispose();
  }
}

async function copyFrames(input: Input): Promise<CleanVoice> {
  const format = await input.getFormat().catch(() => null);
  if (!format) throw new Refusal("voice_type");
  if (format !== MP4) {
    throw new Refusal(
      "voice_type",
      `That is a ${format.name} file. A voice tag must be AAC sound in an M4A file.`,
    );
  }
  const [track, ...others] = await input.getTracks();
  if (!track) throw new Refusal("voice_damaged");
  if (others.length > 0 || !track.isAudioTrack())
    throw new Refusal("voice_type");
  const decoderConfig = await track.getDecoderConfig();
  if ((await track.getCodec()) !== "aac" || !decoderConfig) {
    throw new Refusal("voice_type");
  }

  const source = new EncodedAudioPacketSource("aac");
  const target = new BufferTarget();
  // An index at the front would be built twice, and a tag is fetched whole before it plays.
  const mp4 = new Mp4OutputFormat({ fastStart: false });
  const output = new Output({ format: mp4, target });
  output.addAudioTrack(source);
  await output.start();

  let seconds = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // A frame plays for its samples, however short the file claims that it is.
    const duration = Math.max(
      packet.duration,
      SAMPLES_IN_AAC_FRAME / decoderConfig.sampleRate,
    );
    await source.add(packet.clone({ timestamp: seconds, duration }), {
      decoderConfig,
    });
    seconds += duration;
    if (seconds * 1000 > LONGEST_MS) throw new Refusal("voice_too_long");
  }
  await output.finalize();

  // Reading stops quietly where a file was cut short, before the length in its index.
  const claimed = (await track.getDurationFromMetadata()) ?? 0;
  const isWhole = seconds > 0 && seconds + SLACK_SECONDS >= claimed;
  if (!isWhole || !target.buffer) throw new Refusal("voice_damaged");
  return {
    bytes: new Uint8Array(target.buffer),
    ms: Math.round(seconds * 1000),
  };
}
