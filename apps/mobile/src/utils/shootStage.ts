import type { SeatProgress } from "@booth/protocol";
import type { BoothRoom } from "../types/booth";
import type { ShootState, Stage } from "../types/shoot";
import { isCameraProblem } from "./words/cameraWords";

export function stageOf(room: BoothRoom, shoot: ShootState): Stage {
  if (room.mySeat.cut || shoot.isLocking) return "locked";
  if (!room.holdsCamera) return "elsewhere";
  if (shoot.isTaking) return "taking";
  // A seat without a camera goes on choosing its photo while the others count down.
  if (shoot.countdown && !isCameraProblem(shoot.camera)) return "counting";
  return shoot.picture ? "review" : "posing";
}

/** What the other seats are told that I am doing. */
export function progressOf(stage: Stage, { upload }: ShootState): SeatProgress {
  if (stage !== "review" && stage !== "locked") return "posing";
  return upload && upload.phase !== "sent" ? "uploading" : "reviewing";
}
