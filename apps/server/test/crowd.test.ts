import { AWAY_LIMIT_MS, Refusal } from "@booth/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import { lockCut } from "./factories";
import { reconnect } from "./harness";
import { useServer } from "./useServer";

const t = useServer();
const PEOPLE = 7;

const MOVES = {
  open: (phone, _, leaveCurrent) =>
    phone.booths.open("lobby", "paper", { leaveCurrent }),
  join: (phone, other, leaveCurrent) =>
    other.tracker.booth &&
    phone.booths.join({ code: other.tracker.booth.code }, { leaveCurrent }),
  leave: (phone) => phone.booths.leave(),
  remove: (phone, other) => phone.booths.removeGuest(other.userId),
  lock: (phone) => phone.tracker.booth && lockCut(phone),
  reconnect(phone) {
    phone.realtime.disconnect();
    return reconnect(phone);
  },
  pass: () => t.server.pass(AWAY_LIMIT_MS),
};

const move = fc.record({
  name: fc.constantFrom(
    ...Object.keys(MOVES),
    ...Array(8).fill("join"),
    "lock",
    "lock",
  ),
  other: fc.nat(PEOPLE - 1),
  leaveCurrent: fc.boolean(),
});

test("a crowd acting at once holds one seat each, and every device ends up showing it", async () => {
  const phones = await Promise.all(
    Array.from({ length: PEOPLE }, (_, n) => t.server.phone(`Person ${n}`)),
  );
  const devices = [
    ...phones,
    ...(await Promise.all(phones.map((phone) => t.server.phone(phone)))),
  ];
  const { booths } = t.server.app.deps.store;
  const everyoneMoves = fc.array(move, {
    minLength: devices.length,
    maxLength: devices.length,
  });

  for (const moves of fc.sample(everyoneMoves, { seed: 4, numRuns: 40 })) {
    const results = await Promise.allSettled(
      moves.map(async ({ name, other, leaveCurrent }, n) =>
        MOVES[name](devices[n], phones[other], leaveCurrent),
      ),
    );
    const faults = results
      .map(({ reason }) => reason)
      .filter((reason) => reason instanceof Refusal && reason.isRetryable);
    expect(faults).toEqual([]);

    for (const { userId, tracker } of devices) {
      const seated = await booths.idsOf(userId, ["seated"]);
      expect(seated.length).toBeLessThanOrEqual(1);
      await expect.poll(() => tracker.booth?.id).toBe(seated[0]);
    }
  }
});
