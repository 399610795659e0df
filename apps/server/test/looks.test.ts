import {
  boothApi,
  CENTRED,
  cropFor,
  encodeLive,
  hasBackdrop,
  LookId,
  LOOKS,
  PRINT,
  rgbOf,
} from "@booth/protocol";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { headlessShoot } from "../../mobile/src/services/shoot/headlessShoot";
import { dataUriOf } from "../../mobile/src/utils/dataUriOf";
import { drawPerson, SKIN_COLOUR } from "./drawPerson";
import {
  boothOf,
  drawPicture,
  fourPhones,
  getReady,
  lockCut,
  seat,
  shootingBooth,
  uploadPicture,
} from "./factories";
import { dialLive, drawFrame, goLive } from "./liveSeat";
import { colourIn, confirmStrip, regionOf } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

/** The app's shoot on a phone, reviewing one photo. */
async function review(phone, bytes: Uint8Array) {
  const { width, height } = await sharp(bytes).metadata();
  const photo = async () => ({ bytes, width, height });
  const shoot = headlessShoot(phone, photo, {
    // Without a camera, no countdown gets in the way.
    camera: {
      permission: async () => "denied",
      start: async () => "denied",
      stop() {},
      show() {},
    },
    drafts: {
      load: async () => null,
      save: async () => {},
      uriOf: (take) => dataUriOf(take.bytes),
    },
  });
  onTestFinished(() => shoot.setInForeground(false));
  const failures = [];
  shoot.failed.on(({ code }) => failures.push(code));
  await expect.poll(() => shoot.snapshot.camera).toBe("denied");
  await shoot.chooseFrom(photo);
  const expectBackdrop = (state) =>
    expect.poll(() => shoot.snapshot.backdrop, { timeout: 30_000 }).toBe(state);
  return { shoot, failures, expectBackdrop };
}

async function boothWith(style) {
  const { phones } = await shootingBooth(t.server);
  const { revision } = await phones[0].booths.changeStyle(style);
  for (const phone of phones)
    await expect
      .poll(() => boothOf(phone).revision)
      .toBeGreaterThanOrEqual(revision);
  return phones;
}

/** The print's part of the picture in my cell. */
async function seenIn({ uri, focus }) {
  const picture = sharp(Buffer.from(uri.split(",")[1], "base64"));
  const [cell] = PRINT.cells;
  return picture
    .extract(regionOf(cropFor(await picture.metadata(), cell, focus)))
    .resize(cell.width, cell.height, { fit: "fill" })
    .raw()
    .toBuffer();
}

/** As a phone's two blend layers colour it. */
function blended(pixels: Uint8Array, tone) {
  if (!tone) return pixels;
  const gains = rgbOf(tone.multiply);
  return pixels.map((value, at) => {
    const red = at - (at % 3);
    const grey =
      0.3 * pixels[red] + 0.59 * pixels[red + 1] + 0.11 * pixels[red + 2];
    return Math.round(
      ((grey + (value - grey) * tone.saturation) * gains[at % 3]) / 255,
    );
  });
}

const meanDifference = (one: Uint8Array, other: Uint8Array) =>
  one.reduce((sum, value, at) => sum + Math.abs(value - other[at]), 0) /
  one.length;

test.each(LookId.options)(
  "in the %s look, each cell of the print is what its owner saw",
  async (lookId) => {
    const started = vi.spyOn(t.server.app.deps.backdrops, "start");
    const phones = await boothWith({ lookId });
    const sizes = [
      [720, 720],
      [1024, 512],
      [600, 900],
      [720, 720],
    ];
    const seen = [];
    for (const [index, phone] of phones.entries()) {
      const { shoot, expectBackdrop } = await review(
        phone,
        await drawPerson(...sizes[index]),
      );
      shoot.moveCrop({ x: 0.5, y: index === 0 ? 0.5 : 0.25 });
      if (hasBackdrop(lookId)) {
        shoot.addBackdrop();
        await expectBackdrop("on");
        if (index === 3) shoot.keepRoom();
      }
      seen.push(
        blended(await seenIn(shoot.snapshot.picture), LOOKS[lookId].tone),
      );
      await shoot.lock();
    }

    const print = await phones[0].http.download(
      (await confirmStrip(phones[0])).print,
    );
    for (const [index, cell] of PRINT.cells.entries()) {
      const printed = await sharp(print)
        .extract(regionOf(cell))
        .raw()
        .toBuffer();
      expect(meanDifference(printed, seen[index])).toBeLessThan(2.5);
    }
    const luma = ([red, green, blue]) => 0.3 * red + 0.59 * green + 0.11 * blue;
    const cheek = await colourIn(print, {
      x: 340,
      y: 215,
      width: 12,
      height: 12,
    });
    expect(luma(cheek) / luma(rgbOf(SKIN_COLOUR))).toSatisfy(
      (share) => share > 0.9 && share < 1.01,
    );
    expect(started.mock.calls.length > 0).toBe(hasBackdrop(lookId));
  },
);

