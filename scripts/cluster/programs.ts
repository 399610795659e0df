// Finds PostgreSQL, SeaweedFS and Caddy, and installs whichever is missing from conda-forge.
import { existsSync, readdirSync } from "node:fs";
import { dirname, join } from "node:path";
import { find, fromCondaForge, missing } from "../programs";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";

function installedPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
    : [];
  return find(
    "initdb",
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, "bin")),
  );
}

/** The folder that holds `initdb` and `postgres`. */
export const postgresFolder = (): string =>
  dirname(
    installedPostgres() ??
      fromCondaForge("postgresql", "initdb") ??
      missing("PostgreSQL"),
  );

export const seaweedProgram = (): string =>
  find("weed") ?? fromCondaForge("seaweedfs", "weed") ?? missing("SeaweedFS");

export const caddyProgram = (): string =>
  find("caddy") ?? fromCondaForge("caddy", "caddy") ?? missing("Caddy");
