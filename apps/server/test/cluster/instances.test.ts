import { randomUUID } from "node:crypto";
import { WAITING_LIMIT_MS } from "@booth/protocol";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createLog } from "../../src/adapters/log";
import { newMediaKey } from "../../src/adapters/mediaStore";
import { runCommand } from "../../src/cli";
import { readSettings } from "../../src/config/settings";
import { migrations } from "../../src/db/migrations";
import {
  boothOf,
  getReady,
  lockCut,
  NAMES,
  seat,
  type Four,
} from "../factories";
import { archivedStrip, confirmStrip } from "../stripFactories";
import { createFolderPlace } from "../place";
import { expectRefusal, placeForTest, startServer } from "../useServer";

/** Instances that start at the same moment on one new database. */
async function startInstances(count: number) {
  const env = await placeForTest();
  return Promise.all(Array.from({ length: count }, () => startServer({ env })));
}

test("four instances that start together on an empty database migrate it once", async () => {
  const [{ app }] = await startInstances(4);
  const done = await app.db
    .selectFrom("kysely_migration")
    .select("name")
    .execute();
  expect(done).toHaveLength(Object.keys(migrations).length);
  expect(
    await app.db.selectFrom("installation").select("id").execute(),
  ).toHaveLength(1);
  expect(await app.deps.store.instances.all()).toHaveLength(4);
});

test("a booth spread over two instances hears each event once, in order, and makes its strip", async () => {
  const servers = await startInstances(2);
  const phones = (await Promise.all(
    NAMES.map((name, index) => servers[index % 2].phone(name)),
  )) as Four;
  const [ada, ben, cleo, dev] = phones;
  const heard: string[] = [];
  for (const event of [
    "seat:joined",
    "shoot:start",
    "cut:locked",
    "lab:ready",
    "booth:closed",
  ] as const) {
    ada.realtime.on(event, () => heard.push(event));
  }
  const hasHeard = (event: string) => expect.poll(() => heard).toContain(event);

  await seat(phones);
  for (const phone of phones) await getReady(phone);
  await hasHeard("shoot:start");
  await lockCut(ben);
  await expect.poll(() => boothOf(ada).seats[1].cut).not.toBeNull();
  const path = boothOf(ada).seats[1].cut.picture;
  // Dev is on Ben's instance. Ben himself would get the cut uncropped.
  expect(await ada.http.download(path)).toEqual(await dev.http.download(path));
  for (const phone of [ada, cleo, dev]) await lockCut(phone);
  await hasHeard("lab:ready");
  const strip = await confirmStrip(ada);

  await expect.poll(() => ben.tracker.booth).toBeNull();
  expect((await ben.strips.rolls()).items).toEqual([strip]);
  expect(heard.slice(4)).toEqual([
    "shoot:start",
    ...NAMES.map(() => "cut:locked"),
    "lab:ready",
    "booth:closed",
  ]);
  // No face passed through the database.
  expect(
    await servers[0].app.db
      .selectFrom("socket_io_attachments")
      .selectAll()
      .execute(),
  ).toEqual([]);
});

test("ten people on three instances race for the last seat, and one sits", async () => {
  const servers = await startInstances(3);
  const phones = await Promise.all(
    Array.from({ length: 13 }, (_, index) =>
      servers[index % 3].phone(`Friend ${index}`),
    ),
  );
  const { code } = await seat([phones[0], phones[1], phones[2]]);
  const results = await Promise.allSettled(
    phones.slice(3).map(({ booths }) => booths.join({ code })),
  );
  const outcomes = results.map((result) =>
    result.status === "fulfilled" ? "sat" : result.reason.code,
  );
  expect(outcomes.sort()).toEqual([...Array(9).fill("booth_full"), "sat"]);
});

test("a seat is present while it has a connection to any instance", async () => {
  const [one, two] = await startInstances(2);
  const [ada, ben] = [await one.phone("Ada"), await one.phone("Ben")];
  await seat([ada, ben]);
  const tablet = await two.phone(ben);
  const bensSeat = () => boothOf(ada).seats[1];

  await expect
    .poll(() => bensSeat()?.cameraDeviceId)
    .toBe(tablet.realtime.deviceId);
  await two.app.stop();
  await expect
    .poll(bensSeat)
    .toMatchObject({ cameraDeviceId: ben.realtime.deviceId, awaySince: null });
  ben.realtime.disconnect();
  await expect.poll(() => bensSeat().awaySince).not.toBeNull();
});

test("a deadline that three instances see at once fires once", async () => {
  const servers = await startInstances(3);
  const ada = await servers[0].phone("Ada");
  const { id, revision } = await ada.booths.open("private", "paper");
  const closings: number[] = [];
  for (const { app } of servers)
    app.services.changes.observe(({ after }) => closings.push(after.revision));

  const now = servers[0].clock.now();
  await servers[0].app.db
    .updateTable("booths")
    .set({ waitingSince: now - WAITING_LIMIT_MS, deadlineAt: now })
    .where("id", "=", id)
    .execute();
  await Promise.all(servers.map((server) => server.pass(0)));
  await expect.poll(() => ada.tracker.booth).toBeNull();
  expect(closings).toEqual([revision + 1]);
});

