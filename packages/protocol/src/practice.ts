import { z } from "zod";
import { Bytes, type Endpoint } from "./endpoint";
import { SEAT_COUNT } from "./limits";
import { DEFAULT_LOOK_ID, LookId } from "./look";

export const Animal = z.enum(["Fox", "Frog", "Bear", "Cat", "Pig", "Mouse"]);
export type Animal = z.infer<typeof Animal>;

/** An animal sways through these in a loop, and its cut is one of them. */
export const PRACTICE_POSES = 16;
export const PRACTICE_PICTURE_SIDE = 540;

export const practiceApi = {
  add: {
    method: "POST",
    path: "/api/invites/:code/practice-guests",
    summary: "Seat practice guests in a code's booth, as far as it has room",
    access: "anyone",
    params: z.object({ code: z.string().max(100) }),
    body: z.object({
      count: z
        .int()
        .min(1)
        .max(SEAT_COUNT - 1),
    }),
    reply: z.object({ names: z.array(z.string()) }),
  },
  picture: {
    method: "GET",
    path: "/api/practice-guests/:animal/:pose",
    summary:
      "A practice guest's picture, before a look's backdrop if it has one",
    access: "anyone",
    params: z.object({
      animal: Animal,
      pose: z.coerce
        .number()
        .int()
        .min(0)
        .max(PRACTICE_POSES - 1),
    }),
    query: z.object({ look: LookId.default(DEFAULT_LOOK_ID) }),
    reply: Bytes,
  },
} as const satisfies Record<string, Endpoint>;
