import { randomUUID } from "node:crypto";
import {
  ADDITIONS,
  CODE_REST_MS,
  PARTY_CODE_REST_MS,
  PARTY_LIMIT_MS,
  TEST_STORE,
  walletApi,
} from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, NAMES } from "./factories";
import {
  arrive,
  downloadAll,
  finishRoll,
  hostParty,
  KNOWS,
  screenSecretOf,
} from "./partyFactories";
import { archivedStrip } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

test("only the organiser need own the frame, and a repeat corrects the party until a guest sits down", async () => {
  const olga = await t.server.phone("Olga");
  const frame = ADDITIONS.find(
    ({ kind, priceEmulsion }) => kind === "frame" && priceEmulsion > 0,
  );
  const form = {
    title: "Mia's 30th",
    frameStyleId: frame.id,
    lookId: "natural",
  };
  const requestId = randomUUID();
  await expectRefusal(
    olga.parties.host({ ...form, title: " " }, requestId),
    "bad_request",
  );
  await expectRefusal(olga.parties.host(form, requestId), "not_owned");
  const body = {
    store: TEST_STORE,
    packId: "emulsion_120",
    proof: randomUUID(),
  };
  await olga.http.call(walletApi.redeemReceipt, { body });
  await olga.http.call(walletApi.buyAddition, {
    params: { additionId: frame.id },
  });

  const party = await olga.parties.host({ ...form, title: "Mai" }, requestId);
  await olga.parties.host(form, requestId);
  expect((await olga.parties.mine()).hosted).toEqual([{ ...party, ...form }]);
  const four = await arrive(t.server, party.code, NAMES);
  const tooLate = await olga.parties.host({ ...form, title: "Mai" }, requestId);
  expect(tooLate.title).toBe(form.title);
  const strip = await finishRoll(four);
  expect(strip.frameStyleId).toBe(frame.id);
  expect((await four[0].booths.sameFourAgain(strip.id)).frameStyleId).toBe(
    frame.id,
  );
});

test("a barred guest loses their seat, and every way back but a new name", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const four = await arrive(t.server, code, NAMES);
  const [ada, ben] = four;
  const strip = await finishRoll(four);
  const old = await ada.booths.join({ partyId });
  await ben.booths.join({ partyId });
  const ended = new Promise((resolve) => ada.tracker.ended.on(resolve));

  await organiser.parties.bar(partyId, ada.userId);
  expect((await ended).reason).toBe("party_barred");
  await expect.poll(() => boothOf(ben).code).not.toBe(old.code);
  for (const to of [{ code }, { partyId }, { code: boothOf(ben).code }])
    await expectRefusal(ada.booths.join(to, KNOWS), "party_barred");
  // Before the notice, which would offer her a seat.
  await expectRefusal(ada.booths.join({ code }), "party_barred");
  await expectRefusal(ada.booths.sameFourAgain(strip.id), "party_barred");
  await ada.strips.setVisibility(strip.id, "private");
  await expectRefusal(
    ada.strips.setVisibility(strip.id, "shown"),
    "party_barred",
  );
  expect((await ada.parties.mine()).joined).toEqual([]);
  await arrive(t.server, code, ["Not Ada"]);

  await organiser.parties.unbar(partyId, ada.userId);
  expect((await ada.booths.join({ partyId })).seats).toHaveLength(3);
});

test.each(["name", "account"])(
  "a bar on the %s follows a merge",
  async (barred) => {
    const { organiser, partyId, code } = await hostParty(t.server);
    const account = await t.server.phone("Ada");
    await account.booths.join({ code }, KNOWS);
    const [name] = await arrive(t.server, code, ["Addy"]);
    await organiser.parties.bar(partyId, { name, account }[barred].userId);

    await account.accounts.merge(name.token, account.token);
    expect(
      await t.server.app.deps.store.booths.idsOf(account.userId, ["seated"]),
    ).toEqual([]);
    await expectRefusal(account.booths.join({ code }, KNOWS), "party_barred");
    expect((await organiser.parties.guests(partyId)).items).toMatchObject([
      { person: { id: account.userId }, isBarred: true },
    ]);
  },
);

test("replacing the code ends the old one, the booths' and the screen's link, and shuts no guest out", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const [ada, ben] = await arrive(t.server, code, ["Ada", "Ben"]);
  const boothCode = boothOf(ada).code;
  await ben.booths.leave();
  await screenSecretOf(organiser, partyId);

  const party = await organiser.parties.replaceCode(partyId, code);
  expect(party.hasScreen).toBe(false);
  expect(await organiser.parties.replaceCode(partyId, code)).toEqual(party);
  expect(await ben.invites.status(code)).toMatchObject({
    state: "ended",
    isReplaced: true,
  });
  await expectRefusal(arrive(t.server, boothCode, ["Cleo"]), "booth_ended");
  // More often than a person may be wrong.
  for (let tries = 0; tries < 12; tries += 1)
    await expectRefusal(ben.booths.join({ code }, KNOWS), "party_ended");
  await arrive(t.server, party.code, ["Cleo"]);
  expect((await ben.booths.join({ partyId })).seats).toHaveLength(3);
});

test("ending stops the dealing, while shoots finish and the download stays", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const four = await arrive(t.server, code, NAMES);
  expect((await organiser.parties.end(partyId)).code).toBeNull();
  await expectRefusal(arrive(t.server, code, ["Eve"]), "party_ended");
  await finishRoll(four);
  await expectRefusal(four[0].booths.join({ partyId }), "party_ended");
  expect((await downloadAll(organiser, partyId)).files.size).toBe(2);
});

test("a party ends by itself after 30 days, and its code rests for 30 more", async () => {
  const {
    organiser: { invites },
    code,
  } = await hostParty(t.server);
  t.server.clock.skip(PARTY_LIMIT_MS - 60_000);
  expect((await invites.status(code)).state).toBe("open");
  t.server.clock.skip(PARTY_CODE_REST_MS);
  expect((await invites.status(code)).state).toBe("ended");
  t.server.clock.skip(60_000);
  await expectRefusal(invites.status(code), "no_such_code");
});

test("suspending the organiser ends the party and revokes its screens", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const secret = await screenSecretOf(organiser, partyId);
  const { accountStatus, walls } = t.server.app.services;
  await accountStatus.suspend(organiser.userId);
  await expectRefusal(arrive(t.server, code, ["Ada"]), "party_ended");
  await expectRefusal(walls.screen(secret), "screen_revoked");
});

test("a finished booth's code leads its members, and only them, to their strip", async () => {
  const { phones, strip } = await archivedStrip(t.server, "shown");
  const { code } = await t.server.app.deps.store.booths.find(strip.id);
  const eve = await t.server.phone("Eve");
  t.server.clock.skip(CODE_REST_MS);
  expect(await phones[2].invites.stripId(code)).toBe(strip.id);
  expect(await eve.invites.stripId(code)).toBeNull();
});
