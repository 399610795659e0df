import { expect, test } from "vitest";
import { drawPicture, labBooth, seat } from "../apps/server/test/factories";
import { sitDown } from "../apps/server/test/sitDown";
import {
  archivedStrip,
  spokenStrip,
  storeStrips,
} from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { setHidden } from "./support/booth";

const stage = setStage();

const DAY = 24 * 60 * 60_000;
const FOUR = /Ada, Ben, Cleo, Dev/;
const radio = ({ page }, name) =>
  page.getByRole("radio", { name, exact: true });
const pictures = ({ page }) => page.locator("img").filter({ visible: true });

test("the Archive keeps my row in its place, whatever changes above it, and warns in view when it can't refresh", async () => {
  const zed = await stage.server.phone("Zed");
  const days = (from, length) =>
    Array.from({ length }, (_, day) => Date.UTC(2026, 0, from) + day * DAY);
  const ids = await storeStrips(stage.server, zed, days(1, 60));
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  await radio(eve, "List").click();
  const row = eve.button("Zed 31 January 2026");
  await eve.page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await eve.page.mouse.wheel(0, 900);
      return row.count();
    })
    .toBe(1);
  await row.evaluate((card) => card.scrollIntoView());
  const { y } = await row.boundingBox();
  const expectInPlace = () =>
    expect
      .poll(async () => Math.abs((await row.boundingBox()).y - y))
      .toBeLessThan(2);

  async function visitDuring(change) {
    // Playwright would scroll the row about while it waits for it to take presses.
    await row.click({ scroll: "none" });
    await eve.button("Save to library").waitFor();
    await change();
    await eve.button("Back").click();
    await expectInPlace();
  }
  await visitDuring(() => storeStrips(stage.server, zed, days(100, 1)));
  await visitDuring(() => zed.strips.setVisibility(ids[3], "private"));
  await visitDuring(() => storeStrips(stage.server, zed, days(200, 12)));
  await radio(eve, "Grid").click();
  await expectInPlace();
  // Each moves it to the other column.
  for (const day of [300, 301, 302])
    await visitDuring(() => storeStrips(stage.server, zed, days(day, 1)));
  await radio(eve, "List").click();
  await expectInPlace();
  // The keyboard and screen readers meet the rows in the page's order.
  const tops = await eve
    .button(/^Zed/)
    .evaluateAll((all) => all.map((card) => card.getBoundingClientRect().y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  await eve.page.route("**/api/archive*", (route) =>
    route.fulfill({ status: 502 }),
  );
  await eve.tab("Rolls").click();
  await eve.tab("Archive").click();
  const warning = eve.page.getByText("This list may be out of date.");
  expect((await warning.boundingBox()).y).toSatisfy(
    (top) => top > 0 && top < 200,
  );
  await eve.screenshot("archive-out-of-date");
  await eve.page.unrouteAll();
  await eve.button("Try again").click();
  await warning.waitFor({ state: "detached" });
  await expectInPlace();
});

test("offline I have my rolls without having opened them, and not the cut that went while the app was closed", async () => {
  const { phones, strip } = await spokenStrip(stage.server, "private");
  const ada = await stage.openPhone({ user: phones[0], path: null });
  async function launchThenGoOffline() {
    await ada.setOffline(false);
    const thumbnail = ada.page.waitForResponse("**/thumbnail");
    await ada.page.goto("/");
    await (await thumbnail).finished();
    await ada.sees("No open booths");
    await ada.setOffline(true);
    await ada.tab("Rolls").click();
    await pictures(ada).waitFor();
  }
  await launchThenGoOffline();
  await ada.setOffline(false);
  await ada.button(FOUR).click();
  await ada.button("Play Ben's voice tag").click();
  await ada.button("Stop Ben's voice tag").waitFor();

  await ada.page.goto("about:blank");
  await phones[1].strips.removeCut(strip.id);
  await launchThenGoOffline();
  await ada.button(/Ada, Cleo, Dev/).click();
  await ada.sees("Cut removed");
  expect(await ada.button(/Ben/).count()).toBe(0);
});

test("on a link that hangs, my own rolls show and save though I never opened them, and the app stays online", async () => {
  const { phones } = await archivedStrip(stage.server);
  const ada = await stage.openPhone({ user: phones[0], path: null });
  const lastFile = ada.page.waitForResponse("**/cover");
  await ada.page.goto("/rolls");
  await (await lastFile).finished();
  await ada.button(FOUR).waitFor();
  await ada.tab("Booths").click();
  await ada.sees("No open booths");

  await ada.page.route("**/api/**", () => {});
  await ada.tab("Rolls").click();
  await ada.page.getByRole("heading", { name: "Rolls" }).waitFor();
  expect(await ada.button(FOUR).count()).toBe(1);
  // Back from another app, it may have missed a withdrawal, so it asks first.
  await setHidden(ada, true);
  await setHidden(ada, false);
  await ada.button(FOUR).waitFor({ state: "hidden" });
  await ada.button(FOUR).click();
  const download = ada.page.waitForEvent("download");
  await ada.button("Save to library").click();
  const givenUp = ada.page.waitForEvent("requestfailed").catch(() => null);
  expect(await Promise.race([download, givenUp])).toBe(await download);
  await radio(ada, "Cover").click();
  await ada.page.getByRole("img", { name: "Cover" }).first().waitFor();
  await Promise.all([
    ada.page.waitForEvent("download"),
    ada.button("Save to library").click(),
  ]);
  expect(await ada.page.getByText("You're offline.").count()).toBe(0);
});

