import { Handshake, Refusal } from "@booth/protocol";
import type { Server, Socket } from "socket.io";
import type { Services } from "../services";
import type { Dependencies } from "../services/dependencies";
import type { ConnectedCaller } from "../services/presenceService";
import { toRefusal } from "../services/refusals";
import { createHandlers } from "./handlers";
import { LobbyFeed } from "./lobbyFeed";
import { Peer, type PeerContext } from "./peer";
import { userRoom } from "./publisher";

/** Admits signed-in sockets and serves their commands. Returns how to stop. */
export function serveRealtime(
  io: Server,
  services: Services,
  { clock, log }: Dependencies,
): () => void {
  const { sessions, presence, lobby } = services;
  const lobbyFeed = new LobbyFeed(io, lobby, log);
  const handlers = createHandlers(services, lobbyFeed);
  const context: PeerContext = {
    clock,
    log,
    handlers,
    presence,
    isStopping: false,
  };

  async function admit(socket: Socket): Promise<ConnectedCaller> {
    const handshake = Handshake.safeParse(socket.handshake.auth);
    if (!handshake.success) throw new Refusal("unauthorized");
    const { token, deviceId } = handshake.data;
    return {
      ...(await sessions.authenticate(token, "person")),
      address: socket.handshake.address,
      connection: { id: socket.id, instanceId: presence.instanceId, deviceId },
    };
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
    const caller = socket.data as ConnectedCaller;
    void socket.join(userRoom(caller.userId));
    new Peer(socket, caller, context);
  });

  return () => {
    context.isStopping = true;
    lobbyFeed.stop();
  };
}
