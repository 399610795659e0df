import {
  DEFAULT_FRAME_ID,
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  pathOfPicture,
} from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { cachedDevice } from "./cachedDevice";
import { spokenStrip, storeStrips } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();

const idsOf = (list) => list.items().map(({ id }) => id);
const moments = (count) =>
  Array.from({ length: count }, (_, index) => 1000 + Math.floor(index / 7));

async function launch(phone, storage = undefined) {
  const device = cachedDevice(phone, storage);
  await device.cache.open();
  return device;
}

/** With Rolls and the Archive both opened. */
async function browse(phone, storage = undefined) {
  const device = await launch(phone, storage);
  const rolls = device.watch(device.cache.queries.rolls());
  const archive = device.watch(device.cache.queries.archive());
  await archive.refresh();
  return { ...device, rolls, archive };
}

async function withStrips(count) {
  const ada = await the.server.phone("Ada");
  return { ada, ids: await storeStrips(the.server, ada, moments(count)) };
}

describe("a list", () => {
  test("is true to its last loaded row after a check, and ends where it did", async () => {
    const { ada, ids } = await withStrips(MAX_PAGE_SIZE + 2 * PAGE_SIZE);
    const eve = await the.server.phone("Eve");
    const { archive, files, media } = await browse(eve);
    await archive.loadMore();
    const withdrawn = archive.items()[110];
    await media.uriOf(withdrawn.thumbnail);

    const newest = await storeStrips(the.server, ada, [5000, 5001]);
    await ada.strips.setVisibility(withdrawn.id, "private");
    await ada.accounts.saveProfile({ displayName: "Adele" });
    await archive.refresh();

    expect(idsOf(archive)).toEqual([
      ...newest,
      ...ids.slice(0, 121).filter((id) => id !== withdrawn.id),
    ]);
    expect(JSON.stringify(archive.items())).not.toContain('"Ada"');
    expect(files.has(withdrawn.thumbnail)).toBe(false);
  });

  test("loses a blocked person's rows on every page, and has them back in their places", async () => {
    const { ada, ids } = await withStrips(2 * PAGE_SIZE);
    const zed = await the.server.createUser("Zed");
    const [zeds] = await storeStrips(the.server, zed, [1001]);
    const { archive } = await browse(ada);
    await archive.loadMore();
    const before = idsOf(archive);
    expect(before.indexOf(zeds)).toBeGreaterThan(PAGE_SIZE);

    await ada.safety.block(zed.userId);
    await expect.poll(() => idsOf(archive)).toEqual(ids);
    await ada.safety.unblock(zed.userId);
    await expect.poll(() => idsOf(archive)).toEqual(before);
  });

  test("gets its next page once, however often that is asked for", async () => {
    const { ada, ids } = await withStrips(PAGE_SIZE + MAX_PAGE_SIZE + 5);
    const { rolls } = await browse(ada);
    await Promise.all([rolls.loadMore(), rolls.loadMore()]);
    expect(idsOf(rolls)).toEqual(ids.slice(0, -5));
    await rolls.loadMore();
    expect(idsOf(rolls)).toEqual(ids);
  });

  test("agrees with the other list, and a late answer undoes nothing", async () => {
    const { ada, ids } = await withStrips(3);
    const { rolls, archive } = await browse(ada);
    const slowPage = await ada.strips.rolls();
    await ada.strips.setVisibility(ids[1], "private");
    vi.spyOn(ada.strips, "rolls").mockResolvedValue(slowPage);
    await rolls.refresh();
    ada.strips.seen.emit(slowPage.items[1]);

    await expect.poll(() => idsOf(archive)).toEqual([ids[0], ids[2]]);
    expect(rolls.items()[1].visibility).toBe("private");
  });

  test("keeps a hundred strips from launch to launch, also with the server out of reach", async () => {
    const { ada, ids } = await withStrips(6 * PAGE_SIZE);
    const device = await browse(ada);
    await device.rolls.loadMore();
    await launch(ada, device);

    vi.spyOn(ada.strips, "rolls").mockRejectedValue(new Error("No network"));
    const { rolls } = await browse(ada, device);
    expect(idsOf(rolls)).toEqual(ids.slice(0, 100));
    expect(rolls.state().error).toBeInstanceOf(Error);
  });

  test("of my rolls is stored with its pictures, though I never open it", async () => {
    const { ada, ids } = await withStrips(3);
    const { stored, files } = await launch(ada);
    const rolls = stored.get("private:rolls");
    expect(rolls.map(({ id }) => id)).toEqual(ids);
    await expect
      .poll(() => [...files.keys()])
      .toEqual([
        ...rolls.map(({ thumbnail }) => thumbnail),
        ...rolls.flatMap(({ print, cover }) => [print, cover]),
      ]);
    expect(stored.has("private:archive")).toBe(false);
  });

  test("from before parties and titles opens with its files, and other strips' files go", async () => {
    const { ada, ids } = await withStrips(1);
    const [strip] = (await ada.strips.rolls()).items;
    const stored = { ...strip };
    for (const key of ["party", "title", "poseId"])
      Reflect.deleteProperty(stored, key);
    const { id } = await ada.booths.open("private", DEFAULT_FRAME_ID);
    const kept = [
      strip.cover,
      `/api/booths/${id}/previews/1`,
      "/api/people/1/portraits/1",
    ];
    const others = [
      "/api/strips/1/pictures/1/print",
      "/api/booths/1/previews/1",
    ];
    vi.spyOn(ada.http, "call").mockRejectedValue(new Error("No network"));
    vi.spyOn(ada.http, "download").mockRejectedValue(new Error("No network"));

    const { rolls, files } = await browse(ada, {
      stored: new Map([["private:rolls", [stored]]]),
      files: new Map([...kept, ...others].map((path) => [path, path])),
    });
    expect(idsOf(rolls)).toEqual(ids);
    expect([...files.keys()]).toEqual(kept);
  });

  test("of my rolls loses a strip that the operator takes down", async () => {
    const { ada, ids } = await withStrips(1);
    const { stored, files } = await launch(ada);
    await expect.poll(() => files.size).toBe(3);
    await the.server.app.services.cutRemovals.takeDown(ids[0]);
    await expect.poll(() => stored.get("private:rolls")).toEqual([]);
    expect(files.size).toBe(0);
  });

  test("is neither shown nor stored after signing out, even by an answer that was on its way", async () => {
    const { ada } = await withStrips(PAGE_SIZE + 1);
    const { cache, rolls, stored, watch } = await browse(ada);
    const loading = rolls.loadMore();
    ada.credentials.set(null);
    cache.close();
    stored.clear();
    await loading;
    expect(
      cache.queryClient.getQueriesData({}).filter(([, data]) => data),
    ).toEqual([]);
    expect(stored.size).toBe(0);

    ada.credentials.set(await the.server.createUser("Eve"));
    await cache.open();
    expect(watch(cache.queries.rolls()).items()).toEqual([]);
  });
});

