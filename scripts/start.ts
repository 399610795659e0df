import { buildSqlite } from "./buildSqlite";
import { loadSettingsFile } from "./settingsFile";
import { buildWeb } from "./web/build";

// npm passes a stop signal to its shell, which ends without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, "SIGTERM");
}, 250).unref();

loadSettingsFile();
await Promise.all([buildSqlite(), buildWeb()]);
await import("../apps/server/src/main");