test("a lock that crosses a change is refused, and a lock then holds the style until it is undone", async () => {
  const [ada, ben] = await boothWith({ lookId: "mono" });
  const { shoot, failures } = await review(ben, await drawPerson());
  const lockCutNow = ben.booths.lockCut.bind(ben.booths);
  for (const change of [
    { lookId: "warm" },
    { title: "Oslo" },
    { frameStyleId: "darkroom" },
  ]) {
    vi.spyOn(ben.booths, "lockCut").mockImplementationOnce((cut) =>
      ada.booths.changeStyle(change).then(() => lockCutNow(cut)),
    );
    await shoot.lock();
    expect([failures.splice(0), shoot.snapshot.stage]).toEqual([
      ["style_changed"],
      "review",
    ]);
  }

  await shoot.lock();
  await expectRefusal(
    ada.booths.changeStyle({ title: "Bergen" }),
    "style_locked",
  );
  await shoot.unlock();
  expect(
    await ada.booths.changeStyle({ title: " 서울\n\u202e밤 " }),
  ).toMatchObject({ lookId: "warm", title: "서울 밤" });
  await expectRefusal(
    ada.booths.changeStyle({ title: "x".repeat(31) }),
    "bad_request",
  );
  await expectRefusal(
    ada.booths.changeStyle({ frameStyleId: "film" }),
    "not_owned",
  );
});

test("where the model is unsure or fails, the room stays and the cut can still be locked", async () => {
  const [ada, ben, cleo] = await boothWith({ lookId: "sky" });
  const empty = await review(ada, await drawPicture("grey"));
  await empty.shoot.lock();
  expect(empty.shoot.snapshot).toMatchObject({
    backdrop: "making",
    stage: "review",
  });
  await empty.expectBackdrop("nobody");
  await empty.shoot.lock();

  const { backdrops, log } = t.server.app.deps;
  log.level = "silent";
  const thread = backdrops.start();
  const post = thread.postMessage.bind(thread);
  vi.spyOn(thread, "postMessage").mockImplementation(() => post({}));
  const unlucky = await review(ben, await drawPerson());
  await unlucky.expectBackdrop("failed");
  await unlucky.shoot.lock();

  const next = await review(cleo, await drawPerson());
  await next.expectBackdrop("on");
  await next.shoot.lock();
  expect(boothOf(cleo).seats.map(({ cut }) => cut?.hasBackdrop)).toEqual([
    false,
    false,
    true,
    undefined,
  ]);
});

test("a backdrop that the server has dropped is made again for the lock, and none outlives its take", async () => {
  const [ada, ben] = await boothWith({ lookId: "sky" });
  const { shoot, expectBackdrop } = await review(ben, await drawPerson());
  await expectBackdrop("on");
  const inSky = shoot.snapshot.picture.uri;
  await ada.booths.changeStyle({ lookId: "blush" });
  await expect.poll(() => boothOf(ben).lookId).toBe("blush");
  await expectBackdrop("on");
  const { uri } = shoot.snapshot.picture;
  expect(uri).not.toBe(inSky);

  for (let n = 0; n < 8; n++)
    await uploadPicture(ben, await drawPicture("red", 8, 8));
  await shoot.lock();
  expect(
    dataUriOf(await ada.http.download(ben.tracker.mySeat.cut.picture)),
  ).toBe(uri);
  await ben.booths.leave();
  await expect.poll(() => t.server.mediaKeys()).toEqual([]);
});

