import { readFile } from "node:fs/promises";
import { randomUUID } from "node:crypto";
import {
  BLANK_CELL,
  COVER,
  PAGE_SIZE,
  PRINT,
  SELFIE_FOCUS,
  TEST_STORE,
} from "@booth/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  boothOf,
  labBooth,
  NAMES,
  SEAT_COLOURS,
} from "../apps/server/test/factories";
import {
  archivedStrip,
  cellColours,
  colourIn,
  confirmStrip,
  nameOfColour,
  regionOf,
  spokenStrip,
  storeStrips,
} from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { dialogButton, joinByCode, openBooth } from "./support/booth";

const stage = setStage();

const FOUR = /Ada, Ben, Cleo, Dev/;
const radio = ({ page }, name, checked = undefined) =>
  page.getByRole("radio", { name, exact: true, checked });
const toggle = ({ page }, checked = undefined) =>
  page.getByRole("switch", { name: "Show in Archive", checked });
const image = ({ page }, name) => page.getByRole("img", { name, exact: true });
const loadedPictures = ({ page }) =>
  page
    .locator("img")
    .filter({ visible: true })
    .evaluateAll((all) => all.filter((img) => img.naturalWidth > 0).length);

async function save(phone, format) {
  await radio(phone, format).click();
  const download = phone.page.waitForEvent("download");
  await phone.button("Save to library").click();
  return readFile(await (await download).path());
}

/** A white disc on the seat's colour. Stretching would make it an oval. */
const scene = (colour, width, height) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${colour}"/><circle cx="50%" cy="50%" r="90" fill="white"/></svg>`),
  )
    .png()
    .toBuffer();

/** The colour beside each cell's middle. */
async function seatsIn(picture, layout) {
  const fullSize = await sharp(picture)
    .resize(layout.width, layout.height)
    .png()
    .toBuffer();
  const besideMiddle = ({ x, y, height }) => ({
    x: x + 20,
    y: y + height / 2 - 20,
    width: 40,
    height: 40,
  });
  const colours = await Promise.all(
    layout.cells.map((cell) => colourIn(fullSize, besideMiddle(cell))),
  );
  return colours.map((rgb) => nameOfColour(rgb, SEAT_COLOURS));
}

async function expectSeatsUnstretched(picture, layout) {
  const { width, height } = layout;
  expect(await sharp(picture).metadata()).toMatchObject({
    format: "jpeg",
    width,
    height,
  });
  expect(await seatsIn(picture, layout)).toEqual(SEAT_COLOURS);
  for (const [index, cell] of layout.cells.entries()) {
    const inside = {
      x: cell.x + 4,
      y: cell.y + 4,
      width: cell.width - 8,
      height: cell.height - 8,
    };
    const part = await sharp(picture)
      .extract(regionOf(inside))
      .png()
      .toBuffer();
    const { info: disc } = await sharp(part)
      .trim({ background: SEAT_COLOURS[index], threshold: 90 })
      .toBuffer({ resolveWithObject: true });
    expect(disc.width).toBeGreaterThan(100);
    expect(Math.abs(disc.width - disc.height)).toBeLessThanOrEqual(3);
    expect(
      Math.abs(disc.width / 2 - disc.trimOffsetLeft - inside.width / 2),
    ).toBeLessThanOrEqual(3);
    // A wide cell keeps the upper part of a square take, so the take's middle lies below its own.
    const drop = (cell.width - cell.height) * (0.5 - SELFIE_FOCUS.y);
    expect(
      Math.abs(disc.height / 2 - disc.trimOffsetTop - inside.height / 2 - drop),
    ).toBeLessThanOrEqual(3);
  }
}

