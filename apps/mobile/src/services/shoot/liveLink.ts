import { isLiveDevice, type LiveMessage } from "@booth/protocol";
import type { LiveDevices, LiveFacts } from "../../types/live";
import { Signal } from "../../utils/signal";
import type { Client } from "../client";
import { LiveSocket } from "../transport/liveSocket";
import { LiveSender, type Scene } from "./liveSender";

const RETRY_MS = { first: 250, most: 30_000 };
/** A proxy that passes no WebSockets either refuses each dial or lets it hang. */
const BLOCKED_AFTER = { failures: 3, ms: 6000 };

/** Keeps a socket for live frames open, with a sender on it, for as long as my seat may have one. */
export class LiveLink {
  readonly changed = new Signal();
  readonly received = new Signal<[LiveMessage]>();
  private boothId: string | null = null;
  private open: { socket: LiveSocket; sender: LiveSender } | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  /** Dials that have failed since the server last answered one. */
  private failures = 0;
  private patience: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: Client,
    private readonly devices: LiveDevices | null,
    private readonly scene: () => Scene,
  ) {
    client.clock.asked.on(() => this.open?.sender.followProbe());
    client.realtime.connection.on(() => this.changed.emit());
  }

  get state(): LiveFacts["liveLink"] {
    if (this.open?.socket.isReady) return "up";
    return this.failures < BLOCKED_AFTER.failures ? "down" : "blocked";
  }

  get isOpen(): boolean {
    return this.open !== null;
  }

  setWanted(isWanted: boolean): void {
    const { credentials, realtime, tracker } = this.client;
    const { booth } = tracker;
    const { token, userId } = credentials;
    const { devices } = this;
    const mayDial =
      isWanted &&
      devices &&
      booth &&
      token &&
      userId &&
      realtime.isConnected &&
      isLiveDevice(booth, userId, realtime.deviceId);

    if (!mayDial || booth.id !== this.boothId) this.reset();
    if (mayDial && !this.open && !this.retry)
      this.dial(devices, booth.id, userId, token);
  }

  /** Call it when the scene may have changed. */
  updateSender(): void {
    this.open?.sender.update();
  }

  private dial(
    { WebSocket, frames }: LiveDevices,
    boothId: string,
    userId: string,
    token: string,
  ): void {
    const { clock, http, realtime } = this.client;
    const socket = new LiveSocket(
      WebSocket,
      { baseUrl: http.baseUrl, boothId, deviceId: realtime.deviceId, token },
      () => clock.quickestRoundTripMs,
    );
    const sender = new LiveSender(socket, userId, frames, this.scene);
    this.boothId = boothId;
    this.open = { socket, sender };
    socket.received.on((message) => this.received.emit(message));
    this.patience = setTimeout(() => {
      this.failures = Math.max(this.failures, BLOCKED_AFTER.failures);
      this.changed.emit();
    }, BLOCKED_AFTER.ms);
    socket.ready.on(() => {
      clearTimeout(this.patience);
      this.failures = 0;
      this.changed.emit();
    });
    socket.closed.on(() => this.redialLater());
  }

  private redialLater(): void {
    const waitMs = Math.min(RETRY_MS.most, RETRY_MS.first * 2 ** this.failures);
    this.failures += 1;
    this.hangUp();
    this.retry = setTimeout(() => {
      this.retry = undefined;
      this.changed.emit();
    }, waitMs);
    this.changed.emit();
  }

  private hangUp(): void {
    clearTimeout(this.patience);
    this.open?.sender.stop();
    this.open?.socket.close();
    this.open = null;
  }

  private reset(): void {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.failures = 0;
    this.hangUp();
  }
}
