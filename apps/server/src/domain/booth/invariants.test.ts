import {
  ATTENTION_WAIT_MS,
  AWAY_LIMIT_MS,
  CAMERA_WAIT_MS,
  COUNTDOWN_MS,
  HOLD_LIMIT_MS,
  HOLDS_A_ROUND,
  isGathering,
  POSE_MS,
  Refusal,
  SEAT_COUNT,
  STALL_LIMIT_MS,
  WAITING_LIMIT_MS,
} from "@booth/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import { BoothScript, FOUR } from "../../../test/boothScript";
import { nextDeadline } from "./deadlines";
import { timesOf } from "./phase";
import { reduce } from "./reduce";
import { isSeated, pictureOf, seatOf } from "./seats";

const PEOPLE = [...FOUR, "eve", "finn"];
const SPANS = [
  1,
  POSE_MS + COUNTDOWN_MS,
  HOLD_LIMIT_MS,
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
  allReady: (_, s) => s.ready(...s.booth.seats.map(({ person }) => person.id)),
  lookAway: (_, s, { who, flag }) =>
    s.lookAway(who, flag ? "other_app" : "recording"),
  hold: (_, s, { who }) => s.ask(who, "hold"),
  release: (_, s, { who }) => s.ask(who, "release"),
  startNow: (_, s, { who }) => s.ask(who, "startNow"),
  shootAgain: (_, s, { who }) => s.ask(who, "shootAgain"),
  sitOut: (_, s, { who }) => s.ask(who, "sitOut", { sitsOut: true }),
  joinIn: (_, s, { who }) => s.ask(who, "sitOut", { sitsOut: false }),
  remove: (_, s, { whom }) => s.remove(s.booth.hostId, whom),
  practise: (_, s, { flag }) =>
    s.act({ type: "seatPracticeGuests", count: flag ? 1 : 3 }),
  removePracticeGuest: (_, s) =>
    s.remove(s.booth.hostId, s.booth.practiceGuests[0]?.id ?? "nobody"),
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
  pass: 5,
  allReady: 2,
  lookAway: 3,
  hold: 3,
  shootAgain: 2,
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

const UNLOCKS = ["unlock", "joinIn"];

function check(holds, what) {
  if (!holds) throw new Error(`Broken: ${what}`);
}

function checkBooth(before, { booth, view, now }, { move, who }) {
  const { seats, state } = booth;
  check(view.seats.length <= SEAT_COUNT, "at most four seats");
  check(
    view.seats.every(
      ({ index }, n) =>
        index < SEAT_COUNT && index > (view.seats[n - 1]?.index ?? -1),
    ),
    "seats in order",
  );
  check(
    (state === "shooting") === (view.seats.length === SEAT_COUNT) ||
      !["waiting", "shooting"].includes(state),
    "shooting is full",
  );
  check(
    state !== "shooting" || view.seats.some((seat) => !seat.cut),
    "four locked cuts open Strip Lab",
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
      if (
        !old.cut ||
        !seat ||
        (UNLOCKS.includes(move) && who === old.person.id)
      )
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

const copyOf = (script) => Object.assign(new BoothScript("ada"), script);

/** Lets time pass until the round has its moment or the shoot stops, while `meddle` does its worst. */
function waitOut(s, meddle = () => {}) {
  const since = s.now;
  for (meddle(); isGathering(timesOf(s.booth)); meddle()) {
    const deadline = nextDeadline(s.booth);
    check(deadline !== null, "every wait has an end");
    s.pass(Math.max(0, deadline - s.now));
  }
  return s.now - since;
}

/** Nobody can be kept waiting for a round, nor kept in one. */
function checkRoundEnds(script) {
  const names = script.booth.seats.map(({ person }) => person.id);
  check(
    waitOut(copyOf(script)) <= ATTENTION_WAIT_MS + CAMERA_WAIT_MS,
    "a round starts or stops by itself",
  );

  for (const name of names) {
    const held = copyOf(script);
    const holdUp = () => attempt(() => held.ask(name, "hold").lookAway(name));
    check(
      waitOut(held, holdUp) <=
        ATTENTION_WAIT_MS + CAMERA_WAIT_MS + HOLDS_A_ROUND * HOLD_LIMIT_MS,
      "one person cannot hold a round for ever",
    );

    const ready = copyOf(script).attend(name, "phone", true).ready(name);
    check(
      waitOut(ready.ask(name, "startNow")) <= HOLD_LIMIT_MS,
      "whoever is ready can start the round",
    );
    const out = copyOf(script).ask(name, "sitOut", { sitsOut: true });
    check(
      out.seat(name).cut || out.lock(name).seat(name).cut,
      "whoever sits out can lock",
    );
  }
}

function attempt(move) {
  try {
    move();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Whoever is left in Strip Lab can finish the strip alone. */
function checkLabCanFinish(script) {
  for (const { person } of script.booth.seats) {
    const s = copyOf(script).resume(person.id);
    for (const other of PEOPLE)
      if (other !== person.id) s.drop(other).drop(other, "tablet");
    check(
      s.pass(AWAY_LIMIT_MS).confirm(person.id).booth.endReason === "archived",
      "a roll can be finished",
    );
  }
}

function* waitsOf({ booth, view }) {
  if (!isGathering(view)) return;
  if (booth.round > 0) yield "again";
  if (view.seats.some((seat) => seat.heldUntil !== null)) yield "held";
  if (view.seats.some((seat) => seat.attention !== "booth")) yield "looking";
}

// "One active seat for a user" spans booths, so test/crowd.test.ts checks it on the real server.
test("the booth's promises hold after any sequence of moves", () => {
  const reached = new Set();
  const reachedWaits = new Set();
  const property = fc.property(
    fc.array(step, { minLength: 60, maxLength: 120 }),
    (steps) => {
      const scripts = [new BoothScript("ada")];
      for (const each of steps) {
        const target = scripts[each.booth] ?? scripts[0];
        const watched = scripts.map((script) => [script.booth, script]);
        attempt(() => MOVES[each.move](scripts, target, each));

        for (const [before, script] of watched) {
          if (script.booth === before) continue;
          checkBooth(before, script, each);
          if (script.booth.state === "lab") checkLabCanFinish(script);
          if (script.booth.state === "shooting") checkRoundEnds(script);
          for (const wait of waitsOf(script)) reachedWaits.add(wait);
          reached.add(script.booth.endReason ?? script.booth.state);
        }
        if (scripts[0].booth.state === "closed")
          MOVES.open(scripts, target, each);
      }
    },
  );

  fc.assert(property, { seed: 4, numRuns: 200 });
  expect([...reachedWaits].sort()).toEqual(["again", "held", "looking"]);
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
