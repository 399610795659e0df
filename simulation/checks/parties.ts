import {
  isRefusal,
  partyApi,
  pathOf,
  stripApi,
  type Booth,
} from "@booth/protocol";
import type { Check } from "../types";
import { nameOf, peopleIn, seatOf } from "../world/history";

/** Who gets into a party's booths, and who can see its strips. */
const check: Check = (world) => {
  const { server, history, relations, parties } = world;
  /** Those who have pressed beside the words that say that strips start as shown. */
  const told = new Set<string>();
  const bars: { partyId: string; userId: string }[] = [];
  /** The strips that were hidden, and the parties that were deleted. */
  const offWall = new Set<string>();
  const keptPrivate = new Set<string>();
  const askedToShow = new Set<string | undefined>();
  const oldSecrets = new Map<string, string>();

  async function checkStrip({ id, party }: Booth) {
    const strip = await server.app.deps.store.strips.find(id);
    if (!party || !strip) return;
    const broke = (rule: string, who: string) =>
      world.broke("Seen", rule, `It does not hold for ${who}.`);
    const isShown =
      strip.shownAt !== null &&
      (!keptPrivate.has(id) || askedToShow.has(id)) &&
      !offWall.has(id) &&
      !offWall.has(party.id);
    const organiserId = parties.find(
      (each) => each.id === party.id,
    )?.organiserId;

    const archive = await server.get(
      stripApi.archive.path,
      world.strangerToken,
    );
    if (
      String(archive).includes(id) ||
      (await server.strip(id, world.strangerToken))
    )
      broke("A party's strip is never public", "a stranger");

    for (const { app, person } of world.tabs) {
      const { token, userId } = app.client.credentials;
      const mayFetch =
        strip.members.some((member) => nameOf(member.person) === person.name) ||
        (isShown && userId === organiserId);
      if (token && !mayFetch && (await server.strip(id, token)))
        broke(
          "Only its members and the organiser get a shown strip",
          person.name,
        );
    }

    const path = pathOf(partyApi.screenPicture, {
      stripId: id,
      edition: strip.edition,
      picture: "print",
    });
    for (const { id: partyId, title, screenSecret } of parties) {
      if (
        !(isShown && partyId === party.id) &&
        (await server.get(path, screenSecret))
      )
        broke("A screen gets only what is shown at its party", title);
    }
  }

  function checkSeats(booth: Booth, before: Booth | undefined): void {
    for (const { person, index, cut } of peopleIn(booth)) {
      if (!booth.party || before?.seats.some((seat) => seat.index === index))
        continue;
      const { id, isDeleted, formerIds } = booth.party;
      const what = `${person.displayName} sat down.`;
      if (!isDeleted && !told.has(nameOf(person)))
        world.broke("Seen", "Nobody sits down at a party untold", what);
      if (
        !isDeleted &&
        bars.some(
          (bar) =>
            bar.partyId === id && relations.isSameUser(bar.userId, person.id),
        )
      )
        world.broke("Kept out", "A bar follows the person", what);
      // The new seat is told first, so the history still has the old one.
      const oldSeat = seatOf(history.now(formerIds.at(-1) ?? ""), person.id);
      const wasMoved =
        formerIds.join() !== (before?.party?.formerIds.join() ?? "");
      if (wasMoved && oldSeat && oldSeat.cut?.id !== cut?.id)
        world.broke("Kept", "A locked cut moves with its seat", what);
    }
  }

  return {
    pressed({ name, tab, userId, showsPartyNotice }) {
      const party = parties.find(({ organiserId }) => organiserId === userId);
      if (name === "Replace the code" && party)
        oldSecrets.set(party.id, party.screenSecret);
      if (name === "Show at the party") askedToShow.add(tab.room?.booth.id);
      if (name === "shows their strip")
        askedToShow.add(tab.listed("rolls")[0]?.id);
      if (showsPartyNotice) told.add(tab.person.name);
    },

    async answered({ name, error, userId, target, stripId, room }) {
      const isHeard =
        !isRefusal(error, "offline") && !isRefusal(error, "cancelled");
      if (
        name === "Keep Private" &&
        isHeard &&
        room &&
        (!error || history.now(room.booth.id)?.endReason === "archived")
      )
        keptPrivate.add(room.booth.id);

      const party = parties.find(({ organiserId }) => organiserId === userId);
      if (error || !party) return;
      if (name === "Bar" && target)
        bars.push({ partyId: party.id, userId: target.id });
      if (name === "Hide" && stripId) offWall.add(stripId);
      if (name === "Delete party") offWall.add(party.id);
      if (
        name === "Replace the code" &&
        (await server.get(partyApi.screen.path, oldSecrets.get(party.id) ?? ""))
      )
        world.broke(
          "Kept out",
          "A new code revokes the screen's link",
          `The screen of ${party.title} still works.`,
        );
    },

    async boothChanged(booth, before) {
      checkSeats(booth, before);
      if (booth.endReason === "archived" && before?.state === "lab")
        await checkStrip(booth);
    },

    async calm() {
      for (const booth of history.booths) {
        if (booth.party && booth.endReason === "archived")
          await checkStrip(booth);
      }
    },
  };
};
export default check;
