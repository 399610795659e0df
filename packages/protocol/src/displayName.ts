import { z } from "zod";

const DISPLAY_NAME_MIN = 2;
export const DISPLAY_NAME_MAX = 24;
/** Room for 24 of the longest emoji, but not for a tower of accents. */
const MAX_CODE_UNITS = 16 * DISPLAY_NAME_MAX;

/** Controls, direction overrides and blank fillers. Joiners and selectors stay: scripts and emoji need them. */
const UNSEEN =
  /(?!\s|\u200c|\u200d|\p{Variation_Selector}|[\u{e0020}-\u{e007f}])[\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}\u2800]|\ufeff/gu;
/** A mark or joiner with no character before it to belong to. */
const STRAY = /(^|\s)[\p{M}\p{Default_Ignorable_Code_Point}]+/gu;
/** What takes no place of its own: marks, joiners, skin tones and the later parts of an emoji. */
const ATTACHED =
  /\u200d\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\p{Default_Ignorable_Code_Point}]/gu;
const FLAG = /\p{Regional_Indicator}{2}/gu;

/** One line of what a person can see, in any script. */
export const tidyLine = (typed: string) =>
  typed
    .replace(UNSEEN, "")
    .replace(STRAY, "$1")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");

/** How many characters a person sees. Hermes has no `Intl.Segmenter` to ask. */
export const displayNameLength = (typed: string): number =>
  [...tidyLine(typed).replace(ATTACHED, "").replace(FLAG, "F")].length;

export const DisplayName = z
  .string()
  .overwrite(tidyLine)
  .refine(
    (name) => displayNameLength(name) >= DISPLAY_NAME_MIN,
    `Use at least ${DISPLAY_NAME_MIN} characters.`,
  )
  .refine(
    (name) =>
      name.length <= MAX_CODE_UNITS &&
      displayNameLength(name) <= DISPLAY_NAME_MAX,
    `Use at most ${DISPLAY_NAME_MAX} characters.`,
  );
