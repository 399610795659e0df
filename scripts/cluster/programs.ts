// Finds PostgreSQL and SeaweedFS, and installs whichever is missing from conda-forge.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { homedir } from "node:os";
import { delimiter, dirname, join } from "node:path";

export const IS_ROOT = process.getuid?.() === 0;

/** Root's programs go where the account that PostgreSQL then runs as can read them. */
const CACHE = join(
  IS_ROOT ? "/var/cache" : join(homedir(), ".cache"),
  "shared-photo-booth",
);
const DEBIAN_POSTGRES = "/usr/lib/postgresql";

function find(program: string, ...moreFolders: string[]): string | undefined {
  return [...(process.env.PATH ?? "").split(delimiter), ...moreFolders]
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

function fromCondaForge(name: string, program: string): string | undefined {
  const prefix = join(CACHE, name);
  const path = join(prefix, "bin", program);
  const conda = find("micromamba") ?? find("mamba") ?? find("conda");
  if (!existsSync(path) && conda) {
    console.error(`Installing ${name} from conda-forge into ${prefix}.`);
    const channel = ["--override-channels", "-c", "conda-forge"];
    spawnSync(conda, ["create", "-y", "-q", "-p", prefix, ...channel, name], {
      stdio: ["ignore", 2, 2],
    });
  }
  return existsSync(path) ? path : undefined;
}

function installedPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
    : [];
  return find(
    "initdb",
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, "bin")),
  );
}

function missing(name: string): never {
  throw new Error(
    `${name} is not on the PATH and could not be installed. Install it, or micromamba.`,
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
