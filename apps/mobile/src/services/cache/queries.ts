import {
  MAX_PAGE_SIZE,
  PARTY_SEATS_POLL_MS,
  type Strip,
} from "@booth/protocol";
import type { QueryClient } from "@tanstack/query-core";
import type { Client } from "../client";
import { lobbyQuery } from "./lobbyQuery";
import {
  pagedQuery,
  rereadFirstPage,
  type Pages,
  type ReadPage,
} from "./pages";

/** No event tells an organiser of a new guest. */
const GUESTS_REFRESH_MS = 10_000;

/** All that the app reads from the server, but for the session, the booth and the wallet. */
export function createQueries(client: Client, queryClient: QueryClient) {
  const { accounts, credentials, parties, safety, strips } = client;
  const mine = (...parts: string[]) => [credentials.userId, ...parts];

  /** `HeldStrips` keeps the rows of every such list true. */
  function stripList(name: string[], read: ReadPage<Strip>) {
    const key = mine("strips", ...name);
    const firstPage = () =>
      queryClient.getQueryData<Pages<Strip>>(key)?.pages[0];
    return {
      ...pagedQuery(key, (cursor) =>
        cursor
          ? read(cursor, MAX_PAGE_SIZE)
          : rereadFirstPage(read, firstPage()?.items),
      ),
      gcTime: Infinity,
    };
  }

  return {
    site: () => ({
      queryKey: ["site"],
      queryFn: () => accounts.site(),
      gcTime: Infinity,
    }),
    resetLink: (
      secret: string,
      requestKey: () => Promise<string | undefined>,
    ) => ({
      queryKey: ["resetLink", { secret }],
      queryFn: async () => accounts.checkResetLink(secret, await requestKey()),
      gcTime: 0,
    }),
    handoverOwner: (code: string) => ({
      queryKey: ["handoverOwner", { code }],
      queryFn: () => accounts.handoverOwner(code),
      gcTime: 0,
    }),
    blocks: () => ({
      queryKey: mine("blocks"),
      queryFn: () => safety.blocked(),
      staleTime: Infinity,
    }),
    lobby: () => lobbyQuery(mine("lobby"), client),
    strip: (id: string) => ({
      queryKey: mine("strip", id),
      queryFn: (): Promise<Strip | null> => strips.find(id),
    }),
    rolls: () => ({
      ...stripList(["rolls"], strips.rolls.bind(strips)),
      // The socket tells a member of every withdrawal. Nothing tells a stranger, so the Archive is always stale.
      staleTime: Infinity,
    }),
    archive: () => stripList(["archive"], strips.archive.bind(strips)),
    parties: () => ({
      queryKey: mine("parties"),
      queryFn: () => parties.mine(),
    }),
    party: (id: string) => ({
      queryKey: mine("party", id),
      queryFn: () => parties.find(id),
      refetchInterval: GUESTS_REFRESH_MS,
    }),
    partyGuests: (id: string) =>
      pagedQuery(mine("party", id, "guests"), (cursor) =>
        parties.guests(id, cursor),
      ),
    partyWall: (id: string) => ({
      ...stripList(["wall", id], (cursor, limit) =>
        parties.wall(id, cursor, limit),
      ),
      // Other people's strips leave the device with the party's page.
      gcTime: 0,
    }),
    /** The answer depends on the booth that I sit in. */
    partySeats: (id: string, myBoothId: string) => ({
      queryKey: mine("partySeats", id, myBoothId),
      queryFn: () => parties.seats(id),
      refetchInterval: PARTY_SEATS_POLL_MS,
    }),
    unfinishedRolls: () =>
      pagedQuery(mine("unfinishedRolls"), (cursor) =>
        strips.unfinishedRolls(cursor),
      ),
  };
}
export type Queries = ReturnType<typeof createQueries>;
