import { AWAY_LIMIT_MS, CAMERA_WAIT_MS, STALL_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, getReady, lockCut } from "../apps/server/test/factories";
import { reconnect } from "../apps/server/test/harness";
import { setStage } from "./support";
import { dialogButton, joinByCode } from "./support/booth";
import { installProbe, probeOf } from "./support/cameraProbe";
import {
  adaInFullBooth,
  drawQuarters,
  joinFromNode,
  lockAndFetch,
  quartersOf,
  seatInBrowser,
} from "./support/shooting";

const stage = setStage();

test("acceptance: Shoot starts", async () => {
  stage.server.skipsPoseTime = false;
  const { phone: ada, booth } = await seatInBrowser(stage, null, {
    camera: "#f00",
  });
  const { phone: ben } = await seatInBrowser(stage, booth.code, {
    name: "Ben",
    camera: "#0f0",
  });
  const { phone: cleo } = await seatInBrowser(stage, booth.code, {
    name: "Cleo",
    camera: "#00f",
  });
  for (const phone of [ada, ben, cleo]) {
    await phone.sees("Waiting 3/4");
    await phone.sees("Your camera is ready");
    expect((await probeOf(phone)).digits).toEqual([]);
  }

  const dev = await stage.openPhone({
    name: "Dev",
    camera: "#ff0",
    path: null,
  });
  await dev.context.addInitScript(installProbe, "well" as const);
  await dev.page.goto("/");
  await joinByCode(dev, booth.code);

  const phones = [ada, ben, cleo, dev];
  await Promise.all(phones.map((phone) => phone.sees("Strike a pose")));
  for (const phone of phones) await phone.button("Lock cut").waitFor();
  const probes = await Promise.all(phones.map(probeOf));
  for (const { digits, announced, frames, starts, grounds } of probes) {
    // A page that hears late joins at 2 or 1.
    expect(digits.join("")).toMatch(/^(32|2)?1$/);
    expect(announced).toEqual(digits);
    expect(frames).toHaveLength(1);
    // The page lights up once, and never flashes.
    const [black, white] = ["rgb(0, 0, 0)", "rgb(255, 255, 255)"];
    expect(grounds.slice(grounds.indexOf(black))).toEqual([
      black,
      white,
      black,
    ]);
    // The camera that showed the mirror took the picture.
    expect(starts).toBe(1);
  }
  // A shutter that is later than this does not fire at all. The benchmarks measure the real spread.
  const moments = probes.flatMap(({ frames }) => frames);
  expect(Math.max(...moments) - Math.min(...moments)).toBeLessThan(1000);

  const witness = await stage.server.phone(ada.user);
  const colours = [];
  for (const phone of [ben, cleo, dev]) {
    const { bytes } = await lockAndFetch(phone, witness);
    colours.push((await quartersOf(bytes))[0]);
  }
  expect(colours).toEqual(["green", "blue", "yellow"]);
});

test("every seat sees who is awaited, and the countdown does not wait long for a camera", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    friendsReady: false,
    viewport: "small",
  });
  await ada.sees("Waiting for Ben, Cleo and Dev");
  await getReady(ben);
  dev.realtime.disconnect();
  await ada.sees("Waiting for Cleo and Dev");
  await ada.sees(/^Away, \d+ s$/);
  await ada.page.getByRole("img", { name: "2 of 4 ready" }).waitFor();
  await ada.expectAccessible();
  await ada.screenshot("shoot-awaited");

  await reconnect(dev);
  await getReady(dev);
  await ada.sees(/^Waiting for Cleo$/);
  await stage.server.pass(CAMERA_WAIT_MS);
  await expect.poll(() => boothOf(cleo).round).toBe(1);
  await ada.sees(/^(Strike a pose|Get ready|You missed the countdown)$/);
});

