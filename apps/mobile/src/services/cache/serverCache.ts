import { isRefusal, type LobbyBooth } from "@booth/protocol";
import {
  InfiniteQueryObserver,
  noop,
  QueryClient,
  QueryObserver,
  type Query,
  type QueryFilters,
} from "@tanstack/query-core";
import type { Client } from "../client";
import { ownerOf, type MediaService } from "../strips/mediaService";
import { HeldStrips } from "./heldStrips";
import { withFirstPage } from "./lobbyQuery";
import type { Pages } from "./pages";
import { persist, restoreLists, type CacheStorage } from "./persistence";
import { createQueries, type Queries } from "./queries";

/** The app's one cache of the server's data, and what keeps it true. */
export class ServerCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Whether we are online is for `Connectivity` to say, not the device.
        networkMode: "always",
        // Only a request that a new token of the same person cut short is sent again unasked.
        retry: (failures, error) =>
          failures === 0 && isRefusal(error, "cancelled"),
        // Nothing keeps an unwatched query true, so it goes as soon as its screen has.
        gcTime: 1000,
      },
    },
  });
  readonly queries: Queries;
  readonly strips: HeldStrips;
  private userId: string | null = null;

  constructor(
    private readonly client: Client,
    readonly media: MediaService,
    readonly storage: CacheStorage,
  ) {
    this.queries = createQueries(client, this.queryClient);
    const queryCache = this.queryClient.getQueryCache();
    this.strips = new HeldStrips(queryCache, media, client.tracker);
    persist(this);
    this.follow(client);
  }

  /** For a session's start. What can be seen offline is kept true from here on, whichever screen is open. */
  async open(): Promise<void> {
    const { queries, queryClient, client } = this;
    const userId = (this.userId = client.credentials.userId);
    await restoreLists(this);
    if (userId !== client.credentials.userId) return;
    // Nothing would tell us of a withdrawal from whatever else earlier launches saved.
    this.strips.dropOtherFiles();

    const rolls = queries.rolls();
    // These observers go with their queries, at `close`.
    new QueryObserver(queryClient, queries.blocks()).subscribe(noop);
    new InfiniteQueryObserver(queryClient, rolls).subscribe(noop);
    new InfiniteQueryObserver(queryClient, queries.unfinishedRolls()).subscribe(
      noop,
    );
    new InfiniteQueryObserver(queryClient, {
      ...queries.archive(),
      enabled: ({ state }) => state.data !== undefined,
    }).subscribe(noop);
    await queryClient.invalidateQueries(rolls, { cancelRefetch: false });
  }

  /** For a session's end. */
  close(): void {
    this.queryClient.removeQueries({ queryKey: [this.userId] });
  }

  /** Asks again. An answer that is on its way may be from before the change, so it is dropped. */
  refresh(filters: QueryFilters = { queryKey: [this.userId] }): Promise<void> {
    const found = this.queryClient.getQueryCache().findAll(filters);
    const predicate = (query: Query) => found.includes(query);
    // Invalidating does that by itself only for a query that has data.
    for (const query of found) {
      if (query.state.data === undefined) void query.cancel({ revert: true });
    }
    return this.queryClient.invalidateQueries({ predicate });
  }

  /** All that its organiser sees of a party, with the list of parties and any open strip. */
  refreshParty(id: string): Promise<void> {
    const parts: unknown[] = [id, "parties", "strip"];
    return this.refresh({
      predicate: ({ queryKey }) => queryKey.some((key) => parts.includes(key)),
    });
  }

  private follow({ realtime, strips, tracker }: Client): void {
    const { queries, queryClient } = this;
    const restart = (kind: "strip" | "strips") =>
      void this.refresh({
        queryKey: [this.userId, kind],
        fetchStatus: "fetching",
      });

    realtime.connection.on(
      (isConnected) => void (isConnected && this.refresh()),
    );
    realtime.on("strips:changed", () => void this.refresh());
    realtime.on(
      "party:changed",
      ({ partyId }) => void this.refreshParty(partyId),
    );
    tracker.ended.on(() => void this.refresh(queries.unfinishedRolls()));
    realtime.on("booth:closed", ({ booth }) => {
      void this.refresh(queries.unfinishedRolls());
      if (booth.endReason === "archived") void this.refresh(queries.rolls());
    });
    realtime.on("visibility:changed", (change) => {
      if (!("strip" in change)) return;
      restart("strip");
      restart("strips");
      void this.refresh(queries.archive());
    });
    realtime.on("lobby:update", (page) =>
      queryClient.setQueryData<Pages<LobbyBooth>>(
        queries.lobby().queryKey,
        (lobby) => lobby && withFirstPage(lobby, page),
      ),
    );
    strips.seen.on((strip) =>
      queryClient.setQueryData(queries.strip(strip.id).queryKey, strip),
    );
    strips.lost.on((id) => {
      restart("strips");
      this.strips.remove(id);
    });
    // A file that is refused is the first sign that its strip has changed.
    this.media.refused.on((path) => {
      if (this.strips.find(ownerOf(path)))
        strips.find(ownerOf(path)).catch(noop);
    });
  }
}
