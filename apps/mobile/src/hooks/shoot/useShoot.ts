import { useFocusEffect } from "@react-navigation/native";
import { shootSession } from "../../services/appShoot";
import { cameraHelp } from "../../services/device/camera/camera";
import { pickPhoto } from "../../services/device/camera/photos";
import type { Shoot } from "../../types/shoot";
import { useSignal } from "../useSignal";

/** The shoot as it stands. The camera runs for as long as the caller's screen is on show. */
export function useShoot(): Shoot {
  useFocusEffect(shootSession.show);
  return useSignal(shootSession.changed, () => shootSession.snapshot);
}

/** For its actions. */
export const useShootSession = () => shootSession;

const CAMERA = {
  help: cameraHelp,
  preview: {
    ref: shootSession.camera.setPreview,
    onLive: shootSession.camera.reportLive,
    onFailure: shootSession.camera.reportFailure,
  },
  chooseFromLibrary: () =>
    void shootSession.chooseFrom((onChosen) => pickPhoto("library", onChosen)),
  takeWithCameraApp: () =>
    void shootSession.chooseFrom((onChosen) => pickPhoto("camera", onChosen)),
};

/** What the views need of this platform's camera and library. */
export const useCamera = () => CAMERA;
