import type { Check } from "../types";
import { nameOf, peopleIn } from "../world/history";

// As docs/booth.md states them, and not the constants that the server goes by.
const CAMERA_WAIT_MS = 15_000;
const STALL_MS = 180_000;
/** Long enough for any app to have found its connection dead and made a new one. */
const RECONNECT_MS = 40_000;

/** No round leaves out, and nobody puts out, someone who is taking part. */
const check: Check = (world) => {
  const rounds = new Map<string, { calledAt: number; lastShutterAt: number }>();
  const hurried = new Set<string>();
  return {
    pressed({ name, room }) {
      if (name === "Start now" && room)
        hurried.add(`${room.booth.id} ${room.booth.round}`);
    },

    boothChanged(booth, before) {
      if (booth.state !== "shooting" || !before) return;
      const now = Date.now();
      const lastShutterAt =
        before.state === "waiting" ? now : (before.shutterAt ?? Infinity);
      if (
        lastShutterAt <= now &&
        (before.state === "waiting" || booth.shutterAt !== before.shutterAt)
      )
        rounds.set(booth.id, { calledAt: now, lastShutterAt });

      const round = rounds.get(booth.id);
      if (!round || booth.round === before.round) return;
      if (hurried.has(`${booth.id} ${before.round}`)) round.calledAt = 0;
      const unready = peopleIn(booth).find(
        (seat) => !seat.cut && !seat.sitsOut && !seat.ready,
      );
      if (unready && now - round.calledAt < CAMERA_WAIT_MS) {
        world.broke(
          "Free",
          "Every round waits for a camera",
          `It began without ${unready.person.displayName} after ${now - round.calledAt} ms.`,
        );
      }
    },

    seatEnded(person, reason, { id, shutterAt }) {
      const now = Date.now();
      const what = `${person.displayName} lost their seat.`;
      if (reason === "stalled") {
        if (shutterAt === null || shutterAt > now)
          world.broke("Free", "No seat is freed in a round", what);
        else if (
          now - Math.max(shutterAt, rounds.get(id)?.lastShutterAt ?? 0) <
          STALL_MS
        )
          world.broke(
            "Free",
            "A seat has three minutes from the last shutter",
            what,
          );
      }
      const isHere = world.tabs.some(
        (tab) =>
          tab.person.name === nameOf(person) &&
          tab.userId === person.id &&
          now -
            Math.max(
              tab.person.link.troubledUntil,
              world.server.startedAt,
              tab.pressedAt,
            ) >
            RECONNECT_MS,
      );
      if (reason === "away" && isHere)
        world.broke(
          "Free",
          "Nobody whose app can reach the server counts as away",
          what,
        );
    },
  };
};
export default check;
