import { system } from "../../../../test/native/system";
import { keepScreenAwake } from "./screenAwake";

test("the screen stays awake until it is let go", () => {
  const letSleep = keepScreenAwake();
  expect(system.awakeTags.size).toBe(1);
  letSleep();
  expect(system.awakeTags.size).toBe(0);
});
