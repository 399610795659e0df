import type { CameraProblem, CameraState } from "../types/camera";

export const CAMERA_PROBLEMS: Record<
  CameraProblem,
  { title: string; advice: string }
> = {
  denied: {
    title: "The camera is off",
    advice: "Choose a photo from your library instead.",
  },
  busy: {
    title: "The camera is busy",
    advice:
      "A video call or another app may be using it. Close that, or choose a photo.",
  },
  missing: {
    title: "No camera found",
    advice: "Choose a photo from your library instead.",
  },
  insecure: {
    title: "The camera needs HTTPS",
    advice:
      "Browsers give no camera to a page on plain HTTP. Choose a photo instead.",
  },
};

export const isCameraProblem = (state: CameraState): state is CameraProblem =>
  state in CAMERA_PROBLEMS;

export const showsPreview = (state: CameraState): boolean =>
  state === "starting" || state === "live";
