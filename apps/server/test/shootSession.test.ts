import { COUNTDOWN_MS } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { headlessShoot } from "../../mobile/src/services/shoot/headlessShoot";
import { boothOf, drawPicture, fourPhones, getReady, seat } from "./factories";
import { useServer } from "./useServer";

const context = useServer();

const photo = async (width = 640) => ({
  bytes: await drawPicture("teal", width, 480),
  width,
  height: 480,
});

/** A camera whose permission and prompt are in the test's hands. */
function cameraThat(permission = "granted", answer = "starting") {
  const camera = {
    permission: async () => permission,
    start: vi.fn(async () => answer),
    stop() {},
    show() {},
    take: photo,
  };
  return camera;
}

/** Ada has a session. Her friends only hold seats, and are not yet ready. */
async function adaShoots(devices = {}, take = photo) {
  const phones = await fourPhones(context.server);
  const [ada, ...friends] = phones;
  const session = headlessShoot(ada, take, devices);
  const stages = [];
  session.changed.on(() => {
    const { stage } = session.snapshot;
    if (stage !== stages.at(-1)) stages.push(stage);
  });
  const reaches = (wanted) =>
    expect.poll(() => session.snapshot).toMatchObject(wanted);
  await seat(phones);
  return { ada, friends, session, stages, reaches };
}

test("a seat goes from the fill to the lock, and nothing buzzes between the moment and the picture", async () => {
  const felt = [];
  const feel = (what) => () => felt.push(what);
  const { friends, session, stages, reaches } = await adaShoots(
    {
      haptics: {
        tap: feel("tap"),
        shutter: feel("shutter"),
        success: feel("success"),
      },
    },
    () => photo().finally(feel("exposed")),
  );
  await Promise.all(friends.map(getReady));
  await reaches({ stage: "review", upload: { phase: "sent" } });
  await expect
    .poll(() => boothOf(friends[0]).seats[0].progress)
    .toBe("reviewing");
  await Promise.all([session.lock(), session.lock()]);

  expect(stages).toEqual([
    "empty",
    "gathering",
    "posing",
    "counting",
    "taking",
    "review",
    "locked",
  ]);
  expect(felt).toEqual(["tap", "tap", "tap", "exposed", "shutter", "success"]);
  expect(session.snapshot.camera).toBe("off");
});

test("nothing is redrawn or taken until the frame of the moment has come", async () => {
  let handOver;
  const camera = {
    ...cameraThat(),
    reach: () => new Promise((resolve) => (handOver = resolve)),
    take: vi.fn(photo),
  };
  const { friends, session, stages, reaches } = await adaShoots({ camera });
  await Promise.all(friends.map(getReady));
  await expect.poll(() => handOver).toBeDefined();
  expect(session.snapshot.countdown.digit).toBe(1);
  expect(camera.take).not.toHaveBeenCalled();

  handOver();
  await reaches({ stage: "review" });
  expect(stages.slice(-3)).toEqual(["counting", "taking", "review"]);
});

test("a full disk and a listener that throws cost neither the picture nor the lock", async () => {
  const fail = () => {
    throw new Error("No space left on device");
  };
  const { ada, friends, session, reaches } = await adaShoots({
    drafts: { load: async () => fail(), save: async () => fail(), uriOf: fail },
  });
  session.camera.taken.on(fail);
  await Promise.all(friends.map(getReady));
  await reaches({ stage: "review" });
  expect(session.snapshot.picture.uri).toMatch(/^data:image\/jpeg;base64,/);
  await session.lock();
  expect(ada.tracker.mySeat.cut.id).toBe(session.snapshot.picture.id);
});

test("the camera starts anew after the background and after the picker", async () => {
  // As in a chat app's browser, which never admits to the permission.
  const camera = cameraThat("unasked");
  const { session, reaches } = await adaShoots({ camera });
  await reaches({ camera: "live" });

  session.setInForeground(false);
  expect(session.snapshot.camera).toBe("off");
  session.setInForeground(true);
  await reaches({ camera: "live" });
  await session.chooseFrom(async () => null);
  await reaches({ camera: "live" });
  expect(camera.start).toHaveBeenCalledTimes(3);
});

test("a refused camera is asked for once in a booth, and again in the next", async () => {
  const camera = cameraThat("unasked", "denied");
  const { ada, friends, session, reaches } = await adaShoots({ camera });
  await reaches({ camera: "denied" });
  // Android's prompt counts as the background.
  session.setInForeground(false);
  session.setInForeground(true);
  await expect.poll(() => boothOf(friends[0]).seats[0].ready).toBe(true);
  expect(camera.start).toHaveBeenCalledTimes(1);

  const { code } = boothOf(ada);
  await ada.booths.leave();
  await ada.booths.join({ code });
  await expect.poll(() => camera.start).toHaveBeenCalledTimes(2);
});

test("Android's permission prompt is not another app, and leaving the room is another screen", async () => {
  const camera = cameraThat("unasked");
  let allow;
  camera.start.mockReturnValueOnce(new Promise((resolve) => (allow = resolve)));
  const { ada, session, reaches } = await adaShoots({ camera });
  await reaches({ camera: "asking" });
  session.setInForeground(false);
  // Commands run in order, so this answer follows any status.
  const { seats } = await ada.booths.choosePose("jump");
  expect(seats[0].attention).toBe("booth");

  session.setInForeground(true);
  allow("starting");
  await expect.poll(() => ada.tracker.mySeat.ready).toBe(true);
  const leaveRoom = session.show();
  leaveRoom();
  await expect
    .poll(() => ada.tracker.mySeat)
    .toMatchObject({ ready: false, attention: "other_screen" });
});

test("a countdown of my own ends when the booth goes back to waiting", async () => {
  const { friends, session, reaches } = await adaShoots();
  await reaches({ camera: "live" });
  session.startOwnCountdown();
  expect(session.snapshot.stage).toBe("counting");
  await friends[0].booths.leave();
  await expect
    .poll(() => session.snapshot.countdown, { timeout: COUNTDOWN_MS / 2 })
    .toBeNull();
});

test("a recording that is cut off is kept only where there was no voice tag", async () => {
  let recordings = 0;
  const audio = {
    prepareTick: () => () => {},
    tick() {},
    isMicrophoneDenied: async () => false,
    record: async () => ({
      finish: async () => ({ bytes: new Uint8Array(9), ms: ++recordings }),
    }),
  };
  const { session, reaches } = await adaShoots({ audio });
  await reaches({ stage: "gathering" });
  // Choosing a photo sits the round out.
  await session.chooseFrom(() => photo());
  async function record(end) {
    await session.recorder.start();
    await end();
    await reaches({ isRecording: false });
    session.setInForeground(true);
    return session.snapshot.voice.ms;
  }
  expect([
    await record(() => session.setInForeground(false)),
    await record(() => session.recorder.stop()),
    await record(() => session.setInForeground(false)),
    await record(() => session.startOwnCountdown()),
  ]).toEqual([1, 2, 2, 2]);
});
