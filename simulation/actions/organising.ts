import { DEFAULT_FRAME_ID, DEFAULT_LOOK_ID, type Party } from "@booth/protocol";
import { onScreen } from "../offers";
import { nameOf, peopleIn } from "../world/history";

/** With two, a guest of one is a stranger at the other. */
const MOST_PARTIES = 2;

export default onScreen((tab, { parties, history, newId }) => {
  const { app, userId, person } = tab;
  if (!userId || tab.isNameOnly || tab.showsRoom || !tab.isOnline) return [];
  const service = app.client.parties;

  /** The organiser prints the code and opens a screen. */
  async function setUp({ id, code }: Party) {
    const link = await service.screenLink(id, app.client.http.baseUrl);
    return { id, code: code ?? "", screenSecret: new URL(link).hash.slice(1) };
  }

  const party = parties.find(({ organiserId }) => organiserId === userId);
  if (!party) {
    const title = `${person.name}'s party`;
    const form = {
      title,
      frameStyleId: DEFAULT_FRAME_ID,
      lookId: DEFAULT_LOOK_ID,
    };
    return [
      parties.length < MOST_PARTIES && {
        name: "Host a party",
        weight: 1.5,
        isModal: true,
        run: async () =>
          parties.push({
            ...(await setUp(await service.host(form, newId()))),
            title,
            organiserId: userId,
          }),
      },
    ];
  }

  const booths = history.booths.filter((booth) => booth.party?.id === party.id);
  const guests = new Map(
    booths.flatMap(peopleIn).map((seat) => [nameOf(seat.person), seat.person]),
  );
  guests.delete(person.name);
  const strip = booths.findLast(({ endReason }) => endReason === "archived");
  return [
    ...[...guests].map(([about, target]) => ({
      name: "Bar",
      about,
      target,
      weight: 0.15,
      crossing: "bar",
      run: () => service.bar(party.id, target.id),
    })),
    strip && {
      name: "Hide",
      stripId: strip.id,
      weight: 0.5,
      run: () => service.hide(party.id, strip.id),
    },
    {
      name: "Replace the code",
      weight: 0.2,
      crossing: "new party code",
      run: async () =>
        Object.assign(
          party,
          await setUp(await service.replaceCode(party.id, party.code)),
        ),
    },
    {
      name: "End party",
      weight: 0.08,
      crossing: "party's end",
      run: () => service.end(party.id),
    },
    {
      name: "Delete party",
      weight: 0.08,
      crossing: "party's end",
      run: () => service.remove(party.id),
    },
  ];
});
