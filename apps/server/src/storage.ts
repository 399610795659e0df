import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Logger } from "pino";
import { DiskMediaStore } from "./adapters/diskMediaStore";
import type { Settings } from "./config/settings";
import { openDatabase } from "./db/connect";

export const hasDatabase = ({ databaseUrl, dataDir }: Settings): boolean =>
  databaseUrl !== null || existsSync(join(dataDir, "booth.sqlite"));

/** The database, migrated, and the media store. */
export async function openStorage({ dataDir }: Settings, log: Logger) {
  const db = await openDatabase(dataDir);
  log.debug("The database is open");
  const media = new DiskMediaStore(join(dataDir, "media"));
  return { db, media, close: () => db.destroy() };
}
export type Storage = Awaited<ReturnType<typeof openStorage>>;
