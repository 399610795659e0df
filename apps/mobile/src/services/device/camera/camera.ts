import { Refusal } from "@booth/protocol";
import { Camera, PermissionStatus, type CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { Linking } from "react-native";
import type { CameraDriver, PermissionHelp } from "../../../types/camera";
import { viewfinderOf } from "../../../utils/cutSize";
import { readPhoto } from "./photoFile";

const PERMISSIONS = {
  [PermissionStatus.GRANTED]: "granted",
  [PermissionStatus.UNDETERMINED]: "unasked",
  [PermissionStatus.DENIED]: "denied",
} as const;

export const cameraHelp: PermissionHelp = {
  words: "To shoot with the others, allow the camera in Settings.",
  openSettings: () => void Linking.openSettings(),
};

let view: CameraView | null = null;

/** On a phone the preview owns the camera: it runs for as long as that view is mounted. */
export const cameraDriver: CameraDriver<CameraView> = {
  async permission() {
    return PERMISSIONS[(await Camera.getCameraPermissionsAsync()).status];
  },

  async start() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? "starting" : "denied";
  },

  stop() {
    view = null;
  },

  show(preview) {
    view = preview;
  },

  async take() {
    if (!view) throw new Refusal("camera_failed");
    // The preview's `mirror` prop flips the picture. `skipProcessing` would leave it on its side.
    const { uri } = await view.takePictureAsync();
    try {
      return await readPhoto(uri, { crop: viewfinderOf });
    } finally {
      new File(uri).delete();
    }
  },
};
