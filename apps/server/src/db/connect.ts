import { join } from "node:path";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import { migrations } from "./migrations";
import {
  connectionTo,
  createAdapterTable,
  createPatientPool,
  createPool,
} from "./postgres";
import { sqliteDialect } from "./sqlite/dialect";
import type { Db, Tables } from "./tables";

const POOL_SIZE = 10;

export const sqliteFileIn = (folder: string): string =>
  join(folder, "booth.sqlite");

export async function openSqlite(folder: string): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: sqliteDialect(sqliteFileIn(folder)),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function openPostgres(url: string): Promise<Db> {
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
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(url, POOL_SIZE) }),
  });
}

/** One transaction under a lock, so instances that start together migrate once. */
async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error instanceof Error) throw error;
}
