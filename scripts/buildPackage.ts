import { rmSync } from "node:fs";
import { join } from "node:path";
import { bundleServer } from "./package/bundle";
import { ROOT } from "./paths";
import { buildWeb } from "./web/build";

const DIST = join(ROOT, "apps/server/dist");

await buildWeb();
rmSync(DIST, { recursive: true, force: true });
await bundleServer(ROOT);