test("acceptance: Move to Strip Lab; acceptance: Private archive", async () => {
  const shapes = [
    [640, 480],
    [480, 640],
    [960, 540],
    [600, 600],
  ];
  const phones = [];
  for (const [index, name] of NAMES.entries()) {
    const camera = await scene(SEAT_COLOURS[index], ...shapes[index]);
    // The host, who renders, has a screen of 2.625 device pixels to a point, as many Androids do.
    phones.push(
      await stage.openPhone({ name, camera, density: index === 0 ? 2.625 : 1 }),
    );
  }
  const [ada, ben, cleo, dev] = phones;
  const code = await openBooth(ada, "Private");
  for (const guest of [ben, cleo, dev]) {
    await joinByCode(guest, code);
    await guest.button("Join").waitFor({ state: "hidden" });
  }
  await Promise.all(phones.map(shootAndLock));

  for (const phone of phones) {
    await expect
      .poll(async () =>
        seatsIn(await image(phone, "Cover").screenshot(), COVER),
      )
      .toEqual(SEAT_COLOURS);
    expect(
      await seatsIn(await image(phone, "Print strip").screenshot(), PRINT),
    ).toEqual(SEAT_COLOURS);
  }
  await ben.sees("Waiting for host");
  expect(await ben.button("Confirm").count()).toBe(0);
  await ada.expectAccessible();

  await radio(dev, "Keep Private", true).waitFor();
  await radio(ben, "Show in Archive").click();
  await radio(ada, "Show in Archive", true).waitFor();
  await radio(ada, "Keep Private").click();
  for (const phone of phones)
    await radio(phone, "Keep Private", true).waitFor();
  await ada.button("Confirm").click();

  for (const phone of phones) await phone.button("Save to library").waitFor();
  await expectSeatsUnstretched(await save(cleo, "Print strip"), PRINT);
  await expectSeatsUnstretched(await save(cleo, "Cover"), COVER);
  const stripId = ada.page.url().split("/").at(-1);
  expect(await stage.server.app.deps.store.booths.find(stripId)).toMatchObject({
    state: "closed",
  });

  for (const phone of phones) {
    await phone.button("Back").click();
    await phone.tab("Rolls").click();
    await phone.button(/Ada, Ben, Cleo, Dev.*Private/).waitFor();
  }
  await dev.tab("Archive").click();
  await dev.sees("No strips are shown yet.");
});

/** A page that the machine was too busy to wake in time offers its own countdown. */
async function shootAndLock(phone) {
  const ownCountdown = phone.button("Start my 3-2-1");
  await phone.button("Lock cut").or(ownCountdown).waitFor();
  if (await ownCountdown.isVisible()) await ownCountdown.click();
  await phone.button("Lock cut").click();
}

test("a host steps back into an unfinished roll, adds a sticker, is asked again and confirms", async () => {
  const { phones, booth } = await labBooth(stage.server);
  const [host, ben] = phones;
  await host.emulsion.redeem({
    store: TEST_STORE,
    packId: "emulsion_800",
    proof: randomUUID(),
  });
  await host.emulsion.buyAddition("heart");
  for (const guest of phones.slice(1)) await guest.booths.leave();
  const ada = await stage.openPhone({ user: host, viewport: "small" });

  await ada.button("Leave booth").click();
  await dialogButton(ada, "Leave booth").click();
  await ada.tab("Rolls").click();
  await ada.button(/Finish in Strip Lab/).click();
  await ada.button("Middle sticker: None").click();
  await ada.expectAccessible();
  await radio(ada, "Heart").click();
  await ada.button("Middle sticker: Heart").waitFor();
  await ben.booths.resume(booth.id);
  expect(boothOf(ben).stickers).toEqual([null, "heart", null]);

  // Ben changes the choice while Ada's pictures are on their way.
  await ada.page.route(
    `**/api/strips/${booth.id}`,
    async (route) => {
      await ben.booths.choose("shown");
      await route.fallback();
    },
    { times: 1 },
  );
  await ada.button("Confirm").click();
  await ada.sees("The choice changed just now. Check it and confirm again.");
  await ada.sees("It will be shown in the Archive.");
  await ada.button("Confirm").click();

  await ada.button("Save to library").waitFor();
  const [cover, print] = [
    await save(ada, "Cover"),
    await save(ada, "Print strip"),
  ];
  for (const [picture, layout] of [
    [cover, COVER],
    [print, PRINT],
  ]) {
    expect(await sharp(picture).metadata()).toMatchObject({
      width: layout.width,
      height: layout.height,
    });
    expect(await seatsIn(picture, layout)).toEqual(SEAT_COLOURS);
    const { x, y, width } = layout.stickers[1];
    const middle = {
      x: x + width / 2 - 10,
      y: y + width / 2 - 10,
      width: 20,
      height: 20,
    };
    expect(nameOfColour(await colourIn(picture, middle), ["#ff385c"])).toBe(
      "#ff385c",
    );
  }
  const dateBox = await sharp(print)
    .extract(regionOf(PRINT.date))
    .png()
    .toBuffer();
  const { info: date } = await sharp(dateBox)
    .trim({ threshold: 60 })
    .toBuffer({ resolveWithObject: true });
  // Two lines: the wordmark, and the date under it.
  expect(date.height).toBeGreaterThan(70);
  expect(date.height).toBeLessThan(95);
  expect(
    Math.abs(date.height / 2 - date.trimOffsetTop - PRINT.date.height / 2),
  ).toBeLessThan(10);

  await ada.button("Same four again").click();
  await ada.sees("Waiting 1/4");
});

