import { pino } from "pino";
import { startApp } from "./app";
import { readSettings } from "./config/settings";

const app = await startApp({
  settings: readSettings(),
  log: pino({ level: "warn" }),
});
process.stdout.write(`Shared Photo Booth is at ${app.url}\n`);

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => void app.stop());
}
