// The server as `npm run party` starts it, with every browser going past its warning.
import { spawn } from "node:child_process";
import { expect, onTestFinished, test } from "vitest";
import { createFolderPlace } from "../apps/server/test/place";
import { Run, signUp } from "../apps/server/test/serverProcess";
import { placeForTest } from "../apps/server/test/useServer";
import { launchBrowser } from "../scripts/browser";
import { ROOT } from "../scripts/paths";
import { holdPartyOfNine } from "./support/nineGuests";
import { openPhone, type PhoneOptions } from "./support/phone";

const PARTY = ["--import", "tsx", "apps/server/src/main.ts", "party"];

async function startLocalHttps() {
  const { DATA_DIR } = await placeForTest(createFolderPlace);
  const env = { DATA_DIR, HOST: "127.0.0.1", PORT: "0" };
  const run = new Run(spawn(process.execPath, PARTY, { cwd: ROOT, env }));
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  await expect.poll(() => run.url).toMatch(/^https:/);

  const offences: string[] = [];
  const server = {
    url: run.url,
    createUser: (name: string) =>
      signUp(run.url.replace("https", "http"), name),
  };
  async function visit(path: string, options: PhoneOptions) {
    const phone = await openPhone(
      browser,
      server,
      (offence) => offences.push(offence),
      { viewport: "small", path: null, ...options },
    );
    await expect(phone.page.goto(path)).rejects.toThrow(
      "ERR_CERT_AUTHORITY_INVALID",
    );
    await phone.page.locator("#details-button").click();
    await phone.page.locator("#proceed-link").click();
    return phone;
  }
  return { visit, offences };
}

test(
  "nine guests follow one link with a name and one button each, and the download has their three strips",
  { timeout: 280_000 },
  async () => {
    const { visit, offences } = await startLocalHttps();
    const { olga, ivy } = await holdPartyOfNine(visit, {
      stripSays: "Save it now.",
      downloadUrl: /^https:/,
    });

    const [screen] = await Promise.all([
      olga.context.waitForEvent("page"),
      olga.button("Show on a screen").click(),
    ]);
    await screen.getByText("Join the Wi-Fi here").waitFor();
    await screen.getByText("Chrome: Advanced, Proceed").waitFor();
    await expect
      .poll(() => screen.getByRole("img", { name: "Print strip" }).count())
      .toBe(3);
    await ivy.screenshot("party-strip-local");
    await ivy.button("Back").click();
    await ivy.tab("Rolls").click();
    await ivy.sees("Save your strips before you leave this Wi-Fi.");
    expect(offences).toEqual([]);
  },
);
