import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { BLANK_CELL, COVER, DEFAULT_FRAME_ID, PRINT } from "@booth/protocol";
import { describe, expect, test, vi } from "vitest";
import { labBooth, lockCut, seat, SEAT_COLOURS } from "./factories";
import {
  archivedStrip,
  cellColours,
  confirmStrip,
  spokenStrip,
} from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const the = useServer();

/** Checks the cover, the print and the thumbnail, as one of the remaining members gets them. */
async function expectBlank(member, stripId, blankSeats) {
  const strip = await member.strips.find(stripId);
  const expected = SEAT_COLOURS.map((colour, index) =>
    blankSeats.includes(index) ? BLANK_CELL : colour,
  );
  for (const [picture, layout] of Object.entries({
    cover: COVER,
    print: PRINT,
    thumbnail: COVER,
  })) {
    const bytes = await member.http.download(strip[picture]);
    expect(
      await cellColours(bytes, layout, [...SEAT_COLOURS, BLANK_CELL]),
    ).toEqual(expected);
  }
  expect(
    strip.members
      .filter(({ person }) => !person)
      .map(({ seatIndex }) => seatIndex),
  ).toEqual(blankSeats);
  return strip;
}

/** Runs `interrupt` just before the server's next use of the media store's `method`. */
function beforeNext(method, interrupt) {
  const { media } = the.server.app.deps;
  const original = media[method].bind(media);
  vi.spyOn(media, method).mockImplementationOnce(async (...args) => {
    await interrupt();
    return original(...args);
  });
}

describe("removing my cut", () => {
  test("blanks my cell under new addresses, deletes my picture and voice, and leaves the others theirs", async () => {
    const { phones, strip } = await spokenStrip(the.server, "private");
    const [ada, ben] = phones;
    const seen = vi.fn();
    ada.strips.seen.on(seen);
    await ben.strips.removeCut(strip.id);
    await expect.poll(() => seen.mock.lastCall?.[0].revision).toBe(2);

    const after = await expectBlank(ada, strip.id, [1]);
    for (const path of [
      strip.cover,
      strip.print,
      strip.thumbnail,
      strip.members[1].voice.path,
    ]) {
      await expectRefusal(ada.http.download(path), "not_found");
    }
    expect(after.members[2]).toEqual(strip.members[2]);
    // Three cuts, three voice tags and the three new pictures.
    expect(await the.server.mediaKeys()).toHaveLength(9);
    expect((await ben.strips.rolls()).items).toEqual([]);
    await expectRefusal(ben.strips.find(strip.id), "no_such_strip");
  });

  test("a repeat and a stranger change nothing", async () => {
    const { phones, strip } = await archivedStrip(the.server, "shown");
    const eve = await the.server.phone("Eve");
    await Promise.all(
      [phones[0], phones[0], eve].map(({ strips }) =>
        strips.removeCut(strip.id),
      ),
    );
    expect((await expectBlank(eve, strip.id, [0])).revision).toBe(2);
  });

  test("three at once all go, and the last to go takes the strip along", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    await Promise.all(
      phones.slice(0, 3).map(({ strips }) => strips.removeCut(strip.id)),
    );
    await expectBlank(phones[3], strip.id, [0, 1, 2]);
    expect(await the.server.mediaKeys()).toHaveLength(4);

    await phones[3].strips.removeCut(strip.id);
    expect(
      await the.server.app.deps.store.strips.find(strip.id),
    ).toBeUndefined();
    expect(await the.server.mediaKeys()).toEqual([]);
  });

  test("one whose pictures are replaced while it reads them starts again", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    beforeNext("get", () => phones[2].strips.removeCut(strip.id));
    await phones[1].strips.removeCut(strip.id);
    await expectBlank(phones[0], strip.id, [1, 2]);
  });

  test("one that fails half-way can be asked again", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    beforeNext("put", () => Promise.reject(new Error("No space left")));
    await expect(
      the.server.app.services.cutRemovals.remove(phones[1], strip.id),
    ).rejects.toThrow("No space left");
    await phones[1].strips.removeCut(strip.id);
    await expectBlank(phones[0], strip.id, [1]);
  });

  test.each([
    ["reads the cuts", "get"],
    ["stores the pictures", "put"],
  ])(
    "someone who goes while a confirm %s is not in the strip",
    async (_, method) => {
      const { phones, booth } = await labBooth(the.server);
      const { cutRemovals, confirms } = the.server.app.services;
      const confirm = confirms.confirm.bind(confirms);
      vi.spyOn(confirms, "confirm").mockImplementationOnce((...args) => {
        beforeNext(method, () =>
          cutRemovals.removeEverywhere(phones[2].userId),
        );
        return confirm(...args);
      });
      await confirmStrip(phones[0]);
      await expectBlank(phones[0], booth.id, [2]);
      expect(await the.server.mediaKeys()).toHaveLength(6);
    },
  );

  test("a strip that lacks its files, or cannot be stored, does not keep a person in the next", async () => {
    const { phones, strip: first } = await archivedStrip(the.server);
    const strips = [first];
    while (strips.length < 3) {
      await seat(phones);
      for (const phone of phones) await lockCut(phone);
      strips.push(await confirmStrip(phones[0]));
    }
    const { deps, services } = the.server.app;
    const { keys } = await deps.store.strips.find(strips[1].id);
    for (const key of Object.values(keys)) await deps.media.remove(key);
    beforeNext("put", () => Promise.reject(new Error("No space left")));

    const { userId } = phones[3];
    await expect(services.cutRemovals.removeEverywhere(userId)).rejects.toThrow(
      "No space left",
    );
    expect(await deps.store.strips.idsOf(userId)).toHaveLength(1);
    await services.cutRemovals.removeEverywhere(userId);
    for (const { id } of strips) await expectBlank(phones[0], id, [3]);
  });

  test("leaving everywhere reaches each of a person's strips", async () => {
    const { phones, strip: first } = await archivedStrip(the.server);
    await seat(phones);
    for (const phone of phones) await lockCut(phone);
    const second = await confirmStrip(phones[0], "shown");
    await the.server.app.services.cutRemovals.removeEverywhere(
      phones[3].userId,
    );
    await expectBlank(phones[0], first.id, [3]);
    await expectBlank(phones[0], second.id, [3]);
  });
});

