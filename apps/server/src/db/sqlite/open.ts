import { closeSync, existsSync, openSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import { makePrivate } from "../../config/privateFiles";
import { migrate } from "../migrate";
import type { Tables } from "../tables";
import { openWriter, sqliteDialect } from "./dialect";
import { finishScrub, scrub } from "./erasure";

export const sqliteFileIn = (folder: string): string =>
  join(folder, "booth.sqlite");

export async function openSqlite(folder: string) {
  const file = sqliteFileIn(folder);
  // SQLite gives the files beside it this one's mode.
  if (!existsSync(file)) closeSync(openSync(file, "a", 0o600));
  for (const suffix of ["", "-wal", "-shm"]) makePrivate(file + suffix);

  const writer = openWriter(file);
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file, writer) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {
    db,
    scrub: () => writer.betweenCommits(scrub),
    finishScrub: () => writer.betweenCommits(finishScrub),
  };
}
