import { expect, onTestFinished, test } from "vitest";
import { ScreenFeed } from "../../mobile/src/services/party/screenFeed";
import { boothOf, lockCut, NAMES } from "./factories";
import {
  arrive,
  downloadAll,
  finishRoll,
  hostParty,
  screenSecretOf,
} from "./partyFactories";
import { confirmStrip } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

async function partyWithStrip(form) {
  const party = await hostParty(t.server, form);
  const four = await arrive(t.server, party.code, NAMES);
  return { ...party, four, strip: await finishRoll(four) };
}

async function openScreen(organiser, partyId) {
  const feed = new ScreenFeed(
    t.server.url,
    await screenSecretOf(organiser, partyId),
  );
  onTestFinished(feed.start());
  await expect.poll(() => feed.state.status).toBe("live");
  return feed;
}

test("a member's Keep Private takes a strip off the wall, the screen and the download at once", async () => {
  const { organiser, partyId, four, strip } = await partyWithStrip();
  const feed = await openScreen(organiser, partyId);
  const [{ print }] = feed.state.screen.strips;
  expect((await feed.download(print)).length).toBe(
    (await organiser.http.download(strip.print)).length,
  );
  const told = new Promise((resolve) =>
    organiser.realtime.on("party:changed", resolve),
  );

  await four[2].strips.setVisibility(strip.id, "private");
  await told;
  expect((await organiser.parties.wall(partyId)).items).toEqual([]);
  expect((await downloadAll(organiser, partyId)).files.size).toBe(0);
  await expectRefusal(organiser.http.download(strip.print), "no_such_strip");
  await expectRefusal(feed.download(print), "no_such_strip");
  await expect.poll(() => feed.state.screen.strips).toEqual([]);

  await four[0].strips.setVisibility(strip.id, "shown");
  expect((await organiser.parties.wall(partyId)).items).toHaveLength(1);
  expect((await organiser.strips.archive()).items).toEqual([]);
  await expect(
    t.server.app.db.updateTable("strips").set({ shownAt: 1 }).execute(),
  ).rejects.toThrow(/check/i);
});

test("a removed cut leaves the screen and the download", async () => {
  const { organiser, partyId, four, strip } = await partyWithStrip();
  const feed = await openScreen(organiser, partyId);
  const [{ print }] = feed.state.screen.strips;
  await four[3].strips.removeCut(strip.id);
  await expectRefusal(feed.download(print), "not_found");
  const redrawn = await organiser.http.download(
    (await organiser.strips.find(strip.id)).cover,
  );
  const [zipped] = (await downloadAll(organiser, partyId)).files.values();
  expect(zipped.equals(redrawn)).toBe(true);
});

test("a strip that is made private while a download runs is left out of it", async () => {
  const { organiser, partyId, code } = await partyWithStrip();
  const later = await arrive(t.server, code, NAMES);
  const { id } = await finishRoll(later);
  const { media } = t.server.app.deps;
  const get = media.get.bind(media);
  media.get = (key) =>
    later[0].strips.setVisibility(id, "private").then(() => get(key));
  expect((await downloadAll(organiser, partyId)).files.size).toBe(2);
});

test("the organiser hides a strip for good, also across a block, and its members keep it", async () => {
  const {
    organiser,
    partyId,
    four: [ada],
    strip,
  } = await partyWithStrip();
  await ada.safety.block(organiser.userId);
  expect((await organiser.parties.wall(partyId)).items).toHaveLength(1);
  await organiser.parties.hide(partyId, strip.id);
  await organiser.parties.hide(partyId, strip.id);
  await expectRefusal(
    ada.strips.setVisibility(strip.id, "shown"),
    "strip_hidden",
  );
  expect((await organiser.parties.wall(partyId)).items).toEqual([]);
  expect(await ada.strips.find(strip.id)).toMatchObject({
    visibility: "private",
    party: { keptOff: "hidden" },
  });
});

test("another party's organiser and screen get nothing of this one", async () => {
  const { organiser, partyId, strip } = await partyWithStrip();
  const [{ print }] = (await openScreen(organiser, partyId)).state.screen
    .strips;
  const other = await hostParty(t.server);
  const feed = await openScreen(other.organiser, other.partyId);
  expect(feed.state.screen.strips).toEqual([]);
  await expectRefusal(feed.download(print), "no_such_strip");
  await expectRefusal(other.organiser.strips.find(strip.id), "no_such_strip");
  await expectRefusal(
    other.organiser.parties.hide(other.partyId, strip.id),
    "no_such_strip",
  );
});

test("a screen counts the free seats, outlasts a restart, and stops when it is revoked", async () => {
  const { organiser, partyId, code } = await hostParty(t.server);
  const feed = await openScreen(organiser, partyId);
  await t.server.restart();
  await arrive(t.server, code, ["Ada"]);
  await expect
    .poll(() => feed.state, { timeout: 10_000 })
    .toMatchObject({ status: "live", screen: { code, seatsFree: 3 } });
  await organiser.parties.revokeScreens(partyId);
  await expect
    .poll(() => feed.state)
    .toEqual({ status: "revoked", screen: null });
});

test("a title stays text in the download, whose files are named by time and whose link expires", async () => {
  const title = "../<b>30</b> Zoë";
  const { organiser, partyId, strip } = await partyWithStrip({ title });
  expect(strip.title).toBe(title);
  const { headers, files } = await downloadAll(organiser, partyId);
  expect(headers.get("content-disposition")).toBe(
    `attachment; filename="party.zip"; filename*=UTF-8''b-30-b-Zo%C3%AB.zip`,
  );
  const time = new Date(strip.archivedAt)
    .toLocaleString("sv-SE")
    .replace(" ", "_")
    .replaceAll(":", "-");
  expect([...files.keys()]).toEqual([
    `${time}_0001_cover.jpg`,
    `${time}_0001_print.jpg`,
  ]);

  const link = await organiser.parties.downloadLink(partyId);
  t.server.clock.skip(2 * 60_000);
  expect((await fetch(link)).status).toBe(410);
});

test.each([
  ["party", ({ organiser, partyId }) => organiser.parties.remove(partyId)],
  ["organiser", ({ organiser }) => organiser.accounts.deleteAccount()],
])(
  "deleting the %s leaves each strip and roll with its members, private for good",
  async (_, remove) => {
    const party = await partyWithStrip();
    const unfinished = await arrive(t.server, party.code, NAMES);
    for (const phone of unfinished) await lockCut(phone);
    await remove(party);

    const [host] = unfinished;
    await expect.poll(() => boothOf(host).visibilityDraft).toBe("private");
    await expectRefusal(host.booths.choose("shown"), "party_deleted");
    await confirmStrip(host);
    for (const member of [party.four[0], host]) {
      const [strip] = (await member.strips.rolls()).items;
      expect(strip).toMatchObject({
        visibility: "private",
        party: { keptOff: "deleted" },
      });
      await expectRefusal(
        member.strips.setVisibility(strip.id, "shown"),
        "party_deleted",
      );
    }
    expect((await host.invites.status(party.code)).state).toBe("ended");
  },
);
