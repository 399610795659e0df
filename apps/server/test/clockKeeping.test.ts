import { AWAY_LIMIT_MS, COUNTDOWN_MS, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { systemClock } from "../src/adapters/clock";
import { ExpiryClock } from "../src/adapters/expiryClock";
import { FollowingClock } from "../src/adapters/followingClock";
import { InstanceService } from "../src/services/runtime/instanceService";
import { boothOf, getReady, seat, shootingBooth } from "./factories";
import { useServer } from "./useServer";

const HOUR = 60 * 60 * 1000;
const context = useServer();

test("a small error is crept away, and a large one waits to be jumped", async () => {
  let [local, ahead] = [0, 5000];
  const clock = new FollowingClock(() => Promise.resolve(local + ahead), {
    now: () => local,
  });
  await clock.jump();
  expect(clock.now()).toBeCloseTo(5000);

  ahead -= 20;
  for (let second = 0; second < 120; second += 1) {
    const before = clock.now();
    local += 1000;
    expect(await clock.creep()).toBe(true);
    expect(Math.abs(clock.now() - before - 1000)).toBeLessThan(0.25);
  }
  expect(clock.now()).toBeCloseTo(local + ahead, 1);

  ahead += HOUR;
  expect(await clock.creep()).toBe(false);
  expect(local + ahead - clock.now()).toBeGreaterThan(HOUR - 1);
});

test("a lone machine that slept takes the right date after the countdown, and holds the sleep against nobody", async () => {
  const { server } = context;
  const { deps, services } = server.app;
  const { phones, booth } = await shootingBooth(server);
  for (const phone of phones) await getReady(phone);
  const shutterAt = boothOf(phones[3]).shutterAt ?? 0;
  phones[3].realtime.disconnect();
  await expect.poll(() => boothOf(phones[0]).seats[3].awaySince).not.toBeNull();

  // The server's own job gives way to one whose clock this test holds still.
  await services.jobs.stop();
  let [local, slept] = [shutterAt - COUNTDOWN_MS, 0];
  const clock = new FollowingClock(() => Promise.resolve(local + slept), {
    now: () => local,
  });
  Object.assign(deps, {
    clock,
    settings: { ...deps.settings, databaseUrl: null },
  });
  const instance = new InstanceService(
    deps,
    services.changes,
    services.presence.instanceId,
  );

  slept = HOUR;
  await instance.beat(clock);
  expect(clock.now()).toBeLessThan(shutterAt);

  local = shutterAt + 1;
  await instance.beat(clock);
  expect(clock.now()).toBeCloseTo(local + HOUR, 0);
  const after = await services.changes.dispatch(booth.id, { type: "tick" });
  expect(after.seats).toHaveLength(4);
  expect(clock.now() - after.seats[3].lastHeardAt).toBeLessThan(AWAY_LIMIT_MS);
});

/** Gives the server a date that the test sets. Each `setDate` is followed by one beat. */
async function takeOverDate(server) {
  const { deps, services } = server.app;
  await services.jobs.stop();
  let error = 0;
  const follower = new FollowingClock(() =>
    Promise.resolve(systemClock.now() + error),
  );
  server.clock.now = () => follower.now();
  deps.settings.databaseUrl = null;
  const instance = new InstanceService(
    deps,
    services.changes,
    services.presence.instanceId,
  );
  await instance.beat(follower);
  return async function setDate(ms) {
    error = ms;
    await instance.beat(follower);
    await services.changes.dispatchAll(await deps.store.booths.occupiedIds(), {
      type: "tick",
    });
    await services.jobs.removeExpired();
    expect(Math.abs(follower.now() - Date.now() - ms)).toBeLessThan(1000);
  };
}

test("a clock that is set back after a shutter leaves nobody counting down, and is followed when it is put right", async () => {
  const { server } = context;
  server.skipsPoseTime = false;
  const { phones, booth } = await shootingBooth(server);
  for (const phone of phones) await getReady(phone);
  const setDate = await takeOverDate(server);
  const shutterAt = Math.floor(server.clock.now());
  await server.app.db.updateTable("booths").set({ shutterAt }).execute();

  await setDate(-2 * HOUR);
  for (const { shutter } of phones)
    await expect.poll(() => shutter.state.phase).toBe("missed");
  await setDate(0);
  const after = await server.app.deps.store.booths.find(booth.id);
  expect(after).toMatchObject({ state: "shooting", seats: { length: 4 } });
});

test("a spell at a date 100 days on ends no session and no booth", async () => {
  const { server } = context;
  const ada = await server.phone("Ada");
  await seat([ada]);
  const setDate = await takeOverDate(server);

  for (const error of [100 * 24 * HOUR, 0]) {
    await setDate(error);
    expect((await ada.accounts.me()).displayName).toBe("Ada");
    const { closesAt } = boothOf(await server.phone(ada));
    expect((closesAt - server.clock.now()) / WAITING_LIMIT_MS).toBeCloseTo(
      1,
      1,
    );
  }
});

test("a leap of the date is believed once it has lasted an hour", () => {
  let [elapsed, leap] = [0, 0];
  const clock = new ExpiryClock(
    { now: () => elapsed + leap },
    { now: () => elapsed },
  );
  leap = 2400 * HOUR;
  clock.noticeGap(0);
  elapsed = HOUR;
  expect(clock.now()).toBe(HOUR);
  elapsed += 1;
  expect(clock.now()).toBe(elapsed + leap);
});
