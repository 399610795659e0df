import { AWAY_LIMIT_MS, invitePath, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, seat } from "../apps/server/test/factories";
import { setStage } from "./support";
import {
  dialogButton,
  joinByCode,
  openBooth,
  seatNamed,
  setHidden,
  shownCode,
} from "./support/booth";

const stage = setStage();

const EXPIRED = "The booth closed because it didn't fill in 30 minutes.";

test("a host who is away in a chat app keeps the booth, and friends join meanwhile", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  const code = await openBooth(ada, "Lobby");
  const ben = await stage.openPhone({ name: "Ben" });
  await ben.button(/Ada.*1\/4/).waitFor();

  await setHidden(ada, true);
  ada.setUnreachable(true);
  await ada.sees("Reconnecting");
  const cleo = await stage.server.phone("Cleo");
  await cleo.booths.join({ code });
  await expect.poll(() => boothOf(cleo).seats[0].awaySince).not.toBeNull();
  await stage.server.pass(AWAY_LIMIT_MS + 1000);
  await ben.sees("No open booths");
  await joinByCode(ben, code);
  await seatNamed(ben, "Seat 1: Ada, host, away").waitFor();
  await ben.expectAccessible();

  ada.setUnreachable(false);
  await setHidden(ada, false);
  await ada.sees("Waiting 3/4");
  await seatNamed(ben, "Seat 1: Ada, host, here").waitFor();
  expect(await ada.page.getByText("Reconnecting").count()).toBe(0);
});

test("opening the app again returns to the booth as it is now, or says why it ended", async () => {
  const ada = await stage.server.phone("Ada");
  const { code } = await seat([ada]);
  const ben = await stage.openPhone({ name: "Ben", path: invitePath(code) });
  await ben.sees("Waiting 2/4");

  await ben.page.goto("about:blank");
  await (await stage.server.phone("Cleo")).booths.join({ code });
  await ben.page.goto("/");
  await ben.sees("Waiting 3/4");

  await ben.page.goto("about:blank");
  await ada.booths.leave();
  await ben.page.goto("/booth");
  await ben.sees("The host closed the booth.");
  await ben.page.reload();
  await ben.sees("The host closed the booth.");
  await ben.button("Dismiss").click();

  await ben.page.goto("/booth");
  await ben.sees("You're not in a booth");
});

test("one account on two devices is one seat, whose camera follows the device in use", async () => {
  const phone = await stage.openPhone({ name: "Ada" });
  const laptop = await stage.openPhone({
    user: phone.user,
    viewport: "desktop",
  });
  await laptop.sees("No open booths");
  const code = await openBooth(phone, "Private");
  expect(await shownCode(laptop)).toBe(code);

  const ben = await stage.server.phone("Ben");
  await ben.booths.join({ code });
  await laptop.sees("Waiting 2/4");
  const adasSeat = () => boothOf(ben).seats[0];
  const phoneId = adasSeat().cameraDeviceId;
  await setHidden(laptop, true);
  await setHidden(laptop, false);
  await expect.poll(() => adasSeat().cameraDeviceId).not.toBe(phoneId);

  await laptop.page.goto("about:blank");
  await expect.poll(() => adasSeat().cameraDeviceId).toBe(phoneId);
  expect(adasSeat().awaySince).toBeNull();
});

test("a guest whom the host removes is told and stays out, and closing tells the rest", async () => {
  const ada = await stage.openPhone({ name: "Ada", viewport: "small" });
  const code = await openBooth(ada, "Private");
  const ben = await stage.openPhone({ name: "Ben", path: invitePath(code) });
  await ben.sees("Waiting 2/4");
  expect(await ben.button(/^Remove/).count()).toBe(0);

  await ada.button("Remove Ben").click();
  await dialogButton(ada, "Remove").click();
  await ada.sees("Waiting 1/4");
  await ben.sees("The host removed you from the booth.");
  await joinByCode(ben, code);
  await ben.sees("The host removed you from this booth.");

  const cleo = await stage.server.phone("Cleo");
  await cleo.booths.join({ code: await shownCode(ada) });
  await ada.button("Close booth").click();
  await ada.sees("Leaving closes the booth for everyone in it");
  await dialogButton(ada, "Stay").click();
  await ada.button("Close booth").click();
  await dialogButton(ada, "Close booth").click();
  await ada.button("Open booth").waitFor();
  await expect.poll(() => cleo.tracker.booth).toBeNull();
});

test("the time left is the server's, and a dismissed end stays so however often the link drops", async () => {
  const ada = await stage.openPhone({ path: null });
  await ada.page.addInitScript(`{
    const now = Date.now;
    Date.now = () => now() + 3 * 60 * 60 * 1000;
  }`);
  await ada.page.goto("/");
  await openBooth(ada, "Private");
  await ada.sees(/^2[89]:\d\d left$/);
  await stage.server.pass(WAITING_LIMIT_MS - 4 * 60_000);
  await ada.sees(/^[23]:\d\d left$/);

  await stage.server.pass(4 * 60_000);
  const notice = ada.page.getByText(EXPIRED);
  await notice.waitFor();
  await ada.button("Dismiss").click();

  for (const name of ["Ben", "Cleo", "Dev"]) {
    await ada.setOffline(true);
    await ada.sees("You're offline.");
    await seat([await stage.server.phone(name)], "lobby");
    await ada.setOffline(false);
    await ada.sees(name);
    expect(await notice.count()).toBe(0);
  }
});
