import { isBeforeLab } from "@booth/protocol";
import type { Check } from "../types";
import { nameOf, peopleIn, seatOf } from "../world/history";

/** Removals and blocks hold, under whatever name the person comes back. */
const check: Check = (world) => {
  const { history, relations } = world;
  const removals: {
    boothId: string;
    code: string;
    userId: string;
    name: string;
  }[] = [];
  const lastCodeTried = new Map<string, string | undefined>();
  const broke = (rule: string, what: string) =>
    world.broke("Kept out", rule, what);
  return {
    pressed({ tab, code, isModal }) {
      if (isModal) lastCodeTried.set(tab.person.name, code);
    },

    seatEnded(person, reason, { id: boothId, code }) {
      if (reason === "removed")
        removals.push({
          boothId,
          code,
          userId: person.id,
          name: nameOf(person),
        });
    },

    boothChanged(booth, before) {
      for (const { person, index } of peopleIn(booth)) {
        if (before?.seats.some((seat) => seat.index === index)) continue;
        const what = `${person.displayName} sat down.`;
        for (const { boothId, code, userId, name } of removals) {
          if (boothId !== booth.id || name !== nameOf(person)) continue;
          if (relations.isSameUser(userId, person.id))
            broke("A removal follows the person", what);
          else if (lastCodeTried.get(name) === code)
            broke("The code that a removed guest knows stops working", what);
        }
        if (
          booth.seats.some(
            (seat) =>
              seat.index !== index &&
              relations.isBlockBetween(seat.person.id, person.id),
          )
        )
          broke("Nobody sits down across a block", what);
      }
    },

    receivedText(tab, text) {
      for (const { boothId, code, userId } of removals) {
        const booth = history.now(boothId);
        // Given the code, they came back under a new name, and merged once their cut was in the roll.
        if (!booth || (!isBeforeLab(booth) && seatOf(booth, userId))) continue;
        const newCode = booth.code;
        if (
          newCode !== code &&
          userId === tab.userId &&
          text.includes(`"${newCode}"`)
        )
          broke(
            "A removed guest is not sent the new code",
            `${tab.person.name}'s app got it.`,
          );
      }
    },

    answered({ name, tab, at, error, target, userId }) {
      if (error || !["Remove", "Block", "Sign in"].includes(name)) return;
      const booth = history.boothOf(tab.userId);
      if (!booth || booth.state === "lab") return;
      const { id, hostId } = booth;
      // A guest who blocks someone and stays may become their host later.
      if (
        history
          .between(id, name === "Sign in" ? 0 : at)
          .some((earlier) => earlier.hostId !== hostId)
      )
        return;
      if (
        target &&
        hostId === userId &&
        seatOf(booth, target.id) &&
        !target.isPractice
      )
        broke(
          "Whoever the host removes or blocks loses their seat",
          `${target.displayName} stayed.`,
        );
      if (
        !target &&
        hostId !== tab.userId &&
        relations.hasBlocked(hostId, tab.userId, at)
      )
        broke(
          "A host's block follows a guest into their account",
          `${tab.person.name} stayed.`,
        );
    },
  };
};
export default check;
