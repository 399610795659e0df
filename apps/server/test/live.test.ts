import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { encodeLive, MAX_FRAME_BYTES } from "@booth/protocol";
import { pino } from "pino";
import { expect, test } from "vitest";
import { friendsSee } from "../../mobile/src/utils/friendsSee";
import { boothOf, lockCut } from "./factories";
import { dialLive, drawFrame, goLive } from "./liveSeat";
import { confirmStrip } from "./stripFactories";
import { linkTo, startServer } from "./useServer";

const NAMES = ["Ada", "Ben", "Cleo"];
const COLOURS = ["red", "green", "blue"];
/** Several frames' time. */
const A_WHILE_MS = 400;

async function seatThree({ kind = "private", ...options } = {}) {
  const server = await startServer(options);
  const phones = await Promise.all(NAMES.map((name) => server.phone(name)));
  const { id, code } = await phones[0].booths.open(kind, "paper");
  for (const guest of phones.slice(1)) await guest.booths.join({ code });
  const dial = (phone) => dialLive(server.url, id, phone);
  const live = async (index) =>
    goLive(phones[index], await drawFrame(COLOURS[index]));
  return { server, phones, code, dial, live };
}

async function threeLive(options?) {
  const booth = await seatThree(options);
  const seats = await Promise.all([0, 1, 2].map(booth.live));
  for (const { live } of seats) live.show();
  for (const viewer of seats) {
    for (const sender of seats.filter((seat) => seat !== viewer))
      await expect.poll(() => viewer.sees(sender)).toEqual(sender.jpeg);
  }
  return { ...booth, seats };
}

const frameOf = ({ userId }, jpeg) =>
  encodeLive({ kind: "moving", userId, jpeg });

test("no frame is even grabbed before Show me live, and none stays after Hide me or in the background", async () => {
  const booth = await seatThree();
  const [ada, ben] = [await booth.live(0), await booth.live(1)];
  ben.live.show();
  await expect.poll(() => ada.sees(ben)).toEqual(ben.jpeg);
  await sleep(A_WHILE_MS);
  expect([ada.camera.grabs, ben.sees(ada)]).toEqual([0, null]);
  expect(friendsSee(ada.shoot.snapshot)).toBe("nothing");
  expect(friendsSee(ben.shoot.snapshot)).toBe("camera");

  for (const [stop, resume] of [
    [ben.live.hide, ben.live.show],
    [false, true].map((is) => () => ben.shoot.setInForeground(is)),
  ]) {
    stop();
    const { grabs } = ben.camera;
    expect(friendsSee(ben.shoot.snapshot)).toBe("nothing");
    await expect.poll(() => ada.sees(ben), { timeout: 1500 }).toBeNull();
    await sleep(A_WHILE_MS);
    expect(ben.camera.grabs).toBe(grabs);
    resume();
    await expect.poll(() => ada.sees(ben)).toEqual(ben.jpeg);
  }
});

test("the choice ends with the seat, so coming back shows nobody", async () => {
  const { seats, code } = await threeLive();
  const [ada, ben] = seats;
  await ben.booths.leave();
  await expect.poll(() => ada.sees(ben)).toBeNull();
  expect(ben.sees(ada)).toBeNull();

  await ben.booths.join({ code });
  await expect.poll(() => ben.sees(ada)).toEqual(ada.jpeg);
  expect([ben.shoot.snapshot.isLiveChosen, ada.sees(ben)]).toEqual([
    false,
    null,
  ]);
});

test("a Lobby booth, a stranger, a seat's other device and a server with frames off are refused", async () => {
  const lobby = await seatThree({ kind: "lobby" });
  await expect(lobby.dial(lobby.phones[0])).rejects.toThrow("404");
  const ada = await lobby.live(0);
  ada.live.show();
  await sleep(A_WHILE_MS);
  expect(ada.camera.grabs).toBe(0);

  const { server, phones, dial } = await seatThree();
  const [host, guest] = phones;
  const stranger = await server.phone("Sam");
  await expect(dial(stranger)).rejects.toThrow("404");
  await expect(dial({ ...host, token: stranger.token })).rejects.toThrow("404");
  await expect(dial({ ...host, token: "unknown" })).rejects.toThrow("401");
  const { closed } = await dial(guest);
  await server.phone(guest);
  await closed;
  await expect(dial(guest)).rejects.toThrow("404");

  const off = await seatThree({ env: { LIVE_FRAMES: "off" } });
  await expect(off.dial(off.phones[0])).rejects.toThrow("404");
  expect((await off.phones[0].accounts.site()).hasLiveFrames).toBe(false);
});

test("a removal or a sign-out ends a socket that would have stayed, and it cannot come back", async () => {
  const { phones, dial, live } = await seatThree();
  const [, ben, cleo] = phones;
  const ada = await live(0);
  ada.live.show();
  const [bens, cleos] = [await dial(ben), await dial(cleo)];
  bens.socket.send(encodeLive({ ...ben, kind: "still", jpeg: ada.jpeg }));
  await expect.poll(() => ada.sees(ben)).not.toBeNull();

  await ada.booths.removeGuest(ben.userId);
  await Promise.race([bens.closed, sleep(1000)]);
  expect([bens.socket.readyState, ada.sees(ben)]).toEqual([3, null]);
  await expect(dial(ben)).rejects.toThrow("404");

  await cleo.accounts.signOut(cleo.token);
  await cleos.closed;
  await expect(dial(cleo)).rejects.toThrow("401");
});

