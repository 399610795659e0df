import type { Db, Tables } from "../db/tables";

export class IdentityRepository {
  constructor(private readonly db: Db) {}

  /** False when the identity already belongs to a user. */
  async insert(identity: Tables["identities"]): Promise<boolean> {
    const row = await this.db
      .insertInto("identities")
      .values(identity)
      .onConflict((conflict) => conflict.doNothing())
      .returning("userId")
      .executeTakeFirst();
    return row !== undefined;
  }

  async userIdOf(
    issuer: string,
    authSubject: string,
  ): Promise<string | undefined> {
    const row = await this.db
      .selectFrom("identities")
      .select("userId")
      .where((eb) => eb.and({ issuer, authSubject }))
      .executeTakeFirst();
    return row?.userId;
  }

  async removeAllOf(userId: string): Promise<void> {
    await this.db
      .deleteFrom("identities")
      .where("userId", "=", userId)
      .execute();
  }
}
