import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { WEB_BUILD } from "../scripts/paths";
import { setStage } from "./support";

// A copy of the build, which a test can replace with a newer one.
const webRoot = mkdtempSync(join(tmpdir(), "booth-web-"));
const stage = setStage(() => {
  cpSync(WEB_BUILD, webRoot, { recursive: true });
  return { settings: { webRoot } };
});
afterAll(() => rmSync(webRoot, { recursive: true }));

const CONTROLLED = "navigator.serviceWorker.controller !== null";

async function openInstalled() {
  const ada = await stage.openPhone({ serviceWorker: true });
  await expect.poll(() => ada.page.evaluate(CONTROLLED)).toBe(true);
  return ada;
}

function edit(file: string, from: string | RegExp, to: string) {
  const path = join(webRoot, file);
  writeFileSync(path, readFileSync(path, "utf8").replace(from, to));
  for (const packed of [".br", ".gz"]) rmSync(path + packed, { force: true });
}

test("the app starts with no network, at any address, and keeps nothing from the API", async () => {
  const ada = await openInstalled();
  await ada.setOffline(true);
  await ada.page.goto("/atelier");
  await ada.button("Sign out").waitFor();
  expect(await ada.page.evaluate(`document.fonts.check("16px ionicons")`)).toBe(
    true,
  );

  const kept = await ada.page.evaluate<string[]>(`caches.keys()
    .then(([name]) => caches.open(name))
    .then((cache) => cache.keys())
    .then((requests) => requests.map(({ url }) => new URL(url).pathname))`);
  expect(kept).toContain("/index.html");
  expect(kept.filter((path) => path.startsWith("/api/"))).toEqual([]);
});

test("a new build shows at the next load, and then replaces the kept one", async () => {
  const ada = await openInstalled();
  edit("index.html", "<body>", '<body data-build="new">');
  edit("service-worker.js", /id:"\w+"/, 'id:"new"');

  await ada.page.reload();
  expect(await ada.page.getAttribute("body", "data-build")).toBe("new");

  await ada.page.evaluate(
    `navigator.serviceWorker.ready.then((worker) => worker.update()).then(() => {})`,
  );
  // The new worker takes over once no page of the old build is open.
  await expect
    .poll(async () => {
      await ada.page.goto("about:blank");
      await ada.page.waitForTimeout(300);
      await ada.page.goto("/health");
      return ada.page.evaluate("caches.keys()");
    })
    .toEqual(["shell-new"]);

  await ada.setOffline(true);
  await ada.page.goto("/");
  expect(await ada.page.getAttribute("body", "data-build")).toBe("new");
});
