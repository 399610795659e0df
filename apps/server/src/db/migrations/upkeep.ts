import { randomUUID } from "node:crypto";
import type { Kysely } from "kysely";
import { MOMENT, primary, required } from "./columns";

export async function up(
  db: Kysely<{ installation: { id: string } }>,
): Promise<void> {
  const { schema } = db;
  await schema
    .createTable("installation")
    .addColumn("id", "text", primary)
    .execute();
  await db.insertInto("installation").values({ id: randomUUID() }).execute();

  await schema
    .createTable("instances")
    .addColumn("id", "text", primary)
    .addColumn("beatAt", MOMENT, required)
    .addColumn("stopped", "integer", required)
    .execute();

  await schema
    .createIndex("users_by_portrait")
    .on("users")
    .column("portraitKey")
    .execute();

  await schema
    .createTable("relay")
    .addColumn("id", "text", primary)
    .addColumn("leftAt", MOMENT, required)
    .addColumn("messages", "text", required)
    .execute();

  await schema
    .createTable("tries")
    .addColumn("key", "text", primary)
    .addColumn("count", "integer", required)
    .addColumn("resetAt", MOMENT, required)
    .execute();
  await schema
    .createIndex("tries_by_reset")
    .on("tries")
    .column("resetAt")
    .execute();
}
