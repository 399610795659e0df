import type { IncomingMessage, Server } from "node:http";
import { performance } from "node:perf_hooks";
import type { Duplex } from "node:stream";
import { setTimeout } from "node:timers/promises";
import {
  Handshake,
  Id,
  LIVE_PATH,
  LIVE_PROTOCOL,
  MAX_FRAME_BYTES,
  Refusal,
} from "@booth/protocol";
import { WebSocketServer } from "ws";
import { toRefusal } from "../../services/runtime/refusals";
import type { RequestContext } from "../../services/runtime/requestContext";
import type { SocketPublisher } from "../publisher";
import { swayPracticeGuests } from "./practiceFrames";
import { LiveRoom, type Device } from "./room";

const BEAT_MS = 1000;
/** Events end frames at once. This is for an event that another instance failed to pass on. */
const BEATS_BETWEEN_CHECKS = 10;
/** Once the event loop is busier than this, senders are asked to slow down. */
const BUSY_SHARE = 0.45;
/** Socket.IO ends any upgrade that has had no answer for a second. */
const REFUSAL_DELAY_MS = 500;
const PAUSE_MS = { least: 80, most: 1000 };

const LiveHandshake = Handshake.extend({ boothId: Id });

/** Admits the sockets for live frames, and keeps a room for each booth that has any. */
export class LiveRelay {
  private readonly rooms = new Map<string, LiveRoom>();
  private readonly sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => LIVE_PROTOCOL,
  });
  private readonly timer = setInterval(() => this.beat(), BEAT_MS);
  private readonly stopSwaying: () => void;
  private beats = 0;
  private pauseMs = PAUSE_MS.least;
  private loopUse = performance.eventLoopUtilization();

  constructor(
    server: Server,
    publisher: SocketPublisher,
    private readonly context: RequestContext,
  ) {
    this.stopSwaying = swayPracticeGuests(
      this.rooms,
      context.services.practice,
    );
    server.on("upgrade", (request, socket, head) => {
      if (!request.url?.startsWith(`${LIVE_PATH}?`)) return;
      socket.on("error", () => socket.destroy());
      this.admit(request, socket, head).catch((error: unknown) => {
        const { status } = toRefusal(error, context.log);
        socket.end(`HTTP/1.1 ${status} Refused\r\n\r\n`, () =>
          socket.destroy(),
        );
      });
    });
    publisher.on("booth", (booth) => this.rooms.get(booth.id)?.follow(booth));
    publisher.on("block", (boothId, userId, otherId) =>
      this.rooms.get(boothId)?.block(userId, otherId),
    );
  }

  stop(): void {
    clearInterval(this.timer);
    this.stopSwaying();
  }

  private async admit(request: IncomingMessage, socket: Duplex, head: Buffer) {
    const { services, settings, addressOf } = this.context;
    if (!settings.liveFrames) throw new Refusal("not_found");
    if (!services.limits.admitAddress(addressOf(request)))
      throw new Refusal("busy");

    const query = new URLSearchParams(request.url?.slice(LIVE_PATH.length));
    const { token, deviceId, boothId } = LiveHandshake.parse({
      // A browser can set no other header, and an address ends up in proxies' logs.
      token: request.headers["sec-websocket-protocol"]?.split(/, */)[1],
      deviceId: query.get("device"),
      boothId: query.get("booth"),
    });
    const { userId } = await services.sessions.authenticate(token, "person");
    if (!services.limits.admitLiveSocket(userId)) {
      // A quick refusal would let a sender who redials keep the event loop busy, and slow every booth.
      await setTimeout(REFUSAL_DELAY_MS);
      throw new Refusal("busy");
    }
    const device = { userId, deviceId };

    // The room comes before the reading, so that it hears of a change that the reading misses.
    const room = this.rooms.get(boothId) ?? new LiveRoom(() => this.pauseMs);
    this.rooms.set(boothId, room);
    room.admitting += 1;
    await this.check(boothId, room, device).finally(
      () => (room.admitting -= 1),
    );
    if (!room.admits(device)) throw new Refusal("no_such_booth");
    this.sockets.handleUpgrade(request, socket, head, (upgraded) =>
      room.add(device, upgraded),
    );
  }

  private async check(boothId: string, room: LiveRoom, device: Device) {
    const { presence } = this.context.services;
    const { booth, blockedIds } = await presence.liveAccess(device, boothId);
    room.follow(booth);
    for (const otherId of blockedIds) room.block(device.userId, otherId);
  }

  private beat(): void {
    this.weighLoad();
    // Rooms take turns, so that their checks are spread over the beats.
    let turn = (this.beats += 1);
    for (const [boothId, room] of this.rooms) {
      const { devices } = room;
      if (devices.length + room.admitting === 0) this.rooms.delete(boothId);
      room.beat();
      if ((turn += 1) % BEATS_BETWEEN_CHECKS !== 0) continue;
      for (const device of devices) {
        this.check(boothId, room, device).catch(() =>
          room.remove(device.userId),
        );
      }
    }
  }

  private weighLoad(): void {
    const { utilization } = performance.eventLoopUtilization(this.loopUse);
    this.loopUse = performance.eventLoopUtilization();
    const { least, most } = PAUSE_MS;
    // By the root, so that one busy second is not overanswered.
    const wanted = this.pauseMs * Math.sqrt(utilization / BUSY_SHARE);
    this.pauseMs = Math.min(most, Math.max(least, wanted));
  }
}
