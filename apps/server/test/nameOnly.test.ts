import { randomUUID } from "node:crypto";
import { CODE_REST_MS, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test } from "vitest";
import { signUpsFrom } from "../src/services/account/passwordService";
import { TryLimiter } from "../src/services/runtime/tryLimiter";
import { boothOf, lockCut, seat, shootingBooth } from "./factories";
import { sitDown, stripWithNameOnly } from "./sitDown";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
const DAY_MS = 24 * 60 * 60 * 1000;

const nameOnlyUsers = () =>
  t.server.app.db
    .selectFrom("users")
    .select("displayName")
    .where("kind", "=", "nameOnly")
    .execute();

async function openBooth() {
  const ada = await t.server.phone("Ada");
  return { ada, ...(await seat([ada])), ...t.server.client() };
}

test("an invite says how many are in, or that the booth is full or has ended", async () => {
  const { ada, code, invites } = await openBooth();
  const { booth: full } = await shootingBooth(t.server);
  expect(await invites.status(code.toLowerCase())).toEqual({
    state: "open",
    seatsFilled: 1,
  });
  expect(await invites.status(full.code)).toEqual({
    state: "full",
    seatsFilled: 4,
  });

  await ada.booths.leave();
  expect((await invites.status(code)).state).toBe("ended");
  await t.server.pass(CODE_REST_MS);
  await expectRefusal(invites.status(code), "no_such_code");
});

test("a name gets a seat, and a request sent many times is one person", async () => {
  const { ada, code, invites } = await openBooth();
  const secret = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => invites.sitDown(code, " Ben ", secret)),
  );

  expect(new Set(replies.map(({ account }) => account.id)).size).toBe(1);
  expect(replies[0].account).toMatchObject({
    displayName: "Ben",
    email: null,
    isNameOnly: true,
  });
  await expect.poll(() => boothOf(ada).seats.length).toBe(2);
  expect(await nameOnlyUsers()).toHaveLength(1);

  // Also once the booth is full, for someone whose first answer was lost.
  await sitDown(t.server, code, "Cleo");
  await sitDown(t.server, code, "Dev");
  const again = await invites.sitDown(code, "Ben", secret);
  expect(again.account.id).toBe(replies[0].account.id);
});

test("a refused join leaves no user behind", async () => {
  const { ada, code, invites } = await openBooth();
  const join = (to = code, name = "Ben") =>
    invites.sitDown(to, name, randomUUID());
  await expectRefusal(join("ZZZZZZ"), "no_such_code");
  await expectRefusal(join(code, "B"), "bad_request");

  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(() => join()));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "booth_full",
    "booth_full",
  ]);
  await ada.booths.leave();
  await t.server.pass(WAITING_LIMIT_MS);
  await expectRefusal(join(), "booth_ended");
  expect(await nameOnlyUsers()).toHaveLength(3);
});

test("guessing codes and making users are limited by address", async () => {
  const { code, invites, accounts } = await openBooth();
  const join = (to) => invites.sitDown(to, "Ben", randomUUID());
  const earlier = { ...signUpsFrom("127.0.0.1"), cost: 1998 };
  await new TryLimiter(t.server.app.deps).spend([earlier]);
  await join(code);
  await Promise.allSettled(Array.from({ length: 9 }, () => join(code)));
  expect(await nameOnlyUsers()).toHaveLength(2);
  await expectRefusal(join(code), "too_many_tries");
  await expectRefusal(
    accounts.signUp({ email: "ben@example.test", password: "four friends" }),
    "too_many_tries",
  );

  for (let guesses = 0; guesses < 600; guesses += 50) {
    const pairs = Array.from({ length: 25 }, () => [
      invites.status("ZZZZZZ"),
      join("ZZZZZZ"),
    ]);
    await Promise.all(
      pairs.flat().map((guess) => expectRefusal(guess, "no_such_code")),
    );
  }
  await expectRefusal(invites.status(code), "too_many_tries");
});

test("they are full members of their strip, for as long as they like, and can take themselves out", async () => {
  const { strip, ada, dev } = await stripWithNameOnly(t.server);
  await dev.strips.setVisibility(strip.id, "shown");
  expect((await dev.booths.sameFourAgain(strip.id)).state).toBe("waiting");
  await dev.booths.leave();

  await dev.strips.removeCut(strip.id);
  expect((await ada.strips.find(strip.id)).members[3].person).toBeNull();
  await expectRefusal(dev.strips.find(strip.id), "account_needed");
  await dev.accounts.deleteAccount();
  expect(await nameOnlyUsers()).toEqual([]);
});

test("a day after it was made, a user with no strip and no seat is deleted", async () => {
  const { dev } = await stripWithNameOnly(t.server);
  const { code } = await openBooth();
  const idle = await sitDown(t.server, code, "Idle");
  await idle.booths.leave();

  const friends = [await t.server.phone("Ann"), await t.server.phone("Bo")];
  const lab = await seat(friends);
  const seated = await sitDown(t.server, lab.code, "Seated");
  const out = await sitDown(t.server, lab.code, "Out");
  await expect.poll(() => boothOf(friends[0]).state).toBe("shooting");
  for (const phone of [...friends, seated, out]) await lockCut(phone);
  await out.booths.leave();

  const namesLeftAfter = async (ms) => {
    await t.server.pass(ms);
    await t.server.app.services.nameOnly.removeUnused();
    return (await nameOnlyUsers()).map((user) => user.displayName).sort();
  };
  expect(await namesLeftAfter(DAY_MS - 60_000)).toContain("Idle");
  expect(await namesLeftAfter(60_000)).toEqual(["Dev", "Out", "Seated"]);
  await expectRefusal(idle.accounts.me(), "unauthorized");

  // The session is their only key, so it does not expire as an account's does.
  await t.server.pass(365 * DAY_MS);
  expect((await dev.strips.rolls()).items).toHaveLength(1);
});
