import { isRefusal, type Booth } from "@booth/protocol";
import { costOfLeaving } from "../../apps/mobile/src/utils/words/boothWords";
import type { Tab } from "../app/tab";
import type { Check, Press } from "../types";
import { peopleIn, seatOf } from "../world/history";

const SHOWINGS = ["Show in Archive", "Show at the party", "shows their strip"];

/** What a button promised and what its answer said, against what the server did. */
const check: Check = (world) => {
  const { history, server } = world;
  /** By booth: when someone last asked to show its strip, and when its choice last became private. */
  const askedToShowAt = new Map<string | undefined, number>();
  const madePrivateAt = new Map<string, number>();
  const isAskedToShowSince = (id: string, at = 0) =>
    (askedToShowAt.get(id) ?? 0) >= at;
  const unansweredMoves = new Map<Tab, number>();

  /** A party seats those who were present again, but none beside a block. */
  function hasUnseatedOthers(closed: Booth): boolean {
    if (!closed.party) return peopleIn(closed).length > 1;
    // It is opened for them. An older booth may also name this one, for someone who went earlier.
    const next = history.booths
      .flatMap(({ id }) => history.between(id, 0).slice(0, 1))
      .find(({ party }) => party?.formerIds.at(-1) === closed.id);
    return peopleIn(
      history
        .between(closed.id, 0)
        .findLast(({ state }) => state !== "closed") ?? closed,
    ).some(
      ({ person: { id }, awaySince }) =>
        id !== closed.hostId &&
        awaySince === null &&
        !next?.seats.some(
          ({ person }) =>
            person.id === id || world.relations.isBlockBetween(person.id, id),
        ),
    );
  }

  function checkLeaving({ name, room, userId, tab, at }: Press): void {
    const booth = room && history.now(room.booth.id);
    if (!room || !booth) return;
    // Their seat had gone before they asked.
    if (!seatOf(history.between(booth.id, at, at).at(-1), userId)) return;
    const words = costOfLeaving(room);
    const broke = (rule: string) =>
      world.broke(
        "True",
        rule,
        `${tab.person.name} read "${words}" The booth is ${booth.state}.`,
      );
    if (name === "Close booth" && booth.state !== "closed")
      broke("Close booth closes it, or I am told");
    if (
      name === "Leave booth" &&
      booth.endReason === "host_left" &&
      booth.hostId === userId &&
      hasUnseatedOthers(booth)
    )
      broke("Leave booth does not close it for the others unsaid");
    if (
      words.includes("deletes your cut") &&
      booth.seats.some(
        ({ person, cut, left }) => person.id === userId && cut && left,
      )
    )
      broke("A cut that leaving was to delete is not in the strip");
  }

  return {
    pressed({ name, stripId, room, at }) {
      if (SHOWINGS.includes(name))
        askedToShowAt.set(stripId ?? room?.booth.id, at);
    },

    boothChanged({ id, visibilityDraft }, before) {
      if (!before || visibilityDraft === before.visibilityDraft) return;
      if (visibilityDraft === "private") madePrivateAt.set(id, Date.now());
      else if (!isAskedToShowSince(id, madePrivateAt.get(id)))
        world.broke(
          "True",
          "Only a later press undoes Keep Private",
          "The strip is to be shown again.",
        );
    },

    seatEnded({ id, displayName }, reason) {
      for (const [tab, at] of unansweredMoves) {
        const isUntouched =
          tab === tab.person.tab && !tab.person.otherTab && tab.pressedAt < at;
        if (reason === "left" && tab.userId === id && isUntouched)
          world.broke(
            "True",
            "A move that got no answer keeps its new seat",
            `${displayName}'s app gave it up.`,
          );
      }
    },

    async answered(press) {
      const { name, room, error, userId, tab, at } = press;
      const isHeard =
        !isRefusal(error, "offline") && !isRefusal(error, "cancelled");
      if (!room) return;
      const { id } = room.booth;
      if (!error && (name === "Close booth" || name === "Leave booth"))
        checkLeaving(press);

      if (isRefusal(error, "offline") && !seatOf(history.now(id), userId)) {
        // It is no move if the old seat had gone already.
        const hadSeatAt = (time: number) =>
          history.between(id, time, time).some((old) => seatOf(old, userId));
        const hasMoved = history.booths
          .flatMap((other) =>
            other.id === id ? [] : history.between(other.id, at),
          )
          // Nor if the party has moved the whole group.
          .filter(({ party }) => !party?.formerIds.includes(id))
          .flatMap((booth) => seatOf(booth, userId) ?? [])
          .some(({ joinedAt }) => joinedAt >= at && hadSeatAt(joinedAt));
        if (hasMoved) unansweredMoves.set(tab, Date.now());
        if (
          hasMoved &&
          !tab.person.otherTab &&
          error?.message.includes("called off")
        )
          world.broke(
            "True",
            "A move that was called off keeps my old seat",
            `${tab.person.name} has lost it.`,
          );
      }

      if (
        name === "Keep Private" &&
        isHeard &&
        server.isUp &&
        !isAskedToShowSince(id, at) &&
        (await server.strip(id, world.strangerToken))
      ) {
        world.broke(
          "True",
          "Keep Private keeps the strip private",
          `It is public, and ${tab.person.name} read "${error?.message ?? ""}"`,
        );
      }
    },
  };
};
export default check;
