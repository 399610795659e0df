/** A letter or digit with its marks, or an emoji with its joined parts. Hermes has no `Intl.Segmenter`. */
const FIRST_CHARACTER =
  /[\p{L}\p{N}]\p{M}*|\p{RI}{2}|\p{Extended_Pictographic}(?:[\p{M}\p{Emoji_Modifier}]|\u200d\p{Extended_Pictographic})*/u;

/** Up to two characters that stand for a name: those of its first and last words. */
export function initialsOf(name: string): string {
  const [first = "?", ...rest] = name
    .split(/\s+/)
    .flatMap((word) => FIRST_CHARACTER.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}
