import type { Db, Tables } from "../db/tables";

export type WalletTx = Tables["walletTxs"];

export class WalletRepository {
  constructor(private readonly db: Db) {}

  /** The only way that a balance changes, so it always equals the sum of its rows. */
  async record(entry: WalletTx): Promise<void> {
    await this.db.insertInto("walletTxs").values(entry).execute();
    await this.db
      .updateTable("users")
      .set((eb) => ({ emulsion: eb("emulsion", "+", entry.delta) }))
      .where("id", "=", entry.userId)
      .execute();
  }

  async hasPurchase(userId: string, ref: string): Promise<boolean> {
    const row = await this.db
      .selectFrom("walletTxs")
      .select("id")
      .where((eb) => eb.and({ userId, reason: "purchase", ref }))
      .executeTakeFirst();
    return row !== undefined;
  }

  /** False when the payment has been claimed before, by anyone. */
  async claimPayment(hash: string): Promise<boolean> {
    const row = await this.db
      .insertInto("payments")
      .values({ hash })
      .onConflict((conflict) => conflict.doNothing())
      .returning("hash")
      .executeTakeFirst();
    return row !== undefined;
  }
}
