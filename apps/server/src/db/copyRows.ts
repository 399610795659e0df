import { sql } from "kysely";
import type { Db } from "./tables";

const ROWS_A_PAGE = 500;
/** Each database keeps its own. */
const NOT_COPIED = /^(sqlite_|kysely_|installation$|relay$)/;

export interface TableShape {
  name: string;
  primaryKey: string[];
}

/** A SQLite database's tables in the order of their creation, so each follows those it refers to. */
export async function tablesOf(sqlite: Db): Promise<TableShape[]> {
  const { rows } = await sql<{ name: string; primaryKey: string }>`
    select t.name, json_group_array(c.name order by c.pk) filter (where c.pk > 0) as primaryKey
    from sqlite_schema t, pragma_table_info(t.name) c
    where t.type = 'table' group by t.rowid order by t.rowid`.execute(sqlite);
  return rows
    .filter(({ name }) => !NOT_COPIED.test(name))
    .map(({ name, primaryKey }) => ({
      name,
      primaryKey: JSON.parse(primaryKey) as string[],
    }));
}

/** Replaces one database's rows with another's, as they stood at one moment. Either can be either kind. */
export function copyRows(
  from: Db,
  to: Db,
  tables: TableShape[],
): Promise<void> {
  return from
    .transaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute((snapshot) =>
      to.transaction().execute(async (target) => {
        for (const { name } of tables.toReversed()) {
          await sql`delete from ${sql.id(name)}`.execute(target);
        }
        for (const table of tables) await copyTable(snapshot, target, table);
      }),
    );
}

async function copyTable(
  from: Db,
  to: Db,
  { name, primaryKey }: TableShape,
): Promise<void> {
  const columns = (names: string[]) =>
    sql.join(names.map((column) => sql.id(column)));
  const key = columns(primaryKey);
  let where = sql``;
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.id(name)} ${where} order by ${key} limit ${ROWS_A_PAGE}`.execute(
      from,
    );
    const last = rows.at(-1);
    if (!last) return;
    const values = sql.join(
      rows.map((row) => sql`(${sql.join(Object.values(row))})`),
    );
    await sql`insert into ${sql.id(name)} (${columns(Object.keys(last))}) values ${values}`.execute(
      to,
    );
    where = sql`where (${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`;
  }
}
