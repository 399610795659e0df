import { resolve } from "node:path";
import { isLoopback, PING_INTERVAL_MS, PING_TIMEOUT_MS } from "@booth/protocol";
import { z } from "zod";
import { readAccountSettings } from "./accountSettings";
import { DEFAULT_LIMITS } from "./limits";
import {
  addressList,
  origin,
  parseVariables,
  requireTogether,
  wholeNumber,
  type Variables,
} from "./variables";

// Each message finishes the sentence "NAME ...". docs/settings.md lists them all.
const Environment = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(3000),
  DATA_DIR: z.string().default("./data"),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: addressList.default([]),

  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be like postgres://user:pw@host/booth.")
    .optional(),
  S3_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be the bucket's address, like https://s3.example.org/booth.",
    })
    .optional(),
  S3_PREFIX: z
    .string()
    .regex(
      /^[\w-]+(\/[\w-]+)*\/?$/,
      "must be a folder's name, like booth/media.",
    )
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$/,
      "must be the team id and the bundle id, like ABCDE12345.org.example.booth.",
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must be like org.example.booth.")
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((text) => text.toUpperCase().split(/[\s,]+/))
    .refine(
      (items) =>
        items.every((item) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(item)),
      "must list SHA-256 fingerprints, each 32 pairs like 14:6D:E9.",
    )
    .optional(),

  LIVE_FRAMES: z
    .enum(["on", "off"], { error: "must be on or off." })
    .default("on"),

  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], {
      error: "must be debug, info, warn or error.",
    })
    .optional(),
  METRICS_TOKEN: z
    .string()
    .min(16, "must have at least 16 characters.")
    .optional(),
  MAX_CONNECTIONS: wholeNumber(1).default(DEFAULT_LIMITS.connections),
  MAX_REQUESTS_A_MINUTE: wholeNumber(1).default(
    DEFAULT_LIMITS.requestsAMinuteForAddress,
  ),
  MAX_MB_A_DAY_FOR_PERSON: wholeNumber(1, 1_000_000).default(
    DEFAULT_LIMITS.storedMbADayForPerson,
  ),
  MAX_MB_A_DAY_FOR_ADDRESS: wholeNumber(1, 1_000_000).default(
    DEFAULT_LIMITS.storedMbADayForAddress,
  ),
  DISK_RESERVE_MB: wholeNumber(0).optional(),
});

export function readSettings(environment: Variables = process.env) {
  const env = parseVariables(Environment, environment);
  const s3 = requireTogether(env, [
    "S3_URL",
    "S3_ACCESS_KEY_ID",
    "S3_SECRET_ACCESS_KEY",
  ]);
  const android = requireTogether(env, [
    "ANDROID_APP_ID",
    "ANDROID_CERT_SHA256",
  ]);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    // The package's bundle lies as deep as this file, so the path holds there too.
    webRoot: resolve(import.meta.dirname, "../../../mobile/dist/web"),
    publicUrl: env.PUBLIC_URL ?? null,
    demandsHttps: env.PUBLIC_URL?.startsWith("https:") ?? false,
    isLocalRun:
      isLoopback(env.HOST) && !env.PUBLIC_URL && env.TRUST_PROXY.length === 0,
    isLocalHttps: false,
    trustedProxies: env.TRUST_PROXY,
    databaseUrl: env.DATABASE_URL ?? null,
    s3: s3 && {
      url: s3.S3_URL.replace(/\/+$/, ""),
      prefix: env.S3_PREFIX?.replace(/\/?$/, "/") ?? "",
      region: env.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
    iosAppId: env.IOS_APP_ID ?? null,
    androidApp: android && {
      id: android.ANDROID_APP_ID,
      fingerprints: android.ANDROID_CERT_SHA256,
    },
    liveFrames: env.LIVE_FRAMES === "on",
    logLevel: env.LOG_LEVEL ?? (env.PUBLIC_URL ? "info" : "warn"),
    metricsToken: env.METRICS_TOKEN ?? null,
    limits: {
      ...DEFAULT_LIMITS,
      connections: env.MAX_CONNECTIONS,
      requestsAMinuteForAddress: env.MAX_REQUESTS_A_MINUTE,
      storedMbADayForPerson: env.MAX_MB_A_DAY_FOR_PERSON,
      storedMbADayForAddress: env.MAX_MB_A_DAY_FOR_ADDRESS,
      diskReserveMb: env.DISK_RESERVE_MB ?? null,
    },
    ...readAccountSettings(environment, env.PUBLIC_URL),
    pingIntervalMs: PING_INTERVAL_MS,
    pingTimeoutMs: PING_TIMEOUT_MS,
  };
}
export type Settings = ReturnType<typeof readSettings>;

/** For local HTTPS, which has no proxy, and learns its own address only once it listens. */
export const readLocalHttpsSettings = (
  environment: Variables = process.env,
): Settings => ({
  ...readSettings({
    ...environment,
    HOST: environment.HOST?.trim() || "0.0.0.0",
    LOG_LEVEL: environment.LOG_LEVEL?.trim() || "warn",
    PUBLIC_URL: "https://localhost",
    TRUST_PROXY: "",
  }),
  isLocalHttps: true,
  // HSTS would leave browsers no way past their warning.
  demandsHttps: false,
});
