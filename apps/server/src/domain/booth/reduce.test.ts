import {
  AWAY_LIMIT_MS,
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  POSE_MS,
  STALL_LIMIT_MS,
  WAITING_LIMIT_MS,
} from "@booth/protocol";
import { describe, expect, test } from "vitest";
import { BoothScript, FOUR } from "../../../test/boothScript";
import { spreadOf } from "./countdown";
import { MAX_TAKES } from "./cuts";
import { nextDeadline } from "./deadlines";
import { endingFor } from "./snapshot";

describe("waiting", () => {
  test("the fourth join starts the shoot, and a fifth is refused", () => {
    const s = new BoothScript("ada").join("ben", "cleo");
    expect(s.booth.state).toBe("waiting");
    expect(s.join("dev").booth.state).toBe("shooting");
    expect(() => s.join("eve")).toThrow("Booth full");
    expect(() => s.lock(...FOUR).join("eve")).toThrow("Booth full");
  });

  test("a newcomer takes the lowest free seat", () => {
    const s = new BoothScript("ada")
      .join("ben", "cleo")
      .leave("ben")
      .join("eve");
    expect(s.view.seats.map((seat) => [seat.index, seat.person.id])).toEqual([
      [0, "ada"],
      [1, "eve"],
      [2, "cleo"],
    ]);
  });

  test("a booth closes after 30 minutes of waiting", () => {
    const s = new BoothScript("ada").pass(WAITING_LIMIT_MS - 1);
    expect(s.booth.state).toBe("waiting");
    expect(s.pass(1).booth.endReason).toBe("expired");
    expect(() => s.join("ben")).toThrow("has ended");
  });

  test("the 30 minutes start again on a return to waiting", () => {
    const s = new BoothScript("ada").pass(WAITING_LIMIT_MS - 1000);
    s.join("ben", "cleo", "dev").pass(60_000).leave("dev");
    expect(s.view.closesAt).toBe(s.now + WAITING_LIMIT_MS);
  });

  test("the host's leaving closes the booth, but a dropped connection does not", () => {
    const s = new BoothScript("ada")
      .drop("ada")
      .pass(10 * 60_000)
      .join("ben");
    expect(s.seat("ada").awaySince).not.toBeNull();
    expect(s.booth).toMatchObject({ state: "waiting", hostId: "ada" });
    expect(s.leave("ada").booth.endReason).toBe("host_left");
  });

  test("the Lobby drops a booth whose host is long away, until they are back", () => {
    const s = new BoothScript("ada", "lobby")
      .drop("ada")
      .pass(AWAY_LIMIT_MS - 1);
    expect(s.booth.listed).toBe(true);
    expect(s.pass(1).booth.listed).toBe(false);
    expect(s.attend("ada").booth.listed).toBe(true);
  });

  test("only the host removes a guest, who cannot come back", () => {
    const s = BoothScript.full();
    expect(() => s.remove("ben", "cleo")).toThrow("Only the host");
    expect(s.remove("ada", "cleo").booth.state).toBe("waiting");
    expect(endingFor(s.booth, "cleo").reason).toBe("removed");
    expect(() => s.join("cleo")).toThrow("removed you");
    expect(() =>
      s.join("eve").lock("ada", "ben", "dev", "eve").remove("ada", "ben"),
    ).toThrow("moved on");
  });
});

describe("presence", () => {
  test("a seat is present while any connection is, and the last used holds the camera", () => {
    const s = new BoothScript("ada").attend("ada", "tablet", true);
    expect(s.seat("ada").cameraDeviceId).toBe("ada-tablet");
    expect(s.drop("ada", "tablet").seat("ada")).toMatchObject({
      awaySince: null,
      cameraDeviceId: "ada-phone",
    });
    s.attend("ada", "tablet", false);
    expect(s.seat("ada").cameraDeviceId).toBe("ada-phone");
  });

  test("a seat is away from the last sign of life, whichever drop is noticed first", () => {
    const s = new BoothScript("ada").attend("ada", "tablet");
    const silentSince = s.now;
    const closedAt = s.pass(5000).drop("ada", "tablet").now;
    s.pass(10_000).drop("ada", "phone", silentSince);
    expect(s.seat("ada").awaySince).toBe(closedAt);
  });

  test("an outage does not count towards the 90 s", () => {
    const s = BoothScript.full().drop("dev").pass(60_000);
    const since = s.now;
    s.now += 600_000;
    s.act({ type: "excuseOutage", since }).pass(29_999);
    expect(s.booth.state).toBe("shooting");
    expect(s.pass(1).booth.state).toBe("waiting");
  });
});

