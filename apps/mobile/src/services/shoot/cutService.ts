import {
  boothApi,
  CENTRED,
  isRefusal,
  pathOf,
  Refusal,
  SELFIE_FOCUS,
  styleOf,
  type Booth,
  type CutSource,
  type EndReason,
  type Focus,
} from "@booth/protocol";
import type {
  Draft,
  Photo,
  PictureTake,
  Sound,
  Take,
  Upload,
  VoiceTake,
} from "../../types/takes";
import { Signal } from "../../utils/signal";
import { takesOf } from "../../utils/drafts";
import type { BoothService } from "../booth/boothService";
import type { BoothTracker } from "../booth/boothTracker";
import type { ClockService } from "./clockService";
import type { TakeUploads } from "./takeUploads";

/** After these the booth goes on, and whoever comes back can lock their picture again. */
const MAY_RETURN: EndReason[] = ["left", "away", "stalled"];

/** Past this, the oldest gives way. */
export const MAX_PICTURES = 12;

const pictureOf = (draft: Draft | null): PictureTake | undefined =>
  draft?.pictures.find(({ id }) => id === draft.chosenId);

/** The takes that a lock would name. */
const chosenOf = (draft: Draft): Take[] =>
  [pictureOf(draft), draft.voice].flatMap((take) => take ?? []);

/** The row with this picture in it, in its old place or else at the end. */
function rowWith({ pictures, keptId }: Draft, picture: PictureTake) {
  if (pictures.some(({ id }) => id === picture.id))
    return pictures.map((take) => (take.id === picture.id ? picture : take));
  const isFull = pictures.length >= MAX_PICTURES;
  const spare = isFull && pictures.find(({ id }) => id !== keptId);
  return [...pictures.filter((take) => take !== spare), picture];
}

/** My cut before it is locked. Each take is uploaded as soon as it exists, so locking is one message. */
export class CutService {
  draft: Draft | null = null;
  readonly changed = new Signal<[Draft | null]>();
  /** My picture is about to be locked, and will have this path. */
  readonly locking = new Signal<[path: string, bytes: Uint8Array]>();
  private isUntouched = true;
  private couldUpload = false;
  /** The booth that I sit in, or may return to. */
  private boothId: string | undefined;

  constructor(
    readonly uploads: TakeUploads,
    private readonly booths: BoothService,
    private readonly tracker: BoothTracker,
    private readonly clock: ClockService,
    private readonly newId: () => string,
  ) {
    tracker.changed.on(() => this.followBooth());
    tracker.ended.on(({ reason }) => {
      if (!reason || !MAY_RETURN.includes(reason)) this.discard();
    });
    booths.synced.on(() => this.upload());
  }

  get picture(): PictureTake | undefined {
    return pictureOf(this.draft);
  }

  /** The picture's upload or the voice tag's, whichever needs attention. */
  get uploadState(): Upload | null {
    const both = [this.picture, this.draft?.voice].map((take) =>
      this.uploads.of(take),
    );
    const inPhase = (phase: Upload["phase"]) =>
      both.find((each) => each?.phase === phase);
    return inPhase("failed") ?? inPhase("sending") ?? both[0] ?? null;
  }

  /** Adds a picture to the row and shows it. One from a shared round was not my own choice. */
  setPicture(photo: Photo, source: CutSource, round?: number): void {
    const id = this.newId();
    const picture: PictureTake = {
      ...photo,
      kind: "picture",
      id,
      source,
      focus: source === "camera" ? SELFIE_FOCUS : CENTRED,
      round,
    };
    this.edit((draft) => ({
      pictures: rowWith(draft, picture),
      ...this.choiceOf(id, round),
      keptId: (round !== undefined && draft.keptId) || id,
    }));
    this.upload();
  }

  choosePicture(id: string): void {
    if (!this.draft?.pictures.some((take) => take.id === id)) return;
    this.edit(() => this.choiceOf(id));
    this.upload();
  }

  setFocus(focus: Focus): void {
    this.adjust({ focus });
  }

  /** Changes the picture on show. */
  adjust(change: Partial<Pick<PictureTake, "focus" | "wantsBackdrop">>): void {
    this.edit(({ pictures, chosenId }) => ({
      pictures: pictures.map((take) =>
        take.id === chosenId ? { ...take, ...change } : take,
      ),
      keptId: chosenId,
    }));
  }

  setVoice(sound: Sound | null): void {
    const id = this.newId();
    this.edit(() => ({
      voice: sound && { ...sound, kind: "voice", id },
      rawVoice: null,
      isRecording: false,
    }));
    this.upload();
  }

  setRawVoice(rawVoice: Sound | null): void {
    this.edit(() => ({ rawVoice, isRecording: false }));
  }

