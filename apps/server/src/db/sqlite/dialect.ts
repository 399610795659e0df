import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from "kysely";
import { Connection } from "./connection";
import { Writer, type EndTurn } from "./writer";

const WRITER_PRAGMAS = [
  "journal_mode = WAL",
  "synchronous = FULL",
  // Savepoints keep their undo log in temporary storage.
  "temp_store = MEMORY",
  "busy_timeout = 0",
  "secure_delete = ON",
];
const READER_PRAGMAS = ["query_only = ON"];

/** What Kysely holds for one query or one transaction. */
class Lease implements DatabaseConnection {
  private endTurn: EndTurn | undefined;
  private snapshot: Connection | undefined;

  constructor(
    private readonly writer: Writer,
    private readonly reader: Connection,
  ) {}

  async executeQuery<Row>(compiled: CompiledQuery): Promise<QueryResult<Row>> {
    const { sql, parameters, query } = compiled;
    if (this.snapshot) return this.snapshot.run(sql, parameters);
    // A lone read sees only what is committed, and waits for no writer.
    if (!this.endTurn && query.kind === "SelectQueryNode") {
      return this.reader.run(sql, parameters);
    }
    this.endTurn ??= await this.writer.takeTurn();
    return this.writer.run(sql, parameters);
  }

  streamQuery(): never {
    throw new Error("Page through a large result instead of streaming it.");
  }

  async begin({ accessMode }: TransactionSettings): Promise<void> {
    if (accessMode === "read only") {
      this.snapshot = new Connection(this.reader.database.name, READER_PRAGMAS);
      this.snapshot.run("begin");
    } else {
      this.endTurn ??= await this.writer.takeTurn();
      this.writer.run("savepoint turn");
    }
  }

  finish(outcome: "commit" | "rollback"): void {
    if (this.snapshot) return;
    if (outcome === "rollback") this.writer.run("rollback to turn");
    this.writer.run("release turn");
  }

  async release(): Promise<void> {
    this.snapshot?.database.close();
    await this.endTurn?.();
  }
}

export const openWriter = (file: string): Writer =>
  new Writer(new Connection(file, WRITER_PRAGMAS));

function createDriver(file: string, writer: Writer): Driver {
  const reader = new Connection(file, READER_PRAGMAS);
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(new Lease(writer, reader)),
    beginTransaction: (lease: Lease, settings) => lease.begin(settings),
    commitTransaction: (lease: Lease) =>
      Promise.resolve(lease.finish("commit")),
    rollbackTransaction: (lease: Lease) =>
      Promise.resolve(lease.finish("rollback")),
    // Kysely awaits this before it gives the caller a result, so acknowledged means durable.
    releaseConnection: (lease: Lease) => lease.release(),
    destroy() {
      reader.database.close();
      return writer.close();
    },
  };
}

/** SQLite can roll back a change of schema, so a migration that is cut short leaves nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export const sqliteDialect = (file: string, writer: Writer): Dialect => ({
  createDriver: () => createDriver(file, writer),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
