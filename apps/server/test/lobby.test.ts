import { AWAY_LIMIT_MS, boothApi, PAGE_SIZE } from "@booth/protocol";
import { expect, test } from "vitest";
import { fourPhones, seat } from "./factories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

async function watcher() {
  const phone = await t.server.phone("Watcher");
  const pages = [];
  phone.realtime.on("lobby:update", (page) => pages.push(page));
  pages.push(await phone.realtime.request("lobby:watch", {}));
  const listed = () =>
    pages
      .at(-1)
      .items.map(
        ({ host, seatsFilled }) => `${host.displayName} ${seatsFilled}/4`,
      );
  return { phone, pages, listed };
}

async function openBooths(count) {
  const hosts = await Promise.all(
    Array.from({ length: count }, (_, n) => t.server.phone(`Host ${n}`)),
  );
  return Promise.all(hosts.map((host) => seat([host], "lobby")));
}

test("follows a Lobby booth until it fills, and never holds a private booth or a code", async () => {
  const { pages, listed } = await watcher();
  const [ada, ben, cleo, dev] = await fourPhones(t.server);
  const hidden = await seat([await t.server.phone("Eve")], "private");
  const { id: boothId, code } = await seat([ada], "lobby");
  await expect.poll(listed).toEqual(["Ada 1/4"]);
  await ben.booths.join({ boothId });
  await expect.poll(listed).toEqual(["Ada 2/4"]);
  await Promise.all([cleo, dev].map((guest) => guest.booths.join({ boothId })));
  await expect.poll(listed).toEqual([]);
  await dev.booths.leave();
  await expect.poll(listed).toEqual(["Ada 3/4"]);

  for (const secret of [hidden.id, hidden.code, "Eve", code]) {
    expect(JSON.stringify(pages)).not.toContain(secret);
  }
});

test("leaves out a booth while its host is long away", async () => {
  const { listed } = await watcher();
  const [ada, ben] = await fourPhones(t.server);
  await seat([ada, ben], "lobby");
  await expect.poll(listed).toEqual(["Ada 2/4"]);
  ada.realtime.disconnect();
  await expect.poll(() => ben.tracker.booth.seats[0].awaySince).not.toBeNull();
  await t.server.pass(AWAY_LIMIT_MS);
  await expect.poll(listed).toEqual([]);
  ada.realtime.connect();
  await expect.poll(listed).toEqual(["Ada 2/4"]);
});

test("gathers updates into single pages, and pages the rest without a repeat", async () => {
  const { phone, pages } = await watcher();
  const startedAt = performance.now();
  const booths = await openBooths(2 * PAGE_SIZE + 5);
  await expect.poll(() => pages.at(-1).nextCursor).not.toBeNull();
  expect(pages.length).toBeLessThanOrEqual(
    3 + (performance.now() - startedAt) / 500,
  );
  expect(Math.max(...pages.map(({ items }) => items.length))).toBe(PAGE_SIZE);

  const ids = [];
  let cursor;
  do {
    const page = await phone.http.call(boothApi.lobby, { query: { cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await openBooths(1);
  } while (cursor);
  expect(ids.toSorted()).toEqual(booths.map(({ id }) => id).toSorted());
  await expectRefusal(
    phone.http.call(boothApi.lobby, { query: { cursor: "nonsense" } }),
    "bad_request",
  );
});

test("sends nothing to someone who has stopped watching", async () => {
  const [stopped, watching] = [await watcher(), await watcher()];
  await stopped.phone.realtime.request("lobby:unwatch", {});
  await openBooths(1);
  await expect.poll(watching.listed).toHaveLength(1);
  expect(stopped.listed()).toEqual([]);
});

test("lists no booth that would refuse its reader, and all of them to anyone else", async () => {
  const [ada, ben, cleo, dev] = await fourPhones(t.server);
  const [eve, other] = [await watcher(), await watcher()];
  const expectEveToSee = async (count) => {
    await expect.poll(eve.listed).toHaveLength(count);
    const { http, realtime } = eve.phone;
    const fetched = await http.call(boothApi.lobby, { query: {} });
    expect(fetched.items).toHaveLength(count);
    expect(await realtime.request("lobby:watch", {})).toEqual(fetched);
  };
  await seat([ada, ben], "lobby");
  await seat([cleo], "lobby");
  const { id: boothId } = await seat([dev], "lobby");
  await expectEveToSee(3);

  await ben.safety.block(eve.phone.userId);
  await expectEveToSee(2);
  await eve.phone.safety.block(cleo.userId);
  await expectEveToSee(1);
  await eve.phone.booths.join({ boothId });
  await dev.booths.removeGuest(eve.phone.userId);
  await expectEveToSee(0);
  expect(other.listed()).toHaveLength(3);

  await ben.booths.leave();
  await expectEveToSee(1);
});
