import { setTimeout } from "node:timers/promises";
import { COVER, invitePath, PRINT, stripApi } from "@booth/protocol";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import {
  boothOf,
  getReady,
  lockCut,
  seat,
  SEAT_COLOURS,
} from "../../apps/server/test/factories";
import { drawFrame, goLive } from "../../apps/server/test/liveSeat";
import {
  cellColours,
  confirmStrip,
  regionOf,
} from "../../apps/server/test/stripFactories";
import { firefox, webKit } from "./engines";
import { colourOn, listenTo } from "./inPage";
import { visitWith, type Visit } from "./visit";

const ENGINES = [
  ["WebKit", webKit],
  ["Firefox", firefox],
] as const;
const FRIENDS = ["Ben", "Cleo", "Dev"];

/** Ada signs up in the browser and opens a booth. Gives its code. */
async function openBooth(ada: Visit): Promise<string> {
  await ada.open("/");
  await ada.press("Create account");
  await ada.type("Email", "ada@example.test");
  await ada.type("Password", "four friends");
  await ada.press("Create account");
  await ada.type("Display name", "Ada");
  await ada.press("Continue");
  await ada.press("Open booth");
  await ada.press("Private", "radio");
  await ada.press("Open");
  return ada.run(
    "arguments[0].innerText",
    await ada.find("group", "Invite code"),
  );
}

/** A blank is all black or all white, and neither engine's made-up camera films that. */
async function isFilmed(picture: Uint8Array): Promise<boolean> {
  const { channels } = await sharp(picture).stats();
  return (
    channels.some(({ max }) => max > 100) &&
    channels.some(({ min }) => min < 200)
  );
}

/** Whether the middle of an element is on the screen without colour. */
async function looksGrey(ada: Visit, element: object): Promise<boolean> {
  const box = await ada.run(
    "arguments[0].getBoundingClientRect().toJSON()",
    element,
  );
  const pixels = await sharp(await ada.screenshot())
    .extract(regionOf(box))
    .resize(20, 20, { fit: "fill" })
    .extract({ left: 2, top: 5, width: 16, height: 13 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.every(
    (value, at) => Math.abs(value - pixels[at - (at % 3)]) < 12,
  );
}

/** Ada tries Mono, and goes back to Natural. */
async function expectLookOn(ada: Visit, element: object) {
  await ada.press("Mono", "radio");
  await expect.poll(() => looksGrey(ada, element)).toBe(true);
  await ada.press("Natural", "radio");
  await expect.poll(() => looksGrey(ada, element)).toBe(false);
}

async function expectPrintOnShow(ada: Visit) {
  await ada.find("button", "Save to library");
  const shown = await ada.find("img", "Print strip");
  await expect
    .poll(() => ada.run("arguments[0].naturalWidth", shown))
    .toBe(PRINT.width);
}

async function joinFromNode({ server }: Visit, code: string, names: string[]) {
  const phones = await Promise.all(names.map((name) => server.phone(name)));
  for (const phone of phones) await phone.booths.join({ code });
  await Promise.all(phones.map(getReady));
  return phones;
}

test.each(ENGINES)(
  "%s makes a strip with a voice tag, and reads it back",
  async (_, engine) => {
    const ada = await visitWith(engine());
    const code = await openBooth(ada);
    const friends = await joinFromNode(ada, code, FRIENDS);
    const [ben] = friends;

    await expectLookOn(ada, await ada.find("slider", "Your cut's crop"));
    await ada.press("Add voice tag");
    await ada.find("button", "Stop recording");
    await setTimeout(2500);
    await ada.press("Stop recording");
    await ada.find("button", "Play voice tag");
    await ada.press("Lock cut");
    const cut = await vi.waitUntil(() => boothOf(ben).seats[0]?.cut, 60_000);
    expect(await isFilmed(await ben.http.download(cut.picture))).toBe(true);

    for (const friend of friends) await lockCut(friend);
    await ada.press("Confirm");
    await expectPrintOnShow(ada);

    const [strip] = (await ben.http.call(stripApi.rolls, { query: {} })).items;
    for (const [path, layout] of [
      [strip.cover, COVER],
      [strip.print, PRINT],
    ]) {
      const picture = await ben.http.download(path);
      const [, ...others] = await cellColours(picture, layout, SEAT_COLOURS);
      expect(others).toEqual(SEAT_COLOURS.slice(1));
    }

    // The browser drew the frame, whose caption lies under the last cell.
    const top = PRINT.cells[3].y + PRINT.cells[3].height + 8;
    const foot = await sharp(await ben.http.download(strip.print))
      .extract({ left: 0, top, width: PRINT.width, height: PRINT.height - top })
      .toBuffer();
    expect((await sharp(foot).stats()).channels[1].stdev).toBeGreaterThan(10);

    const { voice } = strip.members[0];
    const bytes = Buffer.from(await ben.http.download(voice.path));
    const heard = await ada.run(listenTo, bytes.toString("base64"));
    expect(heard.ms).toBeGreaterThan(1500);
    expect(Math.abs(heard.ms - voice.ms)).toBeLessThan(200);
    expect(heard.peak).toBeGreaterThan(0.01);
  },
);

test.each(ENGINES)(
  "%s shows a friend's live tile, and sends its own",
  async (_, engine) => {
    const ada = await visitWith(engine());
    const code = await openBooth(ada);
    const ben = goLive(await ada.server.phone("Ben"), await drawFrame("#00f"));
    const { seats } = await ben.booths.join({ code });
    ben.live.show();

    const tile = await ada.find("img", "Ben, live");
    await expect.poll(() => ada.run(colourOn, tile)).toEqual([0, 0, 1]);
    await expectLookOn(ada, tile);
    const seen = () => ben.sees({ userId: seats[0].person.id });
    expect(seen()).toBeNull();
    await ada.press("Show me live");
    await expect.poll(async () => seen() && isFilmed(seen())).toBe(true);
  },
);

test("in WebKit a name and one button lead from a link to a seat, and on to the strip", async () => {
  const ada = await visitWith(webKit());
  const friends = await Promise.all(
    FRIENDS.map((name) => ada.server.phone(name)),
  );
  const [host] = friends;
  const { code } = await seat(friends);

  await ada.open(invitePath(code));
  await ada.type("Display name", "Ada");
  await ada.press("Sit down");
  await expect
    .poll(() => boothOf(host).seats[3]?.person.displayName)
    .toBe("Ada");
  await Promise.all(friends.map(getReady));

  await ada.press("Lock cut");
  const cut = await vi.waitUntil(() => boothOf(host).seats[3]?.cut, 60_000);
  expect(await isFilmed(await host.http.download(cut.picture))).toBe(true);
  for (const friend of friends) await lockCut(friend);
  await expect.poll(() => boothOf(host).state).toBe("lab");
  await confirmStrip(host);
  await expectPrintOnShow(ada);
});

test("Firefox with resistFingerprinting names the cause, and offers the library", async () => {
  const ada = await visitWith(
    firefox({ "privacy.resistFingerprinting": true }),
  );
  await joinFromNode(ada, await openBooth(ada), FRIENDS);
  await ada.sees("fingerprinting protection");
  await ada.find("button", "Choose from library");
});

test("a call of console.error is noticed", async () => {
  const ada = await visitWith(webKit());
  await ada.open("/");
  await ada.run(`console.error("oops")`);
  expect(await ada.run("sessionStorage.offences")).toBe(
    "logged an error: oops\n",
  );
  await ada.run("sessionStorage.clear()");
});
