import { createLog } from "../adapters/log";
import { startApp, type App } from "../app";
import type { Settings } from "../config/settings";

const STOP_WITHIN_MS = 15_000;

/** Serves until a signal. What is under way may finish; what was acknowledged is already safe. */
export async function serve(settings: Settings): Promise<App> {
  // The log may be a file on the very disk that has filled.
  process.stderr.on("error", () => undefined);
  const log = createLog(settings.logLevel, process.stderr);
  const app = await startApp({ settings, log });

  let isStopping = false;
  function stop(signal: string): void {
    // npm passes on the Ctrl+C that the terminal has already sent.
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, "Stopping");
    setTimeout(() => {
      log.error("The stop took too long");
      process.exit(1);
    }, STOP_WITHIN_MS).unref();
    void app.stop();
  }
  process.on("SIGINT", stop).on("SIGTERM", stop);
  return app;
}
