import { expect, test } from "vitest";
import sharp from "sharp";
import { practicePicture } from "../apps/server/src/adapters/practice/pictures";
import { boothOf, getReady, lockCut } from "../apps/server/test/factories";
import { goLive } from "../apps/server/test/liveSeat";
import { setStage } from "./support";
import { openBooth, seatNamed } from "./support/booth";
import { setMood } from "./support/cameraProbe";
import {
  adaInFullBooth,
  chooseFromLibrary,
  joinFromNode,
  lockAndFetch,
  seatInBrowser,
} from "./support/shooting";

const stage = setStage();

const image = ({ page }, name) => page.getByRole("img", { name, exact: true });
const radio = ({ page }, name, checked = undefined) =>
  page.getByRole("radio", { name, exact: true, checked });

const animal = async (kind, side = 240) =>
  new Uint8Array(
    await practicePicture(kind, 0, "natural", { side, quality: 80 }),
  );

/** A friend under Node, with an animal in their camera. */
async function liveFriend(name, kind, code) {
  const phone = await stage.server.phone(name);
  const friend = goLive(phone, await animal(kind), animal(kind));
  return { ...friend, join: () => phone.booths.join({ code }) };
}

test.each(["small", "phone"] as const)(
  "four friends see each other, pose, react and get their cover at once, on a %s screen",
  async (viewport) => {
    stage.server.skipsPoseTime = false;
    const { phone: ada, booth } = await seatInBrowser(stage, null, {
      viewport,
      camera: await animal("Cat", 720),
    });
    async function inspect(name) {
      await ada.screenshot(`booth-${viewport}-${name}`);
      await ada.expectAccessible();
    }
    const [ben, cleo, dev] = await Promise.all(
      Object.entries({ Ben: "Fox", Cleo: "Frog", Dev: "Bear" }).map(
        ([name, kind]) => liveFriend(name, kind, booth.code),
      ),
    );
    await ada.sees("Your camera is ready");
    await inspect("1-alone");

    for (const friend of [ben, cleo]) await friend.join();
    ben.live.show();
    await image(ada, "Ben, live").waitFor();
    expect(await image(ada, "Cleo, live").count()).toBe(0);
    expect(ben.sees(ada.user)).toBeNull();
    await ada.button("Show me live").click();
    await ada.sees("You're live");
    await expect.poll(() => ben.sees(ada.user)).not.toBeNull();
    await ada.button("Heart").click();
    await image(ada, "Heart from Ada").waitFor();
    await cleo.shoot.react("fire");
    await image(ada, "Fire from Cleo").waitFor();
    await inspect("2-waiting");

    await ada.button("Pose cards").click();
    await radio(ada, "One big heart").click();
    await expect.poll(() => boothOf(ben).poseId).toBe("heart");
    await inspect("3-cards");
    await ada.button("Done").click();
    await ada.sees("Arch your arm over your head");
    await ada.page
      .getByRole("list", { name: "Seats" })
      .scrollIntoViewIfNeeded();
    await inspect("4-pose");

    cleo.shoot.setInForeground(false);
    await expect.poll(() => boothOf(ben).seats[2].attention).toBe("other_app");
    await dev.join();
    dev.live.show();
    await ada.sees("Cleo is in another app");
    await ada.button("Start now").waitFor();
    await inspect("5-gathering");

    cleo.shoot.setInForeground(true);
    cleo.live.show();
    // A pointer's checks can take all four seconds on a busy machine.
    await ada
      .button("Wait")
      .and(ada.page.locator(":not([aria-disabled=true])"))
      .dispatchEvent("click");
    await expect.poll(() => boothOf(ben).shutterAt).toBeNull();
    await ada.button("Ready").waitFor();
    await inspect("6-held");
    await ada.button("Ready").click();
    await ada.sees("Strike a pose");
    await ada.screenshot(`booth-${viewport}-7-posing`);
    await ada.page.getByRole("timer", { name: "Countdown" }).waitFor();
    await ada.screenshot(`booth-${viewport}-8-counting`);

    await ada.sees("Your friends see it too");
    for (const { userId } of [ada.user, cleo, dev])
      await expect.poll(() => ben.live.tiles.of(userId)?.isStill).toBe(true);
    expect(await ada.page.getByRole("img", { name: /, live$/ }).count()).toBe(
      3,
    );
    await inspect("9-reveal");

    await ada.button("Retake").click();
    await radio(ada, "Take 2", true).waitFor();
    await radio(ada, "Take 1").click();
    await inspect("10-takes");
    await ada.button("Hide me").click();
    await expect.poll(() => cleo.sees(ada.user)).toBeNull();
    expect(await ada.page.getByText("You're live").count()).toBe(0);
    await ada.button("Show me live").click();
    await ben.shoot.lock();
    await ada.button("Lock cut").click();
    await ada.sees("Waiting for Cleo and Dev");
    await image(ada, "Ben's cut").waitFor();
    await inspect("11-locked");

    expect(await ada.button("Hide me").count()).toBe(0);
    // Of the others' faces the device keeps only the cut that was locked.
    const kept = await ada.page.evaluate(`new Promise((resolve) => {
      indexedDB.open("media").onsuccess = ({ target: { result } }) =>
        (result.transaction("files").objectStore("files").getAllKeys().onsuccess =
          async ({ target }) => resolve([...target.result, ...(await caches.keys())]));
    })`);
    const cuts = boothOf(ben).seats.flatMap(({ cut }) =>
      cut ? [cut.picture, cut.preview] : [],
    );
    expect(cuts).toEqual(expect.arrayContaining(kept));
  },
);

