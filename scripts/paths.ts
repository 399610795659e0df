import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");
export const APP = join(ROOT, "apps/mobile");
export const WEB_BUILD = join(APP, "dist/web");
