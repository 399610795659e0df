import { boothApi } from "@booth/protocol";
import { once } from "node:events";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { createServer, request } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { buffer, json } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import {
  drawPicture,
  lockCut,
  NAMES,
  seat,
  uploadPicture,
  type Four,
} from "./factories";
import { createFolderPlace } from "./place";
import { signUp, useProgram } from "./serverProcess";
import { confirmStrip } from "./stripFactories";
import { linkTo, placeForTest } from "./useServer";
import { drawPerson } from "./drawPerson";

const program = useProgram();

/** Loaded into each of the command's threads, so that it can look up no other host. */
const NO_NETWORK = `const dns = require("node:dns");
  const { lookup } = dns;
  dns.lookup = (host, ...rest) => {
    if (host !== "localhost" && !require("node:net").isIP(host)) throw new Error("No network");
    return lookup(host, ...rest);
  };`;

test("the built command serves the page and the API, makes a backdrop and a strip with no network, and backs up beside itself", async () => {
  const env = await placeForTest();
  const preload = join(await mkdtemp(join(tmpdir(), "booth-")), "offline.cjs");
  onTestFinished(() => rm(dirname(preload), { recursive: true }));
  await writeFile(preload, NO_NETWORK);
  const { url } = await program.serve({
    ...env,
    NODE_OPTIONS: `--require ${JSON.stringify(preload)}`,
  });
  expect(await (await fetch(url)).text()).toContain("Shared Photo Booth");
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ ok: true });
  const openApi = await (await fetch(`${url}/openapi.json`)).json();
  expect(openApi.paths).toHaveProperty(["/api/lobby"]);

  const phones = (await Promise.all(
    NAMES.map((name) => signUp(url, name)),
  )) as Four;
  const { id: boothId } = await seat(phones);
  await phones[0].booths.changeStyle({ lookId: "sky" });
  const takeId = await uploadPicture(phones[0], await drawPerson());
  const request = { params: { boothId, takeId }, body: { lookId: "sky" } };
  expect(
    await phones[0].http.call(boothApi.makeBackdrop, request),
  ).toMatchObject({ doubt: null });
  for (const phone of phones) await lockCut(phone);
  await confirmStrip(phones[0]);

  const backup = program.run(env, "backup", join(env.DATA_DIR, "copy"));
  expect(await backup.ended).toBe(0);
  expect(backup.stdout).toContain("Backed up the database and 7 files");
});

test(
  "a wrong setting or command is named, with no stack and no secret",
  { timeout: 180_000 },
  async () => {
    const env = await placeForTest(createFolderPlace);
    const file = join(env.DATA_DIR, "a file");
    await writeFile(file, "");
    const { url } = await program.serve(await placeForTest(createFolderPlace));
    const nothing = await linkTo({ url });
    nothing.setDown(true);
    const keys = { S3_ACCESS_KEY_ID: "booth", S3_SECRET_ACCESS_KEY: "hunter2" };
    const database = `postgres://booth:hunter2@${new URL(nothing.url).host}/booth`;

    const cases: [Record<string, string>, string[], RegExp][] = [
      [{}, ["reports"], /^There is no database in/],
      [{}, ["serve"], /^There is no command "serve"[^]*backup FOLDER/],
      [{}, ["backup"], /^Usage: shared-photo-booth backup FOLDER/],
      [{ PORT: "eighty" }, [], /^PORT must be a whole number/],
      [
        { PORT: new URL(url).port },
        [],
        /^HOST or PORT can't be used.*EADDRINUSE/,
      ],
      [{ DATA_DIR: file }, [], /^DATA_DIR can't be used/],
      [{ DATABASE_URL: database }, [], /^DATABASE_URL can't be used/],
      [
        { S3_URL: nothing.url, ...keys },
        [],
        /^S3_URL or its keys can't be used/,
      ],
    ];
    for (const [wrong, args, message] of cases) {
      const run = program.run({ ...env, ...wrong }, ...args);
      expect(await run.ended).toBe(1);
      expect(run.stderr).toMatch(message);
      expect(run.stderr).not.toMatch(/hunter2|^\s+at /m);
    }
  },
);

/** A bucket in memory, whose next answers a test can replace. */
async function startBucket() {
  const files = new Map();
  const faults = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (faults.length > 0) return faults.shift()(response);
    if (request.method === "PUT") files.set(request.url, body);
    if (files.has(request.url)) response.end(files.get(request.url));
    else response.writeHead(404).end("<Code>NoSuchKey</Code>");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  const env = {
    ...(await placeForTest(createFolderPlace)),
    S3_URL: `http://127.0.0.1:${server.address().port}/booth`,
    S3_ACCESS_KEY_ID: "booth",
    S3_SECRET_ACCESS_KEY: "secret",
  };
  return { env, faults };
}

test("a 503 from the store fails no download, and a backup that is stopped leaves no folder", async () => {
  const { env, faults } = await startBucket();
  const { accounts, http } = await signUp(
    (await program.serve(env)).url,
    "Ada",
  );
  const { portrait } = await accounts.savePortrait(await drawPicture("teal"));
  faults.push((response) =>
    response.writeHead(503).end("<Code>SlowDown</Code>"),
  );
  expect((await http.download(portrait)).length).toBeGreaterThan(0);
  expect(faults).toEqual([]);

  const stalled = new Promise((resolve) => faults.push(resolve));
  const backups = join(env.DATA_DIR, "backups");
  const backup = program.run(env, "backup", join(backups, "monday"));
  await stalled;
  expect(await readdir(backups)).toHaveLength(1);
  expect(await backup.kill("SIGTERM")).not.toBe(0);
  expect(await readdir(backups)).toEqual([]);
});

test("a second server on one data folder refuses to start, until the first is killed", async () => {
  const env = await placeForTest(createFolderPlace);
  const first = await program.serve(env);

  const second = program.run(env);
  expect(await second.ended).toBe(1);
  expect(second.stderr).toContain("Another server is using DATA_DIR");
  expect((await fetch(`${first.url}/health`)).status).toBe(200);

  await first.kill();
  const third = await program.serve(env);
  expect((await fetch(`${third.url}/health`)).status).toBe(200);
});

test("a stop lets an upload finish, turns new requests away, and waits for no silent phone", async () => {
  const server = await program.serve(await placeForTest());
  const link = await linkTo(server);
  const { token } = await signUp(link.url, "Ada");
  link.silence();
  const upload = request(`${server.url}/api/me/portrait`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "image/jpeg",
      expect: "100-continue",
    },
  });
  await once(upload, "continue");
  const picture = await drawPicture("teal");

  const ended = server.kill("SIGTERM");
  await expect
    .poll(async () => (await fetch(`${server.url}/health`)).status)
    .toBe(503);
  const [response] = await once(upload.end(picture), "response");
  expect(await json(response)).toMatchObject({ portrait: expect.any(String) });
  expect(await ended).toBe(0);
  expect(server.stderr).toBe("");
});
