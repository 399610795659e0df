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
import type { DraftStorage, PhotoPicker } from "../../types/takes";
import { isShallowEqual } from "../../utils/isShallowEqual";
import { mayShoot } from "../../utils/shootSeats";
import { isComplete } from "../../utils/shootControls";
import { Signal } from "../../utils/signal";
import { isCameraProblem } from "../../utils/words/cameraWords";
import { LIVE_BLOCKED, RECORDING_LOST } from "../../utils/words/shootWords";
import type { Client } from "../client";
import { Backdrops } from "./backdrops";
import { CameraService } from "./cameraService";
import { LiveFrames } from "./liveFrames";
import { LockedTakes } from "./lockedTakes";
import { PhotoPicks } from "./photoPicks";
import { choicesOf, stageOf } from "./shootStage";
import { shownDraft } from "./shownDraft";
import { VoiceConverter } from "./voiceConverter";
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
  private readonly converter: VoiceConverter;
  private readonly backdrops: Backdrops;
  private readonly lockedTakes: LockedTakes;
  private readonly picks = new PhotoPicks();
  private draft: ShownDraft;
  /** The last shared round of this booth in which my shutter fired, with a picture or without. */
  private firedRound: number | undefined;
  /** My own 3-2-1 gave no picture, and I have done nothing since. */
  private hasMissedOwn = false;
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
    const backdrops = (this.backdrops = new Backdrops(client));
    const live = (this.live = new LiveFrames(
      client,
      devices.live,
      () => this.snapshot,
      backdrops,
    ));
    const converter = (this.converter = new VoiceConverter(audio));
    const { picks } = this;
    this.lockedTakes = new LockedTakes(client);
    this.draft = shownDraft(cuts.draft, drafts, backdrops);
    this.snapshot = this.read();

    let round: number | undefined;
    shutter.fired.on((kind, moment) => {
      camera.shoot(moment);
      round = kind === "shared" ? tracker.booth?.round : undefined;
      this.firedRound = round ?? this.firedRound;
      this.hasMissedOwn = kind === "own" && !camera.isTaking;
    });
    shutter.changed.on((state) => {
      if (state.phase === "counting") this.hasMissedOwn = false;
      if (state.phase === "missed")
        this.hasMissedOwn = this.snapshot.countdown?.kind === "own";
      const isDigit = state.phase === "counting" && state.digit !== null;
      if (!isDigit || this.read().stage !== "counting") return;
      audio.tick();
      haptics.tap();
    });
    camera.taken.on((photo) => {
      live.noteShot(photo);
      cuts.setPicture(photo, "camera", round);
    });
    // No camera says when it exposes, and Android's does so late: a buzz any sooner would shake it.
    camera.taken.on(() => {
      audio.tick();
      haptics.shutter();
    });
    recorder.recorded.on((sound, isCutOff) => {
      if (isCutOff && cuts.draft?.voice) return;
      if (audio.convert) cuts.setRawVoice(sound);
      else cuts.setVoice(sound);
    });
    recorder.changed.on(({ phase }) =>
      cuts.setRecording(phase === "recording" || phase === "saving"),
    );
    converter.finished.on((sound) =>
      sound ? cuts.setVoice(sound) : cuts.setRawVoice(null),
    );
    // A picker can take the camera and leave its preview black, with no error.
    picks.closed.on(() => camera.pause());
    cuts.changed.on((draft) => {
      this.hasMissedOwn = false;
      this.draft = shownDraft(draft, drafts, backdrops);
      drafts.save(draft).catch(withoutStorage);
      converter.follow(draft?.rawVoice ?? null);
    });
    backdrops.changed.on(() => {
      this.draft = shownDraft(cuts.draft, drafts, backdrops);
      this.update();
    });
    let lastSeat: string | undefined;
    tracker.changed.on((booth, previous) => {
      if (booth?.id !== previous?.id) {
        this.hasLeftRoom = false;
        this.firedRound = undefined;
      }
      // What was begun never lands in another booth or with another person. My return keeps it.
      const seat = booth && `${booth.id} ${client.credentials.userId}`;
      if (seat && seat !== lastSeat) {
        lastSeat = seat;
        recorder.discard();
        picks.cancel();
      }
      // A lock on another device is a later choice than the photo that is opening here.
      if (tracker.mySeat?.cut && picks.isOpening) picks.cancel();
      // A countdown of my own that is no longer on show would fire by surprise.
      if (booth?.state !== previous?.state) shutter.cancelOwn();
    });
    for (const part of [camera, recorder, converter]) part.failed.on(this.fail);
    const update = () => this.update();
    for (const part of [tracker, shutter, cuts, cuts.uploads])
      part.changed.on(update);
    for (const part of [camera, recorder, converter, picks, live])
      part.changed.on(update);

    void drafts
      .load()
      .catch(withoutStorage)
      .then((draft) => {
        cuts.restore(draft && { ...draft, isRecording: false });
        if (draft?.isRecording) this.fail(RECORDING_LOST);
        this.followLockedTakes();
        tracker.changed.on(this.followLockedTakes);
      });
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
  readonly cancelOwnCountdown = () => this.client.shutter.cancelOwn();
  readonly cancelPhoto = this.picks.cancel;
  readonly moveCrop = (focus: Focus) => this.client.cuts.setFocus(focus);
  readonly removeVoice = () => this.client.cuts.setVoice(null);
  readonly keepRoom = () => this.backdrops.setWanted(false);
  readonly addBackdrop = () => this.backdrops.setWanted(true);
  readonly choosePose = (id: PoseId | null) =>
    this.client.booths.choosePose(id);
  readonly react = (reaction: Reaction) => this.client.booths.react(reaction);
  readonly wait = () => this.client.booths.wait();
  readonly ready = () => this.client.booths.ready();
  readonly startNow = () => this.client.booths.startNow();
  readonly sitOut = () => this.client.booths.sitOut(true);

  readonly joinIn = async () => {
    await this.lockedTakes.fetch();
    return this.client.booths.sitOut(false);
  };

  readonly unlock = async () => {
    const { booths, cuts } = this.client;
    await this.lockedTakes.fetch();
    // Chosen anew, so that a round shot while I was locked never reads as missed.
    if (cuts.picture) cuts.choosePicture(cuts.picture.id);
    return booths.unlockCut();
  };

  readonly retryUpload = (): void => {
    this.client.cuts.upload();
    this.backdrops.retry();
  };

  readonly startOwnCountdown = (): void => {
    this.picks.cancel();
    this.client.shutter.startOwn();
  };

  readonly choosePicture = (id: string): void => {
    this.picks.cancel();
    this.client.cuts.choosePicture(id);
  };

  /** Gives up the recording that is being saved. An earlier voice tag stays. */
  readonly cancelVoice = (): void => {
    this.recorder.discard();
    this.client.cuts.setRawVoice(null);
  };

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

  async chooseFrom(picker: PhotoPicker): Promise<void> {
    const isKept = await this.picks
      .pick(picker, (photo) => this.client.cuts.setPicture(photo, "library"))
      .catch(this.fail);
    if (isKept && this.snapshot.canSitOut) await this.sitOut().catch(this.fail);
  }

  /** The cut shows as locked at once, and goes back only if the server says no. */
  readonly lock = async (): Promise<void> => {
    if (this.isLocking || !isComplete(this.snapshot)) return;
    this.devices.haptics.success();
    this.isLocking = true;
    this.update();
    await this.backdrops.lock().catch(this.fail);
    this.isLocking = false;
    this.update();
  };

  private readonly fail = (error: unknown) => {
    this.failed.emit(error);
    return null;
  };

  private readonly followLockedTakes = (): void => {
    // An unlock tries again, and says so if it fails.
    if (this.client.booths.holdsCamera)
      this.lockedTakes.fetch().catch(() => undefined);
  };

  private read(): Shoot {
    const { booths, cuts, shutter, tracker } = this.client;
    const shown = {
      camera: this.camera.state,
      cameraOpening: this.camera.opening,
      countdown: shutter.state.phase === "counting" ? shutter.state : null,
      hasMissed: this.hasMissed,
      isRecording: this.recorder.isBusy,
      voiceSave:
        this.recorder.state.phase === "saving"
          ? ("saving" as const)
          : this.converter.phase,
      isOpeningPhoto: this.picks.isOpening,
      upload: cuts.uploadState,
      backdrop: this.backdrops.state,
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

  private get hasMissed(): boolean {
    const { cuts, shutter, tracker } = this.client;
    const { booth } = tracker;
    const { phase } = shutter.state;
    if (this.hasMissedOwn) return true;
    if (!booth?.shutterAt || phase === "counting") return false;
    // A seat that has turned to the library was not expecting a shot.
    if (
      isCameraProblem(this.camera.state) &&
      cuts.picture?.source === "library"
    )
      return false;
    // After a reload the shutter calls any past round missed, so the draft has the last word.
    const wasDue = phase === "missed" || this.firedRound === booth.round;
    return wasDue && (cuts.draft?.chosenInRound ?? 0) < booth.round;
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
    if (isLiveInVain(next) && !isLiveInVain(this.snapshot))
      this.fail(LIVE_BLOCKED);
    if (!isShallowEqual(next, this.snapshot)) {
      this.snapshot = next;
      this.changed.emit();
    }
    this.live.follow();
    const { camera, picture } = this.snapshot;
    const progress = progressOf(this.snapshot);
    status.set({
      ready: camera === "live" || isCameraProblem(camera),
      attention: this.attention,
      progress,
      chosenRound: progress === "posing" ? undefined : picture?.round,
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

const isLiveInVain = ({ isLiveChosen, liveLink }: Shoot) =>
  isLiveChosen && liveLink === "blocked";

/** What the other seats are told that I am doing. */
function progressOf({ stage, upload }: Shoot): SeatProgress {
  if (stage !== "review" && stage !== "locked") return "posing";
  return upload && upload.phase !== "sent" ? "uploading" : "reviewing";
}
