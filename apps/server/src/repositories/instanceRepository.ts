import type { Db } from "../db/connect";
import type { Tables } from "../db/tables";

export class InstanceRepository {
  constructor(private readonly db: Db) {}

  all() {
    return this.db.selectFrom("instances").selectAll().execute();
  }

  async save(instance: Tables["instances"]): Promise<void> {
    await this.db
      .insertInto("instances")
      .values(instance)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(instance))
      .execute();
  }

  async remove(ids: string[]): Promise<void> {
    await this.db.deleteFrom("instances").where("id", "in", ids).execute();
  }
}
