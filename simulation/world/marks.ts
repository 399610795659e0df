import type { Rect } from "@booth/protocol";
import sharp from "sharp";
import type { Photo, Sound } from "../../apps/mobile/src/types/takes";
import { silence } from "../../apps/server/test/silence";

/** Whose a picture, frame or sound is, and when it was made. */
export interface Mark {
  serial: number;
  owner: string;
  kind: "shot" | "library photo" | "frame" | "voice tag";
  at: number;
}

const SIDE = 64;
/** A wide photo has white ends, which no cell shows. No mark is as bright. */
const WIDE = { middle: 128, end: 32, brightness: 235 };
/** A picture's colour is its serial, in steps that outlast any number of encodings. */
const LEVELS = 14;
const LEVEL_STEP = 16;
/** A sound's serial is its number of AAC frames. */
const AAC_FRAME = { hex: "01182007", seconds: 1024 / 48_000 };

const flat = (serial: number, width: number) => {
  const [r, g, b] = [0, 1, 2].map(
    (place) => (Math.floor(serial / LEVELS ** place) % LEVELS) * LEVEL_STEP,
  );
  return sharp({
    create: { width, height: SIDE, channels: 3, background: { r, g, b } },
  });
};
const BLANK_FRAME = await flat(0, SIDE).jpeg().toBuffer();

export const describe = (mark: Mark | null | undefined): string =>
  mark ? `${mark.owner}'s ${mark.kind} ${mark.serial}` : "nothing";

/** The devices' address for a file holds the file. */
export const uriOf = (bytes: Uint8Array): string =>
  `data:;base64,${Buffer.from(bytes).toString("base64")}`;
export const bytesAt = (uri: string): Buffer =>
  Buffer.from(uri.slice(uri.indexOf(",") + 1), "base64");

/** Makes real JPEG and M4A files that carry a mark, and reads it from whatever comes out elsewhere. */
export class Marks {
  private readonly pictures: Mark[] = [];
  private readonly sounds: Mark[] = [];
  private readonly frames: Mark[] = [];

  add(owner: string, kind: Exclude<Mark["kind"], "frame">): Mark {
    const marks = kind === "voice tag" ? this.sounds : this.pictures;
    const mark = { serial: marks.length + 1, owner, kind, at: Date.now() };
    marks.push(mark);
    return mark;
  }

  async photo({ serial }: Mark, isWide = false): Promise<Photo> {
    const [middle, end] = isWide ? [WIDE.middle, WIDE.end] : [SIDE, 0];
    const jpeg = await flat(serial, middle)
      .extend({ left: end, right: end, background: "white" })
      .jpeg({ quality: 95 })
      .toBuffer();
    return {
      bytes: new Uint8Array(jpeg),
      width: middle + 2 * end,
      height: SIDE,
    };
  }

  /** The mark in the middle of a picture, or of each of its cells. */
  async inPicture(
    jpeg: Uint8Array,
    cells?: readonly Rect[],
  ): Promise<(Mark | undefined)[]> {
    const { data, info } = await sharp(jpeg)
      .raw()
      .toBuffer({ resolveWithObject: true });
    return (cells ?? [{ ...info, x: 0, y: 0 }]).map(
      ({ x, y, width, height }) => {
        const at = 3 * ((y + (height >> 1)) * info.width + x + (width >> 1));
        const serial = data
          .subarray(at, at + 3)
          .reduceRight(
            (sum, value) => sum * LEVELS + Math.round(value / LEVEL_STEP),
            0,
          );
        return this.pictures[serial - 1];
      },
    );
  }

  async showsCroppedEnds(jpeg: Uint8Array): Promise<boolean> {
    const pixels = await sharp(jpeg).greyscale().raw().toBuffer();
    return pixels.some((value) => value > WIDE.brightness);
  }

  async sound({ serial }: Mark): Promise<Sound> {
    const seconds = serial * AAC_FRAME.seconds;
    return { bytes: await silence(seconds), ms: Math.round(seconds * 1000) };
  }

  inSound(m4a: Uint8Array): Mark | undefined {
    const serial =
      Buffer.from(m4a).toString("hex").split(AAC_FRAME.hex).length - 1;
    return this.sounds[serial - 1];
  }

  /** The relay decodes nothing, so a frame's serial follows its JPEG. A still has its shot's mark. */
  frame(owner: string, shot?: Mark): Uint8Array {
    const serial = this.frames.length + 1;
    this.frames.push(shot ?? { serial, owner, kind: "frame", at: Date.now() });
    const jpeg = Buffer.concat([BLANK_FRAME, Buffer.alloc(4)]);
    jpeg.writeUInt32BE(serial, BLANK_FRAME.length);
    return jpeg;
  }

  inFrame(jpeg: Uint8Array): { serial: number; mark: Mark | undefined } {
    const serial = Buffer.from(jpeg.subarray(-4)).readUInt32BE();
    return { serial, mark: this.frames[serial - 1] };
  }
}
