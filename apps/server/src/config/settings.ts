import { resolve } from "node:path";
import { PING_INTERVAL_MS, PING_TIMEOUT_MS } from "@booth/protocol";
import { z } from "zod";

const Environment = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default("./data"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export function readSettings(
  environment: Record<string, string | undefined> = process.env,
) {
  const env = Environment.parse(environment);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    webRoot: resolve(import.meta.dirname, "../../../mobile/dist/web"),
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : null,
    pingIntervalMs: PING_INTERVAL_MS,
    pingTimeoutMs: PING_TIMEOUT_MS,
  };
}
export type Settings = ReturnType<typeof readSettings>;
