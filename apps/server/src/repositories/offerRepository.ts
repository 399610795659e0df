import type { Offer } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db } from "../db/tables";
import { PERSON_COLUMNS, toPerson } from "./personRow";

const selectOpen = compiledOnce((db, { userId }: { userId: string }) =>
  db
    .selectFrom("offers")
    .innerJoin("booths", "booths.id", "offers.boothId")
    .innerJoin("users", "users.id", "booths.hostId")
    .leftJoin("booths as earlier", "earlier.id", "booths.againOf")
    .select([
      "offers.boothId",
      "booths.code",
      "earlier.endReason",
      ...PERSON_COLUMNS,
    ])
    .where("offers.userId", "=", userId)
    .where("booths.state", "=", "waiting"),
);

/** A user holds at most one offer: the latest. */
export class OfferRepository {
  constructor(private readonly db: Db) {}

  async make(userId: string, boothId: string): Promise<void> {
    await this.db
      .insertInto("offers")
      .values({ userId, boothId })
      .onConflict((conflict) =>
        conflict.column("userId").doUpdateSet({ boothId }),
      )
      .execute();
  }

  async findOpen(userId: string): Promise<Offer | null> {
    const [row] = await selectOpen(this.db, { userId });
    return row
      ? {
          boothId: row.boothId,
          code: row.code,
          host: toPerson(row),
          isReopened: row.endReason === "expired",
        }
      : null;
  }

  async holderIds(boothId: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom("offers")
      .select("userId")
      .where("boothId", "=", boothId)
      .execute();
    return rows.map((row) => row.userId);
  }

  /** Whether there was such an offer. */
  async remove(userId: string, boothId: string): Promise<boolean> {
    const { numDeletedRows } = await this.db
      .deleteFrom("offers")
      .where("userId", "=", userId)
      .where("boothId", "=", boothId)
      .executeTakeFirst();
    return numDeletedRows > 0;
  }
}
