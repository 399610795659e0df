import { z } from "zod";
import { Id, MediaPath } from "./endpoint";

/** All that one user ever learns about another. */
export const Person = z.object({
  id: Id,
  displayName: z.string(),
  portrait: MediaPath.nullable(),
  /** A drawn animal in a booth. No user has its id. */
  isPractice: z.boolean().optional(),
});
export type Person = z.infer<typeof Person>;
