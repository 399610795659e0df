import { randomUUID } from "node:crypto";
import { AWAY_LIMIT_MS, practiceApi, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, drawPicture, lockCut, NAMES } from "./factories";
import {
  arrive,
  downloadAll,
  finishRoll,
  hostParty,
  KNOWS,
} from "./partyFactories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

const namesIn = (booth) => booth.seats.map(({ person }) => person.displayName);
const expectBooth = (phone, names) =>
  expect.poll(() => namesIn(boothOf(phone))).toEqual(names);
const stored = (id) => t.server.app.deps.store.booths.find(id);

/** One more booth that guests are dealt into, beside any that waits already. */
async function anotherBooth(code, [hostName, ...names]) {
  const [host] = await arrive(t.server, code, [hostName], true);
  const guests = await arrive(t.server, boothOf(host).code, names);
  await host.booths.setDealing(true);
  return [host, ...guests];
}

async function goUnheard(phone) {
  const { id } = boothOf(phone);
  phone.realtime.disconnect();
  await expect
    .poll(
      async () =>
        (await stored(id)).seats.find(
          ({ person }) => person.id === phone.userId,
        ).connections,
    )
    .toEqual([]);
  await t.server.pass(AWAY_LIMIT_MS);
}

test("nine guests make two strips, and three of them help the ninth to a third", async () => {
  const { organiser, partyId, code } = await hostParty(t.server, {
    lookId: "mono",
  });
  const guests = await arrive(t.server, code, [
    ...NAMES,
    "Eve",
    "Finn",
    "Gus",
    "Hana",
    "Ivo",
  ]);
  expect(boothOf(guests[8])).toMatchObject({
    hostId: guests[8].userId,
    title: "Mia's 30th",
    lookId: "mono",
    visibilityDraft: "shown",
    kind: "private",
  });
  await expectRefusal(
    guests[8].booths.changeStyle({ title: "Mine" }),
    "style_fixed",
  );
  await finishRoll(guests.slice(0, 4));
  await finishRoll(guests.slice(4, 8));

  const helpers = guests.slice(2, 5);
  for (const [index, helper] of helpers.entries()) {
    expect((await helper.parties.seats(partyId)).seatsFree).toBe(3 - index);
    await helper.booths.join({ partyId });
  }
  await finishRoll([guests[8], ...helpers]);
  expect(await organiser.parties.find(partyId)).toMatchObject({
    guestCount: 9,
    stripCount: 3,
  });
  expect((await downloadAll(organiser, partyId)).files.size).toBe(6);
});

test("forty who press at once, each twice, fill exactly ten booths", async () => {
  const { code } = await hostParty(t.server);
  const { invites } = t.server.client();
  const secrets = Array.from({ length: 40 }, () => randomUUID());
  const replies = await Promise.all(
    [...secrets, ...secrets].map((secret) =>
      invites.sitDown(code, "Sam", secret, KNOWS),
    ),
  );
  const boothIds = replies.map(({ booth }) => booth.id);
  expect(new Set(boothIds).size).toBe(10);
  expect(boothIds.slice(40)).toEqual(boothIds.slice(0, 40));
});

test("no way in seats someone who has not been told that strips start as shown", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const [ada] = await arrive(t.server, code, ["Ada"]);
  const booth = boothOf(ada);
  const ben = await t.server.phone("Ben");
  for (const each of [code, booth.code]) {
    expect((await ben.invites.status(each)).party).toEqual({
      title: "Mia's 30th",
      isBooth: each !== code,
    });
    await expectRefusal(
      ben.invites.sitDown(each, "Cleo", randomUUID()),
      "party_notice",
    );
    await expectRefusal(ben.booths.join({ code: each }), "party_notice");
  }
  await expectRefusal(organiser.booths.join({ partyId }), "party_notice");
  await expectRefusal(
    organiser.booths.join({ partyId }, { ownBooth: true }),
    "party_notice",
  );
  await expectRefusal(
    ben.booths.join({ boothId: booth.id }, KNOWS),
    "no_such_booth",
  );
  await expectRefusal(ben.booths.join({ partyId }, KNOWS), "no_such_party");
  expect((await organiser.parties.find(partyId)).guestCount).toBe(1);

  await ben.booths.join({ code }, KNOWS);
  await ben.booths.leave();
  await expectRefusal(ben.booths.join({ code }), "party_notice");
  expect((await ben.booths.join({ code: booth.code })).id).toBe(booth.id);
});

