import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { Daemon, freePorts } from "./daemon";
import { IS_ROOT } from "../programs";
import { postgresFolder } from "./programs";

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

export async function startPostgres(folder: string, started: Daemon[]) {
  const programs = postgresFolder();
  const password = randomUUID();
  mkdirSync(folder);
  writeFileSync(join(folder, "password"), password);
  if (IS_ROOT) {
    for (const path of [folder, join(folder, "password")])
      chownSync(path, NOBODY.uid, NOBODY.gid);
  }
  const options = { cwd: folder, ...(IS_ROOT && NOBODY) };
  execFileSync(
    join(programs, "initdb"),
    [
      "--pgdata=data",
      "--username=booth",
      "--pwfile=password",
      "--auth=password",
      "--encoding=UTF8",
      "--no-locale",
      "--no-sync",
    ],
    options,
  );

  const [port] = await freePorts(1);
  const settings = {
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 300,
    // Each test makes a database, and none cuts this server's power.
    fsync: "off",
  };
  const args = Object.entries(settings).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const daemon = new Daemon(
    join(programs, "postgres"),
    ["-D", "data", ...args],
    options,
    "SIGQUIT",
  );
  started.push(daemon);

  const DATABASE_URL = `postgres://booth:${password}@127.0.0.1:${port}/postgres`;
  await daemon.waitFor(async () => {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.end();
  });
  return { DATABASE_URL };
}
