import {
  boothApi,
  hasBackdrop,
  isRefusal,
  type Booth,
  type Doubt,
} from "@booth/protocol";
import type { BackdropState } from "../../types/shoot";
import type { PictureTake } from "../../types/takes";
import { takesOf } from "../../utils/drafts";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";

/** Past this, the cut can be locked with its room. */
const WAIT_MS = 12_000;

interface Backdrop {
  bytes: Uint8Array;
  uri: string;
  doubt: Doubt | null;
}

/** Has the server put the take on show before the look's backdrop, one take at a time. */
export class Backdrops {
  readonly changed = new Signal();
  private readonly made = new Map<string, Backdrop | "failed">();
  private isMaking = false;

  constructor(private readonly client: Client) {
    client.tracker.changed.on((booth, previous) => {
      this.follow();
      if (booth?.lookId !== previous?.lookId) this.changed.emit();
    });
    client.cuts.changed.on(() => this.follow());
    client.booths.synced.on(() => this.retry());
  }

  /** Of the take on show. */
  get state(): BackdropState | null {
    const { cuts, tracker } = this.client;
    const { picture } = cuts;
    if (!picture || !tracker.booth || !hasBackdrop(tracker.booth.lookId))
      return null;
    if (picture.wantsBackdrop === false) return "off";
    const made = this.made.get(this.keyOf(picture));
    if (!made || made === "failed") return made ?? "making";
    return made.doubt && !picture.wantsBackdrop ? made.doubt : "on";
  }

  /** What stands in for a take whose backdrop is on. */
  shownFor(take: PictureTake): (PictureTake & Backdrop) | undefined {
    const id = this.keyOf(take);
    const made = this.made.get(id);
    if (!made || made === "failed") return undefined;
    return (take.wantsBackdrop ?? !made.doubt)
      ? { ...take, ...made, id }
      : undefined;
  }

  retry(): void {
    for (const [key, made] of this.made)
      if (made === "failed") this.made.delete(key);
    this.follow();
    this.changed.emit();
  }

  setWanted(wantsBackdrop: boolean): void {
    this.client.cuts.adjust({ wantsBackdrop });
    if (wantsBackdrop) this.retry();
  }

  /** Locks the picture as it is on show, so a backdrop that comes later changes nothing. */
  lock(): Promise<Booth> {
    const { cuts, tracker } = this.client;
    const { picture } = cuts;
    const { booth } = tracker;
    if (!booth || !picture || this.state === null) return cuts.lock();
    const wantsBackdrop = this.state === "on";
    cuts.adjust({ wantsBackdrop });
    return cuts.lock(
      wantsBackdrop ? () => this.request(booth, picture) : undefined,
    );
  }

  /** Resolves once the server holds the backdrop. The same take and look always give the same picture. */
  private async request(
    { id: boothId, lookId }: Booth,
    take: PictureTake,
  ): Promise<Backdrop> {
    const { cuts, http } = this.client;
    const ask = async () => {
      await cuts.uploads.send(boothId, take);
      return http.call(
        boothApi.makeBackdrop,
        { params: { boothId, takeId: take.id }, body: { lookId } },
        { timeoutMs: WAIT_MS },
      );
    };
    const { jpeg, doubt } = await ask().catch((error: unknown) => {
      if (!isRefusal(error, "take_missing")) throw error;
      // The server keeps only a seat's last few takes.
      cuts.uploads.keepOnly(
        takesOf(cuts.draft).filter(({ id }) => id !== take.id),
      );
      return ask();
    });
    const bytes = Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0));
    return { bytes, uri: `data:image/jpeg;base64,${jpeg}`, doubt };
  }

  private keyOf({ id }: PictureTake): string {
    return `${this.client.tracker.booth?.lookId}-${id}`;
  }

  private follow(): void {
    const { booth, mySeat } = this.client.tracker;
    const { draft, picture } = this.client.cuts;
    const keys = draft?.pictures.map((take) => this.keyOf(take)) ?? [];
    for (const key of this.made.keys())
      if (!keys.includes(key)) this.made.delete(key);

    const isOpen = mySeat?.cut === null && booth?.id === draft?.boothId;
    if (booth && picture && isOpen && this.state === "making" && !this.isMaking)
      void this.make(booth, picture);
  }

  private async make(booth: Booth, take: PictureTake): Promise<void> {
    const key = this.keyOf(take);
    this.isMaking = true;
    const made = await this.request(booth, take).catch(() => "failed" as const);
    this.made.set(key, made);
    this.isMaking = false;
    this.follow();
    this.changed.emit();
  }
}
