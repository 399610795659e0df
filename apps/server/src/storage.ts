import { existsSync } from "node:fs";
import { join } from "node:path";
import { readWallClock } from "./adapters/clock";
import { DiskMediaStore } from "./adapters/diskMediaStore";
import { diskSpaceOf } from "./adapters/diskSpace";
import { FollowingClock } from "./adapters/followingClock";
import type { MediaStore } from "./adapters/mediaStore";
import { createPrivateFolder, makePrivate } from "./config/privateFiles";
import { S3MediaStore } from "./adapters/s3MediaStore";
import { blameSetting } from "./config/operatorError";
import type { Settings } from "./config/settings";
import { openPostgres, readDatabaseClock } from "./db/postgres/open";
import { rewriteIfMarked } from "./db/sqlite/erasure";
import { lockFolder } from "./db/sqlite/folderLock";
import { openSqlite, sqliteFileIn } from "./db/sqlite/open";
import type { Db } from "./db/tables";
import { MediaKeyRepository } from "./repositories/mediaKeyRepository";

type Place = Pick<Settings, "dataDir" | "databaseUrl" | "s3">;

export const hasDatabase = ({ databaseUrl, dataDir }: Place): boolean =>
  databaseUrl !== null || existsSync(sqliteFileIn(dataDir));

export const mediaFolderIn = (dataDir: string): string =>
  join(dataDir, "media");

/** The database, migrated, the media store, and a clock that agrees with the database's. */
export async function openStorage({ dataDir, databaseUrl, s3 }: Place) {
  const { db, ...erasure } = await (databaseUrl
    ? blameSetting("DATABASE_URL", () => openPostgres(databaseUrl))
    : blameSetting("DATA_DIR", () => openSqlite(createPrivateFolder(dataDir))));
  const media: MediaStore = s3
    ? new S3MediaStore(s3)
    : await blameSetting("DATA_DIR", () => openMediaFolder(dataDir, db));
  const clock = new FollowingClock(
    databaseUrl ? () => readDatabaseClock(db) : readWallClock,
  );
  await clock.jump();
  const folders = [
    ...(databaseUrl ? [] : [dataDir]),
    ...(s3 ? [] : [mediaFolderIn(dataDir)]),
  ];
  // The media store reports a missing folder, in better words.
  const diskSpace = () =>
    Promise.all(folders.filter(existsSync).map(diskSpaceOf));
  return { db, media, clock, ...erasure, diskSpace, close: () => db.destroy() };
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
  const file = sqliteFileIn(dataDir);
  return blameSetting("DATA_DIR", () => {
    const unlock = lockFolder(createPrivateFolder(dataDir));
    rewriteIfMarked(file);
    return () => {
      rewriteIfMarked(file);
      unlock();
    };
  });
}

/** Once rows name files, a missing folder is a fault, which a new and empty one would hide. */
async function openMediaFolder(dataDir: string, db: Db): Promise<MediaStore> {
  const folder = mediaFolderIn(dataDir);
  const { done: namesNoFile } = await new MediaKeyRepository(db).used().next();
  if (namesNoFile) createPrivateFolder(folder);
  makePrivate(folder);
  return new DiskMediaStore(folder);
}
