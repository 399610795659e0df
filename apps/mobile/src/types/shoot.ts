import type { Doubt, Focus, Size } from "@booth/protocol";
import type { BoothRoom } from "./booth";
import type { CameraState } from "./camera";
import type { LiveFacts } from "./live";
import type { Upload } from "./takes";

/** A picture that can be drawn now, with the place of its crop. */
export interface ShownPicture extends Size {
  id: string;
  uri: string;
  focus: Focus;
  /** The shared round that took it, if one did. */
  round?: number;
}

export interface ShownDraft {
  /** My takes, oldest first. */
  pictures: ShownPicture[];
  /** The one of them that a lock would name. */
  picture: ShownPicture | null;
  voice: { uri: string; ms: number } | null;
}

/** Only "on" locks with the backdrop. "off" is by my own choice. */
export type BackdropState = "making" | "on" | "off" | "failed" | Doubt;

/** What I can do about the shared round just now. */
export interface RoundChoices {
  canWait: boolean;
  /** The booth waits for my "Ready". */
  isHolding: boolean;
  canStartNow: boolean;
  canSitOut: boolean;
  canJoinIn: boolean;
  canShootAgain: boolean;
}

/** The shoot session's snapshot. */
export interface Shoot extends ShownDraft, RoundChoices, LiveFacts {
  stage: Stage;
  /** The app is in front, with the room on show. */
  isInView: boolean;
  camera: CameraState;
  /** Changes when the camera starts anew, and needs a new preview. */
  cameraOpening: number;
  /** `digit` is null in the time to pose. While "watching", only the others shoot. */
  countdown: {
    kind: "shared" | "own" | "watching";
    digit: number | null;
  } | null;
  /** The last countdown that I was in gave me no picture. */
  hasMissed: boolean;
  isRecording: boolean;
  /** A recording is on its way to being my voice tag. It is "waiting" for the encoder's download. */
  voiceSave: "saving" | "waiting" | "needsReload" | null;
  isOpeningPhoto: boolean;
  upload: Upload | null;
  /** Of the picture on show. Null without one, or in a look that has no backdrop. */
  backdrop: BackdropState | null;
}

/** What my cell of the cover is for. */
export type Stage =
  | "locked"
  /** Another of my devices has the camera. */
  | "elsewhere"
  /** I am in a round that waits for someone. */
  | "gathering"
  /** The seconds before the 3. */
  | "posing"
  | "counting"
  | "taking"
  | "review"
  /** There is no picture yet, and no round for me. */
  | "empty";

export type Control =
  | "sitOut"
  | "joinIn"
  | "wait"
  | "startNow"
  | "ready"
  | "shootAgain"
  | "askForCamera"
  | "retryCamera"
  | "shootHere"
  | "ownCountdown"
  | "retake"
  | "cancelCountdown"
  | "cameraApp"
  | "library"
  | "cancelPhoto"
  | "cancelVoice"
  | "changeStyle"
  | "keepRoom"
  | "addBackdrop"
  | "lock"
  | "unlock"
  | "showLive"
  | "hideLive";

/** The controls on my screen. One that is "off" is shown and can't be pressed. */
export type Controls = Partial<Record<Control, "on" | "off">>;

/** What each part of the room draws from. */
export interface ShootParts {
  room: BoothRoom;
  shoot: Shoot;
  controls: Controls;
}
