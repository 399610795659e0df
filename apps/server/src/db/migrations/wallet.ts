import type { Kysely } from "kysely";
import { MOMENT, ownedBy, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("ownerships")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("additionId", "text", required)
    .addColumn("acquiredAt", MOMENT, required)
    .addPrimaryKeyConstraint("ownerships_key", ["userId", "additionId"])
    .execute();
}
