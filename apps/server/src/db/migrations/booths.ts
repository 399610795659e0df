import { sql, type Kysely, type SchemaModule } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await createBooths(schema);
  await createSeats(schema);
  await createTakes(schema);
  await createOffers(schema);
}

async function createBooths(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("booths")
    .addColumn("id", "text", primary)
    .addColumn("revision", "integer", required)
    .addColumn("code", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("state", "text", required)
    .addColumn("hostId", "text", required)
    .addColumn("frameStyleId", "text", required)
    .addColumn("visibilityDraft", "text", required)
    .addColumn("stickers", "text", required)
    .addColumn("againOf", "text")
    .addColumn("departures", "text", required)
    .addColumn("listed", "integer", required)
    .addColumn("createdAt", MOMENT, required)
    .addColumn("waitingSince", MOMENT, required)
    .addColumn("filledAt", MOMENT)
    .addColumn("round", "integer", required)
    .addColumn("shutterAt", MOMENT)
    .addColumn("shotOn", "text")
    .addColumn("closedAt", MOMENT)
    .addColumn("endReason", "text")
    .addColumn("seatsFilled", "integer", required)
    .addColumn("deadlineAt", MOMENT)
    .addCheckConstraint(
      "private_booths_are_unlisted",
      sql`listed = 0 or kind = 'lobby'`,
    )
    .execute();

  const index = (name: string) => schema.createIndex(name).on("booths");
  await index("one_open_booth_a_code")
    .unique()
    .column("code")
    .where(sql.ref("closedAt"), "is", null)
    .execute();
  await index("booths_by_code").column("code").execute();
  await index("lobby")
    .columns(["createdAt", "id"])
    .where(sql.ref("listed"), "=", 1)
    .execute();
  await index("booths_by_deadline")
    .column("deadlineAt")
    .where("deadlineAt", "is not", null)
    .execute();
  await index("booths_again")
    .column("againOf")
    .where("againOf", "is not", null)
    .execute();
}

async function createSeats(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("seats")
    .addColumn("boothId", "text", ownedBy("booths.id"))
    .addColumn("index", "integer", required)
    // No cascade: a seat is erased through its booth, which tells the other members.
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id"),
    )
    .addColumn("status", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("joinedAt", MOMENT, required)
    .addColumn("connections", "text", required)
    .addColumn("hereSince", MOMENT, required)
    .addColumn("lastHeardAt", MOMENT, required)
    .addColumn("progress", "text", required)
    .addColumn("firedAt", "double precision")
    .addColumn("cut", "text")
    .addPrimaryKeyConstraint("seats_key", ["boothId", "index"])
    .addCheckConstraint("four_seats", sql`"index" between 0 and 3`)
    .execute();

  const index = (name: string) => schema.createIndex(name).on("seats");
  await index("one_active_seat_a_user")
    .unique()
    .column("userId")
    .where(sql.ref("status"), "=", "seated")
    .execute();
  await index("seats_of_user").columns(["userId", "status"]).execute();
}

async function createTakes(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("takes")
    .addColumn("boothId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("seatIndex", "integer", required)
    .addColumn("revision", "integer", required)
    .addColumn("kind", "text", required)
    .addColumn("mediaKey", "text", (column) => column.notNull().unique())
    .addColumn("width", "integer")
    .addColumn("height", "integer")
    .addColumn("ms", "integer")
    .addPrimaryKeyConstraint("takes_key", ["boothId", "id"])
    .addForeignKeyConstraint(
      "take_of_seat",
      ["boothId", "seatIndex"],
      "seats",
      ["boothId", "index"],
    )
    .execute();
}

async function createOffers(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("offers")
    .addColumn("userId", "text", (column) =>
      ownedBy("users.id")(column).primaryKey(),
    )
    .addColumn("boothId", "text", ownedBy("booths.id"))
    .execute();
}
