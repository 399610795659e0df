import fc from "fast-check";
import { expect, test } from "vitest";
import { DisplayName, displayNameLength } from "./displayName";

const FAMILY = "👨‍👩‍👧‍👦";
const SCOTLAND = "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}";

test.each([
  ["Ann Lee", 7],
  ["安娜", 2],
  ["Nguyễn".normalize("NFD"), 6],
  ["민수".normalize("NFD"), 2],
  ["राम", 2],
  ["مُحَمَّد", 4],
  ["علی\u200cرضا", 6],
  [`${FAMILY}👍🏽`, 2],
  ["🇻🇳🇸🇪❤️1️⃣", 4],
  [SCOTLAND.repeat(24), 24],
  ["<b>&amp;</b>'--", 15],
])("%s is kept, and counts as %i characters", (name, length) => {
  expect(displayNameLength(name)).toBe(length);
  expect(DisplayName.parse(name)).toBe(name.normalize("NFC"));
});

test.each([
  "  Ann Lee\r\n",
  "Ann\u00a0\u3000Lee",
  "Ann\tLee",
  "\ufeffAnn \u200bLee\u200b",
  "\u202eAnn Lee\u202c",
  "\u0301 \u200dAnn \u0000Lee\u001b\ud800",
])("%j is tidied to Ann Lee", (typed) => {
  expect(DisplayName.parse(typed)).toBe("Ann Lee");
});

test.each([
  ["", "least"],
  [" A ", "least"],
  [FAMILY, "least"],
  ["\u3164\u3164\u2800\u200b\u200d\ufe0f", "least"],
  ["a".repeat(25), "most"],
  [`ab${"\u0489".repeat(500)}`, "most"],
])("a name that is too short or long is refused (%#)", (typed, bound) => {
  expect(DisplayName.safeParse(typed).error?.issues[0].message).toContain(
    `Use at ${bound}`,
  );
});

test("what the form accepts, the server accepts unchanged", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(..."ae \n\u0301\u200d\u200b\ufe0f\u2000\u3164👩🏽🇻"),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (typed) => {
      const { data } = DisplayName.safeParse(typed);
      if (data) expect(DisplayName.parse(data)).toBe(data);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
