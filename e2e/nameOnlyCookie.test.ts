import { accountApi, invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, seat } from "../apps/server/test/factories";
import { stripWithNameOnly } from "../apps/server/test/sitDown";
import { setStage } from "./support";
import { dialogButton } from "./support/booth";

const stage = setStage();

/** What Safari does after seven days away. */
async function dropStorage({ page }) {
  await page.goto("/health");
  await page.evaluate("localStorage.clear()");
}

test("a guest whose browser drops its storage is still themselves, but not after signing out offline", async () => {
  const { ada, dev: user, strip } = await stripWithNameOnly(stage.server);
  const dev = await stage.openPhone({ user, path: "/atelier" });
  const { page } = dev;
  await page.waitForFunction(() => document.cookie !== "");
  expect(await page.evaluate("document.cookie")).not.toContain(user.token);

  await dropStorage(dev);
  await page.goto(`/strips/${strip.id}`);
  await page.getByRole("img", { name: "Print strip" }).waitFor();

  await dropStorage(dev);
  await page.goto(invitePath((await seat([ada])).code));
  await dev.sees("Waiting 2/4");
  expect(boothOf(ada).seats[1].person.id).toBe(user.userId);
  await ada.booths.leave();

  await dev.tab("Atelier").click();
  await page.route(`**${accountApi.signOut.path}`, (route) => route.abort());
  await dev.button("Sign out").click();
  await dialogButton(dev, "Sign out").click();
  await dev.button("Sign in").waitFor();
  await dropStorage(dev);
  await page.goto("/atelier");
  await dev.button("Sign in").waitFor();
  // The server never heard of the sign-out, and still the cookie opens nothing.
  await user.accounts.me();
  const restore = async ({ path, method }) =>
    (await fetch(path, { method })).status;
  const { path, method } = accountApi.restoreFromCookie;
  expect(await page.evaluate(restore, { path, method })).toBe(401);
});
