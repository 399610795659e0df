import { expect, test } from "vitest";
import { tellNamesakesApart } from "./namesakes";

test.each([
  [
    ["Ada", "Sam"],
    ["Ada", "Sam"],
  ],
  [
    ["Ada", "Sam", "sam"],
    ["Ada", "Sam (2)", "sam (3)"],
  ],
  [
    ["Sam", "S\u0430m"],
    ["Sam (1)", "S\u0430m (2)"],
  ],
  [
    ["Sam", "Sam", "Sam (2)"],
    ["Sam (1)", "Sam (2)", "Sam (2) (3)"],
  ],
])("%j are shown as %j", (names, shown) => {
  const seats = names.map((displayName, index) => ({
    index,
    person: { displayName },
  }));
  expect(
    tellNamesakesApart({ seats }).seats.map(({ person }) => person.displayName),
  ).toEqual(shown);
});
