import type { ShootParts } from "../../../types/shoot";
import { isCameraProblem } from "../../../utils/words/cameraWords";

/** The control for being seen. "Hide me" is there at every stage, for as long as it has work to do. */
export function liveChoiceOf(
  { shoot: { camera, stage, countdown }, live }: ShootParts,
  askForCamera: () => void,
) {
  if (live?.isChosen) {
    const icon = "eye-off-outline" as const;
    return { label: "Hide me", icon, onPress: live.hide };
  }
  const hasNothingToShow =
    isCameraProblem(camera) || stage === "locked" || stage === "elsewhere";
  if (!live || hasNothingToShow) return null;
  return {
    label: "Show me live",
    icon: "videocam" as const,
    onPress() {
      live.show();
      // A prompt never comes up during a countdown.
      if (camera === "unasked" && !countdown) askForCamera();
    },
  };
}
