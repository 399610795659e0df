import { client } from "./appClient";
import { audio } from "./device/audio/audio";
import { cameraDriver } from "./device/camera/camera";
import { frameSource } from "./device/camera/frameSource";
import { draftStorage } from "./device/storage/draftStorage";
import { haptics } from "./device/system/haptics";
import { ShootSession } from "./shoot/shootSession";

/** The app's one shoot session, on this device's camera, microphone and storage. */
export const shootSession = new ShootSession(client, {
  camera: cameraDriver,
  audio,
  haptics,
  drafts: draftStorage,
  live: { WebSocket, frames: frameSource },
});

export const liveFrames = shootSession.live;
