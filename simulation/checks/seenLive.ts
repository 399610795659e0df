import type { Booth } from "@booth/protocol";
import type { Check } from "../types";
import { nameOf, seatOf } from "../world/history";
import { describe, type Mark } from "../world/marks";

const has = ({ seats }: Booth, name: string) =>
  seats.some(({ person }) => nameOf(person) === name);

/** Who gets a live frame or a still. */
const check: Check = (world) => {
  const { history, marks, relations } = world;
  const sent = new Map<
    number,
    { at: number; boothId: string; userId: string }
  >();
  const shownAtShot = new Map<Mark, Booth | undefined>();
  return {
    making: ({ room }, mark) => void shownAtShot.set(mark, room?.booth),

    sentLive({ room }, message) {
      if (!("jpeg" in message) || !room) return;
      const { serial } = marks.inFrame(message.jpeg);
      sent.set(serial, {
        at: Date.now(),
        boothId: room.booth.id,
        userId: message.userId,
      });
    },

    receivedLive({ person: { name }, userId }, message) {
      if (!("jpeg" in message)) return;
      const { serial, mark } = marks.inFrame(message.jpeg);
      const from = sent.get(serial);
      // The server draws the practice guests' frames.
      if (!mark || !from) return;
      const broke = (rule: string) =>
        world.broke("Seen", rule, `${name} got ${describe(mark)}.`);
      const hasViewer = (booth: Booth) => has(booth, name);
      const sinceSent = history.between(from.boothId, from.at);

      if (
        !sinceSent.some((booth) => booth.kind === "private" && hasViewer(booth))
      )
        broke("Frames stay in their Private booth");
      if (relations.isBlockBetween(from.userId, userId, from.at))
        broke("No frame crosses a block");
      if (mark.kind === "frame") return;
      if (
        history
          .between(from.boothId, mark.at)
          .some((booth) => hasViewer(booth) && seatOf(booth, from.userId)?.cut)
      )
        return;
      // A party can move the two to another booth together, and news of a leaver can be late.
      const wasThere = history.booths
        .flatMap(({ id }) => history.between(id, mark.at, mark.at))
        .concat(shownAtShot.get(mark) ?? [])
        .some(
          (booth) =>
            hasViewer(booth) &&
            (booth.id === from.boothId || has(booth, mark.owner)),
        );
      if (mark.kind === "library photo")
        broke("Nobody gets a library photo before it is locked");
      else if (!wasThere)
        broke("Nobody gets an unlocked shot from before they came");
    },
  };
};
export default check;
