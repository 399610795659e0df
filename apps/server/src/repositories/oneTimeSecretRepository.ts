import type { Db, Tables } from "../db/tables";

export type OneTimeSecret = Tables["tickets"];

export class OneTimeSecretRepository {
  constructor(private readonly db: Db) {}

  async insert(issued: OneTimeSecret): Promise<void> {
    await this.db.insertInto("tickets").values(issued).execute();
  }

  findLive(
    kind: string,
    hash: string,
    now: number,
  ): Promise<OneTimeSecret | undefined> {
    return this.db
      .selectFrom("tickets")
      .selectAll()
      .where((eb) => eb.and({ kind, hash }))
      .where("expiresAt", ">", now)
      .executeTakeFirst();
  }

  /** One statement, so of two who present a issued at once only one gets it. */
  takeLive(
    kind: string,
    hash: string,
    now: number,
  ): Promise<OneTimeSecret | undefined> {
    return this.db
      .deleteFrom("tickets")
      .where((eb) => eb.and({ kind, hash }))
      .where("expiresAt", ">", now)
      .returningAll()
      .executeTakeFirst();
  }

  async removeAllOf(userId: string): Promise<void> {
    await this.db.deleteFrom("tickets").where("userId", "=", userId).execute();
  }

  async removeExpired(now: number): Promise<void> {
    await this.db.deleteFrom("tickets").where("expiresAt", "<=", now).execute();
  }
}