test("wrong codes are counted across instances", async () => {
  const [one, two] = await startInstances(2);
  const phone = await one.phone("Ada");
  const devices = [phone, await two.phone(phone)];
  for (let count = 0; count < 10; count += 1) {
    await expectRefusal(
      devices[count % 2].booths.join({ code: "ZZZZZZ" }),
      "no_such_code",
    );
  }
  for (const { booths } of devices)
    await expectRefusal(booths.join({ code: "ZZZZZZ" }), "too_many_tries");
});

test("a change that an instance committed and never published reaches the phones once it is found dead", async () => {
  const [{ app }, other] = await startInstances(2);
  const ada = await other.phone("Ada");
  const { id } = await ada.booths.open("private", "paper");
  await app.db
    .updateTable("booths")
    .set({ frameStyleId: "darkroom", revision: 9 })
    .where("id", "=", id)
    .execute();
  await app.deps.store.instances.beat(randomUUID(), other.clock.now());

  await expect.poll(() => boothOf(ada).frameStyleId).toBe("darkroom");
});

test("booths that a frozen instance keeps locked hold up no other booth", async () => {
  const server = await startServer();
  const phones = await Promise.all(
    Array.from({ length: 24 }, (_, n) => server.phone(`Friend ${n}`)),
  );
  const booths = await Promise.all(
    phones.slice(0, 6).map((host) => seat([host])),
  );
  const eve = await server.phone("Eve");
  const frozen = new pg.Client(server.app.deps.settings.databaseUrl);
  await frozen.connect();
  onTestFinished(() => frozen.end());
  await frozen.query("begin; select from booths for update");

  let settled = 0;
  const joins = Promise.all(
    phones
      .slice(6)
      .map((guest, n) =>
        guest.booths
          .join({ code: booths[n % 6].code })
          .finally(() => (settled += 1)),
      ),
  );
  const waiters = async () =>
    (
      await frozen.query(
        "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
      )
    ).rowCount;
  await expect.poll(waiters).toBeGreaterThan(0);
  await seat([eve]);
  await eve.strips.rolls();
  expect(settled).toBe(0);

  await frozen.query("commit");
  await joins;
  for (const host of phones.slice(0, 6))
    await expect.poll(() => boothOf(host).state).toBe("shooting");
});

test("an event of any size near NOTIFY's limit crosses, and a large one that fails is logged", async () => {
  const env = await placeForTest();
  const lines = [];
  const log = createLog("warn", { write: (line) => lines.push(line) });
  const [{ app }, other] = [
    await startServer({ env, log }),
    await startServer({ env }),
  ];
  const ada = await other.phone("Ada");
  let heard = 0;
  ada.realtime.on("booth:offered", () => (heard += 1));
  const offer = (length) =>
    app.deps.publisher.toUsers([ada.userId], "booth:offered", {
      boothId: randomUUID(),
      code: "x".repeat(length),
      isReopened: false,
      host: { id: ada.userId, displayName: "Ada", portrait: null },
    });

  for (let length = 7400; length < 7900; length += 1) offer(length);
  await expect.poll(() => heard).toBe(500);
  expect(lines).toEqual([]);

  await app.db.schema.dropTable("socket_io_attachments").execute();
  offer(9000);
  await expect
    .poll(() => lines.join(""))
    .toContain("did not reach the other instances");
});

test("a SQLite deployment moves to PostgreSQL and S3 by restoring its folder", async () => {
  const { DATA_DIR } = await placeForTest(createFolderPlace);
  const lone = await startServer({
    settings: { dataDir: DATA_DIR, databaseUrl: null, s3: null },
  });
  const { phones, strip } = await archivedStrip(lone);
  const cover = await phones[0].http.download(strip.cover);
  await lone.app.stop();

  const env = await placeForTest();
  await runCommand(["restore", DATA_DIR], readSettings(env), () => undefined);
  const moved = await startServer({ env });
  const { userId } = phones[0];
  const token = await moved.app.services.sessions.issue(userId);
  const ada = await moved.phone({ userId, token });
  expect((await ada.strips.rolls()).items).toEqual([strip]);
  expect(await ada.http.download(strip.cover)).toEqual(cover);
});

test("the store lists more files than one page holds", async () => {
  const server = await startServer();
  const keys = Array.from({ length: 1010 }, () => newMediaKey("jpg"));
  for (let from = 0; from < keys.length; from += 10) {
    await Promise.all(
      keys
        .slice(from, from + 10)
        .map((key) => server.app.deps.media.put(key, Buffer.from("x"))),
    );
  }
  expect(await server.mediaKeys()).toEqual(keys.sort());
});