test("guests go to the fullest booth, and into someone's own only once its host asks", async () => {
  const { code } = await hostParty(t.server);
  const [ada] = await arrive(t.server, code, ["Ada"]);
  const [ben] = await arrive(t.server, code, ["Ben"], true);
  const [cleo] = await arrive(t.server, boothOf(ben).code, ["Cleo", "Dev"]);
  await arrive(t.server, code, ["Eve"]);
  await expectBooth(ada, ["Ada", "Eve"]);

  await expectRefusal(cleo.booths.setDealing(true), "host_only");
  await ben.booths.setDealing(true);
  await arrive(t.server, code, ["Finn"]);
  await expectBooth(ben, ["Ben", "Cleo", "Dev", "Finn"]);
});

test("nobody is dealt beside a block, or among people who are all unheard", async () => {
  const { partyId, code } = await hostParty(t.server);
  const [ada] = await arrive(t.server, code, ["Ada"]);
  const ben = await t.server.phone("Ben");
  await ada.safety.block(ben.userId);
  expect(namesIn(await ben.booths.join({ code }, KNOWS))).toEqual(["Ben"]);
  expect(await ben.parties.seats(partyId)).toMatchObject({
    seatsFree: 0,
    match: null,
  });
  await expectRefusal(
    ben.booths.combine({ otherId: boothOf(ada).id, movesAlone: false }),
    "booth_moved_on",
  );

  await ben.booths.leave();
  await goUnheard(ada);
  const [cleo] = await arrive(t.server, code, ["Cleo"]);
  await expectBooth(cleo, ["Cleo"]);
});

test("two guests with a block between them are not moved to another booth together", async () => {
  const { partyId, code } = await hostParty(t.server);
  const [ada, ben, cleo] = await arrive(t.server, code, ["Ada", "Ben", "Cleo"]);
  const dev = await t.server.phone("Dev");
  await dev.booths.join({ code }, { ...KNOWS, ownBooth: true });
  await dev.booths.setDealing(true);
  expect((await ada.parties.seats(partyId)).match).not.toBeNull();
  await ben.safety.block(cleo.userId);
  expect((await ada.parties.seats(partyId)).match).toBeNull();
});

test("a removal makes the booth its host's own, so a new name is not dealt back in", async () => {
  const { code } = await hostParty(t.server);
  const [ada, ben] = await arrive(t.server, code, ["Ada", "Ben"]);
  const oldCode = boothOf(ada).code;
  const booth = await ada.booths.removeGuest(ben.userId);
  expect(booth.party.isDealt).toBe(false);
  expect(booth.code).not.toBe(oldCode);
  const [renamed] = await arrive(t.server, code, ["Not Ben"]);
  await expectBooth(renamed, ["Not Ben"]);
});

test("when the host leaves, the guests are seated again with their takes and its removals", async () => {
  const { code } = await hostParty(t.server);
  const [ada, ben, cleo, dev] = await arrive(t.server, code, NAMES);
  await lockCut(ben);
  cleo.cuts.setPicture(
    { bytes: await drawPicture("blue"), width: 640, height: 480 },
    "camera",
  );
  const takeId = cleo.cuts.picture.id;
  const old = await ada.booths.removeGuest(dev.userId);
  const endings = [];
  for (const { tracker } of [ben, cleo])
    tracker.ended.on((ending) => endings.push(ending));

  await ada.booths.leave();
  await expectBooth(cleo, ["Ben", "Cleo"]);
  await expect
    .poll(() => boothOf(ben).seats.map(({ awaySince }) => awaySince))
    .toEqual([null, null]);
  const booth = await cleo.cuts.lock();
  expect((await stored(old.id)).endReason).toBe("host_left");
  expect(endings).toEqual([]);
  expect(booth).toMatchObject({
    hostId: ben.userId,
    title: old.title,
    party: { isDealt: false },
  });
  expect(booth.seats[1].cut.id).toBe(takeId);
  expect(
    (await ben.http.download(booth.seats[0].cut.picture)).length,
  ).toBeGreaterThan(0);
  await expectRefusal(dev.booths.join({ code: booth.code }), "barred");

  // A "Leave booth" that crossed the move still frees the seat.
  await cleo.realtime.request("booth:leave", {
    boothId: old.id,
    leaveEffect: "free_seat",
  });
  await expectBooth(ben, ["Ben"]);
});

