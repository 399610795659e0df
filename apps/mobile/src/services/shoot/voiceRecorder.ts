import { isRefusal, VOICE_LIMIT_MS } from "@booth/protocol";
import type { DeviceAudio, RecorderState, Recording } from "../../types/audio";
import type { Sound } from "../../types/takes";
import { Signal } from "../../utils/signal";

/** A recorder runs on a little after it is told to stop. */
const STOP_AFTER_MS = VOICE_LIMIT_MS - 150;

/** Records one voice tag at a time, and stops by itself at the limit. */
export class VoiceRecorder {
  state: RecorderState = { phase: "idle" };
  readonly changed = new Signal<[RecorderState]>();
  readonly recorded = new Signal<[Sound]>();
  readonly failed = new Signal<[error: unknown]>();
  private recording: Recording | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isWanted = false;

  constructor(
    private readonly audio: Pick<DeviceAudio, "isMicrophoneDenied" | "record">,
  ) {}

  /** Never shows a prompt. */
  async checkPermission(): Promise<void> {
    const isDenied = await this.audio.isMicrophoneDenied();
    const { phase } = this.state;
    if (phase === "idle" || phase === "denied") {
      this.show({ phase: isDenied ? "denied" : "idle" });
    }
  }

  async start(): Promise<void> {
    if (this.state.phase !== "idle") return;
    this.isWanted = true;
    this.show({ phase: "starting" });
    let endsAt = Infinity;
    const showLevel = (level: number) => {
      if (!this.recording) return;
      const msLeft = Math.max(0, endsAt - performance.now());
      this.show({ phase: "recording", level, msLeft });
    };

    try {
      this.recording = await this.audio.record(showLevel);
    } catch (error) {
      const isDenied = isRefusal(error, "microphone_denied");
      this.show({ phase: isDenied ? "denied" : "idle" });
      this.failed.emit(error);
      return;
    }
    endsAt = performance.now() + STOP_AFTER_MS;
    this.timer = setTimeout(() => void this.stop(), STOP_AFTER_MS);
    showLevel(0);
    // The person moved on while the permission's prompt was up.
    if (!this.isWanted) await this.finish({ keep: false });
  }

  /** Keeps what has been said so far. */
  stop(): Promise<void> {
    this.isWanted = false;
    return this.finish({ keep: true });
  }

  private async finish({ keep }: { keep: boolean }): Promise<void> {
    const { recording } = this;
    if (!recording) return;
    this.recording = null;
    clearTimeout(this.timer);
    this.show({ phase: "saving" });
    try {
      const sound = await recording.finish();
      if (keep && sound) this.recorded.emit(sound);
      else if (keep) this.failed.emit("That was too short. Record it again.");
    } catch (error) {
      this.failed.emit(error);
    }
    this.show({ phase: "idle" });
  }

  private show(state: RecorderState): void {
    this.state = state;
    this.changed.emit(state);
  }
}
