import type { Seat } from "@booth/protocol";
import { expect, test } from "vitest";
import { seatNews } from "./seatNews";

/** A name in brackets is away. Names with one initial sat down at one moment. */
const seated = (...names: string[]) => ({
  seats: names.map((name, index) => {
    const displayName = name.replace(/[()]/g, "");
    const awaySince = name === displayName ? null : 1;
    const person = { id: displayName, displayName };
    const joinedAt = displayName.charCodeAt(0);
    return { person, index, joinedAt, awaySince } as Seat;
  }),
});

test.each([
  [["Ada"], ["Ada", "Ben"], "Ben sat down. 2 of 4 seats taken."],
  [["Ada", "Ben"], ["Ada"], "Ben left. 1 of 4 seats taken."],
  [["Ada", "Ben"], ["(Ada)", "Ben"], "Ada is away."],
  [["(Ada)", "Ben"], ["Ada", "Cleo"], "Ben left. Ada is back. Cleo sat down."],
  [["(Ada)", "Ben"], ["(Ada)", "Ben"], ""],
  [["Ada", "Dev"], ["Ada", "Devin"], "Devin has signed in."],
])("from %j to %j a screen reader hears %j", (before, after, news) => {
  expect(seatNews(seated(...before), seated(...after))).toBe(news);
});

test("a newcomer's first connection is no return", () => {
  const { seats } = seated("(Ada)");
  const arriving = { seats: seats.map((seat) => ({ ...seat, joinedAt: 1 })) };
  expect(seatNews(arriving, seated("Ada"))).toBe("");
});
