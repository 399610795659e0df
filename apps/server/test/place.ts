import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** Somewhere new for a server's data. */
export interface Place {
  env: Record<string, string>;
  remove(): Promise<void>;
}

/** A folder for SQLite and the media. */
export async function createFolderPlace(): Promise<Place> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "booth-"));
  return {
    env: { DATA_DIR },
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
}

/** Under `npm run test:cluster`, a PostgreSQL database and a folder in its S3 bucket instead. */
export async function createPlace(): Promise<Place> {
  const folder = await createFolderPlace();
  const servers = process.env.BOOTH_TEST_CLUSTER;
  if (!servers) return folder;

  const cluster = JSON.parse(servers) as Record<string, string>;
  const name = `booth_${randomUUID().replaceAll("-", "")}`;
  async function administer(statement: string): Promise<void> {
    const admin = new pg.Client(cluster.DATABASE_URL);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  }
  await administer(`create database ${name}`);
  const DATABASE_URL = new URL(name, cluster.DATABASE_URL).href;
  return {
    env: { ...folder.env, ...cluster, DATABASE_URL, S3_PREFIX: name },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await folder.remove();
    },
  };
}
