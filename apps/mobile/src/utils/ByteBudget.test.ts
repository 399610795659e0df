import { expect, test } from "vitest";
import { ByteBudget } from "./ByteBudget";

function budgetOf(limit: number) {
  const dropped: string[] = [];
  const budget = new ByteBudget<string>(limit, (value) => dropped.push(value));
  return { budget, dropped, add: (key, size) => budget.set(key, key, size) };
}

test("the value unused for longest goes first", () => {
  const { budget, dropped, add } = budgetOf(10);
  add("a", 4);
  add("b", 4);
  budget.get("a");
  add("c", 4);
  expect(dropped).toEqual(["b"]);
  expect(budget.get("b")).toBeUndefined();
});

test("a key set twice counts once", () => {
  const { dropped, add } = budgetOf(10);
  add("a", 6);
  add("a", 6);
  add("b", 4);
  expect(dropped).toEqual([]);
});

test("a value larger than the whole budget stays until the next one", () => {
  const { dropped, add } = budgetOf(10);
  add("a", 1);
  add("huge", 50);
  expect(dropped).toEqual(["a"]);
  add("b", 1);
  expect(dropped).toEqual(["a", "huge"]);
});
