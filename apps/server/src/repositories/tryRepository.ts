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

type Cost = { key: string; cost: number; now: number; resetAt: number };

const addCost = compiledOnce((db, { key, cost, now, resetAt }: Cost) =>
  db
    .insertInto("tries")
    .values({ key, count: cost, resetAt })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => {
        const whileOpen = eb.case().when("tries.resetAt", ">", now);
        return {
          count: whileOpen
            .then(eb("tries.count", "+", cost))
            .else(eb.ref("excluded.count"))
            .end(),
          resetAt: whileOpen
            .then(eb.ref("tries.resetAt"))
            .else(eb.ref("excluded.resetAt"))
            .end(),
        };
      }),
    )
    .returning("count"),
);

export class TryRepository {
  constructor(private readonly db: Db) {}

  counts(keys: string[], now: number) {
    return selectCounts(this.db, { keys, now });
  }

  /** Counts in a single statement, starting a new window if the last has passed. */
  async add(
    key: string,
    now: number,
    windowMs: number,
    cost = 1,
  ): Promise<number> {
    const resetAt = now + windowMs;
    const [row] = await addCost(this.db, { key, cost, now, resetAt });
    if (!row) throw new Error("An upsert returns its row.");
    return row.count;
  }

  async takeBack(key: string, cost = 1): Promise<void> {
    await this.db
      .updateTable("tries")
      .set((eb) => ({ count: eb("count", "-", cost) }))
      .where("key", "=", key)
      .where("count", ">=", cost)
      .execute();
  }

  async remove(key: string): Promise<void> {
    await this.db.deleteFrom("tries").where("key", "=", key).execute();
  }

  async removeExpired(now: number): Promise<void> {
    await this.db.deleteFrom("tries").where("resetAt", "<=", now).execute();
  }
}
