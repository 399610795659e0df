import Fastify, { type FastifyBaseLogger } from "fastify";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { systemClock, type Clock } from "./adapters/clock";
import { assemble } from "./assemble";
import type { Settings } from "./config/settings";
import { serveRealtime } from "./realtime";
import { createPublisher } from "./realtime/publisher";
import { registerRoutes } from "./routes";
import { sendFailure } from "./routes/failures";
import { addSecurityHeaders } from "./routes/headers";
import { webRoutes } from "./routes/web";
import { openStorage } from "./storage";

const MAX_JSON_BYTES = 16 * 1024;

export interface AppOptions {
  settings: Settings;
  log: Logger;
  clock?: Clock;
}

/** Builds the whole server from its dependencies, and listens. */
export async function startApp({
  settings,
  log,
  clock = systemClock,
}: AppOptions) {
  const storage = await openStorage(settings, log);
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendFailure,
  });
  const io = new Server(http.server, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    pingInterval: settings.pingIntervalMs,
    pingTimeout: settings.pingTimeoutMs,
  });

  const publisher = createPublisher(io);
  const { deps, services } = assemble({
    settings,
    log,
    clock,
    publisher,
    storage,
  });
  await addSecurityHeaders(http, settings);
  await registerRoutes(http, services);
  await webRoutes(http, settings.webRoot);
  const stopRealtime = serveRealtime(io, services, deps);

  await services.upkeep.start();
  const url = await http.listen({ host: settings.host, port: settings.port });

  async function stop(): Promise<void> {
    stopRealtime();
    io.engine.close();
    await http.close();
    await services.upkeep.stop();
    await storage.close();
  }
  return { url, http, db: storage.db, deps, services, stop };
}
export type App = Awaited<ReturnType<typeof startApp>>;