test("acceptance: Visibility change", async () => {
  const { phones, strip } = await archivedStrip(stage.server);
  await storeStrips(stage.server, await stage.server.createUser("Zed"), [
    stage.server.clock.now(),
  ]);
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  const ben = await stage.openPhone({ user: phones[1], path: "/rolls" });
  const cards = eve.button(/\d{4}$/);
  await expect
    .poll(() => cards.allInnerTexts())
    .toEqual([expect.stringMatching(/Zed/)]);

  await ben.button(/Private/).click();
  await toggle(ben, false).click();
  await toggle(ben, true).waitFor();
  await ben.expectAccessible();
  await ben.button("Back").click();
  await ben.button(/Shown/).waitFor();
  await ben.expectAccessible();

  await eve.tab("Rolls").click();
  await eve.sees("Your rolls appear here.");
  await eve.tab("Archive").click();
  await expect
    .poll(() => cards.allInnerTexts())
    .toEqual([expect.stringMatching(FOUR), expect.stringMatching(/Zed/)]);
  await eve.expectAccessible();

  // Another member changes it back: live for Ben, and gone for Eve when she next asks.
  await ben.button(/Shown/).click();
  await phones[2].strips.setVisibility(strip.id, "private");
  await toggle(ben, false).waitFor();
  await eve.button(FOUR).click();
  await eve.sees("This strip isn't here");
  await eve.button("Go back").click();
  await expect.poll(() => cards.count()).toBe(1);
});

test("acceptance: Non-member view", async () => {
  const { phones, strip } = await spokenStrip(stage.server, "shown");
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  await eve.button(FOUR).click();
  await image(eve, "Print strip").waitFor();
  expect(await toggle(eve).count()).toBe(0);
  expect(await eve.button("Same four again").count()).toBe(0);
  await eve.button("More").click();
  await eve.button("Report this strip").waitFor();
  expect(await eve.button("Remove my cut").count()).toBe(0);
  await eve.button("Cancel").click();

  const print = await phones[0].http.download(strip.print);
  expect((await save(eve, "Print strip")).equals(print)).toBe(true);

  // This Chromium has no share sheet, so Share downloads. With one, it is handed the file.
  const download = eve.page.waitForEvent("download");
  await eve.button("Share").click();
  expect((await download).suggestedFilename()).toMatch(/^strip-.*-print\.jpg$/);
  await eve.page.evaluate(`Object.assign(navigator, {
    canShare: () => true,
    share: async ({ files: [{ type, size }] }) => void (window.shared = { type, size }),
  }) && 0`);
  await eve.button("Share").click();
  await expect
    .poll(() => eve.page.evaluate("window.shared"))
    .toEqual({ type: "image/jpeg", size: print.length });

  await eve.button("Play Ada's voice tag").click();
  await eve.button("Stop Ada's voice tag").waitFor();
  await eve.button("Play Ben's voice tag").click();
  await eve.button("Stop Ben's voice tag").waitFor();
  expect(await eve.button(/^Stop/).count()).toBe(1);
});

test("acceptance: Offline Rolls", async () => {
  const { phones } = await labBooth(stage.server);
  await confirmStrip(phones[0], "shown");
  const ada = await stage.openPhone({
    user: phones[0],
    serviceWorker: true,
    path: "/rolls",
  });
  await ada.page.evaluate("navigator.serviceWorker.ready.then(() => {})");
  await expect.poll(() => loadedPictures(ada)).toBe(1);
  await ada.tab("Archive").click();
  await ada.button(FOUR).waitFor();

  await ada.setOffline(true);
  await ada.page.goto("/");
  await expect.poll(() => ada.button("Open booth").isDisabled()).toBe(true);
  for (const tab of ["Archive", "Rolls"]) {
    await ada.tab(tab).click();
    await ada.sees("You're offline.");
    await ada.button(FOUR).waitFor();
    await expect.poll(() => loadedPictures(ada)).toBe(1);
  }
  // It was never opened. Its print is here, and its thumbnail stands in for the other pictures.
  await ada.button(FOUR).click();
  await image(ada, "Print strip").waitFor();
  await ada.page.getByRole("radio", { name: "Story" }).click();
  await image(ada, "Cover").waitFor();
  await ada.button("Back").click();

  await ada.tab("Atelier").click();
  await ada.button("Sign out").click();
  await ada.button("Sign in").waitFor();
  await expect
    .poll(() => ada.page.evaluate("JSON.stringify(localStorage)"))
    .not.toMatch(/Ben/);
});