test("nobody is seated again who is unheard, or whose booth has run out of time", async () => {
  const { code } = await hostParty(t.server);
  const [ada, ben, cleo] = await arrive(t.server, code, ["Ada", "Ben", "Cleo"]);
  await goUnheard(ben);
  await ada.booths.leave();
  await expectBooth(cleo, ["Cleo"]);

  const [dev] = await arrive(t.server, code, ["Dev"]);
  const { id } = boothOf(dev);
  t.server.clock.skip(WAITING_LIMIT_MS);
  await t.server.app.services.booths.leave(cleo, id);
  await expect.poll(() => dev.tracker.booth).toBeNull();
});

test("nobody is dealt into a booth that is about to expire, and its guest is offered the new one", async () => {
  const { code, partyId } = await hostParty(t.server);
  const [ada] = await arrive(t.server, code, ["Ada"]);
  await t.server.pass(WAITING_LIMIT_MS - 60_000);
  const [ben] = await arrive(t.server, code, ["Ben"]);
  expect(namesIn(boothOf(ben))).toEqual(["Ben"]);
  expect((await ada.parties.seats(partyId)).match.otherId).toBe(
    boothOf(ben).id,
  );
});

test("two half-empty booths are offered each other, and both may accept at once", async () => {
  const { partyId, code } = await hostParty(t.server);
  const [ada, ben] = await arrive(t.server, code, ["Ada", "Ben"]);
  const [cleo, dev] = await anotherBooth(code, ["Cleo", "Dev"]);
  const [forBen, forDev] = await Promise.all(
    [ben, dev].map(({ parties }) => parties.seats(partyId)),
  );
  expect(forBen.match).toEqual({
    otherId: boothOf(dev).id,
    seatsFilled: 2,
    movesAlone: false,
  });

  const [one, other] = await Promise.all([
    ben.booths.combine(forBen.match),
    dev.booths.combine(forDev.match),
  ]);
  expect(other.id).toBe(one.id);
  for (const phone of [ada, cleo])
    await expect
      .poll(() => boothOf(phone))
      .toMatchObject({ id: one.id, state: "shooting" });
});

test("practice guests wait until nobody else does, and never come by the party's code", async () => {
  const { partyId, code } = await hostParty(t.server);
  const [ada] = await arrive(t.server, code, ["Ada", "Ben", "Cleo"]);
  const [dev, eve] = await anotherBooth(code, ["Dev", "Eve"]);
  const addBy = (code) =>
    dev.http.call(practiceApi.add, { params: { code }, body: { count: 1 } });
  await expectRefusal(addBy(code), "bad_request");
  await expectRefusal(addBy(boothOf(dev).code), "others_waiting");
  await expectRefusal(dev.booths.addPracticeGuests(), "others_waiting");

  expect((await ada.parties.seats(partyId)).match).toBeNull();
  const { match } = await eve.parties.seats(partyId);
  expect(match.movesAlone).toBe(true);
  expect(namesIn(await eve.booths.combine(match))).toEqual([
    "Ada",
    "Ben",
    "Cleo",
    "Eve",
  ]);
  expect((await dev.booths.addPracticeGuests()).state).toBe("shooting");
});

test("Same four again stays in the party while it lasts", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const four = await arrive(t.server, code, NAMES);
  const strip = await finishRoll(four);
  expect(await four[1].booths.sameFourAgain(strip.id)).toMatchObject({
    party: { id: partyId, isDealt: false },
    visibilityDraft: "shown",
    isStyleFixed: true,
  });
  await four[1].booths.leave();
  await organiser.parties.end(partyId);
  expect(await four[1].booths.sameFourAgain(strip.id)).toMatchObject({
    party: null,
    visibilityDraft: "private",
  });
});
