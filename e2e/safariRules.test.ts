import { expect, test } from "vitest";
import { setStage } from "./support";
import { adaInFullBooth } from "./support/shooting";

const stage = setStage();

/** Gives Chromium an iPhone's rules for the wake lock and the audio session. */
function withSafariRules() {
  let isTouching = false;
  addEventListener("pointerdown", () => (isTouching = true), true);
  addEventListener("click", () => setTimeout(() => (isTouching = false)), true);
  window.wakeLocks = 0;
  navigator.wakeLock.request = async () => {
    if (!isTouching) throw new DOMException("Denied", "NotAllowedError");
    window.wakeLocks += 1;
    return { release: async () => (window.wakeLocks -= 1) };
  };

  navigator.audioSession = { type: "auto" };
  window.typesAtTicks = [];
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function (when) {
    window.typesAtTicks.push(navigator.audioSession.type);
    start.call(this, when);
  };
  const { mediaDevices } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (wanted) => {
    if (wanted.audio && navigator.audioSession.type === "playback")
      throw new DOMException("Not for capture", "InvalidStateError");
    return open(wanted);
  };
}

test("a touch wins the wake lock, and the tick overrides the silent switch but leaves the microphone free", async () => {
  const { ada } = await adaInFullBooth(stage, { script: withSafariRules });
  const { page } = ada;
  expect(await page.evaluate("wakeLocks")).toBe(0);
  await page.mouse.dblclick(1, 300);
  await expect.poll(() => page.evaluate("wakeLocks")).toBe(1);

  await page.waitForFunction(() => window.typesAtTicks.length > 0);
  await ada.button("Add voice tag").click();
  await ada.button("Stop recording").waitFor();
  expect(new Set(await page.evaluate("typesAtTicks"))).toEqual(
    new Set(["playback"]),
  );
});
