import type { Tables } from "./tables";

type MediaColumn = {
  [T in keyof Tables]: `${T}.${keyof Tables[T] & `${string}Key`}`;
}[keyof Tables];

/**
 * A column whose name ends in `Key` names a file in the media store. Leaving one out of here does
 * not compile, because its files would be swept as orphans and left out of backups. Each
 * needs an index.
 */
const NAMES: Record<MediaColumn, true> = {
  "strips.coverKey": true,
  "strips.printKey": true,
  "strips.thumbnailKey": true,
  "takes.mediaKey": true,
  "users.portraitKey": true,
};

export const mediaColumns = Object.keys(NAMES).map((name) => {
  const [table = "", column = ""] = name.split(".");
  return { table, column };
});
