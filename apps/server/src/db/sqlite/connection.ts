import SQLite from "better-sqlite3";
import type { QueryResult } from "kysely";

const MAX_STATEMENTS = 500;

/** One handle on the file. Preparing a statement costs more than running it, so each is kept. */
export class Connection {
  readonly database: SQLite.Database;
  private readonly statements = new Map<string, SQLite.Statement>();

  constructor(file: string, pragmas: string[]) {
    this.database = new SQLite(file);
    for (const pragma of pragmas) this.database.pragma(pragma);
  }

  run<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    let statement = this.statements.get(sql);
    if (!statement) {
      if (this.statements.size >= MAX_STATEMENTS) this.statements.clear();
      statement = this.database.prepare(sql);
      this.statements.set(sql, statement);
    }
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    const { changes } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes) };
  }
}
