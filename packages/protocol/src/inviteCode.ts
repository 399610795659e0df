import { Refusal } from "./errors";

export const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const CODE_LENGTH = 6;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const LINKED_CODE = /\/J\/([A-Z0-9]{6})(?![A-Z0-9])/g;
const LINK = /(?<![A-Z])[A-Z]+:\/\/\S+/g;
// The second half is only looked at, so "USE K7M 2QX" yields both readings.
const SPLIT_CODE = /\b([A-Z0-9]{3})(?=([\s\p{Pd}][A-Z0-9]{3})\b)/gu;

export const invitePath = (code: string): string => `/j/${code}`;

/** The words that "Share invite" sends. */
export const inviteMessage = (code: string, link: string): string =>
  `Take a seat in my photo booth! The code is ${code}\n${link}`;

/**
 * Finds the code in whatever was typed or pasted: the code in any case or width, with spaces
 * or dashes, an invite link, or a whole message. Throws a refusal that names the cause.
 */
export function readInviteCode(input: string): string {
  const text = input
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .toUpperCase();

  const candidates = [...new Set(findCandidates(text))];
  const codes = candidates.filter((candidate) => CODE.test(candidate));
  const [code] = codes;
  if (codes.length > 1) {
    throw new Refusal(
      "code_invalid",
      `That could be ${codes.slice(0, 3).join(" or ")}. Enter just the code.`,
    );
  }
  if (code) return code;
  if (candidates.length === 1) {
    throw new Refusal(
      "code_invalid",
      "Codes never hold 0, O, 1 or I. Check it with your friend.",
    );
  }
  throw new Refusal("code_invalid");
}

/** Ordinary words can be codes, so the surer forms come first. */
function findCandidates(text: string): string[] {
  const linked = [...text.matchAll(LINKED_CODE)].flatMap((match) =>
    match.slice(1),
  );
  if (linked.length > 0) return linked;

  const bare = text.replace(/[^\p{L}\p{N}]/gu, "");
  if (/^[A-Z0-9]{6}$/.test(bare)) return [bare];

  const prose = text.replace(LINK, " ");
  const words = prose
    .split(/[^A-Z0-9]+/)
    .filter((word) => word.length === CODE_LENGTH);
  // Two short words side by side are common, so a split code must hold a digit or a dash.
  const split = [...prose.matchAll(SPLIT_CODE)]
    .map((match) => match.slice(1).join(""))
    .filter((halves) => /[\d\p{Pd}]/u.test(halves))
    .map((halves) => halves.slice(0, 3) + halves.slice(-3));
  return [...words, ...split];
}