test("locking with a backdrop takes the live still of the room away", async () => {
  const [ada, ben] = await boothWith({ lookId: "sky" });
  const boothId = boothOf(ada).id;
  const viewer = await dialLive(t.server.url, boothId, ada);
  const sender = await dialLive(t.server.url, boothId, ben);
  const still = encodeLive({
    kind: "still",
    userId: ben.userId,
    jpeg: await drawFrame("green"),
  });
  const kinds = () => viewer.messages.map(({ kind }) => kind);
  sender.socket.send(still);
  await expect.poll(kinds).toEqual(["still"]);

  const takeId = await uploadPicture(ben, await drawPerson());
  await ben.http.call(boothApi.makeBackdrop, {
    params: { boothId, takeId },
    body: { lookId: "sky" },
  });
  await ben.booths.lockCut({
    pictureId: takeId,
    voiceId: null,
    source: "camera",
    focus: CENTRED,
    hasBackdrop: true,
  });
  sender.socket.send(still);
  for (const { socket, messages } of [sender, viewer]) {
    socket.send(encodeLive({ kind: "ping", ms: 1 }));
    await expect.poll(() => messages.at(-1)?.kind).toBe("pong");
  }
  expect(kinds()).toEqual(["still", "hidden", "pong"]);
});

test("a shot revealed with its backdrop shows no room when the host changes the look", async () => {
  const phones = await fourPhones(t.server);
  const room = await drawPerson(240);
  const [ada, ben] = phones
    .slice(0, 2)
    .map((phone) => goLive(phone, room, Promise.resolve(room)));
  await seat(phones);
  await ada.booths.changeStyle({ lookId: "sky" });
  await Promise.all(phones.slice(2).map(getReady));
  await expect
    .poll(() => ben.shoot.snapshot.backdrop, { timeout: 30_000 })
    .toBe("on");
  function view() {
    const jpeg = ada.sees(ben);
    return jpeg && (room.equals(jpeg) ? "room" : "backdrop");
  }
  const views = new Set();
  ada.live.tiles.changed.on(() => views.add(view()));

  ben.shoot.showLive();
  await expect.poll(view).toBe("backdrop");
  await ada.booths.changeStyle({ lookId: "natural" });
  await expect.poll(view).toBeNull();
  await ada.booths.changeStyle({ lookId: "blush" });
  await expect.poll(view).toBe("backdrop");
  expect(views).not.toContain("room");
  ben.shoot.keepRoom();
  await expect.poll(view).toBe("room");
});

test("practice guests stand before the same backdrop, and their locks leave the look free", async () => {
  const ada = await t.server.phone("Ada");
  const { id: boothId } = await seat([ada]);
  await ada.realtime.request("booth:practise", { boothId });
  const { shoot, expectBackdrop } = await review(ada, await drawPerson());
  await expect.poll(() => boothOf(ada).shutterAt).not.toBeNull();
  await t.server.pass(10_000);
  await expect.poll(() => boothOf(ada).seats[1].cut).not.toBeNull();
  await ada.booths.changeStyle({ lookId: "butter" });
  await expectBackdrop("on");
  await shoot.lock();

  const print = await ada.http.download((await confirmStrip(ada)).print);
  const [mine, ...theirs] = await Promise.all(
    PRINT.cells.map((cell) =>
      colourIn(print, { ...cell, width: 30, height: 30 }),
    ),
  );
  for (const corner of theirs)
    expect(meanDifference(corner, mine)).toBeLessThan(2);
});

test("the strip has the title, and Same four again keeps it with the look", async () => {
  const style = { lookId: "warm", title: "عيد ميلاد 🎂" };
  const phones = await boothWith(style);
  for (const phone of phones) await lockCut(phone);
  const strip = await confirmStrip(phones[0]);
  expect(strip.title).toBe(style.title);
  expect(await phones[2].booths.sameFourAgain(strip.id)).toMatchObject(style);
});
