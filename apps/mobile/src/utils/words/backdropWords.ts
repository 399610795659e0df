import { hasBackdrop } from "@booth/protocol";
import type { BackdropState, ShootParts } from "../../types/shoot";

interface BackdropWords {
  message: string;
  /** The label of the button that changes it. */
  action?: string;
}

const KEEP_ROOM = "Keep my room";
const ANYWAY = "Use backdrop anyway";

const IN_REVIEW: Record<BackdropState, BackdropWords> = {
  making: { message: "Making your backdrop…", action: KEEP_ROOM },
  on: { message: "Your backdrop is on.", action: KEEP_ROOM },
  off: { message: "This one locks with your room.", action: "Use backdrop" },
  nobody: {
    message: "Your room stays: we found nobody in it.",
    action: ANYWAY,
  },
  outline: {
    message: "Your room stays: your outline wasn't clear.",
    action: ANYWAY,
  },
  failed: {
    message: "The backdrop didn't work, so this locks with your room.",
    action: "Try backdrop again",
  },
};

/** Whether my room will be seen, wherever the look has a backdrop. */
export function backdropWords({
  room: { booth, mySeat },
  shoot,
  controls,
}: ShootParts): BackdropWords | null {
  if (!hasBackdrop(booth.lookId) || shoot.stage === "elsewhere") return null;
  if (shoot.stage === "locked") {
    const isOn = mySeat.cut?.hasBackdrop ?? shoot.backdrop === "on";
    return isOn ? null : { message: "Your cut is locked with your room." };
  }
  if (shoot.stage === "review" && shoot.backdrop)
    return IN_REVIEW[shoot.backdrop];
  return {
    message:
      (controls.showLive ?? controls.hideLive)
        ? "Live, friends see your room, not the backdrop."
        : "The backdrop comes after the shot.",
  };
}
