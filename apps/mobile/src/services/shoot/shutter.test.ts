import type { Cut } from "@booth/protocol";
import { describe, expect, test } from "vitest";
import { FakePhone, pass, runOnFakeTime } from "../../../test/fakePhone";

runOnFakeTime();

const LOCKED = { cut: {} as Cut };

const storyOf = ({ states }: FakePhone) =>
  states.map((state) =>
    state.phase === "counting" ? state.digit : state.phase,
  );

function expectShotAt({ shots }: FakePhone, moment: number, kind = "shared") {
  expect(shots.map((shot) => shot.kind)).toEqual([kind]);
  expect(Math.abs(shots[0].at - moment)).toBeLessThanOrEqual(1);
}

function expectMissed(phone: FakePhone) {
  expect(phone.shots).toEqual([]);
  expect(phone.shutter.state).toEqual({ phase: "missed" });
}

describe("a shared countdown", () => {
  test("shows 3-2-1, fires at the server's moment and reports it", async () => {
    const phone = await FakePhone.settled();
    const moment = phone.hearShutterIn(3800);
    await pass(1900);
    expect(phone.shutter.state).toEqual({
      phase: "counting",
      kind: "shared",
      digit: 2,
    });
    await pass(10_000);

    expect(storyOf(phone)).toEqual([null, 3, 2, 1, "idle"]);
    expectShotAt(phone, moment);
    expect(phone.realtime.request.mock.calls).toEqual([
      [
        "shoot:fired",
        { boothId: "booth", round: 1, firedAt: expect.closeTo(moment, -0.5) },
      ],
    ]);
  });

  test.each([
    [1700, [2, 1, "idle"]],
    [600, [1, "idle"]],
  ])("heard %d ms before the moment joins in", async (ms, story) => {
    const phone = await FakePhone.settled();
    const moment = phone.hearShutterIn(ms);
    await pass(5000);
    expect(storyOf(phone)).toEqual(story);
    expectShotAt(phone, moment);
  });

  test.each([100, -100, -60_000])(
    "heard %d ms before the moment, as after a reload, does not fire",
    async (ms) => {
      const phone = await FakePhone.settled();
      phone.hearShutterIn(ms);
      await pass(5000);
      expectMissed(phone);
    },
  );

  test("heard before any probe is back waits for one, not for the wrong wall clock", async () => {
    const phone = new FakePhone();
    phone.setConnected(true);
    const moment = phone.hearShutterIn(3500);
    await pass(5000);
    expectShotAt(phone, moment);
  });

  test("re-aims as probes improve, even in the last second, and repeats no digit", async () => {
    const phone = new FakePhone();
    phone.upMs = 600;
    phone.setConnected(true);
    await pass(3000);
    const moment = phone.hearShutterIn(3800);
    await pass(2700);
    expect(phone.shutter.state).toMatchObject({ digit: 1 });
    phone.upMs = 20;
    await pass(5000);
    expect(storyOf(phone)).toEqual([null, 3, 2, 1, "idle"]);
    expectShotAt(phone, moment);
  });

  test("fires once, through three reconnects and repeated snapshots", async () => {
    const phone = await FakePhone.settled();
    const moment = phone.hearShutterIn(3800);
    for (let second = 0; second < 6; second++) {
      phone.setConnected(second % 2 === 1);
      phone.hear({});
      await pass(1000);
    }
    expect(storyOf(phone)).toEqual([null, 3, 2, 1, "idle"]);
    expectShotAt(phone, moment);
  });

  test("fires with the network lost", async () => {
    const phone = await FakePhone.settled();
    const moment = phone.hearShutterIn(3800);
    phone.setConnected(false);
    phone.realtime.request.mockRejectedValue(new Error("offline"));
    await pass(5000);
    expectShotAt(phone, moment);
  });

  test("stops when the booth returns to waiting, and runs again at the refill", async () => {
    const phone = await FakePhone.settled();
    phone.hearShutterIn(3800);
    await pass(3000);
    phone.hear({ state: "waiting", shutterAt: null });
    expect(phone.shutter.state).toEqual({ phase: "idle" });
    await pass(5000);

    const moment = phone.hearShutterIn(3800);
    await pass(5000);
    expectShotAt(phone, moment);
  });

  test("stops when the seat is gone", async () => {
    const phone = await FakePhone.settled();
    phone.hearShutterIn(3800);
    phone.tracker.end({ boothId: "booth", reason: "removed" });
    await pass(5000);
    expect(storyOf(phone)).toEqual([null, "idle"]);
    expect(phone.shots).toEqual([]);
  });

  test("is only watched by a locked seat, and by a device without the camera", async () => {
    const [locked, second] = [
      await FakePhone.settled(),
      await FakePhone.settled(),
    ];
    locked.hearShutterIn(3800, LOCKED);
    second.booths.holdsCamera = false;
    second.hearShutterIn(3800);
    await pass(5000);
    for (const phone of [locked, second]) {
      expect(phone.states[1]).toEqual({
        phase: "counting",
        kind: "watching",
        digit: 3,
      });
      expect(phone.shutter.state).toEqual({ phase: "idle" });
      expect(phone.shots).toEqual([]);
    }
  });
});