describe("blocking", () => {
  test("hides the two people's strips from each other and keeps them out of one booth, until it is lifted", async () => {
    const { phones, strip } = await archivedStrip(the.server, "shown");
    const other = await archivedStrip(the.server, "shown");
    const [ben, eve] = [phones[1], other.phones[0]];
    const archiveOf = async ({ strips }) =>
      (await strips.archive()).items.map(({ id }) => id);

    await eve.safety.block(ben.userId);
    expect(await eve.safety.block(ben.userId)).toEqual([
      strip.members[1].person,
    ]);
    expect(await ben.safety.blocked()).toEqual([]);
    expect(await archiveOf(eve)).toEqual([other.strip.id]);
    expect(await archiveOf(ben)).toEqual([strip.id]);
    expect(await archiveOf(phones[0])).toHaveLength(2);
    await expectRefusal(eve.http.download(strip.cover), "no_such_strip");
    const { code } = await eve.booths.open("private", DEFAULT_FRAME_ID);
    await expectRefusal(ben.booths.join({ code }), "barred");

    // Only the one who blocked can lift it.
    await ben.safety.unblock(eve.userId);
    expect(await archiveOf(ben)).toHaveLength(1);
    expect(await eve.safety.unblock(ben.userId)).toEqual([]);
    expect(await archiveOf(ben)).toHaveLength(2);
    await ben.booths.join({ code });
  });

  test("leaves a strip that both are in under their control", async () => {
    const { phones, strip } = await archivedStrip(the.server, "shown");
    await phones[0].safety.block(phones[1].userId);
    expect((await phones[0].strips.rolls()).items).toEqual([strip]);
    expect(
      await phones[0].strips.setVisibility(strip.id, "private"),
    ).toMatchObject({ visibility: "private" });
  });

  test("needs another person who exists", async () => {
    const ada = await the.server.phone("Ada");
    await expectRefusal(ada.safety.block(ada.userId), "bad_request");
    await expectRefusal(ada.safety.block(randomUUID()), "no_such_person");
  });
});

describe("reports", () => {
  const report = (phone, kind, id, note = "") =>
    phone.safety.report({ subject: { kind, id }, reason: "abuse", note });

  test("the operator lists them with people's words as plain text, once each, and dismisses them", async () => {
    const ada = await the.server.phone("Ada");
    const mal = await the.server.phone("Mal\u001b[2J\u009b\u202e");
    expect(await the.server.operate("reports")).toBe(
      "There are no open reports.",
    );
    await report(ada, "person", mal.userId, "First try");
    await report(ada, "person", mal.userId, "Rude\0\r\n\u001b]0;title\u0007");

    const lines = (await the.server.operate("reports")).split("\n");
    expect(lines).toEqual([
      expect.stringContaining(`person ${mal.userId} "Mal`),
      `  abuse, from ${ada.userId} "Ada"`,
      expect.stringContaining('"Rude'),
    ]);
    expect(lines.join("")).not.toMatch(/[\p{Cc}\u202e]/u);
    expect(await the.server.operate("dismiss", mal.userId)).toBe(
      "Closed 1 report.",
    );
    await expect(the.server.operate("dismiss", mal.userId)).rejects.toThrow(
      "No open report",
    );
  });

  test("the operator can look at a reported strip only, and take it down with all its files", async () => {
    const { phones, strip } = await spokenStrip(the.server, "shown");
    const file = join(the.server.app.deps.settings.dataDir, "reported.jpg");
    await expect(
      the.server.operate("view-strip", strip.id, file),
    ).rejects.toThrow("No reported strip");
    await report(await the.server.phone("Eve"), "strip", strip.id);
    expect(await the.server.operate("view-strip", strip.id, file)).toContain(
      `Seat 3: ${phones[2].userId} "Cleo"`,
    );
    expect(
      await cellColours(await readFile(file), PRINT, SEAT_COLOURS),
    ).toEqual(SEAT_COLOURS);
    await expect(
      the.server.operate("view-strip", strip.id, file),
    ).rejects.toThrow("is there already");

    await the.server.operate("take-down", strip.id);
    await expectRefusal(phones[0].strips.find(strip.id), "no_such_strip");
    expect(await the.server.mediaKeys()).toEqual([]);
    expect(await the.server.operate("reports")).toBe(
      "There are no open reports.",
    );
    await expect(the.server.operate("take-down", strip.id)).rejects.toThrow(
      "No strip has this id.",
    );
  });

  test("one about a strip that I cannot see, one too long and one too many are refused", async () => {
    const { phones, strip } = await archivedStrip(the.server);
    const eve = await the.server.phone("Eve");
    await expectRefusal(report(eve, "strip", strip.id), "no_such_strip");
    await expectRefusal(
      report(eve, "person", phones[0].userId, "x".repeat(501)),
      "bad_request",
    );
    for (let count = 0; count < 20; count += 1)
      await report(eve, "person", phones[0].userId);
    await expectRefusal(
      report(eve, "person", phones[1].userId),
      "too_many_tries",
    );
  });
});
