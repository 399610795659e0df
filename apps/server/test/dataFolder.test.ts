import { randomUUID } from "node:crypto";
import {
  chmodSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
} from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { createLog } from "../src/adapters/log";
import { openFolder } from "../src/storage";
import { drawPicture, labBooth } from "./factories";
import { createFolderPlace } from "./place";
import { signUp } from "./signUp";
import { archivedStrip, confirmStrip } from "./stripFactories";
import { expectRefusal, placeForTest, startServer } from "./useServer";

/** On SQLite and the disk, whatever the other tests run on. */
async function startInFolder(log?) {
  const { DATA_DIR: dataDir } = await placeForTest(createFolderPlace);
  chmodSync(dataDir, 0o755);
  const settings = { dataDir, databaseUrl: null, s3: null };
  return { dataDir, server: await startServer({ settings, log }) };
}

const databaseFilesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.startsWith("booth.sqlite"))
    .map((name) => join(folder, name));

const foundIn = (folder, words) => {
  const bytes = Buffer.concat(
    databaseFilesIn(folder).map((file) => readFileSync(file)),
  );
  return words.filter((word) => bytes.includes(word));
};

test("a deleted account's email and name are in neither the database's file nor its log", async () => {
  const { dataDir, server } = await startInFolder();
  const words = ["zelda@example.com", "Zelda Quill"];
  const zelda = await signUp(server, ...words);
  expect(foundIn(dataDir, words)).toEqual(words);
  await zelda.accounts.deleteAccount();
  expect(foundIn(dataDir, words)).toEqual([]);
});

test("an account that is deleted while a backup reads is gone from them once the backup ends", async () => {
  const { dataDir, server } = await startInFolder();
  const words = ["zelda@example.com", "Zelda Quill"];
  await signUp(server, ...words);
  const backup = await openFolder(dataDir);
  await backup.db
    .transaction()
    .setAccessMode("read only")
    .execute(async (snapshot) => {
      await snapshot.selectFrom("users").select("id").execute();
      await server.operate("delete-account", words[0]);
      expect(foundIn(dataDir, words)).toEqual(words);
    })
    .finally(backup.close);
  await expect.poll(() => foundIn(dataDir, words)).toEqual([]);
});

test("at the disk's reserve, uploads are refused and the operator is told, but people can still withdraw", async () => {
  const lines = [];
  const { server } = await startInFolder(
    createLog("warn", { write: (line) => lines.push(line) }),
  );
  const health = async () => (await fetch(`${server.url}/health`)).status;
  const { phones, strip } = await archivedStrip(server);
  const [ada, ben, cleo] = phones;
  const [host] = (await labBooth(server)).phones;
  const { limits } = server.app.deps.settings;

  limits.diskReserveMb = 1e9;
  await expect(
    ada.accounts.savePortrait(await drawPicture("teal")),
  ).rejects.toThrow("no room");
  await expect(confirmStrip(host)).rejects.toThrow("no room");
  expect(await health()).toBe(503);
  const forProxy = await fetch(`${server.url}/health?reserve=ignore`);
  expect(forProxy.status).toBe(200);
  expect(lines.join("").match(/The disk is nearly full/g)).toHaveLength(1);

  await ben.strips.removeCut(strip.id);
  await cleo.accounts.deleteAccount();
  const { members } = await ada.strips.find(strip.id);
  expect(members.filter(({ person }) => person)).toHaveLength(2);

  limits.diskReserveMb = 0;
  await confirmStrip(host);
  expect(await health()).toBe(200);
});

test("once the server has stopped, no copy is left in a page that a deleted row was moved out of", async () => {
  const { dataDir, server } = await startInFolder();
  const { deps, services } = server.app;
  const users = Array.from({ length: 1500 }, (_, n) => ({
    id: randomUUID(),
    email: `${(n * 7919) % 1500}-person@example.com`.padStart(24, "x"),
    createdAt: 0,
  }));
  await Promise.all(users.map((user) => deps.store.users.insert(user)));
  const [deleted, kept] = [0, 1].map((half) =>
    users.filter((_, n) => n % 2 === half),
  );
  await Promise.all(
    deleted.slice(1).map(({ id }) => deps.store.users.remove(id)),
  );
  await services.accountStatus.delete(deleted[0].id);
  await server.app.stop();

  const emailsOf = (some) => some.map(({ email }) => email);
  expect(foundIn(dataDir, emailsOf(deleted))).toEqual([]);
  expect(foundIn(dataDir, emailsOf(kept))).toHaveLength(kept.length);
});

test("other users of the machine can read nothing, even in a folder that is open to them", async () => {
  const { dataDir, server } = await startInFolder();
  const paths = () => [...databaseFilesIn(dataDir), join(dataDir, "media")];
  const readable = () => paths().filter((path) => statSync(path).mode & 0o077);
  expect(paths()).toHaveLength(4);
  expect(readable()).toEqual([]);

  // As an earlier version left them.
  for (const path of paths()) chmodSync(path, 0o755);
  await server.restart();
  expect(readable()).toEqual([]);
});

test("with the media folder gone, /health fails, the log says so, and no empty one takes its place", async () => {
  const lines = [];
  const { dataDir, server } = await startInFolder(
    createLog("warn", { write: (line) => lines.push(line) }),
  );
  const health = async () => (await fetch(`${server.url}/health`)).status;
  const [media, elsewhere] = [join(dataDir, "media"), join(dataDir, "away")];
  const { accounts, http } = await server.phone("Ada");
  const picture = await drawPicture("teal");
  const { portrait } = await accounts.savePortrait(picture);

  renameSync(media, elsewhere);
  await expect.poll(health).toBe(503);
  expect(lines.join("")).toContain("The media folder is gone");
  await expectRefusal(http.download(portrait), "unavailable");
  await expectRefusal(accounts.savePortrait(picture), "unavailable");

  renameSync(elsewhere, media);
  await expect.poll(health).toBe(200);
  renameSync(media, elsewhere);
  await expect(server.restart()).rejects.toThrow("The media folder is gone");
  expect(existsSync(media)).toBe(false);
});
