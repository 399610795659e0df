import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { TEST_STORE } from "@booth/protocol";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { DiskMediaStore } from "../src/adapters/diskMediaStore";
import { newMediaKey } from "../src/adapters/mediaStore";
import { runCommand } from "../src/cli";
import { readSettings } from "../src/config/settings";
import { tablesOf } from "../src/db/copyRows";
import { mediaColumns } from "../src/db/mediaColumns";
import { openFolder } from "../src/storage";
import {
  boothOf,
  drawPicture,
  lockCut,
  shootingBooth,
  uploadPicture,
} from "./factories";
import { hostParty, screenSecretOf } from "./partyFactories";
import type { TestUser } from "./harness";
import { createFolderPlace } from "./place";
import { signIn, signUp } from "./signUp";
import { stripWithNameOnly } from "./sitDown";
import { archivedStrip, confirmStrip } from "./stripFactories";
import {
  expectRefusal,
  placeForTest,
  startServer,
  useServer,
} from "./useServer";

const HOUR = 60 * 60 * 1000;
const context = useServer();

const newFolder = async () =>
  join((await placeForTest(createFolderPlace)).DATA_DIR, "backup");
const restore = (folder: string, env: Record<string, string>) =>
  runCommand(["restore", folder], readSettings(env), () => undefined);

test("a backup made beside the server restores people, strips, wallets and a booth in mid-shoot", async () => {
  const { server } = context;
  const { phones, strip } = await archivedStrip(server, "shown");
  const [ada] = phones;
  await ada.emulsion.redeem({
    store: TEST_STORE,
    packId: "emulsion_50",
    proof: randomUUID(),
  });
  const shooting = await shootingBooth(server);
  await lockCut(shooting.phones[0]);
  // More rows than are copied at a time.
  await Promise.all(
    Array.from({ length: 520 }, () => server.createUser("Extra")),
  );
  const folder = await newFolder();
  expect(await server.operate("backup", folder)).toContain("8 files to");

  const env = await placeForTest();
  await restore(folder, env);
  const restored = await startServer({ env });
  const signInAgain = async ({ userId }: TestUser) =>
    restored.phone({
      userId,
      token: await restored.app.services.sessions.issue(userId),
    });
  const again = await signInAgain(ada);
  expect((await again.strips.archive()).items).toEqual([strip]);
  expect(await again.http.download(strip.print)).toEqual(
    await ada.http.download(strip.print),
  );
  expect(await again.emulsion.wallet()).toMatchObject({ emulsion: 50 });
  expect(await restored.mediaKeys()).toEqual(await server.mediaKeys());
  expect(
    await restored.app.db.selectFrom("users").select("id").execute(),
  ).toHaveLength(528);

  const back = await Promise.all(shooting.phones.map(signInAgain));
  for (const phone of back.slice(1)) await lockCut(phone);
  expect((await confirmStrip(back[0])).id).toBe(shooting.booth.id);
});

test("a restore revives no account's session, reset link or screen link, and keeps a name-only guest's session", async () => {
  const { server } = context;
  const { dev, strip } = await stripWithNameOnly(server);
  const ann = await signUp(server, "ann@example.test");
  await server.operate("reset-password", "ann@example.test");
  const { organiser, partyId, code } = await hostParty(server);
  const screenSecret = await screenSecretOf(organiser, partyId);
  const folder = await newFolder();
  await server.operate("backup", folder);

  const env = await placeForTest();
  await restore(folder, env);
  const restored = await startServer({ env });
  const { db, services } = restored.app;
  await expectRefusal(
    services.sessions.authenticate(ann.token, "account"),
    "unauthorized",
  );
  expect(await db.selectFrom("tickets").selectAll().execute()).toEqual([]);
  await expectRefusal(services.walls.screen(screenSecret), "screen_revoked");
  expect((await restored.client().invites.status(code)).state).toBe("open");
  expect((await signIn(restored, "ann@example.test")).account.id).toBe(
    ann.userId,
  );
  const { items } = await (await restored.phone(dev)).strips.rolls();
  expect(items).toMatchObject([{ id: strip.id }]);
});