describe("the countdown", () => {
  test("starts once all four are ready, with time to pose", () => {
    const s = BoothScript.full().ready("ada", "ben", "cleo");
    expect(s.view.shutterAt).toBeNull();
    s.ready("dev");
    expect(s.view.shutterAt).toBe(s.now + POSE_MS + COUNTDOWN_MS);
    expect(
      s.ready("dev").drop("dev").attend("dev").ready("dev").booth.round,
    ).toBe(1);
  });

  test("waits 15 s for a camera", () => {
    const s = BoothScript.full()
      .ready("ada", "ben", "cleo")
      .pass(CAMERA_WAIT_MS - 1);
    expect(s.view.shutterAt).toBeNull();
    expect(s.pass(1).booth.round).toBe(1);
  });

  test("waits 90 s from the fill for a seat that was already away", () => {
    const s = new BoothScript("ada").drop("ada").pass(300_000);
    s.join("ben", "cleo", "dev")
      .ready("ben", "cleo", "dev")
      .pass(AWAY_LIMIT_MS - 1);
    expect(s.view).toMatchObject({ state: "shooting", shutterAt: null });
    expect(s.pass(1).booth).toMatchObject({ state: "waiting", hostId: "ben" });
    expect(endingFor(s.booth, "ada").reason).toBe("away");
  });

  test("gives a seat that comes back its own 15 s", () => {
    const s = BoothScript.full().ready("ada", "ben", "cleo").drop("dev");
    s.pass(80_000).attend("dev");
    expect(nextDeadline(s.booth)).toBe(s.now + CAMERA_WAIT_MS);
  });

  test("survives a lost connection, but not a lost seat", () => {
    const s = BoothScript.full().ready(...FOUR);
    const { shutterAt } = s.view;
    expect(s.drop("ben").view.shutterAt).toBe(shutterAt);
    expect(s.leave("cleo").view.shutterAt).toBeNull();
  });

  test("runs again for anyone, once however often asked", () => {
    const s = BoothScript.full().ready(...FOUR);
    const again = (userId) => s.act({ type: "shootAgain", userId, round: 1 });
    expect(again("ada").booth.round).toBe(1);
    s.pass(10_000);
    again("ben").pass(10_000);
    expect(again("ada").booth.round).toBe(2);
  });

  test("yields the spread once every seat has fired or locked", () => {
    const s = BoothScript.full().ready(...FOUR);
    const fire = (userId, firedAt) =>
      s.act({ type: "fired", userId, round: 1, firedAt });
    fire("ada", 1002);
    fire("ben", 1000);
    fire("cleo", 1007);
    expect(spreadOf(s.booth)).toBeNull();
    expect(spreadOf(s.lock("dev").booth)).toBe(7);
  });
});

