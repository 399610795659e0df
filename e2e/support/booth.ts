import { CODE_LENGTH } from "@booth/protocol";
import { expect } from "vitest";
import type { BrowserPhone } from "./phone";

export const codeField = ({ page }: BrowserPhone) =>
  page.getByRole("textbox", { name: "Invite code" });

/** The code that the waiting room shows. */
export async function shownCode({ page }: BrowserPhone): Promise<string> {
  const code = await page
    .getByRole("group", { name: "Invite code" })
    .innerText();
  expect(code).toHaveLength(CODE_LENGTH);
  return code;
}

/** From the Booths tab. Gives the booth's code. */
export async function openBooth(
  phone: BrowserPhone,
  kind: "Lobby" | "Private",
) {
  await phone.button("Open booth").click();
  await phone.page.getByRole("radio", { name: kind }).click();
  await phone.button("Open").click();
  return shownCode(phone);
}

/** From the Booths tab. */
export async function joinByCode(phone: BrowserPhone, code: string) {
  await phone.button("Join by code").click();
  await codeField(phone).fill(code);
  await phone.button("Join").click();
}

/** A seat of the waiting room, by what a screen reader says of it. */
export const seatNamed = ({ page }: BrowserPhone, name: string) =>
  page.getByRole("group", { name });

export const dialogButton = ({ page }: BrowserPhone, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });

export const clipboardOf = ({ page }: BrowserPhone) =>
  page.evaluate(() => navigator.clipboard.readText());

/** The tab going behind another app, or coming back. Headless pages are otherwise always in front. */
export const setHidden = ({ page }: BrowserPhone, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );
