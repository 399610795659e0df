import { isRefusal, VOICE_LIMIT_MS } from "@booth/protocol";
import type { DeviceAudio, RecorderState, Recording } from "../../types/audio";
import type { Sound } from "../../types/takes";
import { Signal } from "../../utils/signal";

/** A recorder runs on a little after it is told to stop. */
const STOP_AFTER_MS = VOICE_LIMIT_MS - 150;

export const TOO_SHORT = "That was too short. Record it again.";

type Result = "whole" | "cutOff" | "unwanted";

/** Records one voice tag at a time, and stops by itself at the limit. */
export class VoiceRecorder {
  state: RecorderState = { phase: "idle" };
  readonly changed = new Signal<[RecorderState]>();
  readonly recorded = new Signal<[Sound, isCutOff: boolean]>();
  readonly failed = new Signal<[error: unknown]>();
  private recording: Recording | null = null;
  private unsaved: Recording | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isWanted = false;

  constructor(
    private readonly audio: Pick<DeviceAudio, "isMicrophoneDenied" | "record">,
  ) {}

  get isBusy(): boolean {
    return this.state.phase !== "idle" && this.state.phase !== "denied";
  }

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
      this.recording = await this.audio.record(showLevel, this.handleLoss);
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
    if (!this.isWanted) await this.finish("unwanted");
  }

  stop(): Promise<void> {
    return this.finish("whole");
  }

  /** Stops a recording that the person had not finished. */
  cutOff(): Promise<void> {
    return this.finish("cutOff");
  }

  /** Gives up a recording that is not saved yet. */
  discard(): void {
    if (!this.unsaved) return;
    this.unsaved = null;
    this.show({ phase: "idle" });
  }

  private readonly handleLoss = (): void => {
    if (!this.recording) return;
    this.failed.emit("The microphone stopped, and so did the recording.");
    void this.cutOff();
  };

  private async finish(result: Result): Promise<void> {
    const { recording } = this;
    this.isWanted = false;
    if (!recording) return;
    this.recording = null;
    clearTimeout(this.timer);
    this.unsaved = recording;
    this.show({ phase: "saving" });
    await this.save(recording, result);
  }

  private async save(recording: Recording, result: Result): Promise<void> {
    try {
      const sound = await recording.finish();
      if (recording !== this.unsaved) return;
      if (sound && result !== "unwanted")
        this.recorded.emit(sound, result === "cutOff");
      else if (result === "whole") this.failed.emit(TOO_SHORT);
    } catch (error) {
      if (recording !== this.unsaved) return;
      this.failed.emit(error);
    }
    this.unsaved = null;
    this.show({ phase: "idle" });
  }

  private show(state: RecorderState): void {
    this.state = state;
    this.changed.emit(state);
  }
}
