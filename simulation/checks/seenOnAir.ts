import { friendsSee } from "../../apps/mobile/src/utils/friendsSee";
import { LIVE_LABELS } from "../../apps/mobile/src/utils/words/shootWords";
import type { Tab } from "../app/tab";
import type { Check } from "../types";
import { peopleIn, seatOf } from "../world/history";

/** The least time in which someone could read that they are about to be seen. */
const WARNING_MS = 1000;

const labelOf = ({ parts }: Tab) =>
  parts && LIVE_LABELS[friendsSee(parts.shoot)];

/** What leaves a device, against what its owner chose and what their cell says. */
const check: Check = (world) => {
  const chosenAt = new Map<Tab, number>();
  const labels = new Map<Tab, { isOn: boolean; since: number }>();
  const hiddenAt = new Map<Tab, number>();
  return {
    pressed({ name, tab, at }) {
      if (name === "Show me live") chosenAt.set(tab, at);
      if (name === "Hide me") chosenAt.delete(tab);
    },

    answered({ name, tab, room, userId }) {
      if (name !== "Hide me" || !room?.mySeat.cut) return;
      const booth = world.history.boothOf(userId);
      if (booth && seatOf(booth, userId)?.cut && peopleIn(booth).length > 1)
        world.broke(
          "Seen",
          "Hide me hides me",
          `The others still see ${tab.person.name}'s locked cut.`,
        );
    },

    screenChanged(tab) {
      const isOn = Boolean(labelOf(tab));
      if (isOn !== labels.get(tab)?.isOn)
        labels.set(tab, { isOn, since: Date.now() });
    },

    sentLive(tab, message) {
      const now = Date.now();
      if (message.kind === "hidden") hiddenAt.set(tab, now);
      if (!("jpeg" in message)) return;
      const broke = (rule: string) =>
        world.broke(
          "Seen",
          rule,
          `A ${message.kind} frame left ${tab.person.name}'s device.`,
        );
      if (!chosenAt.has(tab)) broke("No frame leaves without Show me live");
      // A shot may still be on its way as I lock it, which shows it to all.
      const isMyCut = message.kind === "still" && tab.shoot.stage === "locked";
      if (!labelOf(tab) && !isMyCut)
        broke("No frame leaves unless my cell says that I am live");

      if (message.kind === "moving") {
        const since = labels.get(tab)?.since ?? now;
        if (now - since < WARNING_MS && chosenAt.get(tab) !== since)
          broke("I see that I will be live before any frame leaves");
        return;
      }
      const shotAt = world.marks.inFrame(message.jpeg).mark?.at ?? 0;
      if (
        now - shotAt < 500 &&
        tab.pressedAt < shotAt &&
        (hiddenAt.get(tab) ?? 0) >= shotAt
      )
        broke("A live cell freezes at the shutter, and does not blink");
    },

    calm() {
      const lately = Date.now() - WARNING_MS;
      const feelsUnseen = (tab: Tab) =>
        !labelOf(tab) &&
        (labels.get(tab)?.since ?? 0) < lately &&
        tab.shoot.stage !== "locked";
      for (const {
        name,
        tabs,
        tab: { userId },
      } of world.people) {
        const viewer =
          userId &&
          world.tabs.find(
            ({ app }) => app.shootSession.live.tiles.of(userId)?.isStill,
          );
        if (viewer && tabs.every(feelsUnseen))
          world.broke(
            "Seen",
            "Nobody is left with my shot once my cell says that I am not live",
            `${viewer.person.name} still sees ${name}.`,
          );
      }
    },
  };
};
export default check;