test("a file that is deleted during a backup leaves no row pointing at it, and no spare file", async () => {
  const { server } = context;
  const { phones } = await shootingBooth(server);
  await uploadPicture(phones[0], await drawPicture("red"));
  // The backup's first look at its own folder comes after it has copied the rows.
  const get = vi
    .spyOn(DiskMediaStore.prototype, "get")
    .mockImplementationOnce(async () => {
      await lockCut(phones[0]);
      await expect.poll(() => server.mediaKeys()).toHaveLength(1);
      return null;
    });
  onTestFinished(() => get.mockRestore());

  const folder = await newFolder();
  expect(await server.operate("backup", folder)).toContain("1 files to");
  const copy = await startServer({
    env: {
      DATA_DIR: folder,
      DATABASE_URL: "",
      S3_URL: "",
      S3_ACCESS_KEY_ID: "",
      S3_SECRET_ACCESS_KEY: "",
    },
  });
  expect(await copy.mediaKeys()).toEqual(await server.mediaKeys());
  expect(boothOf(await copy.phone(phones[0])).seats[0].cut).not.toBeNull();
});

test("a backup that lacks a file is kept, and fails", async () => {
  const { server } = context;
  await archivedStrip(server);
  await server.app.deps.media.remove((await server.mediaKeys())[0]);
  const folder = await newFolder();
  await expect(server.operate("backup", folder)).rejects.toThrow(
    "were missing: 1.",
  );
  expect(await readdir(folder)).toContain("booth.sqlite");
});

test("a backup overwrites no folder, and a restore no database that is in use", async () => {
  const { server } = context;
  const folder = await newFolder();
  await expect(server.operate("restore", folder)).rejects.toThrow(
    "There is no backup",
  );
  await server.operate("backup", folder);
  await expect(server.operate("backup", folder)).rejects.toThrow("exists");
  await expect(server.operate("restore", folder)).rejects.toThrow(
    "Stop it first",
  );
  await server.createUser("Ada");
  await expect(server.operate("restore", folder)).rejects.toThrow(
    "has accounts",
  );
  expect(await readdir(join(folder, ".."))).toEqual(["backup"]);
});

test("the sweep removes old files that no row names, and nothing else", async () => {
  const { server } = context;
  const { phones } = await archivedStrip(server);
  await phones[0].accounts.savePortrait(await drawPicture("teal"));
  const shooting = await shootingBooth(server);
  await uploadPicture(shooting.phones[0], await drawPicture("red"));
  const inUse = await server.mediaKeys();
  expect(inUse).toHaveLength(9);
  const { deps, services } = server.app;
  await deps.media.put(newMediaKey("jpg"), Buffer.from("left by a crash"));

  expect(await server.operate("sweep")).toBe("Removed 0 orphaned files.");
  server.clock.skip(2 * HOUR);
  await services.orphans.sweepIfDue(new AbortController().signal);
  expect(await server.mediaKeys()).toEqual(inUse);
});

test("a database that is pointed at another's media sweeps nothing", async () => {
  const { server } = context;
  await archivedStrip(server);
  const before = await server.mediaKeys();
  const stranger = await startServer();
  Object.assign(stranger.app.deps, { media: server.app.deps.media });
  stranger.clock.skip(2 * HOUR);

  expect(await stranger.app.services.orphans.sweep()).toBe(0);
  expect(await server.mediaKeys()).toEqual(before);
});

test("every table has a key to be paged by, and every media column an index", async () => {
  const { db, close } = await openFolder(await newFolder());
  onTestFinished(close);
  expect(
    (await tablesOf(db)).filter(({ primaryKey }) => primaryKey.length === 0),
  ).toEqual([]);
  for (const { table, column } of mediaColumns) {
    const plan =
      await sql`explain query plan select 1 from ${sql.id(table)} where ${sql.id(column)} = ''`.execute(
        db,
      );
    expect(JSON.stringify(plan.rows)).toMatch(/SEARCH.*INDEX/);
  }
});
