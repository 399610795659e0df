import type { ColumnDefinitionBuilder, Kysely } from "kysely";

const emptyList = (column: ColumnDefinitionBuilder) =>
  column.notNull().defaultTo("[]");

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable("booths")
    .addColumn("practiceGuests", "text", emptyList)
    .execute();
  await schema
    .alterTable("strips")
    .addColumn("practiceSeats", "text", emptyList)
    .execute();
}
