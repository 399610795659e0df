import type { Person } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db } from "../db/tables";
import { PERSON_COLUMNS, toPerson } from "./personRow";

const selectBetween = compiledOnce(
  (db, { userId, otherIds }: { userId: string; otherIds: string[] }) =>
    db
      .selectFrom("blocks")
      .select(["userId", "blockedId"])
      .where((eb) =>
        eb.or([
          eb("userId", "=", userId).and("blockedId", "in", otherIds),
          eb("blockedId", "=", userId).and("userId", "in", otherIds),
        ]),
      ),
);

export class BlockRepository {
  constructor(private readonly db: Db) {}

  async add(
    userId: string,
    blockedId: string,
    createdAt: number,
  ): Promise<void> {
    await this.db
      .insertInto("blocks")
      .values({ userId, blockedId, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  async remove(userId: string, blockedId: string): Promise<void> {
    await this.db
      .deleteFrom("blocks")
      .where("userId", "=", userId)
      .where("blockedId", "=", blockedId)
      .execute();
  }

  async blockedBy(userId: string): Promise<Person[]> {
    const rows = await this.db
      .selectFrom("blocks")
      .innerJoin("users", "users.id", "blocks.blockedId")
      .select(PERSON_COLUMNS)
      .where("blocks.userId", "=", userId)
      .orderBy("blocks.createdAt", "desc")
      .execute();
    return rows.map(toPerson);
  }

  /** The blocks, either way, between the user and any of `otherIds`. */
  async between(userId: string, otherIds: string[]) {
    return otherIds.length === 0
      ? []
      : selectBetween(this.db, { userId, otherIds });
  }

  /** Those of `otherIds` whom the user has blocked, or who have blocked the user. */
  async among(userId: string, otherIds: string[]): Promise<string[]> {
    const rows = await this.between(userId, otherIds);
    return rows.map((row) =>
      row.userId === userId ? row.blockedId : row.userId,
    );
  }
}
