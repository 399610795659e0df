import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type TransactionSettings,
} from "kysely";
import pRetry from "p-retry";
import pg from "pg";

// Whoever waits for a row holds a connection, so the waiters for a frozen instance's booths would
// fill the pool. A transaction gives up early instead, and waits for its next try with none.

const BEGIN = CompiledQuery.raw("begin; set local lock_timeout = '100ms'");
const LOCK_NOT_AVAILABLE = "55P03";
/** Longer than the database lets an idle transaction keep its locks. */
const RETRY_FOR_MS = 8000;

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

export const retryWhileLocked = <T>(transaction: () => Promise<T>) =>
  pRetry(transaction, {
    retries: Infinity,
    minTimeout: 50,
    maxTimeout: 1000,
    randomize: true,
    maxRetryTime: RETRY_FOR_MS,
    shouldRetry: ({ error }) =>
      error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE,
  });
