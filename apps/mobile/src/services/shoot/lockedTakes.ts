import { hasBackdrop, isRefusal, type Cut } from "@booth/protocol";
import type { PictureTake, VoiceTake } from "../../types/takes";
import { takesOf } from "../../utils/drafts";
import { isShallowEqual } from "../../utils/isShallowEqual";
import type { Client } from "../client";

/** A voice tag's path ends in its take's id. */
const takeIdOf = (path: string) => path.slice(path.lastIndexOf("/") + 1);

/** Makes a cut that another of my tabs or devices locked this device's draft too. */
export class LockedTakes {
  private last: Promise<void> = Promise.resolve();

  constructor(private readonly client: Client) {}

  /** The server hands out a take only while it is locked, so an unlock must wait for this. */
  fetch(): Promise<void> {
    const run = () => this.run();
    return (this.last = this.last.then(run, run));
  }

  private async run(): Promise<void> {
    const { cuts, tracker } = this.client;
    const { booth, mySeat } = tracker;
    const cut = mySeat?.cut;
    if (!cut || booth?.state === "lab" || this.isDraft(cut)) return;
    try {
      const takes = await Promise.all([this.pictureOf(cut), this.voiceOf(cut)]);
      const isStillLocked =
        tracker.mySeat?.cut?.id === cut.id && tracker.booth?.state !== "lab";
      if (isStillLocked) cuts.setCut(...takes);
    } catch (error) {
      // It was unlocked meanwhile, or its file is lost. Neither may stand in an unlock's way.
      if (!isRefusal(error, "not_found")) throw error;
    }
  }

  private isDraft(cut: Cut): boolean {
    const { id, focus, voice } = cut;
    const { draft, picture } = this.client.cuts;
    return (
      picture?.id === id &&
      picture.wantsBackdrop === this.backdropChoiceOf(cut) &&
      isShallowEqual(picture.focus, focus) &&
      (draft?.voice?.id ?? null) === (voice && takeIdOf(voice.path))
    );
  }

  private async pictureOf(cut: Cut): Promise<PictureTake> {
    const { id, source, focus, width, height } = cut;
    const bytes = await this.bytesOf(id, cut.picture);
    const wantsBackdrop = this.backdropChoiceOf(cut);
    return {
      kind: "picture",
      id,
      source,
      focus,
      round: this.client.tracker.mySeat?.chosenRound ?? undefined,
      width,
      height,
      bytes,
      wantsBackdrop,
    };
  }

  /** A lock in a look without a backdrop says nothing about one. */
  private backdropChoiceOf(cut: Cut): boolean | undefined {
    const { booth } = this.client.tracker;
    return booth && hasBackdrop(booth.lookId) ? cut.hasBackdrop : undefined;
  }

  private async voiceOf({ voice }: Cut): Promise<VoiceTake | null> {
    if (!voice) return null;
    const id = takeIdOf(voice.path);
    const bytes = await this.bytesOf(id, voice.path);
    return { kind: "voice", id, ms: voice.ms, bytes };
  }

  private async bytesOf(takeId: string, path: string): Promise<Uint8Array> {
    const { cuts, http } = this.client;
    const known = takesOf(cuts.draft).find(({ id }) => id === takeId);
    return known?.bytes ?? http.download(path);
  }
}
