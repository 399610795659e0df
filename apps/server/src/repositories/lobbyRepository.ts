import { PAGE_SIZE, type LobbyPage } from "@booth/protocol";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { readCursor, toPage } from "./cursor";
import { PERSON_COLUMNS, toPerson } from "./personRow";

export class LobbyRepository {
  constructor(private readonly db: Db) {}

  async page(cursor?: string): Promise<LobbyPage> {
    let query = this.db
      .selectFrom("booths")
      .innerJoin("users", "users.id", "booths.hostId")
      .select([
        "booths.id",
        "booths.createdAt",
        "seatsFilled",
        ...PERSON_COLUMNS,
      ])
      // A literal, so that the planner can use the partial index.
      .where("listed", "=", sql.lit(1))
      .orderBy("booths.createdAt", "desc")
      .orderBy("booths.id", "desc")
      .limit(PAGE_SIZE + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(eb.refTuple("booths.createdAt", "booths.id"), "<", eb.tuple(at, id)),
      );
    }
    const booths = (await query.execute()).map((row) => ({
      id: row.id,
      host: toPerson(row),
      seatsFilled: row.seatsFilled,
      createdAt: row.createdAt,
    }));
    return toPage(booths, ({ id, createdAt }) => ({ id, at: createdAt }));
  }
}
