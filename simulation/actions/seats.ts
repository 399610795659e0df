import { stalledSeats } from "../../apps/mobile/src/utils/shootSeats";
import { leaveLabelOf } from "../../apps/mobile/src/utils/words/boothWords";
import { onScreen } from "../offers";
import { nameOf } from "../world/history";

export default onScreen((tab) => {
  const { app, room } = tab;
  if (!room) return [];
  if (!tab.showsRoom) {
    return [
      {
        name: "returns to the room",
        weight: 6,
        isWayOn: true,
        run: () => app.goTo({ to: "room" }),
      },
    ];
  }
  const { booths, clock, safety } = app.client;
  const { booth, mySeat, isHost } = room;
  const isWaiting = booth.state === "waiting";
  const back = booth.state !== "shooting" && {
    name: "goes to the tabs",
    // Only from there can someone with a seat sign in.
    weight: tab.isNameOnly ? 1.2 : 0.4,
    run: () => app.goTo({ to: "outside" }),
  };
  if (!tab.isOnline) return [back];

  const others =
    booth.state === "lab"
      ? []
      : booth.seats.filter(({ index }) => index !== mySeat.index);
  const stalled =
    booth.state === "shooting" ? stalledSeats(room, clock.serverNow()) : [];
  return [
    back,
    {
      name: leaveLabelOf(room),
      weight: 0.25,
      isModal: true,
      crossing: "leaving",
      run: () => booths.leave(),
    },
    isHost &&
      isWaiting &&
      booth.kind === "private" && {
        name: "Add practice guests",
        weight: 0.7,
        run: () => booths.addPracticeGuests(),
      },
    ...others.flatMap((seat) => {
      const { id, isPractice } = seat.person;
      const about = nameOf(seat.person);
      const dialog = { about, target: seat.person, isModal: true };
      return [
        isHost && {
          ...dialog,
          name: "Remove",
          weight: 0.2,
          crossing: "removal",
          run: () => booths.removeGuest(id),
        },
        !isPractice && {
          ...dialog,
          name: "Block",
          weight: isHost ? 0.06 : 0.02,
          crossing: "block",
          run: () => safety.block(id),
        },
        !isPractice && {
          ...dialog,
          name: "Report",
          weight: 0.03,
          run: () =>
            safety.report({
              subject: { kind: "person", id },
              reason: "other",
              note: `${tab.person.name} about ${about}`,
            }),
        },
        stalled.includes(seat) && {
          ...dialog,
          name: "Free a seat",
          weight: 6,
          crossing: "removal",
          run: () => booths.freeSeat(id),
        },
      ];
    }),
  ];
});
