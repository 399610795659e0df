import {
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  type Strip,
  type StripPage,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";

const CACHED_STRIPS = 100;

export interface FeedState extends StripPage {
  /** Neither the cache nor the server has answered yet. */
  loading: boolean;
  /** The rows may show what was withdrawn since, and the server has yet to say. */
  checking: boolean;
  /** Why the last request failed. */
  error: unknown;
}

export interface FeedSource {
  fetchPage(cursor: string | undefined, limit: number): Promise<StripPage>;
  readCache(): Promise<Strip[] | null>;
  writeCache(strips: Strip[]): Promise<void>;
  /** Whether a strip that has changed still belongs in this list. */
  admits(strip: Strip): boolean;
  /** The newest that is known of a strip, which a slow page must not undo. */
  newest(strip: Strip): Strip;
}

const UNKNOWN: FeedState = {
  items: [],
  nextCursor: null,
  loading: true,
  checking: true,
  error: null,
};

/** Rolls or the Archive: the rows read so far, the first hundred of which outlive the app. */
export class StripFeed {
  state = UNKNOWN;
  readonly changed = new Signal();
  /** Rows that the server no longer lists. */
  readonly withdrawn = new Signal<[Strip[]]>();
  /** The request whose answer is wanted. Any other was overtaken. */
  private request: object | null = null;
  private restored: Promise<void> | undefined;
  /** A list asks for more only once, so the wish outlasts a refresh that comes between. */
  private wantsMore = false;

  constructor(private readonly source: FeedSource) {}

  restore(): Promise<void> {
    return (this.restored ??= this.source.readCache().then((items) => {
      if (items && this.restored) this.set({ items, loading: false });
    }));
  }

  reset(): void {
    this.request = null;
    this.restored = undefined;
    this.wantsMore = false;
    this.set(UNKNOWN);
  }

  /** A refresh for rows that were out of sight, and are not to be shown until it ends. */
  check(): Promise<void> {
    this.set({ checking: true });
    return this.refresh();
  }

  /** Reads every loaded row again, so that the reader keeps their place. */
  refresh(): Promise<void> {
    return this.fetch(async () => {
      await this.restore();
      const loaded = new Set(this.state.items.map(({ id }) => id));
      let items: Strip[] = [];
      let nextCursor: string | null = null;
      let wanted = Math.max(loaded.size, PAGE_SIZE);
      do {
        const limit = Math.min(wanted - items.length, MAX_PAGE_SIZE);
        const page: StripPage = await this.source.fetchPage(
          nextCursor ?? undefined,
          limit,
        );
        items = joined(items, page.items);
        nextCursor = page.nextCursor;
        const newOnTop = items.findIndex(({ id }) => loaded.has(id));
        wanted = Math.max(wanted, loaded.size + newOnTop);
      } while (nextCursor && items.length < wanted);
      return { items, nextCursor };
    });
  }

  async loadMore(): Promise<void> {
    const { nextCursor } = this.state;
    this.wantsMore = nextCursor !== null;
    if (this.request || !nextCursor) return;
    await this.fetch(async (isWanted) => {
      const page = await this.source.fetchPage(nextCursor, PAGE_SIZE);
      if (isWanted()) this.wantsMore = false;
      return { ...page, items: joined(this.state.items, page.items) };
    });
  }

  /** The source has news of these strips. */
  revise(ids: string[]): void {
    if (this.holdsAny(ids)) this.keep(this.state);
  }

  drop(ids: string[]): void {
    if (!this.holdsAny(ids)) return;
    const { items, nextCursor } = this.state;
    this.keep({
      items: items.filter(({ id }) => !ids.includes(id)),
      nextCursor,
    });
  }

  private holdsAny(ids: string[]): boolean {
    return this.state.items.some(({ id }) => ids.includes(id));
  }

  private async fetch(
    read: (isWanted: () => boolean) => Promise<StripPage>,
  ): Promise<void> {
    const request = (this.request = {});
    const isWanted = () => this.request === request;
    const result = await read(isWanted).then(
      (rows) => ({ rows, error: null }),
      (error: unknown) => ({ rows: null, error }),
    );
    if (!isWanted()) return;
    this.request = null;
    const status = { loading: false, checking: false, error: result.error };
    if (!result.rows) return this.set(status);

    const before = this.state.items;
    const listed = new Set(result.rows.items.map(({ id }) => id));
    this.keep(result.rows, status);
    this.withdrawn.emit(before.filter(({ id }) => !listed.has(id)));
    if (this.wantsMore) await this.loadMore();
  }

  private keep(rows: StripPage, status?: Partial<FeedState>): void {
    const items = rows.items
      .map((strip) => this.source.newest(strip))
      .filter((strip) => this.source.admits(strip));
    this.set({ ...rows, items, ...status });
    // The cursor is left out: a list from the cache is read again before it is read further.
    void Promise.allSettled([
      this.source.writeCache(items.slice(0, CACHED_STRIPS)),
    ]);
  }

  private set(change: Partial<FeedState>): void {
    this.state = { ...this.state, ...change };
    this.changed.emit();
  }
}

function joined(upper: Strip[], lower: Strip[]): Strip[] {
  const ids = new Set(upper.map(({ id }) => id));
  return [...upper, ...lower.filter(({ id }) => !ids.has(id))];
}