test("behind a proxy that passes no WebSockets, Show me live says that it can't work", async () => {
  const { phone: ada } = await seatInBrowser(stage, null, {
    viewport: "small",
    script: () => {
      globalThis.WebSocket = new Proxy(WebSocket, {
        construct: (Socket) => new Socket(`ws://${location.host}/refused`),
      });
    },
  });
  await ada.button("Show me live").click();
  await ada.sees("Live pictures can't work on this connection.");
  expect(await ada.page.getByText(/(You're|Going) live/).count()).toBe(0);
  await ada.screenshot("booth-live-blocked");
});

test("I am told when my camera is muted, when I will be live again, and when my microphone ends", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    viewport: "small",
    friendsReady: false,
    script: () => {
      globalThis.MediaRecorder = new Proxy(MediaRecorder, {
        construct: (Recorder, [stream]) =>
          new Recorder((globalThis.microphone = stream)),
      });
    },
  });
  const setMuted = (value) =>
    ada.page.evaluate((value) => {
      const track = probe.tracks.at(-1);
      Object.defineProperty(track, "muted", { value, configurable: true });
      track.dispatchEvent(new Event(value ? "mute" : "unmute"));
    }, value);
  await ben.booths.reportStatus({
    ready: false,
    progress: "posing",
    attention: "other_app",
  });
  await ada.button("Show me live").click();
  await ada.sees("You're live");
  await setMuted(true);
  await ada.sees("Your camera is paused");
  await expect.poll(() => boothOf(ben).seats[0].ready).toBe(false);
  await ada.screenshot("booth-muted");
  await Promise.all([ada.sees("Going live"), setMuted(false)]);

  await setMood(ada, "slow");
  await chooseFromLibrary(ada, "me.jpg", Buffer.from(await animal("Cat")));
  await ada.page
    .getByRole("progressbar", { name: "Opening your photo" })
    .waitFor();
  await ada.screenshot("booth-opening-photo");
  await ada.page.waitForFunction(() => probe.release);
  await ada.page.evaluate(() => probe.release());

  await ada.button("Add voice tag").click();
  await ada.sees(/^[1-9] s left$/);
  await ada.page.evaluate(() =>
    globalThis.microphone.getTracks()[0].dispatchEvent(new Event("ended")),
  );
  await ada.sees("The microphone stopped");
  await ada.button("Play voice tag").waitFor();
});

test("a Lobby booth has pose cards and no live picture, as the Open booth sheet says", async () => {
  const ada = await stage.openPhone({ viewport: "small" });
  await ada.button("Open booth").click();
  await radio(ada, "Private").getByText("see each other live").waitFor();
  await ada.screenshot("booth-open-sheet");
  await ada.button("Cancel").click();
  const code = await openBooth(ada, "Lobby");
  const ben = await joinFromNode(stage, "Ben", code);
  await seatNamed(ada, "Seat 2: Ben, here").waitFor();
  await ada.sees("Your camera is ready");
  expect(await ada.button("Show me live").count()).toBe(0);

  await ada.button("Shuffle pose").click();
  await expect.poll(() => boothOf(ben).poseId).not.toBeNull();
  const first = boothOf(ben).poseId;
  await ada.button("Shuffle pose").click();
  await expect.poll(() => boothOf(ben).poseId).not.toBe(first);
});

test("I can start without a friend, sit a round out, and join one after locking; no outline is in the cut", async () => {
  stage.server.skipsPoseTime = false;
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    camera: "#00f",
    friendsReady: false,
  });
  await ada.button("Shuffle pose").click();
  await Promise.all([ben, cleo].map(getReady));
  await ada.sees("Waiting for Dev");
  await ada.button("Start now").click();
  await ada.button("Lock cut").waitFor();

  await ben.booths.shootAgain();
  await ada.button("Sit this one out").click();
  await expect.poll(() => boothOf(ben).seats[0].sitsOut).toBe(true);
  await ada.screenshot("booth-sitting-out");
  const { bytes } = await lockAndFetch(ada, ben);
  const { channels } = await sharp(bytes).stats();
  expect(channels[0].max).toBeLessThan(20);

  await ada.button("Join in").click();
  await expect.poll(() => boothOf(ben).seats[0].cut).toBeNull();
  await getReady(dev);
  await radio(ada, "Take 2", true).waitFor();
});

test("when the shoot stops, my picture is shown, and can be locked and unlocked while we wait", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    viewport: "small",
    camera: await animal("Cat", 720),
  });
  await ada.button("Lock cut").waitFor();
  await lockCut(cleo);
  await dev.booths.leave();
  await ada.sees("Your picture is kept");
  await ada.screenshot("booth-stopped");
  await lockAndFetch(ada, ben);
  await image(ada, "Your cut").waitFor();
  await ada.button("Unlock").click();
  await expect.poll(() => boothOf(ben).seats[0].cut).toBeNull();
});

test.each([
  ["320×568", 320, 568],
  ["a small phone at 200% zoom", 180, 320],
  ["a laptop at 200% zoom", 640, 360],
])("the digit and Lock cut are on screen at %s", async (_, width, height) => {
  const { ada, ...friends } = await adaInFullBooth(stage, {
    camera: await animal("Cat", 720),
    friendsReady: false,
  });
  await ada.page.setViewportSize({ width, height });
  await Promise.all([friends.ben, friends.cleo, friends.dev].map(getReady));

  const digit = ada.page.getByRole("timer", { name: "Countdown" });
  for (const [name, part] of Object.entries({
    digit,
    lock: ada.button("Lock cut"),
  })) {
    const box = await part.boundingBox();
    await ada.screenshot(`booth-${width}-${name}`);
    expect(Math.min(box.x, box.y + 16)).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(width);
    expect(box.y + box.height).toBeLessThanOrEqual(
      part === digit ? height / 3 : height,
    );
  }
});
