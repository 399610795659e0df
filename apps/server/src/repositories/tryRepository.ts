import { compiledOnce } from "../db/compiledOnce";
import type { Db } from "../db/tables";

const selectCounts = compiledOnce(
  (db, { keys, now }: { keys: string[]; now: number }) =>
    db
      .selectFrom("tries")
      .select(["key", "count"])
      .where("key", "in", keys)
      .where("resetAt", ">", now),
);

export class TryRepository {
  constructor(private readonly db: Db) {}

  counts(keys: string[], now: number) {
    return selectCounts(this.db, { keys, now });
  }

  /** Counts one more in a single statement, starting a new window if the last has passed. */
  async add(key: string, now: number, windowMs: number): Promise<number> {
    const resetAt = now + windowMs;
    const { count } = await this.db
      .insertInto("tries")
      .values({ key, count: 1, resetAt })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((eb) => {
          const whileOpen = eb.case().when("tries.resetAt", ">", now);
          return {
            count: whileOpen
              .then(eb("tries.count", "+", 1))
              .else(1)
              .end(),
            resetAt: whileOpen
              .then(eb.ref("tries.resetAt"))
              .else(eb.ref("excluded.resetAt"))
              .end(),
          };
        }),
      )
      .returning("count")
      .executeTakeFirstOrThrow();
    return count;
  }

  async takeBack(key: string): Promise<void> {
    await this.db
      .updateTable("tries")
      .set((eb) => ({ count: eb("count", "-", 1) }))
      .where("key", "=", key)
      .where("count", ">", 0)
      .execute();
  }

  async remove(key: string): Promise<void> {
    await this.db.deleteFrom("tries").where("key", "=", key).execute();
  }

  async removeExpired(now: number): Promise<void> {
    await this.db.deleteFrom("tries").where("resetAt", "<=", now).execute();
  }
}
