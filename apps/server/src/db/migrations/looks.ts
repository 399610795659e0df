import type { ColumnDefinitionBuilder, Kysely } from "kysely";

const startingAs =
  (value: string | number) => (column: ColumnDefinitionBuilder) =>
    column.notNull().defaultTo(value);

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const booths = schema.alterTable("booths");
  await booths.addColumn("lookId", "text", startingAs("natural")).execute();
  await booths.addColumn("title", "text", startingAs("")).execute();
  await booths.addColumn("isStyleFixed", "integer", startingAs(0)).execute();
  await schema
    .alterTable("strips")
    .addColumn("title", "text", startingAs(""))
    .execute();
  await schema.alterTable("takes").addColumn("doubt", "text").execute();
}
