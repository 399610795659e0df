import type { Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("ownerships")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("additionId", "text", required)
    .addColumn("acquiredAt", MOMENT, required)
    .addPrimaryKeyConstraint("ownerships_key", ["userId", "additionId"])
    .execute();

  await schema
    .createTable("walletTxs")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("delta", "integer", required)
    .addColumn("reason", "text", required)
    .addColumn("ref", "text", required)
    .addColumn("createdAt", MOMENT, required)
    .addUniqueConstraint("walletTxs_once", ["userId", "reason", "ref"])
    .execute();

  await schema
    .createTable("payments")
    .addColumn("hash", "text", primary)
    .execute();
}
