import type { Focus, Size } from "@booth/protocol";
import type { BoothRoom } from "./booth";
import type { CameraState } from "./camera";
import type { Upload } from "./takes";

/** A picture that can be drawn now, with the place of its crop. */
export interface ShownPicture extends Size {
  id: string;
  uri: string;
  focus: Focus;
}

export interface ShownDraft {
  picture: ShownPicture | null;
  earlier: ShownPicture | null;
  voice: { uri: string; ms: number } | null;
}

/** The shoot session's snapshot. */
export interface Shoot extends ShownDraft {
  stage: Stage;
  camera: CameraState;
  /** Changes when the camera starts anew, and needs a new preview. */
  cameraOpening: number;
  /** `digit` is null before the 3. While "watching", only the others shoot. */
  countdown: {
    kind: "shared" | "own" | "watching";
    digit: number | null;
  } | null;
  hasMissed: boolean;
  /** The microphone is at work, so the cut is not yet complete. */
  isRecording: boolean;
  upload: Upload | null;
}

/** What the square in the middle of the shooting view is for. */
export type Stage =
  | "locked"
  /** Another of my devices has the camera. */
  | "elsewhere"
  | "counting"
  | "taking"
  | "review"
  /** There is no picture yet, and no countdown for me. */
  | "posing";

/** What each part of the shooting view draws from. */
export interface ShootParts {
  room: BoothRoom;
  shoot: Shoot;
}
