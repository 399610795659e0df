import { onScreen } from "../offers";
import { seatOf } from "../world/history";

export default onScreen((tab, { parties, history }) => {
  const { app, person, room, userId } = tab;
  if (!tab.isOnline || app.useSessionStore.getState().stage === "restoring")
    return [];
  const { booths, parties: service } = app.client;
  const keenness = room ? 0.04 : 1;
  const waitsAt =
    tab.showsRoom && room?.booth.state === "waiting" && room.booth.party;

  return [
    ...parties.flatMap(({ id: partyId, title: about, code }) => [
      {
        name: "scans a party's code",
        about,
        code,
        weight: keenness * 8,
        isEssential: true,
        isModal: true,
        showsPartyNotice: !userId,
        run: () =>
          userId
            ? app.takeSeat({ type: "join", to: { code } })
            : app.sitDown(code, person.newName(), "sitDown"),
      },
      !tab.showsRoom &&
        history.booths.some(
          ({ id, party }) =>
            party?.id === partyId &&
            history.between(id, 0).some((booth) => seatOf(booth, userId)),
        ) && {
          name: "Another strip",
          about,
          weight: keenness * 5,
          isModal: true,
          run: () => app.takeSeat({ type: "join", to: { partyId } }),
        },
    ]),
    waitsAt &&
      room.isHost && {
        name: waitsAt.isDealt
          ? "keeps the booth for friends"
          : "asks for guests",
        weight: waitsAt.isDealt ? 0.5 : 3,
        run: () => booths.setDealing(!waitsAt.isDealt),
      },
    waitsAt &&
      waitsAt.isDealt && {
        name: "joins another waiting booth",
        weight: 2,
        async run() {
          const { match } = await service.seats(waitsAt.id);
          if (match) await booths.combine(match);
        },
      },
  ];
});
