import { CUT_LONG_SIDE, Refusal } from "@booth/protocol";
import { cleanPicture, previewOf } from "../../adapters/pictures";
import { cleanVoice } from "../../adapters/voices";
import { findTake, requireOpenSeat } from "../../domain/booth/cuts";
import type { PictureTake, Take, VoiceTake } from "../../domain/booth/record";
import { pictureOf, seatOf, voiceOf } from "../../domain/booth/seats";
import type { BoothChanges } from "./boothChanges";
import type { Dependencies } from "../dependencies";
import type { MediaFile, MediaService } from "../media/mediaService";
import type { Caller } from "../account/sessionService";

interface TakeAddress {
  boothId: string;
  takeId: string;
}

/** Uploads for a cut, and the locked ones' way back out. */
export class TakeService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly files: MediaService,
  ) {}

  addPicture(caller: Caller, address: TakeAddress, upload: Uint8Array) {
    return this.add<PictureTake>(caller, address, "picture", async () => {
      const { bytes, ...size } = await cleanPicture(upload, {
        width: CUT_LONG_SIDE,
        height: CUT_LONG_SIDE,
        fit: "inside",
        withoutEnlargement: true,
      });
      const mediaKey = await this.files.save(bytes, "jpg");
      return { kind: "picture", id: address.takeId, mediaKey, ...size };
    });
  }

  addVoice(caller: Caller, address: TakeAddress, upload: Uint8Array) {
    return this.add<VoiceTake>(caller, address, "voice", async () => {
      const { bytes, ms } = await cleanVoice(upload);
      const mediaKey = await this.files.save(bytes, "m4a");
      return { kind: "voice", id: address.takeId, mediaKey, ms };
    });
  }

  async readLocked(
    { userId }: Caller,
    { boothId, takeId }: TakeAddress,
    kind: Take["kind"],
  ): Promise<MediaFile> {
    const booth = await this.deps.store.booths.find(boothId);
    const seats = booth && seatOf(booth, userId) ? booth.seats : [];
    const take = seats
      .map((seat) => (kind === "picture" ? pictureOf(seat) : voiceOf(seat)))
      .find((locked) => locked?.id === takeId);
    if (!take) throw new Refusal("not_found");
    return this.files.read(take.mediaKey);
  }

  async readPreview(caller: Caller, address: TakeAddress): Promise<MediaFile> {
    const file = await this.readLocked(caller, address, "picture");
    return { ...file, bytes: await previewOf(file.bytes) };
  }

  private async add<T extends Take>(
    { userId }: Caller,
    { boothId, takeId }: TakeAddress,
    kind: T["kind"],
    store: () => Promise<T>,
  ): Promise<T> {
    // Checked before the decoding, and again by the reducer after it.
    const booth = await this.deps.store.booths.find(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    let kept = findTake(booth, userId, takeId);

    if (!kept) {
      requireOpenSeat(booth, userId);
      const take = await store();
      const after = await this.changes
        .dispatch(boothId, { type: "addTake", userId, take })
        .catch(async (error: unknown) => {
          // After any other failure the commit may have landed, so the file stays.
          if (error instanceof Refusal)
            await this.files.discard([take.mediaKey]);
          throw error;
        });
      kept = findTake(after, userId, takeId);
      if (kept?.mediaKey !== take.mediaKey)
        await this.files.discard([take.mediaKey]);
    }

    const isOfKind = (take?: Take): take is T => take?.kind === kind;
    if (isOfKind(kept)) return kept;
    throw new Refusal("bad_request", "Each take needs an id of its own.");
  }
}
