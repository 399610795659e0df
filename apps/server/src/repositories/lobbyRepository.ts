import { PAGE_SIZE, type LobbyPage } from "@booth/protocol";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import type { BoothRecord } from "../domain/booth/record";
import { readCursor, toPage } from "./cursor";
import { PERSON_COLUMNS, toPerson } from "./personRow";

/** A person whom a booth would refuse. */
export interface Bar {
  boothId: string;
  userId: string;
}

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

  /** Whom these booths would refuse: anyone removed, or with a block to or from a member. */
  async bars(boothIds: string[], onlyUserId?: string): Promise<Bar[]> {
    if (boothIds.length === 0) return [];
    const blocked = (
      member: "blocks.userId" | "blocks.blockedId",
      other: "blocks.userId" | "blocks.blockedId",
    ) =>
      this.db
        .selectFrom("seats")
        .innerJoin("blocks", member, "seats.userId")
        .select((eb) => ["seats.boothId", eb.ref(other).as("userId")])
        .where("seats.boothId", "in", boothIds)
        .$if(onlyUserId !== undefined, (query) =>
          query.where(other, "=", onlyUserId ?? ""),
        );
    const blocks = await blocked("blocks.userId", "blocks.blockedId")
      .unionAll(blocked("blocks.blockedId", "blocks.userId"))
      .execute();
    const booths = await this.db
      .selectFrom("booths")
      .select(["id", "departures"])
      .where("id", "in", boothIds)
      .execute();
    const removals = booths.flatMap(({ id: boothId, departures }) =>
      Object.entries(JSON.parse(departures) as BoothRecord["departures"])
        .filter(([, reason]) => reason === "removed")
        .map(([userId]) => ({ boothId, userId })),
    );
    return [...blocks, ...removals];
  }
}
