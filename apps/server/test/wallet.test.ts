import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { ADDITIONS, TEST_STORE, walletApi } from "@booth/protocol";
import { describe, expect, onTestFinished, test } from "vitest";
import { boothOf, labBooth } from "./factories";
import { TestServer } from "./harness";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();
const FREE = ["paper", "darkroom"];

const receiptFor = (packId) => ({
  store: TEST_STORE,
  packId,
  proof: randomUUID(),
});
const deltasOf = async ({ userId }, server = context.server) => {
  const rows = await server.app.db
    .selectFrom("walletTxs")
    .select("delta")
    .where("userId", "=", userId)
    .orderBy("delta", "desc")
    .execute();
  return rows.map(({ delta }) => delta);
};
const fifty = (attempt) =>
  Promise.allSettled(Array.from({ length: 50 }, (_, index) => attempt(index)));

describe("additions", () => {
  test("a balance that is too low buys nothing", async () => {
    const ada = await context.server.phone("Ada");
    await ada.emulsion.redeem(receiptFor("emulsion_50"));

    await expect(ada.emulsion.buyAddition("film")).rejects.toThrow(
      "Not enough Emulsion",
    );
    await expectRefusal(ada.emulsion.buyAddition("unicorn"), "not_found");
    expect(await ada.emulsion.wallet()).toMatchObject({
      emulsion: 50,
      ownedIds: FREE,
    });
    expect(await deltasOf(ada)).toEqual([50]);
  });

  test("a bought frame can be used, and the last drop can be spent", async () => {
    const ada = await context.server.phone("Ada");
    await expectRefusal(ada.booths.open("private", "confetti"), "not_owned");
    await ada.emulsion.redeem(receiptFor("emulsion_120"));

    expect(await ada.emulsion.buyAddition("confetti")).toMatchObject({
      emulsion: 0,
      ownedIds: [...FREE, "confetti"],
    });
    expect(await ada.booths.open("private", "confetti")).toMatchObject({
      frameStyleId: "confetti",
    });
  });

  test("of fifty purchases at once against a balance that covers one, one succeeds", async () => {
    const ada = await context.server.phone("Ada");
    await ada.emulsion.redeem(receiptFor("emulsion_120"));
    const frames = ["film", "sorbet", "confetti"];

    const results = await fifty((index) =>
      ada.emulsion.buyAddition(frames[index % 3]),
    );

    const wallet = await ada.emulsion.wallet();
    const bought = ADDITIONS.filter(
      ({ id }) => wallet.ownedIds.includes(id) && !FREE.includes(id),
    );
    expect(bought).toHaveLength(1);
    expect(await deltasOf(ada)).toEqual([120, -bought[0].priceEmulsion]);
    expect(wallet.emulsion).toBe(120 - bought[0].priceEmulsion);
    // Repeats of the winning purchase get its result, and all the others are refused.
    results.forEach((result, index) => {
      expect(result).toMatchObject(
        frames[index % 3] === bought[0].id
          ? { value: wallet }
          : { reason: { code: "not_enough_emulsion" } },
      );
    });
  });

  test("the database itself refuses a negative balance", async () => {
    const { userId } = await context.server.createUser("Ada");
    await expect(
      context.server.app.deps.store.users.update(userId, { emulsion: -1 }),
    ).rejects.toThrow(/check constraint/i);
  });
});

