import { Refusal } from "./errors";

export const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const CODE_LENGTH = 6;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, "i");
const LINKED_CODE = /\/j\/([a-z\d]{6})(?![a-z\d])/gi;
const LINK = /(^|[^a-z])[a-z]+:\/\/\S+/gi;
// The second half is only looked at, so "use K7M 2QX" yields both readings.
const SPLIT_CODE = /\b([A-Za-z\d]{3})(?=([\s\p{Pd}][A-Za-z\d]{3})\b)/gu;
const DIGIT = /\p{Nd}/u;

/** Cyrillic and Greek capitals, above the Latin ones that they look like. */
const LOOKALIKES = "АВСЕНІЈКМОРЅТХУΑΒΕΗΙΚΜΝΟΡΤΧΥΖ";
const LATIN_TWIN = "ABCEHIJKMOPSTXYABEHIKMNOPTXYZ";

export const invitePath = (code: string): string => `/j/${code}`;

/** The words that "Share invite" sends. */
export const inviteMessage = (code: string, link: string): string =>
  `Take a seat in my photo booth! The code is ${code}\n${link}`;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function valueOfDigit(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before += 1;
  return String(before % 10);
}

function latinLetter(letter: string): string {
  const capital = letter.toUpperCase();
  const twin = LATIN_TWIN[LOOKALIKES.indexOf(capital)] ?? letter;
  return letter === capital ? twin : twin.toLowerCase();
}

/** Text as a Latin keyboard would have typed it. A word that only partly looks Latin is left alone. */
export const inLatin = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, valueOfDigit)
    .replace(/[\p{L}\d]+/gu, (word) => {
      const latin = [...word].map(latinLetter).join("");
      return /^[a-z\d]+$/i.test(latin) ? latin : word;
    });

/**
 * Finds what looks most like a code in whatever was typed or pasted: the code in any case, width
 * or script, with spaces or dashes, an invite link, or a whole message. There are several only
 * where they look equally like one. Throws a refusal that names the cause.
 */
export function findInviteCodes(input: string): [string, ...string[]] {
  const text = inLatin(input);
  const candidates = findCandidates(text);
  const best = candidates.reduce((most, { rank }) => Math.max(most, rank), 0);
  const [code, ...others] = new Set(
    candidates
      .filter(({ word, rank }) => rank === best && CODE.test(word))
      .map(({ word }) => word.toUpperCase()),
  );
  if (code) return [code, ...others];
  throw new Refusal("code_invalid", causeOf(text, candidates));
}

/** The one code in the input. */
export function readInviteCode(input: string): string {
  const codes = findInviteCodes(input);
  if (codes.length === 1) return codes[0];
  throw new Refusal(
    "code_invalid",
    `That could be ${codes.slice(0, 3).join(" or ")}. Enter just the code.`,
  );
}

interface Candidate {
  word: string;
  rank: number;
}

/** Ordinary words can be codes too, but seldom hold a digit or come in capitals. */
const rankOf = (word: string) =>
  Number(/\d/.test(word) && /\D/.test(word)) +
  Number(word !== word.toLowerCase() && word === word.toUpperCase());

const bareOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "");

/** The surer forms come first. */
function findCandidates(text: string): Candidate[] {
  const linked = [...text.matchAll(LINKED_CODE)];
  if (linked.length > 0)
    return linked.map(([, word = ""]) => ({ word, rank: 0 }));

  const bare = bareOf(text);
  if (/^[a-z\d]{6}$/i.test(bare)) return [{ word: bare, rank: 0 }];

  const prose = text.replace(LINK, " ");
  const whole = prose
    .split(/[^a-z\d]+/i)
    .filter((word) => word.length === CODE_LENGTH)
    .map((word) => ({ word, rank: rankOf(word) + 1 }));
  // Two short words side by side are common, so a split code must hold a digit or a dash.
  const split = [...prose.matchAll(SPLIT_CODE)]
    .map((match) => match.slice(1).join(""))
    .filter((halves) => /[\d\p{Pd}]/u.test(halves))
    .map(bareOf)
    .map((word) => ({ word, rank: rankOf(word) }));
  // "K7M2Q0" is a mistyped code, and "INVITE" is only a word.
  return [...whole, ...split].filter(
    ({ word }) => CODE.test(word) || /\d/.test(word),
  );
}

function causeOf(text: string, candidates: Candidate[]): string | undefined {
  if (candidates.length > 0) {
    return "Codes never hold 0, O, 1 or I. Check it with your friend.";
  }
  if ([...bareOf(text)].length === CODE_LENGTH) {
    return "Codes hold only the letters A to Z, and digits. Check your keyboard's language.";
  }
}
