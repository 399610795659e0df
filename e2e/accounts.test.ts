import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { openMailbox } from "../apps/server/test/mailbox";
import {
  PASSWORD,
  publish,
  signIn,
  signUp,
  SOME_PUBLIC_URL,
} from "../apps/server/test/signUp";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { expectRefusal } from "../apps/server/test/useServer";
import { setStage } from "./support";

let mailbox;
beforeAll(async () => {
  mailbox = await openMailbox();
});
afterAll(() => mailbox.close());

const stage = setStage(() => ({ env: { ...SOME_PUBLIC_URL, ...mailbox.env } }));

test("a new person signs up, stays signed in, signs out and signs in again", async () => {
  const ann = await stage.openPhone({ signedIn: false, viewport: "small" });
  const { page } = ann;
  await ann.button("Create account").waitFor();
  await ann.screenshot("sign-in-small");
  await ann.expectAccessible();

  await page.getByLabel("Email").fill(" Ann@Example.com ");
  await ann.button("Create account").click();
  await page.getByLabel("Password").fill("short");
  await ann.button("Create account").click();
  await ann.sees("Use at least 8 characters.");
  await ann.screenshot("sign-up-small");
  await page.getByLabel("Password").fill("four friends");
  await ann.button("Create account").click();

  await page.getByLabel("Display name").fill(" A ");
  await ann.button("Continue").click();
  await ann.sees("Use at least 2 characters.");
  await ann.screenshot("profile-setup-small");
  await ann.expectAccessible();
  await page.getByLabel("Display name").fill("  <b>Ann</b> 安 ");
  await ann.button("Continue").click();

  await ann.sees("No open booths — open one.");
  await ann.tab("Atelier").click();
  await page.reload();
  await ann.sees("<b>Ann</b> 安");
  await ann.sees("ann@example.com");

  await ann.button("Sign out").click();
  await ann.button("Sign in").waitFor();
  await expect
    .poll(() => page.evaluate("JSON.stringify(localStorage)"))
    .not.toMatch(/private:|sessionToken|example.com/);

  await page.getByLabel("Email").fill("ANN@example.com");
  await page.getByLabel("Password").fill("five friends");
  await ann.button("Sign in").click();
  await ann.sees("That email and password don't match.");
  await page.getByLabel("Password").fill("four friends");
  await page.keyboard.press("Enter");
  await ann.sees("No open booths — open one.");
});

test("signing out offline revokes the token at the next connection", async () => {
  const ada = await stage.openPhone({ path: "/atelier" });
  const { accounts } = await stage.server.phone(ada.user);
  await ada.button("Sign out").waitFor();
  await ada.setUnreachable(true);
  await ada.button("Sign out").click();
  await ada.button("Sign in").waitFor();
  expect(await ada.page.getByText("You were signed out").count()).toBe(0);
  await accounts.me();

  await ada.setUnreachable(false);
  await expect
    .poll(() => ada.page.evaluate("JSON.stringify(localStorage)"), {
      timeout: 15_000,
    })
    .not.toContain(ada.user.token);
  await expectRefusal(accounts.me(), "unauthorized");
});

test("a session that the server has ended leads back to Sign in, at a request or at launch", async () => {
  const ada = await stage.openPhone({ path: "/profile" });
  const ben = await stage.openPhone({ name: "Ben", path: "/atelier" });
  await ada.page.getByLabel("Display name").fill("Ada L.");
  await ben.button("Edit profile").waitFor();
  // Any other request would find the session ended first: so Ben's app is closed, and Ada's is saving.
  await ben.page.goto("/health");
  await ada.page.route("**/api/me/profile", async (route) => {
    await stage.server.app.db.deleteFrom("sessions").execute();
    await route.continue();
  });

  await ada.button("Save").click();
  await ada.sees("You were signed out, because your session expired");
  await ben.page.goto("/atelier");
  await ben.sees("You were signed out, because your session expired");
  expect(await ben.page.evaluate("JSON.stringify(localStorage)")).not.toMatch(
    /private:|sessionToken/,
  );
});

