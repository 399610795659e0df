import { FRAME_JPEG_QUALITY } from "@booth/protocol";
import type { FrameSource } from "../../../types/live";
import { draftStorage } from "../storage/draftStorage";
import { takeStill } from "./camera";
import { readPhoto } from "./photoFile";

const frameOf = (side: number) => ({
  resize: () => ({ width: side, height: side }),
  quality: FRAME_JPEG_QUALITY,
});

/** expo-camera hands out no preview frames, so each is a silent still. */
export const frameSource: FrameSource = {
  quietMs: 1500,
  grab: async (side) => (await takeStill(frameOf(side))).bytes,
  shrink: async (take, side) =>
    (await readPhoto(draftStorage.uriOf(take), frameOf(side))).bytes,
};