  setRecording(isRecording: boolean): void {
    if (this.draft && isRecording !== !!this.draft.isRecording)
      this.edit(() => ({ isRecording }));
  }

  /** Takes up a cut that the server already has. */
  setCut(picture: PictureTake, voice: VoiceTake | null): void {
    this.edit((draft) => ({
      pictures: rowWith(draft, picture),
      ...this.choiceOf(picture.id),
      voice,
      rawVoice: null,
    }));
  }

  /** Sends what the server lacks. Failures show in `uploads`. */
  upload(): void {
    const { draft } = this;
    if (draft && this.canUpload) this.sendTakes(draft).catch(() => undefined);
  }

  /** With a backdrop if `remakeBackdrop` is given, which is for a server that has lost it. */
  async lock(remakeBackdrop?: () => Promise<unknown>): Promise<Booth> {
    const { draft, picture } = this;
    if (!draft || !picture) throw new Refusal("take_missing");
    const { id: pictureId, source, focus, round, bytes } = picture;
    this.edit(() => this.choiceOf(pictureId));
    const params = { boothId: draft.boothId, takeId: pictureId };
    this.locking.emit(pathOf(boothApi.cutPicture, params), bytes);

    const { booth } = this.tracker;
    const shown = {
      hasBackdrop: !!remakeBackdrop,
      seen: booth ? styleOf(booth) : undefined,
    };
    const sendAndLock = async () => {
      await this.sendTakes(draft);
      const voiceId = draft.voice?.id ?? null;
      return this.booths.lockCut({
        pictureId,
        voiceId,
        source,
        focus,
        chosenRound: round,
        ...shown,
      });
    };
    return sendAndLock().catch(async (error: unknown) => {
      if (!isRefusal(error, "take_missing")) throw error;
      // The server deletes the takes of a freed seat, and all but a seat's last few.
      this.uploads.keepOnly([]);
      await remakeBackdrop?.();
      return sendAndLock();
    });
  }

  /** Takes up the draft of an earlier launch, unless something newer has happened. */
  restore(draft: Draft | null): void {
    if (draft && this.isUntouched) this.adopt(draft);
  }

  adopt(draft: Draft): void {
    this.keep(draft);
    this.followBooth();
    this.upload();
  }

  discard(): void {
    this.boothId = undefined;
    this.keep(null);
  }

  private choiceOf(id: string, chosenInRound = this.lastFiredRound) {
    return { chosenId: id, keptId: id, chosenInRound };
  }

  private get lastFiredRound(): number | undefined {
    const { booth } = this.tracker;
    if (!booth) return undefined;
    const isCounting = this.clock.serverNow() < (booth.shutterAt ?? 0);
    return isCounting ? booth.round - 1 : booth.round;
  }

  private get canUpload(): boolean {
    const { booth, mySeat } = this.tracker;
    return booth?.state === "shooting" && !mySeat?.cut;
  }

  private async sendTakes(draft: Draft): Promise<void> {
    await Promise.all(
      chosenOf(draft).map((take) => this.uploads.send(draft.boothId, take)),
    );
  }

  private followBooth(): void {
    const { booth } = this.tracker;
    const { draft } = this;
    if (
      draft &&
      draft.boothId !== booth?.id &&
      booth?.party?.formerIds.includes(draft.boothId)
    ) {
      // I was moved with my takes. An upload that crossed the move is sent again.
      this.uploads.keepOnly([]);
      this.couldUpload = false;
      this.keep({ ...draft, boothId: booth.id, chosenInRound: undefined });
    }
    // Otherwise, a picture taken for one booth is never offered to another.
    const isSpent =
      booth && (booth.id !== this.draft?.boothId || booth.state === "lab");
    if (this.draft && isSpent) this.discard();
    if (booth) this.boothId = booth.id;
    else this.uploads.keepOnly([]);

    const hasOpened = this.canUpload && !this.couldUpload;
    this.couldUpload = this.canUpload;
    if (hasOpened) this.upload();
  }

  private edit(change: (draft: Draft) => Partial<Draft>): void {
    // The seat can go while a device is still at work. What that makes waits for my return.
    const boothId =
      this.tracker.booth?.id ?? this.boothId ?? this.draft?.boothId;
    if (!boothId) return;
    const draft = this.draft ?? {
      boothId,
      pictures: [],
      chosenId: null,
      keptId: null,
      voice: null,
    };
    this.keep({ ...draft, ...change(draft) });
  }

  private keep(draft: Draft | null): void {
    this.isUntouched = false;
    this.draft = draft;
    this.uploads.keepOnly(takesOf(draft));
    this.changed.emit(draft);
  }
}
