import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { transform } from "esbuild";
import { expect, test } from "vitest";
import { WEB_BUILD } from "../scripts/paths";
import { filesUnder } from "../scripts/web/files";
import { setStage } from "./support";
import { FLOOR } from "./support/floor";

const stage = setStage();

test("every script of the build can be parsed by the oldest browsers", async () => {
  const scripts = filesUnder(WEB_BUILD).filter((file) => file.endsWith(".js"));
  expect(scripts.length).toBeGreaterThan(2);
  for (const file of scripts) {
    const source = readFileSync(file, "utf8");
    // Safari before 16.4 refuses a lookbehind, also one that is built from a string.
    const lookbehinds = source.match(/\(\?<[=!].{0,40}/g);
    expect(lookbehinds, basename(file)).toBeNull();

    // esbuild rewrites whatever syntax its targets lack. It counts \p{…} only with the newest Unicode.
    const supported = { "regexp-unicode-property-escapes": true };
    const [asItIs, lowered] = await Promise.all(
      ["esnext", FLOOR].map((target) =>
        transform(source, { target, supported }),
      ),
    );
    expect(lowered.code === asItIs.code, basename(file)).toBe(true);
  }
});

test("an older browser gets a sentence", async () => {
  const ada = await stage.openPhone({ signedIn: false, path: null });
  await ada.context.addInitScript("delete window.structuredClone");
  await ada.page.route("**/_expo/static/js/**", (route) => route.abort());
  await ada.page.goto("/j/K7M2QX");
  await ada.sees(/too old .* Safari 15\.4, Chrome 98, Firefox 125 or newer/);
});

test("the manifest lets the app go on a home screen", async () => {
  const { page, context } = await stage.openPhone({ signedIn: false });
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data ?? "");
  expect(display).toBe("standalone");

  const sizes = await page.evaluate(
    (paths) =>
      Promise.all(
        paths.map(async (path) => {
          const icon = await createImageBitmap(
            await (await fetch(path)).blob(),
          );
          return `${icon.width}x${icon.height}`;
        }),
      ),
    icons.map(({ src }) => src),
  );
  expect(sizes).toEqual(["192x192", "512x512"]);
});
