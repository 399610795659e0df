import { loadSettingsFile } from "./settingsFile";
import { buildWeb } from "./web/build";

loadSettingsFile();
await buildWeb();
await import("../apps/server/src/main");
