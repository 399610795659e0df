import { InfiniteQueryObserver, noop } from "@tanstack/query-core";
import {
  itemsOf,
  type PagedQuery,
} from "../../mobile/src/services/cache/pages";
import { ServerCache } from "../../mobile/src/services/cache/serverCache";
import type { Client } from "../../mobile/src/services/client";
import { MediaService } from "../../mobile/src/services/strips/mediaService";

/** The app's cache, on a device whose storage is two maps. Pass them again for a later launch. */
export function cachedDevice(
  client: Client,
  {
    files = new Map<string, string>(),
    stored = new Map<string, unknown>(),
  } = {},
) {
  const media = new MediaService(client.http, {
    peek: (path) => files.get(path),
    read: (path) => Promise.resolve(files.get(path)),
    write(path) {
      files.set(path, path);
      return path;
    },
    remove(isUnwanted) {
      for (const path of files.keys()) if (isUnwanted(path)) files.delete(path);
    },
    clear: () => Promise.resolve(files.clear()),
  });
  const cache = new ServerCache(client, media, {
    read: (key, shape) =>
      Promise.resolve(shape.safeParse(stored.get(key)).data ?? null),
    write: (key, value) => Promise.resolve(void stored.set(key, value)),
  });

  /** A list, as a screen holds it. */
  function watch<Item>(query: PagedQuery<Item>) {
    const observer = new InfiniteQueryObserver(cache.queryClient, query);
    return {
      stop: observer.subscribe(noop),
      state: () => observer.getCurrentResult(),
      items: () => itemsOf(observer.getCurrentResult().data),
      refresh: () => observer.refetch(),
      loadMore: () => observer.fetchNextPage({ cancelRefetch: false }),
    };
  }
  return { cache, media, files, stored, watch };
}
