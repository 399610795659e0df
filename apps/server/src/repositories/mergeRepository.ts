import { sql } from "kysely";
import type { Db } from "../db/tables";

/** A column's value, with one user's id read as another's. */
const swapped = (column: string, fromId: string, toId: string) =>
  sql<string>`case ${sql.ref(column)} when ${fromId} then ${toId} else ${sql.ref(column)} end`;

/** Gives one user's rows to another. What is only copied goes when the first user is removed. */
export class MergeRepository {
  constructor(private readonly db: Db) {}

  async record(formerId: string, userId: string): Promise<void> {
    await this.db
      .insertInto("mergedUsers")
      .values({ formerId, userId })
      .execute();
  }

  /** The account that this user has merged into, or else the user. */
  async currentId(id: string): Promise<string> {
    const row = await this.db
      .selectFrom("mergedUsers")
      .select("userId")
      .where("formerId", "=", id)
      .executeTakeFirst();
    return row?.userId ?? id;
  }

  async moveSignIns(fromId: string, toId: string): Promise<void> {
    for (const table of ["sessions", "identities", "tickets"] as const) {
      await this.db
        .updateTable(table)
        .set({ userId: toId })
        .where("userId", "=", fromId)
        .execute();
    }
  }

  /** Returns the strips' ids. In a strip that both were in, the user then has two cells. */
  async moveStrips(fromId: string, toId: string): Promise<string[]> {
    const strips = await this.db
      .updateTable("strips")
      .set((eb) => ({ revision: eb("revision", "+", 1) }))
      .where("id", "in", (eb) =>
        eb
          .selectFrom("stripMembers")
          .select("stripId")
          .where("userId", "=", fromId),
      )
      .returning("id")
      .execute();
    await this.db
      .updateTable("stripMembers")
      .set({ userId: toId })
      .where("userId", "=", fromId)
      .execute();
    return strips.map(({ id }) => id);
  }

  /** Those made by the user and those against them. */
  async copyBlocks(fromId: string, toId: string): Promise<void> {
    const userId = swapped("userId", fromId, toId);
    const blockedId = swapped("blockedId", fromId, toId);
    await this.db
      .insertInto("blocks")
      .columns(["userId", "blockedId", "createdAt"])
      .expression((eb) =>
        eb
          .selectFrom("blocks")
          .select([userId.as("userId"), blockedId.as("blockedId"), "createdAt"])
          .where((eb) => eb.or({ userId: fromId, blockedId: fromId }))
          .where(userId, "!=", blockedId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** Those filed by the user and those about them. */
  async copyReports(fromId: string, toId: string): Promise<void> {
    const reporterId = swapped("reporterId", fromId, toId);
    const subjectId = swapped("subjectId", fromId, toId);
    const rest = ["subjectKind", "reason", "note", "createdAt"] as const;
    await this.db
      .insertInto("reports")
      .columns(["reporterId", "subjectId", ...rest])
      .expression((eb) =>
        eb
          .selectFrom("reports")
          .select([
            reporterId.as("reporterId"),
            subjectId.as("subjectId"),
            ...rest,
          ])
          .where((eb) => eb.or({ reporterId: fromId, subjectId: fromId }))
          .where(reporterId, "!=", subjectId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
