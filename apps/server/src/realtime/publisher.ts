import { EventEmitter } from "node:events";
import type { Booth, ServerEvent, ServerPayload } from "@booth/protocol";
import type { Server } from "socket.io";
import type { Publisher } from "../services/dependencies";

/** Events go to people, not booths, so a lost seat hears nothing more and no room goes stale. */
export const userRoom = (userId: string): string => `user:${userId}`;

/** A picture would be written to the database on its way, and overtaken. Phones fetch it instead. */
const withoutFiles = (payload: object): object =>
  Object.fromEntries(
    Object.entries(payload).filter(
      ([, value]) => !(value instanceof Uint8Array),
    ),
  );

/** Our own sockets hear at once, whatever becomes of the message to the other instances. */
export class SocketPublisher
  extends EventEmitter<{
    catchUp: [];
    /** Any instance has announced a revision. */
    booth: [Booth];
    block: Parameters<Publisher["block"]>;
  }>
  implements Publisher
{
  constructor(
    private readonly io: Server,
    private readonly hasPeers: boolean,
  ) {
    super();
    io.on("deliver", (userIds: string[], event: ServerEvent, payload: object) =>
      this.deliver(userIds, event, payload),
    );
    io.on("catchUp", () => this.emit("catchUp"));
    io.on("block", (...ids: Parameters<Publisher["block"]>) =>
      this.emit("block", ...ids),
    );
  }

  toUsers<E extends ServerEvent>(
    userIds: string[],
    event: E,
    payload: ServerPayload<E>,
  ): void {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length === 0) return;
    this.deliver(userIds, event, payload);
    if (!this.hasPeers) return;
    this.io.serverSideEmit("deliver", userIds, event, withoutFiles(payload));
  }

  catchUp(): void {
    this.emit("catchUp");
    if (this.hasPeers) this.io.serverSideEmit("catchUp");
  }

  block(boothId: string, userId: string, otherId: string): void {
    this.emit("block", boothId, userId, otherId);
    if (this.hasPeers)
      this.io.serverSideEmit("block", boothId, userId, otherId);
  }

  disconnect(userId: string): void {
    this.io.in(userRoom(userId)).disconnectSockets(true);
  }

  disconnectLocal(): void {
    this.io.local.disconnectSockets(true);
  }

  private deliver(
    userIds: string[],
    event: ServerEvent,
    payload: object,
  ): void {
    if ("booth" in payload) this.emit("booth", payload.booth as Booth);
    this.io.local.to(userIds.map(userRoom)).emit(event, payload);
  }
}
