import { ensureBrowser } from "../../scripts/browser";
import { buildWeb } from "../../scripts/web/build";

export default async function setup() {
  await Promise.all([ensureBrowser(), buildWeb()]);
}
