import { sql, type Kysely } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("replacedCodes")
    .addColumn("code", "text", primary)
    .addColumn("boothId", "text", ownedBy("booths.id"))
    .addColumn("replacedAt", MOMENT, required)
    .execute();
  await schema
    .createIndex("booths_with_removals")
    .on("booths")
    .column("id")
    .where(sql.ref("departures"), "like", "%removed%")
    .execute();
}
