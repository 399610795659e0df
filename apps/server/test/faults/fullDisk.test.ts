import { execFileSync } from "node:child_process";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite } from "../../src/db/sqlite/open";
import {
  boothOf,
  drawPicture,
  lockCut,
  lockTake,
  NAMES,
  seat,
  uploadPicture,
  type Four,
} from "../factories";
import { createFolderPlace } from "../place";
import { signUp, useProgram } from "../serverProcess";
import { confirmStrip } from "../stripFactories";
import { expectRefusal, placeForTest } from "../useServer";
import { audit } from "./audit";
import { Ledger } from "./party";

const program = useProgram();

async function openDatabase() {
  const { db } = await openSqlite(
    (await placeForTest(createFolderPlace)).DATA_DIR,
  );
  onTestFinished(() => db.destroy());
  const write = (id: string, size = 1, into = db) =>
    into
      .insertInto("relay")
      .values({ id, leftAt: 0, messages: "x".repeat(size) })
      .execute();
  const stored = async () =>
    (await db.selectFrom("relay").select("id").orderBy("id").execute()).map(
      ({ id }) => id,
    );
  return { db, write, stored };
}

test("of the writes that share a commit, one that is refused takes no other with it", async () => {
  const { db, write, stored } = await openDatabase();
  const results = await Promise.allSettled([
    write("a"),
    db.transaction().execute(async (trx) => {
      await write("b", 1, trx);
      expect(await stored()).toEqual([]);
      await write("a", 1, trx);
    }),
    write("c"),
  ]);
  expect(results).toMatchObject([
    { status: "fulfilled" },
    { reason: { code: "SQLITE_CONSTRAINT_PRIMARYKEY" } },
    { status: "fulfilled" },
  ]);
  expect(await stored()).toEqual(["a", "c"]);
});

test("when the database runs out of room, exactly the acknowledged writes are kept", async () => {
  const { db, write, stored } = await openDatabase();
  // SQLite raises this to the present size.
  await sql`pragma max_page_count = 1`.execute(db);
  const sizes = { a: 1, b: 1_000_000, c: 1 };
  const results = await Promise.allSettled(
    Object.entries(sizes).map(([id, size]) => write(id, size)),
  );
  expect(results[1]).toMatchObject({ reason: { code: "SQLITE_FULL" } });
  expect(await stored()).toEqual(
    Object.keys(sizes).filter(
      (_, index) => results[index].status === "fulfilled",
    ),
  );

  await sql`pragma max_page_count = 1000000`.execute(db);
  await write("d", 1_000_000);
  expect(await stored()).toContain("d");
});

// Only Linux can take a running process's room to write away, and give it back, without root.
if (process.platform === "linux") {
  test("a disk that takes no more gives a clear error, and the booth goes on once it has room", async () => {
    const env = await placeForTest(createFolderPlace);
    const server = await program.serve(env);
    const limitFiles = (bytes: string) =>
      execFileSync("prlimit", [
        `--pid=${server.child.pid}`,
        `--fsize=${bytes}:`,
      ]);
    const health = async () => (await fetch(`${server.url}/health`)).status;
    const phones = (await Promise.all(
      NAMES.map((name) => signUp(server.url, name)),
    )) as Four;
    const [ada, ben, ...others] = phones;
    await seat(phones);
    const takeId = await uploadPicture(ada, await drawPicture("red"));

    limitFiles("100");
    await expectRefusal(lockTake(ada, takeId), "unavailable");
    await expect(lockCut(ben)).rejects.toThrow("The server is having trouble");
    await expect.poll(health).toBe(503);
    expect((await ada.strips.rolls()).items).toEqual([]);
    expect(boothOf(ada).seats[0].cut).toBeNull();

    limitFiles("unlimited");
    await expect.poll(health).toBe(200);
    await lockTake(ada, takeId);
    for (const phone of [ben, ...others]) await lockCut(phone);
    await confirmStrip(ada);
    await server.kill();
    expect((await audit(env, new Ledger())).strips).toHaveLength(1);
  });
}
