import type { IncomingMessage } from "node:http";
import { Handshake, Refusal } from "@booth/protocol";
import type { Server, Socket } from "socket.io";
import { isLocalRequest } from "../config/loopback";
import type { RequestContext } from "../services/runtime/requestContext";
import type { ConnectedCaller } from "../services/booth/presenceService";
import { toRefusal } from "../services/runtime/refusals";
import { createHandlers } from "./handlers";
import { LobbyFeed } from "./lobbyFeed";
import { Peer, type PeerContext } from "./peer";
import { userRoom, type SocketPublisher } from "./publisher";

const CROWDED = "This account is open on too many devices. Close one of them.";

/** Admits signed-in sockets and serves their commands. Returns how to stop. */
export function serveRealtime(
  io: Server,
  publisher: SocketPublisher,
  requestContext: RequestContext,
): () => void {
  const { services, settings, log, addressOf, pending } = requestContext;
  const { sessions, presence, lobby, limits } = services;
  const lobbyFeed = new LobbyFeed(io, lobby, log);
  const context: PeerContext = {
    ...requestContext,
    handlers: createHandlers(services, lobbyFeed),
  };

  // Before the upgrade, so that a refusal costs no connection.
  io.engine.use(
    (request: IncomingMessage, _: unknown, next: (error?: Error) => void) => {
      // Each poll of a connection that is already open passes here too.
      const { searchParams } = new URL(request.url ?? "", "http://localhost");
      const isOpen = Boolean(searchParams.getAll("sid").at(-1));
      const hasRoom =
        isOpen ||
        (!pending.isStopping &&
          io.engine.clientsCount < settings.limits.connections);
      next(
        hasRoom && limits.admitAddress(addressOf(request))
          ? undefined
          : new Refusal("busy"),
      );
    },
  );

  async function admit(socket: Socket): Promise<ConnectedCaller> {
    const address = addressOf(socket.request);
    // Counted again, since one connection can send any number of handshakes.
    if (!limits.admitAddress(address)) throw new Refusal("busy");
    const handshake = Handshake.safeParse(socket.handshake.auth);
    if (!handshake.success) throw new Refusal("unauthorized");
    const { token, deviceId, appVersion } = handshake.data;
    if (appVersion < settings.limits.oldestAppVersion)
      throw new Refusal("app_too_old");
    const caller = await sessions.authenticate(token, "person");

    const open =
      io.sockets.adapter.rooms.get(userRoom(caller.userId))?.size ?? 0;
    if (open >= settings.limits.connectionsForAccount)
      throw new Refusal("busy", CROWDED);
    const connection = {
      id: socket.id,
      instanceId: presence.instanceId,
      deviceId,
    };
    // Joined at once, so that handshakes which come together count each other.
    void socket.join(userRoom(caller.userId));
    const isLocal = isLocalRequest(socket.request);
    return { ...caller, address, isLocal, connection };
  }

  io.use((socket, next) => {
    admit(socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const refusal = toRefusal(error, log);
        next(
          Object.assign(new Error(refusal.message), { data: refusal.toJSON() }),
        );
      },
    );
  });
  io.on("connection", (socket) => {
    socket.data = new Peer(socket, socket.data as ConnectedCaller, context);
  });

  async function catchUp(): Promise<void> {
    for (const { data } of [...io.sockets.sockets.values()])
      await (data as Peer).catchUp();
  }
  publisher.on("catchUp", () => void catchUp());

  return () => lobbyFeed.stop();
}
