import { once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { EventChannel } from "./db/postgres/eventChannel";

const LISTEN_WITHIN_MS = 30_000;
/** The adapter's default is one byte more than PostgreSQL takes. */
const MAX_NOTIFY_BYTES = 7999;

/** Carries events to and from the other instances, through PostgreSQL. Returns how to leave. */
export async function joinCluster(
  io: Server,
  databaseUrl: string,
  log: Logger,
): Promise<() => Promise<void>> {
  // The adapter drops the failure of a large event, so the channel reports too: most come twice.
  let reported: unknown;
  function report(err: unknown): void {
    if (err !== reported)
      log.warn({ err }, "An event did not reach the other instances");
    reported = err;
  }
  const channel = new EventChannel(databaseUrl, report);
  io.adapter(
    createAdapter(channel.asPool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: report,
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
