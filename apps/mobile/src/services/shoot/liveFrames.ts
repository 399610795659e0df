import type { Booth, LiveMessage } from "@booth/protocol";
import type { LiveDevices, LiveFacts } from "../../types/live";
import type { Shoot } from "../../types/shoot";
import type { Photo } from "../../types/takes";
import { friendsSee } from "../../utils/friendsSee";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";
import type { Backdrops } from "./backdrops";
import { LiveLink } from "./liveLink";
import type { Scene, Shot } from "./liveSender";
import { LiveTiles } from "./liveTiles";

/** Drawing a tile this close to the shutter could land on the moment. */
const DRAW_QUIET_MS = 150;
/** Time to read "Going live" and press "Hide me", and less than a 3-2-1. */
const WARNING_MS = 2500;

/**
 * The shoot session's part for seeing my friends and being seen. It adds its facts to the
 * snapshot, and sends whatever `friendsSee` makes of that.
 */
export class LiveFrames {
  readonly changed = new Signal();
  readonly tiles = new LiveTiles();
  readonly link: LiveLink;
  /** The booth for which I chose to be seen. It outlasts an archived booth, for `keepChoice`. */
  private chosenIn: string | null = null;
  /** Who was there at each shot, and whether they may see it. A library photo is never among these. */
  private readonly shots = new WeakMap<
    Uint8Array,
    { viewerIds: string[]; isShared: boolean; hidesRoom?: boolean }
  >();
  private isWarned = false;
  private warning: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: Client,
    private readonly devices: LiveDevices | null,
    private readonly shoot: () => Shoot,
    private readonly backdrops: Backdrops,
  ) {
    this.link = new LiveLink(client, devices, () => this.scene());
    this.link.changed.on(() => this.changed.emit());
    this.link.received.on((message) => this.receive(message));
    // A party can move us together, and nobody is live in the new booth yet.
    client.tracker.changed.on((booth, previous) => {
      if (booth?.id !== previous?.id) this.tiles.keepOnly([]);
    });
    client.tracker.ended.on(({ reason }) => {
      if (reason !== "archived") this.hide();
    });
  }

  get facts(): LiveFacts {
    return {
      isLiveChosen: this.isChosen,
      isShotShared: this.sharedShot !== null,
      isWarned: this.isWarned,
      liveLink: this.link.state,
    };
  }

  /** In review it also reveals the shot on show, and no other that I took while hidden. */
  readonly show = (): void => {
    const { picture } = this.client.cuts;
    const shot = picture && this.shots.get(picture.bytes);
    const { stage, backdrop } = this.shoot();
    if (shot && stage === "review") {
      shot.isShared = true;
      shot.hidesRoom = backdrop === "on" || backdrop === "making";
    }
    this.isWarned = true;
    this.choose(this.client.tracker.booth?.id);
  };
  readonly hide = (): void => this.choose();

  /** For a seat that I took by pressing "Same four again" or its offer, and never for a link. */
  keepChoice({ id, againOf }: Booth): void {
    if (againOf !== null && againOf === this.chosenIn) this.choose(id);
  }

  /** Call it before the snapshot moves on from the shutter. */
  noteShot({ bytes }: Photo): void {
    const isShared = friendsSee(this.shoot()) === "camera";
    this.shots.set(bytes, { viewerIds: this.friendIds, isShared });
  }

  /** Call it after each new snapshot. */
  follow(): void {
    this.tiles.keepOnly(this.link.isOpen ? this.friendIds : []);
    this.link.updateSender();
    this.runWarning();
  }

  /** Each spell in which my cell does not say that I am live calls for a new warning. */
  private runWarning(): void {
    const view = friendsSee(this.shoot());
    if (view === "nothing" || view === "paused" || view === "cut") {
      clearTimeout(this.warning);
      this.warning = undefined;
      this.isWarned = false;
    } else if (!this.isWarned) {
      this.warning ??= setTimeout(() => {
        this.isWarned = true;
        this.changed.emit();
      }, WARNING_MS);
    }
  }

  private choose(boothId: string | null = null): void {
    this.chosenIn = boothId;
    this.changed.emit();
  }

  private get isChosen(): boolean {
    return this.chosenIn === this.client.tracker.booth?.id;
  }

  private get friendIds(): string[] {
    const { booth, mySeat } = this.client.tracker;
    const seats = booth?.seats.filter((seat) => seat !== mySeat) ?? [];
    return seats.map(({ person }) => person.id);
  }

  private get sharedShot(): Shot | null {
    const { picture } = this.client.cuts;
    const shot = picture && this.shots.get(picture.bytes);
    if (!picture || !shot?.isShared) return null;
    const { viewerIds } = shot;
    if (!viewerIds.some((id) => this.friendIds.includes(id))) return null;
    const onBackdrop = this.backdrops.shownFor(picture);
    if (onBackdrop) return { picture: onBackdrop, viewerIds };
    // If I revealed it with a backdrop, only "Keep my room" shows the room, and never the host's new look.
    const mayShowRoom = !shot.hidesRoom || picture.wantsBackdrop === false;
    return mayShowRoom ? { picture, viewerIds } : null;
  }

  private scene(): Scene {
    const shoot = this.shoot();
    switch (friendsSee(shoot)) {
      case "nothing":
      case "soon":
        return null;
      case "paused":
        return "held";
      case "cut":
        // The server drops my last frame then, so after an unlock it must be sent anew.
        return this.client.tracker.mySeat?.cut?.hasBackdrop ? null : "held";
      case "shot":
        return this.sharedShot;
      case "camera":
        if (this.msToShutter < (this.devices?.frames.quietMs ?? 0))
          return "frozen";
        // My take has the link to itself.
        return shoot.upload?.phase === "sending" ? "held" : "camera";
    }
  }

  /** At least this long. */
  private get msToShutter(): number {
    const { stage, countdown } = this.shoot();
    if (stage === "taking") return 0;
    if (countdown?.kind === "own") return ((countdown.digit ?? 1) - 1) * 1000;
    if (countdown?.kind !== "shared") return Infinity;
    const { clock, tracker } = this.client;
    return (tracker.booth?.shutterAt ?? Infinity) - clock.serverNow();
  }

  private receive(message: LiveMessage): void {
    const isQuiet =
      this.shoot().stage === "counting" && this.msToShutter < DRAW_QUIET_MS;
    if (message.kind === "hidden") this.tiles.drop(message.userId);
    if (message.kind === "still" || (message.kind === "moving" && !isQuiet))
      this.tiles.accept(message);
  }
}
