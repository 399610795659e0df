import { expect } from "vitest";
import { readSettings } from "../../src/config/settings";
import { MediaKeyRepository } from "../../src/repositories/mediaKeyRepository";
import { openStorage, type Storage } from "../../src/storage";
import type { Ledger } from "./party";

const lost = (promised: string[], found: string[]) =>
  promised.filter((entry) => !found.includes(entry));

/** With no server running: all that was acknowledged is stored, and every row's file is there. */
export async function audit(
  env: Record<string, string>,
  { seats, takes, cuts, strips, credits }: Ledger,
) {
  // Copied first, since answers that were on their way may still arrive.
  const promised = structuredClone({ seats, takes, cuts, strips, credits });
  const storage = await openStorage(readSettings(env));
  try {
    const rows = await readRows(storage);
    expect({
      seats: lost(
        promised.seats,
        rows.seats.map(({ boothId, userId }) => `${boothId} ${userId}`),
      ),
      takes: lost(
        promised.takes,
        rows.takes.map(({ id }) => id),
      ),
      cuts: lost(
        promised.cuts,
        rows.seats.map(({ cut }) => cut && JSON.parse(cut).pictureId),
      ),
      strips: lost(
        promised.strips,
        rows.strips.map(({ id }) => id),
      ),
    }).toEqual({ seats: [], takes: [], cuts: [], strips: [] });

    for (const { id, emulsion } of rows.users) {
      const entries = rows.walletTxs.filter(({ userId }) => userId === id);
      const acknowledged = promised.credits.filter((userId) => userId === id);
      expect(entries.length).toBeGreaterThanOrEqual(acknowledged.length);
      expect(emulsion).toBe(entries.reduce((sum, { delta }) => sum + delta, 0));
    }

    const files: string[] = [];
    for await (const page of storage.media.list())
      files.push(...page.map(({ key }) => key));
    for await (const keys of new MediaKeyRepository(storage.db).used()) {
      expect(lost(keys, files)).toEqual([]);
    }
    return rows;
  } finally {
    await storage.close();
  }
}

const readRows = ({ db }: Storage) =>
  db
    .transaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute(async (trx) => ({
      booths: await trx.selectFrom("booths").selectAll().execute(),
      seats: await trx.selectFrom("seats").selectAll().execute(),
      takes: await trx.selectFrom("takes").selectAll().execute(),
      strips: await trx.selectFrom("strips").selectAll().execute(),
      users: await trx.selectFrom("users").selectAll().execute(),
      walletTxs: await trx.selectFrom("walletTxs").selectAll().execute(),
    }));
