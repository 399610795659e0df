import { PAGE_SIZE } from "@booth/protocol";
import { expect, test } from "vitest";
import { cachedDevice } from "./cachedDevice";
import { drawPicture, fourPhones, lockCut, seat } from "./factories";
import { useServer } from "./useServer";

const the = useServer();

test("unfinished rolls come a page at a time, newest first, and a removed cut's file goes unasked", async () => {
  const phones = await fourPhones(the.server);
  const picture = await drawPicture("teal", 64, 64);
  const ids = [];
  while (ids.length <= PAGE_SIZE) {
    ids.unshift((await seat(phones)).id);
    for (const phone of phones) await lockCut(phone, picture);
    for (const { booths } of phones) {
      // Someone who leaves before hearing of Strip Lab takes their cut with them.
      await booths.takeCamera();
      await booths.leave();
    }
    the.server.clock.skip(10_000);
  }

  const { cache, watch, media, files } = cachedDevice(phones[0]);
  await cache.open();
  const rolls = watch(cache.queries.unfinishedRolls());
  const listed = () => rolls.items().map(({ id }) => id);
  await rolls.refresh();
  expect(listed()).toEqual(ids.slice(0, PAGE_SIZE));
  await rolls.loadMore();
  expect(listed()).toEqual(ids);
  expect(rolls.state().hasNextPage).toBe(false);

  const { preview } = rolls.items()[0].seats[1].cut;
  await media.uriOf(preview);
  await phones[1].strips.removeCut(ids[0]);
  await expect.poll(() => files.has(preview)).toBe(false);
  expect(rolls.items()[0].seats).toHaveLength(3);
});
