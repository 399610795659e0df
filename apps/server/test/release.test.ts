// Each release-* folder holds a DATA_DIR as that version left it, and what its server answered.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { join } from "node:path";
import { PRINT, BLANK_CELL } from "@booth/protocol";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { boothOf, lockCut, lockTake, seat, SEAT_COLOURS } from "./factories";
import { createFolderPlace } from "./place";
import first from "./release-0.1.0/recorded.json";
import second from "./release-d71de98/recorded.json";
import { signIn } from "./signUp";
import { sitDown } from "./sitDown";
import { cellColours, confirmStrip } from "./stripFactories";
import { expectRefusal, startServer } from "./useServer";

let server;

async function openRelease(name, { stoppedAt }) {
  const place = await createFolderPlace();
  const archive = join(import.meta.dirname, `release-${name}/data.tar.gz`);
  execFileSync("tar", ["-xzf", archive, "-C", place.env.DATA_DIR]);
  server = await startServer({ stored: { place, at: stoppedAt } });
}

/** Only a cut's owner is given all of it. Undefined for any other file. */
async function wholeCutAt(path: string) {
  const [, boothId, takeId] = /booths\/(.+)\/pictures\/(.+)/.exec(path) ?? [];
  if (!boothId) return undefined;
  const { deps, services } = server.app;
  const { seats } = await deps.store.booths.find(boothId);
  const owner = seats.find(({ cut }) => cut?.pictureId === takeId).person;
  const file = await services.lockedCuts.picture(
    { userId: owner.id },
    { boothId, takeId },
  );
  return file.bytes;
}

async function expectAsRecorded({ token }, { answers, files }) {
  const get = (path) =>
    fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
  for (const [path, answer] of Object.entries(answers)) {
    // A preview's address has since gained a version.
    const text = (await (await get(path)).text()).replace(
      /\?version=[^"]+/g,
      "",
    );
    expect(JSON.parse(text), path).toMatchObject(answer);
  }
  for (const [path, hash] of Object.entries(files)) {
    const response = await get(path);
    expect(response.status, path).toBe(200);
    let bytes =
      (await wholeCutAt(path)) ?? Buffer.from(await response.arrayBuffer());
    if (path.endsWith("/print")) {
      // It gains a header of 18 bytes that states its density, and is otherwise the same file.
      expect(await sharp(bytes).metadata()).toMatchObject({ density: 300 });
      bytes = Buffer.concat([bytes.subarray(0, 2), bytes.subarray(20)]);
    }
    expect(createHash("sha256").update(bytes).digest("hex"), path).toContain(
      hash,
    );
  }
}

const coloursOf = async (viewer, { print }) =>
  cellColours(await viewer.http.download(print), PRINT, [
    ...SEAT_COLOURS,
    BLANK_CELL,
  ]);

// Ada shot three rolls with Ben, Cleo and Dev: one is shown, one is private and lacks Dev's cut,
// and one is unfinished. Cleo has blocked Eve.
describe("format 1, stored by 0.1.0 (commit 4ecc355)", () => {
  const [ADA, BEN, , , EVE] = first.people;
  const [, SHOWN] = first.answers["/api/rolls"].items;
  beforeEach(() => openRelease("0.1.0", first));

  test("reads as it did, with its sessions and passwords", async () => {
    await expectAsRecorded(ADA, first);

    const { account } = await signIn(server, "ben@example.test");
    expect(account).toMatchObject({ id: BEN.userId, isNameOnly: false });
    const eve = await server.phone(EVE);
    await expectRefusal(eve.strips.find(SHOWN.id), "no_such_strip");
  });

  test("its unfinished roll can be finished, its cuts removed, and its people joined by name", async () => {
    const [ada, ben] = [await server.phone(ADA), await server.phone(BEN)];
    const [unfinished] = (await ada.strips.unfinishedRolls()).items;
    await ada.booths.resume(unfinished.id);
    expect(await coloursOf(ada, await confirmStrip(ada))).toEqual(SEAT_COLOURS);

    await ben.strips.removeCut(SHOWN.id);
    expect(await coloursOf(ada, await ada.strips.find(SHOWN.id))).toEqual(
      SEAT_COLOURS.with(1, BLANK_CELL),
    );

    const finn = await sitDown(server, (await seat([ada])).code, "Finn");
    expect(finn.tracker.booth.seats).toHaveLength(2);
  });
});

// Ada, Ben, Cleo and Dev, who has only a name, made a shown strip with stickers and a private one
// that lacks Cleo's cut, both with voice tags. Ada made a third with practice guests. Cleo has
// blocked Eve. Six booths are open, and `booths` has each under its host's name.
describe("format 2, stored by commit d71de98", () => {
  const { people, strips, booths, unlockedTakes } = second;
  const phoneOf = (name) => server.phone(people[name]);
  beforeEach(() => openRelease("d71de98", second));

  test("reads as it did, with its sessions, passwords, blocks and reports", async () => {
    for (const [name, view] of Object.entries(second.views))
      await expectAsRecorded(people[name], view);

    const { account } = await signIn(server, "ben@example.test");
    expect(account.id).toBe(people.Ben.userId);
    await expectRefusal(
      (await phoneOf("Eve")).strips.find(strips.shown),
      "no_such_strip",
    );
    await expectRefusal(
      (await phoneOf("Jo")).strips.find(strips.private),
      "no_such_strip",
    );
    expect(await server.operate("reports")).toMatch(
      /My eyes are shut.*Too many invites/s,
    );
  });

  test("its unfinished roll keeps its crop, and a name-only guest can withdraw", async () => {
    const [ada, dev] = [await phoneOf("Ada"), await phoneOf("Dev")];
    // Ada's cut is wide, and has her colour only at the end that she chose.
    await ada.booths.resume(strips.unfinished);
    expect(await coloursOf(ada, await confirmStrip(ada))).toEqual(SEAT_COLOURS);

    await dev.strips.removeCut(strips.private);
    expect(await coloursOf(ada, await ada.strips.find(strips.private))).toEqual(
      SEAT_COLOURS.with(2, BLANK_CELL).with(3, BLANK_CELL),
    );
  });

  test("its waiting booths keep their offer, their removal and their replaced code", async () => {
    for (const host of ["Fay", "Jo"])
      expect(boothOf(await phoneOf(host))).toMatchObject(booths[host]);
    const gus = await phoneOf("Gus");
    const { offer } = await gus.realtime.request("booth:sync", {
      lastBoothId: null,
      takeCamera: false,
    });
    expect(offer).toMatchObject({ boothId: booths.Fay.id });

    const { code } = booths.Jo;
    await expectRefusal((await phoneOf("Lou")).booths.join({ code }), "barred");
    await expectRefusal(
      gus.booths.join({ code: second.replacedCode }),
      "booth_ended",
    );
    expect((await gus.booths.join({ code })).seats).toHaveLength(3);
  });

  test.each([
    ["held by a Wait", "Uma"],
    ["counting down", "Yan"],
    ["with locked and unlocked takes", "Quinn"],
    ["in Strip Lab", "Max"],
  ])("its booth %s goes on to a strip", async (_, hostName) => {
    const host = await phoneOf(hostName);
    expect(boothOf(host)).toMatchObject(booths[hostName]);

    for (const { person, cut } of boothOf(host).seats) {
      if (cut) continue;
      const phone = await phoneOf(person.displayName);
      const take = unlockedTakes[person.displayName];
      await (take
        ? lockTake(phone, take.pictureId, take.voiceId)
        : lockCut(phone));
    }
    expect(await coloursOf(host, await confirmStrip(host))).toEqual(
      SEAT_COLOURS,
    );
  });
});
