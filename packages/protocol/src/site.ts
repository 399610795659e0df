import { z } from "zod";
import type { Endpoint } from "./endpoint";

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
});
export type Site = z.infer<typeof Site>;

export const siteApi = {
  site: {
    method: "GET",
    path: "/api/site",
    summary: "Who runs this server, and how one can sign in to it",
    access: "anyone",
    reply: Site,
  },
} as const satisfies Record<string, Endpoint>;
