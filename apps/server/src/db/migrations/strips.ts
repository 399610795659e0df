import { type ColumnDefinitionBuilder, type Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

const mediaKey = (column: ColumnDefinitionBuilder) => column.notNull().unique();

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("strips")
    .addColumn("id", "text", primary)
    .addColumn("revision", "integer", required)
    .addColumn("edition", "integer", required)
    .addColumn("coverKey", "text", mediaKey)
    .addColumn("printKey", "text", mediaKey)
    .addColumn("thumbnailKey", "text", mediaKey)
    .addColumn("frameStyleId", "text", required)
    .addColumn("shotOn", "text", required)
    .addColumn("archivedAt", MOMENT, required)
    .addColumn("shownAt", MOMENT)
    .execute();
  await schema
    .createIndex("archive")
    .on("strips")
    .columns(["shownAt", "id"])
    .where("shownAt", "is not", null)
    .execute();

  await schema
    .createTable("stripMembers")
    .addColumn("stripId", "text", ownedBy("strips.id"))
    .addColumn("seatIndex", "integer", required)
    // No cascade: an account cannot go while its face is still in a strip.
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id"),
    )
    .addColumn("archivedAt", MOMENT, required)
    .addColumn("voiceId", "text")
    .addColumn("voiceMs", "integer")
    .addPrimaryKeyConstraint("strip_members_key", ["stripId", "seatIndex"])
    .execute();
  await schema
    .createIndex("rolls")
    .on("stripMembers")
    .columns(["userId", "archivedAt", "stripId"])
    .execute();
}
