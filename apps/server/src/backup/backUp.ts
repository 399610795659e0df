import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import { dirname } from "node:path";
import { OperatorError } from "../config/operatorError";
import { copyRows, tablesOf } from "../db/copyRows";
import { MediaKeyRepository } from "../repositories/mediaKeyRepository";
import { openFolder, type Storage } from "../storage";
import { copyFiles, type FileCount } from "./copyFiles";
import { withScratchFolder } from "./scratchFolder";

const MAX_PASSES = 4;

/** Writes a new folder in the form of a `DATA_DIR`. It gets its name only once it is whole. */
export async function backUp(
  source: Storage,
  folder: string,
): Promise<FileCount> {
  if (existsSync(folder)) {
    throw new OperatorError(
      `${folder} exists. Name a new folder for the backup.`,
    );
  }
  await mkdir(dirname(folder), { recursive: true });
  return withScratchFolder(`${folder}.unfinished-`, async (unfinished) => {
    const copy = await openFolder(unfinished);
    const count = await fill(copy, source).finally(copy.close);
    await rename(unfinished, folder);
    return count;
  });
}

async function fill(
  { db, media }: Storage,
  source: Storage,
): Promise<FileCount> {
  const tables = await tablesOf(db);
  const isThere = async (key: string) => (await media.get(key)) !== null;
  // A running server may delete a file between the rows and the files. Later passes are short.
  for (let pass = 1; ; pass += 1) {
    await copyRows(source.db, db, tables);
    const count = await copyFiles(db, source.media, media, isThere);
    if (count.missing > 0 && pass < MAX_PASSES) continue;

    for await (const files of media.list()) {
      const keys = files.map(({ key }) => key);
      for (const key of await new MediaKeyRepository(db).unused(keys))
        await media.remove(key);
    }
    return count;
  }
}
