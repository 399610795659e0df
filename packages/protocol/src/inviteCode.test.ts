import { expect, test } from "vitest";
import { findInviteCodes, inviteMessage, readInviteCode } from "./inviteCode";

const LINK = "https://booth.example/j/K7M2QX";

test.each([
  ["clean", "K7M2QX"],
  ["lower case", "k7m2qx"],
  ["spaced", "K7M 2QX"],
  ["spaced throughout", " K 7 M 2 Q X "],
  ["dashed", "K7M-2QX"],
  ["dashed by autocorrect", "K7M–2QX"],
  ["full-width", "Ｋ７Ｍ２ＱＸ"],
  ["with a line break", "K7M2QX\r\n"],
  ["with invisible marks", "\u200eK7M\u200b2QX\ufeff"],
  ["quoted", "“K7M2QX”."],
  ["as a link", LINK],
  ["as a link with a tail", `${LINK.toLowerCase()}/?from=chat#top`],
  ["as the app's link", "sharedphotobooth://j/K7M2QX"],
  ["as the invite message", inviteMessage("K7M2QX", LINK)],
  ["linked among words that are codes", `PLEASE come ${LINK} THANKS`],
  ["in a sentence", "the code is k7m2qx, see you"],
  ["split in a sentence", "code: K7M 2QX"],
  ["in a sentence with no spaces", "邀请码是K7M2QX。"],
  ["before a word that is a code", "The code is K7M2QX thanks!"],
  ["in lower case among such words", "please use k7m2qx, thanks"],
  ["split after a short word", "use K7M 2QX"],
  ["beside a time and a number", "K7M2QX at 1030pm, or call 555234"],
  ["with Persian digits", "K۷M۲QX"],
  ["with Arabic and Devanagari digits", "K٧M२QX"],
])("reads a code %s", (_, input) => {
  expect(readInviteCode(input)).toBe("K7M2QX");
});

test.each([
  ["К7М2РХ", "K7M2PX"],
  ["к7м 2рх", "K7M2PX"],
  ["Привет! Вот код: К7М2РХ, карета подана", "K7M2PX"],
  ["Κ7Μ2ΡΧ", "K7M2PX"],
  ["The code is WQZXRT thanks!", "WQZXRT"],
  ["WQZXRT, 7pm see you", "WQZXRT"],
  ["INVITE: wqzxrt", "WQZXRT"],
  ["Code is GZC DDS thanks", "GZCDDS"],
  ["please use GZC-DDS", "GZCDDS"],
  ["code is gzc dds", "GZCDDS"],
  ["hey the code is wqzxrt", "WQZXRT"],
  ["wqzxrt at 10 pm for 100", "WQZXRT"],
])("reads %j as %s", (input, code) => {
  expect(readInviteCode(input)).toBe(code);
});

test("however a code is spelled in a message, no other word is taken for it unasked", () => {
  const spellings = [
    "GZCDDS",
    "GZC DDS",
    "GZC  DDS",
    "GZC\u00a0DDS",
    "GZC\r\nDDS",
    "GZC-DDS",
    "GZC – DDS",
    "GZC.DDS",
    "GZ CD DS",
    "G Z C D D S",
    "*GZC DDS*",
  ];
  const messages = [
    "Code is # thanks",
    "thanks # please",
    "THANKS! Code: #",
    "code is #, 2nd try",
    "# see 555 at 7pm see",
  ];
  for (const spelling of spellings.flatMap((it) => [it, it.toLowerCase()])) {
    for (const message of messages) {
      const text = message.replace("#", spelling);
      for (const typed of [text, text.toUpperCase()])
        expect(findInviteCodes(typed), typed).toContain("GZCDDS");
    }
  }
});

test("takes an ordinary word as a code", () => {
  expect(readInviteCode("thanks")).toBe("THANKS");
});

test.each([
  ["wqzxrt thanks", "WQZXRT or THANKS"],
  ["use k7m 2qx", "USEK7M or K7M2QX"],
  ["The code is K7M2Q0 thanks!", "never hold 0, O, 1 or I"],
  ["Л7Ь2ЙЧ", "only the letters A to Z"],
  ["K7É2QX", "only the letters A to Z"],
  [`${LINK} or https://booth.example/j/ABCDEF`, "K7M2QX or ABCDEF"],
  ["K7M2Q0", "never hold 0, O, 1 or I"],
  ["k7m2qo", "never hold 0, O, 1 or I"],
  ["17M-2QX", "never hold 0, O, 1 or I"],
  ["https://booth.example/j/I7M2QX", "never hold 0, O, 1 or I"],
  ["K7M2Q", "6 letters and digits"],
  ["K7M2QXX", "6 letters and digits"],
  ["https://example.test/CAMERA", "6 letters and digits"],
  ["", "6 letters and digits"],
])("refuses %j, naming the cause", (input, cause) => {
  expect(() => readInviteCode(input)).toThrow(cause);
});
