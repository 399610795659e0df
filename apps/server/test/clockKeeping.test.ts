import { AWAY_LIMIT_MS, COUNTDOWN_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { FollowingClock } from "../src/adapters/followingClock";
import { InstanceService } from "../src/services/runtime/instanceService";
import { boothOf, getReady, shootingBooth } from "./factories";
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
