import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { CameraService } from "./cameraService";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

function setUp(permission = "granted") {
  const answers = [];
  const driver = {
    permission: async () => permission,
    start: vi.fn(async () => "starting"),
    stop: vi.fn(),
    show() {},
    take: () =>
      new Promise((resolve, reject) => answers.push({ resolve, reject })),
  };
  const camera = new CameraService(driver);
  const heard = [];
  camera.taken.on((photo) => heard.push(photo));
  camera.failed.on(({ code }) => heard.push(code));
  return { camera, driver, answers, heard };
}

async function live() {
  const parts = setUp();
  await parts.camera.open({ mayAsk: false });
  parts.camera.reportLive();
  return parts;
}

test("the camera starts without asking only where that shows no prompt", async () => {
  for (const permission of ["unasked", "denied", "insecure"]) {
    const { camera, driver } = setUp(permission);
    await camera.open({ mayAsk: false });
    expect(camera.state).toBe(permission);
    expect(driver.start).not.toHaveBeenCalled();
  }
  expect((await live()).camera.state).toBe("live");
});

test("a prompt may stay up for long, but a camera that never starts counts as busy", async () => {
  const asking = setUp("unasked");
  asking.driver.start.mockReturnValue(new Promise(() => {}));
  void asking.camera.open({ mayAsk: true });
  const hanging = setUp();
  hanging.driver.start.mockReturnValue(new Promise(() => {}));
  void hanging.camera.open({ mayAsk: false });
  const frameless = setUp();
  void frameless.camera.open({ mayAsk: false });

  await pass(14_000);
  const states = [asking, hanging, frameless].map(({ camera }) => camera.state);
  expect(states).toEqual(["asking", "busy", "busy"]);
});

test("a camera that is closed while it starts stays off", async () => {
  const { camera } = setUp();
  const opening = camera.open({ mayAsk: false });
  camera.close();
  await opening;
  camera.reportLive();
  expect(camera.state).toBe("off");
});

test("a camera that is taken away says so and is let go", async () => {
  const { camera, driver } = await live();
  driver.start.mock.calls[0][0]("busy");
  expect(camera.state).toBe("busy");
  expect(driver.stop).toHaveBeenCalled();
});

test("the camera hears of the shutter before any listener, and Hold still lasts until the picture", async () => {
  const { camera, answers, heard } = await live();
  const askedByThen = [];
  camera.changed.on(() => askedByThen.push(answers.length));
  camera.shoot();
  expect(askedByThen).toEqual([1]);

  await pass(2500);
  expect(camera.isTaking).toBe(true);
  answers[0].resolve("picture");
  await pass(60_000);
  expect([camera.isTaking, camera.state, heard]).toEqual([
    false,
    "live",
    ["picture"],
  ]);
});

test("a camera that throws is restarted for another go", async () => {
  const { camera, driver, answers, heard } = await live();
  camera.shoot();
  answers[0].reject(new Error("No frame"));
  await pass();
  expect(heard).toEqual(["camera_failed"]);
  expect(driver.start).toHaveBeenCalledTimes(2);
});

test("a picture that comes after the camera was given up is not a second shot", async () => {
  const { camera, answers, heard } = await live();
  camera.shoot();
  await pass(9000);
  expect(camera.isTaking).toBe(false);
  camera.reportLive();
  camera.shoot();
  answers[0].resolve("late");
  answers[1].resolve("second go");
  await pass();
  expect(heard).toEqual(["camera_failed", "second go"]);
});

test("a camera that is not yet live takes nothing, then or later", async () => {
  const { camera, answers } = setUp();
  await camera.open({ mayAsk: false });
  camera.shoot();
  camera.reportLive();
  await pass(60_000);
  expect(answers).toEqual([]);
});
