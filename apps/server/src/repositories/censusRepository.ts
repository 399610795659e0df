import type { Db } from "../db/connect";

export class CensusRepository {
  constructor(private readonly db: Db) {}

  openBoothsByState() {
    return this.db
      .selectFrom("booths")
      .select((eb) => ["state", eb.fn.countAll<number>().as("count")])
      .where("closedAt", "is", null)
      .groupBy("state")
      .execute();
  }
}
