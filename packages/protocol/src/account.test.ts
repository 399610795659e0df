import { expect, test } from "vitest";
import { Email } from "./account";

test.each([
  "Ann@Example.COM",
  " ann@example.com\r\n",
  "ann@example. com",
  "\u00a0ann @example.com\u3000",
  "\ufeff\u202aann@example.com\u202c\u200b",
  "ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
])("%j is ann@example.com", (typed) => {
  expect(Email.parse(typed)).toBe("ann@example.com");
});

test.each([
  "o'neil+booth@mail.example.co.uk",
  "a.n.n@example.com",
  "zoë@bücher.example",
  "安@例え.jp",
])("%s is kept as it is", (email) => {
  expect(Email.parse(email.normalize("NFD"))).toBe(email);
});

test.each([
  "",
  "ann",
  "ann@example",
  "ann@example,com",
  "ann@example.com.",
  "ann@@example.com",
  "mailto:ann@example.com",
  "Ann <ann@example.com>",
  "ann@example.com, ben@example.com",
  "ann@example.com\r\nBcc: ben@example.com",
  "ann\u0000@example.com",
  "ann\u009b@example.com",
  `${"a".repeat(250)}@example.com`,
])("anything but one address is refused with an example (%#)", (typed) => {
  expect(Email.safeParse(typed).error?.issues).toMatchObject([
    { message: "Enter an email address, such as ann@example.com." },
  ]);
});