describe("cuts", () => {
  test("a take shows to nobody until it is locked, and locking drops the others", () => {
    const s = BoothScript.full()
      .upload("ben", "later")
      .upload("ben", "earlier");
    expect(JSON.stringify(s.view)).not.toMatch(/later|earlier/);
    s.lockTake("ben", "later");
    expect(s.seat("ben").cut.id).toBe("later");
    expect(s.booth.seats[1].takes.map(({ id }) => id)).toEqual(["later"]);
    expect(() => s.upload("ben", "earlier")).toThrow("locked");
  });

  test("a seat keeps only its latest takes", () => {
    const s = BoothScript.full();
    for (let n = 0; n <= MAX_TAKES; n += 1) s.upload("ben", `take${n}`);
    expect(() => s.lockTake("ben", "take0")).toThrow("has not arrived");
    expect(s.lockTake("ben", "take1").seat("ben").cut.id).toBe("take1");
  });

  test("a freed seat's cut goes, the others stay, and only the newcomer is awaited", () => {
    const s = BoothScript.full()
      .ready(...FOUR)
      .lock("ada", "ben", "cleo");
    s.drop("ben").pass(AWAY_LIMIT_MS).join("eve");
    expect(s.view.seats.map((seat) => seat.cut !== null)).toEqual([
      true,
      false,
      true,
      false,
    ]);
    expect(s.booth.seats[1].takes).toEqual([]);
    expect(s.drop("ada").ready("eve").booth.round).toBe(2);
  });

  test("a cut can be unlocked and redone until Strip Lab", () => {
    const s = BoothScript.full()
      .lock("ada")
      .act({ type: "unlock", userId: "ada" });
    expect(s.seat("ada").cut).toBeNull();
    expect(s.lock(...FOUR).booth.state).toBe("lab");
    expect(() => s.act({ type: "unlock", userId: "ada" })).toThrow("moved on");
  });

  test("after 3 minutes a locked seat can free an unlocked one", () => {
    const s = BoothScript.full()
      .ready(...FOUR)
      .lock("ben", "cleo")
      .pass(POSE_MS + COUNTDOWN_MS + STALL_LIMIT_MS - 1);
    const free = (userId, targetId) =>
      s.act({ type: "freeStalled", userId, targetId });
    expect(() => free("ben", "ada")).toThrow("3 minutes");
    s.pass(1);
    expect(() => free("dev", "ada")).toThrow("Lock your own");
    expect(() => free("ben", "cleo")).toThrow("locked");
    expect(free("ben", "ada").booth).toMatchObject({
      state: "waiting",
      hostId: "ben",
    });
    expect(s.join("ada").booth.state).toBe("shooting");
  });

  test("the host's role goes to the longest seated, not the lowest seat", () => {
    const s = new BoothScript("ada")
      .join("ben", "cleo")
      .leave("ben")
      .pass(1)
      .join("eve", "dev");
    expect(s.leave("ada").booth.hostId).toBe("cleo");
  });

  test("a booth that everyone has dropped out of closes", () => {
    const s = BoothScript.full();
    for (const name of FOUR) s.drop(name);
    expect(s.pass(AWAY_LIMIT_MS).booth.endReason).toBe("emptied");
  });
});

describe("Strip Lab", () => {
  const lab = () => BoothScript.full().lock(...FOUR);

  test("starts private, and asks the host again if the choice changed", () => {
    const s = lab();
    expect(s.booth.visibilityDraft).toBe("private");
    s.act({ type: "choose", userId: "dev", visibility: "shown" });
    expect(() => s.confirm("ben", "shown")).toThrow("Only the host");
    expect(() => s.confirm("ada", "private")).toThrow("choice changed");
    expect(s.confirm("ada", "shown").booth).toMatchObject({
      state: "closed",
      endReason: "archived",
    });
  });

  test("takes only the host's own stickers", () => {
    const s = lab();
    const decorate = (userId, ownedStickers) =>
      s.act({
        type: "decorate",
        userId,
        stickers: ["heart", null, null],
        ownedStickers,
      });
    expect(() => decorate("ben", ["heart"])).toThrow("Only the host");
    expect(() => decorate("ada", ["star"])).toThrow("don't own");
    expect(decorate("ada", ["heart"]).booth.stickers).toEqual([
      "heart",
      null,
      null,
    ]);
  });

  test("an away host hands over to the longest-seated member who is present", () => {
    const s = lab()
      .drop("ada")
      .drop("ben")
      .pass(AWAY_LIMIT_MS - 1);
    expect(s.booth.hostId).toBe("ada");
    expect(s.pass(1).booth.hostId).toBe("cleo");
  });

  test("a roll that all have stepped out of waits for whoever returns", () => {
    const s = lab()
      .leave(...FOUR)
      .pass(365 * 24 * 3600_000);
    expect(s.view.seats.every((seat) => seat.cut)).toBe(true);
    expect(s.resume("cleo").confirm("cleo", "private").booth.endReason).toBe(
      "archived",
    );
  });

  test.each([
    ["Pacific/Auckland", "2027-01-02"],
    ["America/Los_Angeles", "2027-01-01"],
    ["Not/AZone", "2027-01-01"],
  ])("the date is the host's: %s", (timeZone, shotOn) => {
    const s = new BoothScript("ada", "private", timeZone).join(
      "ben",
      "cleo",
      "dev",
    );
    expect(s.lock(...FOUR).booth.shotOn).toBe(shotOn);
  });

  test("an erased member leaves the friends their roll", () => {
    const s = lab().act({ type: "erase", userId: "ada" });
    expect(s.view.seats.map((seat) => seat.index)).toEqual([1, 2, 3]);
    expect(s.confirm("ben", "private").booth.endReason).toBe("archived");
  });
});
