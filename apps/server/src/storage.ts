import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { readWallClock } from "./adapters/clock";
import { DiskMediaStore } from "./adapters/diskMediaStore";
import { FollowingClock } from "./adapters/followingClock";
import type { MediaStore } from "./adapters/mediaStore";
import { S3MediaStore } from "./adapters/s3MediaStore";
import { blameSetting } from "./config/operatorError";
import type { Settings } from "./config/settings";
import { openPostgres, openSqlite, sqliteFileIn } from "./db/connect";
import { readDatabaseClock } from "./db/postgres";
import { lockFolder } from "./db/sqlite/folderLock";

type Place = Pick<Settings, "dataDir" | "databaseUrl" | "s3">;

export const hasDatabase = ({ databaseUrl, dataDir }: Place): boolean =>
  databaseUrl !== null || existsSync(sqliteFileIn(dataDir));

export const mediaFolderIn = (dataDir: string): string =>
  join(dataDir, "media");

/** The database, migrated, the media store, and a clock that agrees with the database's. */
export async function openStorage({ dataDir, databaseUrl, s3 }: Place) {
  const db = await (databaseUrl
    ? blameSetting("DATABASE_URL", () => openPostgres(databaseUrl))
    : blameSetting("DATA_DIR", () => openSqlite(createFolder(dataDir))));
  const media: MediaStore = s3
    ? new S3MediaStore(s3)
    : new DiskMediaStore(mediaFolderIn(dataDir));
  const clock = new FollowingClock(
    databaseUrl ? () => readDatabaseClock(db) : readWallClock,
  );
  await clock.jump();
  return { db, media, clock, close: () => db.destroy() };
}
export type Storage = Awaited<ReturnType<typeof openStorage>>;

export const openFolder = (dataDir: string): Promise<Storage> =>
  openStorage({ dataDir, databaseUrl: null, s3: null });

/** SQLite serves one instance, so that instance locks its folder. Returns how to unlock it. */
export async function lockStorage({
  dataDir,
  databaseUrl,
}: Place): Promise<() => void> {
  if (databaseUrl) return () => undefined;
  return blameSetting("DATA_DIR", () => lockFolder(createFolder(dataDir)));
}

/** It holds people's faces, so other accounts on the machine stay out. */
function createFolder(path: string): string {
  mkdirSync(path, { recursive: true, mode: 0o700 });
  return path;
}
