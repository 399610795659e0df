import { existsSync } from "node:fs";
import SQLite from "better-sqlite3";

// `secure_delete` zeroes a deleted row. Older copies of it remain in the write-ahead log, and in
// the unused parts of pages that it was once moved out of. `user_version` says whether any may.
const FILE_MAY_HOLD_COPIES = 0;
const REWRITTEN = 1;
const LOG_MAY_HOLD_COPIES = 2;

const markOf = (database: SQLite.Database) =>
  database.pragma("user_version", { simple: true });

/** Empties the log, and marks the file to be rewritten. */
export function scrub(database: SQLite.Database): void {
  database.pragma(`user_version = ${LOG_MAY_HOLD_COPIES}`);
  finishScrub(database);
}

/** The log cannot be emptied while a backup reads. The mark then stays, for any process to act on. */
export function finishScrub(database: SQLite.Database): void {
  if (markOf(database) !== LOG_MAY_HOLD_COPIES) return;
  const isBusy = database.pragma("wal_checkpoint(TRUNCATE)", { simple: true });
  if (!isBusy) database.pragma(`user_version = ${FILE_MAY_HOLD_COPIES}`);
}

/** This blocks every writer for as long as it takes, so it waits for a start or a stop. */
export function rewriteIfMarked(file: string): void {
  if (!existsSync(file)) return;
  const database = new SQLite(file);
  try {
    if (markOf(database) === REWRITTEN) return;
    database.exec(`vacuum; pragma user_version = ${REWRITTEN}`);
  } catch (error) {
    // A full disk must not keep the server from starting. The mark stays for the next time.
    if (!(error instanceof SQLite.SqliteError)) throw error;
  } finally {
    database.close();
  }
}
