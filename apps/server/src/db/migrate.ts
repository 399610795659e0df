import { Migrator } from "kysely";
import { migrations } from "./migrations";
import type { Db } from "./tables";

/** One transaction under a lock, so instances that start together migrate once. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error instanceof Error) throw error;
}
