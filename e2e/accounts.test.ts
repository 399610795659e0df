import { expect, test } from "vitest";
import { setStage } from "./support";

const stage = setStage();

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

  await ann.tab("Atelier").click();
  await page.reload();
  await ann.sees("<b>Ann</b> 安");
  await ann.sees("ann@example.com");

  await ann.button("Sign out").click();
  await ann.button("Sign in").waitFor();
  await expect
    .poll(() => page.evaluate("Object.keys(localStorage)"))
    .toEqual([]);

  await page.getByLabel("Email").fill("ANN@example.com");
  await page.getByLabel("Password").fill("five friends");
  await ann.button("Sign in").click();
  await ann.sees("That email and password don't match.");
  await page.getByLabel("Password").fill("four friends");
  await page.keyboard.press("Enter");
  await ann.tab("Atelier").waitFor();
});
