import { randomUUID } from "node:crypto";
import { practiceApi, WAITING_LIMIT_MS } from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { boothOf, fourPhones, seat } from "./factories";
import { sitDown, stripWithNameOnly } from "./sitDown";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_CODE = "This booth has a new code";

const WAYS = Object.entries({
  removed: (host, { userId }) => host.booths.removeGuest(userId),
  blocked: (host, { userId }) => host.safety.block(userId),
});
const stored = (id) => t.server.app.deps.store.booths.find(id);
const namesIn = async (id) =>
  (await stored(id)).seats.map(({ person }) => person.displayName);
const merge = (nameOnly, account) =>
  t.server.client().accounts.merge(nameOnly.token, account.token);

describe.each(WAYS)("a guest who is %s", (_, putOut) => {
  test("can do nothing with the code under a new name, and is never told the next", async () => {
    const ada = await t.server.phone("Ada");
    const { id, code } = await seat([ada]);
    const sam = await sitDown(t.server, code, "Sam");
    const heard = [];
    for (const event of ["seat:left", "booth:changed"])
      sam.realtime.on(event, ({ booth }) => heard.push(booth.code));
    await putOut(ada, sam);

    const { invites, http } = t.server.client();
    await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
    await expect(
      http.call(practiceApi.add, { params: { code }, body: { count: 3 } }),
    ).rejects.toThrow(NEW_CODE);
    expect(await invites.status(code)).toEqual({
      state: "ended",
      seatsFilled: 0,
      isReplaced: true,
    });

    const { code: next } = await stored(id);
    await putOut(ada, sam);
    await sitDown(t.server, next, "Ben");
    expect(await namesIn(id)).toEqual(["Ada", "Ben"]);
    expect([...new Set(heard)]).toEqual([code]);
  });

  test("just after leaving loses the code too", async () => {
    const [ada, ben] = await fourPhones(t.server);
    const { code } = await seat([ada, ben]);
    await ben.booths.leave();
    await putOut(ada, ben);
    await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
  });

  test.each(["stayed", "left"])(
    "from a form that was opened before they %s and merged is kept out",
    async (how) => {
      const [ada, eve] = await fourPhones(t.server);
      const { id, code } = await seat([ada]);
      const sam = await sitDown(t.server, code, "Sam");
      if (how === "left") await sam.booths.leave();
      await merge(sam, eve);
      await putOut(ada, sam);

      expect(await namesIn(id)).toEqual(["Ada"]);
      await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
      const { code: next } = await stored(id);
      await expectRefusal(eve.booths.join({ code: next }), "barred");
    },
  );

  test("stays out after merging into an account, also by Same four again", async () => {
    const { strip, ada, dev } = await stripWithNameOnly(t.server);
    const { id } = await ada.booths.sameFourAgain(strip.id);
    await dev.booths.sameFourAgain(strip.id);
    await putOut(ada, dev);
    const { code } = await stored(id);
    const devin = await t.server.phone("Devin");
    await merge(dev, devin);

    await expectRefusal(devin.booths.sameFourAgain(strip.id), "barred");
    await expectRefusal(devin.booths.join({ code }), "barred");
    expect((await stored(id)).code).toBe(code);
  });

  test.each(["name", "account"])(
    "and sits down again under another %s loses that seat when the two are merged",
    async (second) => {
      const [ada, eve] = await fourPhones(t.server);
      const { id } = await seat([ada]);
      let nameOnly;
      const byName = async (code) =>
        (nameOnly = await sitDown(t.server, code, "Sam"));
      const byAccount = (code) => eve.booths.join({ code }).then(() => eve);
      const [come, comeAgain] =
        second === "name" ? [byAccount, byName] : [byName, byAccount];
      await putOut(ada, await come(boothOf(ada).code));
      const { code } = await stored(id);
      await comeAgain(code);

      await merge(nameOnly, eve);
      expect(await namesIn(id)).toEqual(["Ada"]);
      await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
    },
  );

  test("stays out of the booth when it is opened again", async () => {
    const [ada, ben] = await fourPhones(t.server);
    const expired = await seat([ada, ben], "lobby");
    await putOut(ada, ben);
    await t.server.pass(WAITING_LIMIT_MS);
    const { id: boothId } = await ada.booths.reopen(expired.id);
    await expectRefusal(ben.booths.join({ boothId }), "barred");
  });
});

test("someone whom a guest has blocked loses the seat that they took under a name, once they merge", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const { id, code } = await seat([ada, ben]);
  await ben.safety.block(cleo.userId);
  await merge(await sitDown(t.server, code, "Sam"), cleo);
  expect(await namesIn(id)).toEqual(["Ada", "Ben"]);
});

test("a host's block of someone who was only offered a seat replaces the code in the offer", async () => {
  const { strip, ada, dev } = await stripWithNameOnly(t.server);
  const { code } = await ada.booths.sameFourAgain(strip.id);
  await ada.safety.block(dev.userId);
  await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
});

test("a code that is replaced between its look-up and the seat lets nobody in", async () => {
  const [ada, ben] = await fourPhones(t.server);
  const { code } = await seat([ada, ben]);
  const { changes } = t.server.app.services;
  vi.spyOn(changes, "transact").mockImplementationOnce(async (work) => {
    await ada.booths.removeGuest(ben.userId);
    return changes.transact(work);
  });
  await expect(sitDown(t.server, code, "Tom")).rejects.toThrow(NEW_CODE);
});

test("the old code still leads those who have a seat to it", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const { id, code } = await seat([ada, ben, cleo]);
  const { invites } = t.server.client();
  const secret = randomUUID();
  const { account } = await invites.sitDown(code, "Dev", secret);
  await ada.booths.removeGuest(ben.userId);

  expect((await cleo.booths.join({ code })).id).toBe(id);
  expect((await invites.sitDown(code, "Dev", secret)).account).toEqual(account);
});

test("a report by or about someone with only a name is kept while it is open", async () => {
  const { services, deps } = t.server.app;
  const ada = await t.server.phone("Ada");
  const { code } = await seat([ada]);
  const ben = await sitDown(t.server, code, "Ben");
  const sam = await sitDown(t.server, code, "Sam");
  for (const [reporter, { userId: id }] of [
    [ben, ada],
    [ada, sam],
  ]) {
    const subject = { kind: "person", id };
    await reporter.safety.report({ subject, reason: "abuse", note: "" });
  }
  await t.server.pass(2 * DAY_MS);
  await services.nameOnly.removeUnused();
  expect(await services.safety.openReports()).toMatchObject([
    { reporterName: "Ben", subjectName: "Ada" },
    { reporterName: "Ada", subjectName: "Sam" },
  ]);

  for (const { userId } of [ada, sam])
    await services.safety.dismissReports(userId);
  await services.nameOnly.removeUnused();
  for (const { userId } of [ben, sam])
    expect(await deps.store.users.find(userId)).toBeUndefined();
});

test("a report of someone who has just merged names their account", async () => {
  const [ada, eve] = await fourPhones(t.server);
  const sam = await sitDown(t.server, (await seat([ada])).code, "Sam");
  await merge(sam, eve);
  const subject = { kind: "person", id: sam.userId };
  await ada.safety.report({ subject, reason: "abuse", note: "" });
  expect(await t.server.app.services.safety.openReports()).toMatchObject([
    { subjectId: eve.userId },
  ]);
});
