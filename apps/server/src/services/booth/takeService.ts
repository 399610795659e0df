import { Refusal } from "@booth/protocol";
import { cleanCut } from "../../adapters/pictures";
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
      const { bytes, preview, ...size } = await cleanCut(upload);
      const mediaKey = await this.files.save(bytes, "jpg");
      this.files.previews.set(mediaKey, preview);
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

  async readLocked(caller: Caller, address: TakeAddress, kind: Take["kind"]) {
    return this.files.read(await this.lockedKey(caller, address, kind));
  }

  async readPreview(caller: Caller, address: TakeAddress): Promise<MediaFile> {
    const key = await this.lockedKey(caller, address, "picture");
    const bytes = await this.files.previews.forceFetch(key);
    return { bytes, contentType: "image/jpeg" };
  }

  private async lockedKey(
    { userId }: Caller,
    { boothId, takeId }: TakeAddress,
    kind: Take["kind"],
  ): Promise<string> {
    const booth = await this.deps.store.booths.find(boothId);
    const seats = booth && seatOf(booth, userId) ? booth.seats : [];
    const take = seats
      .map((seat) => (kind === "picture" ? pictureOf(seat) : voiceOf(seat)))
      .find((locked) => locked?.id === takeId);
    if (!take) throw new Refusal("not_found");
    return take.mediaKey;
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
