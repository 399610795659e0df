import { z } from "zod";
import { Bytes, Id, MediaPath, type Endpoint } from "./endpoint";

export const Account = z.object({
  id: Id,
  email: z.string().nullable(),
  /** Null until Profile setup is done. */
  displayName: z.string().nullable(),
  portrait: MediaPath.nullable(),
});
export type Account = z.infer<typeof Account>;

export const accountApi = {
  portrait: {
    method: "GET",
    path: "/api/people/:personId/portraits/:portraitId",
    summary: "A person's portrait",
    access: "account",
    params: z.object({ personId: Id, portraitId: Id }),
    reply: Bytes,
  },
} as const satisfies Record<string, Endpoint>;
