import { z } from "zod";
import type { Endpoint } from "./endpoint";

export const inviteApi = {
  origin: {
    method: "GET",
    path: "/api/invite-origin",
    summary: "The address that invite links carry, if the operator has set one",
    access: "anyone",
    reply: z.object({ origin: z.url({ protocol: /^https?$/ }).nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
