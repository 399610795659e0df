import { expect, test } from "vitest";
import { FakePhone, pass, runOnFakeTime } from "../../../test/fakePhone";

runOnFakeTime();

async function probesIn(phone: FakePhone, ms: number) {
  phone.probesSent.length = 0;
  await pass(ms);
  return phone.probesSent.length;
}

test("the wall clock stands in until the first answer, and then counts for nothing", async () => {
  const phone = new FakePhone();
  expect(phone.clockErrorMs).toBe(phone.wallErrorMs);
  phone.setConnected(true);
  await pass(40);
  expect(phone.clockErrorMs).toBeLessThan(0.1);
});

test("probes keep to the budget", async () => {
  const phone = new FakePhone();
  expect(await probesIn(phone, 10_000)).toBe(0);
  phone.setConnected(true);
  await pass(60_000);
  expect(phone.probesSent).toHaveLength(30);

  phone.hear({ state: "waiting" });
  expect(await probesIn(phone, 60_000)).toBe(12);
  phone.hear({ state: "shooting" });
  expect(await probesIn(phone, 2000)).toBe(20);
  phone.hearShutterIn(4050);
  expect(await probesIn(phone, 60_000)).toBe(40);
  phone.hear({ state: "lab" });
  expect(await probesIn(phone, 60_000)).toBe(0);
});

test("a flurry of snapshots and reconnects sends no extra probes", async () => {
  const phone = await FakePhone.settled();
  phone.probesSent.length = 0;
  for (let step = 0; step < 100; step++) {
    phone.hear({ state: "shooting" });
    phone.setConnected(step % 2 === 0);
    await pass(10);
  }
  expect(phone.probesSent.length).toBeLessThanOrEqual(10);
});

test("after a reconnect the last estimate serves until new probes can beat it", async () => {
  const phone = await FakePhone.settled();
  phone.setConnected(false);
  await pass(1000);
  expect(phone.clockErrorMs).toBeLessThan(0.1);

  phone.upMs = 80;
  phone.setConnected(true);
  await pass(500);
  expect(phone.clockErrorMs).toBeLessThan(0.1);
  // Only the new, lopsided link's probes are left.
  await pass(2000);
  expect(phone.clockErrorMs).toBeCloseTo(30, 0);
});

test("an old estimate goes at once if a new probe contradicts it", async () => {
  const phone = await FakePhone.settled();
  phone.setConnected(false);
  phone.sleep(200);
  phone.setConnected(true);
  await pass(40);
  expect(phone.clockErrorMs).toBeLessThan(0.1);
});

test("a sleep is noticed, and the probe that spanned it is ignored", async () => {
  const phone = await FakePhone.settled();
  phone.hear({ state: "waiting" });
  await pass(3030);
  phone.clock.resync();
  await pass(30);
  phone.sleep(60_000);
  expect(phone.clock.isTrusted()).toBe(false);
  await pass(20);
  expect(phone.clock.isTrusted()).toBe(false);
  await pass(100);
  expect(phone.clock.isTrusted()).toBe(true);
  expect(phone.clockErrorMs).toBeLessThan(0.1);
});

test("unanswered probes have the link looked at, once", async () => {
  const phone = await FakePhone.settled();
  phone.isAnswered = false;
  phone.hear({ state: "shooting" });
  await pass(3900);
  expect(phone.realtime.wake).not.toHaveBeenCalled();
  await pass(3000);
  expect(phone.realtime.wake).toHaveBeenCalledOnce();
});
