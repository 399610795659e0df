import type { FriendsView } from "../types/live";
import type { Shoot } from "../types/shoot";
import { isCameraProblem } from "./words/cameraWords";

/** What my cell shows on the others' screens. The sender and my own label both read this. */
export function friendsSee(shoot: Shoot): FriendsView {
  const { stage, camera, liveLink } = shoot;
  if (stage === "locked") return "cut";
  if (!shoot.isLiveChosen || !shoot.isInView) return "nothing";
  if (stage === "elsewhere" || liveLink === "blocked") return "nothing";
  if (stage === "review") return shoot.isShotShared ? "shot" : "nothing";
  if (isCameraProblem(camera)) return "nothing";
  if (camera === "muted") return "paused";
  const isOnAir = camera === "live" && liveLink === "up" && shoot.isWarned;
  return isOnAir ? "camera" : "soon";
}
