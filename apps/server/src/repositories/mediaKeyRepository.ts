import { sql } from "kysely";
import type { Db } from "../db/tables";
import { mediaColumns } from "../db/mediaColumns";

const KEYS_A_QUERY = 200;

/** Which files the rows name, whatever their table. */
export class MediaKeyRepository {
  constructor(private readonly db: Db) {}

  async databaseId(): Promise<string> {
    const { id } = await this.db
      .selectFrom("installation")
      .select("id")
      .executeTakeFirstOrThrow();
    return id;
  }

  /** Every key, a page at a time. */
  async *used(): AsyncGenerator<string[]> {
    for (const { table, column } of mediaColumns) {
      const key = sql.id(column);
      const keysAfter = async (after: string) => {
        const { rows } = await sql<{ key: string }>`
          select ${key} as "key" from ${sql.id(table)}
          where ${key} > ${after} order by ${key} limit ${KEYS_A_QUERY}`.execute(
          this.db,
        );
        return rows.map((row) => row.key);
      };
      let page = await keysAfter("");
      for (; page.length > 0; page = await keysAfter(page.at(-1) ?? ""))
        yield page;
    }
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
      const all = sql<{
        key: string;
      }>`(${sql.join(lookups, sql` union all `)})`;
      const rows = await this.db
        .selectFrom(all.as("used"))
        .select("key")
        .execute();
      for (const { key } of rows) used.add(key);
    }
    return keys.filter((key) => !used.has(key));
  }
}
