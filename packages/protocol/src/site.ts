import { z } from "zod";
import { Done, type Endpoint } from "./endpoint";

export const Provider = z.object({ id: z.string(), label: z.string() });
export type Provider = z.infer<typeof Provider>;

/** What differs from one operator's server to the next. */
export const Site = z.object({
  operatorName: z.string().nullable(),
  operatorContact: z.string().nullable(),
  providers: z.array(Provider),
  /** Whether friends in a Private booth can see each other live. */
  hasLiveFrames: z.boolean(),
  /** Whether it can mail a reset link. */
  sendsMail: z.boolean(),
  /** It runs on a local network with its own certificate, so nobody can reach it from home. */
  isLocalHttps: z.boolean().default(false),
});
export type Site = z.infer<typeof Site>;

export const AppError = z.object({
  platform: z.enum(["ios", "android", "web"]),
  type: z.string().regex(/^\w{1,40}$/),
  message: z.string().max(300),
  /** A function, its file, and the line and column in that. */
  frames: z
    .array(z.string().regex(/^[\w$.]{1,60} [\w.-]{0,70}:\d{1,9}:\d{1,9}$/))
    .max(12),
});
export type AppError = z.infer<typeof AppError>;

export const siteApi = {
  site: {
    method: "GET",
    path: "/api/site",
    summary: "Who runs this server, and how one can sign in to it",
    access: "anyone",
    reply: Site,
  },
  reportError: {
    method: "POST",
    path: "/api/app-errors",
    summary: "Put an error that the app did not expect into the server's log",
    access: "anyone",
    body: AppError,
    reply: Done,
  },
} as const satisfies Record<string, Endpoint>;
