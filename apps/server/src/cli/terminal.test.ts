import { expect, test } from "vitest";
import { terminalSafe } from "./terminal";

test("escapes, line breaks and direction marks are spelled out, and names stay as they are", () => {
  expect(terminalSafe("\x1b[2J\r\n\x9b\u202e")).toBe(
    "\\u001b[2J\\u000d\\u000a\\u009b\\u202e",
  );
  expect(terminalSafe("Zoë 李 مريم 👩‍👩‍👧")).toBe("Zoë 李 مريم 👩‍👩‍👧");
});
