import { sql, type Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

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
    .createIndex("sessions_of_user")
    .on("sessions")
    .column("userId")
    .execute();
}
