import { Readable } from "node:stream";
import type { MediaStore } from "../../apps/server/src/adapters/mediaStore";

/** In place of the disk, whose threads the clock would have to wait for every second. */
export function memoryMediaStore(): MediaStore {
  const files = new Map<
    string,
    { key: string; bytes: Uint8Array; writtenAt: number }
  >();
  return {
    put: (key, bytes) =>
      Promise.resolve(
        void files.set(key, {
          key,
          bytes: Buffer.from(bytes),
          writtenAt: Date.now(),
        }),
      ),
    get: (key) => Promise.resolve(files.get(key)?.bytes ?? null),
    remove: (key) => Promise.resolve(void files.delete(key)),
    list: () => Readable.from([[...files.values()]]),
    check: () => Promise.resolve(),
  };
}
