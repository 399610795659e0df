import type { Dependencies } from "../dependencies";

/** A file is written before the row that names it, so a young one may be about to be used. */
const GRACE_MS = 60 * 60 * 1000;
const SWEEP_EVERY_MS = 24 * 60 * 60 * 1000;
const OWNER_FILE = "owner";

/** Removes the files that a crash, or a store that was away, left with no row naming them. */
export class OrphanService {
  constructor(private readonly deps: Dependencies) {}

  /**
   * Whether the store is this database's. The first database to ask becomes its owner. To any
   * other, such as an empty one that was named by mistake, every file would look like an orphan.
   */
  async ownsStore(): Promise<boolean> {
    const { store, media, log } = this.deps;
    const id = await store.mediaKeys.databaseId();
    const owner = await media.get(OWNER_FILE);
    if (!owner?.length) await media.put(OWNER_FILE, Buffer.from(id));
    else if (Buffer.from(owner).toString() !== id) {
      log.warn(
        `The media store belongs to another database, so no orphan is removed. To hand it over, delete its file "${OWNER_FILE}".`,
      );
      return false;
    }
    return true;
  }

  /** Once a day, on whichever instance asks first. */
  async sweepIfDue(signal: AbortSignal): Promise<void> {
    const { store, clock, log } = this.deps;
    const asked = await store.tries.add("orphans", clock.now(), SWEEP_EVERY_MS);
    if (asked > 1) return;
    log.info({ removed: await this.sweep(signal) }, "Orphaned media removed");
  }

  /** How many files it removed. */
  async sweep(signal?: AbortSignal): Promise<number> {
    const { store, media, clock } = this.deps;
    if (!(await this.ownsStore())) return 0;
    const before = clock.now() - GRACE_MS;
    let removed = 0;
    for await (const files of media.list()) {
      if (signal?.aborted) break;
      const old = files.filter(({ writtenAt }) => writtenAt < before);
      for (const key of await store.mediaKeys.unused(
        old.map(({ key }) => key),
      )) {
        await media.remove(key);
        removed += 1;
      }
    }
    return removed;
  }
}
