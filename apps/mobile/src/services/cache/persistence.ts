import { Site, Strip } from "@booth/protocol";
import { noop, type QueryKey } from "@tanstack/query-core";
import type { ZodType } from "zod";
import { PRIVATE } from "../../config/storage";
import { itemsOf, type Pages } from "./pages";
import type { ServerCache } from "./serverCache";

const STORED_LISTS = ["rolls", "archive"] as const;
const STORED_STRIPS = 100;
/** This many of the newest can be saved with no network, though they were never opened. */
const STORED_IN_FULL = { rolls: 20, archive: 0 };

export interface CacheStorage {
  read<Value>(key: string, shape: ZodType<Value>): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
}

/** Keeps what is on the device in step with the cache, for a launch with no network. */
export function persist({ queries, queryClient, media, storage }: ServerCache) {
  function watch<Data>(
    query: () => { queryKey: QueryKey },
    listener: (data: Data) => unknown,
  ) {
    let last: Data | undefined;
    queryClient.getQueryCache().subscribe(() => {
      const before = last;
      last = queryClient.getQueryData<Data>(query().queryKey);
      if (last && last !== before) listener(last);
    });
  }

  void storage.read("site", Site).then((stored) => {
    if (stored)
      queryClient.setQueryData<Site>(["site"], (now) => now ?? stored);
  });
  watch(queries.site, (site) => storage.write("site", site));
  for (const name of STORED_LISTS) {
    watch<Pages<Strip>>(queries[name], async (list) => {
      const strips = itemsOf(list).slice(0, STORED_STRIPS);
      await storage.write(PRIVATE + name, strips);
      const paths = [
        ...strips.map(({ thumbnail }) => thumbnail),
        ...strips
          .slice(0, STORED_IN_FULL[name])
          .flatMap(({ print, cover }) => [print, cover]),
      ];
      // One at a time, so that they never hold up what is on the screen.
      for (const path of paths) {
        if (queryClient.getQueryData(queries[name]().queryKey) !== list) return;
        await media.uriOf(path).catch(noop);
      }
    });
  }
}

export const restoreLists = ({ queries, queryClient, storage }: ServerCache) =>
  Promise.all(
    STORED_LISTS.map(async (name) => {
      const { queryKey } = queries[name]();
      const items = await storage.read(PRIVATE + name, Strip.array());
      const isSameUser = queries[name]().queryKey[0] === queryKey[0];
      if (!items || !isSameUser || queryClient.getQueryData(queryKey)) return;
      // A request from before this would not read as far down as the stored rows go.
      void queryClient.cancelQueries({ queryKey });
      // It needs no cursor: a stored list is read again before it is read further.
      const pages = [{ items, nextCursor: null }];
      queryClient.setQueryData(queryKey, { pages, pageParams: [undefined] });
    }),
  );
