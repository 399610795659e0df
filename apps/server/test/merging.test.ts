import { randomUUID } from "node:crypto";
import { BLANK_CELL, PRINT } from "@booth/protocol";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { boothOf, drawPicture, seat, SEAT_COLOURS } from "./factories";
import { PASSWORD, signIn } from "./signUp";
import { sitDown, stripWithNameOnly } from "./sitDown";
import { cellColours } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
const DEV = { email: "dev@example.test", password: PASSWORD };

const merge = (nameOnly, account) =>
  t.server.client().accounts.merge(nameOnly.token, account.token);
const idsOf = ({ items }) => items.map(({ id }) => id);

test("adding an email keeps the person, their seat, portrait and rolls, and ends the old ways in", async () => {
  const { strip, ada, dev } = await stripWithNameOnly(t.server);
  await dev.booths.sameFourAgain(strip.id);
  await ada.booths.sameFourAgain(strip.id);
  const { portrait } = await dev.accounts.savePortrait(
    await drawPicture("red"),
  );

  const session = await t.server.client().accounts.signUp(DEV);
  const account = await merge(dev, session);

  expect(account).toEqual({
    id: dev.userId,
    email: DEV.email,
    displayName: "Dev",
    portrait,
    isNameOnly: false,
    hasPassword: true,
  });
  expect(await merge(dev, session)).toEqual(account);
  expect((await signIn(t.server, DEV.email)).account).toEqual(account);
  await expectRefusal(dev.accounts.me(), "unauthorized");

  const phone = await t.server.phone({ ...session, userId: account.id });
  expect(boothOf(phone).id).toBe(boothOf(ada).id);
  expect(idsOf(await phone.strips.rolls())).toEqual([strip.id]);
  await phone.strips.archive();
});

test("the secret that made the user opens nothing once they have an account", async () => {
  const { code } = await seat([await t.server.phone("Ada")]);
  const { invites, accounts } = t.server.client();
  const secret = randomUUID();
  await merge(
    await invites.sitDown(code, "Dev", secret),
    await accounts.signUp(DEV),
  );
  await expectRefusal(invites.sitDown(code, "Eve", secret), "unauthorized");
});

test("an account in use gains the rolls, the seat, the blocks and the reports", async () => {
  const { strip, ada, dev } = await stripWithNameOnly(t.server);
  const [devin, eve, finn] = await Promise.all(
    ["Devin", "Eve", "Finn"].map((name) => t.server.phone(name)),
  );
  await dev.booths.sameFourAgain(strip.id);
  await ada.booths.sameFourAgain(strip.id);
  await dev.accounts.savePortrait(await drawPicture("red"));
  const filesBefore = await t.server.mediaKeys();
  await dev.safety.block(eve.userId);
  await devin.safety.block(eve.userId);
  await dev.safety.block(devin.userId);
  await finn.safety.block(dev.userId);
  const subject = { kind: "person", id: dev.userId };
  await finn.safety.report({ subject, reason: "other", note: "" });

  expect(await merge(dev, devin)).toMatchObject({ displayName: "Devin" });

  expect(idsOf(await devin.strips.rolls())).toEqual([strip.id]);
  expect((await ada.strips.find(strip.id)).members[3].person.id).toBe(
    devin.userId,
  );
  await expect.poll(() => boothOf(ada).hostId).toBe(devin.userId);
  await expect.poll(() => devin.tracker.mySeat?.index).toBe(0);
  expect(await devin.safety.blocked()).toMatchObject([{ id: eve.userId }]);
  expect(await finn.safety.blocked()).toMatchObject([{ id: devin.userId }]);
  const { store } = t.server.app.deps;
  expect(await store.reports.open()).toMatchObject([{ subjectName: "Devin" }]);
  expect(await store.users.find(dev.userId)).toBeUndefined();
  await expect
    .poll(() => t.server.mediaKeys())
    .toHaveLength(filesBefore.length - 1);
});

test("with both in the same strip, Rolls lists it once, and removing my cut blanks both cells", async () => {
  const { strip, ada, ben, dev } = await stripWithNameOnly(t.server);
  await merge(dev, ben);

  const { items } = await ben.strips.rolls();
  expect(items).toHaveLength(1);
  expect(items[0].members.map(({ person }) => person.displayName)).toEqual([
    "Ada",
    "Ben",
    "Cleo",
    "Ben",
  ]);

  await ben.strips.removeCut(strip.id);
  const { print } = await ada.strips.find(strip.id);
  const [red, , blue] = SEAT_COLOURS;
  expect(
    await cellColours(await ada.http.download(print), PRINT, [
      ...SEAT_COLOURS,
      BLANK_CELL,
    ]),
  ).toEqual([red, BLANK_CELL, blue, BLANK_CELL]);
  await ben.accounts.deleteAccount();
  expect(await t.server.app.deps.store.users.find(ben.userId)).toBeUndefined();
});

test("a merge that fails at its last step changes nothing", async () => {
  const { strip, ben, dev } = await stripWithNameOnly(t.server);
  const { db, deps } = t.server.app;
  await sql`create table pins (id text references users (id))`.execute(db);
  await sql`insert into pins values (${dev.userId})`.execute(db);
  const stored = () =>
    Promise.all([
      deps.store.booths.find(strip.id),
      deps.store.strips.find(strip.id),
    ]);
  const before = await stored();

  deps.log.level = "silent";
  await expectRefusal(merge(dev, ben), "internal");

  expect(await stored()).toEqual(before);
  expect(idsOf(await dev.strips.rolls())).toEqual([strip.id]);
});

test("two seats are not made one, and only a name merges, into nothing but an account", async () => {
  const [ada, ben] = [await t.server.phone("Ada"), await t.server.phone("Ben")];
  const { code } = await seat([ada]);
  const cleo = await sitDown(t.server, code, "Cleo");
  const dev = await sitDown(t.server, code, "Dev");

  await expectRefusal(merge(dev, ada), "in_another_booth");
  await expectRefusal(merge(dev, cleo), "unauthorized");
  await expectRefusal(merge(dev, { token: "unknown" }), "unauthorized");
  await merge(ada, ben);

  for (const phone of [ada, cleo, dev]) await phone.accounts.me();
  expect(boothOf(dev).seats).toHaveLength(3);
});
