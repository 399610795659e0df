import { isDeepStrictEqual } from "node:util";
import { Refusal, type Focus } from "@booth/protocol";
import { LRUCache } from "lru-cache";
import { contentTypeOf, newMediaKey } from "../../adapters/mediaStore";
import { previewOf, type Preview } from "../../adapters/pictures";
import type { Dependencies } from "../dependencies";
import type { StorageQuota, Uploader } from "./storageQuota";

/** About 800 previews: the takes of 200 booths. */
const PREVIEW_CACHE_BYTES = 32 * 1024 * 1024;

export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

/** Files in the media store. Whoever calls has checked access. */
export class MediaService {
  /** By the cut's key. An upload leaves its own here; any other is made when it is first fetched. */
  readonly previews = new LRUCache<string, Preview, { crop: Focus | null }>({
    maxSize: PREVIEW_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (key, _stale, { context }) =>
      previewOf((await this.read(key)).bytes, context.crop),
  });

  constructor(
    private readonly deps: Dependencies,
    private readonly quota: StorageQuota,
  ) {}

  saveUpload(
    uploader: Uploader,
    bytes: Uint8Array,
    extension: "jpg" | "m4a",
  ): Promise<string> {
    return this.quota.spendOn(uploader, bytes.length, () =>
      this.save(bytes, extension),
    );
  }

  /** Outside every quota, and into the disk's reserve if need be. */
  async save(bytes: Uint8Array, extension: "jpg" | "m4a"): Promise<string> {
    const key = newMediaKey(extension);
    await this.deps.media.put(key, bytes);
    return key;
  }

  /** For work that goes on without a file that has been lost. */
  find(key: string): Promise<Uint8Array | null> {
    return this.deps.media.get(key);
  }

  async read(key: string): Promise<MediaFile> {
    const bytes = await this.find(key);
    if (!bytes) throw new Refusal("not_found");
    return { bytes, contentType: contentTypeOf(key) };
  }

  async preview(key: string, crop: Focus | null): Promise<MediaFile> {
    // Those who ask at once share one making. A cut that is locked again can have another crop.
    const make = (forceRefresh: boolean) =>
      this.previews.forceFetch(key, { context: { crop }, forceRefresh });
    let preview = await make(false);
    while (!isDeepStrictEqual(preview.crop, crop)) preview = await make(true);
    return { bytes: preview.bytes, contentType: contentTypeOf(key) };
  }

  /** For files that no row names. It never fails: the orphan sweep takes what is left. */
  async discard(keys: string[]): Promise<void> {
    const { media, log } = this.deps;
    for (const key of keys) this.previews.delete(key);
    await Promise.all(
      keys.map((key) =>
        media.remove(key).catch((err: unknown) => {
          log.warn({ err }, "A discarded file could not be removed");
        }),
      ),
    );
  }
}
