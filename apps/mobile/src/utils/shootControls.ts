import type { BoothRoom } from "../types/booth";
import type { CameraState, PermissionHelp } from "../types/camera";
import type { Controls, Shoot } from "../types/shoot";
import { isCameraProblem, needsCameraApp } from "./words/cameraWords";

export interface Surroundings {
  isOnline: boolean;
  /** Both the booth and the server have live frames. */
  hasLive: boolean;
  help: PermissionHelp;
}

const offer = (isOffered: boolean, isOn = true) =>
  isOffered ? (isOn ? "on" : "off") : undefined;

const isStopped = (camera: CameraState) =>
  isCameraProblem(camera) || camera === "muted";

/** From the 3 until the shot. */
export const isShutterNear = ({ stage }: Shoot): boolean =>
  stage === "counting" || stage === "taking";

/** From the call of a round that I am in, or my own 3, until the shot. */
export const isInRound = (shoot: Shoot): boolean =>
  shoot.stage === "gathering" ||
  shoot.stage === "posing" ||
  isShutterNear(shoot);

/** Nothing is still on its way into my cut, which a lock would leave out. */
export const isComplete = (shoot: Shoot): boolean =>
  !shoot.isRecording &&
  !shoot.voiceSave &&
  !shoot.isOpeningPhoto &&
  shoot.backdrop !== "making";

/** A practice guest's cut takes any look. */
export const isAnyoneLocked = ({ seats }: BoothRoom["booth"]): boolean =>
  seats.some(({ cut, person }) => cut && !person.isPractice);

/** Which controls the room offers for my cut, my camera and the round. */
export function controlsOf(
  { booth, mySeat }: Pick<BoothRoom, "booth" | "mySeat">,
  shoot: Shoot,
  around: Surroundings,
): Controls {
  const { stage, camera, isLiveChosen } = shoot;
  const { isOnline, hasLive } = around;
  const hasProblem = isCameraProblem(camera);
  const mayShow = !hasProblem && stage !== "locked" && stage !== "elsewhere";
  const mayStyle = booth.hostId === mySeat.person.id && !booth.isStyleFixed;
  const backdrop = stage === "review" ? shoot.backdrop : null;
  const hidesRoom = backdrop === "on" || backdrop === "making";
  return {
    changeStyle: offer(
      mayStyle,
      isOnline && !isShutterNear(shoot) && !isAnyoneLocked(booth),
    ),
    keepRoom: offer(hidesRoom),
    addBackdrop: offer(backdrop !== null && !hidesRoom),
    lock: offer(stage === "review", isOnline && isComplete(shoot)),
    cancelPhoto: offer(shoot.isOpeningPhoto),
    cancelVoice: offer(stage === "review" && shoot.voiceSave !== null),
    unlock: offer(stage === "locked", isOnline && mySeat.cut !== null),
    shootHere: offer(stage === "elsewhere", isOnline),
    showLive: offer(hasLive && !isLiveChosen && mayShow, !isShutterNear(shoot)),
    // A locked cut is there for all to see.
    hideLive: offer(hasLive && isLiveChosen && stage !== "locked"),
    ...(booth.state === "shooting"
      ? whileShooting(shoot, around)
      : whileWaiting(shoot)),
  };
}

function whileWaiting({ stage, camera }: Shoot): Controls {
  if (stage !== "empty") return {};
  return {
    askForCamera: offer(camera === "unasked" || camera === "asking"),
    retryCamera: offer(isStopped(camera) && camera !== "insecure"),
  };
}

function whileShooting(
  shoot: Shoot,
  { isOnline, help }: Surroundings,
): Controls {
  const { stage, camera, countdown } = shoot;
  const mayDecide = isOnline && !isShutterNear(shoot);
  const isChoosing = stage === "review" || stage === "empty";
  const isFree = mayDecide && !shoot.isRecording;
  const mayPick = stage !== "locked" && stage !== "elsewhere";
  const mayCount = isFree && camera === "live" && !countdown;
  const needsRetry =
    isStopped(camera) || (stage === "review" && camera === "unasked");
  return {
    sitOut: offer(shoot.canSitOut, isOnline),
    joinIn: offer(shoot.canJoinIn, mayDecide),
    wait: offer(shoot.canWait, mayDecide),
    startNow: offer(shoot.canStartNow, mayDecide),
    ready: offer(shoot.isHolding, mayDecide),
    shootAgain: offer(
      isChoosing || stage === "locked",
      isFree && shoot.canShootAgain,
    ),
    askForCamera: offer(
      (stage === "empty" || stage === "gathering") &&
        (camera === "unasked" || camera === "asking"),
    ),
    // A prompt never comes up during a countdown.
    retryCamera: offer(
      (isChoosing || stage === "gathering") &&
        needsRetry &&
        camera !== "insecure",
      !countdown,
    ),
    ownCountdown: offer(
      stage === "empty" && (camera === "live" || camera === "starting"),
      mayCount,
    ),
    retake: offer(stage === "review" && !needsRetry, mayCount),
    cancelCountdown: offer(countdown?.kind === "own"),
    cameraApp: offer(mayPick && needsCameraApp(camera, help), isFree),
    library: offer(mayPick, isFree),
  };
}

/** With no camera and no picture, the camera app or else the library is the main action. */
export function mainPickerOf({ stage, camera }: Shoot, controls: Controls) {
  if (stage !== "empty" || !isCameraProblem(camera)) return null;
  return controls.cameraApp ? "cameraApp" : "library";
}
