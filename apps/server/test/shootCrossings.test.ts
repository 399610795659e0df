// The shoot session where two of its features meet.
import { setTimeout as sleep } from "node:timers/promises";
import { CAMERA_WAIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { headlessShoot } from "../../mobile/src/services/shoot/headlessShoot";
import { friendsSee } from "../../mobile/src/utils/friendsSee";
import { controlsOf } from "../../mobile/src/utils/shootControls";
import { waitEndsAt } from "../../mobile/src/utils/shootSeats";
import { headlineOf } from "../../mobile/src/utils/words/shootWords";
import { boothOf, drawPicture, fourPhones, getReady, seat } from "./factories";
import { drawFrame, goLive } from "./liveSeat";
import { silence } from "./silence";
import { useServer } from "./useServer";

const context = useServer();

const photo = async (width = 640) => ({
  bytes: await drawPicture("teal", width, 480),
  width,
  height: 480,
});
const reaches = (session, wanted) =>
  expect.poll(() => session.snapshot).toMatchObject(wanted);
const controls = ({ tracker }, { snapshot }) =>
  controlsOf(tracker, snapshot, { isOnline: true, hasLive: true, help: {} });
const title = ({ tracker }, { snapshot }) =>
  headlineOf({ room: tracker, shoot: snapshot })[0];

function later() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}

/** Storage that outlives a session, as a browser's does a reload. */
function storage() {
  let stored = null;
  return {
    load: async () => stored,
    save: async (draft) => void (stored = draft),
    uriOf: ({ id }) => id,
  };
}

/** A browser's microphone, whose recordings have to be converted. */
const microphone = (convert = async (sound) => sound) => ({
  prepareTick: () => () => {},
  tick() {},
  isMicrophoneDenied: async () => false,
  record: async () => ({
    finish: async () => ({ bytes: await silence(1), ms: 1000 }),
  }),
  convert,
});

/** Ada has a session in a full booth, whose other seats are not ready yet. */
async function adaSeated(devices = {}) {
  const phones = await fourPhones(context.server);
  const [ada, ...friends] = phones;
  const session = headlessShoot(ada, photo, devices);
  await seat(phones);
  await reaches(session, { stage: "gathering" });
  return { ada, friends, session };
}

async function anotherTab(user, devices = {}) {
  const phone = await context.server.phone(user);
  return { phone, session: headlessShoot(phone, photo, devices) };
}

/** Ada is live in a full booth, and Ben watches. The round starts at `start`. */
async function adaLive() {
  const phones = await fourPhones(context.server);
  const jpeg = await drawFrame("red");
  const [ada, ben] = phones.slice(0, 2).map((phone) => goLive(phone, jpeg));
  await seat(phones);
  ada.live.show();
  await expect.poll(() => ben.sees(ada)).toEqual(jpeg);
  const start = () => Promise.all(phones.slice(2).map(getReady));
  return { ada, ben, dev: phones[3], start, shot: await drawFrame("gold") };
}

test("a live cell freezes and then shows the shot, even a phone's, and Hide me goes with the lock", async () => {
  const { ada, ben, start, shot } = await adaLive();
  ada.frames.quietMs = 3000;
  const looks = new Set();
  ben.live.tiles.changed.on(() => {
    const tile = ben.live.tiles.of(ada.userId);
    looks.add(!tile ? "initials" : tile.isStale ? "dim" : "clear");
  });
  await start();
  await expect.poll(() => ben.sees(ada)).toEqual(shot);
  expect(controls(ada, ada.shoot).hideLive).toBe("on");
  await ada.shoot.lock();
  expect([...looks]).toEqual(["clear"]);
  expect(controls(ada, ada.shoot).hideLive).toBeUndefined();
});

test("Show me live reveals the shot on show, and no other that was taken while hidden", async () => {
  const { ada, ben, start, shot } = await adaLive();
  ada.live.hide();
  await start();
  await reaches(ada.shoot, { stage: "review" });
  const first = ada.shoot.snapshot.picture.id;
  ada.shoot.camera.taken.emit(await photo());
  const second = ada.shoot.snapshot.picture.id;
  ada.shoot.choosePicture(first);
  expect(ben.sees(ada)).toBeNull();

  ada.shoot.showLive();
  await expect.poll(() => ben.sees(ada)).toEqual(shot);
  ada.shoot.choosePicture(second);
  expect(friendsSee(ada.shoot.snapshot)).toBe("nothing");
  await expect.poll(() => ben.sees(ada)).toBeNull();
});

