import {
  COVER,
  cropFor,
  PRINT,
  Refusal,
  type Focus,
  type Rect,
  type Stickers,
  type StripLayout,
  type StripProof,
} from "@booth/protocol";
import { queuePictureWork } from "../../adapters/pictures";
import {
  blankCells,
  cutOut,
  decodeStored,
  decodeUpload,
  encode,
  encodeThumbnail,
  shrink,
  type Bitmap,
} from "../../adapters/stripPictures";
import type { BoothRecord } from "../../domain/booth/record";
import { pictureOf } from "../../domain/booth/seats";
import {
  contrastOf,
  isLikeness,
  patchesInView,
} from "../../domain/strip/likeness";
import type { PictureKeys } from "../../domain/strip/record";
import type { MediaService } from "../media/mediaService";

const MAX_PATCHES_A_SIDE = 24;
/** Devices enlarge single pixels each in their own way, so a patch spans several. */
const MIN_PATCH_PIXELS = 12;
/** The share of each edge that is not compared, since the frame's colour bleeds into it. */
const EDGE = 0.02;

interface Sheet {
  layout: StripLayout;
  bitmap: Bitmap;
}

/** Makes the stored pictures of a strip. Each call saves a new set, and changes no row. */
export class StripPictureService {
  constructor(private readonly files: MediaService) {}

  /** From the host's renders, once every cell has proved to hold its seat's cut. */
  fromProof(booth: BoothRecord, proof: StripProof): Promise<PictureKeys> {
    return queuePictureWork(async () => {
      const cover = await decodeUpload(
        Buffer.from(proof.cover, "base64"),
        COVER,
      );
      const print = await decodeUpload(
        Buffer.from(proof.print, "base64"),
        PRINT,
      );
      const sheets = [
        { layout: COVER, bitmap: cover },
        { layout: PRINT, bitmap: print },
      ];
      for (const seat of booth.seats) {
        const take = pictureOf(seat);
        if (!take || !seat.cut) continue;
        const picture = await this.load(take.mediaKey);
        const cut = { picture, focus: seat.cut.focus, seatIndex: seat.index };
        for (const sheet of sheets) await checkCell(sheet, cut, proof.stickers);
      }
      // The host may have drawn someone who has gone since.
      const isGone = (index: number) =>
        booth.seats.every((seat) => seat.index !== index);
      return this.save(cover, print, isGone);
    });
  }

  without(keys: PictureKeys, seatIndex: number): Promise<PictureKeys> {
    return queuePictureWork(async () =>
      this.save(
        await this.load(keys.cover),
        await this.load(keys.print),
        (index) => index === seatIndex,
      ),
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

  private async load(key: string): Promise<Bitmap> {
    return decodeStored((await this.files.read(key)).bytes);
  }

  private async save(
    cover: Bitmap,
    print: Bitmap,
    isBlank: (seatIndex: number) => boolean,
  ): Promise<PictureKeys> {
    blankCells(
      cover,
      COVER.cells.filter((_, index) => isBlank(index)),
    );
    blankCells(
      print,
      PRINT.cells.filter((_, index) => isBlank(index)),
    );
    const { files } = this;
    return {
      cover: await files.save(await encode(cover), "jpg"),
      print: await files.save(await encode(print), "jpg"),
      thumbnail: await files.save(await encodeThumbnail(cover), "jpg"),
    };
  }
}

const withoutEdges = ({ x, y, width, height }: Rect): Rect => ({
  x: x + width * EDGE,
  y: y + height * EDGE,
  width: width * (1 - 2 * EDGE),
  height: height * (1 - 2 * EDGE),
});

async function checkCell(
  { layout, bitmap }: Sheet,
  cut: { picture: Bitmap; focus: Focus; seatIndex: number },
  stickers: Stickers,
): Promise<void> {
  const cell = layout.cells[cut.seatIndex];
  if (!cell) throw new RangeError(`No cell for seat ${cut.seatIndex}`);
  const crop = withoutEdges(cropFor(cut.picture, cell, cut.focus));
  const area = withoutEdges(cell);
  const side = Math.min(
    MAX_PATCHES_A_SIDE,
    Math.ceil(Math.min(crop.width, crop.height) / MIN_PATCH_PIXELS),
  );
  const used = layout.stickers.filter((_, place) => stickers[place]);
  const wanted = await cutOut(cut.picture, crop);
  const isHonest = isLikeness({
    cut: await shrink(wanted, side),
    drawn: await shrink(await cutOut(bitmap, area), side),
    inView: patchesInView(area, side, used),
    contrast: contrastOf(await shrink(wanted, side * 4)),
  });
  if (!isHonest) throw new Refusal("strip_mismatch");
}