test("a forgotten password is reset by mail, which signs the other device out", async () => {
  publish(stage.server);
  const user = await signUp(stage.server, "ann@example.com");
  const tablet = await stage.openPhone({ user, path: "/atelier" });
  const ann = await stage.openPhone({ signedIn: false });
  await ann.button("Forgot password?").click();
  await ann.sees("Enter an email address");
  await ann.page.getByLabel("Email").fill("Ann@example.com");
  await ann.button("Forgot password?").click();
  await ann.sees(
    "If ann@example.com has an account, a reset link is on its way.",
  );
  await ann.screenshot("sign-in-forgot");

  const { link } = mailbox.mails[0];
  async function choosePassword(page, address) {
    await page.goto(address);
    await page.getByLabel("New password").fill("a new password");
    await page.getByRole("button", { name: "Save password" }).click();
  }
  await ann.page.goto(link.slice(0, -5));
  await ann.sees("This link has expired or been used.");
  expect(await ann.page.getByLabel("New password").count()).toBe(0);
  await ann.screenshot("reset-password");
  await ann.expectAccessible();
  await choosePassword(ann.page, link);
  await ann.sees("No open booths — open one.");
  await tablet.button("Sign in").waitFor();

  // A link opened in a second tab ends the first tab's session, and that tab takes up the new one.
  const { resets } = stage.server.app.services;
  const secondTab = await ann.context.newPage();
  await choosePassword(secondTab, await resets.makeLink(user.userId));
  await secondTab.getByText("No open booths — open one.").waitFor();
  const token = await secondTab.evaluate("localStorage.sessionToken");
  await (
    await stage.server.phone({ ...user, token })
  ).booths.open("private", "paper");
  await ann.sees("Waiting 1/4");
  await secondTab.reload();
  await secondTab.getByText("Waiting 1/4").first().waitFor();
});

test("a strip's link leads to the strip after signing in, also when a session has ended", async () => {
  const { strip } = await archivedStrip(stage.server, "shown");
  const { accounts } = await signUp(stage.server, "ann@example.com");
  const ann = await stage.openPhone({
    signedIn: false,
    path: `/strips/${strip.id}`,
  });
  async function signInToStrip() {
    await ann.page.getByLabel("Email").fill("ann@example.com");
    await ann.page.getByLabel("Password").fill(PASSWORD);
    await ann.button("Sign in").click();
    await ann.page.getByRole("img", { name: "Print strip" }).waitFor();
  }
  await signInToStrip();
  await accounts.signOut(await ann.page.evaluate("localStorage.sessionToken"));
  await signInToStrip();

  await ann.button("Back").click();
  await ann.sees("No open booths — open one.");
  await ann.page.reload();
  await ann.sees("No open booths — open one.");
});

test("a reset link opens over my booth, and says whom it would sign out", async () => {
  publish(stage.server);
  const seated = await stage.server.phone("Ada");
  await seated.booths.open("private", "paper");
  const { userId } = await stage.server.createUser("Ben");
  const path = await stage.server.app.services.resets.makeLink(userId);
  const ada = await stage.openPhone({
    user: seated,
    path: null,
    viewport: "small",
  });
  // The screens load after the first news of her booth, and before the server's reply.
  const { presence } = stage.server.app.services;
  const sync = presence.sync.bind(presence);
  let isHolding = true;
  vi.spyOn(presence, "sync").mockImplementation(async (...request) => {
    const reply = await sync(...request);
    await vi.waitUntil(() => !isHolding, 60_000);
    return reply;
  });
  await ada.page.route("**/Navigation-*.js", async (route) => {
    await vi.waitUntil(() => !seated.booths.holdsCamera, 30_000);
    await route.continue();
  });
  await ada.page.goto(path, { waitUntil: "commit" });

  await ada.sees("This signs Ada out of this browser.");
  isHolding = false;
  await ada.page.getByLabel("New password").fill("a new password");
  await ada.screenshot("reset-as-another-small");
  await ada.button("Cancel").click();
  await ada.sees("Back to your booth");

  await ada.tab("Atelier").click();
  await ada.button("Delete my account").click();
  await ada.sees("Your booth closes for everyone in it");
  await ada.screenshot("delete-account-seated-small");
});

test("a person corrects their email and changes their password, behind the current one", async () => {
  const user = await signUp(stage.server, "ann@exmaple.com");
  const ann = await stage.openPhone({
    user,
    path: "/atelier",
    viewport: "small",
  });
  const { page } = ann;
  await ann.button("Change email").click();
  await page.getByLabel("New email").fill("ann@example.com");
  await page.getByLabel("Current password").fill("a guess");
  await ann.button("Save").click();
  await ann.sees("That is not your current password.");
  await ann.screenshot("change-email-small");
  await ann.expectAccessible();
  await page.getByLabel("Current password").fill(PASSWORD);
  await ann.button("Save").click();
  await ann.sees("You now sign in with ann@example.com.");

  await ann.button("Change password").click();
  await page.getByLabel("Current password").fill(PASSWORD);
  await page.getByLabel("New password").fill("a new password");
  await ann.screenshot("change-password-small");
  await ann.button("Save").click();
  await ann.sees("Your password is changed.");
  await ann.button("Sign out").waitFor();
  await signIn(stage.server, "ann@example.com", "a new password");
});