test("my unfinished roll is in Rolls offline, and Rolls warns when it can't be read", async () => {
  const { phones } = await labBooth(stage.server);
  await phones[1].booths.leave();
  const ben = await stage.openPhone({ user: phones[1], path: null });
  const answer = ben.page.waitForResponse("**/unfinished*");
  await ben.page.goto("/");
  await (await answer).finished();
  await ben.sees("No open booths");
  await ben.setOffline(true);
  await ben.tab("Rolls").click();
  await ben.sees("Finish in Strip Lab");

  await ben.setOffline(false);
  await ben.page.route("**/unfinished*", (route) =>
    route.fulfill({ status: 502 }),
  );
  await ben.page.reload();
  await ben.sees("That didn't load");
});

test("a stranger's strip shows only once the server has answered, and warns when it fails to", async () => {
  const { strip } = await archivedStrip(stage.server, "shown");
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  const asked = new Promise(
    (resolve) => void eve.page.route(`**/api/strips/${strip.id}`, resolve),
  );
  await eve.button(FOUR).click();
  const request = await asked;
  await eve.page.getByRole("heading", { name: "Strip", exact: true }).waitFor();
  expect(await eve.button("Save to library").count()).toBe(0);
  await request.fulfill({ status: 502 });
  await eve.sees("This strip may be out of date.");
  await eve.screenshot("strip-out-of-date");
});

test("a shown strip's link offers an account to someone with only a name, and then opens", async () => {
  const { strip } = await archivedStrip(stage.server, "shown");
  const { code } = await seat([await stage.server.phone("Zed")]);
  const user = await sitDown(stage.server, code, "Eve");
  const eve = await stage.openPhone({ user, path: `/strips/${strip.id}` });
  await eve.button("Add an account").click();
  await eve.page.getByLabel("Email").fill("eve@example.test");
  await eve.page.getByLabel("Password").fill("a long password");
  await eve.button("Create account").click();
  await eve.button("Save to library").waitFor();
});

test("a stranger can't play a voice tag again once its strip is private, and the toast leaves Back clear and goes when they move on", async () => {
  const { phones, strip } = await spokenStrip(stage.server, "shown");
  const eve = await stage.openPhone({
    name: "Eve",
    path: `/strips/${strip.id}`,
  });
  await eve.page.evaluate(`{
    const { play } = HTMLMediaElement.prototype;
    window.plays = 0;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.startsWith("blob:")) plays += 1;
      return play.call(this);
    };
  } 0`);
  await eve.button("Play Ben's voice tag").click();
  await expect.poll(() => eve.page.evaluate("plays")).toBe(1);
  await eve.button("Stop Ben's voice tag").click();

  await phones[0].strips.setVisibility(strip.id, "private");
  await eve.button("Play Ben's voice tag").click();
  await eve.sees("This strip isn't here");
  expect(await eve.page.evaluate("plays")).toBe(1);

  const toast = eve.page.getByText("This strip is private, or no longer here.");
  const back = await eve.button("Back").boundingBox();
  await expect
    .poll(async () => (await toast.boundingBox()).y)
    .toBeGreaterThan(back.y + back.height);
  await eve.screenshot("strip-gone-toast");
  await eve.button("Go back").click();
  await toast.waitFor({ state: "hidden", timeout: 3000 });
});

test("saving only a portrait keeps the name that another device has saved meanwhile", async () => {
  const ada = await stage.openPhone({ path: "/atelier" });
  const { accounts } = await stage.server.phone(ada.user);
  await ada.button("Edit profile").click();
  await accounts.saveProfile({ displayName: "Adele" });
  await setHidden(ada, true);
  await setHidden(ada, false);
  await ada.page.getByText("Adele").waitFor({ state: "attached" });

  await ada.button(/portrait$/).click();
  const chooser = ada.page.waitForEvent("filechooser");
  await ada.button("Choose from library").click();
  const file = {
    name: "me.jpg",
    mimeType: "image/jpeg",
    buffer: await drawPicture("teal"),
  };
  await (await chooser).setFiles(file);
  await ada.button("Save").click();
  await ada.sees("Profile saved.");
  expect(await accounts.me()).toMatchObject({
    displayName: "Adele",
    portrait: expect.any(String),
  });
});
