import type { Db } from "../db/tables";

export class CountRepository {
  constructor(private readonly db: Db) {}

  async hasUsers(): Promise<boolean> {
    const rows = await this.db
      .selectFrom("users")
      .select("id")
      .limit(1)
      .execute();
    return rows.length > 0;
  }

  openBoothsByState() {
    return this.db
      .selectFrom("booths")
      .select((eb) => ["state", eb.fn.countAll<number>().as("count")])
      .where("closedAt", "is", null)
      .groupBy("state")
      .execute();
  }
}
