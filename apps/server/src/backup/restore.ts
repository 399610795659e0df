import { existsSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DiskMediaStore } from "../adapters/diskMediaStore";
import { OperatorError } from "../config/operatorError";
import { sqliteFileIn } from "../db/sqlite/open";
import { copyRows, tablesOf } from "../db/copyRows";
import type { Db } from "../db/tables";
import { createStore } from "../repositories/store";
import { DEAD_AFTER_MS } from "../services/runtime/instanceService";
import { mediaFolderIn, openFolder, type Storage } from "../storage";
import { copyFiles, type FileCount } from "./copyFiles";
import { withScratchFolder } from "./scratchFolder";

/** Fills an unused database, of either kind, and its store. If it fails, it can be run again. */
export async function restore(
  folder: string,
  target: Storage,
): Promise<FileCount> {
  if (!existsSync(sqliteFileIn(folder)))
    throw new OperatorError(`There is no backup in ${folder}.`);
  await requireUnused(target);

  // Opening a database migrates it, and the backup must stay as it is.
  return withScratchFolder(
    join(tmpdir(), "booth-restore-"),
    async (scratch) => {
      // The folder of a server that crashed has its last commits in the log.
      for (const suffix of ["", "-wal"]) {
        const file = sqliteFileIn(folder) + suffix;
        if (existsSync(file))
          await copyFile(file, sqliteFileIn(scratch) + suffix);
      }
      const { db, close } = await openFolder(scratch);
      try {
        const count = await copyFiles(
          db,
          new DiskMediaStore(mediaFolderIn(folder)),
          target.media,
        );
        await signAccountsOut(db);
        await requireUnused(target);
        await copyRows(db, target.db, await tablesOf(db));
        return count;
      } finally {
        await close();
      }
    },
  );
}

/**
 * A session or a link may have been ended since the backup. People with an account can sign in
 * again, but someone with only a name has no other way back to their strips.
 */
async function signAccountsOut(db: Db): Promise<void> {
  const accounts = db
    .selectFrom("users")
    .select("id")
    .where("kind", "=", "account");
  await db.deleteFrom("sessions").where("userId", "in", accounts).execute();
  await db.deleteFrom("tickets").execute();
  await db.deleteFrom("partyScreens").execute();
}

async function requireUnused({ db, clock }: Storage): Promise<void> {
  const { counts, instances } = createStore(db);
  if (await counts.hasUsers()) {
    throw new OperatorError(
      "This database has accounts. Restore into a new DATA_DIR or an empty database.",
    );
  }
  const isRunning = (await instances.all()).some(
    ({ stopped, beatAt }) => !stopped && clock.now() - beatAt < DEAD_AFTER_MS,
  );
  if (isRunning)
    throw new OperatorError("A server is using this database. Stop it first.");
}
