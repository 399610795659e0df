import { sql, type Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

const INDEXES = [
  ["users", "standing"],
  ["sessions", "userId"],
  ["sessions", "expiresAt"],
  ["identities", "userId"],
  ["tickets", "userId"],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("emailVerified", "integer", (column) =>
      column.notNull().defaultTo(0),
    )
    .addColumn("passwordHash", "text")
    .addColumn("displayName", "text")
    .addColumn("portraitId", "text")
    .addColumn("portraitKey", "text")
    .addColumn("emulsion", "integer", (column) =>
      column
        .notNull()
        .defaultTo(0)
        .check(sql`emulsion >= 0`),
    )
    .addColumn("standing", "text", (column) =>
      column.notNull().defaultTo("active"),
    )
    .addColumn("createdAt", MOMENT, required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("expiresAt", MOMENT, required)
    .execute();

  await schema
    .createTable("identities")
    .addColumn("issuer", "text", required)
    .addColumn("authSubject", "text", required)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addPrimaryKeyConstraint("identities_key", ["issuer", "authSubject"])
    .execute();

  await schema
    .createTable("tickets")
    .addColumn("hash", "text", primary)
    .addColumn("kind", "text", required)
    .addColumn("userId", "text", (column) =>
      column.references("users.id").onDelete("cascade"),
    )
    .addColumn("payload", "text", required)
    .addColumn("expiresAt", MOMENT, required)
    .execute();

  for (const [table, column] of INDEXES) {
    await schema
      .createIndex(`${table}_by_${column}`)
      .on(table)
      .column(column)
      .execute();
  }
}
