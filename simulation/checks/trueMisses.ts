import { isCameraProblem } from "../../apps/mobile/src/utils/words/cameraWords";
import { headlineOf } from "../../apps/mobile/src/utils/words/shootWords";
import type { Tab } from "../app/tab";
import type { Check } from "../types";
import { seatOf } from "../world/history";

/** Only these leave a missed round as the last thing that happened. */
const RETURNS = ["comes back to the app", "returns to the room"];

/** Someone who was in a round and got no shot is told so. */
const check: Check = (world) => {
  const movedOnAt = new Map<Tab, number>();
  const wasOpeningPhoto = new Set<Tab>();
  return {
    // A photo that opens after the shutter is newer than the round.
    screenChanged(tab) {
      if (tab.shoot.isOpeningPhoto) wasOpeningPhoto.add(tab);
      else if (wasOpeningPhoto.delete(tab)) movedOnAt.set(tab, Date.now());
    },

    making: (tab) => void movedOnAt.set(tab, Date.now()),

    pressed({ tab, name }) {
      if (!RETURNS.includes(name)) movedOnAt.set(tab, Date.now());
    },

    stepped() {
      for (const { tab, name, otherTab } of world.people) {
        const { parts, userId } = tab;
        if (parts?.shoot.stage !== "review" || otherTab) continue;
        // With no camera and a photo from the library, nobody expects a shot.
        if (
          isCameraProblem(tab.shoot.camera) &&
          tab.app.client.cuts.picture?.source === "library"
        )
          continue;
        const { id, shutterAt } = parts.room.booth;
        if (
          !shutterAt ||
          Date.now() < shutterAt + 1000 ||
          (movedOnAt.get(tab) ?? Infinity) > shutterAt - 5000
        )
          continue;
        const wasIn = world.history
          .between(id, shutterAt - 100)
          .every((booth) => {
            const seat = seatOf(booth, userId);
            return seat && !seat.cut && !seat.sitsOut;
          });
        const words = headlineOf(parts).join(" ");
        if (wasIn && !/missed/i.test(words))
          world.broke(
            "True",
            "I am told that I missed a round",
            `${name} reads "${words}".`,
          );
      }
    },
  };
};
export default check;
