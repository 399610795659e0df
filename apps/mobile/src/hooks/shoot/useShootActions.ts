import type { Control, Controls, ShootParts } from "../../types/shoot";
import { isInRound, mainPickerOf } from "../../utils/shootControls";
import { useCamera, useShootSession } from "./useShoot";

const WORDS = {
  sitOut: { label: "Sit this one out", icon: "cafe-outline" },
  joinIn: { label: "Join in", icon: "enter-outline" },
  wait: { label: "Wait", icon: "pause" },
  startNow: { label: "Start now", icon: "play" },
  ready: { label: "Ready", icon: "checkmark" },
  cancelCountdown: { label: "Cancel", icon: "close" },
  showLive: { label: "Show me live", icon: "videocam" },
  askForCamera: { label: "Get camera ready", icon: "camera-outline" },
  cameraApp: { label: "Take a photo", icon: "camera-outline" },
  library: { label: "Choose from library", icon: "images-outline" },
  ownCountdown: { label: "Start my 3-2-1", icon: "timer-outline" },
  shootHere: { label: "Shoot here", icon: "camera-outline" },
  lock: { label: "Lock cut", icon: "lock-closed-outline" },
  unlock: { label: "Unlock", icon: "lock-open-outline" },
} as const satisfies Partial<Record<Control, unknown>>;
type Name = keyof typeof WORDS;

export type ShootAction = (typeof WORDS)[Name] & {
  name: Name;
  act: () => unknown;
  isOff: boolean;
};

function firstOffered(
  controls: Controls,
  acts: Partial<Record<Name, ShootAction["act"] | false>>,
): ShootAction | undefined {
  for (const name of Object.keys(acts) as Name[]) {
    const act = acts[name];
    if (act && controls[name])
      return { ...WORDS[name], name, act, isOff: controls[name] === "off" };
  }
  return undefined;
}

/** What I can decide just now: my part in the round, its pace, and the main step. */
export function useShootActions({ shoot, controls }: ShootParts) {
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp } = useCamera();
  const mainPicker = mainPickerOf(shoot, controls);
  const { sitOut, joinIn, wait, startNow, ready } = session;
  return {
    myPart: firstOffered(controls, { sitOut, joinIn }),
    pace: firstOffered(controls, { wait, startNow, ready }),
    main: firstOffered(controls, {
      cancelCountdown: session.cancelOwnCountdown,
      // The fourth friend never sees the waiting room, where the others chose this.
      showLive: isInRound(shoot) && session.showLive,
      askForCamera: session.askForCamera,
      cameraApp: mainPicker === "cameraApp" && takeWithCameraApp,
      library: mainPicker === "library" && chooseFromLibrary,
      ownCountdown: session.startOwnCountdown,
      shootHere: session.takeCamera,
      lock: session.lock,
      unlock: session.unlock,
    }),
  };
}
