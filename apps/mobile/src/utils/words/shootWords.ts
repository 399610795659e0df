import { isGathering, isShooter, type Booth, type Seat } from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";
import type { FriendsView } from "../../types/live";
import type { Shoot, ShootParts, Stage } from "../../types/shoot";
import { friendsSee } from "../friendsSee";
import { isCameraProblem, MUTED_CAMERA } from "./cameraWords";
import { isReady, othersShooting } from "../shootSeats";

export const SEAT_STATES = {
  here: "Here",
  arriving: "Arriving",
  away: "Away",
  other_app: "In another app",
  other_screen: "On another screen",
  recording: "Recording",
  holding: "Asked to wait",
  sitting_out: "Sitting out",
  ready: "Ready",
  unready: "Not ready",
  posing: "Posing",
  uploading: "Uploading",
  reviewing: "Reviewing",
  locked: "Locked",
};
export type SeatState = keyof typeof SEAT_STATES;

/** The tag on my own cell. */
export const LIVE_LABELS: Partial<Record<FriendsView, string>> = {
  soon: "Going live",
  camera: "You're live",
  paused: "Live, paused",
  shot: "You're live",
};

export const OPENING_PHOTO = "Opening your photo";

export const LIVE_BLOCKED =
  "Live pictures can't work on this connection. You can still shoot together.";

export const RECORDING_LOST =
  "Your recording was cut off before it was saved. Record it again.";

const DISTRACTIONS = {
  other_app: "is in another app",
  other_screen: "is on another screen",
  recording: "is recording a voice tag",
} as const;

export function seatStateOf(booth: Booth, seat: Seat): SeatState {
  // A seat taken through an invite link is there before its device has connected.
  if (seat.awaySince === seat.joinedAt) return "arriving";
  if (seat.awaySince !== null) return "away";
  if (seat.cut) return "locked";
  if (seat.attention !== "booth") return seat.attention;
  if (booth.state === "waiting") return "here";
  if (seat.heldUntil !== null) return "holding";
  if (!isGathering(booth)) return seat.progress;
  if (seat.sitsOut) return "sitting_out";
  return isReady(seat) ? "ready" : "unready";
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
function delayOf(room: BoothRoom): string | null {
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
    return ["Take your time", "Press Ready to go on"];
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

function reviewHeadline(room: BoothRoom, shoot: Shoot): Headline {
  const seen =
    friendsSee(shoot) === "shot"
      ? "Your friends see it too"
      : "Only you see it so far";
  if (shoot.hasMissed)
    return [
      "You missed the countdown",
      `This is your earlier picture. ${seen}`,
    ];
  return ["Keep this one?", delayOf(room) ?? `${seen}. Drag to frame it`];
}

const NEEDS_CAMERA: Stage[] = ["gathering", "posing", "counting", "empty"];

function stageHeadline(parts: ShootParts, poseHint?: string): Headline {
  const { room, shoot } = parts;
  if (shoot.isOpeningPhoto)
    return [OPENING_PHOTO, "A large one takes a moment"];
  if (shoot.camera === "muted" && NEEDS_CAMERA.includes(shoot.stage))
    return [MUTED_CAMERA.title, MUTED_CAMERA.hint];
  switch (shoot.stage) {
    case "locked":
      return [
        room.mySeat.cut ? "Your cut is locked" : "Locking your cut",
        delayOf(room) ?? waitingFor(room, () => true) ?? "Strip Lab is next",
      ];
    case "elsewhere":
      return ["The shoot is on", "You are here on two devices"];
    case "gathering":
      return gatheringHeadline(room);
    case "posing":
    case "counting":
      return ["Strike a pose", poseHint ?? "The 3-2-1 is next"];
    case "taking":
      return ["Hold still", "Taking your cut"];
    case "review":
      return reviewHeadline(room, shoot);
    case "empty":
      return emptyHeadline(room, shoot);
  }
}

/** The two lines above the cover. */
export function headlineOf(parts: ShootParts, poseHint?: string): Headline {
  const [title, hint] = stageHeadline(parts, poseHint);
  const { kind, digit } = parts.shoot.countdown ?? {};
  if (kind !== "watching") return [title, hint];
  return [
    title,
    digit ? `The others shoot in ${digit}` : "The others are posing",
  ];
}
