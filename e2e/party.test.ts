import { invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  labBooth,
  lockCut,
  NAMES,
} from "../apps/server/test/factories";
import {
  arrive,
  finishRoll,
  hostParty,
} from "../apps/server/test/partyFactories";
import { confirmStrip } from "../apps/server/test/stripFactories";
import { setStage, type BrowserPhone } from "./support";
import { dialogButton, shownCode } from "./support/booth";

const stage = setStage();
const TITLE = "../<b>30</b>";

async function makeStrip(code: string, names: readonly string[] = NAMES) {
  const guests = await arrive(stage.server, code, names);
  return { guests, strip: await finishRoll(guests) };
}

async function fromMenu(phone: BrowserPhone, name: string) {
  await phone.button("More").click();
  await phone.page.getByRole("dialog").getByRole("button", { name }).click();
}

test("an organiser starts a party, prints its card, looks after its wall and guests, ends it and deletes it", async () => {
  const olga = await stage.openPhone({ name: "Olga", viewport: "small" });
  const { page } = olga;
  await olga.button("Open booth").click();
  await olga.button(/More than four/).click();
  await olga.button("Start party").click();
  await olga.sees("Give your party a title.");
  await page.getByLabel("Title").fill(TITLE);
  await olga.button("Start party").click();
  const code = await shownCode(olga);
  await page.getByRole("heading", { name: TITLE }).waitFor();

  await olga.button("Enlarge the QR code").click();
  const large = page.getByRole("dialog").getByRole("img", { name: /QR code/ });
  expect((await large.boundingBox()).width).toBeGreaterThan(300);
  await dialogButton(olga, "Done").click();

  await olga.button("Table card").click();
  await olga.button("Print").waitFor();
  await page.emulateMedia({ media: "print" });
  const printed = (await page.locator("body").innerText()).split(/\n+/);
  expect([printed[0], printed.at(-1)]).toEqual([TITLE, code]);
  await page.emulateMedia({ media: null });
  await olga.button("Back").click();

  const hidden = await makeStrip(code);
  const kept = await makeStrip(code, ["Eve", "Fay", "Gus", "Hal"]);
  await olga.sees("8 guests · 2 strips");
  await olga.expectAccessible();
  await olga.button(/^Hide the strip of Ada/).click();
  await dialogButton(olga, "Hide strip").click();
  await olga.button(/^Strip of Ada/).waitFor({ state: "detached" });
  await olga.sees("8 guests · 1 strip");
  expect(
    (await hidden.guests[0].strips.find(hidden.strip.id)).party.keptOff,
  ).toBe("hidden");

  await fromMenu(olga, "Guests");
  await olga.button("Bar Hal").click();
  await olga.sees(
    "Under a new name they can return, until you replace the code.",
  );
  await dialogButton(olga, "Bar guest").click();
  await olga.button("Unbar Hal").waitFor();
  await olga.button("Back").click();
  await fromMenu(olga, "Replace the code");
  await dialogButton(olga, "Replace the code").click();
  await expect.poll(() => shownCode(olga)).not.toBe(code);

  await olga.button("End party").click();
  await dialogButton(olga, "End party").click();
  await olga.sees("This party ended on");
  await page.reload();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    olga.button("Download all").click(),
  ]);
  expect(download.suggestedFilename()).toBe("b-30-b.zip");

  await fromMenu(olga, "Delete party");
  await dialogButton(olga, "Delete party").click();
  await olga.button("Host a party").waitFor();
  await expect.poll(() => page.getByText(TITLE).count()).toBe(0);
  expect((await kept.guests[0].strips.find(kept.strip.id)).visibility).toBe(
    "private",
  );
});

test("an organiser opens a strip from the wall, bars someone in it, hides it and is back at the wall", async () => {
  const { organiser, partyId, code } = await hostParty(stage.server);
  await makeStrip(code);
  const olga = await stage.openPhone({
    user: organiser,
    viewport: "small",
    path: `/parties/${partyId}`,
  });
  await olga.button(/^Strip of Ada/).click();
  await olga.button(/Ben$/).click();
  await dialogButton(olga, "Bar from the party").click();
  await dialogButton(olga, "Bar guest").click();
  await olga.sees("Ben is barred.");
  await fromMenu(olga, "Hide from the party");
  await dialogButton(olga, "Hide strip").click();
  await olga.sees("4 guests · 0 strips");
  const { items } = await organiser.parties.guests(partyId);
  expect(items.filter(({ isBarred }) => isBarred)).toMatchObject([
    { person: { displayName: "Ben" } },
  ]);
});

test("a host who wants their own booth leaves this one to the guest who was dealt in", async () => {
  const { code } = await hostParty(stage.server);
  const [sam, bea] = await arrive(stage.server, code, ["Sam", "Bea"]);
  const host = await stage.openPhone({ user: sam, viewport: "small" });
  await host.button("Our own booth").click();
  await dialogButton(host, "Leave it and open").click();
  await host.sees("Only friends who scan this booth's code");
  await host.sees("Waiting 1/4");
  await expect
    .poll(() => boothOf(bea))
    .toMatchObject({ hostId: bea.userId, party: { isDealt: true } });
});

