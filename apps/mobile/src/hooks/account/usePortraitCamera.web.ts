import { useEffect, useState } from "react";
import {
  BrowserCamera,
  cameraHelp,
} from "../../services/device/camera/camera.web";
import { pickPhoto } from "../../services/device/camera/photos";
import { CameraService } from "../../services/shoot/cameraService";
import type { Webcam } from "../../types/camera";
import type { Photo } from "../../types/takes";
import { showError } from "../../utils/toast";
import { useCameraSwitch } from "../shoot/useCameraSwitch";
import { useSignal } from "../useSignal";

// Not the booth's driver, so that no booth can get its frames.
const camera = new CameraService(new BrowserCamera());
camera.failed.on(showError);
const open = () => void camera.open({ mayAsk: true });

/** A computer's file input opens no camera app, so there a portrait is taken in a sheet. */
export function usePortraitCamera() {
  const [request, setRequest] = useState<{
    answer(photo: Photo | null): void;
  }>();
  const state = useSignal(camera.changed, () => camera.state);
  const onSwitch = useCameraSwitch(camera, state);

  useEffect(() => {
    if (!request) return;
    const stopListening = camera.taken.on((photo) => request.answer(photo));
    open();
    return () => {
      stopListening();
      camera.close();
    };
  }, [request]);

  const webcam: Webcam<HTMLVideoElement> | undefined = request && {
    state,
    opening: camera.opening,
    preview: {
      ref: camera.setPreview,
      onLive: camera.reportLive,
      onFailure: camera.reportFailure,
    },
    help: cameraHelp,
    onShoot: () => camera.shoot(),
    onRetry: open,
    onSwitch,
    onClose: () => request.answer(null),
  };

  const take = (onChosen: () => void) =>
    cameraHelp.hasCameraApp
      ? pickPhoto("camera", onChosen)
      : new Promise<Photo | null>((answer) => setRequest({ answer })).finally(
          () => {
            setRequest(undefined);
            onChosen();
          },
        );
  return { take, webcam: webcam ?? null };
}
