import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import {
  isMediaKey,
  MediaStoreError,
  type MediaStore,
  type StoredFile,
} from "./mediaStore";

export class DiskMediaStore implements MediaStore {
  constructor(private readonly root: string) {}

  async put(key: string, bytes: Uint8Array): Promise<void> {
    const path = this.pathOf(key);
    await this.check();
    const created = await mkdir(dirname(path), {
      recursive: true,
      mode: 0o700,
    });
    await writeFile(path, bytes, { flush: true }).catch(
      async (error: unknown) => {
        // Half a file would only keep a full disk full.
        await this.remove(key);
        throw error;
      },
    );
    await flushFolder(dirname(path));
    if (created) await flushFolder(this.root);
  }

  async get(key: string): Promise<Uint8Array | null> {
    const bytes = await readFile(this.pathOf(key)).catch(nullIfMissing);
    // With the whole folder away, the file may still exist.
    if (!bytes) await this.requireFolder(constants.R_OK);
    return bytes;
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  async *list(): AsyncIterable<StoredFile[]> {
    const folders = (await readdir(this.root).catch(nullIfMissing)) ?? [];
    for (const folder of folders.filter((name) => /^[\da-f]{2}$/.test(name))) {
      const files: StoredFile[] = [];
      for (const key of (await readdir(join(this.root, folder))).filter(
        isMediaKey,
      )) {
        const found = await stat(this.pathOf(key)).catch(nullIfMissing);
        if (found) files.push({ key, writtenAt: found.mtimeMs });
      }
      yield files;
    }
  }

  check(): Promise<void> {
    return this.requireFolder(constants.R_OK | constants.W_OK);
  }

  private requireFolder(mode: number): Promise<void> {
    return access(this.root, mode).catch((cause: NodeJS.ErrnoException) => {
      throw new MediaStoreError(
        cause.code === "ENOENT"
          ? "The media folder is gone. Put it back, or create an empty one to go on without its files."
          : "The media folder cannot be written to.",
        { cause },
      );
    });
  }

  private pathOf(key: string): string {
    return join(this.root, isMediaKey(key) ? key.slice(0, 2) : "", key);
  }
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** A new file's name is durable only once its folder is. Windows cannot flush a folder. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const folder = await open(path, "r");
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}
