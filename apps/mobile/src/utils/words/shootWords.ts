import type { Booth, Seat } from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";
import type { Shoot } from "../../types/shoot";
import { isCameraProblem } from "./cameraWords";
import { isReady, othersShooting } from "../shootSeats";

const PROGRESS = {
  posing: "Posing",
  uploading: "Uploading",
  reviewing: "Reviewing",
} as const;

export function seatStateOf(booth: Booth, seat: Seat) {
  if (seat.awaySince !== null) return "Away";
  if (seat.cut) return "Locked";
  if (booth.shutterAt !== null) return PROGRESS[seat.progress];
  return seat.ready ? "Ready" : "Not ready";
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

function posingHeadline(room: BoothRoom, shoot: Shoot): Headline {
  const awaited = waitingFor(room, (seat) => !isReady(seat));
  const isFirstWait = room.booth.shutterAt === null;
  if (isCameraProblem(shoot.camera)) {
    const hint = isFirstWait ? awaited : null;
    return ["Choose your cut", hint ?? "Any photo of yours will do"];
  }
  if (isFirstWait) {
    return ["All four are here", awaited ?? "The countdown starts by itself"];
  }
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
    case "posing":
      return posingHeadline(room, shoot);
  }
}
