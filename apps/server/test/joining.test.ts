import { randomUUID } from "node:crypto";
import { CODE_REST_MS, inviteMessage } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  fourPhones,
  seat,
  shootingBooth,
  getReady,
} from "./factories";
import { expectRefusal, linkTo, useServer } from "./useServer";

const t = useServer();
const phonesOf = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, n) => t.server.phone(`Racer ${n}`)),
  );

test("a code seats a friend in any form, and everyone hears of it", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const { code } = await seat([ada]);
  expect(code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  const joined = [];
  ada.realtime.on("seat:joined", ({ userId }) => joined.push(userId));

  await ben.booths.join({ code: ` ${code.toLowerCase()}\n` });
  await cleo.booths.join({
    code: inviteMessage(code, `${t.server.url}/j/${code}`),
  });
  await expect.poll(() => joined).toEqual([ben.userId, cleo.userId]);
  expect(boothOf(ada).seats.map((each) => each.person.displayName)).toEqual([
    "Ada",
    "Ben",
    "Cleo",
  ]);
});

test("each refusal has its own code", async () => {
  const { booth: full } = await shootingBooth(t.server);
  const [ada, ben, eve] = await phonesOf(3);
  const ended = await seat([ada]);
  await ada.booths.leave();
  const open = await seat([ada]);
  await seat([ben]);

  await expect(eve.booths.join({ code: full.code })).rejects.toThrow(
    /^Booth full$/,
  );
  await expectRefusal(eve.booths.join({ code: ended.code }), "booth_ended");
  await expectRefusal(eve.booths.join({ code: "222222" }), "no_such_code");
  await expectRefusal(eve.booths.join({ code: "22222O" }), "code_invalid");
  await expectRefusal(ben.booths.join({ code: open.code }), "in_another_booth");
  await expectRefusal(ben.booths.open("lobby", "paper"), "in_another_booth");
  await expectRefusal(eve.booths.open("lobby", "confetti"), "not_owned");
});

test("a closed booth holds its code for a day", async () => {
  const [ada] = await phonesOf(1);
  const { code } = await seat([ada]);
  await ada.booths.leave();
  await t.server.pass(CODE_REST_MS - 60_000);
  await expectRefusal(ada.booths.join({ code }), "booth_ended");
  await t.server.pass(60_000);
  await expectRefusal(ada.booths.join({ code }), "no_such_code");
});

test("a move to another booth keeps the old seat unless it succeeds", async () => {
  const { booth: full } = await shootingBooth(t.server);
  const [ada, ben, cleo] = await phonesOf(3);
  const first = await seat([ada, ben]);
  const second = await seat([cleo]);
  const endings = [];
  ben.tracker.ended.on((ending) => endings.push(ending));

  await expectRefusal(
    ben.booths.join({ code: full.code }, { leaveCurrent: true }),
    "booth_full",
  );
  expect((await t.server.phone(ben)).tracker.booth.id).toBe(first.id);

  await ben.booths.join({ code: second.code }, { leaveCurrent: true });
  await expect.poll(() => boothOf(ada).seats.length).toBe(1);
  expect(boothOf(ben).id).toBe(second.id);
  expect(endings).toEqual([]);
});

test("two guests can swap booths at the same moment", async () => {
  const [ada, ben, cleo, dev] = await fourPhones(t.server);
  let codes = [(await seat([ada, ben])).code, (await seat([cleo, dev])).code];
  for (let swap = 0; swap < 10; swap += 1) {
    codes = codes.toReversed();
    const booths = await Promise.all(
      [ben, dev].map((guest, n) =>
        guest.booths.join({ code: codes[n] }, { leaveCurrent: true }),
      ),
    );
    expect(booths.map(({ code }) => code)).toEqual(codes);
  }
});

test("of ten people racing for the last seat one sits, and one countdown starts", async () => {
  const [ada, ben, cleo, ...racers] = await phonesOf(13);
  const { code } = await seat([ada, ben, cleo]);
  const starts = [];
  ada.realtime.on("shoot:start", ({ shutterAt }) => starts.push(shutterAt));

  const results = await Promise.allSettled(
    racers.map((racer) => racer.booths.join({ code })),
  );
  const outcomes = results.map((result) => result.reason?.message ?? "seated");
  expect(outcomes.toSorted()).toEqual([
    ...Array(9).fill("Booth full"),
    "seated",
  ]);

  const four = [ada, ben, cleo, racers[outcomes.indexOf("seated")]];
  await Promise.all([...four, ...four].map(getReady));
  const { round, shutterAt } = await getReady(ada);
  await expect.poll(() => starts).toEqual([shutterAt]);
  expect(round).toBe(1);
});

test("three people racing for three seats, each asking twice, all sit once", async () => {
  const [ada, ...guests] = await fourPhones(t.server);
  const tablets = await Promise.all(
    guests.map((guest) => t.server.phone(guest)),
  );
  const { code } = await seat([ada]);
  await Promise.all(
    [...guests, ...tablets].map((each) => each.booths.join({ code })),
  );
  const { seats } = await getReady(ada);
  expect(seats.map(({ person }) => person.displayName).toSorted()).toEqual([
    "Ada",
    "Ben",
    "Cleo",
    "Dev",
  ]);
});

