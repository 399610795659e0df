import { join } from "node:path";
import { config } from "dotenv";
import { ROOT } from "./paths";

/**
 * Reads the checkout's `.env`, if there is one. Variables that are already set win. Node's own
 * parser drops the setting after a byte-order mark or a line of spaces.
 */
export function loadSettingsFile(path = join(ROOT, ".env")): void {
  const { error } = config({ path, quiet: true });
  if (error && String(error.code) !== "ENOENT") throw error;
}
