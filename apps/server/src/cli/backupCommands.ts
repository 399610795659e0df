import { resolve } from "node:path";
import { backUp } from "../backup/backUp";
import type { FileCount } from "../backup/copyFiles";
import { restore } from "../backup/restore";
import type { OperatorCommand } from "./command";

const describe = ({ files, missing }: FileCount) =>
  `the database and ${files} files` +
  (missing > 0 ? ` (${missing} more were missing)` : "");

export const backupCommands: OperatorCommand[] = [
  {
    usage: "backup FOLDER",
    summary: "Copy the database and the media into a new folder",
    async run({ storage, print }, path) {
      const folder = resolve(path);
      const count = await backUp(storage, folder);
      print(`Backed up ${describe(count)} to ${folder}.`);
    },
  },
  {
    usage: "restore FOLDER",
    summary: "Fill an empty database from a backup, with the server stopped",
    startsAfresh: true,
    async run({ storage, print }, path) {
      print(`Restored ${describe(await restore(resolve(path), storage))}.`);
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
