import { PRINT } from "@booth/protocol";
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { lockCut, shootingBooth } from "../apps/server/test/factories";
import { archivedStrip, colourIn } from "../apps/server/test/stripFactories";
import { setStage } from "./support";

const stage = setStage();

const radio = ({ page }, name) =>
  page.getByRole("radio", { name, exact: true });
const CORNER = { x: 5, y: 5, width: 4, height: 4 };

/** Notes each height at which the revealed picture is drawn. */
const WATCH_REVEAL = `window.tops = new Set();
  (function look() {
    const picture = document.querySelector("[data-testid=reveal] img");
    if (picture) tops.add(picture.getBoundingClientRect().top);
    requestAnimationFrame(look);
  })()`;

test("a strip slides out once, opens on its pose's picture and enlarges, also in forced colours", async () => {
  const { phones } = await shootingBooth(stage.server);
  await phones[0].booths.choosePose("heart");
  for (const phone of phones) await lockCut(phone);
  const ada = await stage.openPhone({
    user: phones[0],
    viewport: "small",
    path: null,
  });
  const ben = await stage.openPhone({ user: phones[1], path: null });
  await ada.page.emulateMedia({
    reducedMotion: "reduce",
    forcedColors: "active",
    colorScheme: "dark",
  });
  for (const { page } of [ada, ben]) {
    await page.addInitScript(WATCH_REVEAL);
    await page.goto("/");
  }
  await ben.sees("Waiting for host");
  await ada.button("Confirm").click();

  for (const phone of [ada, ben]) {
    await phone.button("Enlarge").click({ trial: true });
    expect(await radio(phone, "Cover").isChecked()).toBe(true);
  }
  // Out of sight, and then in place.
  expect(await ada.page.evaluate("tops.size")).toBeOneOf([1, 2]);
  expect(await ben.page.evaluate("tops.size")).toBeGreaterThan(2);

  await ben.page.reload();
  await radio(ben, "Print strip").click();
  expect(await ben.page.evaluate("tops.size")).toBe(0);
  await ben.button("Enlarge").click();
  const enlarged = ben.page.getByRole("dialog").getByRole("img");
  expect((await enlarged.boundingBox()).height).toBeCloseTo(874, 0);
  await ben.button("Zoom in").click();
  await expect
    .poll(async () => (await enlarged.boundingBox()).width)
    .toBeCloseTo(402, 0);
  await ben.button("Close").click();

  await radio(ben, "4×6 sheet").click();
  const download = ben.page.waitForEvent("download");
  await ben.button("Save to library").click();
  const sheet = await readFile(await (await download).path());
  expect(await sharp(sheet).metadata()).toMatchObject({
    width: 1200,
    density: 300,
  });

  // Ada's forced colours reach neither the frame nor the QR code, and her choice is marked.
  const [strip] = (await phones[2].strips.rolls()).items;
  const print = await phones[2].http.download(strip.print);
  expect((await colourIn(print, CORNER))[0]).toBeGreaterThan(250);
  const [lettering] = await colourIn(print, PRINT.date);
  expect(lettering).toBeGreaterThan(200);
  expect(lettering).toBeLessThan(240);
  const markOf = (name) =>
    radio(ada, name).evaluate(
      (it) => getComputedStyle(it, "::after").borderTopWidth,
    );
  expect([await markOf("Cover"), await markOf("Story")]).toEqual([
    "3px",
    "0px",
  ]);
  expect(await ada.page.locator("meta[name=darkreader-lock]").count()).toBe(1);
  await ada.screenshot("strip-forced-colours");

  const again = await ada.button("Same four again").boundingBox();
  expect(again.y + again.height).toBeLessThan(
    (await ada.button("Share").boundingBox()).y - 16,
  );
  await ada.button("Same four again").click();
  const code = ada.page.getByRole("img", { name: /QR code/ });
  const margin = async () =>
    (await colourIn(await code.screenshot(), CORNER))[0];
  expect(await margin()).toBeGreaterThan(250);

  // The same where a browser darkens every page, whatever the page asks.
  await ada.page.emulateMedia({ forcedColors: "none", colorScheme: "light" });
  const devTools = await ada.context.newCDPSession(ada.page);
  await devTools.send("Emulation.setAutoDarkModeOverride", { enabled: true });
  expect(await margin()).toBeGreaterThan(250);
});

test("the last member is told that the whole strip goes", async () => {
  const { phones, strip } = await archivedStrip(stage.server);
  for (const other of phones.slice(1)) await other.strips.removeCut(strip.id);
  const ada = await stage.openPhone({
    user: phones[0],
    path: `/strips/${strip.id}`,
  });
  await ada.button("More").click();
  await ada.button("Remove my cut").click();
  await ada.sees("all of it is deleted for good.");
  expect(await ada.page.getByText("The others").count()).toBe(0);
});