describe("a phone's own troubles", () => {
  test.each([-86_400_000, 86_400_000])(
    "a wall clock set by %d ms does not move the shutter",
    async (ms) => {
      const phone = await FakePhone.settled();
      const moment = phone.hearShutterIn(3800);
      await pass(2000);
      phone.wallErrorMs += ms;
      await pass(5000);
      expectShotAt(phone, moment);
    },
  );

  test("a short sleep does not move the shutter", async () => {
    const phone = await FakePhone.settled();
    const moment = phone.hearShutterIn(3800);
    await pass(1000);
    phone.sleep(1500);
    await pass(5000);
    expectShotAt(phone, moment);
  });

  test.each([true, false])(
    "sleeping through the moment misses it (connected: %s)",
    async (isConnected) => {
      const phone = await FakePhone.settled();
      phone.hearShutterIn(3800);
      await pass(2000);
      phone.setConnected(isConnected);
      phone.sleep(30_000);
      await pass(5000);
      expectMissed(phone);
    },
  );

  test("a timer that is a second late misses", async () => {
    const phone = await FakePhone.settled();
    phone.hearShutterIn(3800);
    await pass(3790);
    phone.throttle(1000);
    await pass(5000);
    expectMissed(phone);
  });

  test.each([3700, 9000])(
    "a phone that is out of view for %d ms misses",
    async (ms) => {
      const phone = await FakePhone.settled();
      phone.shutter.setInView(false);
      phone.hearShutterIn(3800);
      await pass(ms);
      phone.shutter.setInView(true);
      await pass(5000);
      expectMissed(phone);
    },
  );
});

describe("a private countdown", () => {
  test("follows a miss, runs once however often it is asked for, and is not reported", async () => {
    const phone = await FakePhone.settled();
    phone.hearShutterIn(-1000);
    const moment = phone.serverTime + 3000;
    phone.shutter.startOwn();
    await pass(1500);
    phone.shutter.startOwn();
    phone.hear({});
    await pass(5000);
    expect(storyOf(phone)).toEqual(["missed", 3, 2, 1, "idle"]);
    expectShotAt(phone, moment, "own");
    expect(phone.realtime.request).not.toHaveBeenCalled();
  });

  test.each([
    ["cancelling", (phone: FakePhone) => phone.shutter.cancelOwn()],
    ["locking", (phone: FakePhone) => phone.hear({}, LOCKED)],
  ])("is stopped by %s", async (_, stop) => {
    const phone = await FakePhone.settled();
    phone.hear({ state: "shooting" });
    phone.shutter.startOwn();
    stop(phone);
    await pass(5000);
    expect(storyOf(phone)).toEqual([3, "idle"]);
    expect(phone.shots).toEqual([]);
  });

  test("gives way to a shared one, which cannot be cancelled", async () => {
    const phone = await FakePhone.settled();
    phone.hear({ state: "shooting" });
    phone.shutter.startOwn();
    await pass(2000);
    const moment = phone.hearShutterIn(3800);
    phone.shutter.cancelOwn();
    await pass(5000);
    expectShotAt(phone, moment);
  });
});
