import { mkdtempSync, rmSync } from "node:fs";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/** A private folder that goes when the work ends, even by a signal: it holds faces and hashes. */
export async function withScratchFolder<T>(
  prefix: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  function cleanUp(): void {
    // Writes that are under way may still land in it.
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  }
  function stop(signal: NodeJS.Signals): void {
    cleanUp();
    process.kill(process.pid, signal);
  }
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  const folder = mkdtempSync(prefix);
  try {
    return await work(folder);
  } finally {
    cleanUp();
  }
}
