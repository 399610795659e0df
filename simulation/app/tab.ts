import type { Duplex } from "node:stream";
import { hasLiveFrames, type Strip } from "@booth/protocol";
import {
  itemsOf,
  type Pages,
} from "../../apps/mobile/src/services/cache/pages";
import type { BoothRoom } from "../../apps/mobile/src/types/booth";
import type { Shoot, ShootParts } from "../../apps/mobile/src/types/shoot";
import { controlsOf } from "../../apps/mobile/src/utils/shootControls";
import { Signal } from "../../apps/mobile/src/utils/signal";
import type { Press } from "../types";
import type { Person } from "../world/person";
import type { Device } from "./device";
import { launch } from "./launch";
import type { RunningApp } from "./runningApp";
import { Timers } from "./timers";

/** One launch of the real app. In place of its views, this follows which screen would be on show. */
export class Tab {
  readonly app: RunningApp;
  readonly timers = new Timers();
  readonly foregroundChanged = new Signal<[boolean]>();
  /** Presses that have yet to be answered. */
  readonly pending = new Set<Press>();
  /** When the person last did anything here, such as opening it. */
  pressedAt = Date.now();
  isInForeground = true;
  private isOnRoomScreen = false;
  private roomView: { boothId: string; leave: () => void } | null = null;
  private isDrawDue = false;
  private readonly sockets = new Set<Duplex>();

  constructor(
    readonly person: Person,
    readonly device: Device,
  ) {
    const { world, name } = person;
    const app = (this.app = launch(this));
    app.sendErrorsTo((error) => world.tell("crashed", `${name}'s app`, error));
    app.presentToastsWith(({ kind, words }) => {
      if (kind === "error") world.tell("toldOfError", this, words);
    });
    app.useBoothStore.subscribe(this.drawSoon);
    app.shootSession.changed.on(this.drawSoon);
  }

  get userId(): string | null {
    return this.app.useSessionStore.getState().account?.id ?? null;
  }

  get isNameOnly(): boolean {
    return this.app.useSessionStore.getState().account?.isNameOnly ?? false;
  }

  get isOnline(): boolean {
    return this.app.client.connectivity.isOnline;
  }

  get store() {
    return this.app.useBoothStore.getState();
  }

  get room(): BoothRoom | null {
    return this.store.room;
  }

  get shoot(): Shoot {
    return this.app.shootSession.snapshot;
  }

  /** The waiting room, the shoot or Strip Lab is before the person's eyes. */
  get showsRoom(): boolean {
    return this.isInForeground && this.isOnRoomScreen && this.room !== null;
  }

  /** What the waiting room and the shoot draw from. Null on any other screen. */
  get parts(): ShootParts | null {
    const { room, shoot } = this;
    if (!room || !this.showsRoom || room.booth.state === "lab") return null;
    const around = {
      isOnline: this.isOnline,
      hasLive: hasLiveFrames(room.booth),
      help: { words: "" },
    };
    return { room, shoot, controls: controlsOf(room, shoot, around) };
  }

  /** A press waits for the answer to a question. */
  get isAsked(): boolean {
    return (this.store.conflict ?? this.store.partyQuestion) !== null;
  }

  /** Something is under way that will end by itself. */
  get isBusy(): boolean {
    return (
      this.pending.size > (this.isAsked ? 1 : 0) ||
      this.timers.working > 0 ||
      Date.now() <= this.person.link.troubledUntil ||
      (this.userId !== null && !this.app.client.realtime.isConnected)
    );
  }

  /** The rows that this list would show. */
  listed(list: "rolls" | "archive"): Strip[] {
    const { queries, queryClient } = this.app.cache;
    return itemsOf(
      queryClient.getQueryData<Pages<Strip>>(queries[list]().queryKey),
    );
  }

  readonly connect = (): Duplex => {
    const socket = this.person.link.connect();
    this.sockets.add(socket.on("close", () => this.sockets.delete(socket)));
    return this.timers.isStopped ? socket.destroy() : socket;
  };

  async signIn(userId: string): Promise<void> {
    const { server, time } = this.person.world;
    await this.app.signIn(await time.standStillFor(server.signIn(userId)));
  }

  setInForeground(isInForeground: boolean): void {
    if (isInForeground === this.isInForeground) return;
    this.isInForeground = isInForeground;
    this.pressedAt = Date.now();
    this.foregroundChanged.emit(isInForeground);
    this.drawSoon();
  }

  close(): void {
    this.timers.isStopped = true;
    this.pending.clear();
    for (const socket of this.sockets) socket.destroy();
  }

  /** As React does, once for all the changes of one task. */
  private readonly drawSoon = (): void => {
    if (!this.isDrawDue) queueMicrotask(() => this.draw());
    this.isDrawDue = true;
  };

  private draw(): void {
    this.isDrawDue = false;
    if (this.timers.isStopped) return;
    const { destination, room } = this.store;
    if (destination) {
      this.isOnRoomScreen = destination.to === "room";
      this.app.useBoothStore.setState({ destination: null });
    }
    if (room) this.person.oldCode = room.booth.code;

    const boothId =
      this.isOnRoomScreen && room?.booth.state !== "lab"
        ? room?.booth.id
        : undefined;
    if (boothId !== this.roomView?.boothId) {
      this.roomView?.leave();
      this.roomView = boothId
        ? { boothId, leave: this.app.shootSession.show() }
        : null;
    }
    this.person.world.tell("screenChanged", this);
  }
}
