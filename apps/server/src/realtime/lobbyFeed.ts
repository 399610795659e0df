import { isDeepStrictEqual } from "node:util";
import type { LobbyPage } from "@booth/protocol";
import type { Logger } from "pino";
import type { Server, Socket } from "socket.io";
import type { Caller } from "../services/account/sessionService";
import {
  pageFor,
  type Listing,
  type LobbyService,
} from "../services/booth/lobbyService";
import { userRoom } from "./publisher";

const ROOM = "lobby";
const GATHER_MS = 500;

/**
 * Sends watchers the Lobby's first page when it has changed, at most twice a second, however many
 * booths there are. Each instance reads the database once for all its watchers.
 */
export class LobbyFeed {
  private sent: Listing | undefined;
  private isReading = false;
  private readonly timer = setInterval(() => void this.refresh(), GATHER_MS);

  constructor(
    private readonly io: Server,
    private readonly lobby: LobbyService,
    private readonly log: Logger,
  ) {}

  async watch(caller: Caller, socket: Socket): Promise<LobbyPage> {
    await socket.join(ROOM);
    const page = await this.lobby.page(caller);
    // If this page came and went between two reads, its watcher would keep it.
    const sent = this.sent && pageFor(this.sent, caller.userId);
    if (!isDeepStrictEqual(page, sent)) this.sent = undefined;
    return page;
  }

  async unwatch(socket: Socket): Promise<void> {
    await socket.leave(ROOM);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async refresh(): Promise<void> {
    if (this.isReading || !this.io.sockets.adapter.rooms.has(ROOM)) return;
    this.isReading = true;
    try {
      const listing = await this.lobby.listing();
      if (isDeepStrictEqual(listing, this.sent)) return;
      this.sent = listing;
      this.send(listing);
    } catch (err) {
      this.log.debug({ err }, "The Lobby could not be read");
    } finally {
      this.isReading = false;
    }
  }

  /** One broadcast, and a page of their own for the few whom a booth would refuse. */
  private send(listing: Listing): void {
    const { local, sockets } = this.io;
    const { rooms } = sockets.adapter;
    const userIds = [...listing.hiddenFrom.keys()];
    local
      .to(ROOM)
      .except(userIds.map(userRoom))
      .emit("lobby:update", listing.page);
    for (const userId of userIds) {
      for (const id of rooms.get(userRoom(userId)) ?? []) {
        if (!rooms.get(ROOM)?.has(id)) continue;
        local.to(id).emit("lobby:update", pageFor(listing, userId));
      }
    }
  }
}
