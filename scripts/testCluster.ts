// Runs the server's tests, and those for several instances, on PostgreSQL and SeaweedFS.
// Any arguments go to vitest.
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createCertificate } from "../apps/server/src/localHttps/certificate";
import { buildSqlite } from "./buildSqlite";
import type { Daemon } from "./cluster/daemon";
import { startPostgres } from "./cluster/postgres";
import { startSeaweed } from "./cluster/seaweed";
import { finish, tests } from "./steps";

await buildSqlite();

const folder = mkdtempSync(join(tmpdir(), "booth-cluster-"));
// PostgreSQL may run as another account, which must be able to reach its own folder.
chmodSync(folder, 0o711);
const started: Daemon[] = [];

async function cleanUp(): Promise<void> {
  await Promise.all(started.map((daemon) => daemon.stop()));
  rmSync(folder, { recursive: true, force: true });
}
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => void cleanUp().then(() => process.exit(1)));
}

try {
  // For the proxy. Node takes a certificate to trust only as it starts.
  process.env.NODE_EXTRA_CA_CERTS = join(folder, "proxy.pem");
  writeFileSync(
    process.env.NODE_EXTRA_CA_CERTS,
    await createCertificate("localhost"),
  );
  process.env.BOOTH_TEST_CLUSTER = JSON.stringify({
    ...(await startPostgres(join(folder, "postgres"), started)),
    ...(await startSeaweed(join(folder, "seaweed"), started)),
  });
  await tests(
    "tests on PostgreSQL and S3",
    "vitest",
    "--project=server",
    "--project=cluster",
    ...process.argv.slice(2),
  );
} finally {
  await cleanUp();
}
finish();
