import type { Locator } from "playwright-core";
import { expect, test } from "vitest";
import { boothOf, getReady, lockCut } from "../apps/server/test/factories";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { setStage, type BrowserPhone } from "./support";
import { dialogButton } from "./support/booth";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
} from "./support/shooting";

const stage = setStage();

/**
 * Presses `first`, and then `next` in the first frame that shows it: a second tap that no busy
 * machine can delay. Gives what `next` then said of itself.
 */
async function doubleTap(first: Locator, next: string) {
  const said = first.page().evaluate(
    (name) =>
      new Promise((resolve) => {
        const observer = new MutationObserver(() => {
          const control = [...document.querySelectorAll("button")].find(
            (button) => button.innerText.includes(name),
          );
          if (!control) return;
          observer.disconnect();
          resolve(control.getAttribute("aria-disabled"));
          control.click();
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
    next,
  );
  await first.click();
  return said;
}

const focused = ({ page }: BrowserPhone) =>
  page.evaluate(() => (document.activeElement as HTMLElement).innerText);

test("a double tap on Lock cut does not confirm the strip", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage);
  await ada.button("Lock cut").waitFor();
  for (const friend of [ben, cleo, dev]) await lockCut(friend);

  expect(await doubleTap(ada.button("Lock cut"), "Confirm")).toBe("true");
  await ada.page.getByRole("radio", { name: "Show in Archive" }).click();
  await expect.poll(() => ben.tracker.booth?.visibilityDraft).toBe("shown");
  expect(ben.tracker.booth.state).toBe("lab");
  await ada.button("Confirm").click();
  await ada.sees("Save to library");
});

test("Sit this one out keeps its place and works just as the 3 appears", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    viewport: "small",
    friendsReady: false,
  });
  await chooseFromLibrary(
    ada,
    "me.jpg",
    await drawQuarters(90, 90).jpeg().toBuffer(),
  );
  await ada.button("Join in").click();
  const sitOut = ada.button("Sit this one out");
  await sitOut.click({ trial: true });
  await ada.screenshot("booth-sit-out");
  const places = sitOut.evaluate((button: HTMLElement) => {
    const placeOf = () => JSON.stringify(button.getBoundingClientRect());
    const before = placeOf();
    return new Promise<string[]>((resolve) => {
      new MutationObserver((_, observer) => {
        if (!document.querySelector("[aria-label=Countdown]")) return;
        observer.disconnect();
        resolve([before, placeOf()]);
        button.click();
      }).observe(document.body, { childList: true, subtree: true });
    });
  });
  await Promise.all([ben, cleo, dev].map(getReady));
  const [before, atThree] = await places;
  expect(atThree).toBe(before);
  await expect.poll(() => boothOf(ben).seats[0].sitsOut).toBe(true);
});

test("a sheet survives a double tap, holds the focus, and gives it back", async () => {
  const ada = await stage.openPhone();
  const { page } = ada;
  const sheet = page.getByRole("dialog", { name: "Open booth" });
  // Near its top, where the second tap meets the scrim and not the sheet.
  await ada.button("Open booth").dblclick({ position: { x: 40, y: 8 } });
  await expect.poll(() => focused(ada)).toContain("Lobby");
  expect(await ada.button("Join by code").count()).toBe(0);
  await ada.expectAccessible();
  await ada.screenshot("sheet-open-booth");

  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press("Tab");
    expect(await page.locator("[role=main] :focus").count()).toBe(0);
  }
  await page.keyboard.press("Escape");
  await sheet.waitFor({ state: "detached" });
  await expect.poll(() => focused(ada)).toContain("Open booth");

  await ada.button("Open booth").click();
  await dialogButton(ada, "Cancel").click({ trial: true });
  await page.mouse.click(180, 10);
  await sheet.waitFor({ state: "detached" });
});

test("an act under way cannot be cancelled, and its late answer moves nobody", async () => {
  const { phones } = await archivedStrip(stage.server, "private");
  const ada = await stage.openPhone({ user: phones[0] });
  const { page, button } = ada;
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route("**/api/strips/*/*", async (route) => {
    if (route.request().method() === "DELETE") await answered;
    await route.continue();
  });

  await ada.tab("Rolls").click();
  await button(/Cleo/).click();
  await button("More").click();
  await button("Remove my cut").click();
  await dialogButton(ada, "Remove cut").click();
  await expect.poll(() => dialogButton(ada, "Cancel").isDisabled()).toBe(true);
  await page.keyboard.press("Escape");
  await page.mouse.click(200, 100);
  expect(await page.getByRole("dialog").count()).toBe(1);

  await page.goBack();
  await ada.tab("Atelier").click();
  await button("Privacy").click();
  answer();
  await ada.sees("Your cut was removed.");
  expect(page.url()).toContain("/legal/privacy");
});
