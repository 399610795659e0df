import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { boothOf } from "../factories";
import {
  arrive,
  downloadAll,
  finishRoll,
  hostParty,
  KNOWS,
} from "../partyFactories";
import { placeForTest, startServer } from "../useServer";

async function startTwo() {
  const env = await placeForTest();
  return Promise.all([startServer({ env }), startServer({ env })]);
}

test("nine guests on two instances make three strips, which are all in the download", async () => {
  const servers = await startTwo();
  const { organiser, partyId, code } = await hostParty(servers[0]);
  const arrivals = Array.from({ length: 9 }, (_, n) =>
    arrive(servers[n % 2], code, [`Guest ${n}`]),
  );
  const guests = (await Promise.all(arrivals)).flat();
  const [[ninth], ...fours] = guests
    .filter((guest) => boothOf(guest).hostId === guest.userId)
    .map((host) => [
      host,
      ...guests.filter(
        (guest) => guest !== host && boothOf(guest).id === boothOf(host).id,
      ),
    ])
    .sort((a, b) => a.length - b.length);
  expect(fours.map(({ length }) => length)).toEqual([4, 4]);
  for (const four of fours) await finishRoll(four);

  const helpers = fours[0].slice(1);
  await Promise.all(helpers.map(({ booths }) => booths.join({ partyId })));
  await finishRoll([ninth, ...helpers]);
  expect((await downloadAll(organiser, partyId)).files.size).toBe(6);
});

test("sixty who press at once on two instances fill exactly fifteen booths", async () => {
  const servers = await startTwo();
  const { code } = await hostParty(servers[0]);
  const replies = await Promise.all(
    Array.from({ length: 60 }, (_, n) =>
      servers[n % 2].client().invites.sitDown(code, "Sam", randomUUID(), KNOWS),
    ),
  );
  expect(new Set(replies.map(({ booth }) => booth.id)).size).toBe(15);
});

test("a guest on another instance follows when their host leaves", async () => {
  const [one, other] = await startTwo();
  const { code } = await hostParty(one);
  const [ada] = await arrive(one, code, ["Ada"]);
  const [ben] = await arrive(other, code, ["Ben"]);
  await ada.booths.leave();
  await expect
    .poll(() => ben.tracker.booth)
    .toMatchObject({ hostId: ben.userId, seats: [{ awaySince: null }] });
});
