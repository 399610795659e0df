import { expect, test } from "vitest";
import { setStage } from "./support";

const stage = setStage();

const balanceOf = ({ page }, emulsion) =>
  page.getByRole("group", { name: `Balance: ${emulsion} Emulsion` });
const walletTxs = () =>
  stage.server.app.db
    .selectFrom("walletTxs")
    .select(["userId", "delta", "reason"])
    .orderBy("createdAt")
    .execute();

test("acceptance: Not enough Emulsion", async () => {
  const ada = await stage.openPhone({ path: "/atelier", viewport: "small" });
  await balanceOf(ada, 0).waitFor();
  await ada.button("Print Lab").click();
  await ada.button("Buy for 60 Emulsion: 35 mm").click();

  await ada.sees("Not enough Emulsion");
  await ada.screenshot("print-lab-small");
  await ada.button("Buy for 60 Emulsion: 35 mm").waitFor();
  const { emulsion } = await stage.server.phone(ada.user);
  expect((await emulsion.wallet()).ownedIds).toEqual(["paper", "darkroom"]);
  expect(await walletTxs()).toEqual([]);
});

test("acceptance: Pack purchase", async () => {
  const ada = await stage.openPhone({ path: "/print-lab" });
  const { userId } = ada.user;
  await ada.button("120 Emulsion Test purchase").waitFor();
  await ada.screenshot("print-lab");
  await ada.expectAccessible();
  await ada.button("120 Emulsion Test purchase").click();

  await ada.sees("120 Emulsion added.");
  await balanceOf(ada, 120).waitFor();
  expect(await walletTxs()).toEqual([
    { userId, delta: 120, reason: "purchase" },
  ]);

  // While one purchase is slow, the others say that they must wait.
  const slow = new Promise(
    (resolve) => void ada.page.route("**/api/wallet/additions/*", resolve),
  );
  await ada.button("Buy for 20 Emulsion: Heart").click();
  const purchase = await slow;
  expect(await ada.button("Buy for 20 Emulsion: Star").isDisabled()).toBe(true);
  await purchase.continue();
  await ada.page
    .getByRole("group", { name: "Heart" })
    .getByText("Owned")
    .waitFor();
  await ada.screenshot("print-lab-stickers");
  await ada.button("Back").click();
  await ada.tab("Atelier").click();
  await balanceOf(ada, 100).waitFor();
});

test("a receipt that never reached the server is credited at the next launch, and nothing is sold offline", async () => {
  const ada = await stage.openPhone({ path: "/print-lab" });
  const pack = ada.button("50 Emulsion Test purchase");
  await ada.page.route("**/api/wallet/receipts", (route) => route.abort());
  await pack.click();
  await ada.sees("Your purchase is safe.");
  expect(await walletTxs()).toEqual([]);

  await ada.page.unrouteAll();
  await ada.page.reload();
  await balanceOf(ada, 50).waitFor();
  expect(await walletTxs()).toHaveLength(1);

  await ada.setOffline(true);
  await ada.sees("You're offline.");
  expect(await pack.isDisabled()).toBe(true);
  expect(await ada.button("Buy for 20 Emulsion: Star").isDisabled()).toBe(true);
});

test("a receipt that failed shows as pending and is sent again, and another device's purchase arrives", async () => {
  const ada = await stage.openPhone({ path: "/print-lab" });
  await ada.page.route("**/api/wallet/receipts", (route) => route.abort());
  await ada.button("120 Emulsion Test purchase").click();
  await ada.sees("120 Emulsion is pending.");
  await ada.screenshot("print-lab-pending");
  await ada.page.unrouteAll();
  await balanceOf(ada, 120).waitFor();
  await ada.page.getByText("is pending").waitFor({ state: "detached" });

  const tablet = await stage.server.phone(ada.user);
  // The purchase is made, and its reply is lost.
  await ada.page.route("**/api/wallet/additions/*", async (route) => {
    await tablet.emulsion.buyAddition("heart");
    await route.abort();
  });
  await ada.button("Buy for 20 Emulsion: Heart").click();
  await ada.sees("Heart is yours.");

  await ada.button("Back").click();
  await ada.tab("Booths").click();
  await ada.button("Open booth").click();
  await tablet.emulsion.buyAddition("film");
  await ada.page.getByRole("radio", { name: "35 mm" }).waitFor();
});

test("where no store is plugged in, Print Lab says that additions cost nothing", async () => {
  stage.server.app.deps.settings.isLocalRun = false;
  const ada = await stage.openPhone({
    path: "/print-lab",
    viewport: "desktop",
  });
  await ada.sees("Frame styles and stickers cost nothing here.");
  expect(await ada.page.getByText(/packs/i).count()).toBe(0);
  await ada.screenshot("print-lab-desktop");
  expect(await ada.button(/Test purchase|^Buy/).count()).toBe(0);
});
