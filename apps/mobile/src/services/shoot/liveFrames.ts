import { isLiveDevice, type Booth, type LiveMessage } from "@booth/protocol";
import type { FrameSource, LiveState } from "../../types/live";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";
import { LiveSocket } from "../transport/liveSocket";
import { LiveSender, type Scene } from "./liveSender";
import { LiveTiles } from "./liveTiles";
import type { ShootSession } from "./shootSession";

const RETRY_MS = { first: 250, most: 30_000 };

export interface LiveDevices {
  WebSocket: typeof WebSocket;
  frames: FrameSource;
}

/** Seeing my friends in a Private booth, and being seen by them if I choose it. */
export class LiveFrames<Preview = unknown> {
  snapshot: LiveState = { isChosen: false, isSeen: false };
  readonly changed = new Signal();
  readonly tiles = new LiveTiles();
  /** The booth for which I chose to be seen. It outlasts an archived booth, for `keepChoice`. */
  private chosenIn: string | null = null;
  /** Nobody sees any other take before the lock: one from the library, or shot while hidden. */
  private readonly liveShots = new WeakSet<Uint8Array>();
  private isInForeground = false;
  private link: {
    boothId: string;
    socket: LiveSocket;
    sender: LiveSender;
  } | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private retryMs = RETRY_MS.first;

  constructor(
    private readonly client: Client,
    private readonly shoot: ShootSession<Preview>,
    private readonly devices: LiveDevices,
  ) {
    const { clock, realtime, tracker } = client;
    for (const signal of [tracker.changed, realtime.connection, shoot.changed])
      signal.on(() => this.update());
    tracker.ended.on(({ reason }) => {
      if (reason !== "archived") this.hide();
    });
    shoot.camera.taken.on(({ bytes }) => {
      if (this.isChosen) this.liveShots.add(bytes);
    });
    clock.asked.on(() => this.link?.sender.followProbe());
  }

  readonly show = (): void => this.choose(this.client.tracker.booth?.id);
  readonly hide = (): void => this.choose();

  /** For a seat that I took by pressing "Same four again" or its offer, and never for a link. */
  keepChoice({ id, againOf }: Booth): void {
    if (againOf !== null && againOf === this.chosenIn) this.choose(id);
  }

  setInForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.update();
  }

  private choose(boothId: string | null = null): void {
    this.chosenIn = boothId;
    this.update();
  }

  private get isChosen(): boolean {
    return this.chosenIn === this.client.tracker.booth?.id;
  }

  private scene(): Scene {
    const { stage, camera, upload } = this.shoot.snapshot;
    const { picture } = this.client.cuts;
    if (!this.isChosen) return null;
    if (stage === "review" || stage === "locked")
      return picture && this.liveShots.has(picture.bytes)
        ? { still: picture }
        : null;
    if (camera !== "live") return null;
    const isHeld =
      stage === "taking" || upload?.phase === "sending" || this.isShutterNear;
    return isHeld ? "held" : "camera";
  }

  private get isShutterNear(): boolean {
    const { countdown } = this.shoot.snapshot;
    if (countdown?.kind === "own") return countdown.digit === 1;
    const { clock, tracker } = this.client;
    const leftMs = (tracker.booth?.shutterAt ?? Infinity) - clock.serverNow();
    return countdown?.kind === "shared" && leftMs < this.devices.frames.quietMs;
  }

  private update(): void {
    const { credentials, realtime, tracker } = this.client;
    const { booth } = tracker;
    const { token, userId } = credentials;
    const isWanted =
      booth &&
      token &&
      userId &&
      this.isInForeground &&
      realtime.isConnected &&
      isLiveDevice(booth, userId, realtime.deviceId);

    if (!isWanted || (this.link && this.link.boothId !== booth.id))
      this.disconnect();
    if (isWanted && !this.link && !this.retry)
      this.connect(booth.id, userId, token);
    this.tiles.keepOnly(this.link ? memberIdsOf(booth) : []);
    this.link?.sender.update();
    this.publish();
  }

  private connect(boothId: string, userId: string, token: string): void {
    const { clock, http, realtime } = this.client;
    const { WebSocket, frames } = this.devices;
    const socket = new LiveSocket(
      WebSocket,
      {
        baseUrl: http.baseUrl,
        boothId,
        deviceId: realtime.deviceId,
        token,
      },
      () => clock.quickestRoundTripMs,
    );
    const sender = new LiveSender(socket, userId, frames, () => this.scene());
    this.link = { boothId, socket, sender };
    sender.changed.on(() => this.publish());
    socket.received.on((message) => this.receive(message));
    socket.closed.on(() => {
      const { retryMs } = this;
      this.disconnect();
      this.retryMs = Math.min(RETRY_MS.most, 2 * retryMs);
      this.retry = setTimeout(() => {
        this.retry = undefined;
        this.update();
      }, retryMs);
      this.update();
    });
  }

  private disconnect(): void {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.retryMs = RETRY_MS.first;
    this.link?.sender.stop();
    this.link?.socket.close();
    this.link = null;
  }

  private receive(message: LiveMessage): void {
    if (message.kind === "pong") this.retryMs = RETRY_MS.first;
    else if (message.kind === "hidden") this.tiles.drop(message.userId);
    else if (message.kind === "ping") return;
    // Drawing a tile could land on the moment, as grabbing one could.
    else if (message.kind === "still" || !this.isShutterNear)
      this.tiles.accept(message);
  }

  private publish(): void {
    const { isChosen, snapshot } = this;
    const isSeen = this.link?.sender.isSeen ?? false;
    if (isChosen === snapshot.isChosen && isSeen === snapshot.isSeen) return;
    this.snapshot = { isChosen, isSeen };
    this.changed.emit();
  }
}

const memberIdsOf = (booth: Booth | null) =>
  booth?.seats.map(({ person }) => person.id) ?? [];
