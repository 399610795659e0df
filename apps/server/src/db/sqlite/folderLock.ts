import { join } from "node:path";
import SQLite from "better-sqlite3";
import { OperatorError } from "../../config/operatorError";
import { isBusy } from "./writer";

/**
 * Keeps other servers out of a data folder, and returns how to let them in. It is the operating
 * system's lock on a file, so it ends with the process however that dies.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new SQLite(join(dataDir, "server.lock"), { timeout: 0 });
  try {
    lock.pragma("journal_mode = MEMORY");
    lock.exec("begin exclusive");
  } catch (error) {
    lock.close();
    if (!isBusy(error)) throw error;
    throw new OperatorError(
      `Another server is using DATA_DIR (${dataDir}). Stop it, or give this one a DATA_DIR of its own.`,
    );
  }
  return () => void lock.close();
}
