import { expect, test } from "vitest";
import { newsAfter } from "./roomNews";
import { roomNewsWordsOf } from "./words/boothWords";

/** Names in seat order, with "-" for a free seat. The first one hosts. */
function boothWith(names, code = "K7M2QX") {
  const seats = names
    .split(" ")
    .map((id, index) => ({ index, person: { id, displayName: id } }))
    .filter(({ person }) => person.id !== "-");
  const state = seats.length === 4 ? "shooting" : "waiting";
  return { id: "booth", code, state, seats, hostId: seats[0].person.id };
}

test("the notice follows the booth", () => {
  let [before, news] = [boothWith("Ada Ben Sara Dev"), null];
  for (const [booth, words] of [
    [boothWith("Ada Ben - Dev"), "Sara left, so the shoot has stopped."],
    [boothWith("Ada Ben - -"), "Sara and Dev left, so the shoot has stopped."],
    [boothWith("Ada Ben Sara -"), "Dev left, so the shoot has stopped."],
    [boothWith("Ada Ben Sara Eve"), null],
    [
      boothWith("- Ben Sara -"),
      "Ada and Eve left, so the shoot has stopped. Ben is the host now.",
    ],
  ]) {
    news = newsAfter(news, before, booth);
    expect(news && roomNewsWordsOf(news, { booth }, false)).toBe(words);
    before = booth;
  }
});

test("a leaver is named though a friend has moved to their seat meanwhile", () => {
  const booth = boothWith("Ada Sara -");
  const news = newsAfter(null, boothWith("Ada Ben Sara"), booth);
  expect(roomNewsWordsOf(news, { booth }, false)).toBe("Ben left.");
});

test("someone who goes along with the code is not said to have left", () => {
  const booth = boothWith("Ada -", "GZCDDS");
  const news = newsAfter(null, boothWith("Ada Sam"), booth);
  expect(roomNewsWordsOf(news, { booth }, true)).toBe(
    "Sam is no longer here. The booth has a new code, so share it with anyone still to come.",
  );
});
