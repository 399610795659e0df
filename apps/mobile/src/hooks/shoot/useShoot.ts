import { useEffect } from "react";
import { client } from "../../services/appClient";
import { camera } from "../../services/appDevices";
import { audio } from "../../services/device/audio/audio";
import { cameraHelp } from "../../services/device/camera/camera";
import { useShootStore } from "../../stores/shoot";
import type { BoothRoom } from "../../types/booth";
import { isCameraProblem } from "../../utils/words/cameraWords";
import { progressOf, stageOf } from "../../utils/shootStage";

const askForCamera = () => void camera.open({ mayAsk: true });

/** What the views need of the camera. */
export const useCamera = () => ({
  ask: askForCamera,
  help: cameraHelp,
  takeOver: () => void client.booths.takeCamera(),
  preview: {
    ref: camera.setPreview,
    onLive: camera.reportLive,
    onFailure: camera.reportFailure,
  },
});

/** Runs my seat's camera for as long as the room is on show, and tells the others how I am doing. */
export function useShoot(room: BoothRoom) {
  const shoot = useShootStore();
  const stage = stageOf(room, shoot);
  const { booth, mySeat, holdsCamera } = room;

  const needsCamera = holdsCamera && !mySeat.cut;
  useEffect(() => {
    if (!needsCamera) return;
    void camera.open({ mayAsk: false });
    return () => camera.close();
  }, [needsCamera]);

  useEffect(() => audio.prepareTick(), []);

  // A countdown of my own that is no longer on show would fire by surprise.
  useEffect(() => () => client.shutter.cancelOwn(), [booth.state]);

  // Once the shutter has its moment, a prompt would cover the countdown.
  const isAtFill = booth.state === "shooting" && booth.shutterAt === null;
  const shouldAsk = isAtFill && shoot.camera === "unasked";
  useEffect(() => {
    if (shouldAsk) askForCamera();
  }, [shouldAsk]);

  const ready = shoot.camera === "live" || isCameraProblem(shoot.camera);
  const progress = progressOf(stage, shoot);
  useEffect(() => {
    client.shutter.setStatus({ ready, progress });
  }, [ready, progress]);
  useEffect(
    () => () => {
      if (client.tracker.booth) client.shutter.setStatus({ ready: false });
    },
    [],
  );

  return { shoot, stage };
}
