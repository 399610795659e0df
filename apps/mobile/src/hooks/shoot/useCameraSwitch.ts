import { useEffect, useState } from "react";
import type { CameraService } from "../../services/shoot/cameraService";
import type { CameraState } from "../../types/camera";

/** Turns to the next camera. Null where there is only one. */
export function useCameraSwitch<Preview>(
  camera: CameraService<Preview>,
  state: CameraState,
): (() => void) | null {
  const [hasSeveral, setHasSeveral] = useState(false);
  // A browser lists its cameras only once one is allowed, so each new state is a reason to look.
  useEffect(() => camera.watchChoice(setHasSeveral), [camera, state]);
  return hasSeveral ? () => void camera.switchToNext() : null;
}
