import type { Db } from "../db/connect";
import type { Tables } from "../db/tables";

export type Ticket = Tables["tickets"];

export class TicketRepository {
  constructor(private readonly db: Db) {}

  async insert(ticket: Ticket): Promise<void> {
    await this.db.insertInto("tickets").values(ticket).execute();
  }

  findLive(
    kind: string,
    hash: string,
    now: number,
  ): Promise<Ticket | undefined> {
    return this.db
      .selectFrom("tickets")
      .selectAll()
      .where((eb) => eb.and({ kind, hash }))
      .where("expiresAt", ">", now)
      .executeTakeFirst();
  }

  /** One statement, so of two who present a ticket at once only one gets it. */
  takeLive(
    kind: string,
    hash: string,
    now: number,
  ): Promise<Ticket | undefined> {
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
