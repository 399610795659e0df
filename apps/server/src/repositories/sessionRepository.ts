import { compiledOnce } from "../db/compiledOnce";
import type { Db, Tables } from "../db/tables";

const selectLive = compiledOnce(
  (db, { tokenHash, now }: { tokenHash: string; now: number }) =>
    db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["sessions.userId", "users.displayName", "users.kind"])
      .where("tokenHash", "=", tokenHash)
      .where("expiresAt", ">", now),
);

export class SessionRepository {
  constructor(private readonly db: Db) {}

  async insert(session: Tables["sessions"]): Promise<void> {
    await this.db.insertInto("sessions").values(session).execute();
  }

  async findLive(tokenHash: string, now: number) {
    const [session] = await selectLive(this.db, { tokenHash, now });
    return session;
  }

  /** Returns whose session it was. */
  async remove(tokenHash: string): Promise<string | undefined> {
    const row = await this.db
      .deleteFrom("sessions")
      .where("tokenHash", "=", tokenHash)
      .returning("userId")
      .executeTakeFirst();
    return row?.userId;
  }

  async removeAllOf(userId: string, exceptHash = ""): Promise<void> {
    await this.db
      .deleteFrom("sessions")
      .where("userId", "=", userId)
      .where("tokenHash", "!=", exceptHash)
      .execute();
  }

  async removeExpired(now: number): Promise<void> {
    await this.db
      .deleteFrom("sessions")
      .where("expiresAt", "<=", now)
      .execute();
  }
}
