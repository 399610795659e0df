// Control characters, line separators, and the marks that reverse the direction of a line.
const UNSAFE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Spells out whatever a terminal would obey, so that users' text stays text. */
export const terminalSafe = (text: string): string =>
  text.replace(
    UNSAFE,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
