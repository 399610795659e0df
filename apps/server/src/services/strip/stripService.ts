import {
  jpegWithDpi,
  PICTURE_SIZES,
  readInviteCode,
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
import type { Repositories } from "../../repositories/store";
import type { Dependencies } from "../dependencies";
import type { MediaFile, MediaService } from "../media/mediaService";
import { requireMayShow } from "../party/access";
import { requireAccount, type Caller } from "../account/sessionService";

const COPY_CACHE_BYTES = 8 * 1024 * 1024;

export interface PictureAddress {
  stripId: string;
  edition: number;
  picture: StripPicture;
}

export const viewOfPage = ({
  items,
  nextCursor,
}: Page<StripRecord>): StripPage => ({
  items: items.map(viewOf),
  nextCursor,
});

/** The `shownAt` of a strip that a member shows now, or why they cannot. */
export async function placeToShow(
  tx: Repositories,
  { party }: Pick<StripRecord, "party">,
  userId: string,
  now: number,
): Promise<number> {
  if (!party) return tx.strips.topOfArchive(now);
  if (party.keptOff)
    throw new Refusal(
      party.keptOff === "hidden" ? "strip_hidden" : "party_deleted",
    );
  await requireMayShow(tx, party, userId);
  return now;
}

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

  /** It finds only the caller's own, so it is no way to guess codes, and outlasts a code's rest. */
  async idByCode({ userId }: Caller, code: string) {
    const stripId = await this.deps.store.strips.idByCode(
      userId,
      readInviteCode(code),
    );
    return { stripId: stripId ?? null };
  }

  async picture(caller: Caller, address: PictureAddress): Promise<MediaFile> {
    return this.readPicture(
      await this.requireVisible(caller, address.stripId),
      address,
    );
  }

  /** Whoever calls has checked access. */
  async readPicture(
    strip: StripRecord,
    { edition, picture }: Omit<PictureAddress, "stripId">,
  ): Promise<MediaFile> {
    if (edition !== strip.edition) throw new Refusal("not_found");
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
    const { strip, hasChanged } = await store.transaction(async (tx) => {
      const { strips } = tx;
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
      const shownAt = isShown
        ? await placeToShow(tx, before, caller.userId, clock.now())
        : null;
      const after = { ...before, shownAt, revision: before.revision + 1 };
      await strips.update(after);
      return { strip: after, hasChanged: true };
    });
    if (hasChanged) await this.announce(strip);
    return viewOf(strip);
  }

  /** Tells the members, and the organiser of its party, of a change that has been committed. */
  async announce(strip: StripRecord): Promise<void> {
    this.deps.publisher.toUsers(memberIdsOf(strip), "visibility:changed", {
      strip: viewOf(strip),
    });
    await this.announceToOrganiser(strip);
  }

  async announceToOrganiser({
    party,
  }: {
    party: { id: string } | null;
  }): Promise<void> {
    const { store, publisher } = this.deps;
    const found = party && (await store.parties.find(party.id));
    if (found)
      publisher.toUsers([found.organiserId], "party:changed", {
        partyId: found.id,
      });
  }

  /** A strip that is private, or hidden by a block, is refused like one that never was. */
  async requireVisible(caller: Caller, stripId: string): Promise<StripRecord> {
    const { userId } = caller;
    const { strips, blocks, parties } = this.deps.store;
    const strip = await strips.find(stripId);
    if (strip && memberOf(strip, userId)) return strip;
    if (strip?.party) {
      const party = await parties.find(strip.party.id);
      if (strip.shownAt !== null && party?.organiserId === userId) return strip;
    } else if (strip && strip.shownAt !== null) {
      const blocked = await blocks.among(userId, memberIdsOf(strip));
      if (blocked.length === 0) {
        requireAccount(caller);
        return strip;
      }
    }
    throw new Refusal("no_such_strip");
  }
}
