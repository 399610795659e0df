import { isDeepStrictEqual } from "node:util";
import type { Booth, EndReason } from "@booth/protocol";
import { roomNewsWordsOf } from "../../apps/mobile/src/utils/words/boothWords";
import type { Tab } from "../app/tab";
import type { Check } from "../types";
import { peopleIn, seatOf } from "../world/history";

/** A deadline may have changed the booth so lately that the news is still on its way. */
const ON_ITS_WAY_MS = 200;

const isSame = (one: Booth, other: Booth) =>
  isDeepStrictEqual({ ...one, revision: 0 }, { ...other, revision: 0 });

/** The room, its notices and its ending, against what the server holds. */
const check: Check = (world) => {
  const { history } = world;
  const endings: {
    boothId: string;
    userId: string;
    reason: EndReason | null;
  }[] = [];
  const shown = new Map<Tab, Booth | undefined>();
  return {
    seatEnded: ({ id: userId }, reason, { id: boothId }) =>
      void endings.push({ boothId, userId, reason }),

    screenChanged(tab) {
      const { room, news } = tab.store;
      const before = shown.get(tab);
      shown.set(tab, room?.booth);
      if (
        room?.booth.state !== "waiting" ||
        before?.id !== room.booth.id ||
        before === room.booth
      )
        return;
      const words = news ? roomNewsWordsOf(news, room, false) : "";
      const what = `${tab.person.name} reads "${words}".`;
      if (
        peopleIn(room.booth).some(({ person }) =>
          new RegExp(
            `${person.displayName} (left|and|(is|are) no longer)`,
          ).test(words),
        )
      )
        world.broke(
          "True",
          "No notice says that someone left who is here",
          what,
        );
      if (
        room.booth.seats.length < before.seats.length &&
        !words &&
        tab.pending.size === 0 &&
        peopleIn(room.booth).length < peopleIn(before).length
      )
        world.broke("True", "The waiting room says who left", what);
    },

    calm() {
      const lately = Date.now() - ON_ITS_WAY_MS;
      for (const {
        userId,
        person,
        store: { room, ending },
      } of world.tabs) {
        const boothId = (room?.booth ?? history.boothOf(userId))?.id;
        const isRight = (booth: Booth) =>
          room ? isSame(booth, room.booth) : !seatOf(booth, userId);
        if (boothId && !history.between(boothId, lately).some(isRight)) {
          world.broke(
            "True",
            room
              ? "My screen shows the booth as the server holds it"
              : "My screen shows the seat that I hold",
            `${person.name} sees revision ${room?.booth.revision ?? "none"} of ${history.now(boothId)?.revision}.`,
          );
        }
        const reasons = endings
          .filter(
            (each) =>
              each.boothId === ending?.boothId &&
              world.relations.isSameUser(each.userId, userId),
          )
          .map(({ reason }) => reason);
        // A host can also remove someone who has just gone.
        if (
          ending &&
          ending.reason !== "removed" &&
          reasons.length > 0 &&
          !reasons.includes(ending.reason)
        )
          world.broke(
            "True",
            "I am told why my seat ended",
            `${person.name} reads ${ending.reason} for ${reasons.join()}.`,
          );
      }
    },
  };
};
export default check;
