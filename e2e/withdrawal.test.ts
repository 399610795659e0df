import { BLANK_CELL, COVER, PAGE_SIZE } from "@booth/protocol";
import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { labBooth, SEAT_COLOURS } from "../apps/server/test/factories";
import {
  archivedStrip,
  cellColours,
  spokenStrip,
  storeStrips,
} from "../apps/server/test/stripFactories";
import { setStage } from "./support";

const stage = setStage();

const DAY = 24 * 60 * 60_000;
const radio = ({ page }, name, checked = undefined) =>
  page.getByRole("radio", { name, exact: true, checked });
const cachedPaths = ({ page }) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open("media").onsuccess = ({ target: { result } }) =>
      (result.transaction("files").objectStore("files").getAllKeys().onsuccess =
        ({ target }) => resolve(target.result));
  })`);

/** Holds back the first matching request until `release` is called. */
async function hold({ page }, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()), {
    times: 1,
  });
  return release;
}

test("Save and Share ask the server first, and the screen follows its answer", async () => {
  const { phones, strip } = await archivedStrip(stage.server, "shown");
  const eve = await stage.openPhone({
    name: "Eve",
    path: `/strips/${strip.id}`,
  });
  await radio(eve, "Cover").click();
  await expect.poll(() => cachedPaths(eve)).toContain(strip.cover);

  await phones[1].strips.removeCut(strip.id);
  const download = eve.page.waitForEvent("download");
  await eve.button("Save to library").click();
  const saved = await readFile(await (await download).path());
  const colours = [...SEAT_COLOURS, BLANK_CELL];
  expect((await cellColours(saved, COVER, colours))[1]).toBe(BLANK_CELL);
  await eve.sees("Cut removed");

  let downloads = 0;
  eve.page.on("download", () => (downloads += 1));
  await phones[0].strips.setVisibility(strip.id, "private");
  await eve.button("Share").click();
  await eve.sees("This strip isn't here");
  await expect.poll(() => cachedPaths(eve)).toEqual([]);
  expect(downloads).toBe(0);
});

test("rows far down the Archive are not shown again until they are true, and my place is kept", async () => {
  const zed = await stage.server.phone("Zed");
  const days = Array.from(
    { length: 3 * PAGE_SIZE },
    (_, day) => Date.UTC(2026, 0, 1) + day * DAY,
  );
  const ids = await storeStrips(stage.server, zed, days);
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  await radio(eve, "List").click();
  const row = (day) => eve.button(`Zed ${day} January 2026`);
  await eve.page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await eve.page.mouse.wheel(0, 3000);
      return row(1).count();
    })
    .toBe(1);
  await row(3).evaluate((card) => card.scrollIntoView());
  const { y } = await row(3).boundingBox();

  await eve.tab("Rolls").click();
  await zed.strips.setVisibility(ids.at(-2), "private");
  await storeStrips(stage.server, zed, [Date.now()]);
  const release = await hold(eve, "**/api/archive*");
  await eve.tab("Archive").click();
  await radio(eve, "List").waitFor();
  expect(await eve.button(/^Zed/).count()).toBe(0);
  await eve.screenshot("archive-checking");
  release();

  await row(3).waitFor();
  expect(await row(2).count()).toBe(0);
  const { y: after, height } = await row(3).boundingBox();
  expect(Math.abs(after - y)).toBeLessThan(height + 20);
});

test("a friend's removal stops their voice tag, and the last choice of visibility wins", async () => {
  const { phones, strip } = await spokenStrip(stage.server, "private");
  const ada = await stage.openPhone({
    user: phones[0],
    path: `/strips/${strip.id}`,
  });
  await ada.page.evaluate(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () { return play.call((window.tag = this)); };
  } 0`);
  await ada.button("Play Ben's voice tag").click();
  await expect.poll(() => ada.page.evaluate("window.tag?.paused")).toBe(false);
  await ada.page.evaluate("window.tag.loop = true");
  await phones[1].strips.removeCut(strip.id);
  await expect.poll(() => ada.page.evaluate("window.tag.paused")).toBe(true);

  // Show is slow, and reaches the server only after Keep Private and the app's closing.
  const slow = new Promise(
    (resolve) =>
      void ada.page.route("**/visibility", (route) =>
        route.request().postData().includes("shown")
          ? resolve(route)
          : route.continue(),
      ),
  );
  const toggle = ada.page.getByRole("switch", { name: "Show in Archive" });
  await toggle.click();
  await toggle.getByText("Saving…").waitFor();
  await ada.screenshot("strip-visibility-pending");
  const { visibility, revision } = (await slow).request().postDataJSON();
  await toggle.press("Space");
  await ada.sees("Only those in it can see it.");
  await ada.page.close();
  await expect(
    phones[0].strips.setVisibility(strip.id, visibility, revision),
  ).rejects.toThrow("changed just now");
  expect((await phones[0].strips.find(strip.id)).visibility).toBe("private");
});

test("a picture that fails is tried again, and then Retry is offered", async () => {
  const { phones } = await archivedStrip(stage.server);
  const ada = await stage.openPhone({ user: phones[0], path: null });
  let tries = 0;
  await ada.page.route("**/thumbnail", (route) => {
    tries += 1;
    return route.abort();
  });
  await ada.page.goto("/rolls");
  await ada.sees("A picture didn't load.");
  expect(tries).toBeGreaterThanOrEqual(3);
  await ada.screenshot("rolls-picture-failed");
  await ada.expectAccessible();

  await ada.page.unrouteAll();
  await ada.button("Retry").click();
  await ada.page.locator("img").first().waitFor();
  expect(await ada.button("Retry").count()).toBe(0);
});

test("in Strip Lab a cut that fails once comes by itself, and one that keeps failing offers Retry", async () => {
  const { phones, booth } = await labBooth(stage.server);
  const [, once, always] = booth.seats.map(({ cut }) => `**${cut.preview}`);
  const ada = await stage.openPhone({ user: phones[0], path: null });
  await ada.page.route(once, (route) => route.abort(), { times: 1 });
  await ada.page.route(always, (route) => route.abort());
  await ada.page.goto("/");
  const cuts = ada.page.getByRole("img", { name: "Cover" }).locator("img");
  await ada.sees("didn't load");
  await expect.poll(() => cuts.count()).toBe(3);

  await ada.page.unrouteAll();
  await ada.button("Retry").click();
  await expect.poll(() => cuts.count()).toBe(4);
});
