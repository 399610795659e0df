import {
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  POSE_MS,
  STALL_LIMIT_MS,
} from "@booth/protocol";
import { expect, test } from "vitest";
import { BoothScript, FOUR } from "../../../test/boothScript";

const LEAD_MS = POSE_MS + COUNTDOWN_MS;
const afterRoundOne = () =>
  BoothScript.full()
    .ready(...FOUR)
    .pass(LEAD_MS);

test("a seat can be freed three minutes after the last shutter, and never in a round", () => {
  const s = afterRoundOne().lock("ben");
  const free = () =>
    s.act({ type: "freeStalled", userId: "ben", targetId: "ada" });
  s.pass(STALL_LIMIT_MS - 1);
  expect(free).toThrow("3 minutes");
  s.pass(1).lookAway("dev").ask("ada", "shootAgain");
  expect(free).toThrow("3 minutes");
  s.ready("dev").pass(LEAD_MS - 1);
  expect(free).toThrow("3 minutes");
  s.pass(STALL_LIMIT_MS);
  expect(free).toThrow("3 minutes");
  s.pass(1);
  expect(free().booth.state).toBe("waiting");
});

test("a later round waits for a camera as long as the first", () => {
  const s = afterRoundOne().pass(60_000).status("dev", { ready: false });
  s.ask("ada", "shootAgain").pass(CAMERA_WAIT_MS - 1);
  expect(s.view.shutterAt).toBeNull();
  expect(s.pass(1).view.shutterAt).toBe(s.now + LEAD_MS);
});

test.each(["sitOut", "unlock"])(
  "a seat that comes in by %s in the time to pose is waited for",
  (type) => {
    const s = afterRoundOne().lock("dev").status("dev", { ready: false });
    s.ask("ada", "shootAgain").pass(POSE_MS - 1);
    s.ask("dev", type, { sitsOut: false }).pass(CAMERA_WAIT_MS - 1);
    expect(s.view.shutterAt).toBeNull();
    expect(s.ready("dev").view.shutterAt).toBe(s.now + LEAD_MS);
  },
);
