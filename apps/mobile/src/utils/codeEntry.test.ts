import { inviteMessage } from "@booth/protocol";
import { expect, test } from "vitest";
import { enterCode } from "./codeEntry";
import { wordsOf } from "./words/wordsOf";

const LINK = "https://booth.example.org/j/K7M2QX";
const FORMS = [
  "k7m2qx",
  "K7M 2QX",
  "K7M-2QX",
  "Ｋ７Ｍ２ＱＸ",
  "K7M2QX\n",
  "K۷M۲QX",
  "The code is K7M2QX thanks!",
  LINK,
  `Thanks! ${inviteMessage("K7M2QX", LINK)}`,
];

const typeKeys = (keys: string) =>
  [...keys].reduce(
    ({ code }, key) => enterCode(code, code + key),
    enterCode("", ""),
  );

test.each(FORMS)(
  "pasting %j gives the code, whatever was in the field",
  (form) => {
    const clean = { code: "K7M2QX", error: null };
    for (const before of ["", "A", "ABC", "K7", "ABCDEF", "K7M2QX"]) {
      expect(enterCode(before, before + form)).toEqual(clean);
      // With the old text selected.
      expect(enterCode(before, form)).toEqual(clean);
    }
  },
);

test("typing skips spaces and dashes, and stops at six characters", () => {
  expect(typeKeys("k7m")).toEqual({ code: "K7M", error: null });
  expect(typeKeys(" k7m - 2qxzz")).toEqual({ code: "K7M2QX", error: null });
});

test("a code with a 0, O, 1 or I stays in the field to be mended", () => {
  const { code, error } = typeKeys("K7M2Q0");
  expect(code).toBe("K7M2Q0");
  expect(wordsOf(error)).toContain("never hold 0, O, 1 or I");
  expect(enterCode(code, "K7M2Q")).toEqual({ code: "K7M2Q", error: null });
});

test("keys of another script are read where they look Latin, and else named as the cause", () => {
  expect(typeKeys("к۷м2рх")).toEqual({ code: "K7M2PX", error: null });
  expect(wordsOf(typeKeys("л7ь2йч").error)).toContain("keyboard's language");
});

test("a message that could hold several codes offers each, and keeps what was typed", () => {
  expect(enterCode("AB", "ABthanks, use wqzxrt")).toEqual({
    code: "AB",
    error: null,
    choices: ["THANKS", "WQZXRT"],
  });
});
