import {
  isGathering,
  type Attention,
  type Focus,
  type PoseId,
  type Reaction,
  type SeatProgress,
} from "@booth/protocol";
import type { DeviceAudio } from "../../types/audio";
import type { CameraDriver } from "../../types/camera";
import type { LiveDevices } from "../../types/live";
import type { Shoot, ShownDraft } from "../../types/shoot";
import type { DraftStorage, Photo } from "../../types/takes";
import { isShallowEqual } from "../../utils/isShallowEqual";
import { mayShoot } from "../../utils/shootSeats";
import { Signal } from "../../utils/signal";
import { isCameraProblem } from "../../utils/words/cameraWords";
import type { Client } from "../client";
import { CameraService } from "./cameraService";
import { LiveFrames } from "./liveFrames";
import { choicesOf, stageOf } from "./shootStage";
import { shownDraft } from "./shownDraft";
import { VoiceRecorder } from "./voiceRecorder";

export interface ShootDevices<Preview> {
  camera: CameraDriver<Preview>;
  audio: Omit<DeviceAudio, "play">;
  haptics: Record<"tap" | "shutter" | "success", () => void>;
  drafts: DraftStorage;
  /** Null for a seat that neither sends nor shows live frames. */
  live: LiveDevices | null;
}

/** Private windows and full disks refuse storage. The draft then lasts as long as the app runs. */
const withoutStorage = () => null;

/**
 * My seat from the waiting room to the lock. Whatever happens ends in `update`, which sets the
 * devices to what the booth needs, publishes one snapshot and tells the other seats.
 */
export class ShootSession<Preview = unknown> {
  snapshot: Shoot;
  readonly changed = new Signal();
  /** Something that the person should be told went wrong. */
  readonly failed = new Signal<[error: unknown]>();
  readonly camera: CameraService<Preview>;
  readonly recorder: VoiceRecorder;
  readonly live: LiveFrames;
  private draft: ShownDraft;
  private isOnShow = false;
  /** Not the same as not being on show: a new seat is on its way to the room. */
  private hasLeftRoom = false;
  private isInForeground = false;
  private isLocking = false;
  private mayRecord = false;

  constructor(
    private readonly client: Client,
    private readonly devices: ShootDevices<Preview>,
  ) {
    const { cuts, shutter, tracker } = client;
    const { audio, drafts, haptics } = devices;
    const camera = (this.camera = new CameraService(devices.camera));
    const recorder = (this.recorder = new VoiceRecorder(audio));
    const live = (this.live = new LiveFrames(
      client,
      devices.live,
      () => this.snapshot,
    ));
    this.draft = shownDraft(cuts.draft, drafts);
    this.snapshot = this.read();

    let isShared = false;
    shutter.fired.on((kind, moment) => {
      camera.shoot(moment);
      isShared = kind === "shared";
    });
    shutter.changed.on((state) => {
      const isDigit = state.phase === "counting" && state.digit !== null;
      if (!isDigit || this.read().stage !== "counting") return;
      audio.tick();
      haptics.tap();
    });
    camera.taken.on((photo) => {
      live.noteShot(photo);
      cuts.setPicture(photo, "camera", isShared);
    });
    // No camera says when it exposes, and Android's does so late: a buzz any sooner would shake it.
    camera.taken.on(() => {
      audio.tick();
      haptics.shutter();
    });
    recorder.recorded.on((sound, isCutOff) => {
      if (!isCutOff || !cuts.draft?.voice) cuts.setVoice(sound);
    });
    cuts.changed.on((draft) => {
      this.draft = shownDraft(draft, drafts);
      drafts.save(draft).catch(withoutStorage);
    });
    tracker.changed.on((booth, previous) => {
      if (booth?.id !== previous?.id) {
        this.hasLeftRoom = false;
        recorder.discard();
      }
      // A countdown of my own that is no longer on show would fire by surprise.
      if (booth?.state !== previous?.state) shutter.cancelOwn();
    });
    for (const part of [camera, recorder]) part.failed.on(this.fail);
    const parts = [
      tracker,
      shutter,
      camera,
      recorder,
      live,
      cuts,
      cuts.uploads,
    ];
    for (const part of parts) part.changed.on(() => this.update());

    void drafts
      .load()
      .catch(withoutStorage)
      .then((draft) => cuts.restore(draft));
  }

  /** The room is on show, so the camera may run. Returns how to say that it no longer is. */
  readonly show = (): (() => void) => {
    const releaseTick = this.devices.audio.prepareTick();
    this.isOnShow = true;
    this.hasLeftRoom = false;
    this.update();
    return () => {
      releaseTick();
      this.isOnShow = false;
      this.hasLeftRoom = true;
      this.client.shutter.cancelOwn();
      this.update();
    };
  };

  setInForeground(isInForeground: boolean): void {
    const { camera, recorder } = this;
    this.isInForeground = isInForeground;
    if (isInForeground) {
      this.client.clock.resync();
      // The person may be back from Settings, or from the call that held the camera.
      if (isCameraProblem(camera.state)) void camera.open({ mayAsk: false });
      if (recorder.state.phase === "denied") void recorder.checkPermission();
    } else if (recorder.state.phase === "recording") {
      // Timers stop in the background, so the limit would not be kept. Android's permission prompt
      // counts as the background too, and must not cancel the recording that it is asking for.
      void recorder.cutOff();
    }
    this.update();
  }

