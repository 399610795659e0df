import type { CameraView } from "expo-camera";

/** Which way is down, in m/s², along the screen's right and top. */
export interface Gravity {
  x: number;
  y: number;
}

/** What a phone's preview gives the camera's driver. */
export interface Viewfinder {
  camera: CameraView;
  /** Only on Android, whose pictures turn with it. */
  gravity: () => Gravity | undefined;
}
