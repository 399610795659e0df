import type { Db } from "../db/tables";

export class InstanceRepository {
  constructor(private readonly db: Db) {}

  all() {
    return this.db.selectFrom("instances").selectAll().execute();
  }

  /** Whether the instance was still on the list. It is afterwards. */
  async beat(id: string, beatAt: number): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable("instances")
      .set({ beatAt })
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return true;
    await this.db
      .insertInto("instances")
      .values({ id, beatAt, stopped: 0 })
      .execute();
    return false;
  }

  async stop(id: string, beatAt?: number): Promise<void> {
    await this.db
      .updateTable("instances")
      .set({ stopped: 1, beatAt })
      .where("id", "=", id)
      .execute();
  }

  async remove(ids: string[]): Promise<void> {
    await this.db.deleteFrom("instances").where("id", "in", ids).execute();
  }
}
