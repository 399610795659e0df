import { expect, test } from "vitest";
import { lockCut } from "../apps/server/test/factories";
import { setStage } from "./support";
import { adaInFullBooth, lockAndFetch } from "./support/shooting";

const stage = setStage();

test("a tab whose files an upgrade has removed makes its voice tag and its strip after a reload", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    viewport: "small",
  });
  const { page } = ada;
  const removeFile = (name) =>
    page.route(`**/${name}*`, (route) => route.fulfill({ status: 404 }));
  async function reload() {
    await ada.sees("Update the app");
    await page.unrouteAll();
    await ada.button("Reload").click();
  }

  await removeFile("BoothRoomScreen");
  await page.reload();
  await ada.sees("The app has been updated.");
  await reload();

  // The server is down while the tag is recorded, and comes back upgraded.
  await page.route("**/aacEncoder*", (route) => route.abort());
  await ada.button("Add voice tag").click();
  await ada.button("Stop recording").waitFor();
  await page.waitForTimeout(700);
  await ada.button("Stop recording").click();
  await ada.sees("Waiting for the connection");
  await removeFile("aacEncoder");
  await ada.sees("Voice tag kept. Reload the page");
  await ada.screenshot("upgraded-small");
  await reload();
  await ada.button("Play voice tag").waitFor();
  expect((await lockAndFetch(ada, ben)).voice?.ms).toBeGreaterThan(500);

  await removeFile("html2canvas");
  for (const friend of [ben, cleo, dev]) await lockCut(friend);
  await ada.button("Confirm").click();
  await reload();
  await ada.button("Confirm").click();
  await expect
    .poll(async () => (await ben.strips.rolls()).items, { timeout: 30_000 })
    .toHaveLength(1);
});
