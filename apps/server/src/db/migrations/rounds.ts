import { sql, type Kysely } from "kysely";
import { MOMENT } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  // SQLite adds one column at a time.
  const booths = db.schema.alterTable("booths");
  await booths.addColumn("poseId", "text").execute();
  await booths.addColumn("calledAt", MOMENT).execute();
  await sql`update booths set ${sql.ref("calledAt")} = ${sql.ref("filledAt")} where state = 'shooting'`.execute(
    db,
  );

  const seats = db.schema.alterTable("seats");
  await seats.addColumn("heldUntil", MOMENT).execute();
  for (const name of ["holds", "sitsOut"]) {
    await seats
      .addColumn(name, "integer", (column) => column.notNull().defaultTo(0))
      .execute();
  }
}
