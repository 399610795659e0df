import {
  boothApi,
  PAGE_SIZE,
  type LobbyBooth,
  type LobbyPage,
} from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { Http } from "../transport/http";
import type { Realtime } from "../transport/realtime";

/** The pause between refreshes, for each later page: scrolling further costs no more a minute. */
const REFRESH_MS = 4000;

interface Lobby {
  /** Newest first. Null until the first page has come. */
  booths: LobbyBooth[] | null;
  hasMore: boolean;
  error: unknown;
}

const NO_PAGE: LobbyPage = { items: [], nextCursor: null };
const UNKNOWN: Lobby = { booths: null, hasMore: false, error: null };

const comesAfter = (booth: LobbyBooth, other: LobbyBooth) =>
  booth.createdAt === other.createdAt
    ? booth.id < other.id
    : booth.createdAt < other.createdAt;

/** The Lobby while it is watched: its first page over the socket, and later pages by HTTP. */
export class LobbyService {
  lobby = UNKNOWN;
  readonly changed = new Signal();
  private first = NO_PAGE;
  /** All that lies below the first page, once more has been asked for. */
  private later: LobbyPage | null = null;
  private isWatching = false;
  private reading: AbortController | null = null;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly realtime: Realtime,
    private readonly http: Http,
  ) {
    realtime.connection.on(() => void this.subscribe());
    realtime.on("lobby:update", (page) => this.acceptFirst(page));
  }

  watch(): void {
    this.isWatching = true;
    void this.subscribe();
  }

  /** The list stays as it is, to show at once at the next `watch`. */
  unwatch(): void {
    this.isWatching = false;
    this.stopReading();
    // A new socket watches nothing, so there is no need to say so after a drop.
    if (this.realtime.isConnected) {
      this.realtime.request("lobby:unwatch", {}).catch(() => undefined);
    }
  }

  async loadMore(): Promise<void> {
    if (!this.isWatching || !this.lobby.hasMore) return;
    await this.read(this.later ?? { ...this.first, items: [] }, 1);
  }

  /** For signing out. */
  reset(): void {
    this.stopReading();
    this.first = NO_PAGE;
    this.later = null;
    this.show(UNKNOWN);
  }

  private async subscribe(): Promise<void> {
    if (!this.isWatching || !this.realtime.isConnected) return;
    try {
      this.acceptFirst(await this.realtime.request("lobby:watch", {}));
      if (!this.reading) await this.refreshLater();
    } catch (error) {
      this.show({ ...this.lobby, error });
    }
  }

  private acceptFirst(page: LobbyPage): void {
    if (!this.isWatching) return;
    this.first = page;
    if (page.nextCursor === null) {
      this.stopReading();
      this.later = null;
    } else if (this.later) {
      // Booths that newer ones push off the first page stay in view.
      this.later = { ...this.later, items: this.lobby.booths ?? [] };
    }
    this.showPages();
  }

  private async refreshLater(): Promise<void> {
    if (!this.later || !this.isWatching) return;
    await this.read({ ...this.first, items: [] }, this.laterPageCount());
  }

  /** Reads on from the end of `start`. It takes over from any reading under way. */
  private async read(start: LobbyPage, pageCount: number): Promise<void> {
    this.stopReading();
    const { signal } = (this.reading = new AbortController());
    let { items, nextCursor } = start;
    try {
      for (let count = 0; count < pageCount && nextCursor; count++) {
        const query = { cursor: nextCursor };
        const page = await this.http.call(
          boothApi.lobby,
          { query },
          { signal },
        );
        items = [...items, ...page.items];
        nextCursor = page.nextCursor;
      }
      if (signal.aborted) return;
      this.later = { items, nextCursor };
      this.showPages();
    } catch (error) {
      if (signal.aborted) return;
      this.show({ ...this.lobby, error });
    }
    this.reading = null;
    this.refreshTimer = setTimeout(
      () => void this.refreshLater(),
      REFRESH_MS * this.laterPageCount(),
    );
  }

  private laterPageCount(): number {
    return Math.max(1, Math.ceil((this.later?.items.length ?? 0) / PAGE_SIZE));
  }

  private stopReading(): void {
    clearTimeout(this.refreshTimer);
    this.reading?.abort();
    this.reading = null;
  }

  private showPages(): void {
    const { first, later } = this;
    const last = first.items.at(-1);
    if (later && last) {
      later.items = later.items.filter((booth) => comesAfter(booth, last));
    }
    this.show({
      booths: [...first.items, ...(later?.items ?? [])],
      hasMore: (later ?? first).nextCursor !== null,
      error: null,
    });
  }

  private show(lobby: Lobby): void {
    this.lobby = lobby;
    this.changed.emit();
  }
}
