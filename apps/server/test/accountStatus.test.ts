import { BLANK_CELL, PRINT, TEST_STORE } from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { boothOf, drawPicture, SEAT_COLOURS, seat } from "./factories";
import { signIn, signUp } from "./signUp";
import { archivedStrip, cellColours } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();
const RECEIPT = { store: TEST_STORE, packId: "emulsion_50", proof: "paid" };
const WITHOUT_HOST = [BLANK_CELL, ...SEAT_COLOURS.slice(1)];

/** The tables that hold a user's id. A closed booth keeps its host's, which then names nobody. */
async function tablesWith(userId) {
  const { db } = context.server.app;
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const kept = rows.map((row) =>
      row.closedAt ? { ...row, hostId: null } : row,
    );
    if (JSON.stringify(kept).includes(userId)) names.push(name);
  }
  return names;
}

async function printSeenBy(member, stripId) {
  const { print } = await member.strips.find(stripId);
  return cellColours(await member.http.download(print), PRINT, [
    BLANK_CELL,
    ...SEAT_COLOURS,
  ]);
}

describe("deleting an account", () => {
  test("leaves no row or file of the person, and leaves the friends their strip", async () => {
    const { server } = context;
    const { phones, strip } = await archivedStrip(server, "shown");
    const [ada, ben, cleo] = phones;
    await ada.accounts.savePortrait(await drawPicture("red"));
    await ada.emulsion.redeem(RECEIPT);
    await ada.emulsion.buyAddition("heart");
    await ada.safety.block((await server.createUser("Eve")).userId);
    await ben.safety.report({
      subject: { kind: "person", id: ada.userId },
      reason: "spam",
      note: "",
    });
    await seat([ada, cleo]);
    const filesBefore = await server.mediaKeys();

    expect(await ada.accounts.deleteAccount()).toEqual({ isComplete: true });

    expect(await tablesWith(ada.userId)).toEqual([]);
    await expectRefusal(ada.accounts.me(), "unauthorized");
    expect(await printSeenBy(ben, strip.id)).toEqual(WITHOUT_HOST);
    const kept = (await server.mediaKeys()).filter((key) =>
      filesBefore.includes(key),
    );
    // Gone are the portrait, the cut, and the cover, print and thumbnail that showed it.
    expect(filesBefore.length - kept.length).toBe(5);
    await expect.poll(() => cleo.tracker.booth).toBeNull();
    await expectRefusal(ben.emulsion.redeem(RECEIPT), "receipt_refused");
  });

  test("is complete though the person's strip has lost its files", async () => {
    const { phones, strip } = await archivedStrip(context.server);
    const { store, media } = context.server.app.deps;
    const { keys } = await store.strips.find(strip.id);
    await media.remove(keys.print);

    expect(await phones[0].accounts.deleteAccount()).toEqual({
      isComplete: true,
    });
    expect(await printSeenBy(phones[1], strip.id)).toEqual(WITHOUT_HOST);
  });

  test("when cut short, has closed the account already and is finished later", async () => {
    const { server } = context;
    const { phones, strip } = await archivedStrip(server);
    const [ada, ben] = phones;
    const email = "ada@example.com";
    await server.app.deps.store.users.update(ada.userId, { email });
    server.app.deps.log.level = "silent";
    const put = vi
      .spyOn(server.app.deps.media, "put")
      .mockRejectedValue(new Error("The disk is full."));

    expect(await ada.accounts.deleteAccount()).toEqual({ isComplete: false });
    await expectRefusal(ada.accounts.me(), "unauthorized");
    expect(await tablesWith(ada.userId)).toContain("stripMembers");
    const newcomer = await signUp(server, email);
    expect((await newcomer.strips.rolls()).items).toEqual([]);

    put.mockRestore();
    await server.restart();
    const { accountStatus } = server.app.services;
    await Promise.all([
      accountStatus.finishDeletions(),
      accountStatus.finishDeletions(),
    ]);

    await expect.poll(() => ben.realtime.isConnected).toBe(true);
    expect(await printSeenBy(ben, strip.id)).toEqual(WITHOUT_HOST);
    expect(await tablesWith(ada.userId)).toEqual([]);
  });
});

test("the operator suspends a person, lets them back in, and deletes them", async () => {
  const { server } = context;
  const email = "ann@example.com";
  const ann = await server.phone(await signUp(server, email));
  const ben = await server.phone("Ben");
  await seat([ben, ann]);

  expect(await server.operate("suspend", " ANN@example.com")).toBe(
    `Suspended ${ann.userId} (Ann).`,
  );
  await expectRefusal(ann.accounts.me(), "unauthorized");
  await expectRefusal(signIn(server, email), "suspended");
  await expectRefusal(signIn(server, email, "a guess"), "wrong_password");
  await expect(server.operate("reset-password", email)).rejects.toThrow(
    "suspended",
  );
  await expect
    .poll(() => [ann.realtime.isConnected, boothOf(ben).seats.length])
    .toEqual([false, 1]);

  await server.operate("unsuspend", ann.userId);
  expect((await signIn(server, email)).account.id).toBe(ann.userId);

  await server.operate("delete-account", email);
  await expectRefusal(signIn(server, email), "wrong_password");
});
