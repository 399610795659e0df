import { PARTY_CODE_REST_MS } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db } from "../db/tables";
import { endsAt, type PartyRecord } from "../domain/party/record";

const selectParty = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom("parties").selectAll().where("id", "=", id),
);

const lockParty = compiledOnce((db, { id }: { id: string }) =>
  db
    .updateTable("parties")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", id)
    .returningAll(),
);

const selectIdByCode = compiledOnce(
  (db, { code, now }: { code: string; now: number }) =>
    db
      .selectFrom("partyCodes")
      .select("partyId")
      .where("code", "=", code)
      .where("restsUntil", ">", now),
);

/** Parties, with their codes and their screens' links. */
export class PartyRepository {
  constructor(private readonly db: Db) {}

  async find(id: string): Promise<PartyRecord | undefined> {
    return (await selectParty(this.db, { id }))[0];
  }

  /** Comes after any user's lock, and before that of any open booth. */
  async lock(id: string): Promise<PartyRecord | undefined> {
    return (await lockParty(this.db, { id }))[0];
  }

  /** Newest first. */
  hostedBy(organiserId: string): Promise<PartyRecord[]> {
    return this.db
      .selectFrom("parties")
      .selectAll()
      .where("organiserId", "=", organiserId)
      .orderBy("createdAt", "desc")
      .execute();
  }

  /** The party that has a code, or whose code is resting. It may have been deleted. */
  async idByCode(code: string, now: number): Promise<string | undefined> {
    return (await selectIdByCode(this.db, { code, now }))[0]?.partyId;
  }

  async save(party: PartyRecord): Promise<void> {
    await this.db
      .insertInto("parties")
      .values(party)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(party))
      .execute();
    await this.restCode(party, endsAt(party));
  }

  /** Keeps the party's code from every other use, until it has rested since `from`. */
  async restCode(
    { id: partyId, code }: PartyRecord,
    from: number,
  ): Promise<void> {
    const rest = { partyId, restsUntil: from + PARTY_CODE_REST_MS };
    await this.db
      .insertInto("partyCodes")
      .values({ code, ...rest })
      .onConflict((conflict) => conflict.column("code").doUpdateSet(rest))
      .execute();
  }

  async remove(id: string): Promise<void> {
    await this.db.deleteFrom("parties").where("id", "=", id).execute();
  }

  findByScreen(secretHash: string): Promise<PartyRecord | undefined> {
    return this.db
      .selectFrom("partyScreens")
      .innerJoin("parties", "parties.id", "partyScreens.partyId")
      .selectAll("parties")
      .where("secretHash", "=", secretHash)
      .executeTakeFirst();
  }

  async addScreen(partyId: string, secretHash: string): Promise<void> {
    await this.db
      .insertInto("partyScreens")
      .values({ partyId, secretHash })
      .execute();
  }

  async removeScreens(partyId: string): Promise<void> {
    await this.db
      .deleteFrom("partyScreens")
      .where("partyId", "=", partyId)
      .execute();
  }

  async counts(partyId: string) {
    const count = async (table: "partyScreens" | "partyGuests" | "strips") => {
      const row = await this.db
        .selectFrom(table)
        .select((eb) =>
          eb.fn.count(table === "strips" ? "onWallAt" : "partyId").as("count"),
        )
        .where("partyId", "=", partyId)
        .executeTakeFirstOrThrow();
      return Number(row.count);
    };
    return {
      screens: await count("partyScreens"),
      guests: await count("partyGuests"),
      shownStrips: await count("strips"),
    };
  }
}
