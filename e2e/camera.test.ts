import { expect, test } from "vitest";
import { boothOf, getReady } from "../apps/server/test/factories";
import { setStage } from "./support";
import { probeOf, setMood } from "./support/cameraProbe";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
  joinFromNode,
  lockAndFetch,
  quartersOf,
  seatInBrowser,
} from "./support/shooting";

const stage = setStage();

test("acceptance: Camera denied", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    camera: "denied",
    microphone: "denied",
    viewport: "small",
  });
  await ada.page.getByRole("heading", { name: "Choose your cut" }).waitFor();
  await ada.sees(/press the icon beside this page's address/);
  // Ready with the library, so nobody waits for this seat.
  await expect.poll(() => boothOf(ben).seats[0]?.ready).toBe(true);
  await ada.expectAccessible();
  await ada.screenshot("camera-denied");

  await chooseFromLibrary(
    ada,
    "me.jpg",
    await drawQuarters(800, 600).jpeg().toBuffer(),
  );
  await ada.sees("Microphone is off");
  expect(await ada.button("Add voice tag").isDisabled()).toBe(true);
  const cut = await lockAndFetch(ada, ben);
  expect(cut).toMatchObject({ source: "library", voice: null });
  expect(await quartersOf(cut.bytes)).toEqual([
    "red",
    "green",
    "blue",
    "yellow",
  ]);
  await ada.page.getByRole("heading", { name: "Your cut is locked" }).waitFor();
});

test("the camera is asked for on Get camera ready or at the fill, and never during a countdown", async () => {
  const { phone: ada, booth } = await seatInBrowser(stage, null, {
    mood: "asks",
    viewport: "small",
  });
  const { phone: ben } = await seatInBrowser(stage, booth.code, {
    name: "Ben",
    mood: "asks",
  });
  await ada.button("Get camera ready").waitFor();
  await ada.screenshot("camera-dock-unasked");
  expect((await probeOf(ada)).starts).toBe(0);
  await ada.button("Get camera ready").click();
  await ada.sees("Your camera is ready");
  await ada.page.getByRole("img", { name: "Your camera" }).waitFor();
  await ada.expectAccessible();

  await ben.button("Get camera ready").waitFor();
  expect((await probeOf(ben)).starts).toBe(0);
  const cleo = await joinFromNode(stage, "Cleo", booth.code);
  const dev = await joinFromNode(stage, "Dev", booth.code);
  await expect.poll(() => boothOf(dev).seats[1]?.ready).toBe(true);
  expect((await probeOf(ben)).starts).toBe(1);

  // After a reload the permission is open again, and the shutter already has its moment.
  await ben.page.goto("/health");
  await Promise.all([cleo, dev].map(getReady));
  await ada.button("Start now").click();
  await ada.button("Lock cut").waitFor();
  await ben.page.goto("/");
  await ben.button("Get camera ready").waitFor();
  expect(await probeOf(ben)).toMatchObject({ starts: 0, frames: [] });
  await ben.button("Get camera ready").click();
  await ben.button("Start my 3-2-1").click();
  await ben.button("Lock cut").waitFor();
});

test("a busy camera and a page on plain HTTP say so, and offer the library", async () => {
  const { phone: ada, booth } = await seatInBrowser(stage, null, {
    mood: "busy",
    viewport: "small",
  });
  const { phone: ben } = await seatInBrowser(stage, booth.code, {
    name: "Ben",
    script: () => {
      Object.defineProperty(globalThis, "isSecureContext", { value: false });
      Reflect.deleteProperty(Navigator.prototype, "mediaDevices");
    },
  });
  await ada.sees(/A video call or another app may be using it/);
  await ada.screenshot("camera-dock-busy");
  await ben.sees("The camera needs HTTPS");
  const cleo = await joinFromNode(stage, "Cleo", booth.code);
  await joinFromNode(stage, "Dev", booth.code);

  await chooseFromLibrary(
    ben,
    "me.png",
    await drawQuarters(90, 90).png().toBuffer(),
  );
  expect(await lockAndFetch(ben, cleo)).toMatchObject({ source: "library" });

  await ada.button("Choose from library").waitFor();
  await setMood(ada, "well");
  await ada.button("Try the camera").click();
  await ada.page.getByRole("img", { name: "Your camera" }).waitFor();
});

test("a camera that throws gives another go, and a slow one keeps Hold still up", async () => {
  const { ada, ben } = await adaInFullBooth(stage, { mood: "throws" });
  await ada.sees("The camera didn't take the picture. Have another go.");
  await ada.screenshot("camera-failed");
  await setMood(ada, "slow");
  await ada.button("Start my 3-2-1").click();

  await ada.page.getByRole("heading", { name: "Hold still" }).waitFor();
  await ada.screenshot("camera-hold-still");
  expect(await ada.button("Lock cut").count()).toBe(0);
  await ada.page.evaluate(() => probe.release?.());
  await lockAndFetch(ada, ben);
  expect((await probeOf(ada)).frames).toHaveLength(1);
});

test("a page that missed the moment never fires by surprise, and the device used last holds the camera", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    friendsReady: false,
  });
  await ada.page.getByRole("img", { name: "1 of 4 ready" }).waitFor();
  const tablet = await stage.server.phone(ada.user);
  await ada.sees("The camera is on your other device");
  expect((await probeOf(ada)).isOn).toBe(false);
  await ada.screenshot("camera-elsewhere");

  await Promise.all([tablet, ben, cleo, dev].map(getReady));
  await expect.poll(() => boothOf(ben).shutterAt).not.toBeNull();
  await expect.poll(() => ben.shutter.state.phase).not.toBe("counting");
  await ada.sees(/^You are here on two devices$/);
  await ada.button("Shoot here").click();
  await ada.button("Start my 3-2-1").waitFor();
  await expect.poll(() => tablet.booths.holdsCamera).toBe(false);
  expect((await probeOf(ada)).frames).toEqual([]);

  await ada.page.reload();
  await ada.page
    .getByRole("heading", { name: "You missed the countdown" })
    .waitFor();
  expect((await probeOf(ada)).frames).toEqual([]);
  await ada.button("Start my 3-2-1").click();
  await ada.button("Lock cut").waitFor();
  expect((await probeOf(ada)).frames).toHaveLength(1);
  expect(boothOf(ben).round).toBe(1);
});
