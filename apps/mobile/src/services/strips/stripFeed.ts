import { PAGE_SIZE, type Strip, type StripPage } from "@booth/protocol";
import { Signal } from "../../utils/signal";

const CACHED_PAGES = 5;

export interface FeedState extends StripPage {
  /** Neither the cache nor the server has answered yet. */
  loading: boolean;
  /** Why the last request failed. */
  error: unknown;
}

export interface FeedSource {
  fetchPage(cursor?: string): Promise<StripPage>;
  readCache(): Promise<Strip[] | null>;
  writeCache(strips: Strip[]): Promise<void>;
  /** Whether a strip that has changed still belongs in this list. */
  admits(strip: Strip): boolean;
}

const UNKNOWN: FeedState = {
  items: [],
  nextCursor: null,
  loading: true,
  error: null,
};

/** Rolls or the Archive: the pages read so far, the first few of which outlive the app. */
export class StripFeed {
  state = UNKNOWN;
  readonly changed = new Signal();
  /** The request whose answer is wanted. Any other was overtaken, or was an earlier session's. */
  private request: object | null = null;
  private isFromServer = false;
  /** A list asks for more only once, so the wish outlasts a refresh that comes between. */
  private wantsMore = false;

  constructor(private readonly source: FeedSource) {}

  async restore(): Promise<void> {
    const items = await this.source.readCache();
    if (items && !this.isFromServer) this.set({ items, loading: false });
  }

  reset(): void {
    this.request = null;
    this.isFromServer = false;
    this.wantsMore = false;
    this.set(UNKNOWN);
  }

  /** Starts again from the first page. */
  reload(): Promise<void> {
    return this.fetch(undefined, (page) => page);
  }

  /** Renews the first page and keeps those below, so that the reader keeps their place. */
  refresh(): Promise<void> {
    return this.fetch(undefined, (page) => {
      const { items, nextCursor } = this.state;
      const last = page.items.at(-1);
      // A strip that was shown again has moved, and so is no place to join at.
      const joint = items.findIndex(
        ({ id, revision }) => id === last?.id && revision === last.revision,
      );
      if (!this.isFromServer || !page.nextCursor || joint < 0) return page;
      return { items: joined(page.items, items.slice(joint + 1)), nextCursor };
    });
  }

  async loadMore(): Promise<void> {
    const { nextCursor } = this.state;
    this.wantsMore = nextCursor !== null;
    if (this.request || !nextCursor) return;
    await this.fetch(nextCursor, (page) => ({
      ...page,
      items: joined(this.state.items, page.items),
    }));
  }

  update(strip: Strip): void {
    const { items, nextCursor } = this.state;
    const index = items.findIndex(
      ({ id, revision }) => id === strip.id && revision <= strip.revision,
    );
    if (index < 0) return;
    if (!this.source.admits(strip)) return this.drop(strip.id);
    this.keep({
      items: items.map((old, at) => (at === index ? strip : old)),
      nextCursor,
    });
  }

  drop(stripId: string): void {
    const { items, nextCursor } = this.state;
    const rest = items.filter(({ id }) => id !== stripId);
    if (rest.length < items.length) this.keep({ items: rest, nextCursor });
  }

  private async fetch(
    cursor: string | undefined,
    merge: (page: StripPage) => StripPage,
  ): Promise<void> {
    const request = (this.request = {});
    const result = await this.source.fetchPage(cursor).then(
      (page) => ({ page }),
      (error: unknown) => ({ error }),
    );
    if (this.request !== request) return;
    this.request = null;
    if ("error" in result)
      return this.set({ loading: false, error: result.error });

    const pages = merge(result.page);
    this.isFromServer = true;
    if (cursor) this.wantsMore = false;
    this.keep(pages, { loading: false, error: null });
    if (this.wantsMore) await this.loadMore();
  }

  private keep(pages: StripPage, status?: Partial<FeedState>): void {
    this.set({ ...pages, ...status });
    // The cursor is left out: a list from the cache is replaced before it is read further.
    const items = pages.items.slice(0, CACHED_PAGES * PAGE_SIZE);
    void Promise.allSettled([this.source.writeCache(items)]);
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
