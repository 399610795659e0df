import { render } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import sharp from "sharp";
import { turnApp } from "../../../../test/native/app";
import { camera, quartersOf, SCENE } from "../../../../test/native/camera";
import { filesOnDisk } from "../../../../test/native/disk";
import { permissions } from "../../../../test/native/permissions";
import { bitmaps } from "../../../../test/native/pictures";
import CameraPreview from "../../../components/Shoot/CameraPreview";
import { cameraDriver } from "./camera";
import { frameSource } from "./frameSource";

beforeEach(() => {
  Object.assign(camera, { tilt: 0, calls: [] });
  render(<CameraPreview ref={cameraDriver.show} />);
});

afterEach(() => expect([filesOnDisk(), bitmaps.size]).toEqual([[], 0]));

test("the camera is told at once, makes no click, and gives a 1080 px square", async () => {
  const taking = cameraDriver.take();
  expect(camera.calls).toHaveLength(1);
  expect(await taking).toMatchObject({ width: 1080, height: 1080 });
  expect(camera.clicks).toBe(0);
  // iOS knows only a few names of sizes.
  expect(camera.view.props.pictureSize).toBe(
    Platform.select({ android: "1920x1440" }),
  );
});

test.each([0, 44, 46, 90, 134, 180, -46, -134])(
  "with the phone turned by %d°, the cut is what the viewfinder showed",
  async (tilt) => {
    camera.tilt = tilt;
    expect(await quartersOf((await cameraDriver.take()).bytes)).toEqual(SCENE);
  },
);

test("a permission that has lapsed is asked for again, and one that is blocked is not", async () => {
  permissions.camera.reset("lapsed");
  expect(await cameraDriver.permission()).toBe("unasked");
  expect(await cameraDriver.start()).toBe("starting");
  permissions.camera.reset("blocked");
  expect(await cameraDriver.permission()).toBe("denied");
});

test("starting an allowed camera keeps the app in front, or each return would start it again", async () => {
  permissions.camera.reset("granted");
  const onChange = jest.fn();
  AppState.addEventListener("change", onChange);
  expect(await cameraDriver.start()).toBe("starting");
  expect(onChange).not.toHaveBeenCalled();
});

test("a live frame is a small, silent picture of the viewfinder", async () => {
  camera.tilt = 60;
  const frame = await frameSource.grab(160);
  expect(await sharp(Buffer.from(frame)).metadata()).toMatchObject({
    format: "jpeg",
    width: 160,
    height: 160,
  });
  expect([await quartersOf(frame), camera.clicks]).toEqual([SCENE, 0]);
});

test.each(["arrives", "fails"])(
  "a frame that is under way at the shutter, and then %s, does not cost the cut",
  async (outcome) => {
    let expose;
    const exposure = new Promise((resolve, reject) => {
      expose = outcome === "arrives" ? resolve : reject;
    });
    jest.spyOn(camera, "exposure").mockReturnValueOnce(exposure);
    const frame = frameSource.grab(160).catch(() => null);
    const cut = cameraDriver.take();
    expect(camera.calls).toHaveLength(Platform.select({ ios: 1, android: 2 }));
    expose();
    expect(await cut).toMatchObject({ width: 1080 });
    expect((await frame) !== null).toBe(outcome === "arrives");
  },
);

test("the shot is exposed while an earlier frame is still being processed", async () => {
  let finish;
  const isProcessing = new Promise((started) =>
    jest.spyOn(camera, "processing").mockImplementationOnce(() => {
      started();
      return new Promise((resolve) => (finish = resolve));
    }),
  );
  const frame = frameSource.grab(160);
  await isProcessing;
  const cut = cameraDriver.take();
  expect(camera.calls).toHaveLength(2);
  finish();
  await Promise.all([frame, cut]);
});

test("the camera is left alone while the app is interrupted", async () => {
  turnApp("inactive");
  const tries = [frameSource.grab(160), cameraDriver.take()];
  turnApp("active");
  for (const { reason } of await Promise.allSettled(tries))
    expect(reason).toMatchObject({ code: "camera_failed" });
  expect([camera.calls, camera.hasCrashed]).toEqual([[], false]);
});

test("a frame that Android never hands over is given up", async () => {
  jest.useFakeTimers();
  jest.spyOn(camera, "exposure").mockReturnValueOnce(new Promise(() => {}));
  const onFailure = jest.fn();
  frameSource.grab(160).catch(onFailure);
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  expect(onFailure).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});
