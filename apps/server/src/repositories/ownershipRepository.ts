import { ADDITIONS, type Addition } from "@booth/protocol";
import type { Db } from "../db/connect";
import type { Tables } from "../db/tables";

export class OwnershipRepository {
  constructor(private readonly db: Db) {}

  async insert(ownership: Tables["ownerships"]): Promise<void> {
    await this.db.insertInto("ownerships").values(ownership).execute();
  }

  /** What the user has bought, and what is free. */
  async additionsOf(userId: string): Promise<Addition[]> {
    const bought = await this.db
      .selectFrom("ownerships")
      .select("additionId")
      .where("userId", "=", userId)
      .execute();
    return ADDITIONS.filter(
      ({ id, priceEmulsion }) =>
        priceEmulsion === 0 || bought.some((row) => row.additionId === id),
    );
  }
}
