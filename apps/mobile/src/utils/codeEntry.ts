import { CODE_LENGTH, findInviteCodes, inLatin } from "@booth/protocol";

const MOST_CHOICES = 4;

export interface CodeEntry {
  /** What the six boxes show. */
  code: string;
  error: unknown;
  /** The words of a pasted message that look equally like the code. */
  choices?: string[];
}

const charactersOf = (text: string) =>
  text.toUpperCase().replace(/[^\p{L}\p{N}]/gu, "");

/** The code field after its text has changed from `code`, by a key or a paste. */
export function enterCode(code: string, typed: string): CodeEntry {
  const text = inLatin(typed);
  const characters = charactersOf(text);
  if (characters.length < CODE_LENGTH) return { code: characters, error: null };
  if (characters.length === CODE_LENGTH) return read(characters, characters);

  // More than fits: a paste replaces what was there, and one key too many does nothing.
  const keepsCode = text.toUpperCase().startsWith(code);
  const added = keepsCode ? text.slice(code.length) : text;
  if (charactersOf(added).length <= 1) return read(code, code);
  return read(charactersOf(added).length < CODE_LENGTH ? text : added, code);
}

function read(text: string, otherwise: string): CodeEntry {
  try {
    const codes = findInviteCodes(text);
    return codes.length === 1
      ? { code: codes[0], error: null }
      : { code: otherwise, error: null, choices: codes.slice(0, MOST_CHOICES) };
  } catch (error) {
    return { code: otherwise, error };
  }
}
