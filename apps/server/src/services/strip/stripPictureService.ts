import { CENTRED, Refusal, type StripProof } from "@booth/protocol";
import {
  decodeFrame,
  decodeRender,
  stampStrip,
  type StripParts,
} from "../../adapters/stripPictures";
import { poseOf } from "../../domain/booth/practice";
import type { BoothRecord } from "../../domain/booth/record";
import { pictureOf } from "../../domain/booth/seats";
import type { PictureKeys } from "../../domain/strip/record";
import { practiceCut } from "../booth/practiceService";
import type { MediaService } from "../media/mediaService";

/** The booth says whose cuts are in its strip, also after it has closed. */
type Roll = Pick<
  BoothRecord,
  "seats" | "practiceGuests" | "round" | "stickers"
>;

export const NO_ROLL: Roll = {
  seats: [],
  practiceGuests: [],
  round: 0,
  stickers: [],
};

/** Makes the stored pictures of a strip. Each call saves a new set, and changes no row. */
export class StripPictureService {
  constructor(private readonly files: MediaService) {}

  /** Stamps the host's renders. */
  fromProof(roll: Roll, proof: StripProof): Promise<PictureKeys> {
    return this.stamp(roll, (format, size) =>
      decodeRender(Buffer.from(proof[format], "base64"), size),
    );
  }

  /** Stamps a strip's own pictures again. */
  async fromStrip(roll: Roll, keys: PictureKeys): Promise<PictureKeys> {
    const [cover, print] = await Promise.all([
      this.files.find(keys.cover),
      this.files.find(keys.print),
    ]);
    return this.stamp(roll, (format, size) =>
      decodeFrame({ cover, print }[format], size),
    );
  }

  /** Discards the pictures unless `commit` says that a row now names them. */
  async keepIf(
    keys: PictureKeys,
    commit: () => Promise<boolean>,
  ): Promise<void> {
    const isKept = await commit().catch(async (error: unknown) => {
      // After any other failure the commit may have landed, so the files stay.
      if (error instanceof Refusal) await this.discard(keys);
      throw error;
    });
    if (!isKept) await this.discard(keys);
  }

  discard(keys: PictureKeys): Promise<void> {
    return this.files.discard(Object.values(keys));
  }

  private async stamp(
    roll: Roll,
    frameOf: StripParts["frameOf"],
  ): Promise<PictureKeys> {
    const { files } = this;
    const people = roll.seats.map(async (seat) => {
      const take = pictureOf(seat);
      const cut = take ? await files.find(take.mediaKey) : null;
      return { index: seat.index, cut, focus: seat.cut?.focus ?? CENTRED };
    });
    const animals = roll.practiceGuests.map(async (guest) => {
      const cut = await practiceCut(guest.animal, poseOf(roll.round, guest));
      return { index: guest.index, cut, focus: CENTRED };
    });
    const seats = await Promise.all([...people, ...animals]);
    const made = await stampStrip({ frameOf, seats, stickers: roll.stickers });
    const [cover, print, thumbnail] = await Promise.all([
      files.save(made.cover, "jpg"),
      files.save(made.print, "jpg"),
      files.save(made.thumbnail, "jpg"),
    ]);
    return { cover, print, thumbnail };
  }
}
