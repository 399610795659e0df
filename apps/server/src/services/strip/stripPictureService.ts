import {
  CENTRED,
  DEFAULT_LOOK_ID,
  LOOKS,
  PLAIN_FRAME_ID,
  Refusal,
  type StripProof,
} from "@booth/protocol";
import {
  decodeFrame,
  decodeRender,
  plainFrame,
  stampStrip,
  type StripParts,
} from "../../adapters/stripPictures";
import { poseOf } from "../../domain/booth/practice";
import type { BoothRecord } from "../../domain/booth/record";
import { sharedPictureOf } from "../../domain/booth/seats";
import type { PictureKeys } from "../../domain/strip/record";
import { practiceCut } from "../booth/practiceService";
import type { MediaService } from "../media/mediaService";
import type { StorageQuota, Uploader } from "../media/storageQuota";

/** The booth says whose cuts are in its strip, also after it has closed. */
type Roll = Pick<
  BoothRecord,
  "seats" | "practiceGuests" | "round" | "stickers" | "lookId"
>;

export const NO_ROLL: Roll = {
  seats: [],
  practiceGuests: [],
  round: 0,
  stickers: [],
  lookId: DEFAULT_LOOK_ID,
};

/** Makes the stored pictures of a strip. Each call saves a new set, and changes no row. */
export class StripPictureService {
  constructor(
    private readonly files: MediaService,
    private readonly quota: StorageQuota,
  ) {}

  /** Stamps the host's renders, or plain paper. A lost cut is refused until the host accepts it. */
  async fromProof(host: Uploader, booth: BoothRecord, proof: StripProof) {
    const made = await this.stamp(booth, (format, layout) => {
      const render = proof[format];
      return render === undefined
        ? plainFrame(layout, booth.shotOn)
        : decodeRender(Buffer.from(render, "base64"), layout);
    });
    const { lostSeats } = made;
    if (lostSeats.length > 0 && !proof.acceptsLostCuts) {
      const names = booth.seats
        .filter(({ index }) => lostSeats.includes(index))
        .map(({ person }) => `${person.displayName}'s`);
      throw new Refusal(
        "cut_lost",
        `The server has lost ${names.join(" and ")} cut. Confirm again to leave a blank in its place.`,
      );
    }
    const bytes = made.cover.length + made.print.length + made.thumbnail.length;
    return {
      keys: await this.quota.spendOn(host, bytes, () => this.save(made)),
      frameStyleId:
        proof.print === undefined ? PLAIN_FRAME_ID : booth.frameStyleId,
      lostSeats,
    };
  }

  /** Stamps a strip's own pictures again. */
  async fromStrip(roll: Roll, keys: PictureKeys): Promise<PictureKeys> {
    const [cover, print] = await Promise.all([
      this.files.find(keys.cover),
      this.files.find(keys.print),
    ]);
    const made = await this.stamp(roll, (format, size) =>
      decodeFrame({ cover, print }[format], size),
    );
    return this.save(made);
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

  private async stamp(roll: Roll, frameOf: StripParts["frameOf"]) {
    const { files } = this;
    const people = roll.seats.map(async (seat) => {
      const take = sharedPictureOf(seat);
      const cut = take ? await files.find(take.mediaKey) : null;
      return { index: seat.index, cut, focus: seat.cut?.focus ?? CENTRED };
    });
    const animals = roll.practiceGuests.map(async (guest) => {
      const cut = await practiceCut(
        guest.animal,
        poseOf(roll.round, guest),
        roll.lookId,
      );
      return { index: guest.index, cut, focus: CENTRED };
    });
    const seats = await Promise.all([...people, ...animals]);
    return stampStrip({
      frameOf,
      seats,
      stickers: roll.stickers,
      tone: LOOKS[roll.lookId].tone,
    });
  }

  private async save(
    made: Record<keyof PictureKeys, Uint8Array>,
  ): Promise<PictureKeys> {
    const { files } = this;
    const [cover, print, thumbnail] = await Promise.all([
      files.save(made.cover, "jpg"),
      files.save(made.print, "jpg"),
      files.save(made.thumbnail, "jpg"),
    ]);
    return { cover, print, thumbnail };
  }
}
