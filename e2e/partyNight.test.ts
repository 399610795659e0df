// The server as `npm run party` starts it, with every browser going past its warning.
import { spawn } from "node:child_process";
import { readFile } from "node:fs/promises";
import { invitePath } from "@booth/protocol";
import { expect, onTestFinished, test } from "vitest";
import { unzip } from "../apps/server/test/partyFactories";
import { createFolderPlace } from "../apps/server/test/place";
import { Run, signUp } from "../apps/server/test/serverProcess";
import { placeForTest } from "../apps/server/test/useServer";
import { launchBrowser } from "../scripts/browser";
import { ROOT } from "../scripts/paths";
import { shownCode } from "./support/booth";
import {
  openPhone,
  type BrowserPhone,
  type PhoneOptions,
} from "./support/phone";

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

/** The first is the booth's host. */
async function makeStrip(four: BrowserPhone[]) {
  await Promise.all(
    four.map(async (guest) => {
      // On a busy machine, a camera can start too late for the shared shutter.
      const ownCountdown = guest.button("Start my 3-2-1");
      await guest.button("Lock cut").or(ownCountdown).waitFor();
      if (await ownCountdown.isVisible()) await ownCountdown.click();
      await guest.button("Lock cut").click();
      await guest.sees("It will be shown at the party.");
    }),
  );
  await four[0].button("Confirm").click();
  for (const guest of four) await guest.sees("Save it now.");
}

test(
  "nine guests follow one link with a name and one button each, and the download has their three strips",
  { timeout: 280_000 },
  async () => {
    const { visit, offences } = await startLocalHttps();
    const olga = await visit("/", { name: "Olga" });
    await olga.button("Host a party").click();
    await olga.page.getByLabel("Title").fill("Mia turns 30");
    await olga.button("Start party").click();
    const link = invitePath(await shownCode(olga));

    async function arrive(...names: string[]) {
      const guests = await Promise.all(
        names.map((name) => visit(link, { name, signedIn: false })),
      );
      for (const guest of guests) {
        await guest.sees("Your strip is shown at the party");
        await guest.page.getByLabel("Display name").fill(guest.name);
        await guest.button("Sit down").click();
        await guest.button("Sit down").waitFor({ state: "detached" });
      }
      return guests;
    }

    const first = await arrive("Ada", "Ben", "Cleo", "Dev");
    await makeStrip(first);
    for (const guest of first) await guest.close();

    const [eve, ...others] = await arrive("Eve", "Fay", "Gus", "Hal", "Ivy");
    const [helpers, ivy] = [others.slice(0, 3), others[3]];
    await makeStrip([eve, ...helpers]);
    await eve.close();

    await ivy.sees("Waiting 1/4");
    await helpers[0].sees("Others are waiting to fill 3 seats.");
    for (const helper of helpers) await helper.button("Another strip").click();
    await makeStrip([ivy, ...helpers]);
    await ivy.sees("Nobody is waiting right now.");

    await olga.sees("9 guests · 3 strips");
    const [download] = await Promise.all([
      olga.page.waitForEvent("download"),
      olga.button("Download all").click(),
    ]);
    // Straight from the server, and not from a copy that the page holds.
    expect(download.url()).toMatch(/^https:/);
    const files = unzip(await readFile(await download.path()));
    expect([...files.keys()].map((name) => name.split("_").at(-1)).join()).toBe(
      Array(3).fill("cover.jpg,print.jpg").join(),
    );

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
