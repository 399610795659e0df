import { inspect } from "node:util";
import { Refusal } from "@booth/protocol";
import type { Check } from "../types";
import { seatOf } from "../world/history";

/** Nothing crashes or hangs, and people who do what their screens suggest get their strip. */
const check: Check = (world) => {
  const crashed = (where: string, error: unknown) =>
    world.broke(
      "Free",
      "Nothing fails unforeseen",
      `${where}: ${inspect(error)}`,
    );
  return {
    crashed,

    answered({ name, error }) {
      if (error && !(error instanceof Refusal)) crashed(name, error);
    },

    calm() {
      for (const { person, pending, isAsked } of world.tabs) {
        const hanging = [...pending].find(
          ({ at, code, isModal }) =>
            Date.now() - at > 170_000 && !(isAsked && (code ?? isModal)),
        );
        if (hanging)
          world.broke(
            "Free",
            "Every press is answered",
            `${person.name} still waits for ${hanging.name}.`,
          );
      }
    },

    finished() {
      for (const { name, tab } of world.people) {
        const booth = world.history.boothOf(tab.userId);
        if (!booth || booth.state === "waiting") continue;
        if (
          booth.state === "shooting" &&
          seatOf(booth, tab.userId)?.cut &&
          world.people.some(
            (other) =>
              other.tab.room?.booth.id === booth.id &&
              !other.tab.room.mySeat.cut,
          )
        )
          continue;
        const { stage, camera } = tab.shoot;
        world.broke(
          "Free",
          "Everyone has a way on",
          `${name} is stuck in ${booth.state}: the stage is ${stage} and the camera ${camera}.`,
        );
      }
    },
  };
};
export default check;
