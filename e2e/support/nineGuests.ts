import { readFile } from "node:fs/promises";
import { invitePath } from "@booth/protocol";
import { expect } from "vitest";
import { unzip } from "../../apps/server/test/partyFactories";
import { shownCode } from "./booth";
import type { BrowserPhone, PhoneOptions } from "./phone";

/** The first is the booth's host. */
async function makeStrip(four: BrowserPhone[], stripSays: string) {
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
  for (const guest of four) await guest.sees(stripSays);
}

/** Nine guests follow one link with a name and one button each, and the download has their three strips. */
export async function holdPartyOfNine(
  visit: (path: string, options: PhoneOptions) => Promise<BrowserPhone>,
  expected: { stripSays: string; downloadUrl: RegExp },
) {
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
  await makeStrip(first, expected.stripSays);
  for (const guest of first) await guest.close();

  const [eve, ...others] = await arrive("Eve", "Fay", "Gus", "Hal", "Ivy");
  const [helpers, ivy] = [others.slice(0, 3), others[3]];
  await makeStrip([eve, ...helpers], expected.stripSays);
  await eve.close();

  await ivy.sees("Waiting 1/4");
  await helpers[0].sees("Others are waiting to fill 3 seats.");
  for (const helper of helpers) await helper.button("Another strip").click();
  await makeStrip([ivy, ...helpers], expected.stripSays);
  await ivy.sees("Nobody is waiting right now.");

  await olga.sees("9 guests · 3 strips");
  const [download] = await Promise.all([
    olga.page.waitForEvent("download"),
    olga.button("Download all").click(),
  ]);
  // Straight from the server, and not from a copy that the page holds.
  expect(download.url()).toMatch(expected.downloadUrl);
  const files = unzip(await readFile(await download.path()));
  expect([...files.keys()].map((name) => name.split("_").at(-1)).join()).toBe(
    Array(3).fill("cover.jpg,print.jpg").join(),
  );

  return { olga, ivy };
}
