import type { Kysely } from "kysely";
import { MOMENT, ownedBy, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("blocks")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("blockedId", "text", ownedBy("users.id"))
    .addColumn("createdAt", MOMENT, required)
    .addPrimaryKeyConstraint("blocks_key", ["userId", "blockedId"])
    .execute();
  await schema
    .createIndex("blocks_against_user")
    .on("blocks")
    .column("blockedId")
    .execute();
}
