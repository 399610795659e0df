import { compiledOnce } from "../db/compiledOnce";
import type { BoothRow, SeatRow, TakeRow } from "../db/tables/booths";
import { PERSON_COLUMNS } from "./personRow";

// What every change to a booth runs.

interface Which {
  id: string;
}

/** Writing the row first makes every other change to this booth wait, in both databases. */
export const lockBooth = compiledOnce((db, { id }: Which) =>
  db
    .updateTable("booths")
    .set((eb) => ({ revision: eb.ref("revision") }))
    .where("id", "=", id)
    .returningAll(),
);

export const selectSeats = compiledOnce((db, { id }: Which) =>
  db
    .selectFrom("seats")
    .innerJoin("users", "users.id", "seats.userId")
    .selectAll("seats")
    .select(PERSON_COLUMNS)
    .where("boothId", "=", id)
    .orderBy("index"),
);

export const selectTakes = compiledOnce((db, { id }: Which) =>
  db
    .selectFrom("takes")
    .selectAll()
    .where("boothId", "=", id)
    .orderBy("revision"),
);

export const selectIdByCode = compiledOnce(
  (db, { code, closedAfter }: { code: string; closedAfter: number }) =>
    db
      .selectFrom("booths")
      .select("id")
      .where("code", "=", code)
      .where((eb) =>
        eb("closedAt", "is", null).or("closedAt", ">", closedAfter),
      )
      .unionAll(
        db
          .selectFrom("replacedCodes")
          .select("boothId as id")
          .where("code", "=", code)
          .where("replacedAt", ">", closedAfter),
      ),
);

export const selectIdsOfUser = compiledOnce(
  (
    db,
    { userId, statuses }: { userId: string; statuses: SeatRow["status"][] },
  ) =>
    db
      .selectFrom("seats")
      .select("boothId")
      .where("userId", "=", userId)
      .where("status", "in", statuses)
      .orderBy("joinedAt", "desc"),
);

export const selectDealt = compiledOnce(
  (db, { partyId, now }: { partyId: string; now: number }) =>
    db
      .selectFrom("booths")
      .select(["id", "seatsFilled"])
      .where("openAtPartyId", "=", partyId)
      .where("dealsUntil", ">", now)
      .orderBy("seatsFilled", "desc")
      .orderBy("waitingSince"),
);

export const insertBooth = compiledOnce((db, row: BoothRow) =>
  db.insertInto("booths").values(row),
);

export const updateBooth = compiledOnce(
  (db, { id, ...changes }: Which & Partial<BoothRow>) =>
    db.updateTable("booths").set(changes).where("id", "=", id),
);

export const insertSeat = compiledOnce((db, row: SeatRow) =>
  db.insertInto("seats").values(row),
);

export const updateSeat = compiledOnce(
  (db, { boothId, index, ...rest }: SeatRow) =>
    db
      .updateTable("seats")
      .set(rest)
      .where("boothId", "=", boothId)
      .where("index", "=", index),
);

export const selectBooth = compiledOnce((db, { id }: Which) =>
  db.selectFrom("booths").selectAll().where("id", "=", id),
);

export const insertTake = compiledOnce((db, row: TakeRow) =>
  db.insertInto("takes").values(row),
);
