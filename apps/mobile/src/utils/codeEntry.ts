import { CODE_LENGTH, readInviteCode } from "@booth/protocol";

export interface CodeEntry {
  /** What the six boxes show. */
  code: string;
  error: unknown;
}

const charactersOf = (text: string) =>
  text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** The code field after its text has changed from `code`, by a key or a paste. */
export function enterCode(code: string, text: string): CodeEntry {
  const characters = charactersOf(text);
  if (characters.length < CODE_LENGTH) return { code: characters, error: null };
  if (characters.length === CODE_LENGTH) return read(characters, characters);

  // More than fits: a paste replaces what was there, and one key too many does nothing.
  const added = text.startsWith(code) ? text.slice(code.length) : text;
  if (charactersOf(added).length <= 1) return read(code, code);
  return read(charactersOf(added).length < CODE_LENGTH ? text : added, code);
}

function read(text: string, otherwise: string): CodeEntry {
  try {
    return { code: readInviteCode(text), error: null };
  } catch (error) {
    return { code: otherwise, error };
  }
}
