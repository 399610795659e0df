import { Refusal } from "./errors";

export const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
export const CODE_LENGTH = 6;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, "i");
const LINKED_CODE = /\/j\/([a-z\d]{6})(?![a-z\d])/gi;
const LINK = /(^|[^a-z])[a-z]+:\/\/\S+/gi;
/** Words with nothing between them but what people put between a code's parts. */
const PHRASE = /[a-z\d]+(?:(?:[\s\p{Pd}]+|[._·])[a-z\d]+)*/giu;
const ANNOUNCEMENT = /\bcode(?:\s+is\b|\s*[:=])[^a-z\d]*$/i;
const TIME_OR_ORDINAL = /^\d+(?:am|pm|st|nd|rd|th)$/i;
const DIGIT = /\p{Nd}/u;

/** Cyrillic and Greek capitals, above the Latin ones that they look like. */
const LOOKALIKES = "АВСЕНІЈКМОРЅТХУΑΒΕΗΙΚΜΝΟΡΤΧΥΖ";
const LATIN_TWIN = "ABCEHIJKMOPSTXYABEHIKMNOPTXYZ";

export const invitePath = (code: string): string => `/j/${code}`;

export const codeReplaced = (): Refusal =>
  new Refusal(
    "booth_ended",
    "This booth has a new code. Ask your friend for it.",
  );

export const partyCodeReplaced = (): Refusal =>
  new Refusal(
    "party_ended",
    "This party has a new code. Ask the organiser for it.",
  );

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
      .filter(({ word }) => CODE.test(word))
      .filter(({ rank, isAnnounced }) => rank === best || isAnnounced)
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
  /** It follows "the code is". That may be a mere word, but it is never passed over unasked. */
  isAnnounced?: boolean;
  isSplit?: boolean;
}

const isMixed = (part: string) =>
  /\d/.test(part) && /\D/.test(part) && !TIME_OR_ORDINAL.test(part);
const isInCapitals = (word: string) =>
  word !== word.toLowerCase() && word === word.toUpperCase();

/** Ordinary words can be codes too, but seldom hold a digit or come in capitals. */
const rankOf = (parts: string[]) =>
  Number(parts.some(isMixed)) + Number(isInCapitals(parts.join("")));

const bareOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, "");

/** The surer forms come first. */
function findCandidates(text: string): Candidate[] {
  const linked = [...text.matchAll(LINKED_CODE)];
  if (linked.length > 0)
    return linked.map(([, word = ""]) => ({ word, rank: 0 }));

  const bare = bareOf(text);
  if (/^[a-z\d]{6}$/i.test(bare)) return [{ word: bare, rank: 0 }];

  // "K7M2Q0" is a mistyped code, and "INVITE" is only a word.
  const found = candidatesInProse(text.replace(LINK, " ")).filter(
    ({ word }) => CODE.test(word) || /\d/.test(word),
  );
  // Short words side by side are common, so they give way to a code that is announced.
  const hasAnnounced = found.some(({ isAnnounced }) => isAnnounced);
  return found.filter(
    (it) => !hasAnnounced || it.isAnnounced || !it.isSplit || it.rank > 0,
  );
}

/** Every six characters that stand whole, or in parts of one size: "K7M 2QX", "K7 M2 QX". */
function candidatesInProse(prose: string): Candidate[] {
  return [...prose.matchAll(PHRASE)].flatMap((phrase) => {
    const words = [...phrase[0].matchAll(/[a-z\d]+/gi)];
    return words.flatMap((first, place) => {
      const size = first[0].length;
      const parts = words
        .slice(place, place + CODE_LENGTH / size)
        .map(([part]) => part);
      const word = parts.join("");
      if (
        word.length !== CODE_LENGTH ||
        parts.some(({ length }) => length !== size)
      )
        return [];
      const isAnnounced = ANNOUNCEMENT.test(
        prose.slice(0, phrase.index + first.index),
      );
      return {
        word,
        rank: rankOf(parts),
        isAnnounced,
        isSplit: parts.length > 1,
      };
    });
  });
}

function causeOf(text: string, candidates: Candidate[]): string | undefined {
  if (candidates.length > 0) {
    return "Codes never hold 0, O, 1 or I. Check it with your friend.";
  }
  if ([...bareOf(text)].length === CODE_LENGTH) {
    return "Codes hold only the letters A to Z, and digits. Check your keyboard's language.";
  }
}