test("a newcomer gets no shot from before they came, whether it was held or sent anew", async () => {
  const { ada, ben, dev, start, shot } = await adaLive();
  await start();
  await expect.poll(() => ben.sees(ada)).toEqual(shot);
  await dev.booths.leave();
  const eve = goLive(await context.server.phone("Eve"), ada.jpeg);
  const got = [];
  eve.live.tiles.changed.on(() => got.push(eve.sees(ada)));
  await eve.booths.join({ code: boothOf(ada).code });
  await ada.shoot.sitOut();
  await reaches(eve.shoot, { liveLink: "up" });

  ada.live.hide();
  await expect.poll(() => ben.sees(ada)).toBeNull();
  ada.live.show();
  await expect.poll(() => ben.sees(ada)).toEqual(shot);
  await sleep(200);
  expect(got).not.toContainEqual(shot);
});

test("after a library photo or the tabs, my cell says Going live before any frame is grabbed", async () => {
  const { ada, ben } = await adaLive();
  const { shoot } = ada;
  for (const [stop, resume] of [
    [() => shoot.chooseFrom(() => photo()), shoot.joinIn],
    [shoot.show(), shoot.show],
  ]) {
    await stop();
    await expect.poll(() => ben.sees(ada)).toBeNull();
    const { grabs } = ada.camera;
    await resume();
    await reaches(shoot, { camera: "live", stage: "gathering" });
    expect(friendsSee(shoot.snapshot)).toBe("soon");
    expect([ada.camera.grabs, controls(ada, shoot).hideLive]).toEqual([
      grabs,
      "on",
    ]);
    await expect.poll(() => ben.sees(ada)).toEqual(ada.jpeg);
  }
});

test("the waiting room's lock waits for a voice tag, whose save can be cancelled", async () => {
  const drafts = storage();
  const audio = microphone(() => later().promise);
  const { ada, friends, session } = await adaSeated({ drafts, audio });
  await session.chooseFrom(() => photo());
  await session.recorder.start();
  await friends[0].booths.leave();
  await reaches(session, { voiceSave: "saving", isRecording: false });
  expect(controls(ada, session).lock).toBe("off");
  await session.lock();
  expect(ada.tracker.mySeat.cut).toBeNull();

  session.cancelVoice();
  expect((await drafts.load()).rawVoice).toBeNull();
  await session.lock();
  expect(ada.tracker.mySeat.cut.voice).toBeNull();
});

test("a large photo holds the lock while it opens, and never replaces a later choice", async () => {
  const { ada, session } = await adaSeated();
  await session.chooseFrom(() => photo(100));
  function chooseLarge(width) {
    const { promise, resolve } = later();
    const choosing = session.chooseFrom((onChosen) => (onChosen(), promise));
    return () => (resolve(photo(width)), choosing);
  }

  const finishFirst = chooseLarge(200);
  expect(title(ada, session)).toBe("Opening your photo");
  await session.lock();
  expect([controls(ada, session).lock, ada.tracker.mySeat.cut]).toEqual([
    "off",
    null,
  ]);
  await finishFirst();
  expect(session.snapshot.picture.width).toBe(200);

  const finishSecond = chooseLarge(300);
  await session.chooseFrom(() => photo(400));
  expect(controls(ada, session).lock).toBe("on");
  await finishSecond();
  await session.lock();
  expect(ada.tracker.mySeat.cut.width).toBe(400);
});

test.each(["unlock", "joinIn"])(
  "%s in the first tab brings back the picture, crop and voice that a second one locked",
  async (press) => {
    const { ada, session } = await adaSeated();
    await session.chooseFrom(() => photo(500));
    const second = (await anotherTab(ada, { audio: microphone() })).session;
    await second.chooseFrom(() => photo(900));
    second.moveCrop({ x: 0.2, y: 0.5 });
    await second.recorder.start();
    await second.recorder.stop();
    await second.lock();
    await reaches(session, { stage: "locked" });
    const { id, focus, voice } = ada.tracker.mySeat.cut;

    await session[press]();
    await ada.booths.takeCamera();
    await session.lock();
    expect(ada.tracker.mySeat.cut).toMatchObject({ id, focus, voice });
    expect([focus.x, voice === null]).toEqual([0.2, false]);
  },
);

