import { MAX_PAGE_SIZE, PAGE_SIZE } from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { MediaService } from "../../mobile/src/services/strips/mediaService";
import { StripLibrary } from "../../mobile/src/services/strips/stripLibrary";
import { spokenStrip, storeStrips } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();

const idsOf = ({ state }) => state.items.map(({ id }) => id);
const moments = (count) =>
  Array.from({ length: count }, (_, index) => 1000 + Math.floor(index / 7));

/** The app's library on a device whose storage is two maps. */
function launch(phone, { files = new Map(), lists = new Map() } = {}) {
  const media = new MediaService(phone.http, {
    peek: (path) => files.get(path),
    read: async (path) => files.get(path),
    write: (path) => files.set(path, path) && path,
    remove: (isUnwanted) =>
      [...files.keys()].filter(isUnwanted).map((path) => files.delete(path)),
    clear: async () => files.clear(),
  });
  const library = new StripLibrary(phone, media, {
    read: async (list) => lists.get(list) ?? null,
    write: async (list, strips) => void lists.set(list, strips),
  });
  const { rolls, archive } = library;
  return { library, rolls, archive, media, files, lists };
}

async function loadPages(feed, pages) {
  await feed.refresh();
  for (let page = 1; page < pages; page += 1) await feed.loadMore();
}

async function withStrips(count) {
  const ada = await the.server.phone("Ada");
  return { ada, ids: await storeStrips(the.server, ada, moments(count)) };
}

describe("a list", () => {
  test("is true to its last loaded row after a check, and ends where it did", async () => {
    const { ada, ids } = await withStrips(MAX_PAGE_SIZE + 2 * PAGE_SIZE);
    const eve = await the.server.phone("Eve");
    const { archive, files } = launch(eve);
    await loadPages(archive, 6);
    const withdrawn = archive.state.items[110];
    await expect.poll(() => files.has(withdrawn.thumbnail)).toBe(true);

    const newest = await storeStrips(the.server, ada, [5000, 5001]);
    await ada.strips.setVisibility(withdrawn.id, "private");
    await ada.accounts.saveProfile({ displayName: "Adele" });
    const checking = archive.check();
    expect(archive.state.checking).toBe(true);
    await checking;

    expect(archive.state.checking).toBe(false);
    expect(idsOf(archive)).toEqual([
      ...newest,
      ...ids.slice(0, 121).filter((id) => id !== withdrawn.id),
    ]);
    expect(JSON.stringify(archive.state.items)).not.toContain('"Ada"');
    expect(files.has(withdrawn.thumbnail)).toBe(false);
  });

  test("loses a blocked person's rows on every page, and has them back in their places", async () => {
    const { ada, ids } = await withStrips(2 * PAGE_SIZE);
    const zed = await the.server.createUser("Zed");
    const [zeds] = await storeStrips(the.server, zed, [1001]);
    const { archive } = launch(ada);
    await loadPages(archive, 3);
    const before = idsOf(archive);
    expect(before.indexOf(zeds)).toBeGreaterThan(PAGE_SIZE);

    await ada.safety.block(zed.userId);
    await archive.refresh();
    expect(idsOf(archive)).toEqual(ids);
    await ada.safety.unblock(zed.userId);
    await archive.refresh();
    await archive.loadMore();
    expect(idsOf(archive)).toEqual(before);
  });

  test("gets its next page once, whether that is asked for before or during a refresh", async () => {
    const { ada, ids } = await withStrips(2 * PAGE_SIZE + 5);
    const { rolls } = launch(ada);
    await rolls.refresh();
    await Promise.all([rolls.loadMore(), rolls.loadMore(), rolls.refresh()]);
    expect(idsOf(rolls)).toEqual(ids.slice(0, 2 * PAGE_SIZE));
    await Promise.all([rolls.refresh(), rolls.loadMore()]);
    expect(idsOf(rolls)).toEqual(ids);
  });

  test("agrees with the other list, and a late answer undoes nothing", async () => {
    const { ada, ids } = await withStrips(3);
    const { rolls, archive } = launch(ada);
    await Promise.all([rolls.refresh(), archive.refresh()]);
    const slowPage = await ada.strips.rolls();
    await ada.strips.setVisibility(ids[1], "private");
    vi.spyOn(ada.strips, "rolls").mockResolvedValue(slowPage);
    await rolls.refresh();
    ada.strips.seen.emit(slowPage.items[1]);

    expect(idsOf(archive)).toEqual([ids[0], ids[2]]);
    expect(rolls.state.items[1].visibility).toBe("private");
  });

  test("keeps a hundred strips from launch to launch, also with the server out of reach", async () => {
    const { ada, ids } = await withStrips(6 * PAGE_SIZE);
    const device = launch(ada);
    await loadPages(device.rolls, 6);
    await launch(ada, device).rolls.check();

    vi.spyOn(ada.strips, "rolls").mockRejectedValue(new Error("No network"));
    const { rolls } = launch(ada, device);
    await rolls.check();
    expect(idsOf(rolls)).toEqual(ids.slice(0, 100));
    expect(rolls.state).toMatchObject({
      checking: false,
      error: expect.any(Error),
    });
  });

  test("neither shows nor caches an answer that comes after signing out", async () => {
    const { ada } = await withStrips(PAGE_SIZE + 1);
    const { library, rolls, lists } = launch(ada);
    await rolls.refresh();
    const loading = rolls.loadMore();
    ada.credentials.set(null);
    library.reset();
    lists.clear();
    await loading;
    expect(rolls.state).toMatchObject({ items: [], error: null });
    expect(lists.size).toBe(0);
  });
});

describe("a removed cut", () => {
  async function openStrip(who) {
    const { phones, strip } = await spokenStrip(the.server, "shown");
    const phone = await the.server.phone(who ?? phones[0]);
    const device = launch(phone);
    await Promise.all([device.rolls.refresh(), device.archive.refresh()]);
    const voices = strip.members.map(({ voice }) => voice.path);
    for (const path of [strip.print, strip.thumbnail, ...voices])
      await device.media.uriOf(path);
    return { ...device, phone, phones, strip, voices };
  }

  test("takes its files off a friend's device, and the new thumbnail comes", async () => {
    const { phones, strip, voices, files, media, library } = await openStrip();
    media.prime(`/api/booths/${strip.id}/cuts/1/preview`, Uint8Array.of(1));
    const stopped = [];
    media.removed.on((isRemoved) => stopped.push(...voices.filter(isRemoved)));

    await phones[2].strips.removeCut(strip.id);
    const { thumbnail } = await phones[1].strips.find(strip.id);
    await expect
      .poll(() => [...files.keys()].sort())
      .toEqual([thumbnail, voices[0], voices[1], voices[3]].sort());
    expect(stopped).toEqual([voices[2]]);
    expect(library.find(strip.id).members[2].person).toBeNull();
  });

  test("reaches a stranger as soon as one of the old files is refused", async () => {
    const { phones, strip, files, media, library } = await openStrip("Eve");
    await phones[2].strips.removeCut(strip.id);
    await expectRefusal(media.uriOf(strip.cover), "not_found");
    await expect.poll(() => files.has(strip.print)).toBe(false);

    const { cover } = library.find(strip.id);
    await phones[0].strips.setVisibility(strip.id, "private");
    await expectRefusal(media.uriOf(cover), "no_such_strip");
    await expect.poll(() => library.find(strip.id)).toBeNull();
    expect(files.size).toBe(0);
  });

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
