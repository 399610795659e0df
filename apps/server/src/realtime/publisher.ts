import type { Server } from "socket.io";
import type { Publisher } from "../services/dependencies";

/** Events go to people, not booths, so a lost seat hears nothing more and no room goes stale. */
export const userRoom = (userId: string): string => `user:${userId}`;

export const createPublisher = (io: Server): Publisher => ({
  toUsers(userIds, event, payload) {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
  },
  disconnect(userId) {
    io.in(userRoom(userId)).disconnectSockets(true);
  },
  disconnectLocal() {
    io.local.disconnectSockets(true);
  },
});
