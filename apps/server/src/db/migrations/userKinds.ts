import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable("users")
    .addColumn("kind", "text", (column) =>
      column.notNull().defaultTo("account"),
    )
    .execute();
  await schema
    .createIndex("users_by_kind")
    .on("users")
    .columns(["kind", "createdAt"])
    .execute();
}
