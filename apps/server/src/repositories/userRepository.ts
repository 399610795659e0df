import type { Person } from "@booth/protocol";
import type { Db } from "../db/connect";
import type { Tables } from "../db/tables";
import { toPerson } from "./personRow";

export class UserRepository {
  constructor(private readonly db: Db) {}

  async insert(user: Tables["users"]): Promise<void> {
    await this.db.insertInto("users").values(user).execute();
  }

  /** Holds the user's row until the transaction ends. */
  async lock(id: string): Promise<Person | undefined> {
    const row = await this.db
      .updateTable("users")
      .set((eb) => ({ createdAt: eb.ref("createdAt") }))
      .where("id", "=", id)
      .returning(["id as personId", "displayName", "portraitId"])
      .executeTakeFirst();
    return row && toPerson(row);
  }
}
