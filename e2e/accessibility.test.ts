import { invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import { getReady, lockCut, seat } from "../apps/server/test/factories";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { setStage, type BrowserPhone } from "./support";
import { seriousFindings } from "./support/axe";
import { shownCode } from "./support/booth";

const stage = setStage();

/** Runs in the page: the controls on show that are too small for a thumb. */
const smallControls = () =>
  [...document.querySelectorAll("button, input, [role=radio], [role=tab]")]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44;
    })
    .map((control) => `under 44 points: ${control.outerHTML.slice(0, 200)}`);

/** Checks the screen once `words` show. It goes on after a finding, so one run lists them all. */
async function inspect(
  phone: BrowserPhone,
  screen: string,
  words: string | RegExp = screen,
) {
  await phone.sees(words);
  const findings = [
    ...(await seriousFindings(phone.page)),
    ...(await phone.page.evaluate(smallControls)),
  ];
  expect.soft(findings, screen).toEqual([]);
}

test("the screens before signing in are accessible", async () => {
  const ada = await stage.openPhone({ signedIn: false, viewport: "small" });
  const { page, button } = ada;
  await inspect(ada, "Sign in");
  await page.goto("/reset-password?token=old");
  await inspect(ada, "Reset password", "This link has expired");

  const { code } = await seat([await stage.server.phone("Ben")]);
  await page.goto(invitePath(code));
  await inspect(ada, "Invite", "Display name");
  await button("I have an account").click();
  await button("Create account").click();
  await page.getByLabel("Email").fill("ada");
  await button("Create account").click();
  await page.locator("[aria-invalid=true]").first().waitFor();
  await inspect(ada, "Create account");

  await page.getByLabel("Email").fill("ada@example.test");
  await page
    .getByLabel("Password", { exact: true })
    .fill("four friends, one strip");
  await button("Create account").click();
  await inspect(ada, "Profile setup", "Display name");
});

test("the tabs, and the screens that they lead to, are accessible", async () => {
  const { phones } = await archivedStrip(stage.server, "shown");
  await seat([await stage.server.phone("Maximiliana Wolfeschlege")], "lobby");
  const ada = await stage.openPhone({ user: phones[0], viewport: "small" });
  const { page, button, tab } = ada;
  const visit = async (
    label: string | RegExp,
    screen: string,
    words: string | RegExp,
    leave = "Back",
  ) => {
    await button(label).first().click();
    await inspect(ada, screen, words);
    await button(leave).click();
  };

  await inspect(ada, "Booths", "Maximiliana");
  await visit("Open booth", "Open booth", "Private", "Cancel");
  await visit("Join by code", "Join by code", /^Join$/);
  await tab("Rolls").click();
  await inspect(ada, "Rolls", "Cleo");
  await tab("Archive").click();
  await inspect(ada, "Archive", "Cleo");

  await button(/Cleo/).click();
  await inspect(ada, "Strip detail", "Save to library");
  await visit("Enlarge", "Enlarged", "Save to library", "Close");
  await visit("More", "Strip menu", "Report this strip", "Cancel");
  await button("More").click();
  await visit("Report this strip", "Report", "Send report", "Cancel");
  await visit("Report or block Ben", "Person", /^Block$/, "Cancel");
  await button("More").click();
  await visit("Remove my cut", "Remove my cut", "Remove your cut?", "Cancel");
  await button("Back").click();

  await tab("Atelier").click();
  await inspect(ada, "Atelier", "Edit profile");
  await visit(
    "Delete my account",
    "Delete account",
    "Delete for good",
    "Cancel",
  );
  for (const [path, screen, words] of [
    ["/print-lab", "Print Lab", "Owned"],
    ["/profile", "Edit profile", "Display name"],
    ["/blocked", "Blocked people", "You haven't blocked anyone."],
    ["/legal/privacy", "Privacy", "Privacy"],
    ["/legal/terms", "Terms", "Terms"],
    ["/legal/support", "Support", "Support"],
  ]) {
    await page.goto(path);
    await inspect(ada, screen, words);
  }

  await page.goto("/");
  await ada.sees("Maximiliana");
  await ada.setOffline(true);
  await inspect(ada, "Offline", "You're offline.");
});

/** Presses Tab until the control has the focus, which must show, and then presses `key`. */
async function press(
  { page }: BrowserPhone,
  role: "button" | "radio",
  name: string,
  key = "Enter",
) {
  const control = page.getByRole(role, { name, exact: true, disabled: false });
  await control.waitFor();
  const hasFocus = () =>
    control.evaluate((element) => element.matches(":focus"));
  for (let presses = 0; presses < 40 && !(await hasFocus()); presses++) {
    await page.keyboard.press("Tab");
  }
  expect(await hasFocus(), `Tab reaches ${name}`).toBe(true);
  expect(
    await control.evaluate((element) => getComputedStyle(element).outlineStyle),
    `the focus shows on ${name}`,
  ).not.toBe("none");
  await page.keyboard.press(key);
}

test("a whole booth is accessible, and can be done by keyboard alone", async () => {
  const ada = await stage.openPhone({
    name: "Ada",
    viewport: "small",
    camera: "#c87",
  });
  const ben = await stage.openPhone({
    name: "Ben",
    viewport: "small",
    camera: "#58b",
  });

  await press(ada, "button", "Open booth");
  await press(ada, "radio", "Lobby", "Space");
  await ada.page.getByRole("radio", { name: "Lobby", checked: true }).waitFor();
  await ada.page.keyboard.press("ArrowDown");
  await press(ada, "button", "Open");
  const code = await shownCode(ada);
  await ada.sees("Private booth");

  await press(ben, "button", "Join by code");
  await ben.page.locator("input:focus").waitFor();
  await ben.page.keyboard.type(code.toLowerCase());
  await ben.page.keyboard.press("Enter");
  await inspect(ben, "Waiting as a guest", "Waiting 2/4");
  await inspect(ada, "Waiting", "Waiting 2/4");

  await press(ben, "button", "Leave booth");
  await ben.page.getByRole("dialog").waitFor();
  await inspect(ben, "Leave booth");
  await ben.page.keyboard.press("Escape");
  await ben.page.getByRole("dialog").waitFor({ state: "detached" });

  const others = await Promise.all(
    ["Cleo", "Dev"].map((name) => stage.server.phone(name)),
  );
  for (const other of others) await other.booths.join({ code });
  await inspect(ada, "Getting ready", /Cleo/);
  await Promise.all(others.map(getReady));
  await inspect(ada, "Review", "Lock cut");
  await press(ada, "button", "Lock cut");
  await inspect(ada, "Locked", "Your cut is locked");
  await press(ben, "button", "Lock cut", "Space");
  for (const other of others) await lockCut(other);

  await inspect(ben, "Strip Lab as a guest", "Waiting for host");
  await press(ben, "radio", "Show in Archive", "Space");
  await inspect(ada, "Strip Lab", "It will be shown in the Archive.");
  await press(ada, "button", "Confirm");
  await ben.sees("Save to library");

  const download = ada.page.waitForEvent("download");
  await press(ada, "button", "Save to library");
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
});