  readonly askForCamera = () => void this.camera.open({ mayAsk: true });
  readonly takeCamera = () => void this.client.booths.takeCamera();
  readonly startOwnCountdown = () => this.client.shutter.startOwn();
  readonly cancelOwnCountdown = () => this.client.shutter.cancelOwn();
  readonly choosePicture = (id: string) => this.client.cuts.choosePicture(id);
  readonly moveCrop = (focus: Focus) => this.client.cuts.setFocus(focus);
  readonly removeVoice = () => this.client.cuts.setVoice(null);
  readonly retryUpload = () => this.client.cuts.upload();
  readonly unlock = () => this.client.booths.unlockCut();
  readonly choosePose = (id: PoseId | null) =>
    this.client.booths.choosePose(id);
  readonly react = (reaction: Reaction) => this.client.booths.react(reaction);
  readonly wait = () => this.client.booths.wait();
  readonly ready = () => this.client.booths.ready();
  readonly startNow = () => this.client.booths.startNow();
  readonly sitOut = () => this.client.booths.sitOut(true);
  readonly joinIn = () => this.client.booths.sitOut(false);

  readonly showLive = (): void => {
    const { camera, countdown } = this.snapshot;
    this.live.show();
    // A prompt never comes up during a countdown.
    if (camera === "unasked" && !countdown) this.askForCamera();
  };

  /** Whoever asks is in the round, even if they had locked. */
  readonly shootAgain = async (): Promise<void> => {
    if (this.client.tracker.mySeat?.cut) await this.unlock();
    await this.client.booths.shootAgain();
  };

  /** Some browsers never say that their picker was dismissed, so nothing may wait for this. */
  async chooseFrom(picker: () => Promise<Photo | null>): Promise<void> {
    const photo = await picker().catch(this.fail);
    // A picker can take the camera and leave its preview black, with no error.
    this.camera.pause();
    if (!photo) return;
    this.client.cuts.setPicture(photo, "library");
    if (this.snapshot.canSitOut) await this.sitOut().catch(this.fail);
  }

  /** The cut shows as locked at once, and goes back only if the server says no. */
  readonly lock = async (): Promise<void> => {
    if (this.isLocking) return;
    this.devices.haptics.success();
    this.isLocking = true;
    this.update();
    await this.client.cuts.lock().catch(this.fail);
    this.isLocking = false;
    this.update();
  };

  private readonly fail = (error: unknown) => {
    this.failed.emit(error);
    return null;
  };

  private read(): Shoot {
    const { booths, cuts, shutter, tracker } = this.client;
    const shown = {
      camera: this.camera.state,
      cameraOpening: this.camera.opening,
      countdown: shutter.state.phase === "counting" ? shutter.state : null,
      hasMissed: shutter.state.phase === "missed",
      isRecording: this.recorder.isBusy,
      upload: cuts.uploadState,
      isInView: this.isInView,
      ...this.live.facts,
      ...this.draft,
    };
    const facts = {
      ...shown,
      booth: tracker.booth,
      mySeat: tracker.mySeat,
      holdsCamera: booths.holdsCamera,
      isTaking: this.camera.isTaking,
      isLocking: this.isLocking,
    };
    return { ...shown, ...choicesOf(facts), stage: stageOf(facts) };
  }

  private get isInView(): boolean {
    return this.isOnShow && this.isInForeground;
  }

  private get attention(): Attention {
    // Android's permission prompt counts as the background.
    const isPrompted =
      this.camera.state === "asking" ||
      this.recorder.state.phase === "starting";
    if (!this.isInForeground && !isPrompted) return "other_app";
    if (this.hasLeftRoom) return "other_screen";
    return this.recorder.isBusy ? "recording" : "booth";
  }

  private update(): void {
    // A render now could make the page miss that frame. The camera calls again once it has it.
    if (this.camera.isAwaitingFrame) return;
    const { shutter, status } = this.client;
    shutter.setInView(this.isInView);
    this.runCamera();
    this.runRecorder();
    this.live.link.setWanted(this.isInForeground);

    const next = this.read();
    if (!isShallowEqual(next, this.snapshot)) {
      this.snapshot = next;
      this.changed.emit();
    }
    this.live.follow();
    const { camera } = this.snapshot;
    status.set({
      ready: camera === "live" || isCameraProblem(camera),
      attention: this.attention,
      progress: progressOf(this.snapshot),
    });
  }

  private runCamera(): void {
    const { booths, tracker } = this.client;
    const { camera } = this;
    const isNeeded = mayShoot(tracker.mySeat, booths.holdsCamera);
    if (!this.isOnShow || !isNeeded) return camera.close();
    // The system may take the camera meanwhile and never say so.
    if (!this.isInForeground) return camera.pause();

    // Once the shutter has its moment, a prompt would cover the countdown.
    const mayAsk = tracker.booth && isGathering(tracker.booth);
    if (camera.state === "off") void camera.open({ mayAsk: false });
    else if (camera.state === "unasked" && mayAsk) this.askForCamera();
  }

  private runRecorder(): void {
    const isShooting = this.client.tracker.booth?.state === "shooting";
    const mayRecord =
      this.isOnShow && isShooting && this.read().stage === "review";
    if (mayRecord === this.mayRecord) return;
    this.mayRecord = mayRecord;
    void (mayRecord ? this.recorder.checkPermission() : this.recorder.cutOff());
  }
}

/** What the other seats are told that I am doing. */
function progressOf({ stage, upload }: Shoot): SeatProgress {
  if (stage !== "review" && stage !== "locked") return "posing";
  return upload && upload.phase !== "sent" ? "uploading" : "reviewing";
}
