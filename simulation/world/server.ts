import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Duplex } from "node:stream";
import {
  accountApi,
  pathOf,
  Strip,
  stripApi,
  type Session,
} from "@booth/protocol";
import { pino } from "pino";
import { startApp, type App } from "../../apps/server/src/app";
import { readSettings } from "../../apps/server/src/config/settings";
import {
  endingFor,
  snapshotOf,
} from "../../apps/server/src/domain/booth/snapshot";
import { cutOutWith } from "./backdrops";
import { memoryMediaStore } from "./memoryMediaStore";
import type { World } from "./world";

/** The server flushes to its disk every second, which in memory costs nothing. */
const SCRATCH = existsSync("/dev/shm") ? "/dev/shm" : tmpdir();

/** The real server, on an SQLite database of its own. */
export class Server {
  startedAt = 0;
  private running: App | null = null;
  private readonly media = memoryMediaStore();
  private folder: string | undefined;

  constructor(private readonly world: World) {}

  get isUp(): boolean {
    return this.running !== null;
  }

  get app(): App {
    if (!this.running) throw new Error("The server is down.");
    return this.running;
  }

  async start(): Promise<void> {
    const { world } = this;
    this.folder ??= await mkdtemp(join(SCRATCH, "booth-simulation-"));
    this.running = await startApp({
      settings: {
        ...readSettings({ PORT: "0", DATA_DIR: this.folder }),
        webRoot: join(this.folder, "no-web-app"),
      },
      log: pino(
        { level: "error" },
        { write: (line) => world.tell("crashed", "The server", line) },
      ),
      clock: { now: () => Date.now() },
    });
    this.running.deps.media = this.media;
    this.running.deps.backdrops = {
      make: cutOutWith(world.marks),
      warmUp() {},
      stop: () => Promise.resolve(),
    };
    this.startedAt = Date.now();
    this.running.services.changes.observe(({ after }) => {
      const before = world.history.now(after.id);
      // A transaction tells of its changes last first, and only the last was ever committed.
      if (after.revision <= (before?.revision ?? 0)) return;
      const booth = snapshotOf(after);
      world.history.add(booth);
      world.tell("boothChanged", booth, before);
      for (const { person, left } of before?.seats ?? []) {
        const stays = booth.seats.some(
          (seat) => seat.person.id === person.id && !seat.left,
        );
        if (before && !left && !stays && !person.isPractice)
          world.tell(
            "seatEnded",
            person,
            endingFor(after, person.id).reason,
            before,
          );
      }
    });
  }

  async stop(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.stop();
  }

  async remove(): Promise<void> {
    await this.stop();
    if (this.folder) await rm(this.folder, { recursive: true });
  }

  readonly accept = (socket: Duplex): boolean =>
    this.running?.http.server.emit("connection", socket) ?? false;

  /** With no password, whose hash would cost more than a hundred steps. */
  async createAccount(displayName: string | null): Promise<string> {
    const id = this.world.newId();
    await this.app.deps.store.users.insert({
      id,
      email: `${id}@example.test`,
      displayName,
      portraitId: null,
      createdAt: Date.now(),
    });
    return id;
  }

  async signIn(userId: string): Promise<Session> {
    const token = await this.app.services.sessions.issue(userId);
    const account = await this.get(accountApi.me.path, token);
    return {
      token,
      account: accountApi.me.reply.parse(JSON.parse(String(account))),
    };
  }

  /** What the holder of this token would get at this very moment. Null if it is refused. */
  async get(url: string, token: string): Promise<Buffer | null> {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await this.app.http.inject({ url, headers });
    return reply.statusCode === 200 ? reply.rawPayload : null;
  }

  async strip(stripId: string, token: string): Promise<Strip | null> {
    const json = await this.get(pathOf(stripApi.find, { stripId }), token);
    return json && Strip.parse(JSON.parse(String(json)));
  }
}
