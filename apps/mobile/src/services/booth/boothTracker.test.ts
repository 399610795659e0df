import { expect, test } from "vitest";
import { BoothTracker } from "./boothTracker";
import { Credentials } from "../transport/credentials";

function track() {
  const credentials = new Credentials();
  credentials.set({ token: "token", userId: "me" });
  const tracker = new BoothTracker(credentials);
  const shown = [];
  tracker.changed.on((booth) =>
    shown.push(booth && `${booth.id}${booth.revision}`),
  );
  tracker.ended.on(({ reason }) => shown.push(reason));
  return { tracker, shown };
}

const seated = (id, revision, joinedAt = 0) => ({
  id,
  revision,
  endReason: null,
  seats: [{ person: { id: "me" }, joinedAt, left: false }],
});
const withoutMe = (id, revision) => ({
  id,
  revision,
  endReason: null,
  seats: [],
});

test("a late or repeated snapshot never moves the booth backwards", () => {
  const { tracker, shown } = track();
  for (const revision of [1, 3, 2, 3, 4]) tracker.accept(seated("a", revision));
  expect(shown).toEqual(["a1", "a3", "a4"]);
});

test("a late snapshot does not bring back a seat that has ended", () => {
  const { tracker, shown } = track();
  tracker.accept(seated("a", 1));
  tracker.accept(withoutMe("a", 3), "removed");
  tracker.accept(withoutMe("a", 3), "removed");
  tracker.accept(seated("a", 2));
  expect(shown).toEqual(["a1", null, "removed"]);
});

test("news of the booth that I moved out of does not disturb the new one", () => {
  const { tracker, shown } = track();
  tracker.accept(seated("a", 1, 100));
  tracker.accept(seated("b", 1, 200));
  tracker.accept(seated("a", 2, 100));
  tracker.accept(withoutMe("a", 3));
  expect(shown).toEqual(["a1", "b1"]);
});