test("the screen needs no sign-in, holds only what it shows, outlasts an outage and can be revoked", async () => {
  const { organiser, partyId, code } = await hostParty(stage.server, {
    title: TITLE,
  });
  const tv = await stage.openPhone({
    signedIn: false,
    viewport: "tv",
    path: null,
  });
  const { page } = tv;
  await page.addInitScript(`
    const { createObjectURL, revokeObjectURL } = URL;
    self.held = new Set();
    URL.createObjectURL = (blob) => { const url = createObjectURL(blob); held.add(url); return url; };
    URL.revokeObjectURL = (url) => { held.delete(url); revokeObjectURL(url); };`);
  await page.goto(await organiser.parties.screenLink(partyId, ""));
  await page.getByRole("heading", { name: TITLE }).waitFor();
  expect(await shownCode(tv)).toBe(code);
  expect(
    (await page.getByRole("img", { name: /QR code/ }).boundingBox()).width,
  ).toBeGreaterThan(500);
  expect(await page.getByRole("button").count()).toBe(0);

  const prints = page.getByRole("img", { name: "Print strip" });
  const shownAndHeld = async () => [
    await prints.count(),
    await page.evaluate("held.size"),
  ];
  const { guests, strip } = await makeStrip(code);
  await expect.poll(shownAndHeld).toEqual([1, 1]);
  await guests[2].strips.setVisibility(strip.id, "private");
  await expect.poll(shownAndHeld).toEqual([0, 0]);

  for (let made = 0; made < 6; made += 1) await makeStrip(code);
  await arrive(stage.server, code, ["Ivy"]);
  await tv.sees("3 seats free");
  // Four fit, and the fifth has slid out of view.
  await expect.poll(shownAndHeld).toEqual([5, 5]);
  await expect
    .poll(async () => (await prints.nth(3).boundingBox()).x)
    .toBeGreaterThan(1500);

  tv.setUnreachable(true);
  await tv.sees("Reconnecting");
  tv.setUnreachable(false);
  await tv.sees("3 seats free");
  await expect.poll(shownAndHeld).toEqual([5, 5]);

  // An upgraded server's answer, which this page can't read.
  const reloaded = page.waitForEvent("load");
  await page.route("**/api/screen", (route) => route.fulfill({ json: {} }), {
    times: 1,
  });
  await reloaded;
  await tv.sees("3 seats free");
  for (const offence of stage.offences.splice(0))
    expect(offence).toContain("Unreadable answer");

  await organiser.parties.revokeScreens(partyId);
  await tv.sees("This link no longer works.");
  await expect.poll(shownAndHeld).toEqual([0, 0]);
  expect(await page.content()).not.toContain(code);
});

test("someone signed in is seated only after the notice, can keep a booth for friends, and decides where the strip shows", async () => {
  const { organiser, partyId, code } = await hostParty(stage.server);
  const ada = await stage.openPhone({
    viewport: "small",
    path: invitePath(code),
  });
  await ada.sees("Your strip is shown at the party");
  expect((await organiser.parties.find(partyId)).guestCount).toBe(0);
  await dialogButton(ada, "Our own booth").click();
  await ada.button("Add practice guests").waitFor();

  const [ben] = await arrive(stage.server, await shownCode(ada), ["Ben"]);
  const others = await arrive(stage.server, code, ["Cleo", "Dev"]);
  await ada.button("Add practice guests").waitFor({ state: "detached" });
  await ada.sees("Waiting 2/4");
  await ada.sees("Other guests are waiting.");
  await ada.button("Let others join").click();
  await ada.button("Join them together").click();

  await ada
    .button("Wait")
    .or(ada.button("Choose from library"))
    .first()
    .waitFor();
  const friends = [ben, ...others];
  await expect
    .poll(() => friends.map((friend) => boothOf(friend).state).join())
    .toBe("shooting,shooting,shooting");
  for (const friend of friends) await lockCut(friend);
  await ada.button("Lock cut").click();
  await ada.page
    .getByRole("radio", { name: "Show at the party", checked: true })
    .waitFor();
  await confirmStrip(others[0], "shown");

  await ada.page
    .getByRole("switch", { name: "Show at the party", checked: true })
    .click();
  await ada.sees("Only those in it can see it.");
  expect((await organiser.parties.find(partyId)).stripCount).toBe(0);
  expect(await ada.page.getByText("Save it now").count()).toBe(0);
  await ada.button("Back").click();
  await ada.button("Host a party").waitFor();
  await ada.button("Another strip").click();
  await ada.sees("The party's next guests sit down here.");
  await organiser.parties.end(partyId);
  await ada.sees("The party is over.");
});

test("the link of a finished booth takes a member to their strip", async () => {
  const { phones, booth } = await labBooth(stage.server);
  await confirmStrip(phones[0]);
  const ben = await stage.openPhone({
    user: phones[1],
    path: invitePath(booth.code),
  });
  await ben.button("Save to library").waitFor();
  expect(ben.page.url()).toContain(booth.id);
});
