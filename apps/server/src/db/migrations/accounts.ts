import type { Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("displayName", "text")
    .addColumn("portraitId", "text")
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
