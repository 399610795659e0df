import { isDeepStrictEqual } from "node:util";
import type { LobbyPage } from "@booth/protocol";
import type { Logger } from "pino";
import type { Server, Socket } from "socket.io";
import type { LobbyService } from "../services/booth/lobbyService";

const ROOM = "lobby";
const GATHER_MS = 500;

/**
 * Sends watchers the Lobby's first page when it has changed, at most twice a second, however many
 * booths there are. Each instance reads the database for its own watchers.
 */
export class LobbyFeed {
  private sent: LobbyPage | undefined;
  private isReading = false;
  private readonly timer = setInterval(() => void this.refresh(), GATHER_MS);

  constructor(
    private readonly io: Server,
    private readonly lobby: LobbyService,
    private readonly log: Logger,
  ) {}

  async watch(socket: Socket): Promise<LobbyPage> {
    await socket.join(ROOM);
    const page = await this.lobby.page();
    // If this page came and went between two reads, its watcher would keep it.
    if (!isDeepStrictEqual(page, this.sent)) this.sent = undefined;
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
      const page = await this.lobby.page();
      if (isDeepStrictEqual(page, this.sent)) return;
      this.sent = page;
      this.io.local.to(ROOM).emit("lobby:update", page);
    } catch (err) {
      this.log.debug({ err }, "The Lobby could not be read");
    } finally {
      this.isReading = false;
    }
  }
}
