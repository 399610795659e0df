import type { CutSource, Focus, Refusal, Size } from "@booth/protocol";

/** An upright picture, encoded and no larger than a cut. */
export interface Photo extends Size {
  bytes: Uint8Array;
}

/** Gives null if the person changes their mind. It calls `onChosen` before it opens their file. */
export type PhotoPicker = (onChosen: () => void) => Promise<Photo | null>;

/** AAC sound in an M4A file, unless it is called raw. */
export interface Sound {
  bytes: Uint8Array;
  ms: number;
}

export interface PictureTake extends Photo {
  kind: "picture";
  id: string;
  source: CutSource;
  focus: Focus;
  /** The shared round that took it, if one did. */
  round?: number;
  /** Absent until I say. The backdrop is then used if the model is sure of it. */
  wantsBackdrop?: boolean;
}

export interface VoiceTake extends Sound {
  kind: "voice";
  id: string;
}

export type Take = PictureTake | VoiceTake;

/** What this device would lock in one booth. */
export interface Draft {
  boothId: string;
  /** Oldest first. */
  pictures: PictureTake[];
  /** The picture on show, which a lock would name. */
  chosenId: string | null;
  /** The last that I chose myself. No number of shared rounds pushes it out of the row. */
  keptId: string | null;
  /** The last round that had fired when the picture on show was shot or chosen. */
  chosenInRound?: number;
  voice: VoiceTake | null;
  /** A browser's recording, until it is converted and replaces `voice`. */
  rawVoice?: Sound | null;
  /** A recording is under way, of which nothing is stored yet. */
  isRecording?: boolean;
}

export type Upload =
  /** `sent` runs from 0 to 1. */
  | { phase: "sending"; sent: number; isRetry: boolean }
  | { phase: "sent" }
  | { phase: "failed"; refusal: Refusal };

/** Where the draft outlives a reload or a killed app. */
export interface DraftStorage {
  load(): Promise<Draft | null>;
  /** Also deletes every take that the draft no longer holds. */
  save(draft: Draft | null): Promise<void>;
  /** A local address that shows or plays the take. */
  uriOf(take: Take): string;
}
