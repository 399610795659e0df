// For browsers: which camera to open, where a computer has several.
import { CUT_LONG_SIDE } from "@booth/protocol";
import { z } from "zod";
import { keyValue } from "../storage/keyValue";

const KEY = "webcam";
const SIZE = {
  width: { ideal: (CUT_LONG_SIDE * 4) / 3 },
  height: { ideal: CUT_LONG_SIDE },
};

/** The camera that was last opened or chosen. */
let current: string | undefined;

/** A cut is a mirrored selfie, so a phone's back cameras are left out. Firefox can't say which they are. */
const facesAway = (device: Partial<InputDeviceInfo>) =>
  device.getCapabilities?.().facingMode?.includes("environment");

/** A browser gives the ids only once the camera is allowed. */
export async function webcamIds(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter((device) => device.kind === "videoinput" && !facesAway(device))
    .map(({ deviceId }) => deviceId);
}

/** Opens the chosen camera, or the browser's own choice if there is none or it has gone. */
export async function openWebcam(): Promise<MediaStream> {
  const open = (which: MediaTrackConstraints) =>
    navigator.mediaDevices.getUserMedia({ video: { ...SIZE, ...which } });
  const openAny = () => open({ facingMode: "user" });

  const chosen = await keyValue.read(KEY, z.string());
  const stream = await (chosen === null
    ? openAny()
    : open({ deviceId: { exact: chosen } }).catch((error: Error) => {
        if (error.name !== "OverconstrainedError") throw error;
        return openAny();
      }));
  current = stream.getVideoTracks()[0]?.getSettings().deviceId;
  return stream;
}

export async function chooseNextWebcam(): Promise<void> {
  const ids = await webcamIds();
  // A camera that would not open is the browser's own choice, which it lists first.
  const index = Math.max(0, ids.indexOf(current ?? ""));
  current = ids[(index + 1) % ids.length];
  await keyValue.write(KEY, current ?? null);
}

export const isWebcamPluggedIn = async (): Promise<boolean> =>
  (await webcamIds()).includes(current ?? "");
