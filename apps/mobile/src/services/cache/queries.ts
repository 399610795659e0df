import { MAX_PAGE_SIZE, type Strip } from "@booth/protocol";
import type { QueryClient } from "@tanstack/query-core";
import type { Client } from "../client";
import { lobbyQuery } from "./lobbyQuery";
import {
  pagedQuery,
  rereadFirstPage,
  type Pages,
  type ReadPage,
} from "./pages";

/** All that the app reads from the server, but for the session, the booth and the wallet. */
export function createQueries(client: Client, queryClient: QueryClient) {
  const { accounts, credentials, safety, strips } = client;
  const mine = (...parts: string[]) => [credentials.userId, ...parts];

  /** `HeldStrips` keeps the rows of every such list true. */
  function stripList(name: string, read: ReadPage<Strip>) {
    const key = mine("strips", name);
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
      ...stripList("rolls", strips.rolls.bind(strips)),
      // The socket tells a member of every withdrawal. Nothing tells a stranger, so the Archive is always stale.
      staleTime: Infinity,
    }),
    archive: () => stripList("archive", strips.archive.bind(strips)),
    unfinishedRolls: () =>
      pagedQuery(mine("unfinishedRolls"), (cursor) =>
        strips.unfinishedRolls(cursor),
      ),
  };
}
export type Queries = ReturnType<typeof createQueries>;
