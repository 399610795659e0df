import {
  ATTENTION_WAIT_MS,
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  HOLD_LIMIT_MS,
  POSE_MS,
} from "@booth/protocol";
import { describe, expect, test } from "vitest";
import { BoothScript, FOUR } from "../../../test/boothScript";

const LEAD_MS = POSE_MS + COUNTDOWN_MS;

const posing = () => BoothScript.full().ready(...FOUR);
const withoutDev = () =>
  BoothScript.full().lookAway("dev").ready("ada", "ben", "cleo");
const leadOf = ({ view, now }) => view.shutterAt && view.shutterAt - now;

describe("whoever is not looking", () => {
  test("is waited for 90 s, and the others are told why", () => {
    const s = withoutDev();
    expect(s.seat("dev")).toMatchObject({
      ready: false,
      attention: "other_app",
    });
    expect(s.view.waitsUntil).toBe(s.now + ATTENTION_WAIT_MS);
    expect(leadOf(s.pass(ATTENTION_WAIT_MS - 1))).toBeNull();
    expect(leadOf(s.pass(1))).toBe(LEAD_MS);
    expect(s.view.waitsUntil).toBeNull();
  });

  test("is not ready, whatever their camera says", () => {
    const s = BoothScript.full().status("dev", { attention: "other_screen" });
    expect(leadOf(s.ready("ada", "ben", "cleo"))).toBeNull();
  });

  test("gets time for the camera on coming back, also on a new connection", () => {
    const back = withoutDev().pass(60_000).status("dev", { ready: false });
    const moved = withoutDev().pass(60_000).attend("dev", "tablet", true);
    for (const s of [back, moved]) {
      expect(leadOf(s.pass(CAMERA_WAIT_MS - 1))).toBeNull();
      expect(leadOf(s.pass(1))).toBe(LEAD_MS);
    }
  });

  test("stops the time to pose, but not the 3-2-1", () => {
    expect(leadOf(posing().pass(1000).lookAway("dev"))).toBeNull();
    expect(leadOf(posing().pass(6000).lookAway("dev"))).toBe(1000);
  });

  test("is left out by Start now from anyone who is ready, for the whole round", () => {
    const s = withoutDev();
    expect(() => s.ask("dev", "startNow")).toThrow("your own camera");
    expect(leadOf(s.ask("cleo", "startNow"))).toBe(LEAD_MS);
    expect(leadOf(s.lookAway("dev", "other_screen"))).toBe(LEAD_MS);
    expect(leadOf(s.ask("ben", "hold").ask("ben", "release"))).toBe(LEAD_MS);

    expect(leadOf(s.pass(LEAD_MS).ask("ben", "shootAgain"))).toBeNull();
    expect(leadOf(s.drop("dev").ask("ben", "startNow"))).toBe(LEAD_MS);
  });
});

describe("Wait", () => {
  test("holds the booth until each who pressed it is Ready, whoever presses Start now", () => {
    const s = posing().pass(3000).ask("ben", "hold").ask("cleo", "hold");
    expect(leadOf(s.ask("ada", "startNow").ask("ben", "release"))).toBeNull();
    expect(leadOf(s.ask("cleo", "release"))).toBe(LEAD_MS);
    expect(s.booth.round).toBe(2);
  });

  test("lasts 30 s at most, twice a round", () => {
    const s = posing();
    for (const holdsLeft of [1, 0]) {
      s.ask("ben", "hold").ask("ben", "hold");
      expect(s.seat("ben").holdsLeft).toBe(holdsLeft);
      expect(leadOf(s.pass(HOLD_LIMIT_MS - 1))).toBeNull();
      expect(leadOf(s.pass(1))).toBe(LEAD_MS);
    }
    expect(() => s.ask("ben", "hold")).toThrow("can't hold");
    s.pass(LEAD_MS).ask("ada", "shootAgain");
    expect(leadOf(s.ask("ben", "hold"))).toBeNull();
  });

  test("is too late in the 3-2-1, and a repeat after Ready holds nothing", () => {
    expect(() => posing().pass(6000).ask("ben", "hold")).toThrow("already");
    const s = posing().ask("ben", "hold").ask("ben", "release");
    expect(leadOf(s.ask("ben", "hold", { round: 1 }))).toBe(LEAD_MS);
  });
});

describe("another round", () => {
  test("does not wait for a seat that sits out or has locked, until it joins in", () => {
    const s = posing().pass(LEAD_MS).lock("ada").lookAway("ada");
    s.lookAway("dev", "recording").ask("ben", "shootAgain");
    expect(leadOf(s)).toBeNull();
    expect(leadOf(s.ask("dev", "sitOut", { sitsOut: true }))).toBe(LEAD_MS);

    s.ask("ada", "sitOut", { sitsOut: false });
    expect(s.seat("ada")).toMatchObject({ cut: null, sitsOut: false });
    expect(leadOf(s)).toBeNull();
    s.ready("ada").pass(LEAD_MS).ask("ben", "shootAgain");
    expect(s.seat("dev").sitsOut).toBe(false);
  });
});

test("the pose card is the host's to choose, in a Lobby booth too", () => {
  const s = new BoothScript("ada", "lobby").join("ben");
  const choose = (name, poseId) => s.ask(name, "choosePose", { poseId });
  expect(() => choose("ben", "jump")).toThrow("Only the host");
  expect(choose("ada", "heart").join("cleo", "dev").view.poseId).toBe("heart");
  expect(choose("ada", null).view.poseId).toBeNull();
});
