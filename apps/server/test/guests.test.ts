import { execFile } from "node:child_process";
import { promisify } from "node:util";
import {
  AWAY_LIMIT_MS,
  BLANK_CELL,
  COUNTDOWN_MS,
  inviteApi,
  POSE_MS,
  practiceApi,
  PRINT,
} from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { ROOT } from "../../../scripts/paths";
import {
  boothOf,
  getReady,
  lockCut,
  seat,
  SEAT_COLOURS,
  shootingBooth,
} from "./factories";
import { drawFrame, goLive } from "./liveSeat";
import {
  cellColours,
  colourIn,
  confirmStrip,
  nameOfColour,
} from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";
import { ANIMALS } from "../src/adapters/practice/animals";

const the = useServer();

const command = (args: string[], port = new URL(the.server.url).port) =>
  promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "scripts/guests.ts", ...args],
    { cwd: ROOT, env: { ...process.env, HOST: "127.0.0.1", PORT: port } },
  );

const guestsOf = (phone) =>
  boothOf(phone).seats.filter(({ person }) => person.isPractice);
const cutsOf = (phone) =>
  guestsOf(phone).flatMap(({ cut }) => cut?.picture ?? []);
const passShutter = () => the.server.pass(POSE_MS + COUNTDOWN_MS);

async function boothWith(...names) {
  const phones = await Promise.all(names.map((name) => the.server.phone(name)));
  await seat(phones);
  await phones[0].booths.addPracticeGuests();
  return phones;
}

async function expectInCells(phone, strip, guests) {
  const print = await phone.http.download(strip.print);
  for (const { index, person } of guests) {
    const { backdrop } = ANIMALS[person.displayName.split(" ")[0]];
    const corner = { ...PRINT.cells[index], width: 6, height: 6 };
    expect(nameOfColour(await colourIn(print, corner), [backdrop])).toBe(
      backdrop,
    );
  }
  return print;
}

test("a host who is alone makes a strip with them, and they leave nothing but their cells", async () => {
  const [ada] = await boothWith("Ada");
  expect(await ada.booths.addPracticeGuests()).toMatchObject({
    state: "shooting",
  });
  const guests = guestsOf(ada);
  expect(new Set(guests.map(({ person }) => person.displayName)).size).toBe(3);

  expect((await getReady(ada)).shutterAt).not.toBeNull();
  expect(cutsOf(ada)).toEqual([]);
  await the.server.restart();
  await passShutter();
  await expect.poll(() => cutsOf(ada), { timeout: 20_000 }).toHaveLength(3);
  await lockCut(ada);
  const strip = await confirmStrip(ada, "shown");

  await expectInCells(ada, strip, guests);
  expect(strip.members.slice(1)).toEqual(
    [1, 2, 3].map((seatIndex) => ({
      seatIndex,
      person: null,
      voice: null,
      isPractice: true,
    })),
  );
  const { db } = the.server.app;
  for (const table of ["users", "sessions", "seats", "takes", "stripMembers"])
    expect(await db.selectFrom(table).selectAll().execute()).toHaveLength(1);
  expect(await the.server.mediaKeys()).toHaveLength(4);

  await ada.strips.removeCut(strip.id);
  expect(await the.server.mediaKeys()).toEqual([]);
});

test("they take a new pose in each round, and never keep the people from Strip Lab", async () => {
  const [ada] = await boothWith("Ada");
  await getReady(ada);
  await passShutter();
  await expect.poll(() => cutsOf(ada)).toHaveLength(3);
  const first = cutsOf(ada);

  await ada.booths.shootAgain();
  expect(cutsOf(ada)).toEqual([]);
  expect(await lockCut(ada)).toMatchObject({ state: "lab" });
  expect(cutsOf(ada)).toHaveLength(3);
  expect(cutsOf(ada).filter((path) => first.includes(path))).toEqual([]);
});

test("they move in their cells until they have shot", async () => {
  const [host] = await boothWith("Ada");
  const ada = goLive(host, await drawFrame("red"));
  const userId = guestsOf(host)[0].person.id;
  const frames = new Set();
  const count = () => frames.add(ada.sees({ userId })?.join()).size;
  await expect.poll(count, { timeout: 20_000 }).toBeGreaterThan(3);
});

