import { randomUUID } from "node:crypto";
import { POSE_MS } from "@booth/protocol";
import { pino, type Logger } from "pino";
import { createClient, type Client } from "../../mobile/src/services/client";
import { systemClock, type Clock } from "../src/adapters/clock";
import { startApp, type App } from "../src/app";
import { runCommand } from "../src/cli";
import { DEFAULT_LIMITS, type Limits } from "../src/config/limits";
import { readSettings, type Settings } from "../src/config/settings";
import { createUser } from "./createUser";
import { createPlace, type Place } from "./place";

/** Real time, plus whatever a test has skipped. */
export class TestClock implements Clock {
  private skippedMs = 0;

  now(): number {
    return systemClock.now() + this.skippedMs;
  }

  skip(ms: number): void {
    this.skippedMs += ms;
  }
}

export interface TestUser {
  userId: string;
  token: string;
}
/** A signed-in device, running the app's own services. */
export type Phone = Client & TestUser;

export interface ServerOptions {
  env?: Record<string, string>;
  settings?: Partial<Settings>;
  limits?: Partial<Limits>;
  log?: Logger;
  /** Data that exists already, and the time at which to open it. */
  stored?: { place: Place; at: number };
}

/** The real server on a free port, with a database and media folder of its own. */
export class TestServer {
  /** The clock jumps over most of each "Strike a pose", and the phones' next probes follow it. */
  skipsPoseTime = true;
  private readonly clients: Client[] = [];

  private constructor(
    public app: App,
    readonly clock: TestClock,
    readonly place: Place,
  ) {
    this.watchRounds();
  }

  static async start({
    env,
    settings,
    limits,
    log = pino({ level: "error" }),
    stored,
  }: ServerOptions = {}): Promise<TestServer> {
    const clock = new TestClock();
    if (stored) clock.skip(stored.at - clock.now());
    const place = stored?.place ?? (await createPlace());
    const app = await startApp({
      settings: {
        ...readSettings({ PORT: "0", ...place.env, ...env }),
        ...(limits && { limits: { ...DEFAULT_LIMITS, ...limits } }),
        ...settings,
      },
      log,
      clock,
    });
    return new TestServer(app, clock, place);
  }

  get url(): string {
    return this.app.url;
  }

  createUser(displayName: string): Promise<TestUser> {
    return createUser(this.app, displayName);
  }

  /** A signed-out client. */
  client(baseUrl = this.url): Client {
    const client = createClient({ baseUrl, newId: randomUUID });
    this.clients.push(client);
    return client;
  }

  /** A connected device: a new user's for a name, or another one of an existing user's. */
  async phone(who: string | TestUser, baseUrl = this.url): Promise<Phone> {
    const { userId, token } =
      typeof who === "string" ? await this.createUser(who) : who;
    const phone = { ...this.client(baseUrl), userId, token };
    phone.credentials.set(phone);
    await reconnect(phone);
    return phone;
  }

  /** Runs one of the operator's subcommands beside the server, and gives what it printed. */
  async operate(...args: string[]): Promise<string> {
    const lines: string[] = [];
    await runCommand(args, this.app.deps.settings, (line) => lines.push(line));
    return lines.join("\n");
  }

  /** Every file in the media store. */
  async mediaKeys(): Promise<string[]> {
    const keys: string[] = [];
    for await (const files of this.app.deps.media.list()) {
      keys.push(...files.map(({ key }) => key));
    }
    return keys.sort();
  }

  /** Moves the clock on, and fires the deadlines that have come due. */
  async pass(ms: number): Promise<void> {
    this.clock.skip(ms);
    await this.app.services.jobs.fireDeadlines();
  }

  /** Stops the server, lets time pass, and starts it again on the same port and data. */
  async restart(downMs = 0): Promise<void> {
    const { settings, log } = this.app.deps;
    const port = Number(new URL(this.url).port);
    await this.app.stop();
    this.clock.skip(downMs);
    this.app = await startApp({
      settings: { ...settings, port },
      log,
      clock: this.clock,
    });
    this.watchRounds();
  }

  async stop(): Promise<void> {
    const stopped = this.app.stop();
    for (const client of this.clients) client.realtime.disconnect();
    await stopped;
    await this.place.remove();
  }

  private watchRounds(): void {
    this.app.services.changes.observe(({ before, after }) => {
      if (this.skipsPoseTime && after.round > (before?.round ?? 0))
        this.clock.skip(POSE_MS * 0.8);
    });
  }
}

/** Connects, and waits until the server has said whether the user has a seat. */
export function reconnect(client: Client): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = client.booths.synced.on(() => {
      stopListening();
      resolve();
    });
    client.realtime.connect();
  });
}
