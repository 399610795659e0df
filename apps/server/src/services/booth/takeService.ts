import { hasBackdrop, LOOKS, Refusal, type LookId } from "@booth/protocol";
import { cleanCut } from "../../adapters/pictures";
import { cleanVoice } from "../../adapters/voices";
import {
  findTake,
  requireBackdropSource,
  requireOpenSeat,
} from "../../domain/booth/cuts";
import type {
  BackdropTake,
  BoothRecord,
  PictureTake,
  Take,
  VoiceTake,
} from "../../domain/booth/record";
import type { BoothAction } from "../../domain/booth/reduce";
import { backdropIdOf } from "../../domain/booth/seats";
import type { BoothChanges } from "./boothChanges";
import type { Dependencies } from "../dependencies";
import type { MediaService } from "../media/mediaService";
import type { Uploader } from "../media/storageQuota";

/** The app asks for one at a time. With more, one person could fill the model's queue. */
const BACKDROPS_A_PERSON = 2;

export interface TakeAddress {
  boothId: string;
  takeId: string;
}

/** What a seat gathers for its cut. Nobody else is given any of it. */
export class TakeService {
  /** A person's id for each backdrop that this instance is making. */
  private readonly awaitingBackdrops: string[] = [];

  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly files: MediaService,
  ) {
    // The model loads during the countdown.
    changes.observe(({ before, after }) => {
      const isNewRound = after.round > (before?.round ?? 0);
      if (isNewRound && hasBackdrop(after.lookId)) deps.backdrops.warmUp();
    });
  }

  async addPicture(
    caller: Uploader,
    { boothId, takeId: id }: TakeAddress,
    upload: Uint8Array,
  ) {
    const { userId } = caller;
    const booth = await this.requireBooth(boothId);
    return this.add<PictureTake>(booth, userId, id, "picture", async () => {
      const { bytes, preview, ...size } = await cleanCut(upload);
      const mediaKey = await this.files.saveUpload(caller, bytes, "jpg");
      this.files.previews.set(mediaKey, preview);
      const take: Take = { kind: "picture", id, mediaKey, ...size };
      return { type: "addTake", userId, take };
    });
  }

  async addVoice(
    caller: Uploader,
    { boothId, takeId: id }: TakeAddress,
    upload: Uint8Array,
  ) {
    const { userId } = caller;
    const booth = await this.requireBooth(boothId);
    return this.add<VoiceTake>(booth, userId, id, "voice", async () => {
      const { bytes, ms } = await cleanVoice(upload);
      const mediaKey = await this.files.saveUpload(caller, bytes, "m4a");
      const take: Take = { kind: "voice", id, mediaKey, ms };
      return { type: "addTake", userId, take };
    });
  }

  /** It is stored before its owner sees it, so the strip gets the very pixels that they judged. */
  async addBackdrop(
    caller: Uploader,
    { boothId, takeId: pictureId }: TakeAddress,
    lookId: LookId,
    gone: AbortSignal,
  ) {
    const { userId } = caller;
    const request = { userId, pictureId, lookId };
    const booth = await this.requireBooth(boothId);
    const source = requireBackdropSource(booth, request);
    const colour = LOOKS[lookId].backdrop;
    if (!colour) throw new Refusal("bad_request", "This look has no backdrop.");

    const id = backdropIdOf(pictureId);
    const { mediaKey, doubt } = await this.add<BackdropTake>(
      booth,
      userId,
      id,
      "backdrop",
      async () => {
        const { bytes, doubt } = await this.withinShareOf(userId, async () => {
          const room = await this.files.read(source.mediaKey);
          return this.deps.backdrops.make(room.bytes, colour, gone);
        });
        const mediaKey = await this.files.saveUpload(caller, bytes, "jpg");
        return {
          type: "addBackdrop",
          ...request,
          take: { kind: "backdrop", id, mediaKey, doubt },
        };
      },
    );
    const { bytes } = await this.files.read(mediaKey);
    return { jpeg: Buffer.from(bytes).toString("base64"), doubt };
  }

  private async withinShareOf<T>(userId: string, work: () => Promise<T>) {
    const waiting = this.awaitingBackdrops;
    if (waiting.filter((id) => id === userId).length >= BACKDROPS_A_PERSON)
      throw new Refusal("busy");
    waiting.push(userId);
    return work().finally(() => waiting.splice(waiting.indexOf(userId), 1));
  }

  private async requireBooth(boothId: string): Promise<BoothRecord> {
    const booth = await this.deps.store.booths.find(boothId);
    if (!booth) throw new Refusal("no_such_booth");
    return booth;
  }

  /** Gives the take with this id. If there is none, `store` saves its file and says how to add it. */
  private async add<T extends Take>(
    booth: BoothRecord,
    userId: string,
    takeId: string,
    kind: T["kind"],
    store: () => Promise<Extract<BoothAction, { take: Take }>>,
  ): Promise<T> {
    let kept = findTake(booth, userId, takeId);

    if (!kept) {
      // Checked before the decoding, and again by the reducer after it.
      requireOpenSeat(booth, userId);
      const action = await store();
      const { mediaKey } = action.take;
      const after = await this.changes
        .dispatch(booth.id, action)
        .catch(async (error: unknown) => {
          // After any other failure the commit may have landed, so the file stays.
          if (error instanceof Refusal) await this.files.discard([mediaKey]);
          throw error;
        });
      kept = findTake(after, userId, takeId);
      if (kept?.mediaKey !== mediaKey) await this.files.discard([mediaKey]);
    }

    const isOfKind = (take?: Take): take is T => take?.kind === kind;
    if (isOfKind(kept)) return kept;
    throw new Refusal("bad_request", "Each take needs an id of its own.");
  }
}
