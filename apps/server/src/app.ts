import { join } from "node:path";
import Fastify, { type FastifyBaseLogger } from "fastify";
import type { Logger } from "pino";
import { Server } from "socket.io";
import { systemClock, type Clock } from "./adapters/clock";
import { DiskMediaStore } from "./adapters/diskMediaStore";
import type { Settings } from "./config/settings";
import { openDatabase } from "./db/connect";
import { serveRealtime } from "./realtime";
import { createPublisher } from "./realtime/publisher";
import { createStore } from "./repositories/store";
import { registerRoutes } from "./routes";
import { sendFailure } from "./routes/failures";
import { webRoutes } from "./routes/web";
import { createServices } from "./services";
import type { Dependencies } from "./services/dependencies";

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
  const db = await openDatabase(settings.dataDir);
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

  const deps: Dependencies = {
    settings,
    log,
    clock,
    store: createStore(db),
    media: new DiskMediaStore(join(settings.dataDir, "media")),
    publisher: createPublisher(io),
  };
  const services = createServices(deps);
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
    await db.destroy();
  }
  return { url, http, db, deps, services, stop };
}
export type App = Awaited<ReturnType<typeof startApp>>;
