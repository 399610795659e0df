import { expect, test } from "vitest";
import { initialsOf } from "./initialsOf";

test.each([
  ["ann", "A"],
  ["Ann Marie  Lee", "AL"],
  ["e\u0301mile (guest)", "E\u0301G"],
  ["山田 太郎", "山太"],
  ["👩🏽‍🚀 Jo", "👩🏽‍🚀J"],
  ["🇻🇳", "🇻🇳"],
  ["--", "?"],
])("the initials of %s are %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
