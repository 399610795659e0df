import { Kysely, PostgresDialect, sql } from "kysely";
import { migrate } from "../migrate";
import type { Db, Tables } from "../tables";
import { ShortLockDialect } from "./locks";
import { connectionTo, createPatientPool, createPool } from "./pool";

const POOL_SIZE = 10;

export async function openPostgres(url: string) {
  const pool = createPatientPool(connectionTo(url));
  const forMigrating = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
  });
  try {
    await migrate(forMigrating);
    await createAdapterTable(forMigrating);
  } finally {
    await forMigrating.destroy();
  }
  const db = new Kysely<Tables>({
    dialect: new ShortLockDialect(createPool(url, POOL_SIZE)),
  });
  return {
    db,
    // Its files are its own server's, whose autovacuum reclaims them.
    scrub: () => Promise.resolve(),
    finishScrub: () => Promise.resolve(),
  };
}

/** The Socket.IO adapter passes an event too long for NOTIFY through this table. */
function createAdapterTable(db: Db): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('socket_io_attachments'))`.execute(
      trx,
    );
    await sql`create unlogged table if not exists socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    )`.execute(trx);
  });
}

export async function readDatabaseClock(db: Db): Promise<number> {
  const { now } = await db
    .selectNoFrom(
      sql<number>`(extract(epoch from clock_timestamp()) * 1000)::float8`.as(
        "now",
      ),
    )
    .executeTakeFirstOrThrow();
  return now;
}
