import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parse, populate } from "dotenv";
import { ROOT } from "./paths";

/**
 * Reads the checkout's `.env`, if there is one. Variables that are already set win. Node's own
 * parser drops the setting after a byte-order mark or a line of spaces.
 */
export function loadSettingsFile(path = join(ROOT, ".env")): void {
  if (!existsSync(path)) return;
  const bytes = readFileSync(path);
  // Windows PowerShell's `>` writes UTF-16, which has a zero byte beside each letter.
  if (bytes.includes(0)) {
    console.error(`${path} is saved as UTF-16. Save it as UTF-8.`);
    process.exit(1);
  }
  populate(process.env, parse(bytes));
}
