import { Refusal, type Booth, type CommandRequest } from "@booth/protocol";
import { keepShownParts } from "../../adapters/pictures";
import { cropOf } from "../../adapters/shownParts";
import type { SeatRecord, Take } from "../../domain/booth/record";
import { reduce, type BoothAction } from "../../domain/booth/reduce";
import {
  pictureOf,
  seatOf,
  sharedPictureOf,
  voiceOf,
} from "../../domain/booth/seats";
import { snapshotOf, versionOf } from "../../domain/booth/snapshot";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { MediaFile, MediaService } from "../media/mediaService";
import type { BoothChanges } from "./boothChanges";
import type { TakeAddress } from "./takeService";

/** Locks cuts, and is the only way by which one reaches another member before the strip. */
export class LockedCutService {
  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly files: MediaService,
  ) {}

  async lock(
    { userId }: Caller,
    { boothId, seen, ...cut }: CommandRequest<"cut:lock">,
  ): Promise<{ booth: Booth }> {
    const action: BoothAction = { type: "lock", userId, cut, seen };
    // A dry run, so that the preview is made outside the booth's lock.
    const found = await this.deps.store.booths.find(boothId);
    const planned =
      found && seatOf(reduce(found, action, this.deps.clock.now()), userId);
    if (!planned) throw new Refusal("no_such_booth");
    const preview = await this.previewOf(planned).catch(() => null);

    const booth = await this.changes.transact(async (tx) => {
      const before = await tx.booths.lock(boothId);
      if (!before) throw new Refusal("no_such_booth");
      const after = await tx.apply(before, action);
      const memberIds = after.seats.map(({ person }) => person.id);
      // One event goes to all. Where one of them may not see the cut, the others fetch it.
      const mayAllSee = (await tx.blocks.among(userId, memberIds)).length === 0;
      if (preview && mayAllSee && after.lookId === found.lookId)
        tx.attachPreview(preview.bytes);
      return after;
    });
    return { booth: snapshotOf(booth) };
  }

  async picture(caller: Caller, address: TakeAddress): Promise<MediaFile> {
    const { seat } = await this.requireLocked(caller, address, pictureOf);
    if (seat.person.id === caller.userId)
      return this.files.read(keyOf(pictureOf(seat)));
    const { key, crop } = sharedPartOf(seat);
    const file = await this.files.read(key);
    return { ...file, bytes: await keepShownParts(file.bytes, crop) };
  }

  async preview(
    caller: Caller,
    address: TakeAddress,
    version?: string,
  ): Promise<MediaFile> {
    const locked = await this.requireLocked(caller, address, pictureOf);
    if (version && version !== locked.version) throw new Refusal("not_found");
    return this.previewOf(locked.seat);
  }

  async voice(caller: Caller, address: TakeAddress): Promise<MediaFile> {
    const { seat } = await this.requireLocked(caller, address, voiceOf);
    return this.files.read(keyOf(voiceOf(seat)));
  }

  private async previewOf(seat: SeatRecord): Promise<MediaFile> {
    const { key, crop } = sharedPartOf(seat);
    return this.files.preview(key, crop);
  }

  /** To a stranger, and across a block, a locked take is the same as none. */
  private async requireLocked(
    { userId }: Caller,
    { boothId, takeId }: TakeAddress,
    takeOf: (seat: SeatRecord) => Take | undefined,
  ) {
    const { booths, blocks } = this.deps.store;
    const booth = await booths.find(boothId);
    const seat = booth?.seats.find((each) => takeOf(each)?.id === takeId);
    if (!booth || !seat?.cut || !seatOf(booth, userId))
      throw new Refusal("not_found");
    if ((await blocks.among(userId, [seat.person.id])).length > 0)
      throw new Refusal("not_found");
    return { seat, version: versionOf(booth, seat.cut) };
  }
}

function keyOf(take: Take | undefined): string {
  if (!take) throw new Refusal("not_found");
  return take.mediaKey;
}

function sharedPartOf(seat: SeatRecord) {
  const picture = pictureOf(seat);
  if (!picture || !seat.cut) throw new Refusal("not_found");
  return {
    key: keyOf(sharedPictureOf(seat)),
    crop: cropOf(picture, seat.cut.focus),
  };
}
