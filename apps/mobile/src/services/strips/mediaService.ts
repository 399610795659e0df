import { Refusal } from "@booth/protocol";
import type { MediaCache, MediaSource } from "../../types/media";

/** Pictures and voice tags, downloaded once. The content of a path never changes. */
export class MediaService implements MediaSource {
  private loading = new Map<string, Promise<string>>();

  constructor(
    private readonly http: { download(path: string): Promise<Uint8Array> },
    private readonly cache: MediaCache,
  ) {}

  peek(path: string): string | undefined {
    return this.cache.peek(path);
  }

  /** A file on a phone and an object URL in a browser. Ask again for each use. */
  uriOf(path: string): Promise<string> {
    const { loading } = this;
    const uri =
      loading.get(path) ?? this.load(path).finally(() => loading.delete(path));
    loading.set(path, uri);
    return uri;
  }

  /** Takes content that came another way, so that it is never downloaded. */
  prime(path: string, bytes: Uint8Array): string {
    return this.cache.peek(path) ?? this.cache.write(path, bytes);
  }

  /** Forgets everything, downloads under way included. */
  clear(): Promise<void> {
    this.loading = new Map();
    return this.cache.clear();
  }

  private async load(path: string): Promise<string> {
    const startedIn = this.loading;
    const cached = await this.cache.read(path);
    if (cached) return cached;
    const bytes = await this.http.download(path);
    if (this.loading !== startedIn) throw new Refusal("unauthorized");
    return this.prime(path, bytes);
  }
}