describe("receipts", () => {
  test("one sent fifty times at once is credited once", async () => {
    const ada = await context.server.phone("Ada");
    const receipt = receiptFor("emulsion_300");

    const results = await fifty(() => ada.emulsion.redeem(receipt));

    expect(results.map(({ value }) => value?.emulsion)).toEqual(
      Array(50).fill(300),
    );
    expect(await deltasOf(ada)).toEqual([300]);
  });

  test("two people who send the same one are credited once between them", async () => {
    const phones = [
      await context.server.phone("Ada"),
      await context.server.phone("Ben"),
    ];
    const receipt = receiptFor("emulsion_50");

    const results = await Promise.allSettled(
      phones.map(({ emulsion }) => emulsion.redeem(receipt)),
    );

    expect(
      results.map(({ value, reason }) => value?.emulsion ?? reason.code).sort(),
    ).toEqual([50, "receipt_refused"]);
  });

  test("a store's verifier decides whether, and for which pack, there is credit", async () => {
    const ada = await context.server.phone("Ada");
    let answer = () =>
      Promise.reject(new Error("The store is down, as this test intends."));
    context.server.app.deps.log.level = "silent";
    context.server.app.deps.verifiers.push({
      store: "shop",
      verify: () => answer(),
    });
    const receipt = { ...receiptFor("emulsion_800"), store: "shop" };

    await expect(ada.emulsion.redeem(receipt)).rejects.toMatchObject({
      isRetryable: true,
    });
    answer = () => Promise.resolve(null);
    await expectRefusal(ada.emulsion.redeem(receipt), "receipt_refused");
    answer = () => Promise.resolve({ id: "payment", packId: "emulsion_50" });
    await ada.emulsion.redeem(receipt);
    await ada.emulsion.redeem({ ...receipt, proof: "another copy" });
    await expectRefusal(
      ada.emulsion.redeem(receiptFor("emulsion_50")),
      "packs_unavailable",
    );

    expect(await deltasOf(ada)).toEqual([50]);
  });

  test.each([
    { PUBLIC_URL: "https://booth.example.org" },
    { TRUST_PROXY: "loopback" },
  ])("fake ones are refused by a server with %o", async (env) => {
    const server = await TestServer.start({ env });
    onTestFinished(() => server.stop());
    const ada = await server.phone("Ada");

    expect((await ada.emulsion.wallet()).stores).toEqual([]);
    await expectRefusal(
      ada.emulsion.redeem(receiptFor("emulsion_50")),
      "packs_unavailable",
    );
    expect(await deltasOf(ada, server)).toEqual([]);
  });

  test.each([
    { "x-forwarded-for": "127.0.0.1" },
    { "x-forwarded-proto": "https" },
    { forwarded: "for=192.0.2.1" },
    { host: "booth.example.org" },
  ])("fake ones are refused through a proxy that sends %o", async (headers) => {
    const { token } = await context.server.createUser("Ada");
    const response = await new Promise((resolve) => {
      request(
        context.server.url + walletApi.redeemReceipt.path,
        {
          method: "POST",
          headers: {
            ...headers,
            authorization: `Bearer ${token}`,
            "content-type": "application/json",
          },
        },
        resolve,
      ).end(JSON.stringify(receiptFor("emulsion_50")));
    });
    expect(await json(response)).toMatchObject({ code: "packs_unavailable" });
  });
});

test("a purchase is announced to the buyer's other device, and a repeat is not", async () => {
  const ada = await context.server.phone("Ada");
  const tablet = await context.server.phone(ada);
  let changes = 0;
  tablet.realtime.on("wallet:changed", () => (changes += 1));
  await ada.emulsion.redeem(receiptFor("emulsion_120"));
  await ada.emulsion.buyAddition("paper");
  await ada.emulsion.buyAddition("film");
  await tablet.realtime.probe();
  expect(changes).toBe(2);
});

test("where no store is plugged in, every addition can be used and nothing is charged", async () => {
  const { deps } = context.server.app;
  const ada = await context.server.phone("Ada");
  const openInFilm = () => ada.booths.open("private", "film");
  await expectRefusal(openInFilm(), "not_owned");

  deps.settings.isLocalRun = false;
  expect(await ada.emulsion.buyAddition("film")).toEqual({
    emulsion: 0,
    ownedIds: ADDITIONS.map(({ id }) => id),
    stores: [],
  });
  expect(await openInFilm()).toMatchObject({ frameStyleId: "film" });
  const { phones } = await labBooth(context.server);
  const stickers = boothOf(phones[0]).stickers.map(() => "star");
  expect(await phones[0].booths.decorate(stickers)).toMatchObject({ stickers });
  expect(await deltasOf(ada)).toEqual([]);

  deps.verifiers.push({ store: "shop", verify: async () => null });
  expect((await ada.emulsion.wallet()).ownedIds).toEqual(FREE);
});
