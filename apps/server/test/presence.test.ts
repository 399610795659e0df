import { AWAY_LIMIT_MS, WAITING_LIMIT_MS } from "@booth/protocol";
import { describe, expect, test } from "vitest";
import {
  boothOf,
  fourPhones,
  getReady,
  lockCut,
  seat,
  shootingBooth,
} from "./factories";
import { reconnect } from "./harness";
import { linkTo, useServer } from "./useServer";

const seatOf = (viewer, person) =>
  boothOf(viewer).seats.find((each) => each.person.id === person.userId);
const untilAway = (viewer, person) =>
  expect.poll(() => seatOf(viewer, person).awaySince).not.toBeNull();
const untilHere = (viewer, person) =>
  expect.poll(() => seatOf(viewer, person).awaySince).toBeNull();
const stored = (server, booth) => server.app.deps.store.booths.find(booth.id);

describe("connections", () => {
  const t = useServer();

  test("a host who drops keeps the booth, and returns to it as it is now", async () => {
    const [ada, ben] = await fourPhones(t.server);
    const { code } = await seat([ada]);
    ada.realtime.disconnect();
    await ben.booths.join({ code });
    await untilAway(ben, ada);
    await t.server.pass(5 * 60_000);

    const reopened = await t.server.phone(ada);
    expect(boothOf(reopened)).toMatchObject({
      code,
      hostId: ada.userId,
      seats: [{}, {}],
    });
    await untilHere(ben, ada);
  });

  test("someone who was away when the booth ended is told why, once", async () => {
    const [ada, ben] = await fourPhones(t.server);
    const { id } = await seat([ada, ben]);
    const endings = [];
    ben.tracker.ended.on((ending) => endings.push(ending));
    ben.realtime.disconnect();
    await t.server.pass(WAITING_LIMIT_MS);

    for (let n = 0; n < 3; n += 1) {
      await reconnect(ben);
      ben.realtime.disconnect();
    }
    expect(endings).toEqual([{ boothId: id, reason: "expired" }]);
    await expect.poll(() => ada.tracker.booth).toBeNull();
  });

  test("90 s away from a shoot frees the seat and keeps the others' cuts", async () => {
    const { phones, booth } = await shootingBooth(t.server);
    const [ada, ben] = phones;
    const left = [];
    ben.realtime.on("seat:left", ({ userId, reason }) =>
      left.push([userId, reason]),
    );
    await lockCut(ben);
    ada.realtime.disconnect();
    await untilAway(ben, ada);

    await t.server.pass(AWAY_LIMIT_MS);
    await expect.poll(() => left).toEqual([[ada.userId, "away"]]);
    expect(boothOf(ben)).toMatchObject({
      state: "waiting",
      hostId: ben.userId,
    });
    expect(seatOf(ben, ben).cut).not.toBeNull();

    const ending = new Promise((resolve) => ada.tracker.ended.on(resolve));
    await reconnect(ada);
    expect(await ending).toEqual({ boothId: booth.id, reason: "away" });
  });

  test("two devices are one seat, and the one used last holds the camera", async () => {
    const [ada, ben] = await fourPhones(t.server);
    await seat([ada, ben]);
    const tablet = await t.server.phone(ben);
    await expect.poll(() => ben.booths.holdsCamera).toBe(false);
    await ben.booths.takeCamera();
    await expect.poll(() => tablet.booths.holdsCamera).toBe(false);

    ben.realtime.disconnect();
    await expect.poll(() => tablet.booths.holdsCamera).toBe(true);
    expect(seatOf(tablet, ben).awaySince).toBeNull();
    expect(boothOf(tablet).seats).toHaveLength(2);
  });

  test("a device that was idle when its owner sat down counts as present", async () => {
    const [ada, ben] = await fourPhones(t.server);
    const tablet = await t.server.phone(ben);
    const booth = await seat([ada, ben]);
    await expect
      .poll(
        async () => (await stored(t.server, booth)).seats[1].connections.length,
      )
      .toBe(2);
    expect([ben, tablet].map(({ booths }) => booths.holdsCamera)).toEqual([
      true,
      false,
    ]);
  });

  test("a ghost connection's late death does not mark its successor away", async () => {
    const link = await linkTo(t.server);
    const ada = await t.server.phone("Ada", link.url);
    const booth = await seat([ada]);
    const connections = async () =>
      (await stored(t.server, booth)).seats[0].connections.length;

    link.silence();
    const successor = await t.server.phone(ada);
    expect(await connections()).toBe(2);
    ada.realtime.disconnect();
    link.cut();
    await expect.poll(connections).toBe(1);
    expect((await getReady(successor)).seats[0].awaySince).toBeNull();
  });
});

describe("silence", () => {
  const t = useServer({
    settings: { pingIntervalMs: 200, pingTimeoutMs: 1500 },
  });

  test("a silent connection is away from when it was last heard, and the app notices", async () => {
    const [ada, ben, cleo] = await fourPhones(t.server);
    const link = await linkTo(t.server);
    const dev = await t.server.phone("Dev", link.url);
    await seat([ada, ben, cleo, dev]);
    await expect.poll(() => boothOf(ada).state).toBe("shooting");

    link.setDown(true);
    link.silence();
    const silentAt = t.server.clock.now();
    await untilAway(ada, dev);
    expect(seatOf(ada, dev).awaySince).toBeLessThan(silentAt + 500);
    await expect.poll(() => dev.realtime.isConnected).toBe(false);

    link.setDown(false);
    await dev.realtime.wake();
    await untilHere(ada, dev);
  });
});

describe("a restart", () => {
  const t = useServer();

  test("keeps seats and cuts, and its outage does not count towards the 90 s", async () => {
    const { phones, booth } = await shootingBooth(t.server);
    const [ada, ben, cleo, dev] = phones;
    const { picture } = (await lockCut(ben)).seats[1].cut;
    dev.realtime.disconnect();
    await untilAway(ada, dev);
    await t.server.pass(30_000);

    for (const phone of phones) phone.realtime.disconnect();
    await expect
      .poll(async () =>
        (await stored(t.server, booth)).seats.flatMap(
          (each) => each.connections,
        ),
      )
      .toEqual([]);
    await t.server.restart(10 * 60_000);
    await Promise.all([ada, ben, cleo].map(reconnect));
    await t.server.pass(30_000);
    expect((await stored(t.server, booth)).seats).toHaveLength(4);
    expect((await ada.http.download(picture)).length).toBeGreaterThan(0);

    await t.server.pass(30_000);
    await expect.poll(() => boothOf(ada).seats.length).toBe(3);
  });

  test("is ridden out by open apps, and marks the others away", async () => {
    const [ada, ben] = await fourPhones(t.server);
    await seat([ada]);
    const link = await linkTo(t.server);
    const unlucky = await t.server.phone(ben, link.url);
    await unlucky.booths.join({ code: boothOf(ada).code });
    ben.realtime.disconnect();

    link.setDown(true);
    await t.server.restart();
    await untilAway(ada, ben);
    await untilHere(ada, ada);
  });

  test("keeps the 30-minute deadline", async () => {
    const [ada] = await fourPhones(t.server);
    await seat([ada]);
    const ending = new Promise((resolve) => ada.tracker.ended.on(resolve));
    await t.server.restart(WAITING_LIMIT_MS);
    expect(await ending).toMatchObject({ reason: "expired" });
  });
});
