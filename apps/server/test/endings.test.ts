import { AWAY_LIMIT_MS, CODE_REST_MS, WAITING_LIMIT_MS } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { boothOf, fourPhones, seat, shootingBooth } from "./factories";
import { reconnect } from "./harness";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

/** Dev was away for too long, and is back. */
async function devLostTheSeat() {
  const { phones, booth } = await shootingBooth(t.server);
  const [ada, , , dev] = phones;
  dev.realtime.disconnect();
  await expect.poll(() => boothOf(ada).seats[3].awaySince).not.toBeNull();
  await t.server.pass(AWAY_LIMIT_MS + 1000);
  await reconnect(dev);
  return { ada, dev, booth };
}

test("someone whose seat was freed can rejoin with no code, while a seat is free", async () => {
  const { dev, booth } = await devLostTheSeat();
  const eve = await t.server.phone("Eve");
  const to = { boothId: booth.id };
  expect(await dev.booths.wayBack(booth.id)).toBe("rejoin");
  expect(await eve.booths.wayBack(booth.id)).toBeNull();
  await expectRefusal(eve.booths.join(to), "no_such_booth");

  await eve.booths.join({ code: booth.code });
  expect(await dev.booths.wayBack(booth.id)).toBeNull();
  await expectRefusal(dev.booths.join(to), "booth_full");
  await eve.booths.leave();
  await dev.booths.join(to);
  expect((await dev.booths.join(to)).state).toBe("shooting");
});

test.each(["removed", "blocked"])(
  "someone who is %s has no way back",
  async (how) => {
    const { ada, dev, booth } = await devLostTheSeat();
    await (how === "removed"
      ? ada.booths.removeGuest(dev.userId)
      : ada.safety.block(dev.userId));
    expect(await dev.booths.wayBack(booth.id)).toBeNull();
    await expect(dev.booths.join({ boothId: booth.id })).rejects.toThrow();
  },
);

test("the host opens a booth that ran out of time again, and the others are offered their seats", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const expired = await seat([ada, ben, cleo], "lobby");
  const offered = vi.fn();
  for (const guest of [ben, cleo]) guest.booths.offered.on(offered);
  cleo.realtime.disconnect();
  await expectRefusal(ada.booths.reopen(expired.id), "not_found");
  await t.server.pass(WAITING_LIMIT_MS);

  expect(await ben.booths.wayBack(expired.id)).toBeNull();
  await expectRefusal(ben.booths.reopen(expired.id), "not_found");
  expect(await ada.booths.wayBack(expired.id)).toBe("reopen");
  const { id, code, kind } = await ada.booths.reopen(expired.id);
  expect(kind).toBe("lobby");
  expect((await ada.booths.reopen(expired.id)).id).toBe(id);

  await reconnect(cleo);
  const offer = [{ boothId: id, code, isReopened: true }];
  await expect.poll(() => offered.mock.calls).toMatchObject([offer, offer]);

  const { booth: renewed } = await ada.realtime.request("booth:newCode", {
    boothId: id,
    oldCode: code,
  });
  await expect.poll(() => offered.mock.lastCall[0].code).toBe(renewed.code);
});

test("a new code is never told to a removed guest, and the old one rests", async () => {
  const [ada, ben, cleo, dev] = await fourPhones(t.server);
  const { id: boothId, code: oldCode } = await seat([ada, ben, cleo]);
  const heard = [];
  for (const event of ["seat:left", "booth:changed", "seat:joined"])
    ben.realtime.on(event, ({ booth }) => heard.push(booth.code));

  const { code } = await ada.booths.removeGuest(ben.userId);
  expect(code).not.toBe(oldCode);
  const repeat = await ada.realtime.request("booth:newCode", {
    boothId,
    oldCode,
  });
  expect(repeat.booth.code).toBe(code);
  await expect.poll(() => boothOf(cleo).code).toBe(code);

  await expectRefusal(dev.booths.join({ code: oldCode }), "booth_ended");
  expect((await dev.booths.join({ code })).id).toBe(boothId);
  await ben.realtime.probe();
  expect([...new Set(heard)]).toEqual([oldCode]);

  await t.server.pass(CODE_REST_MS + 1000);
  await expectRefusal(ben.booths.join({ code: oldCode }), "no_such_code");
});
