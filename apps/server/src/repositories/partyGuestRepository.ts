import { PAGE_SIZE, type Page, type PartyGuest } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db, Tables } from "../db/tables";
import type { PartyRecord } from "../domain/party/record";
import { readCursor, toPage } from "./cursor";
import { PERSON_COLUMNS, toPerson } from "./personRow";

const selectGuest = compiledOnce(
  (db, { partyId, userId }: { partyId: string; userId: string }) =>
    db
      .selectFrom("partyGuests")
      .select("isBarred")
      .where("userId", "=", userId)
      .where("partyId", "=", partyId),
);

const insertGuest = compiledOnce((db, row: Tables["partyGuests"]) =>
  db
    .insertInto("partyGuests")
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

interface Visit {
  party: PartyRecord;
  joinedAt: number;
  isBarred: boolean;
}

export class PartyGuestRepository {
  constructor(private readonly db: Db) {}

  async roleOf(
    partyId: string,
    userId: string,
  ): Promise<"stranger" | "guest" | "barred"> {
    const [row] = await selectGuest(this.db, { partyId, userId });
    if (!row) return "stranger";
    return row.isBarred ? "barred" : "guest";
  }

  /** Leaves someone who is there already as they are. */
  async add(partyId: string, userId: string, joinedAt: number): Promise<void> {
    await insertGuest(this.db, { partyId, userId, joinedAt, isBarred: 0 });
  }

  /** Whether there is such a guest. */
  async setBarred(
    partyId: string,
    userId: string,
    isBarred: boolean,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable("partyGuests")
      .set({ isBarred: isBarred ? 1 : 0 })
      .where((eb) => eb.and({ partyId, userId }))
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  /** The latest first. */
  async visitsOf(userId: string): Promise<Visit[]> {
    const rows = await this.db
      .selectFrom("partyGuests")
      .innerJoin("parties", "parties.id", "partyGuests.partyId")
      .selectAll("parties")
      .select(["joinedAt", "isBarred"])
      .where("userId", "=", userId)
      .orderBy("joinedAt", "desc")
      .execute();
    return rows.map(({ joinedAt, isBarred, ...party }) => ({
      party,
      joinedAt,
      isBarred: isBarred === 1,
    }));
  }

  async page(partyId: string, cursor?: string): Promise<Page<PartyGuest>> {
    let query = this.db
      .selectFrom("partyGuests")
      .innerJoin("users", "users.id", "partyGuests.userId")
      .select(["joinedAt", "isBarred", ...PERSON_COLUMNS])
      .where("partyId", "=", partyId)
      .orderBy("joinedAt", "desc")
      .orderBy("userId", "desc")
      .limit(PAGE_SIZE + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(eb.refTuple("joinedAt", "userId"), "<", eb.tuple(at, id)),
      );
    }
    const guests = (await query.execute()).map((row) => ({
      person: toPerson(row),
      joinedAt: row.joinedAt,
      isBarred: row.isBarred === 1,
    }));
    return toPage(guests, ({ person, joinedAt }) => ({
      id: person.id,
      at: joinedAt,
    }));
  }
}
