import type { Booth, LiveMessage } from "@booth/protocol";
import type { LiveDevices, LiveFacts } from "../../types/live";
import type { Shoot } from "../../types/shoot";
import type { Photo } from "../../types/takes";
import { friendsSee } from "../../utils/friendsSee";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";
import { LiveLink } from "./liveLink";
import type { Scene } from "./liveSender";
import { LiveTiles } from "./liveTiles";

/** Drawing a tile this close to the shutter could land on the moment. */
const DRAW_QUIET_MS = 150;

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
  /** Nobody sees any other take before the lock: one from the library, or shot while hidden. */
  private readonly liveShots = new WeakSet<Uint8Array>();

  constructor(
    private readonly client: Client,
    private readonly devices: LiveDevices | null,
    private readonly shoot: () => Shoot,
  ) {
    this.link = new LiveLink(client, devices, () => this.scene());
    this.link.changed.on(() => this.changed.emit());
    this.link.received.on((message) => this.receive(message));
    client.tracker.ended.on(({ reason }) => {
      if (reason !== "archived") this.hide();
    });
  }

  get facts(): LiveFacts {
    return {
      isLiveChosen: this.isChosen,
      isShotShared: this.sharedShot !== null,
      liveLink: this.link.state,
    };
  }

  readonly show = (): void => this.choose(this.client.tracker.booth?.id);
  readonly hide = (): void => this.choose();

  /** For a seat that I took by pressing "Same four again" or its offer, and never for a link. */
  keepChoice({ id, againOf }: Booth): void {
    if (againOf !== null && againOf === this.chosenIn) this.choose(id);
  }

  /** Call it before the snapshot moves on from the shutter. */
  noteShot({ bytes }: Photo): void {
    if (friendsSee(this.shoot()) === "camera") this.liveShots.add(bytes);
  }

  /** Call it after each new snapshot. */
  follow(): void {
    this.tiles.keepOnly(this.link.isOpen ? this.friendIds : []);
    this.link.updateSender();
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

  private get sharedShot() {
    const { picture } = this.client.cuts;
    return picture && this.liveShots.has(picture.bytes) ? { picture } : null;
  }

  private scene(): Scene {
    const shoot = this.shoot();
    switch (friendsSee(shoot)) {
      case "nothing":
      case "soon":
        return null;
      case "cut":
        return shoot.isLiveChosen ? "held" : null;
      case "shot":
        return this.sharedShot;
      case "camera":
        if (this.msToShutter < (this.devices?.frames.quietMs ?? 0))
          return "held";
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
