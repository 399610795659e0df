import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

/** Silent AAC at 48 kHz, whose index claims `claimedSeconds`. */
export async function silence(seconds: number, claimedSeconds = seconds) {
  const frames = Math.round((seconds * 48_000) / 1024);
  const source = new EncodedAudioPacketSource("aac");
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  output.addAudioTrack(source);
  output.setMetadataTags({ comment: "Recorded at home" });
  await output.start();
  const decoderConfig = {
    codec: "mp4a.40.2",
    sampleRate: 48_000,
    numberOfChannels: 1,
    description: Uint8Array.of(0x11, 0x88),
  };
  const step = claimedSeconds / frames;
  for (let n = 0; n < frames; n += 1) {
    await source.add(
      new EncodedPacket(
        Uint8Array.of(0x01, 0x18, 0x20, 0x07),
        "key",
        n * step,
        step,
      ),
      { decoderConfig },
    );
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer ?? []);
}
