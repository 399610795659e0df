import type { Db, Tables } from "../db/tables";

export class OutboxRepository {
  constructor(private readonly db: Db) {}

  async leave(row: Tables["relay"]): Promise<void> {
    await this.db.insertInto("relay").values(row).execute();
  }

  /** Oldest first. */
  async takeAll(): Promise<Tables["relay"][]> {
    const rows = await this.db.deleteFrom("relay").returningAll().execute();
    return rows.sort((a, b) => a.leftAt - b.leftAt);
  }
}