test("a guest's block ends the frames both ways at once, and only between the two", async () => {
  const [ada, ben, cleo] = (await threeLive()).seats;
  await ben.safety.block(cleo.userId);
  await expect
    .poll(() => [ben.sees(cleo), cleo.sees(ben)], { timeout: 1000 })
    .toEqual([null, null]);

  for (const isInForeground of [false, true])
    cleo.shoot.setInForeground(isInForeground);
  await expect.poll(() => cleo.sees(ada)).toEqual(ada.jpeg);
  await expect.poll(() => ada.sees(cleo)).toEqual(cleo.jpeg);
  await sleep(A_WHILE_MS);
  expect([ben.sees(cleo), cleo.sees(ben)]).toEqual([null, null]);
});

test("at the shutter a live cell freezes on its shot, a hidden one waits to be shown, and a library photo is never sent", async () => {
  const { server, seats, code } = await threeLive();
  const [ada, ben] = seats;
  const dan = goLive(await server.phone("Dan"), ada.jpeg);
  await dan.booths.join({ code });
  await expect
    .poll(() => ben.live.tiles.of(ada.userId), { timeout: 30_000 })
    .toEqual({ jpeg: await drawFrame("gold"), isStill: true, isStale: false });
  await expect.poll(() => dan.shoot.snapshot.stage).toBe("review");
  await sleep(A_WHILE_MS);
  expect([boothOf(ada).seats[0].cut, ada.sees(dan)]).toEqual([null, null]);
  dan.live.show();
  await expect.poll(() => ada.live.tiles.of(dan.userId)?.isStill).toBe(true);

  for (const isInForeground of [false, true])
    dan.shoot.setInForeground(isInForeground);
  await expect.poll(() => dan.sees(ada)).toEqual(await drawFrame("gold"));

  await ada.shoot.chooseFrom(async () => ({
    bytes: ben.jpeg,
    width: 240,
    height: 240,
  }));
  await expect.poll(() => dan.sees(ada)).toBeNull();
});

test("a camera that fails shows the portrait, and a link that stalls dims the tile first", async () => {
  const { server, seats, code } = await threeLive();
  const [ada, ben] = seats;
  ben.camera.isBroken = true;
  await expect.poll(() => ada.sees(ben)).toBeNull();
  // The next grab may work, so his label must not say that he is hidden.
  expect(friendsSee(ben.shoot.snapshot)).toBe("camera");

  const link = await linkTo(server);
  const dan = goLive(await server.phone("Dan", link.url), ben.jpeg);
  await dan.booths.join({ code });
  dan.live.show();
  await expect.poll(() => ada.sees(dan)).not.toBeNull();
  link.silence("up", "down");
  await expect.poll(() => ada.live.tiles.of(dan.userId)?.isStale).toBe(true);
  await expect.poll(() => ada.sees(dan)).toBeNull();
});

test("what the app would never send ends the socket, and reaches nobody", async () => {
  const { phones, dial } = await seatThree();
  const [ada, ben, cleo] = phones;
  const jpeg = await drawFrame("red");
  const watcher = await dial(cleo);
  for (const bytes of [
    frameOf(ben, jpeg),
    frameOf(ada, await drawFrame("red", 321)),
    frameOf(ada, Buffer.from("<svg/>")),
    frameOf(ada, Buffer.concat([jpeg, Buffer.alloc(MAX_FRAME_BYTES)])),
    "hello",
  ]) {
    const { socket, closed } = await dial(ada);
    socket.send(bytes);
    await closed;
  }
  expect(watcher.messages).toEqual([]);
});

test("a sender that floods is cut off, and a viewer that never reads is sent only a few frames", async () => {
  const { phones, dial, live } = await seatThree();
  const [, ben, cleo] = phones;
  const viewer = await dial(cleo);
  viewer.socket.pause();
  const ada = await live(0);
  ada.live.show();
  await expect
    .poll(() => ada.camera.grabs, { timeout: 40_000 })
    .toBeGreaterThan(25);
  ada.live.hide();
  await sleep(A_WHILE_MS);
  viewer.socket.resume();
  await expect.poll(() => viewer.messages.at(-1)?.kind).toBe("hidden");
  expect(viewer.messages.length).toBeLessThan(12);

  const flooder = await dial(ben);
  for (let n = 0; n < 1000; n++) flooder.socket.send(frameOf(ben, ada.jpeg));
  await flooder.closed;
  const passedOn = viewer.messages.filter((one) => one.userId === ben.userId);
  expect(passedOn.length).toBeLessThan(130);
});

test("Same four again keeps the choice, a link does not, and no frame is stored or logged", async () => {
  const lines = [];
  const log = pino({ level: "trace" }, { write: (line) => lines.push(line) });
  const { server, seats, code } = await threeLive({ log });
  const [ada, ben] = seats;
  const dan = await server.phone("Dan");
  await dan.booths.join({ code });
  for (const phone of [dan, ...seats.toReversed()]) await lockCut(phone);
  const strip = await confirmStrip(ada, "private");

  const again = await ada.booths.sameFourAgain(strip.id);
  ada.live.keepChoice(again);
  await ben.booths.join({ code: again.code });
  await expect.poll(() => ben.sees(ada)).toEqual(ada.jpeg);
  expect([ben.shoot.snapshot.isLiveChosen, ada.sees(ben)]).toEqual([
    false,
    null,
  ]);

  const { dataDir } = server.app.deps.settings;
  const kept = Buffer.concat([
    Buffer.from(lines.join("")),
    ...readdirSync(dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name))),
  ]);
  for (const { jpeg } of seats) {
    const bytes = Buffer.from(jpeg);
    for (const form of [bytes, bytes.toString("base64"), bytes.toString("hex")])
      expect(kept.includes(form)).toBe(false);
  }
  expect(lines.join("")).not.toContain(ada.token);
});
