import { expect, test, vi } from "vitest";
import { LatestChoices } from "./LatestChoices";

function setUp() {
  const onError = vi.fn();
  const choices = new LatestChoices(onError);
  const requests = [];
  const choose = (value, key = "visibility", isUrgent = false) =>
    choices.choose(
      key,
      value,
      () =>
        new Promise((resolve, reject) =>
          requests.push({ value, resolve, reject }),
        ),
      isUrgent,
    );
  const sent = () => requests.map(({ value }) => value);
  const pending = () => choices.pending("visibility")?.value;
  return { choices, choose, requests, sent, pending, onError };
}

test("the last choice shows at once, and is sent after the one under way", async () => {
  const { choose, requests, sent, pending } = setUp();
  for (const value of ["first", "second", "last"]) choose(value);
  choose("heart", "stickers");
  expect(sent()).toEqual(["first", "heart"]);
  expect(pending()).toBe("last");

  requests[0].resolve();
  await expect.poll(sent).toEqual(["first", "heart", "last"]);
  expect(pending()).toBe("last");
  requests[2].resolve();
  await expect.poll(pending).toBeUndefined();
});

test("only the last choice's failure is told, and it is then no longer pending", async () => {
  const { choose, requests, sent, pending, onError } = setUp();
  choose("first");
  choose("last");
  requests[0].reject("overtaken");
  await expect.poll(sent).toHaveLength(2);
  requests[1].reject("refused");
  await expect.poll(pending).toBeUndefined();
  expect(onError.mock.calls).toEqual([["refused"]]);
});

test("a choice that waits is never sent once cleared", async () => {
  const { choices, choose, requests, sent, pending } = setUp();
  choose("first");
  choose("last");
  choices.clear();
  expect(pending()).toBeUndefined();
  requests[0].reject("cancelled");
  await new Promise((resolve) => setTimeout(resolve));
  expect(sent()).toEqual(["first"]);
});

test("an urgent choice overtakes the one under way, and the next waits for both", async () => {
  const { choose, requests, sent, pending, onError } = setUp();
  choose("slow");
  choose("urgent", "visibility", true);
  requests[1].resolve();
  await expect.poll(pending).toBeUndefined();
  choose("next");
  await new Promise((resolve) => setTimeout(resolve));
  expect(sent()).toEqual(["slow", "urgent"]);
  requests[0].reject("overtaken");
  await expect.poll(sent).toEqual(["slow", "urgent", "next"]);
  expect(onError).not.toHaveBeenCalled();
});
