import { keepScreenAwake } from "./screenAwake";

const mockTags = new Set();
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag) => mockTags.add(tag),
  deactivateKeepAwake: async (tag) => mockTags.delete(tag),
}));

test("the screen stays awake until it is let go", () => {
  const letSleep = keepScreenAwake();
  expect(mockTags.size).toBe(1);
  letSleep();
  expect(mockTags.size).toBe(0);
});
