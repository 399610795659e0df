import type { Booth, Seat } from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";
import type { Shoot } from "../../types/shoot";
import { isCameraProblem } from "./cameraWords";
import { isGathering, isReady, isShooter, othersShooting } from "../shootSeats";

const PROGRESS = {
  posing: "Posing",
  uploading: "Uploading",
  reviewing: "Reviewing",
} as const;

const DISTRACTIONS = {
  other_app: "is in another app",
  other_screen: "is on another screen",
  recording: "is recording a voice tag",
} as const;

export function seatStateOf(booth: Booth, seat: Seat) {
  if (seat.awaySince !== null) return "Away";
  if (seat.cut) return "Locked";
  if (seat.sitsOut) return PROGRESS.reviewing;
  if (booth.shutterAt !== null) return PROGRESS[seat.progress];
  return isReady(seat) ? "Ready" : "Not ready";
}

/** Hermes has no `Intl.ListFormat`. */
function namesOf(seats: Seat[]): string {
  const names = seats.map((seat) => seat.person.displayName);
  const last = names.pop() ?? "";
  return names.length > 0 ? `${names.join(", ")} and ${last}` : last;
}

function waitingFor(room: BoothRoom, isAwaited: (seat: Seat) => boolean) {
  const awaited = othersShooting(room).filter(isAwaited);
  return awaited.length > 0 ? `Waiting for ${namesOf(awaited)}` : null;
}

type Headline = [title: string, hint: string];

/** Why the round has yet to start, if the reason is someone else. */
export function delayOf(room: BoothRoom): string | null {
  if (!isGathering(room.booth)) return null;
  const others = room.booth.seats.filter(
    (seat) => seat.index !== room.mySeat.index,
  );
  const holders = others.filter((seat) => seat.heldUntil !== null);
  if (holders.length > 0) return `${namesOf(holders)} asked for a moment`;

  const awaited = others.filter((seat) => isShooter(seat) && !seat.ready);
  const reasons = awaited.flatMap((seat) =>
    seat.attention === "booth"
      ? []
      : `${namesOf([seat])} ${DISTRACTIONS[seat.attention]}`,
  );
  if (reasons.length > 0) return reasons.join(". ");
  return waitingFor(room, (seat) => awaited.includes(seat));
}

function gatheringHeadline(room: BoothRoom): Headline {
  if (room.mySeat.heldUntil !== null)
    return ["Take your time", "The booth waits until you press Ready"];
  return [
    room.booth.round === 0 ? "All four are here" : "Get ready",
    delayOf(room) ?? "The countdown starts by itself",
  ];
}

function emptyHeadline(room: BoothRoom, shoot: Shoot): Headline {
  if (isCameraProblem(shoot.camera))
    return ["Choose your cut", delayOf(room) ?? "Any photo of yours will do"];
  return [
    shoot.hasMissed ? "You missed the countdown" : "Have another go",
    "Take your cut with a 3-2-1 of your own",
  ];
}

/** The two lines above the seats. */
export function headlineOf(room: BoothRoom, shoot: Shoot): Headline {
  switch (shoot.stage) {
    case "locked": {
      const awaited = waitingFor(room, () => true);
      return [
        room.mySeat.cut ? "Your cut is locked" : "Locking your cut",
        awaited ?? "Strip Lab is next",
      ];
    }
    case "elsewhere":
      return ["The shoot is on", "You are here on two devices"];
    case "gathering":
      return gatheringHeadline(room);
    case "posing":
      return ["Strike a pose", "The 3-2-1 is next"];
    case "counting": {
      // The digit is here too, since a short window can leave the dial out of view.
      const { kind, digit } = shoot.countdown ?? {};
      const who = kind === "own" ? "Just you" : "All together";
      return ["Get ready", digit ? `${who} in ${digit}` : who];
    }
    case "taking":
      return ["Hold still", "Taking your cut"];
    case "review":
      return [
        "Keep this one?",
        "Drag to frame it.\nNobody sees it until you lock it.",
      ];
    case "empty":
      return emptyHeadline(room, shoot);
  }
}
