import { setImmediate, setTimeout } from "node:timers/promises";
import SQLite from "better-sqlite3";
import type { QueryResult } from "kysely";
import type { Connection } from "./connection";

const BUSY_RETRY_MS = 2;
const BUSY_LIMIT_MS = 5000;

/** Ends a turn. It resolves once the turn's writes are on the disk, and rejects if they are lost. */
export type EndTurn = () => Promise<void>;

/**
 * Group commit. Writers take turns inside one open transaction, which commits when the event loop
 * has run out of requests, so they share a single flush to the disk and all wait for it.
 */
export class Writer {
  private queue: Promise<void> = Promise.resolve();
  private committed: Promise<void> | undefined;
  private lastFailure: unknown;

  constructor(private readonly connection: Connection) {}

  async takeTurn(): Promise<EndTurn> {
    const giveUpAt = performance.now() + BUSY_LIMIT_MS;
    const pass = await this.wait();
    try {
      if (!this.committed) await this.begin(giveUpAt);
    } catch (error) {
      pass();
      throw error;
    }
    const committed = (this.committed ??= this.commitSoon());
    return () => {
      pass();
      return committed;
    };
  }

  run<Row>(sql: string, parameters?: readonly unknown[]): QueryResult<Row> {
    // On a full disk SQLite may roll back by itself, which fails the whole group.
    if (!this.connection.database.inTransaction) throw this.lastFailure;
    try {
      return this.connection.run(sql, parameters);
    } catch (error) {
      this.lastFailure = error;
      throw error;
    }
  }

  /** For what cannot run inside a transaction. */
  async betweenCommits(
    work: (database: SQLite.Database) => void,
  ): Promise<void> {
    for (;;) {
      const pass = await this.wait();
      const { committed } = this;
      try {
        if (!committed) return work(this.connection.database);
      } finally {
        pass();
      }
      await committed.catch(() => undefined);
    }
  }

  async close(): Promise<void> {
    await this.committed?.catch(() => undefined);
    this.connection.database.close();
  }

  /** First come, first served. The result lets the next one in. */
  private wait(): Promise<() => void> {
    const ahead = this.queue;
    let pass: () => void;
    this.queue = new Promise((resolve) => (pass = resolve));
    return ahead.then(() => pass);
  }

  /** An operator's command may be writing. SQLite's own way to wait would block the event loop. */
  private async begin(giveUpAt: number): Promise<void> {
    for (;;) {
      try {
        this.connection.run("begin immediate");
        return;
      } catch (error) {
        if (!isBusy(error) || performance.now() > giveUpAt) throw error;
        await setTimeout(BUSY_RETRY_MS);
      }
    }
  }

  private async commitSoon(): Promise<void> {
    await setImmediate();
    const pass = await this.wait();
    try {
      this.run("commit");
    } finally {
      this.committed = undefined;
      pass();
      if (this.connection.database.inTransaction) this.run("rollback");
    }
  }
}

export const isBusy = (error: unknown): boolean =>
  error instanceof SQLite.SqliteError && error.code.startsWith("SQLITE_BUSY");
