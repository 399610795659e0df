import { PAGE_SIZE, type Page } from "@booth/protocol";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import type { BoothRow, SeatRow } from "../db/tables/booths";
import type { BoothRecord } from "../domain/booth/record";
import { isSeated } from "../domain/booth/seats";
import * as queries from "./boothQueries";
import { toBoothRecord, toBoothRow, toSeatRow, toTakeRows } from "./boothRows";
import { readCursor, toPage } from "./cursor";

/** A shutter further off was set before the clock went back. */
const LONGEST_COUNTDOWN_MS = 60_000;

/** Loads and saves a booth whole, with its seats and takes. */
export class BoothRepository {
  constructor(private readonly db: Db) {}

  async find(id: string): Promise<BoothRecord | undefined> {
    const [row] = await queries.selectBooth(this.db, { id });
    return row && this.complete(row);
  }

  /** Every other change to this booth waits until the transaction ends. */
  async lock(id: string): Promise<BoothRecord | undefined> {
    const [row] = await queries.lockBooth(this.db, { id });
    return row && this.complete(row);
  }

  /** Locks the booth that a user sits in. At a party they can be moved on while we wait for it. */
  async lockSeatedIn(userId: string): Promise<BoothRecord | undefined> {
    for (;;) {
      const [id] = await this.idsOf(userId, ["seated"]);
      const booth = id ? await this.lock(id) : undefined;
      if (!booth || isSeated(booth, userId)) return booth;
    }
  }

  /** A party's booths that guests are dealt into: the fullest first, and then the longest waiting. */
  dealtAt(partyId: string, now: number) {
    return queries.selectDealt(this.db, { partyId, now });
  }

  async idsOpenAt(partyId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom("booths")
      .select("id")
      .where("openAtPartyId", "=", partyId)
      .execute();
    return rows.map((row) => row.id).sort();
  }

  /** The booth that holds a code: its own, or one that it gave up after `closedAfter`. */
  async idByCode(
    code: string,
    closedAfter: number,
  ): Promise<string | undefined> {
    const [row] = await queries.selectIdByCode(this.db, { code, closedAfter });
    return row?.id;
  }

  /** Keeps the booth's code for it, once it has another. */
  async restCode(
    { id: boothId, code }: BoothRecord,
    replacedAt: number,
  ): Promise<void> {
    await this.db
      .insertInto("replacedCodes")
      .values({ code, boothId, replacedAt })
      .onConflict((conflict) =>
        conflict.column("code").doUpdateSet({ boothId, replacedAt }),
      )
      .execute();
  }

  async idsRemovedFrom(userId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom("booths")
      .select("id")
      // A literal, so that the planner can use the partial index.
      .where("departures", "like", sql.lit("%removed%"))
      .where("departures", "like", `%"${userId}":"removed"%`)
      .orderBy("id")
      .execute();
    return rows.map((row) => row.id);
  }

  async openIdsLeftBy(userId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom("booths")
      .select("id")
      .where("closedAt", "is", null)
      .where("departures", "like", `%"${userId}":%`)
      .execute();
    return rows.map((row) => row.id);
  }

  async idWaitingAgain(stripId: string): Promise<string | undefined> {
    const row = await this.db
      .selectFrom("booths")
      .select("id")
      .where("againOf", "=", stripId)
      .where("state", "=", "waiting")
      .executeTakeFirst();
    return row?.id;
  }

  async idsOf(
    userId: string,
    statuses: SeatRow["status"][],
  ): Promise<string[]> {
    const rows = await queries.selectIdsOfUser(this.db, { userId, statuses });
    return [...new Set(rows.map((row) => row.boothId))];
  }

  async unfinishedRolls(
    userId: string,
    cursor?: string,
  ): Promise<Page<BoothRecord>> {
    const mine = this.db
      .selectFrom("seats")
      .select("boothId")
      .where("userId", "=", userId)
      .where("status", "in", ["seated", "out"]);
    let query = this.db
      .selectFrom("booths")
      .selectAll()
      .where("id", "in", mine)
      .where("state", "=", "lab")
      .orderBy("createdAt", "desc")
      .orderBy("id", "desc")
      .limit(PAGE_SIZE + 1);
    if (cursor !== undefined) {
      const { at, id } = readCursor(cursor);
      query = query.where((eb) =>
        eb(eb.refTuple("createdAt", "id"), "<", eb.tuple(at, id)),
      );
    }
    const page = toPage(await query.execute(), ({ id, createdAt }) => ({
      id,
      at: createdAt,
    }));
    const items = await Promise.all(
      page.items.map((row) => this.complete(row)),
    );
    return { ...page, items };
  }

  async occupiedIds(): Promise<string[]> {
    const rows = await this.db
      .selectFrom("seats")
      .select("boothId")
      .where("status", "=", sql.lit("seated"))
      .execute();
    return [...new Set(rows.map((row) => row.boothId))];
  }

  async dueIds(now: number): Promise<string[]> {
    const rows = await this.db
      .selectFrom("booths")
      .select("id")
      .where("deadlineAt", "<=", now)
      .orderBy("deadlineAt")
      .execute();
    return rows.map((row) => row.id);
  }

  async isCountingDown(now: number): Promise<boolean> {
    const row = await this.db
      .selectFrom("booths")
      .select("id")
      .where("closedAt", "is", null)
      .where("shutterAt", ">", now)
      .where("shutterAt", "<", now + LONGEST_COUNTDOWN_MS)
      .limit(1)
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Writes what differs. The reducer keeps a seat's object when it leaves the seat alone. */
  async save(before: BoothRecord | null, after: BoothRecord): Promise<void> {
    const { db } = this;
    const row = toBoothRow(after);
    if (before) {
      const changes = changedColumns(toBoothRow(before), row);
      await queries.updateBooth(db, { ...changes, id: after.id });
    } else {
      await queries.insertBooth(db, row);
    }

    const oldSeats = before?.seats ?? [];
    const oldTakes = before ? toTakeRows(before) : [];
    const takes = toTakeRows(after);
    for (const { id } of without(oldTakes, takes, "id")) {
      await db
        .deleteFrom("takes")
        .where("boothId", "=", after.id)
        .where("id", "=", id)
        .execute();
    }
    for (const { index } of without(oldSeats, after.seats, "index")) {
      await db
        .deleteFrom("seats")
        .where("boothId", "=", after.id)
        .where("index", "=", index)
        .execute();
    }

    for (const seat of after.seats) {
      const old = oldSeats.find(({ index }) => index === seat.index);
      if (!old) {
        await queries.insertSeat(db, toSeatRow(after, seat));
      } else if (old !== seat || after.state === "closed") {
        await queries.updateSeat(db, toSeatRow(after, seat));
      }
    }
    for (const take of without(takes, oldTakes, "id")) {
      await queries.insertTake(db, take);
    }
  }

  private async complete(row: BoothRow): Promise<BoothRecord> {
    const which = { id: row.id };
    const seats = await queries.selectSeats(this.db, which);
    const takes = await queries.selectTakes(this.db, which);
    return toBoothRecord(row, seats, takes);
  }
}

const without = <T>(items: T[], others: T[], key: keyof T): T[] =>
  items.filter((item) => !others.some((other) => other[key] === item[key]));

/** Leaving a column out of an update spares its indexes. */
const changedColumns = (before: BoothRow, after: BoothRow): Partial<BoothRow> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([column, value]) => before[column as keyof BoothRow] !== value,
    ),
  );
