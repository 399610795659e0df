import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  sql,
  type DatabaseConnection,
  type TransactionSettings,
} from "kysely";
import pLimit from "p-limit";
import pg from "pg";
import type { Db } from "../tables";

// Whoever waits for a row holds a connection, so the waiters for a frozen instance's booths would
// fill the pool. A transaction gives up early instead, and queues for one of a few connections
// that may wait.

const BEGIN = CompiledQuery.raw("begin; set local lock_timeout = '100ms'");
const CONNECTIONS_FOR_WAITING = 3;
/** By then the app has stopped waiting for its answer. */
const QUEUE_LIMIT_MS = 20_000;

class ShortLockDriver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings: TransactionSettings,
  ): Promise<void> {
    if (settings.accessMode) await super.beginTransaction(connection, settings);
    else await connection.executeQuery(BEGIN);
  }
}

export class ShortLockDialect extends PostgresDialect {
  constructor(private readonly pool: pg.Pool) {
    super({ pool });
  }

  override createDriver(): PostgresDriver {
    return new ShortLockDriver({ pool: this.pool });
  }
}

type Work<T> = (transaction: Db) => Promise<T>;

/** Runs transactions on either database. SQLite has no row locks, so its first try is the only one. */
export function transactionsOn(db: Db): <T>(work: Work<T>) => Promise<T> {
  const waiters = pLimit(CONNECTIONS_FOR_WAITING);
  return (work) =>
    db
      .transaction()
      .execute(work)
      .catch((error: unknown) => {
        if (!isLockTimeout(error)) throw error;
        const giveUpAt = performance.now() + QUEUE_LIMIT_MS;
        return waiters(() => {
          if (performance.now() > giveUpAt) throw error;
          return db.transaction().execute(async (trx) => {
            await sql`set local lock_timeout = 0`.execute(trx);
            return work(trx);
          });
        });
      });
}

const isLockTimeout = (error: unknown): error is pg.DatabaseError =>
  error instanceof pg.DatabaseError && error.code === "55P03";
