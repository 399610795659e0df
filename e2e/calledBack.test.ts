import { expect, test } from "vitest";
import {
  boothOf,
  getReady,
  labBooth,
  lockCut,
} from "../apps/server/test/factories";
import {
  archivedStrip,
  confirmStrip,
} from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { dialogButton, openBooth, seatNamed, setHidden } from "./support/booth";
import { installProbe, probeOf } from "./support/cameraProbe";
import { joinFromNode, lockAndFetch, seatInBrowser } from "./support/shooting";

const stage = setStage();

/** Headless Chromium has neither notifications nor a screen to keep on. */
const DEVICE = `
  window.notices = [];
  window.Notification = class extends EventTarget {
    static permission = "default";
    static requestPermission = async () => (Notification.permission = "granted");
    constructor(title) {
      super();
      notices.push(title);
    }
  };
  window.wakeLocks = 0;
  navigator.wakeLock.request = async () => {
    wakeLocks += 1;
    return { release: async () => (wakeLocks -= 1) };
  };`;

test("the fill calls a host back from another tab, and three reconnects give one countdown, shot and notice", async () => {
  const ada = await stage.openPhone({ path: null });
  const { page } = ada;
  await page.addInitScript(DEVICE);
  await page.addInitScript(installProbe, "well");
  await page.goto("/");
  const code = await openBooth(ada, "Private");
  await expect.poll(() => page.evaluate("wakeLocks")).toBe(1);
  await ada.button("Back").click();
  await ada.tab("Atelier").click();

  const friends = [];
  for (const name of ["Ben", "Cleo", "Dev"]) {
    friends.push(await joinFromNode(stage, name, code));
  }
  const [ben] = friends;
  await expect.poll(() => boothOf(ben).seats[0].ready).toBe(true);
  await Promise.all(friends.map(getReady));
  const countdown = page.getByRole("timer", { name: "Countdown" });
  await countdown.or(ada.button("Lock cut")).first().waitFor();
  for (let count = 0; count < 3; count++) {
    await ada.setOffline(true);
    await expect.poll(() => boothOf(ben).seats[0].awaySince).not.toBeNull();
    await ada.setOffline(false);
    await expect.poll(() => boothOf(ben).seats[0].awaySince).toBeNull();
  }
  await lockAndFetch(ada, ben);
  expect(boothOf(ben).round).toBe(1);
  expect((await probeOf(ada)).frames).toHaveLength(1);

  for (const friend of friends) await lockCut(friend);
  await ada.button("Confirm").click();
  await ada.button("Save to library").waitFor();
  expect(await page.evaluate("notices")).toEqual([
    "Booth filled",
    "Strip archived",
  ]);
  expect(await page.evaluate("wakeLocks")).toBe(0);
});

test("the booth waits for a tab in the background, which is called back by a notice, a chime and its title", async () => {
  stage.server.skipsPoseTime = false;
  const ada = await stage.openPhone({ path: null });
  const { page } = ada;
  await page.addInitScript(DEVICE);
  await page.addInitScript(installProbe, "well");
  await page.goto("/");
  const code = await openBooth(ada, "Private");
  await setHidden(ada, true);
  const { phone: ben } = await seatInBrowser(stage, code, { name: "Ben" });
  const cleo = await joinFromNode(stage, "Cleo", code);
  const dev = await joinFromNode(stage, "Dev", code);
  await Promise.all([cleo, dev].map(getReady));

  await ben.sees("Ada is in another app");
  await ben.button("Start now").waitFor();
  await ben.screenshot("shoot-other-app");
  await expect.poll(() => page.title()).toBe("Your friends are waiting");
  expect(await page.evaluate("notices")).toContain("Your friends are waiting");
  await expect
    .poll(() => probeOf(ada))
    .toMatchObject({ ticks: 3, isOn: false });
  expect(boothOf(cleo).round).toBe(0);

  await setHidden(ada, false);
  await ada.button("Wait").click();
  expect(await page.title()).toBe("Shared Photo Booth");
  await ben.sees("Ada asked for a moment");
  stage.server.skipsPoseTime = true;
  await ada.button("Ready").click();
  await lockAndFetch(ada, cleo);
  expect((await probeOf(ada)).frames).toHaveLength(1);
});

test("someone who closed the app in Strip Lab opens it on the finished strip", async () => {
  const { phones, booth } = await labBooth(stage.server);
  const ben = await stage.openPhone({ name: "Ben", user: phones[1] });
  await ben.sees("Waiting for host");
  await ben.page.goto("about:blank");
  await confirmStrip(phones[0]);

  await ben.page.goto("/");
  await ben.button("Save to library").waitFor();
  expect(ben.page.url()).toContain(`/strips/${booth.id}`);
  await ben.button("Back").click();
  await ben.button("Open booth").waitFor();
});

test("Same four again offers a seat to take or decline, also to someone who opens the app later", async () => {
  const { phones, strip } = await archivedStrip(stage.server);
  const ben = await stage.openPhone({
    name: "Ben",
    user: phones[1],
    path: `/strips/${strip.id}`,
  });
  await ben.button("Save to library").waitFor();
  await phones[0].booths.sameFourAgain(strip.id);
  await ben.sees("Ada opened a booth for another strip.");
  await ben.expectAccessible();
  await dialogButton(ben, "Take my seat").click();
  await seatNamed(ben, "Seat 2: Ben, you").waitFor();
  expect(await ben.page.getByRole("dialog").count()).toBe(0);

  const cleo = await stage.openPhone({ name: "Cleo", user: phones[2] });
  await dialogButton(cleo, "Not now").click();
  const { offers } = stage.server.app.deps.store;
  await expect.poll(() => offers.findOpen(phones[2].userId)).toBeNull();
  await cleo.button("Open booth").click({ trial: true });
  expect(boothOf(phones[0]).seats).toHaveLength(2);
});
