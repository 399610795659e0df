import { boothApi, type LobbyBooth, type LobbyPage } from "@booth/protocol";
import type { QueryKey } from "@tanstack/query-core";
import type { Client } from "../client";
import { itemsOf, pagedQuery, type Pages } from "./pages";

type Lobby = Pages<LobbyBooth>;

/** The pause between refreshes, for each later page: scrolling further costs no more a minute. */
const REFRESH_MS = 4000;

/** Reading the first page starts the socket's updates of it. No event tells of later pages. */
export const lobbyQuery = (key: QueryKey, { http, realtime }: Client) => ({
  ...pagedQuery(key, (cursor) =>
    cursor
      ? http.call(boothApi.lobby, { query: { cursor } })
      : realtime.request("lobby:watch", {}),
  ),
  refetchInterval({ state }: { state: { data?: Lobby } }) {
    const pauseMs = REFRESH_MS * ((state.data?.pages.length ?? 1) - 1);
    // By the clock, since every update of the first page restarts the timer.
    return pauseMs > 0 && pauseMs - (Date.now() % pauseMs);
  },
});

export function unwatchLobby({ realtime }: Client): void {
  // A new socket watches nothing, so there is no need to say so after a drop.
  if (realtime.isConnected)
    realtime.request("lobby:unwatch", {}).catch(() => undefined);
}

const comesAfter = (booth: LobbyBooth, other: LobbyBooth) =>
  booth.createdAt === other.createdAt
    ? booth.id < other.id
    : booth.createdAt < other.createdAt;

/** Once there is a second page, booths that newer ones push off the first move down to it. */
export function withFirstPage(lobby: Lobby, first: LobbyPage): Lobby {
  const last = first.items.at(-1);
  const below = itemsOf(lobby).filter(
    (booth) => !last || comesAfter(booth, last),
  );
  const later = (first.nextCursor ? lobby.pages.slice(1) : []).map(
    (page, index) => ({ ...page, items: index === 0 ? below : [] }),
  );
  const pages = [first, ...later];
  return { pages, pageParams: lobby.pageParams.slice(0, pages.length) };
}
