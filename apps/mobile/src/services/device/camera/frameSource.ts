import { COUNTDOWN_MS, FRAME_JPEG_QUALITY, Refusal } from "@booth/protocol";
import { Platform } from "react-native";
import type { FrameSource } from "../../../types/live";
import { draftStorage } from "../storage/draftStorage";
import { takeStill } from "./camera";
import { readPhoto } from "./photoFile";

const ANDROID_LIMIT_MS = 3000;

const frameOf = (side: number) => ({
  resize: () => ({ width: side, height: side }),
  quality: FRAME_JPEG_QUALITY,
});

/** Android may never answer. iOS always does, and there a second still would queue behind the first. */
function withinLimit<T>(still: Promise<T>): Promise<T> {
  if (Platform.OS !== "android") return still;
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Refusal("camera_failed"));
    const timer = setTimeout(giveUp, ANDROID_LIMIT_MS);
    still.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** expo-camera hands out no preview frames, so each is a silent still. */
export const frameSource: FrameSource = {
  quietMs: COUNTDOWN_MS,
  restMs: 300,
  grab: async (side) => (await withinLimit(takeStill(frameOf(side)))).bytes,
  shrink: async (take, side) =>
    (await readPhoto(draftStorage.uriOf(take), frameOf(side))).bytes,
};
