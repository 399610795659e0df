import type { LobbyPage } from "@booth/protocol";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";

/** One page of the Lobby, and the booths on it that would refuse each person. */
export interface Listing {
  page: LobbyPage;
  hiddenFrom: Map<string, Set<string>>;
}

export function pageFor(
  { page, hiddenFrom }: Listing,
  userId: string,
): LobbyPage {
  const hidden = hiddenFrom.get(userId);
  return { ...page, items: page.items.filter(({ id }) => !hidden?.has(id)) };
}

/** Lists no booth that would refuse its reader, since the refusal would give a block away. */
export class LobbyService {
  constructor(private readonly deps: Dependencies) {}

  async page({ userId }: Caller, cursor?: string): Promise<LobbyPage> {
    return pageFor(await this.listing(cursor, userId), userId);
  }

  /** With no arguments, the first page for every reader at once. */
  async listing(cursor?: string, onlyUserId?: string): Promise<Listing> {
    const { lobby } = this.deps.store;
    const page = await lobby.page(cursor);
    const boothIds = page.items.map(({ id }) => id);
    const hiddenFrom = new Map<string, Set<string>>();
    for (const { userId, boothId } of await lobby.bars(boothIds, onlyUserId)) {
      hiddenFrom.set(
        userId,
        (hiddenFrom.get(userId) ?? new Set<string>()).add(boothId),
      );
    }
    return { page, hiddenFrom };
  }
}
