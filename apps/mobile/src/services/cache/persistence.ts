import { Site, Strip } from "@booth/protocol";
import {
  hashKey,
  noop,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
} from "@tanstack/query-core";
import { z, type ZodType } from "zod";
import { PRIVATE } from "../../config/storage";
import type { MediaService } from "../strips/mediaService";
import { itemsOf, type Pages } from "./pages";

const STORED_STRIPS = 100;

export interface CacheStorage {
  read<Value>(key: string, shape: ZodType<Value>): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
}

/** Reports each new value of a query, without making it fetch. Returns how to stop. */
export function watchData<Data>(
  queryClient: QueryClient,
  key: QueryKey,
  listener: (data: Data, before?: Data) => void,
): () => void {
  let last: Data | undefined;
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash !== hashKey(key)) return;
    const before = last;
    last = queryClient.getQueryData<Data>(key);
    if (last && last !== before) listener(last, before);
  });
}

/** The queries that outlive the app, for a launch with no network. */
export class Persistence {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: CacheStorage,
    private readonly media: MediaService,
  ) {}

  async keepSite(key: QueryKey): Promise<void> {
    watchData(
      this.queryClient,
      key,
      (site) => void this.storage.write("site", site),
    );
    this.restore(key, await this.storage.read("site", Site));
  }

  /** Keeps the top of a list of strips, with their thumbnails, until `signal` aborts. */
  async keepList(
    name: string,
    { queryKey: key, meta }: { queryKey: QueryKey; meta: QueryMeta },
    signal: AbortSignal,
  ): Promise<void> {
    this.queryClient.setQueryDefaults(key, { meta, gcTime: Infinity });
    const items = await this.storage.read(PRIVATE + name, z.array(Strip));
    if (signal.aborted) return;
    // A request from before this would not read as far down as the stored rows go.
    if (items) void this.queryClient.cancelQueries({ queryKey: key });
    // It needs no cursor: a stored list is read again before it is read further.
    this.restore(
      key,
      items && {
        pages: [{ items, nextCursor: null }],
        pageParams: [undefined],
      },
    );

    const save = async (list: Pages<Strip>) => {
      const strips = itemsOf(list).slice(0, STORED_STRIPS);
      await this.storage.write(PRIVATE + name, strips);
      // One at a time, so that they never hold up what is on the screen.
      for (const { thumbnail } of strips) {
        if (this.queryClient.getQueryData(key) !== list) return;
        await this.media.uriOf(thumbnail).catch(noop);
      }
    };
    const stop = watchData<Pages<Strip>>(
      this.queryClient,
      key,
      (list) => void save(list),
    );
    signal.addEventListener("abort", stop);
  }

  private restore(key: QueryKey, data: unknown): void {
    if (data && !this.queryClient.getQueryData(key))
      this.queryClient.setQueryData(key, data, { updatedAt: 0 });
  }
}
