import { Refusal } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { pass, runOnFakeTime } from "../../../test/fakePhone";
import { VoiceConverter } from "./voiceConverter";

runOnFakeTime();

test.each([
  ["is converted once the encoder comes", false, [700]],
  ["can be given up", true, []],
])("a recording that waits for its encoder %s", async (_, givesUp, saved) => {
  const convert = vi.fn().mockRejectedValue(new Refusal("offline"));
  const converter = new VoiceConverter({ convert });
  const heard = [];
  converter.finished.on(({ ms }) => heard.push(ms));
  converter.follow({ ms: 690 });
  await pass(60_000);
  expect([converter.phase, heard]).toEqual(["waiting", []]);

  if (givesUp) converter.follow(null);
  convert.mockResolvedValue({ ms: 700 });
  await pass(60_000);
  expect(heard).toEqual(saved);
});
