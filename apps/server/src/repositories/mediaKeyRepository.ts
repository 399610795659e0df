import { sql } from "kysely";
import type { Db } from "../db/connect";
import { mediaColumns } from "../db/mediaColumns";

const KEYS_A_QUERY = 200;

/** Which files the rows name, whatever their table. */
export class MediaKeyRepository {
  constructor(private readonly db: Db) {}

  async databaseId(): Promise<string> {
    const { id } = await this.db.selectFrom("installation").select("id").executeTakeFirstOrThrow();
    return id;
  }

  async unused(keys: string[]): Promise<string[]> {
    const used = new Set<string>();
    for (let from = 0; from < keys.length; from += KEYS_A_QUERY) {
      const batch = sql.join(keys.slice(from, from + KEYS_A_QUERY));
      const lookups = mediaColumns.map(
        ({ table, column }) =>
          sql`select ${sql.id(column)} as "key" from ${sql.id(table)} where ${sql.id(column)} in (${batch})`,
      );
      // One statement, so that a key which is moving between two tables is seen in one of them.
      const all = sql<{ key: string }>`(${sql.join(lookups, sql` union all `)})`;
      const rows = await this.db.selectFrom(all.as("used")).select("key").execute();
      for (const { key } of rows) used.add(key);
    }
    return keys.filter((key) => !used.has(key));
  }
}
