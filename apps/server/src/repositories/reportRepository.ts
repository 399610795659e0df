import type { Db } from "../db/tables";
import type { ReportRow } from "../db/tables/safety";

export class ReportRepository {
  constructor(private readonly db: Db) {}

  /** A person's later report of the same subject replaces their earlier one. */
  async file(report: ReportRow): Promise<void> {
    const { reason, note, createdAt } = report;
    await this.db
      .insertInto("reports")
      .values(report)
      .onConflict((conflict) =>
        conflict
          .columns(["subjectId", "reporterId"])
          .doUpdateSet({ reason, note, createdAt }),
      )
      .execute();
  }

  /** Oldest first. */
  open() {
    return this.db
      .selectFrom("reports")
      .innerJoin("users as reporter", "reporter.id", "reports.reporterId")
      .leftJoin("users as subject", "subject.id", "reports.subjectId")
      .selectAll("reports")
      .select([
        "reporter.displayName as reporterName",
        "subject.displayName as subjectName",
      ])
      .orderBy("reports.createdAt")
      .execute();
  }

  async areOpenOn(subjectId: string): Promise<boolean> {
    const report = await this.db
      .selectFrom("reports")
      .select("subjectId")
      .where("subjectId", "=", subjectId)
      .limit(1)
      .executeTakeFirst();
    return report !== undefined;
  }

  /** Returns how many there were. */
  async close(subjectId: string): Promise<number> {
    const { numDeletedRows } = await this.db
      .deleteFrom("reports")
      .where("subjectId", "=", subjectId)
      .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  }
}
