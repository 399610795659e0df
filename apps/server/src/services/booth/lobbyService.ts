import type { LobbyPage } from "@booth/protocol";
import type { Dependencies } from "../dependencies";

export class LobbyService {
  constructor(private readonly deps: Dependencies) {}

  page(cursor?: string): Promise<LobbyPage> {
    return this.deps.store.lobby.page(cursor);
  }
}
