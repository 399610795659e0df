import { pickPhoto } from "../../services/device/camera/photos";

/** A phone has a camera app, so it needs no sheet of ours. */
export const usePortraitCamera = () => ({
  take: (onChosen: () => void) => pickPhoto("camera", onChosen),
  webcam: null,
});
