import { Directory, File, Paths } from "expo-file-system";
import type { MediaCache } from "../../../types/media";
import { ByteBudget } from "../../../utils/ByteBudget";
import { mediaTypeOf } from "../../../utils/mediaTypeOf";

const DISK_LIMIT = 200 * 1024 * 1024;

const folder = new Directory(Paths.cache, "media");
let files: ByteBudget<File> | undefined;

/** A path as a file's name, which `pathOf` can turn back. */
const nameOf = (path: string) =>
  path
    .replace(/[^a-z\d/-]/gi, (sign) => `~${sign.charCodeAt(0)}~`)
    .replaceAll("/", "_");
const pathOf = (name: string) =>
  name
    .replaceAll("_", "/")
    .replace(/~(\d+)~/g, (_, code) => String.fromCharCode(Number(code)));

/** The files of earlier launches, listed on first use. */
function kept(): ByteBudget<File> {
  if (files) return files;
  files = new ByteBudget(DISK_LIMIT, (file) => file.exists && file.delete());
  const found = (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => ({ file, savedAt: file.modificationTime ?? 0 }))
    .sort((a, b) => a.savedAt - b.savedAt);
  for (const { file } of found) {
    files.set(file.name.replace(/\.\w+$/, ""), file, file.size);
  }
  return files;
}

function peek(path: string): string | undefined {
  const file = kept().get(nameOf(path));
  // The system empties cache folders when it needs the room.
  return file?.exists ? file.uri : undefined;
}

export const mediaCache: MediaCache = {
  peek,
  read: (path) => Promise.resolve(peek(path)),

  write(path, bytes) {
    const name = nameOf(path);
    const file = new File(folder, `${name}.${mediaTypeOf(bytes).extension}`);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.writeSync(bytes);
    } catch (error) {
      // Half a file would be taken for the whole at the next launch.
      file.delete();
      throw error;
    }
    kept().set(name, file, bytes.length);
    return file.uri;
  },

  remove(isUnwanted) {
    if (kept().drop((name) => isUnwanted(pathOf(name))) === 0) return;
    // The copies that Share and Save named don't say which picture they are of.
    for (const entry of folder.exists ? folder.list() : []) {
      if (!pathOf(entry.name).startsWith("/api/")) entry.delete();
    }
  },

  clear() {
    files = undefined;
    if (folder.exists) folder.delete();
    return Promise.resolve();
  },
};
