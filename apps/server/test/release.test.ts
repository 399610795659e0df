import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { join } from "node:path";
import { PRINT, BLANK_CELL } from "@booth/protocol";
import { beforeEach, expect, test } from "vitest";
import { seat, SEAT_COLOURS } from "./factories";
import { createFolderPlace } from "./place";
import recorded from "./release-0.1.0/recorded.json";
import { signIn } from "./signUp";
import { sitDown } from "./sitDown";
import { cellColours, confirmStrip } from "./stripFactories";
import { expectRefusal, startServer } from "./useServer";

// data.tar.gz is the DATA_DIR of commit 4ecc355, and recorded.json what that server answered Ada.
// She shot three rolls with Ben, Cleo and Dev: one is shown, one is private and lacks Dev's cut,
// and one is unfinished. Cleo has blocked Eve.

const [ADA, BEN, , , EVE] = recorded.people;
const [, SHOWN] = recorded.answers["/api/rolls"].items;
let server;

beforeEach(async () => {
  const place = await createFolderPlace();
  const archive = join(import.meta.dirname, "release-0.1.0/data.tar.gz");
  execFileSync("tar", ["-xzf", archive, "-C", place.env.DATA_DIR]);
  server = await startServer({
    stored: { place, at: recorded.stoppedAt },
  });
});

test("what the first release stored reads as it did, with its sessions and passwords", async () => {
  const ada = await server.phone(ADA);
  const headers = { authorization: `Bearer ${ADA.token}` };
  for (const [path, answer] of Object.entries(recorded.answers)) {
    const response = await fetch(server.url + path, { headers });
    expect(await response.json(), path).toMatchObject(answer);
  }
  for (const [path, hash] of Object.entries(recorded.files)) {
    const bytes = await ada.http.download(path);
    expect(createHash("sha256").update(bytes).digest("hex")).toContain(hash);
  }

  const { account } = await signIn(server, "ben@example.test");
  expect(account).toMatchObject({ id: BEN.userId, isNameOnly: false });
  const eve = await server.phone(EVE);
  await expectRefusal(eve.strips.find(SHOWN.id), "no_such_strip");
});

test("its unfinished roll can be finished, its cuts removed, and its people joined by name", async () => {
  const [ada, ben] = [await server.phone(ADA), await server.phone(BEN)];
  const [unfinished] = await ada.strips.unfinishedRolls();
  await ada.booths.resume(unfinished.id);
  const coloursOf = async ({ print }) =>
    cellColours(await ada.http.download(print), PRINT, [
      ...SEAT_COLOURS,
      BLANK_CELL,
    ]);
  expect(await coloursOf(await confirmStrip(ada))).toEqual(SEAT_COLOURS);

  await ben.strips.removeCut(SHOWN.id);
  expect(await coloursOf(await ada.strips.find(SHOWN.id))).toEqual(
    SEAT_COLOURS.with(1, BLANK_CELL),
  );

  const finn = await sitDown(server, (await seat([ada])).code, "Finn");
  expect(finn.tracker.booth.seats).toHaveLength(2);
});
