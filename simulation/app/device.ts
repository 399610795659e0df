import type { Draft } from "../../apps/mobile/src/types/takes";

export const CAMERAS = ["quick", "slow", "prompting", "refused"] as const;

/** What outlasts a reload, and is shared by the tabs of one browser. */
export class Device {
  readonly stored = new Map<string, string>();
  draft: Draft | null = null;
  /** It has had two tabs open at once. */
  wasShared = false;
  camera: (typeof CAMERAS)[number] = "quick";
  /** How long the next voice tag takes to encode. */
  encodingMs = 50;
}
