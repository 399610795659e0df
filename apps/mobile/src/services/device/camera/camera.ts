import { Refusal, type Size } from "@booth/protocol";
import { Camera } from "expo-camera";
import { AppState, Dimensions, Linking } from "react-native";
import type { CameraDriver, PermissionHelp } from "../../../types/camera";
import type { Gravity, Viewfinder } from "../../../types/phoneCamera";
import type { Photo } from "../../../types/takes";
import { viewfinderOf } from "../../../utils/cutSize";
import { obtainPermission } from "../system/permission";
import { readPhoto, type PhotoOptions } from "./photoFile";

/** With less pull towards its top, a phone lies too flat for Android to call it upside down. */
const UPSIDE_DOWN_PULL = 3;
const BUSY_RETRY_MS = 15;

export const cameraHelp: PermissionHelp = {
  words: "To shoot with the others, allow the camera in Settings.",
  openSettings: () => void Linking.openSettings(),
};

let viewfinder: Viewfinder | null = null;

/**
 * Past 45°, Android turns the picture to keep it level, and not the viewfinder. The picture's
 * shape tells whether it did so sideways, and gravity tells which way.
 */
function turnBack(picture: Size, gravity: Gravity | undefined): number {
  if (!gravity) return 0;
  const isWide = ({ width, height }: Size) => width > height;
  if (isWide(picture) !== isWide(Dimensions.get("screen")))
    return Math.sign(gravity.x) * -90;
  return gravity.y > UPSIDE_DOWN_PULL ? 180 : 0;
}

/** The viewfinder's square, as it is shown. */
export async function takeStill(options: PhotoOptions = {}): Promise<Photo> {
  // On iOS, a picture during an interruption raises an exception that ends the app.
  if (!viewfinder || AppState.currentState !== "active")
    throw new Refusal("camera_failed");

  // A reference stays in memory, where a file would be encoded and decoded once more.
  const taking = viewfinder.camera.takePictureAsync({
    pictureRef: true,
    shutterSound: false,
    // iOS encodes even a reference.
    quality: options.quality,
  });
  const gravity = viewfinder.gravity();

  const picture = await taking;
  return readPhoto(picture, {
    crop: viewfinderOf,
    turn: (size) => turnBack(size, gravity),
    ...options,
  }).finally(() => picture.release());
}

const isBusy = (error: unknown) =>
  error instanceof Error &&
  "code" in error &&
  error.code === "ERR_CAMERA_NOT_READY";

/**
 * iOS refuses while it exposes a live frame, and does not say when that is over. The frame's own
 * promise also waits for its processing, which can take seconds, so the shot keeps asking.
 */
async function takeShot(): Promise<Photo> {
  try {
    return await takeStill();
  } catch (error) {
    if (!isBusy(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, BUSY_RETRY_MS));
    return takeShot();
  }
}

/** On a phone the preview owns the camera: it runs for as long as that view is mounted. */
export const cameraDriver: CameraDriver<Viewfinder> = {
  async permission() {
    // Android calls a lapsed "Only this time" denied, though it will ask again.
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "unasked" : "denied";
  },

  async start() {
    const granted = await obtainPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    );
    return granted ? "starting" : "denied";
  },

  stop() {
    viewfinder = null;
  },

  show(preview) {
    viewfinder = preview;
  },

  take: takeShot,
};
