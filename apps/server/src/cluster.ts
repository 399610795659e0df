import { once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { EventChannel } from "./db/eventChannel";

const LISTEN_WITHIN_MS = 30_000;

/** Carries events to and from the other instances, through PostgreSQL. Returns how to leave. */
export async function joinCluster(
  io: Server,
  databaseUrl: string,
  log: Logger,
): Promise<() => Promise<void>> {
  const channel = new EventChannel(databaseUrl);
  io.adapter(
    createAdapter(channel.asPool, {
      errorHandler: (err) =>
        log.warn({ err }, "An event did not reach the other instances"),
    }),
  );
  await once(channel, "listening", {
    signal: AbortSignal.timeout(LISTEN_WITHIN_MS),
  });
  // Whatever was sent while we could not listen is lost, so our phones must sync again.
  channel.on("listening", () => io.local.disconnectSockets(true));

  return async () => {
    await io.sockets.adapter.close();
    await channel.close();
  };
}
