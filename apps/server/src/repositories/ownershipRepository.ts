import { ADDITIONS, type Addition } from "@booth/protocol";
import { compiledOnce } from "../db/compiledOnce";
import type { Db, Tables } from "../db/tables";

const selectBought = compiledOnce((db, { userId }: { userId: string }) =>
  db.selectFrom("ownerships").select("additionId").where("userId", "=", userId),
);

export class OwnershipRepository {
  constructor(private readonly db: Db) {}

  async insert(ownership: Tables["ownerships"]): Promise<void> {
    await this.db.insertInto("ownerships").values(ownership).execute();
  }

  /** What the user has bought, and what is free. */
  async additionsOf(userId: string): Promise<Addition[]> {
    const bought = await selectBought(this.db, { userId });
    return ADDITIONS.filter(
      ({ id, priceEmulsion }) =>
        priceEmulsion === 0 || bought.some((row) => row.additionId === id),
    );
  }
}