describe("a removed cut", () => {
  async function openStrip(who) {
    const { phones, strip } = await spokenStrip(the.server, "shown");
    const phone = await the.server.phone(who ?? phones[0]);
    const device = await browse(phone);
    const voices = strip.members.map(({ voice }) => voice.path);
    const story = pathOfPicture(strip, "story");
    for (const path of [strip.print, story, strip.thumbnail, ...voices])
      await device.media.uriOf(path);
    return { ...device, phone, phones, strip, voices };
  }

  test("takes its files off a friend's device, and the new pictures come", async () => {
    const { phones, strip, voices, files, media, cache } = await openStrip();
    media.prime(`/api/booths/${strip.id}/cuts/1/preview`, Uint8Array.of(1));
    const stopped = [];
    media.removed.on((isRemoved) => stopped.push(...voices.filter(isRemoved)));

    await phones[2].strips.removeCut(strip.id);
    const { thumbnail, print, cover } = await phones[1].strips.find(strip.id);
    await expect
      .poll(() => [...files.keys()].sort())
      .toEqual(
        [thumbnail, print, cover, voices[0], voices[1], voices[3]].sort(),
      );
    expect(stopped).toEqual([voices[2]]);
    expect(cache.strips.find(strip.id).members[2].person).toBeNull();
  });

  test("reaches a stranger as soon as one of the old files is refused", async () => {
    const { phones, strip, files, media, cache } = await openStrip("Eve");
    await phones[2].strips.removeCut(strip.id);
    await expectRefusal(media.uriOf(strip.cover), "not_found");
    await expect.poll(() => files.has(strip.print)).toBe(false);

    const { cover } = cache.strips.find(strip.id);
    await phones[0].strips.setVisibility(strip.id, "private");
    await expectRefusal(media.uriOf(cover), "no_such_strip");
    await expect.poll(() => cache.strips.find(strip.id)).toBeUndefined();
    expect(files.size).toBe(0);
  });

  test.each([
    ["a friend", undefined],
    ["a stranger", "Eve"],
  ])(
    "leaves the device of %s at its next launch, with no list opened",
    async (_, who) => {
      const { phone, phones, strip, voices, ...device } = await openStrip(who);
      phone.realtime.disconnect();
      await phones[2].strips.removeCut(strip.id);
      expect(device.files.has(voices[2])).toBe(true);

      const { stored, files } = await launch(
        await the.server.phone(phone),
        device,
      );
      await expect
        .poll(() => JSON.stringify([...stored]))
        .not.toContain("Cleo");
      for (const path of [strip.print, strip.thumbnail, voices[2]])
        expect(files.has(path)).toBe(false);
    },
  );

  test("and a block are announced to my other devices", async () => {
    const { phone, phones, strip } = await openStrip();
    const changed = vi.fn();
    phone.realtime.on("strips:changed", changed);
    await phones[0].strips.removeCut(strip.id);
    await phones[0].safety.block(phones[1].userId);
    await phones[0].safety.unblock(phones[1].userId);
    await expect.poll(() => changed.mock.calls.length).toBe(3);
  });
});
