import { existsSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./paths";

/** Reads the checkout's `.env`, if there is one. Variables that are already set win. */
export function loadSettingsFile(): void {
  const file = join(ROOT, ".env");
  if (existsSync(file)) process.loadEnvFile(file);
}