test("one person racing into two booths from two devices gets one seat", async () => {
  const [ada, ben, cleo] = await phonesOf(3);
  const tablet = await t.server.phone(cleo);
  const booths = [await seat([ada]), await seat([ben])];
  const results = await Promise.allSettled(
    [cleo, tablet].map((device, n) =>
      device.booths.join({ code: booths[n].code }),
    ),
  );
  expect(
    results.map((result) => result.reason?.code ?? "seated").toSorted(),
  ).toEqual(["in_another_booth", "seated"]);
});

test("an open whose reply was lost gives the first booth again", async () => {
  const link = await linkTo(t.server);
  const ada = await t.server.phone("Ada", link.url);
  const tablet = await t.server.phone(ada);

  link.silence("down");
  const opening = ada.booths.open("private", "paper");
  await expect.poll(() => tablet.tracker.booth).not.toBeNull();
  link.cut();
  expect((await opening).code).toBe(boothOf(tablet).code);
  expect(
    await t.server.app.db.selectFrom("booths").select("id").execute(),
  ).toHaveLength(1);
});

test("wrong codes are limited for an account, and more loosely for an address", async () => {
  const [ada, eve, ben] = await phonesOf(3);
  const { code } = await seat([ada]);
  const guess = async (times, attempt) => {
    for (let n = 0; n < times; n += 1)
      await expectRefusal(attempt("222222"), "no_such_code");
  };

  await guess(10, (wrong) => eve.booths.join({ code: wrong }));
  await expectRefusal(eve.booths.join({ code }), "too_many_tries");
  await t.server.pass(10 * 60_000);
  expect((await eve.booths.join({ code })).seats).toHaveLength(2);

  const { invites } = t.server.client();
  await guess(590, (wrong) => invites.status(wrong));
  await expectRefusal(ben.booths.join({ code }), "too_many_tries");
  await t.server.pass(60 * 60_000);
  await guess(1, (wrong) => ben.booths.join({ code: wrong }));
});

test("a private booth's id opens nothing", async () => {
  const [ada, eve] = await phonesOf(2);
  const { id: boothId } = await seat([ada]);
  await expectRefusal(eve.booths.join({ boothId }), "no_such_booth");
  await expectRefusal(
    eve.booths.join({ boothId: randomUUID() }),
    "no_such_booth",
  );
  await expectRefusal(eve.booths.resume(boothId), "no_such_booth");
  const open = {
    boothId,
    kind: "private",
    frameStyleId: "paper",
    timeZone: "UTC",
  };
  await expectRefusal(
    eve.realtime.request("booth:open", open),
    "no_such_booth",
  );
  expect(
    await eve.realtime.request("booth:sync", {
      lastBoothId: boothId,
      takeCamera: false,
    }),
  ).toEqual({
    booth: null,
    ending: { boothId, reason: "left" },
    offer: null,
  });
});

test("a removed guest is told, hears nothing more, and cannot come back", async () => {
  const [ada, ben, cleo] = await phonesOf(3);
  const { code, id } = await seat([ada, ben]);
  const heard = [];
  ben.tracker.ended.on((ending) => heard.push(ending));

  await ada.booths.removeGuest(ben.userId);
  await expect.poll(() => heard).toEqual([{ boothId: id, reason: "removed" }]);
  ben.realtime.on("seat:joined", (event) => heard.push(event));
  await cleo.booths.join({ code: boothOf(ada).code });
  await expectRefusal(ben.booths.join({ code }), "barred");
  expect(heard).toHaveLength(1);
});

test("the database itself refuses a fifth seat, a second seat and a shared code", async () => {
  const { booth } = await shootingBooth(t.server);
  const [eve] = await phonesOf(1);
  const other = await seat([eve]);
  const { userId } = await t.server.createUser("Finn");
  const { db } = t.server.app;
  const row = await db
    .selectFrom("seats")
    .selectAll()
    .where("boothId", "=", booth.id)
    .executeTakeFirst();

  const insert = (changes) =>
    db
      .insertInto("seats")
      .values({ ...row, ...changes })
      .execute();
  await expect(insert({ userId, index: 4 })).rejects.toThrow(/check/i);
  await expect(insert({ boothId: other.id, index: 1 })).rejects.toThrow(
    /unique/i,
  );
  await expect(
    db
      .updateTable("booths")
      .set({ code: booth.code })
      .where("id", "=", other.id)
      .execute(),
  ).rejects.toThrow(/unique/i);
});

test("a malformed command is refused in words, and changes nothing", async () => {
  const [ada] = await phonesOf(1);
  await expect(ada.booths.open("secret", "paper")).rejects.toMatchObject({
    code: "bad_request",
    message: expect.stringContaining("kind"),
  });
  await expectRefusal(ada.realtime.request("booth:join", null), "bad_request");
  await expectRefusal(ada.realtime.request("constructor", {}), "bad_request");
  expect(
    await t.server.app.db.selectFrom("booths").select("id").execute(),
  ).toEqual([]);
});
