import {
  AWAY_LIMIT_MS,
  CAMERA_WAIT_MS,
  Refusal,
  SEAT_COUNT,
  STALL_LIMIT_MS,
  WAITING_LIMIT_MS,
} from "@booth/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import { BoothScript, FOUR } from "../../../test/boothScript";
import { nextDeadline } from "./deadlines";
import { reduce } from "./reduce";
import { isSeated, pictureOf, seatOf } from "./seats";

const PEOPLE = [...FOUR, "eve", "finn"];
const SPANS = [
  1,
  CAMERA_WAIT_MS,
  AWAY_LIMIT_MS,
  STALL_LIMIT_MS,
  WAITING_LIMIT_MS,
];

/** A move that is refused changes nothing, so the old seat stays. */
function arrive(scripts, target, name, sit) {
  const before = target.booth;
  sit();
  if (isSeated(before, name)) return;
  for (const other of scripts) if (other !== target) other.leave(name);
}

const MOVES = {
  open(scripts, _, { who, flag }) {
    for (const script of scripts) script.leave(who);
    scripts.unshift(new BoothScript(who, flag ? "lobby" : "private"));
  },
  join: (scripts, s, { who }) =>
    arrive(scripts, s, who, () =>
      seatOf(s.booth, who) ? s.resume(who) : s.join(who),
    ),
  leave: (_, s, { who }) => s.leave(who),
  drop: (_, s, { who, flag }) => s.drop(who, flag ? "phone" : "tablet"),
  comeBack: (_, s, { who, flag }) =>
    s.attend(who, flag ? "phone" : "tablet", flag),
  ready: (_, s, { who }) => s.ready(who),
  remove: (_, s, { whom }) => s.remove(s.booth.hostId, whom),
  free: (_, s, { who, whom }) =>
    s.act({ type: "freeStalled", userId: who, targetId: whom }),
  lock: (_, s, { who }) => s.lock(who),
  unlock: (_, s, { who }) => s.act({ type: "unlock", userId: who }),
  confirm: (_, s, { who }) => s.confirm(who),
  erase: (scripts, _, { who }) =>
    scripts.forEach((s) => s.act({ type: "erase", userId: who })),
  pass: (scripts, _, { ms }) => scripts.forEach((s) => s.pass(ms)),
};

// Weighted so that booths fill and reach Strip Lab often enough to be tested there.
const WEIGHTS = {
  join: 14,
  lock: 20,
  drop: 4,
  pass: 3,
  comeBack: 2,
  confirm: 2,
};
const step = fc.record({
  move: fc.oneof(
    ...Object.keys(MOVES).map((move) => ({
      arbitrary: fc.constant(move),
      weight: WEIGHTS[move] ?? 1,
    })),
  ),
  booth: fc.constantFrom(0, 0, 0, 0, 0, 1),
  who: fc.constantFrom(...PEOPLE),
  whom: fc.constantFrom(...PEOPLE),
  flag: fc.boolean(),
  ms: fc.constantFrom(...SPANS),
});

function check(holds, what) {
  if (!holds) throw new Error(`Broken: ${what}`);
}

function checkBooth(before, { booth, now }, { move, who }) {
  const { seats, state } = booth;
  check(seats.length <= SEAT_COUNT, "at most four seats");
  check(
    seats.every(
      ({ index }, n) =>
        index < SEAT_COUNT && index > (seats[n - 1]?.index ?? -1),
    ),
    "seats in order",
  );
  check(
    (state === "shooting") === (seats.length === SEAT_COUNT) ||
      !["waiting", "shooting"].includes(state),
    "shooting is full",
  );
  check(booth === before || booth.revision > before.revision, "revisions rise");
  check(
    !booth.listed || (booth.kind === "lobby" && state === "waiting"),
    "only waiting Lobby booths are listed",
  );

  if (state !== "closed") {
    const isEmpty = seats.every((seat) => seat.left);
    check(
      isEmpty ? seatOf(booth, booth.hostId) : isSeated(booth, booth.hostId),
      "an open booth has a host",
    );
  }

  if (state !== "closed" || booth.endReason === "archived") {
    for (const old of before.seats) {
      const seat = seatOf(booth, old.person.id);
      if (!old.cut || !seat || (move === "unlock" && who === old.person.id))
        continue;
      check(
        pictureOf(seat)?.id === old.cut.pictureId,
        "a remaining seat keeps its cut",
      );
    }
  }
  for (const { takes, person } of seats) {
    check(
      takes.every(({ id }) => id.startsWith(person.id)),
      "nobody inherits a take",
    );
  }

  for (const name of PEOPLE) {
    check(
      !isSeated(reduce(booth, { type: "leave", userId: name }, now), name),
      "everyone can leave",
    );
  }
  // Nothing happens by time alone that the stored deadline does not announce.
  const quietUntil = (nextDeadline(booth) ?? now + 10 * WAITING_LIMIT_MS) - 1;
  if (quietUntil >= now)
    check(
      reduce(booth, { type: "tick" }, quietUntil) === booth,
      "no early deadline",
    );
}

/** Whoever is left in Strip Lab can finish the strip alone. */
function checkLabCanFinish(script) {
  for (const { person } of script.booth.seats) {
    const s = Object.assign(new BoothScript("ada"), script).resume(person.id);
    for (const other of PEOPLE)
      if (other !== person.id) s.drop(other).drop(other, "tablet");
    check(
      s.pass(AWAY_LIMIT_MS).confirm(person.id).booth.endReason === "archived",
      "a roll can be finished",
    );
  }
}

// "One active seat for a user" spans booths, so test/crowd.test.ts checks it on the real server.
test("the booth's promises hold after any sequence of moves", () => {
  const reached = new Set();
  const property = fc.property(
    fc.array(step, { minLength: 60, maxLength: 120 }),
    (steps) => {
      const scripts = [new BoothScript("ada")];
      for (const each of steps) {
        const target = scripts[each.booth] ?? scripts[0];
        const watched = scripts.map((script) => [script.booth, script]);
        try {
          MOVES[each.move](scripts, target, each);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }

        for (const [before, script] of watched) {
          if (script.booth === before) continue;
          checkBooth(before, script, each);
          if (script.booth.state === "lab") checkLabCanFinish(script);
          reached.add(script.booth.endReason ?? script.booth.state);
        }
        if (scripts[0].booth.state === "closed")
          MOVES.open(scripts, target, each);
      }
    },
  );

  fc.assert(property, { seed: 4, numRuns: 200 });
  expect([...reached]).toEqual(
    expect.arrayContaining([
      "waiting",
      "shooting",
      "lab",
      "archived",
      "expired",
      "host_left",
    ]),
  );
});
