import { expect, test } from "vitest";
import { setStage } from "./support";
import { dialogButton, openBooth } from "./support/booth";

const stage = setStage();

test("the first screen shows a sample strip", async () => {
  const ada = await stage.openPhone({ signedIn: false, viewport: "small" });
  const sample = ada.page.getByAltText("A photo strip of four drawn animals");
  await expect
    .poll(() => sample.evaluate((img) => img.naturalWidth))
    .toBeGreaterThan(0);
  await ada.screenshot("sample-strip");
});

test("a host who is alone adds practice guests, sees them move and makes a strip", async () => {
  stage.server.skipsPoseTime = false;
  const ada = await stage.openPhone({ name: "Ada", viewport: "small" });
  await openBooth(ada, "Private");
  await ada.button("Add practice guests").scrollIntoViewIfNeeded();
  await ada.screenshot("practice-waiting");
  await ada.button("Add practice guests").click();
  const tiles = ada.page.getByRole("img", {
    name: /\(practice guest\), live$/,
  });
  await expect.poll(() => tiles.count(), { timeout: 20_000 }).toBe(3);
  await ada.screenshot("practice-posing");

  const ownCountdown = ada.button("Start my 3-2-1");
  await ada.button("Lock cut").or(ownCountdown).waitFor();
  if (await ownCountdown.isVisible()) await ownCountdown.click();
  await ada.page
    .getByRole("img", { name: /\(practice guest\).*cut$/ })
    .nth(2)
    .waitFor();
  await ada.screenshot("practice-review");
  await ada.button("Lock cut").click();
  await ada.button("Confirm").click();

  await ada.button("Save to library").waitFor();
  expect(
    await ada.page.getByText("Practice guest", { exact: true }).count(),
  ).toBe(3);
  expect(await ada.button(/Report or block|Same four again/).count()).toBe(0);
  await ada.screenshot("practice-strip");
  await ada.expectAccessible();
});

test("a practice guest can be removed, but not reported, and no new code is offered", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  const code = await openBooth(ada, "Private");
  await stage.server.app.services.practice.addByCode(code, 2, "127.0.0.1");
  await ada.sees("Waiting 3/4");
  expect(await ada.button(/Report or block/).count()).toBe(0);
  await ada.screenshot("practice-two");

  await ada
    .button(/^Remove .*practice guest/)
    .first()
    .click();
  await dialogButton(ada, "Remove").click();
  await ada.sees("Waiting 2/4");
  expect(await ada.page.getByText(/new code/i).count()).toBe(0);
});
