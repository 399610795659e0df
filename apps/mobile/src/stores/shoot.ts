import { create } from "zustand";
import type { RecorderState } from "../types/audio";
import type { ShootState } from "../types/shoot";

export const useShootStore = create<ShootState>(() => ({
  camera: "off",
  cameraOpening: 0,
  isTaking: false,
  countdown: null,
  hasMissed: false,
  picture: null,
  earlier: null,
  voice: null,
  upload: null,
  isLocking: false,
}));

/** Apart from the rest, since the level meter changes many times a second. */
export const useRecorderStore = create<{ recorder: RecorderState }>(() => ({
  recorder: { phase: "idle" },
}));
