import { resolve } from "node:path";
import { backUp } from "../backup/backUp";
import type { FileCount } from "../backup/copyFiles";
import { restore } from "../backup/restore";
import { OperatorError } from "../config/operatorError";
import type { OperatorCommand } from "./command";

/** The copy is kept, since most of it is better than none, but a script must not take it for whole. */
function requireWhole({ missing }: FileCount): void {
  if (missing === 0) return;
  throw new OperatorError(
    `The copy is not whole. Files that the database names, but that were missing: ${missing}.`,
  );
}

export const backupCommands: OperatorCommand[] = [
  {
    usage: "backup FOLDER",
    summary: "Copy the database and the media into a new folder",
    async run({ storage, print }, path) {
      const folder = resolve(path);
      const count = await backUp(storage, folder);
      print(`Backed up the database and ${count.files} files to ${folder}.`);
      requireWhole(count);
    },
  },
  {
    usage: "restore FOLDER",
    summary: "Fill an empty database from a backup, with the server stopped",
    startsAfresh: true,
    async run({ storage, print }, path) {
      const count = await restore(resolve(path), storage);
      print(`Restored the database and ${count.files} files.`);
      print("Everyone with an account must sign in again.");
      requireWhole(count);
    },
  },
  {
    usage: "sweep",
    summary: "Remove orphaned media now, as the server does once a day",
    async run({ services, print }) {
      print(`Removed ${await services.orphans.sweep()} orphaned files.`);
    },
  },
];
