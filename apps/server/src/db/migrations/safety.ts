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

  await schema
    .createTable("reports")
    .addColumn("subjectId", "text", required)
    .addColumn("subjectKind", "text", required)
    .addColumn("reporterId", "text", ownedBy("users.id"))
    .addColumn("reason", "text", required)
    .addColumn("note", "text", required)
    .addColumn("createdAt", MOMENT, required)
    .addPrimaryKeyConstraint("reports_key", ["subjectId", "reporterId"])
    .execute();
  await schema
    .createIndex("reports_of_reporter")
    .on("reports")
    .column("reporterId")
    .execute();
}
