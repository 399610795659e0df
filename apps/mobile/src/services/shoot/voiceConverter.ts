import { isRefusal } from "@booth/protocol";
import type { DeviceAudio } from "../../types/audio";
import type { Shoot } from "../../types/shoot";
import type { Sound } from "../../types/takes";
import { Signal } from "../../utils/signal";
import { TOO_SHORT } from "./voiceRecorder";

const RETRY_MS = 2000;

/** Turns a browser's raw recording into a voice tag, once the encoder can be fetched. */
export class VoiceConverter {
  phase: Shoot["voiceSave"] = null;
  readonly changed = new Signal();
  /** Null if nothing could be made of the recording. */
  readonly finished = new Signal<[Sound | null]>();
  readonly failed = new Signal<[error: unknown]>();
  private raw: Sound | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly audio: Pick<DeviceAudio, "convert">) {}

  /** Works on this recording, and gives up any other. */
  follow(raw: Sound | null): void {
    if (raw === this.raw) return;
    clearTimeout(this.retry);
    this.raw = raw;
    this.phase = raw && "saving";
    if (raw) void this.convert(raw);
  }

  private async convert(raw: Sound): Promise<void> {
    try {
      const sound = (await this.audio.convert?.(raw)) ?? null;
      if (raw !== this.raw) return;
      if (!sound) this.failed.emit(TOO_SHORT);
      this.finished.emit(sound);
    } catch (error) {
      if (raw !== this.raw) return;
      if (isRefusal(error, "offline")) return this.retryLater(raw);
      if (isRefusal(error, "app_too_old")) return this.show("needsReload");
      this.failed.emit(error);
      this.finished.emit(null);
    }
  }

  private retryLater(raw: Sound): void {
    this.retry = setTimeout(() => void this.convert(raw), RETRY_MS);
    this.show("waiting");
  }

  private show(phase: Shoot["voiceSave"]): void {
    this.phase = phase;
    this.changed.emit();
  }
}
