import type { Booth } from "@booth/protocol";

/** What is drawn on a strip. */
export type StripContent = Pick<
  Booth,
  "frameStyleId" | "stickers" | "seats" | "shotOn"
>;
