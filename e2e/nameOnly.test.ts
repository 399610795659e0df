import { invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  getReady,
  lockCut,
  seat,
  shootingBooth,
} from "../apps/server/test/factories";
import { PASSWORD, signUp } from "../apps/server/test/signUp";
import { stripWithNameOnly } from "../apps/server/test/sitDown";
import { confirmStrip } from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { codeField, dialogButton } from "./support/booth";

const stage = setStage();

const openInvite = (code, options = {}) =>
  stage.openPhone({
    signedIn: false,
    path: invitePath(code),
    viewport: "small",
    ...options,
  });

async function sitDown(page, name) {
  await page.getByLabel("Display name").fill(name);
  await page.getByRole("button", { name: "Sit down" }).click();
}

async function enterAccount({ page }, email, button) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.getByRole("button", { name: button, exact: true }).click();
}

const userCount = async () =>
  (await stage.server.app.db.selectFrom("users").select("id").execute()).length;

test("a friend gets from the link to the strip with a name and one button, and keeps it with an email", async () => {
  const friends = await Promise.all(
    ["Adalberta", "Ben", "Cleo"].map((name) => stage.server.phone(name)),
  );
  const { code } = await seat(friends);
  const dev = await openInvite(code, { path: null });
  const { page } = dev;
  await page.addInitScript(`
    Object.defineProperty(Notification, "permission", { value: "default" });
    Notification.requestPermission = async () => (self.prompts = (self.prompts ?? 0) + 1);`);
  await page.goto(invitePath(code));

  await dev.sees("3 of 4 seats taken");
  expect(await page.content()).not.toContain("Adalberta");
  expect(await page.getByRole("textbox").count()).toBe(1);
  const { y, height } = await dev.button("I have an account").boundingBox();
  expect(y + height).toBeLessThan(640);
  await dev.screenshot("invite-small");
  await dev.expectAccessible();
  expect(await page.evaluate("self.prompts")).toBeUndefined();

  await sitDown(page, "Dev");
  await expect.poll(() => boothOf(friends[0]).state).toBe("shooting");
  expect(await page.evaluate("self.prompts")).toBe(1);
  await Promise.all(friends.map(getReady));
  await dev.button("Lock cut").click();
  await expect.poll(() => boothOf(friends[0]).seats[3].cut).not.toBeNull();
  for (const friend of friends) await lockCut(friend);
  await dev.sees("Waiting for host");
  await confirmStrip(friends[0]);
  await dev.button("Save to library").waitFor();
  await page.getByRole("img", { name: "Print strip" }).waitFor();
  await dev.screenshot("strip-name-only-small");

  await dev.button("Keep your rolls").click();
  await page.getByLabel("Email").waitFor();
  await dev.screenshot("keep-rolls-small");
  await dev.expectAccessible();
  await enterAccount(dev, "dev@example.test", "Create account");
  await dev.sees("Your rolls are now in your account.");
  await dev.button("Save to library").waitFor();
  expect(await dev.button("Keep your rolls").count()).toBe(0);
  await page.goto("/atelier");
  await dev.sees("dev@example.test");
  expect(await userCount()).toBe(4);
});

test("a lost answer, a reload, a double tap and a second tab are one person in one seat", async () => {
  const ada = await stage.server.phone("Ada");
  const { code } = await seat([ada]);
  const ben = await openInvite(code);
  const secondTab = await ben.context.newPage();
  await secondTab.goto(invitePath(code));
  await ben.context.route("**/seats", async (route) => {
    await fetch(route.request().url(), {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: route.request().postData(),
    });
    await route.abort();
  });

  await ben.page.getByLabel("Display name").fill("Ben");
  await ben.button("Sit down").dblclick();
  await ben.sees("This page keeps trying.");
  await sitDown(secondTab, "Ben");
  await secondTab.getByText("This page keeps trying.").waitFor();
  await ben.page.reload();
  await ben.context.unrouteAll({ behavior: "ignoreErrors" });

  await ben.sees("Waiting 2/4");
  await secondTab.getByText("Waiting 2/4").first().waitFor();
  await ben.page.goto(invitePath(code));
  await ben.sees("Waiting 2/4");
  expect(boothOf(ada).seats).toHaveLength(2);
  expect(await userCount()).toBe(2);
});

test("a code typed on the first screen says, before any form, that its booth is unknown, full or over", async () => {
  const { phones, booth } = await shootingBooth(stage.server);
  const eve = await openInvite("ZZZZZZ");
  await eve.sees("No booth has this code.");
  await eve.button("Use another code").click();
  await codeField(eve).fill(booth.code);
  await eve.screenshot("sign-in-code-small");
  await eve.button("Join").click();

  await eve.sees("Booth full");
  await eve.screenshot("invite-full-small");
  expect(await eve.page.getByRole("textbox").count()).toBe(0);
  await phones[3].booths.leave();
  await eve.page.getByLabel("Display name").fill("Eve");
  await eve.button("Privacy").click();
  await eve.button("Back").click();
  expect(await eve.page.getByLabel("Display name").inputValue()).toBe("Eve");

  // Dev takes the seat back as her press is on its way, and leaves again.
  await eve.page.route("**/api/invites/**", async (route) => {
    if (route.request().method() === "POST")
      await phones[3].booths.join({ code: booth.code });
    await route.continue();
  });
  await eve.button("Sit down").click();
  await eve.sees("If someone leaves, you can sit down here.");
  await eve.page.unrouteAll({ behavior: "wait" });
  await phones[3].booths.leave();
  expect(await eve.page.getByLabel("Display name").inputValue()).toBe("Eve");
  expect(await eve.page.getByText("Booth full").count()).toBe(0);

  await phones[0].booths.leave();
  await eve.sees("This booth has ended");
  expect(await eve.page.getByRole("textbox").count()).toBe(0);
});

test("the rest of the app asks for an account, Sign out warns, and an old account gains the rolls", async () => {
  const { dev: user } = await stripWithNameOnly(stage.server);
  await signUp(stage.server, "devin@example.test", "Devin");
  const dev = await stage.openPhone({ user, viewport: "small" });

  await dev.sees("The Lobby needs an account");
  await dev.screenshot("booths-name-only-small");
  await dev.tab("Archive").click();
  await dev.sees("The Archive needs an account");
  await dev.tab("Atelier").click();
  await dev.screenshot("atelier-name-only-small");
  await dev.button("Print Lab").click();
  await dev.sees("Print Lab needs an account");
  await dev.button("Back").click();
  await dev.button("Sign out").click();
  await dev.sees("Sign out and lose your rolls?");
  await dev.screenshot("sign-out-name-only-small");
  await dialogButton(dev, "Cancel").click();

  await dev.tab("Booths").click();
  await dev.button("Open booth").click();
  await dev.button("I already have an account").click();
  await enterAccount(dev, "devin@example.test", "Sign in");
  await dev.sees("No open booths — open one.");
  await dev.tab("Rolls").click();
  await dev.sees(/Devin/);
  expect(await dev.page.getByText("You were signed out").count()).toBe(0);
});
