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

test("a guest whose cookie gets no answer comes back by itself, and keeps their strip if they make an account first", async () => {
  const { dev: user } = await stripWithNameOnly(stage.server);
  const dev = await stage.openPhone({ user });
  const { page } = dev;
  await page.waitForFunction(() => document.cookie !== "");
  const restore = `**${accountApi.restoreFromCookie.path}`;
  async function returnUnanswered() {
    await dropStorage(dev);
    await page.route(restore, (route) => route.abort());
    await page.goto("/");
    await dev.button("Create account").click();
  }

  await returnUnanswered();
  await page.unroute(restore);
  await dev.tab("Rolls").waitFor();

  await returnUnanswered();
  await page.getByRole("textbox", { name: "Email" }).fill("dev@example.test");
  await page.getByLabel("Password", { exact: true }).fill("four friends");
  // The app's next try hangs, and later requests get through.
  let tries = 0;
  await page.route(restore, (route) => tries++ > 0 && route.continue());
  await expect.poll(() => tries).toBe(1);
  await dev.button("Create account").click();
  await dev.sees("Your rolls are now in your account.");
  await dev.tab("Rolls").click();
  await dev.sees("Ada, Ben, Cleo, Dev");
});
