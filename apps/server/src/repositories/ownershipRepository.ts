import { ADDITIONS, type Addition } from "@booth/protocol";
import type { Db } from "../db/connect";

export class OwnershipRepository {
  constructor(private readonly db: Db) {}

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
