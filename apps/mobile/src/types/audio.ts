import type { Sound } from "./takes";

export interface Playback {
  /** Resolves when the sound ends or is stopped, and rejects if it can't be played. */
  ended: Promise<void>;
  stop(): void;
}

export interface Recording {
  /**
   * Stops the microphone. Null if it caught nothing. A browser refuses with `offline` until its
   * encoder has come, and keeps the sound for the next call.
   */
  finish(): Promise<Sound | null>;
}

export interface DeviceAudio {
  play(uri: string): Playback;
  /** Gets the tick ready for as long as a booth is on show. Returns how to stop. */
  prepareTick(): () => void;
  /** The countdown's tick. It is decoration, so it never fails. */
  tick(): void;
  /** Never shows a prompt. */
  isMicrophoneDenied(): Promise<boolean>;
  /** Asks for the microphone, and reports its level from 0 to 1 until finished. */
  record(onLevel: (level: number) => void): Promise<Recording>;
}

export type RecorderState =
  | { phase: "idle" | "denied" | "starting" | "saving" }
  /** Recorded, and kept until the encoder can be fetched. */
  | { phase: "waiting" }
  | { phase: "recording"; level: number; msLeft: number };
