import { isRefusal, Refusal } from "@booth/protocol";
import type { MediaCache, MediaSource, PathTest } from "../../types/media";
import { Signal } from "../../utils/signal";

/** The id of the strip or booth that a file belongs to, if any. A strip has its booth's. */
export const ownerOf = (path: string): string =>
  /^\/api\/(?:strips|booths)\/([^/]+)/.exec(path)?.[1] ?? "";

/** Pictures and voice tags, downloaded once. The content of a path never changes. */
export class MediaService implements MediaSource {
  /** The server has no such file for me. */
  readonly refused = new Signal<[path: string]>();
  /** These files have left the device, so whatever plays one stops. */
  readonly removed = new Signal<[PathTest]>();
  private readonly loading = new Map<string, Promise<string>>();

  constructor(
    private readonly http: { download(path: string): Promise<Uint8Array> },
    private readonly cache: MediaCache,
  ) {}

  peek(path: string): string | undefined {
    return this.cache.peek(path);
  }

  /** A file on a phone and an object URL in a browser. Ask again for each use. */
  uriOf(path: string): Promise<string> {
    const isWanted = () => this.loading.get(path) === uri;
    const uri: Promise<string> =
      this.loading.get(path) ??
      this.load(path, isWanted).finally(() => {
        if (isWanted()) this.loading.delete(path);
      });
    this.loading.set(path, uri);
    return uri;
  }

  /** Takes content that came another way, so that it is never downloaded. */
  prime(path: string, bytes: Uint8Array): string {
    return this.cache.peek(path) ?? this.cache.write(path, bytes);
  }

  clear(): Promise<void> {
    this.loading.clear();
    return this.cache.clear();
  }

  /** Downloads under way are included. */
  remove(isUnwanted: PathTest): void {
    for (const path of this.loading.keys()) {
      if (isUnwanted(path)) this.loading.delete(path);
    }
    this.removed.emit(isUnwanted);
    this.cache.remove(isUnwanted);
  }

  private async load(path: string, isWanted: () => boolean): Promise<string> {
    const cached = await this.cache.read(path);
    if (cached) return cached;
    const bytes = await this.http.download(path).catch((error: unknown) => {
      if (isRefusal(error, "not_found") || isRefusal(error, "no_such_strip"))
        this.refused.emit(path);
      throw error;
    });
    if (!isWanted()) throw new Refusal("cancelled");
    return this.prime(path, bytes);
  }
}