test("the cut is the mirrored square, and Retake and Again together keep the earlier shot", async () => {
  const camera = await drawQuarters(1600, 1200).png().toBuffer();
  const { ada, ben, cleo } = await adaInFullBooth(stage, { camera });
  await ada.button("Lock cut").waitFor();
  await ada.expectAccessible();
  await ada.screenshot("shoot-review");
  await expect
    .poll(() => boothOf(ben).seats[0])
    .toMatchObject({ progress: "reviewing", cut: null });

  const first = await lockAndFetch(ada, ben);
  expect(first).toMatchObject({ source: "camera", width: 1080, height: 1080 });
  expect(await quartersOf(first.bytes)).toEqual([
    "green",
    "red",
    "yellow",
    "blue",
  ]);
  await lockCut(cleo);
  await ada.page.getByRole("img", { name: "Cleo's cut" }).waitFor();
  await ada.sees("Waiting for Ben and Dev");
  expect((await probeOf(ada)).isOn).toBe(false);
  await ada.expectAccessible();
  await ada.screenshot("shoot-locked");

  await ada.button("Unlock").click();
  await ada.button("Retake").click();
  await ada.button("Cancel").click();
  expect((await lockAndFetch(ada, ben)).id).toBe(first.id);

  await ada.button("Unlock").click();
  const before = await probeOf(ada);
  await ada.button("Retake").click();
  await ada.page.getByRole("timer", { name: "Countdown" }).waitFor();
  await ada.screenshot("shoot-countdown");
  await ada.page.getByRole("radio", { name: "Take 1" }).click();
  expect((await probeOf(ada)).ticks).toBe(before.ticks + 4);
  expect(boothOf(ben).round).toBe(1);

  await ada.button("Again together").click();
  await expect
    .poll(async () => (await probeOf(ada)).frames.length)
    .toBe(before.frames.length + 2);
  expect(boothOf(ben).round).toBe(2);
  await ada.page.getByRole("radio", { name: "Take 1" }).click();
  expect((await lockAndFetch(ada, ben)).id).toBe(first.id);
});

test("a scheduled shot fires offline, and survives a reload", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    camera: "#00f",
    friendsReady: false,
  });
  await ada.page.getByRole("img", { name: "1 of 4 ready" }).waitFor();
  await Promise.all([ben, cleo, dev].map(getReady));
  await ada.page.getByRole("timer", { name: "Countdown" }).waitFor();
  await ada.setOffline(true);

  await ada.button("Lock cut").waitFor();
  await ada.sees("Reconnecting");
  for (const label of [
    "Lock cut",
    "Retake",
    "Choose from library",
    "Add voice tag",
  ]) {
    expect(await ada.button(label).isDisabled()).toBe(true);
  }
  expect(await probeOf(ada)).toMatchObject({
    frames: [expect.any(Number)],
  });

  await ada.setOffline(false);
  await ada.page.reload();
  const { bytes } = await lockAndFetch(ada, ben);
  expect((await quartersOf(bytes))[0]).toBe("blue");
  expect((await probeOf(ada)).frames).toEqual([]);
});

test("whoever comes back to a freed seat can lock the picture that they had", async () => {
  const { ada, ben, booth } = await adaInFullBooth(stage, { camera: "#0f0" });
  const first = await lockAndFetch(ada, ben);
  await ada.setOffline(true);
  await expect.poll(() => boothOf(ben).seats[0]?.awaySince).not.toBeNull();
  await stage.server.pass(AWAY_LIMIT_MS);
  await expect.poll(() => stage.server.mediaKeys()).toEqual([]);

  await ada.setOffline(false);
  await ada.sees(/your seat was freed/);
  await ada.page.goto(`/j/${booth.code}`);
  await ada.page.getByRole("radio", { name: "Take 1" }).click();
  expect((await lockAndFetch(ada, ben)).id).toBe(first.id);
});

test("a stalled seat can be freed, a guest removed and the booth left, and my locked cut is kept meanwhile", async () => {
  const { ada, ben, cleo, dev, booth } = await adaInFullBooth(stage, {
    viewport: "small",
  });
  const first = await lockAndFetch(ada, ben);
  await lockCut(ben);
  await ada.page.getByRole("img", { name: "2 of 4 locked" }).waitFor();
  expect(await ada.button("Free a seat").count()).toBe(0);

  await stage.server.pass(STALL_LIMIT_MS);
  await ada.page.reload();
  await ada.button("Free a seat").click();
  expect(await ada.button(/^Free Ben/).count()).toBe(0);
  await ada.screenshot("shoot-free");
  await ada.button(/^Free Dev's seat/).click();
  await ada.sees("Waiting 3/4");
  await ada.sees("Your cut is locked");
  await ada.screenshot("shoot-dock-locked");
  await expect.poll(() => dev.tracker.booth).toBeNull();

  const eve = await joinFromNode(stage, "Eve", booth.code);
  await getReady(eve);
  await expect.poll(() => boothOf(eve).round).toBe(2);
  await expect.poll(() => eve.shutter.state.phase).not.toBe("counting");
  await ada.button("Guests").click();
  await ada.button(/^Remove Cleo/).click();
  await ada.button("Remove").click();
  await ada.sees("Waiting 3/4");
  await expect.poll(() => cleo.tracker.booth).toBeNull();
  expect(boothOf(ben).seats[0]?.cut?.id).toBe(first.id);
  expect(await probeOf(ada)).toMatchObject({ frames: [], starts: 0 });

  await joinFromNode(stage, "Fay", boothOf(ben).code);
  await ada.button("Leave booth").click();
  await dialogButton(ada, "Leave booth").click();
  await expect
    .poll(() => boothOf(ben))
    .toMatchObject({ state: "waiting", hostId: ben.userId });
});
