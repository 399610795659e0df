import { randomUUID } from "node:crypto";
import { PAGE_SIZE } from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { archivedStrip, spokenStrip, storeStrips } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();

const idsOf = ({ items }) => items.map(({ id }) => id);
/** Several strips share each moment, also across the pages' edges. */
const moments = (count) =>
  Array.from({ length: count }, (_, index) => 1000 + Math.floor(index / 7));

describe("visibility", () => {
  test("a private strip is in its members' Rolls, and nowhere for anyone else", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    const eve = await the.server.phone("Eve");
    for (const phone of phones)
      expect((await phone.strips.rolls()).items).toEqual([strip]);
    expect(idsOf(await phones[0].strips.archive())).toEqual([]);
    expect(idsOf(await eve.strips.rolls())).toEqual([]);
    await expectRefusal(eve.strips.find(strip.id), "no_such_strip");
    await expectRefusal(
      eve.strips.setVisibility(strip.id, "shown"),
      "no_such_strip",
    );
    await expectRefusal(eve.strips.find(randomUUID()), "no_such_strip");
  });

  test("the addresses that a stranger saw stop working once the strip is private", async () => {
    const { phones, strip } = await spokenStrip(the.server, "shown");
    const eve = await the.server.phone("Eve");
    const seen = await eve.strips.find(strip.id);
    const paths = [
      seen.cover,
      seen.print,
      seen.thumbnail,
      seen.members[2].voice.path,
    ];
    for (const path of paths)
      expect((await eve.http.download(path)).length).toBeGreaterThan(100);
    await expectRefusal(
      eve.strips.setVisibility(strip.id, "private"),
      "members_only",
    );

    await phones[3].strips.setVisibility(strip.id, "private");
    for (const path of paths) {
      await expectRefusal(eve.http.download(path), "no_such_strip");
      await expectRefusal(
        the.server.client().http.download(path),
        "unauthorized",
      );
      expect((await phones[1].http.download(path)).length).toBeGreaterThan(100);
    }
  });

  test("a shown strip's address opens no other strip's voice tag", async () => {
    const secret = await spokenStrip(the.server, "private");
    const { phones, strip } = await archivedStrip(the.server, "shown");
    const path = secret.strip.members[0].voice.path.replace(
      secret.strip.id,
      strip.id,
    );
    await expectRefusal(phones[0].http.download(path), "not_found");
  });

  test("a change reaches the other members live, and a repeat changes nothing", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    const seen = vi.fn();
    phones[1].strips.seen.on(seen);
    const shown = await phones[2].strips.setVisibility(strip.id, "shown");
    expect(shown).toEqual({ ...strip, visibility: "shown", revision: 2 });
    await expect.poll(() => seen.mock.calls).toEqual([[shown]]);
    expect(await phones[3].strips.setVisibility(strip.id, "shown")).toEqual(
      shown,
    );
  });

  test("a strip that becomes shown tops the Archive, whatever the clock says, and keeps its place in Rolls", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    const [later] = await storeStrips(the.server, phones[0], [
      the.server.clock.now() + 60_000,
    ]);
    await phones[1].strips.setVisibility(strip.id, "shown");
    expect(idsOf(await phones[0].strips.archive())).toEqual([strip.id, later]);
    expect(idsOf(await phones[0].strips.rolls())).toEqual([later, strip.id]);
  });
});

describe("paging", () => {
  test.each(["rolls", "archive"])(
    "%s neither repeats nor skips a strip while others arrive",
    async (list) => {
      const ada = await the.server.phone("Ada");
      const ids = await storeStrips(
        the.server,
        ada,
        moments(2 * PAGE_SIZE + 5),
      );
      const read = [];
      let cursor;
      do {
        const page = await ada.strips[list](cursor);
        read.push(...idsOf(page));
        cursor = page.nextCursor;
        await storeStrips(the.server, ada, [the.server.clock.now()]);
        // The strip that the cursor names leaves the Archive and comes back at its top.
        await ada.strips.setVisibility(read.at(-1), "private");
        await ada.strips.setVisibility(read.at(-1), "shown");
      } while (cursor);
      expect(read).toEqual(ids);
      await expectRefusal(ada.strips[list]("page two"), "bad_request");
    },
  );
});

test("Keep Private voids a Show that it has overtaken, and is never refused", async () => {
  const { phones, strip } = await archivedStrip(the.server);
  const choose = (visibility, { revision }) =>
    phones[0].strips.setVisibility(strip.id, visibility, revision);

  const kept = await choose("private", strip);
  await expectRefusal(choose("shown", strip), "choice_changed");
  expect(await choose("private", strip)).toEqual(kept);
  const shown = await choose("shown", kept);
  expect(shown.visibility).toBe("shown");
  expect(await choose("shown", kept)).toEqual(shown);
  expect((await choose("private", strip)).visibility).toBe("private");
});
