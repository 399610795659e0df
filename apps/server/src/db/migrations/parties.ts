import { sql, type Kysely, type SchemaModule } from "kysely";
import { MOMENT, ownedBy, primary, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await createParties(schema);
  await createGuests(schema);
  await extendBooths(schema);
  await extendStrips(schema);
}

async function createParties(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("parties")
    .addColumn("id", "text", primary)
    // No cascade: a party's strips are made private before it goes.
    .addColumn("organiserId", "text", (column) =>
      column.notNull().references("users.id"),
    )
    .addColumn("code", "text", required)
    .addColumn("title", "text", required)
    .addColumn("frameStyleId", "text", required)
    .addColumn("lookId", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("createdAt", MOMENT, required)
    .addColumn("endedAt", MOMENT)
    .execute();
  await schema
    .createIndex("parties_of_organiser")
    .on("parties")
    .column("organiserId")
    .execute();

  await schema
    .createTable("partyCodes")
    .addColumn("code", "text", primary)
    // No reference: a code goes on resting after its party is deleted.
    .addColumn("partyId", "text", required)
    .addColumn("restsUntil", MOMENT, required)
    .execute();

  await schema
    .createTable("partyScreens")
    .addColumn("secretHash", "text", primary)
    .addColumn("partyId", "text", ownedBy("parties.id"))
    .execute();
  await schema
    .createIndex("screens_of_party")
    .on("partyScreens")
    .column("partyId")
    .execute();
}

async function createGuests(schema: SchemaModule): Promise<void> {
  await schema
    .createTable("partyGuests")
    .addColumn("userId", "text", ownedBy("users.id"))
    .addColumn("partyId", "text", ownedBy("parties.id"))
    .addColumn("joinedAt", MOMENT, required)
    .addColumn("isBarred", "integer", required)
    .addPrimaryKeyConstraint("party_guests_key", ["userId", "partyId"])
    .execute();
  await schema
    .createIndex("guests_of_party")
    .on("partyGuests")
    .columns(["partyId", "joinedAt", "userId"])
    .execute();
}

async function extendBooths(schema: SchemaModule): Promise<void> {
  const booths = schema.alterTable("booths");
  await booths.addColumn("party", "text").execute();
  await booths.addColumn("openAtPartyId", "text").execute();
  await booths.addColumn("dealsUntil", MOMENT).execute();
  await schema
    .createIndex("open_booths_of_party")
    .on("booths")
    .columns(["openAtPartyId", "dealsUntil"])
    .where("openAtPartyId", "is not", null)
    .execute();
}

async function extendStrips(schema: SchemaModule): Promise<void> {
  const strips = schema.alterTable("strips");
  await strips
    // `shownAt` is a place in the public Archive, which a party's strip can never have.
    .addColumn("partyId", "text", (column) =>
      column.check(sql`"partyId" is null or "shownAt" is null`),
    )
    .execute();
  await strips.addColumn("onWallAt", MOMENT).execute();
  await strips.addColumn("keptOff", "text").execute();
  await schema
    .createIndex("wall")
    .on("strips")
    .columns(["partyId", "onWallAt", "id"])
    .where("partyId", "is not", null)
    .execute();
}
