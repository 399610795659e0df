import { expect, onTestFinished, test, vi } from "vitest";
import { DEFAULT_LIMITS } from "../../config/limits";
import { UploadMemory, type Upload } from "./uploadMemory";

const MB = 1024 * 1024;

test("only uploads that are behind give way, the least sent first, and only to a small one", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const memory = new UploadMemory({ ...DEFAULT_LIMITS, uploadBytes: 6 * MB });
  const evicted: string[] = [];
  function begin(userId: string, progress: number, bytes = MB): void {
    const upload: Upload = {
      userId,
      bytes,
      progress,
      evict() {
        evicted.push(userId);
        memory.release(upload);
      },
    };
    memory.reserve(upload);
  }
  begin("whole", 1);
  begin("most", 0.9);
  begin("half", 0.5);

  vi.advanceTimersByTime(1000);
  expect(() => begin("early", 0)).toThrow("Too much at once");
  vi.advanceTimersByTime(60_000);
  expect(() => begin("large", 0, 3 * MB)).toThrow("Too much at once");
  expect(evicted).toEqual([]);

  begin("first", 1);
  expect(evicted).toEqual(["half"]);
  begin("second", 1);
  expect(() => begin("third", 1)).toThrow("Too much at once");
  expect(evicted).toEqual(["half", "most"]);
});
