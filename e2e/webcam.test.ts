// Browsers and computers whose camera does not behave as desktop Chromium's does.
import { expect, test } from "vitest";
import { setStage } from "./support";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
  lockAndFetch,
  quartersOf,
} from "./support/shooting";

const stage = setStage();

test("with no Permissions API the camera and microphone work, and a plain white picture passes", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    camera: "#fff",
    script: () => Reflect.deleteProperty(Navigator.prototype, "permissions"),
  });
  await ada.button("Add voice tag").click();
  await ada.page.waitForTimeout(700);
  await ada.button(/^Stop/).click();
  await ada.button(/^Play/).waitFor();
  const cut = await lockAndFetch(ada, ben);
  expect(cut.source).toBe("camera");
  expect(cut.voice).not.toBeNull();
  expect(await quartersOf(cut.bytes)).toEqual(Array(4).fill("white"));
});

test("a canvas that reads as stripes is named, and a library photo still arrives true", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    viewport: "small",
    script: () => {
      CanvasRenderingContext2D.prototype.getImageData = (
        x,
        y,
        width,
        height,
      ) => {
        const stripes = new ImageData(width, height);
        stripes.data.forEach((_, at) => (stripes.data[at] = (at % 32) * 8));
        return stripes;
      };
      HTMLCanvasElement.prototype.toBlob = () => {
        throw new Error("This would be stripes.");
      };
    },
  });
  await ada.page.getByRole("heading", { name: "Choose your cut" }).waitFor();
  await ada.sees(/fingerprinting protection/);
  await ada.screenshot("camera-scrambled");

  const onItsSide = drawQuarters(800, 600).withMetadata({ orientation: 6 });
  await chooseFromLibrary(ada, "me.jpg", await onItsSide.jpeg().toBuffer());
  const cut = await lockAndFetch(ada, ben);
  expect(await quartersOf(cut.bytes)).toEqual([
    "blue",
    "red",
    "yellow",
    "green",
  ]);
});
