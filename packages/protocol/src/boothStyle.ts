import { z } from "zod";
import { AdditionId } from "./catalogue";
import { displayNameLength, tidyLine } from "./displayName";
import { LookId } from "./look";

export const TITLE_MAX = 30;

/** The line above a print's date. Empty for none. */
export const Title = z
  .string()
  .overwrite(tidyLine)
  .refine(
    (title) =>
      title.length <= 16 * TITLE_MAX && displayNameLength(title) <= TITLE_MAX,
    `Use at most ${TITLE_MAX} characters.`,
  );

/** What the host chooses for the whole strip, and what each lock agrees to. */
export const BoothStyle = z.object({
  lookId: LookId,
  frameStyleId: AdditionId,
  title: Title,
});
export type BoothStyle = z.infer<typeof BoothStyle>;

export const styleOf = ({
  lookId,
  frameStyleId,
  title,
}: BoothStyle): BoothStyle => ({ lookId, frameStyleId, title });

export const isSameStyle = (one: BoothStyle, other: BoothStyle): boolean =>
  one.lookId === other.lookId &&
  one.frameStyleId === other.frameStyleId &&
  one.title === other.title;
