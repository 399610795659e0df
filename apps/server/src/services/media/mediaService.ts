import { Refusal } from "@booth/protocol";
import { contentTypeOf, newMediaKey } from "../../adapters/mediaStore";
import type { Dependencies } from "../dependencies";

export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

/** Files in the media store. Whoever calls has checked access. */
export class MediaService {
  constructor(private readonly deps: Dependencies) {}

  async save(bytes: Uint8Array, extension: "jpg" | "m4a"): Promise<string> {
    const key = newMediaKey(extension);
    await this.deps.media.put(key, bytes);
    return key;
  }

  async read(key: string): Promise<MediaFile> {
    const bytes = await this.deps.media.get(key);
    if (!bytes) throw new Refusal("not_found");
    return { bytes, contentType: contentTypeOf(key) };
  }

  /** For files that no row names. It never fails: the orphan sweep takes what is left. */
  async discard(keys: string[]): Promise<void> {
    const { media, log } = this.deps;
    await Promise.all(
      keys.map((key) =>
        media.remove(key).catch((err: unknown) => {
          log.warn({ err }, "A discarded file could not be removed");
        }),
      ),
    );
  }
}
