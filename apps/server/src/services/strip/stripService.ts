import {
  jpegWithDpi,
  PICTURE_SIZES,
  Refusal,
  type Page,
  type PrintCopy,
  type Strip,
  type StripPage,
  type StripPicture,
  type StripQuery,
  type Visibility,
} from "@booth/protocol";
import { LRUCache } from "lru-cache";
import { copyPrint } from "../../adapters/printCopies";
import { voiceOf } from "../../domain/booth/seats";
import {
  memberIdsOf,
  memberOf,
  viewOf,
  type StripRecord,
} from "../../domain/strip/record";
import type { Dependencies } from "../dependencies";
import type { MediaFile, MediaService } from "../media/mediaService";
import { requireAccount, type Caller } from "../account/sessionService";

const COPY_CACHE_BYTES = 8 * 1024 * 1024;

const viewOfPage = ({ items, nextCursor }: Page<StripRecord>): StripPage => ({
  items: items.map(viewOf),
  nextCursor,
});

/** Finished strips: who may see them, and where they are listed. */
export class StripService {
  /** Sheets and stories are never stored. Four friends who ask for one share its making. */
  private readonly copies = new LRUCache<
    string,
    Uint8Array,
    { printKey: string; copy: PrintCopy }
  >({
    maxSize: COPY_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { printKey, copy } }) =>
      copyPrint((await this.files.read(printKey)).bytes, copy),
  });

  constructor(
    private readonly deps: Dependencies,
    private readonly files: MediaService,
  ) {}

  async rolls({ userId }: Caller, query: StripQuery): Promise<StripPage> {
    return viewOfPage(await this.deps.store.strips.rolls(userId, query));
  }

  async archive({ userId }: Caller, query: StripQuery): Promise<StripPage> {
    return viewOfPage(await this.deps.store.strips.archive(userId, query));
  }

  async find(caller: Caller, stripId: string): Promise<Strip> {
    return viewOf(await this.requireVisible(caller, stripId));
  }

  async picture(
    caller: Caller,
    address: { stripId: string; edition: number; picture: StripPicture },
  ): Promise<MediaFile> {
    const strip = await this.requireVisible(caller, address.stripId);
    if (address.edition !== strip.edition) throw new Refusal("not_found");
    const { picture } = address;
    if (picture === "thumbnail") return this.files.read(strip.keys.thumbnail);
    const printKey = strip.keys.print;
    const bytes =
      picture === "sheet" || picture === "story"
        ? await this.copies.forceFetch(`${picture} of ${printKey}`, {
            context: { printKey, copy: picture },
          })
        : (await this.files.read(strip.keys[picture])).bytes;
    // Stated on the way out, so that it holds for a print stored by any version.
    const { dpi } = PICTURE_SIZES[picture];
    return {
      bytes: dpi ? jpegWithDpi(bytes, dpi) : bytes,
      contentType: "image/jpeg",
    };
  }

  async voice(
    caller: Caller,
    { stripId, voiceId }: { stripId: string; voiceId: string },
  ): Promise<MediaFile> {
    await this.requireVisible(caller, stripId);
    const booth = await this.deps.store.booths.find(stripId);
    const take = booth?.seats
      .map(voiceOf)
      .find((voice) => voice?.id === voiceId);
    if (!take) throw new Refusal("not_found");
    return this.files.read(take.mediaKey);
  }

  async setVisibility(
    caller: Caller,
    stripId: string,
    { visibility, revision }: { visibility: Visibility; revision?: number },
  ): Promise<Strip> {
    const { store, clock } = this.deps;
    if (!memberOf(await this.requireVisible(caller, stripId), caller.userId)) {
      throw new Refusal("members_only");
    }
    const { strip, hasChanged } = await store.transaction(
      async ({ strips }) => {
        const before = await strips.lock(stripId);
        if (!before || !memberOf(before, caller.userId))
          throw new Refusal("no_such_strip");
        const isShown = visibility === "shown";
        const isSoAlready = isShown === (before.shownAt !== null);
        // A "shown" from the same revision may still be on its way, and a new revision voids it.
        const voidsShowing = !isShown && revision === before.revision;
        if (isSoAlready && !voidsShowing)
          return { strip: before, hasChanged: false };
        if (isShown && revision !== undefined && revision !== before.revision)
          throw new Refusal(
            "choice_changed",
            "This strip changed just now. Check it and choose again.",
          );
        const shownAt = isShown ? await strips.topOfArchive(clock.now()) : null;
        const after = { ...before, shownAt, revision: before.revision + 1 };
        await strips.update(after);
        return { strip: after, hasChanged: true };
      },
    );
    if (hasChanged) this.announce(strip);
    return viewOf(strip);
  }

  /** Tells the members of a change that has been committed. */
  announce(strip: StripRecord): void {
    this.deps.publisher.toUsers(memberIdsOf(strip), "visibility:changed", {
      strip: viewOf(strip),
    });
  }

  /** A strip that is private, or hidden by a block, is refused like one that never was. */
  async requireVisible(caller: Caller, stripId: string): Promise<StripRecord> {
    const { userId } = caller;
    const { strips, blocks } = this.deps.store;
    const strip = await strips.find(stripId);
    if (strip && memberOf(strip, userId)) return strip;
    if (strip && strip.shownAt !== null) {
      const blocked = await blocks.among(userId, memberIdsOf(strip));
      if (blocked.length === 0) {
        requireAccount(caller);
        return strip;
      }
    }
    throw new Refusal("no_such_strip");
  }
}
