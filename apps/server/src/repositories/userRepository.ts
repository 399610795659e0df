import type { Account, Person } from "@booth/protocol";
import type { Insertable, Selectable, Updateable } from "kysely";
import { compiledOnce } from "../db/compiledOnce";
import type { Db, Tables } from "../db/tables";
import { toPerson } from "./personRow";

export type User = Selectable<Tables["users"]>;

export const toAccount = (user: User): Account => ({
  ...toPerson({ ...user, personId: user.id }),
  displayName: user.displayName,
  email: user.email,
  isNameOnly: user.kind === "nameOnly",
  hasPassword: user.passwordHash !== null,
});

const holdUser = compiledOnce((db, { id }: { id: string }) =>
  db
    .updateTable("users")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", id)
    .returningAll(),
);

export class UserRepository {
  constructor(private readonly db: Db) {}

  /** Undefined when another user has the email. */
  insert(user: Insertable<Tables["users"]>): Promise<User | undefined> {
    return this.db
      .insertInto("users")
      .values(user)
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returningAll()
      .executeTakeFirst();
  }

  /** Makes or renames a user with only a name. Undefined if the id is now an account's. */
  putNameOnly(
    user: Pick<User, "id" | "displayName" | "createdAt">,
  ): Promise<User | undefined> {
    return this.db
      .insertInto("users")
      .values({ ...user, kind: "nameOnly" })
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet({ displayName: user.displayName })
          .where("users.kind", "=", "nameOnly"),
      )
      .returningAll()
      .executeTakeFirst();
  }

  /** Marks for deletion the older users with only a name who have no strip, seat or open report. */
  async retireUnused(createdBefore: number): Promise<string[]> {
    const rows = await this.db
      .updateTable("users")
      .set({ standing: "deleting" })
      .where("kind", "=", "nameOnly")
      .where("createdAt", "<=", createdBefore)
      .where((eb) => {
        const strips = eb
          .selectFrom("stripMembers")
          .select("stripId")
          .whereRef("userId", "=", "users.id");
        const seats = eb
          .selectFrom("seats")
          .select("boothId")
          .whereRef("userId", "=", "users.id")
          .where("status", "!=", "done");
        const reports = (column: "reporterId" | "subjectId") =>
          eb
            .selectFrom("reports")
            .select(column)
            .whereRef(column, "=", "users.id");
        return eb.not(
          eb.or([
            eb.exists(strips),
            eb.exists(seats),
            eb.exists(reports("reporterId")),
            eb.exists(reports("subjectId")),
          ]),
        );
      })
      .returning("id")
      .execute();
    return rows.map(({ id }) => id);
  }

  find(id: string): Promise<User | undefined> {
    return this.all().where("id", "=", id).executeTakeFirst();
  }

  findByEmail(email: string): Promise<User | undefined> {
    return this.all().where("email", "=", email).executeTakeFirst();
  }

  update(
    id: string,
    changes: Updateable<Tables["users"]>,
  ): Promise<User | undefined> {
    return this.db
      .updateTable("users")
      .set(changes)
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirst();
  }

  /** Holds the user's row until the transaction ends. */
  async hold(id: string): Promise<User | undefined> {
    const [user] = await holdUser(this.db, { id });
    return user;
  }

  /** The same for taking a seat, which nobody suspended or being deleted may do. */
  async lock(id: string): Promise<Person | undefined> {
    const user = await this.hold(id);
    return user?.standing === "active"
      ? toPerson({ ...user, personId: id })
      : undefined;
  }

  async changeStatus(
    id: string,
    from: User["standing"],
    to: User["standing"],
  ): Promise<void> {
    await this.db
      .updateTable("users")
      .set({ standing: to })
      .where((eb) => eb.and({ id, standing: from }))
      .execute();
  }

  async idsBeingDeleted(): Promise<string[]> {
    const users = await this.all().where("standing", "=", "deleting").execute();
    return users.map(({ id }) => id);
  }

  /** Returns the portrait's file, which no row names any more. */
  async remove(id: string): Promise<string | null | undefined> {
    const row = await this.db
      .deleteFrom("users")
      .where("id", "=", id)
      .returning("portraitKey")
      .executeTakeFirst();
    return row?.portraitKey;
  }

  private all() {
    return this.db.selectFrom("users").selectAll();
  }
}
