import { AWAY_LIMIT_MS, invitePath, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  fourPhones,
  lockCut,
  seat,
} from "../apps/server/test/factories";
import { setStage } from "./support";
import { dialogButton, openBooth, shownCode } from "./support/booth";

const stage = setStage();

test("a freed seat is explained, and Rejoin shows while a seat is free", async () => {
  const { server } = stage;
  const phones = await fourPhones(server);
  const [ada, , , device] = phones;
  const { code } = await seat(phones);
  device.realtime.disconnect();
  const dev = await stage.openPhone({ user: device, viewport: "small" });
  await expect.poll(() => boothOf(ada).seats[3].awaySince).toBeNull();
  await dev.button("Leave booth").waitFor();
  await dev.setOffline(true);
  await expect.poll(() => boothOf(ada).seats[3].awaySince).not.toBeNull();
  await server.pass(AWAY_LIMIT_MS + 1000);
  await dev.setOffline(false);

  await dev.sees("You were away for over 90 seconds");
  await dev.button("Rejoin").waitFor();
  await dev.expectAccessible();
  await dev.screenshot("ending-rejoin");
  const eve = await server.phone("Eve");
  await eve.booths.join({ code });
  await dev.button("Rejoin").waitFor({ state: "detached" });
  await eve.booths.leave();
  await dev.button("Rejoin").click();
  await expect.poll(() => boothOf(ada).state).toBe("shooting");
});

test("Open it again seats the host, and offers a guest their seat", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  const path = invitePath(await openBooth(ada, "Private"));
  const ben = await stage.openPhone({ name: "Ben", path });
  await ben.sees("Waiting 2/4");
  await stage.server.pass(WAITING_LIMIT_MS);

  await ben.sees("didn't fill in 30 minutes");
  await ada.button("Open it again").click();
  await ben.sees("Ada opened the booth again.");
  await ben.screenshot("ending-offer");
  await ben.button("Take my seat").click();
  await ada.sees("Waiting 2/4");
  await ben.button("Back").click();
  await ben.sees("Back to your booth");
  expect(await ben.button("Dismiss").count()).toBe(0);
});

test("a stopped shoot says who left and who hosts, and a removal brings a new code", async () => {
  const phones = await fourPhones(stage.server);
  const [ada, device, cleo] = phones;
  const { code } = await seat(phones);
  await lockCut(device);
  device.realtime.disconnect();
  const ben = await stage.openPhone({ user: device, viewport: "small" });
  await ben.button("Unlock").waitFor();

  await ada.booths.leave();
  await ben.sees(
    "Ada left, so the shoot has stopped. You are the host now. Your picture is kept.",
  );
  await ben.screenshot("shoot-stopped");
  await ben.button("Close booth").click();
  await ben.sees("The locked cuts will be lost.");
  await dialogButton(ben, "Stay").click();

  await ben.button("Remove Dev").click();
  await ben.sees("the booth gets a new code");
  await dialogButton(ben, "Remove").click();
  await ben.sees("The booth has a new code");
  await ben.expectAccessible();
  await ben.screenshot("new-code");
  await expect.poll(() => shownCode(ben)).not.toBe(code);
  expect(boothOf(cleo).code).toBe(await shownCode(ben));
});

test("signing out while seated asks first, and gives up the seat", async () => {
  const ada = await stage.server.phone("Ada");
  const { code } = await seat([ada]);
  const ben = await stage.openPhone({ name: "Ben", path: invitePath(code) });
  await ben.sees("Waiting 2/4");
  await ben.button("Back").click();
  await ben.tab("Atelier").click();
  await ben.button("Sign out").click();
  await ben.sees("You also leave your booth.");
  expect(boothOf(ada).seats).toHaveLength(2);
  await dialogButton(ben, "Sign out").click();
  await ben.button("Sign in").waitFor();
  await expect.poll(() => boothOf(ada).seats).toHaveLength(1);
});
