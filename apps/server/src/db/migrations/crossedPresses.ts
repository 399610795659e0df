import type { Kysely } from "kysely";
import { ownedBy, primary } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("mergedUsers")
    .addColumn("formerId", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .execute();
  await schema
    .createIndex("merged_users_by_user")
    .on("mergedUsers")
    .column("userId")
    .execute();
  await schema
    .alterTable("booths")
    .addColumn("timesKeptPrivate", "integer", (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
}
