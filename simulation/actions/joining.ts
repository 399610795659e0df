import { DEFAULT_FRAME_ID } from "@booth/protocol";
import type { SeatRequest } from "../../apps/mobile/src/types/booth";
import { onScreen } from "../offers";
import { nameOf, seatOf } from "../world/history";

export default onScreen((tab, { history }) => {
  const { app, person, room, userId } = tab;
  if (!tab.isOnline || app.useSessionStore.getState().stage === "restoring")
    return [];
  const { offer, ending } = tab.store;
  const { booths } = history;
  const waiting = booths.filter(
    ({ id, state }) => state === "waiting" && id !== room?.booth.id,
  );
  const mine = booths.filter(({ seats }) =>
    seats.some((seat) => seat.person.id === userId),
  );
  const strip = mine.findLast(({ endReason }) => endReason === "archived");
  const roll = mine.find(
    ({ id, state }) => state === "lab" && id !== room?.booth.id,
  );
  const isOnTabs = userId !== null && !tab.showsRoom;
  const hasAccount = isOnTabs && !tab.isNameOnly;
  // Few leave a seat for another, or open a booth while one is waiting.
  const keenness = room ? 0.06 : 1;
  const toOpen = waiting.length === 0 ? keenness : 0.03;

  const asking = (request: SeatRequest) => ({
    isModal: true,
    run: () => app.takeSeat(request),
  });
  // The invite's page says what a party does with strips.
  const isAtParty = (code: string) =>
    booths.some((booth) => booth.code === code && booth.party);
  const byCode = (code: string) => ({
    code,
    showsPartyNotice: !userId && isAtParty(code),
    isModal: true,
    run: () =>
      userId
        ? app.takeSeat({ type: "join", to: { code } })
        : app.sitDown(
            code,
            person.newName(),
            isAtParty(code) ? "sitDown" : undefined,
          ),
  });

  return [
    ...(["private", "lobby"] as const).map(
      (kind) =>
        hasAccount && {
          name: "Open a booth",
          about: kind,
          weight: toOpen * (kind === "private" ? 4 : 1),
          isEssential: true,
          ...asking({ type: "open", kind, frameStyleId: DEFAULT_FRAME_ID }),
        },
    ),
    ...waiting.flatMap((booth) => {
      const host = seatOf(booth, booth.hostId);
      const about = host && `${nameOf(host.person)}'s booth`;
      return [
        {
          name: "follows an invite",
          about,
          weight: keenness * 5 * booth.seats.length,
          isEssential: true,
          ...byCode(booth.code),
        },
        hasAccount &&
          booth.kind === "lobby" && {
            name: "joins from the Lobby",
            about,
            weight: keenness * 5,
            ...asking({ type: "join", to: { boothId: booth.id } }),
          },
      ];
    }),
    !room &&
      person.oldCode !== null && {
        name: "tries the old code",
        weight: userId ? 0.5 : 4,
        ...byCode(person.oldCode),
      },
    isOnTabs &&
      strip && {
        name: "Same four again",
        weight: keenness * 3,
        ...asking({ type: "again", stripId: strip.id }),
      },
    isOnTabs &&
      roll && {
        name: "opens the unfinished roll",
        weight: keenness * 3,
        ...asking({ type: "resume", boothId: roll.id }),
      },
    ...(offer && (!room || room.booth.state === "waiting")
      ? [
          {
            name: "takes the offered seat",
            weight: room ? 2 : 15,
            ...asking({
              type: "join",
              to: { code: offer.code },
              isOffer: !offer.isReopened,
            }),
          },
          {
            name: "declines the offered seat",
            weight: 1,
            run: () => app.client.booths.declineOffer(offer.boothId),
          },
        ]
      : []),
    (ending?.reason === "away" || ending?.reason === "stalled") && {
      name: "Rejoin",
      weight: 3,
      ...asking({ type: "join", to: { boothId: ending.boothId } }),
    },
    ending?.reason === "expired" &&
      history.now(ending.boothId)?.hostId === userId && {
        name: "Open it again",
        weight: 10,
        ...asking({ type: "reopen", boothId: ending.boothId }),
      },
  ];
});
