import { Children, type ReactNode } from "react";
import { Platform } from "react-native";

const RIGHT_TO_LEFT = "[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]";
const HAS_RIGHT_TO_LEFT = new RegExp(RIGHT_TO_LEFT);
/** Punctuation between two such names, or before a number, would pull them into one reversed run. */
const NAME_END = new RegExp(
  `(${RIGHT_TO_LEFT})(?= ?[,.:·] +(?:${RIGHT_TO_LEFT}|\\d))`,
  "g",
);
const LEFT_TO_RIGHT_MARK = "\u200E";

/**
 * Text as one string that reads from left to right, whatever names are in it.
 *
 * A browser that translates the page swaps each text node for its own. React would go on updating
 * the pieces that it made, unseen, but it writes an only child afresh.
 */
export function sentenceOf(children: ReactNode) {
  const pieces = Children.toArray(children);
  if (pieces.some((piece) => typeof piece === "object")) return { children };
  const text = (pieces as (string | number)[]).join("");
  if (!HAS_RIGHT_TO_LEFT.test(text) || !/[a-z]/i.test(text))
    return { children: text };

  // Android has no `writingDirection`, and goes by the first letter.
  const start = Platform.OS === "android" ? LEFT_TO_RIGHT_MARK : "";
  return {
    children: start + text.replace(NAME_END, `$1${LEFT_TO_RIGHT_MARK}`),
    style: { writingDirection: "ltr" } as const,
  };
}
