import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";
import pg from "pg";
import { connectionTo, createPool } from "./pool";

/**
 * What the Socket.IO adapter takes in place of a pool. Given a real one, it would send events over
 * several connections, out of order, and keep a slot for each listener that it ever lost.
 */
export class EventChannel extends EventEmitter<{ listening: [] }> {
  private readonly sender: pg.Pool;
  private listener: pg.Client | undefined;
  private isClosed = false;

  constructor(
    private readonly url: string,
    private readonly onFailure: (error: unknown) => void,
  ) {
    super();
    this.sender = createPool(url, 1);
  }

  /** The adapter uses these two members and no other. */
  get asPool(): pg.Pool {
    const query = (text: string, values?: unknown[]) =>
      this.sender.query(text, values).catch((error: unknown) => {
        this.onFailure(error);
        throw error;
      });
    return { query, connect: () => this.listen() } as unknown as pg.Pool;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    // The adapter would reconnect at the end of a listener that it had not finished setting up.
    await this.listener?.removeAllListeners("end").end();
    // Queued behind the last events, which ending the pool would drop.
    await this.sender.query("select 1").catch(() => undefined);
    await this.sender.end();
  }

  private async listen() {
    const client = new pg.Client(connectionTo(this.url));
    // The adapter hears the "end" that follows, and asks for another.
    client.on("error", () => undefined);
    const failure = await client.connect().then(
      () => null,
      (error: Error) => error,
    );
    if (this.isClosed) {
      await client.end();
      return new Promise<never>(() => undefined);
    }
    if (failure) throw failure;

    this.listener = client;
    // By then the adapter has sent its LISTEN, so this is answered once that holds.
    setImmediate()
      .then(() => client.query("select 1"))
      .then(
        () => this.emit("listening"),
        () => undefined,
      );
    return Object.assign(client, { release: () => undefined });
  }
}
