import { COUNTDOWN_MS, PING_INTERVAL_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, fourPhones, lockCut, seat } from "./factories";
import type { Phone } from "./harness";
import { linkTo, useServer } from "./useServer";

// Pings are too rare here to be what notices a dead link.
const context = useServer({
  settings: { pingIntervalMs: 100 * PING_INTERVAL_MS },
});
const PATIENTLY = { timeout: 30_000 };

/** The server's time at each of the phone's shots. */
function shotsOf(phone: Phone): number[] {
  const shots: number[] = [];
  phone.shutter.fired.on(() => shots.push(context.server.clock.now()));
  return shots;
}

const countdownEnds = async (phones: Phone[], round: number) => {
  for (const phone of phones) {
    await expect
      .poll(() => [boothOf(phone).round, phone.shutter.state.phase], PATIENTLY)
      .toEqual([round, "idle"]);
  }
};

test("four phones a day behind the server fire once at its moment, and again together", async () => {
  const { server } = context;
  server.clock.skip(24 * 60 * 60 * 1000);
  const phones = await fourPhones(server);
  const [ada, ben] = phones;
  const shots = phones.map(shotsOf);
  for (const phone of phones) phone.status.set({ ready: true });
  const { id } = await seat(phones);
  await countdownEnds(phones, 1);

  const shutterAt = boothOf(ada).shutterAt ?? NaN;
  for (const [at, ...more] of shots) {
    expect(Math.abs(at - shutterAt)).toBeLessThan(COUNTDOWN_MS / 3);
    expect(more).toEqual([]);
  }
  const reported = async () =>
    (await server.app.deps.store.booths.find(id))?.seats.filter(
      ({ firedAt }) => firedAt !== null,
    );
  await expect.poll(reported).toHaveLength(4);

  await lockCut(ben);
  await ada.booths.shootAgain();
  await countdownEnds(phones, 2);
  expect(shots.map(({ length }) => length)).toEqual([2, 1, 2, 2]);
});

test("the device used last shoots, a lost network stops no shot, and a reload repeats none", async () => {
  const { server } = context;
  const phones = await fourPhones(server);
  const [ada, ben, cleo, dev] = phones;
  await seat([ada, ben, cleo]);
  const adasTablet = await server.phone(ada);
  const devices = [ada, adasTablet, ben, cleo, dev];
  const shots = devices.map(shotsOf);
  for (const device of devices) device.status.set({ ready: true });

  ben.realtime.on("shoot:start", () => ben.realtime.disconnect());
  await dev.booths.join({ code: boothOf(ada).code });
  await countdownEnds(devices, 1);
  expect(shots.map(({ length }) => length)).toEqual([0, 1, 1, 1, 1]);

  const reloaded = await server.phone(cleo);
  await expect.poll(() => reloaded.shutter.state).toEqual({ phase: "missed" });
});

test("an unanswered probe finds a silent link, and the new connection is ready again", async () => {
  const { server } = context;
  const link = await linkTo(server);
  const ada = await server.phone("Ada", link.url);
  const { id } = await seat([ada]);
  ada.status.set({ ready: true });
  const readiness = async () =>
    (await server.app.deps.store.booths.find(id))?.seats[0].connections.map(
      ({ ready }) => ready,
    );
  await expect.poll(readiness).toEqual([true]);

  link.silence();
  await expect.poll(readiness, PATIENTLY).toEqual([true, true]);
});
