import type { Sound } from "./takes";

export interface Playback {
  /** Resolves when the sound ends or is stopped, and rejects if it can't be played. */
  ended: Promise<void>;
  stop(): void;
}

export interface Recording {
  /** Stops the microphone. Null if it caught nothing. */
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
  record(
    onLevel: (level: number) => void,
    onLost: () => void,
  ): Promise<Recording>;
  /**
   * Only in a browser, whose recordings are raw. Null if there is no sound in it. Refuses with
   * `offline` until the encoder has come.
   */
  convert?(raw: Sound): Promise<Sound | null>;
}

export type RecorderState =
  | { phase: "idle" | "denied" | "starting" | "saving" }
  | { phase: "recording"; level: number; msLeft: number };
