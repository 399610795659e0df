import {
  clear,
  createStore,
  del,
  delMany,
  entries,
  get,
  keys,
  set,
} from "idb-keyval";
import type { MediaCache } from "../../../types/media";
import { ByteBudget } from "../../../utils/ByteBudget";
import { mediaTypeOf } from "../../../utils/mediaTypeOf";

const MEMORY_LIMIT = 8 * 1024 * 1024;
const DISK_LIMIT = 100 * 1024 * 1024;

interface Saved {
  blob: Blob;
  savedAt: number;
}

const store = createStore("media", "files");
const urls = new ByteBudget<string>(MEMORY_LIMIT, (url) =>
  URL.revokeObjectURL(url),
);
let savedPaths: Promise<ByteBudget<string>> | undefined;

/** Private windows and full disks refuse storage. Pictures then last as long as the page. */
const withoutStorage = () => undefined;

async function listSaved(): Promise<ByteBudget<string>> {
  const paths = new ByteBudget<string>(DISK_LIMIT, (path) => {
    del(path, store).catch(withoutStorage);
  });
  const found = await entries<string, Saved>(store);
  found.sort(([, a], [, b]) => a.savedAt - b.savedAt);
  for (const [path, { blob }] of found) paths.set(path, path, blob.size);
  return paths;
}

async function save(path: string, blob: Blob): Promise<void> {
  await set(path, { blob, savedAt: Date.now() } satisfies Saved, store);
  (await (savedPaths ??= listSaved())).set(path, path, blob.size);
}

function urlOf(path: string, blob: Blob): string {
  const url = urls.get(path) ?? URL.createObjectURL(blob);
  urls.set(path, url, blob.size);
  return url;
}

export const mediaCache: MediaCache = {
  peek: (path) => urls.get(path),

  async read(path) {
    const url = urls.get(path);
    if (url) return url;
    const saved = await get<Saved>(path, store).catch(withoutStorage);
    return saved && urlOf(path, saved.blob);
  },

  write(path, bytes) {
    const blob = new Blob([bytes.slice()], { type: mediaTypeOf(bytes).mime });
    save(path, blob).catch(withoutStorage);
    return urlOf(path, blob);
  },

  remove(isUnwanted) {
    urls.drop(isUnwanted);
    // By the store's own keys, since another tab may have saved some.
    keys<string>(store)
      .then((paths) => delMany(paths.filter(isUnwanted), store))
      .then(async () => (await savedPaths)?.drop(isUnwanted))
      .catch(withoutStorage);
  },

  clear() {
    urls.clear();
    savedPaths = undefined;
    return clear(store).catch(withoutStorage);
  },
};
