// Browsers and computers whose camera does not behave as desktop Chromium's does.
import sharp from "sharp";
import { expect, test } from "vitest";
import { drawPicture } from "../apps/server/test/factories";
import { setStage } from "./support";
import {
  adaInFullBooth,
  chooseFromLibrary,
  drawQuarters,
  lockAndFetch,
  quartersOf,
  seatInBrowser,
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

test("a canvas that gets nothing from the video is named, and no white cut is kept", async () => {
  const { ada } = await adaInFullBooth(stage, {
    script: () => {
      const pen = CanvasRenderingContext2D.prototype;
      const draw = pen.drawImage;
      pen.drawImage = function (source, ...rest) {
        if (!(
          source instanceof HTMLVideoElement || source instanceof VideoFrame
        )) {
          draw.call(this, source, ...rest);
        }
      };
    },
  });
  await ada.page.getByRole("heading", { name: "Choose your cut" }).waitFor();
  await ada.sees(/hands over a blank/);
  expect(await ada.button("Lock cut").count()).toBe(0);
});

test("a shot whose first draws leave nothing is drawn again", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    camera: "#00f",
    script: () => {
      const pen = CanvasRenderingContext2D.prototype;
      const draw = pen.drawImage;
      let blanks = 5;
      pen.drawImage = function (source, ...rest) {
        const isShot =
          source instanceof HTMLVideoElement && this.canvas.width > 320;
        if (!isShot || (blanks -= 1) < 0) draw.call(this, source, ...rest);
      };
    },
  });
  const cut = await lockAndFetch(ada, ben);
  expect(await quartersOf(cut.bytes)).toEqual(Array(4).fill("blue"));
});

test("on plain HTTP a phone takes its cut with its own camera app", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    viewport: "small",
    hasTouch: true,
    script: () => {
      Object.defineProperty(globalThis, "isSecureContext", { value: false });
      Reflect.deleteProperty(Navigator.prototype, "mediaDevices");
    },
  });
  await ada.sees("Your phone's own camera app can take your cut.");
  // The controls shift until the others have shot.
  await ada.button("Again together").click({ trial: true });
  for (const colour of ["#f00", "#00f"]) {
    await ada.screenshot(`camera-app-${colour.slice(1)}`);
    const opened = ada.page.waitForEvent("filechooser");
    await ada.button("Take a photo").click();
    const chooser = await opened;
    expect(await chooser.element().getAttribute("capture")).toBe("user");
    const buffer = await drawPicture(colour);
    await chooser.setFiles({
      name: "image.jpg",
      mimeType: "image/jpeg",
      buffer,
    });
    await ada.button("Lock cut").waitFor();
  }
  await ada.page
    .getByRole("radio", { name: "Take 2", checked: true })
    .waitFor();
  const cut = await lockAndFetch(ada, ben);
  expect(await quartersOf(cut.bytes)).toEqual(Array(4).fill("blue"));
});

/** Runs in the page: a computer with a red and a blue webcam, each named by its colour. */
function plugInTwoWebcams() {
  const devices = navigator.mediaDevices;
  let ids = ["red", "blue"];
  let track;
  devices.enumerateDevices = async () =>
    ids.map((deviceId) => ({ deviceId, kind: "videoinput" }));
  devices.getUserMedia = async ({ video }) => {
    const deviceId = video.deviceId?.exact ?? ids[0];
    if (!ids.includes(deviceId)) throw new OverconstrainedError("deviceId");
    const canvas = document.createElement("canvas");
    const pen = canvas.getContext("2d");
    pen.fillStyle = deviceId;
    setInterval(() => pen.fillRect(0, 0, canvas.width, canvas.height), 100);
    const stream = canvas.captureStream();
    [track] = stream.getTracks();
    track.getSettings = () => ({ deviceId });
    return stream;
  };
  globalThis.filming = () =>
    track?.readyState === "live" ? track.getSettings().deviceId : null;
  globalThis.unplug = () => {
    ids = ids.filter((id) => id !== track.getSettings().deviceId);
    track.dispatchEvent(new Event("ended"));
    devices.dispatchEvent(new Event("devicechange"));
  };
}
const filming = ({ page }) => expect.poll(() => page.evaluate("filming()"));

test("a laptop switches cameras, remembers the choice, and says when one is unplugged", async () => {
  const { phone: ada } = await seatInBrowser(stage, null, {
    viewport: "small",
    script: plugInTwoWebcams,
  });
  await filming(ada).toBe("red");
  await ada.button("Switch camera").click();
  await filming(ada).toBe("blue");
  await ada.page.reload();
  await filming(ada).toBe("blue");
  await ada.button("Switch camera").waitFor();
  await ada.screenshot("camera-switch");

  await ada.page.evaluate("unplug()");
  await ada.sees("The camera was unplugged");
  await ada.button("Try again").click();
  await filming(ada).toBe("red");
  expect(await ada.button("Switch camera").count()).toBe(0);
});

test("a laptop takes a portrait with its webcam, and then lets the camera go", async () => {
  const ada = await stage.openPhone({ viewport: "desktop", path: null });
  await ada.context.addInitScript(plugInTwoWebcams);
  await ada.page.goto("/atelier");
  await ada.button("Edit profile").click();
  for (const lastPress of ["Cancel", "Take photo"]) {
    await ada.button("Add a portrait").click();
    await ada.button("Take a photo").click();
    await filming(ada).not.toBeNull();
    if (lastPress === "Cancel") await ada.button("Switch camera").click();
    await filming(ada).toBe("blue");
    await ada.expectAccessible();
    await ada.screenshot("portrait-webcam");
    await ada.button(lastPress).click();
    await filming(ada).toBeNull();
  }
  await ada.button("Save").click();
  await ada.sees("Profile saved.");

  const { accounts, http } = await stage.server.phone(ada.user);
  const portrait = await http.download((await accounts.me()).portrait);
  const { dominant } = await sharp(portrait).stats();
  expect([dominant.r > 200, dominant.b > 200]).toEqual([false, true]);
});

test("a voice tag outlasts an encoder that fails to download, and a reload", async () => {
  const { ada, ben } = await adaInFullBooth(stage, { viewport: "small" });
  await ada.page.route("**/aacEncoder*", (route) => route.abort());
  await ada.button("Add voice tag").click();
  await ada.button("Stop recording").waitFor();
  await ada.page.waitForTimeout(700);
  await ada.button("Stop recording").click();
  await ada.sees("Voice tag kept.");
  await ada.button("Remove voice tag").waitFor();
  expect(await ada.button("Lock cut").isDisabled()).toBe(true);
  await ada.screenshot("voice-waiting");
  await ada.page.reload();
  await ada.sees("Voice tag kept.");

  await ada.page.unrouteAll();
  await ada.button("Play voice tag").waitFor();
  expect((await lockAndFetch(ada, ben)).voice?.ms).toBeGreaterThan(500);
});
