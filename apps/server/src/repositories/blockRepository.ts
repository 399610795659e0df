import type { Db } from "../db/connect";

export class BlockRepository {
  constructor(private readonly db: Db) {}

  /** Those of `otherIds` whom the user has blocked, or who have blocked the user. */
  async among(userId: string, otherIds: string[]): Promise<string[]> {
    if (otherIds.length === 0) return [];
    const rows = await this.db
      .selectFrom("blocks")
      .select(["userId", "blockedId"])
      .where((eb) =>
        eb.or([
          eb("userId", "=", userId).and("blockedId", "in", otherIds),
          eb("blockedId", "=", userId).and("userId", "in", otherIds),
        ]),
      )
      .execute();
    return rows.map((row) =>
      row.userId === userId ? row.blockedId : row.userId,
    );
  }
}
