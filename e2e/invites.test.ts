import { inviteMessage, invitePath } from "@booth/protocol";
import { describe, expect, test } from "vitest";
import { boothOf, seat } from "../apps/server/test/factories";
import { setStage } from "./support";
import {
  clipboardOf,
  codeField,
  dialogButton,
  openBooth,
  shownCode,
} from "./support/booth";

describe("opening a link", () => {
  const stage = setStage();

  test("seats a newcomer who makes an account, through reloads, and shows nobody before", async () => {
    const ada = await stage.server.phone("Adalberta");
    const { code } = await seat([ada]);
    const ben = await stage.openPhone({
      signedIn: false,
      path: invitePath(code),
      viewport: "small",
    });
    const { page } = ben;
    await ben.sees(`You're invited to booth ${code}.`);
    await page.reload();
    await ben.sees(`You're invited to booth ${code}.`);
    expect(await page.content()).not.toContain("Adalberta");
    await ben.button("I have an account").click();
    await ben.button("Sign in").waitFor();
    await page.reload();
    await ben.sees(`You're invited to booth ${code}.`);
    await ben.expectAccessible();

    await ben.button("Create account").click();
    await page.getByLabel("Email").fill("ben@example.com");
    await page.getByLabel("Password").fill("four friends");
    await ben.button("Create account").click();
    await page.getByLabel("Display name").waitFor();
    await page.reload();
    await page.getByLabel("Display name").fill("Ben");
    expect(boothOf(ada).seats).toHaveLength(1);
    await ben.button("Continue").click();

    await ben.sees("Waiting 2/4");
    expect(await shownCode(ben)).toBe(code);
  });

  test("seats a signed-in friend with no tap and only once, or says why not", async () => {
    const ada = await stage.server.phone("Ada");
    const { code } = await seat([ada]);
    const ben = await stage.openPhone({
      name: "Ben",
      path: `${invitePath(code.toLowerCase())}?from=chat`,
    });
    await ben.sees("Waiting 2/4");

    await ben.button("Leave booth").click();
    await dialogButton(ben, "Leave booth").click();
    await ben.button("Open booth").waitFor();
    await ben.page.reload();
    await ben.sees("No open booths");
    expect(await ben.page.getByText("Taking your seat").count()).toBe(0);
    expect(boothOf(ada).seats).toHaveLength(1);

    await ada.booths.leave();
    await ben.page.goto(invitePath(code));
    await ben.sees("This booth has ended.");
    expect(await codeField(ben).inputValue()).toBe(code);
    await ben.button("Back").click();
    await ben.button("Open booth").waitFor();
  });
});

describe("sending a link", () => {
  const PUBLIC_URL = "http://booth.example.test";
  const stage = setStage({ env: { PUBLIC_URL } });

  test("uses the public address, through a share sheet, the clipboard or neither", async () => {
    const ada = await stage.openPhone();
    const { page } = ada;
    const code = await openBooth(ada, "Private");
    const message = inviteMessage(code, PUBLIC_URL + invitePath(code));

    await page.evaluate("navigator.share = undefined");
    await ada.button("Share invite").click();
    await ada.sees("Invite copied.");
    expect(await clipboardOf(ada)).toBe(message);

    // A page on plain HTTP has no clipboard API.
    await page.evaluate(`
      window.readClipboard = navigator.clipboard.readText.bind(navigator.clipboard);
      Object.defineProperty(navigator, "clipboard", { value: undefined }) && null`);
    await ada.button("Copy code").click();
    await ada.sees("Code copied");
    expect(await page.evaluate("readClipboard()")).toBe(code);

    await page.evaluate(`void (navigator.share = async ({ text }) => {
      window.shared = text;
      throw new DOMException("Closed by the person", "AbortError");
    })`);
    await ada.button("Share invite").click();
    await expect.poll(() => page.evaluate("window.shared")).toBe(message);
    expect(await page.evaluate("readClipboard()")).toBe(code);
  });
});
