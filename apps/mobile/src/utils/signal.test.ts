import { expect, test, vi } from "vitest";
import { sendErrorsTo } from "./reportError";
import { Signal } from "./signal";

test("a listener that throws is reported, and stops neither the others nor the emitter", () => {
  const [reporter, later] = [vi.fn(), vi.fn()];
  const fullDisk = new Error("No space left");
  sendErrorsTo(reporter);
  const signal = new Signal<[string]>();
  signal.on(() => {
    throw fullDisk;
  });
  signal.on(later);
  signal.emit("photo");
  expect(later).toHaveBeenCalledWith("photo");
  expect(reporter).toHaveBeenCalledWith(fullDisk);
});
