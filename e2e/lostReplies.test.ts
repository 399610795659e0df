import { pathOf, stripApi } from "@booth/protocol";
import { expect, test } from "vitest";
import { seat } from "../apps/server/test/factories";
import { PASSWORD, publish, signUp } from "../apps/server/test/signUp";
import { sitDown } from "../apps/server/test/sitDown";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { setStage } from "./support";

const stage = setStage();
const UNANSWERED = "we can't tell if that worked";

/** The server does what is asked, and the page never hears of it. */
const loseReplies = (page, method, path, times = Infinity) =>
  page.route(`**${path}`, async (route) => {
    const request = route.request();
    if (request.method() !== method || (times -= 1) < 0)
      return route.continue();
    await fetch(request.url(), {
      method,
      headers: request.headers(),
      body: request.postData(),
    });
    await route.abort();
  });

async function enterAccount(phone, button) {
  await phone.page.getByLabel("Email").fill("dev@example.test");
  await phone.page.getByLabel("Password").fill(PASSWORD);
  await phone.button(button).click();
}

async function seatedGuest() {
  const { code } = await seat([await stage.server.phone("Ada")]);
  const user = await sitDown(stage.server, code, "Dev");
  return stage.openPhone({ user, path: "/keep-rolls" });
}

test("a new account, a merge and a deletion succeed though their first replies are lost", async () => {
  const dev = await seatedGuest();
  await loseReplies(dev.page, "POST", "/api/accounts", 1);
  await loseReplies(dev.page, "POST", "/api/merges", 1);
  await loseReplies(dev.page, "DELETE", "/api/me", 1);
  await enterAccount(dev, "Create account");
  await dev.sees("Your rolls are now in your account.");
  expect(await dev.page.evaluate("document.cookie")).toBe("");

  await dev.tab("Atelier").click();
  await dev.button("Delete my account").click();
  await dev.button("Delete for good").click();
  await dev.sees("Your account has been deleted.");
});

test("a merge that is never answered ends well after a reload, and a second tab follows it", async () => {
  await signUp(stage.server, "dev@example.test", "Devin");
  const dev = await seatedGuest();
  await dev.button("I already have an account").click();
  const secondTab = await dev.context.newPage();
  await secondTab.goto("/");
  await secondTab.getByText("Waiting 2/4").first().waitFor();
  for (const page of [dev.page, secondTab])
    await loseReplies(page, "POST", "/api/merges");
  await enterAccount(dev, "Sign in");
  await dev.sees(UNANSWERED);

  await dev.page.goto("/health");
  await dev.page.unrouteAll({ behavior: "ignoreErrors" });
  await dev.page.goto("/");
  await dev.sees("Your rolls are now in your account.");
  await secondTab.getByLabel(/Devin/).first().waitFor();
  await secondTab.unrouteAll({ behavior: "ignoreErrors" });
  expect(await secondTab.getByText("You were signed out").count()).toBe(0);
});

test("a reset and a deletion that are never answered are not taken for expiries after a reload", async () => {
  publish(stage.server);
  const { userId } = await stage.server.createUser("Ann");
  const link = await stage.server.app.services.resets.makeLink(userId);
  const ann = await stage.openPhone({ signedIn: false, path: link });
  const { page } = ann;
  async function pressAndClose(button, method, path) {
    await loseReplies(page, method, path);
    await Promise.all([
      page.waitForEvent(
        "requestfailed",
        (request) => request.method() === method,
      ),
      ann.button(button).click(),
    ]);
    await page.goto("/health");
    await page.unrouteAll({ behavior: "ignoreErrors" });
  }

  await page.getByLabel("New password").fill("a new password");
  await pressAndClose("Save password", "POST", "/api/password/resets");
  await page.goto(link);
  await page.getByLabel("New password").fill("a new password");
  await ann.button("Save password").click();
  await ann.sees("Your password is changed.");

  await ann.tab("Atelier").click();
  await ann.button("Delete my account").click();
  await pressAndClose("Delete for good", "DELETE", "/api/me");
  await page.goto("/");
  await ann.sees("Your account has been deleted.");
  await ann.button("Sign in").waitFor();
  expect(await page.getByText("You were signed out").count()).toBe(0);
});

test("showing a strip and removing my cut succeed though their first replies are lost", async () => {
  const { phones, strip } = await archivedStrip(stage.server, "private");
  const ada = await stage.openPhone({
    user: phones[0],
    path: `/strips/${strip.id}`,
  });
  const { setVisibility, removeCut } = stripApi;
  for (const change of [setVisibility, removeCut])
    await loseReplies(
      ada.page,
      change.method,
      pathOf(change, { stripId: strip.id }),
      1,
    );
  const repeat = ada.page.waitForResponse("**/visibility");
  await ada.page.getByRole("switch", { name: "Show in Archive" }).click();
  expect((await repeat).status()).toBe(200);

  await ada.button("More").click();
  await ada.button("Remove my cut").click();
  await ada.button("Remove cut").click();
  await ada.sees("Your cut was removed.");
});