test("the Archive loads pages as it is scrolled, and remembers the list view", async () => {
  const DAY = 24 * 60 * 60_000;
  const days = Array.from(
    { length: 2 * PAGE_SIZE + 5 },
    (_, day) => Date.UTC(2026, 0, 1) + day * DAY,
  );
  await storeStrips(stage.server, await stage.server.createUser("Zed"), days);
  const eve = await stage.openPhone({ name: "Eve", path: "/archive" });
  await radio(eve, "List").click();
  await eve.page.reload();
  await radio(eve, "List", true).waitFor();

  await eve.page.mouse.move(200, 400);
  await expect
    .poll(async () => {
      await eve.page.mouse.wheel(0, 3000);
      return eve.button("Zed 1 January 2026").count();
    })
    .toBe(1);
  await eve.sees("No older strips");
  await expect
    .poll(() => eve.button(/2026$/).count())
    .toBeLessThan(days.length);
});

test("pulling the Archive down brings in a strip that was shown meanwhile", async () => {
  const eve = await stage.openPhone({ name: "Eve", path: null });
  await storeStrips(stage.server, eve.user, [Date.now()]);
  await eve.page.goto("/archive");
  await expect.poll(() => loadedPictures(eve)).toBe(1);
  await archivedStrip(stage.server, "shown");

  const finger = await eve.context.newCDPSession(eve.page);
  const touch = (type, ...ys) =>
    finger.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: ys.map((y) => ({ x: 300, y })),
    });
  await touch("touchStart", 400);
  for (const y of [440, 480, 520, 560]) await touch("touchMove", y);
  await eve.screenshot("archive-pulled");
  expect(await loadedPictures(eve)).toBe(1);
  await touch("touchEnd");
  await expect.poll(() => loadedPictures(eve)).toBe(2);
});

test("a viewer reports a strip and blocks a member, and a member removes their cut", async () => {
  const { phones, strip } = await archivedStrip(stage.server, "shown");
  const eve = await stage.openPhone({
    name: "Eve",
    path: "/archive",
    viewport: "small",
  });
  await eve.button(FOUR).click();
  await eve.button("More").click();
  await eve.button("Report this strip").click();
  await radio(eve, "Spam").click();
  await eve.page.getByLabel("Details (optional)").fill("An advert");
  await eve.expectAccessible();
  await eve.page.keyboard.press("Escape");
  await eve.button("Keep writing").click();
  await eve.button("Send report").click();
  await eve.sees("Your report was sent.");
  expect(await stage.server.operate("reports")).toMatch(
    /spam.*"Eve"\n +"An advert"/,
  );

  await eve.button("Report or block Cleo").click();
  await dialogButton(eve, /^Block/).click();
  await eve.sees("No strips are shown yet.");
  await eve.page.goto("/blocked");
  await eve.sees("Cleo");
  await eve.expectAccessible();
  await eve.button("Unblock").click();
  await eve.sees("You haven't blocked anyone.");

  const ben = await stage.openPhone({ user: phones[1], path: "/rolls" });
  await ben.button(FOUR).click();
  await phones[3].strips.removeCut(strip.id);
  await ben.sees("Cut removed");
  await ben.button("More").click();
  await ben.button("Remove my cut").click();
  await ben.sees("The others keep theirs.");
  await dialogButton(ben, "Remove cut").click();
  await ben.sees("Your rolls appear here.");

  await eve.page.goto(`/strips/${strip.id}`);
  expect(
    await cellColours(await save(eve, "Cover"), COVER, [
      ...SEAT_COLOURS,
      BLANK_CELL,
    ]),
  ).toEqual([SEAT_COLOURS[0], BLANK_CELL, SEAT_COLOURS[2], BLANK_CELL]);
});