test("I am told of a later round that I missed, and a reload invents none", async () => {
  const drafts = storage();
  const { ada, friends, session: first } = await adaSeated({ drafts });
  await Promise.all(friends.map(getReady));
  await reaches(first, { stage: "review" });
  // A reload ends the old page. While that one holds the camera, the new one only watches.
  ada.realtime.disconnect();
  await expect
    .poll(() => boothOf(friends[0]).seats[0].cameraDeviceId)
    .toBeNull();
  const { phone, session } = await anotherTab(ada, { drafts });
  await expect.poll(() => phone.shutter.state.phase).toBe("missed");
  await reaches(session, { stage: "review" });
  expect(title(phone, session)).toBe("Keep this one?");

  session.setInForeground(false);
  await friends[0].booths.shootAgain();
  await expect.poll(() => waitEndsAt(boothOf(phone))).not.toBeNull();
  await friends[0].booths.startNow();
  await reaches(session, { stage: "counting" });
  await reaches(session, { stage: "review" });
  session.setInForeground(true);
  expect(title(phone, session)).toBe("You missed the countdown");
  await session.chooseFrom(() => photo());
  expect(title(phone, session)).toBe("Keep this one?");
});

test("a round that was shot while I was locked is not missed, after a reload too", async () => {
  const drafts = storage();
  const { ada, friends, session: first } = await adaSeated({ drafts });
  await Promise.all(friends.map(getReady));
  await reaches(first, { stage: "review" });
  await first.lock();
  await friends[0].booths.shootAgain();
  await expect.poll(() => ada.shutter.state.phase).toBe("counting");
  await expect.poll(() => ada.shutter.state.phase).toBe("idle");
  await first.unlock();
  ada.realtime.disconnect();
  await expect
    .poll(() => boothOf(friends[0]).seats[0].cameraDeviceId)
    .toBeNull();

  const { phone, session } = await anotherTab(ada, { drafts });
  await expect.poll(() => phone.shutter.state.phase).toBe("missed");
  await reaches(session, { stage: "review" });
  expect(title(phone, session)).toBe("Keep this one?");
});

test.each([
  ["in the background", (session) => session.setInForeground(false)],
  ["with a muted camera", (session) => session.camera.reportMuted(true)],
])("I am told of a retake that I missed %s", async (_, hinder) => {
  const { ada, session } = await adaSeated();
  await session.chooseFrom(() => photo());
  session.startOwnCountdown();
  hinder(session);
  await reaches(session, { stage: "review" });
  expect(title(ada, session)).toBe("You missed the countdown");
  await session.chooseFrom(() => photo());
  expect(title(ada, session)).toBe("Keep this one?");
});

test("round 2 asks for a camera that needs its prompt, and waits for it", async () => {
  const { ada, friends, session: first } = await adaSeated();
  await Promise.all(friends.map(getReady));
  await reaches(first, { stage: "review" });
  const prompt = later();
  const camera = {
    permission: async () => "unasked",
    start: () => prompt.promise,
    stop() {},
    show() {},
    take: photo,
  };
  const { session } = await anotherTab(ada, { camera });
  await context.server.pass(2 * CAMERA_WAIT_MS);

  expect((await friends[0].booths.shootAgain()).shutterAt).toBeNull();
  await reaches(session, { camera: "asking" });
  expect(waitEndsAt(boothOf(friends[0]))).toBeNull();
  prompt.resolve("starting");
  await reaches(session, { stage: "review" });
});

test("a muted camera dims my tile, tells me, and is not ready", async () => {
  const { ada, ben } = await adaLive();
  ada.shoot.camera.reportMuted(true);
  expect(title(ada, ada.shoot)).toBe("Your camera is paused");
  await expect.poll(() => boothOf(ben).seats[0].ready).toBe(false);
  await expect.poll(() => ben.live.tiles.of(ada.userId).isStale).toBe(true);
  ada.shoot.camera.reportMuted(false);
  await expect.poll(() => boothOf(ben).seats[0].ready).toBe(true);
});
