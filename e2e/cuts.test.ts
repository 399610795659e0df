import { VOICE_LIMIT_MS } from "@booth/protocol";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import { expect, test } from "vitest";
import { boothOf, lockCut } from "../apps/server/test/factories";
import { setStage, type BrowserPhone } from "./support";
import { dialogButton } from "./support/booth";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
  lockAndFetch,
} from "./support/shooting";

const stage = setStage();

async function adaWithPhoto(width = 600, height = 600) {
  const booth = await adaInFullBooth(stage, {
    camera: "denied",
    viewport: "small",
  });
  const photo = await drawQuarters(width, height).jpeg().toBuffer();
  await chooseFromLibrary(booth.ada, "me.jpg", photo);
  await booth.ada.button("Lock cut").waitFor();
  return { ...booth, photo };
}

const draftsOn = ({ page }: BrowserPhone) =>
  page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open("takes");
        opening.onsuccess = () => {
          const count = opening.result
            .transaction("drafts")
            .objectStore("drafts")
            .count();
          count.onsuccess = () => resolve(count.result);
        };
      }),
  );

test("a library photo is moved within its crop by a drag or by the keyboard", async () => {
  const { ada, ben } = await adaWithPhoto(2000, 800);
  const crop = ada.page.getByRole("slider", { name: "Your cut's crop" });
  await crop.hover();
  await ada.page.mouse.down();
  await ada.page.mouse.move(-300, 300, { steps: 4 });
  await ada.page.mouse.up();
  await ada.screenshot("cut-dragged");
  expect(await crop.getAttribute("aria-valuenow")).toBe("100");

  await crop.press("ArrowLeft");
  await crop.press("ArrowLeft");
  const { focus } = await lockAndFetch(ada, ben);
  expect(focus).toEqual({ x: expect.closeTo(0.8), y: 0.5 });
});

test("a failed upload is retried three times, and then offers Retry", async () => {
  const { ada, ben, photo } = await adaWithPhoto();
  await expect.poll(() => boothOf(ben).seats[0]?.progress).toBe("reviewing");
  let tries = 0;
  await ada.page.route("**/pictures/*", (route) => {
    tries += 1;
    return route.abort();
  });
  await chooseFromLibrary(ada, "me.jpg", photo);
  await ada.page.getByRole("progressbar", { name: "Upload" }).waitFor();
  await expect.poll(() => boothOf(ben).seats[0]?.progress).toBe("uploading");
  await ada.screenshot("cut-uploading");

  await ada.button("Retry").waitFor();
  expect(tries).toBe(4);
  await ada.expectAccessible();
  await ada.screenshot("cut-retry");
  await ada.page.unroute("**/pictures/*");
  await ada.button("Retry").click();
  await expect.poll(() => boothOf(ben).seats[0]?.progress).toBe("reviewing");
  expect(await lockAndFetch(ada, ben)).toMatchObject({ width: 600 });
});

test("a voice tag is heard, removed and redone, stops by itself and arrives as AAC", async () => {
  const { ada, ben } = await adaWithPhoto();
  await ada.button("Add voice tag").click();
  await ada.sees(/^[1-8] s left$/);
  expect(await ada.button("Lock cut").isDisabled()).toBe(true);
  await ada.expectAccessible();
  await ada.screenshot("cut-recording");
  await ada.button("Stop recording").click();

  await ada.button("Play voice tag").click();
  await ada.button("Stop voice tag").waitFor();
  await ada.button("Play voice tag").waitFor();
  expect(await ada.page.getByText("can't be played").count()).toBe(0);
  await ada.screenshot("cut-voice");
  await ada.button("Remove voice tag").click();
  expect((await lockAndFetch(ada, ben)).voice).toBeNull();

  await ada.button("Unlock").click();
  await ada.button("Add voice tag").click();
  // Chromium's made-up microphone beeps.
  await ada.page.waitForFunction(
    () => Number(document.querySelector("[role=meter]")?.ariaValueNow) > 0,
  );
  await ada.button("Stop recording").click();
  await ada.button("Redo voice tag").click();
  await ada.button("Stop recording").waitFor();
  await ada.button("Play voice tag").waitFor();

  // A third that a reload cuts off is said to be lost, and the whole one stays.
  await ada.button("Redo voice tag").click();
  await ada.button("Stop recording").click({ trial: true });
  await ada.page.reload();
  await ada.sees("Your recording was cut off before it was saved.");
  const { voice } = await lockAndFetch(ada, ben);
  expect(voice?.ms).toBeGreaterThan(VOICE_LIMIT_MS / 2);
  expect(voice?.ms).toBeLessThanOrEqual(VOICE_LIMIT_MS);
  const source = new BufferSource(await ben.http.download(voice?.path ?? ""));
  const track = await new Input({
    source,
    formats: ALL_FORMATS,
  }).getPrimaryAudioTrack();
  expect(await track?.getCodec()).toBe("aac");
});

test("the device forgets my takes once the roll is in Strip Lab", async () => {
  const { ada, ben, cleo, dev } = await adaWithPhoto();
  await lockAndFetch(ada, ben);
  expect(await draftsOn(ada)).toBe(1);
  for (const phone of [ben, cleo, dev]) await lockCut(phone);
  await expect.poll(() => draftsOn(ada)).toBe(0);
});

test("the device keeps my takes when I leave, and forgets them when I sign out", async () => {
  const { ada } = await adaWithPhoto();
  await ada.button("Leave booth").click();
  await dialogButton(ada, "Leave booth").click();
  await ada.tab("Atelier").click();
  expect(await draftsOn(ada)).toBe(1);
  await ada.button("Sign out").click();
  await ada.button("Sign in").waitFor();
  await expect.poll(() => draftsOn(ada)).toBe(0);
});
