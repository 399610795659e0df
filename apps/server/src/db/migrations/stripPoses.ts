import type { Kysely } from "kysely";

type Posed = { id: string; poseId: string | null };

export async function up(
  db: Kysely<{ strips: Posed; booths: Posed }>,
): Promise<void> {
  const strips = db.schema.alterTable("strips");
  await strips.addColumn("poseId", "text").execute();
  await strips
    .addColumn("lostSeats", "text", (column) =>
      column.notNull().defaultTo("[]"),
    )
    .execute();
  await db
    .updateTable("strips")
    .set((eb) => ({
      poseId: eb
        .selectFrom("booths")
        .select("booths.poseId")
        .whereRef("booths.id", "=", "strips.id"),
    }))
    .execute();
}