test("they are never host, blocked, reported or offered a seat, and keep their cells when a person goes", async () => {
  const [ada, ben] = await boothWith("Ada", "Ben");
  const guests = guestsOf(ada);
  const { id } = guests[0].person;
  await expectRefusal(ada.safety.block(id), "no_such_person");
  await expectRefusal(
    ada.safety.report({
      subject: { kind: "person", id },
      reason: "spam",
      note: "",
    }),
    "no_such_person",
  );
  await lockCut(ada);
  await lockCut(ben);
  expect((await ada.booths.passHosting()).hostId).toBe(ben.userId);
  expect((await ben.booths.passHosting()).hostId).toBe(ada.userId);

  const strip = await confirmStrip(ada);
  await ada.booths.sameFourAgain(strip.id);
  const offers = await the.server.app.db
    .selectFrom("offers")
    .select("userId")
    .execute();
  expect(offers).toEqual([{ userId: ben.userId }]);

  await ben.strips.removeCut(strip.id);
  const print = await expectInCells(
    ada,
    await ada.strips.find(strip.id),
    guests,
  );
  const colours = await cellColours(print, PRINT, [
    ...SEAT_COLOURS,
    BLANK_CELL,
  ]);
  expect(colours.slice(0, 2)).toEqual([SEAT_COLOURS[0], BLANK_CELL]);
});

test("one that is removed makes room for a friend, and the booth closes when its people have gone", async () => {
  const [ada] = await boothWith("Ada");
  const { code, id } = boothOf(ada);
  const ben = await the.server.phone("Ben");
  await expectRefusal(ben.booths.join({ code }), "booth_full");

  await ada.booths.removeGuest(guestsOf(ada)[1].person.id);
  expect(await ben.http.call(inviteApi.status, { params: { code } })).toEqual({
    state: "open",
    seatsFilled: 3,
  });
  expect(await ben.booths.join({ code })).toMatchObject({ state: "shooting" });
  expect(ben.tracker.mySeat.index).toBe(2);

  await ada.booths.leave();
  expect((await getReady(ben)).hostId).toBe(ben.userId);
  await ben.booths.addPracticeGuests();
  ben.realtime.disconnect();
  const stored = () => the.server.app.deps.store.booths.find(id);
  await vi.waitUntil(
    async () => (await stored()).seats[0].connections.length === 0,
  );
  await the.server.pass(AWAY_LIMIT_MS);
  expect(await stored()).toMatchObject({
    state: "closed",
    endReason: "emptied",
  });
});

test("one fills in for a friend who left after the others had locked", async () => {
  const { phones } = await shootingBooth(the.server);
  for (const phone of phones.slice(0, 3)) await lockCut(phone);
  await phones[3].booths.leave();
  await phones[0].booths.addPracticeGuests();
  await passShutter();
  await expect.poll(() => boothOf(phones[1]).state).toBe("lab");
});

test("the button is refused in a Lobby booth, and a code fills only the seats there are", async () => {
  const [ada, ben] = [
    await the.server.phone("Ada"),
    await the.server.phone("Ben"),
  ];
  const { code } = await seat([ada, ben], "lobby");
  await expectRefusal(ada.booths.addPracticeGuests(), "bad_request");
  const add = () =>
    the.server
      .client()
      .http.call(practiceApi.add, { params: { code }, body: { count: 3 } });
  expect((await add()).names).toHaveLength(2);
  await expectRefusal(add(), "booth_full");
});

test("the command seats three, and exits when the booth closes", async () => {
  const ada = await the.server.phone("Ada");
  const { code } = await seat([ada], "lobby");
  const run = command([code.toLowerCase()]);
  await expect.poll(() => guestsOf(ada), { timeout: 40_000 }).toHaveLength(3);
  await lockCut(ada);
  await confirmStrip(ada);
  expect(
    (await run).stdout.match(/\(practice guest\) has a seat/g),
  ).toHaveLength(3);
});

test("the command says what is wrong with a code, a count or the server", async () => {
  const fails = (run: Promise<unknown>, words: string) =>
    expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(words),
    });
  await Promise.all([
    fails(command(["K7M2QX", "--count", "4"]), "N is from 1 to 3"),
    fails(command(["K7M", "2QX"]), "No booth has this code"),
    fails(command(["K7M2QX"], "0"), "No server answers at http://127.0.0.1:0"),
  ]);
});
