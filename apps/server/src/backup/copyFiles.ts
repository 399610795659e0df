import pLimit from "p-limit";
import type { MediaStore } from "../adapters/mediaStore";
import type { Db } from "../db/tables";
import { MediaKeyRepository } from "../repositories/mediaKeyRepository";

const FILES_AT_ONCE = 8;

export interface FileCount {
  files: number;
  /** Named by a row, but not in the store. */
  missing: number;
}

/** Copies each file that the database names, but for those that `isThere` already. */
export async function copyFiles(
  db: Db,
  from: MediaStore,
  to: MediaStore,
  isThere: (key: string) => Promise<boolean> = () => Promise.resolve(false),
): Promise<FileCount> {
  const count = { files: 0, missing: 0 };
  async function copy(key: string): Promise<void> {
    if (!(await isThere(key))) {
      const bytes = await from.get(key);
      if (!bytes) return void (count.missing += 1);
      await to.put(key, bytes);
    }
    count.files += 1;
  }

  const limit = pLimit(FILES_AT_ONCE);
  for await (const keys of new MediaKeyRepository(db).used()) {
    await Promise.all(keys.map((key) => limit(copy, key)));
  }
  return count;
}
