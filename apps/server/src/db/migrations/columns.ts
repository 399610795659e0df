import type { ColumnDefinitionBuilder } from "kysely";

/** Milliseconds since 1970. Both databases hand a double back as a number. */
export const MOMENT = "double precision";

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primary = (column: ColumnDefinitionBuilder) =>
  column.notNull().primaryKey();
/** The row goes when its owner does. */
export const ownedBy = (owner: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(owner).onDelete("cascade");
