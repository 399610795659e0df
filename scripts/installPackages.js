import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const packagesIn = (lockFile) =>
  existsSync(lockFile)
    ? JSON.parse(readFileSync(lockFile, "utf8")).packages
    : {};

function npm(folder, command) {
  const { status } = spawnSync(
    `npm ${command} --prefix . --loglevel=error`,
    // npm's output goes to stderr, which leaves stdout to the script.
    { cwd: folder, shell: true, stdio: ["ignore", 2, 2] },
  );
  if (status !== 0) throw new Error(`npm ${command} failed in ${folder}.`);
}

/** Brings a folder's packages in line with its lock file, unless they already are. */
export function installPackages(folder) {
  const wanted = packagesIn(join(folder, "package-lock.json"));
  // npm writes this record last, so an install that was cut short has none.
  const present = packagesIn(join(folder, "node_modules/.package-lock.json"));
  const complete = Object.entries(wanted).every(
    ([path, { version, optional }]) =>
      !path.includes("node_modules/") ||
      optional ||
      (path in present && present[path].version === version),
  );
  if (complete) return;

  console.error(`Installing packages in ${folder}. This can take minutes.`);
  // In place of npm's warning for each of some eighty packages.
  if (parseInt(process.versions.node) < 22)
    console.error(
      "Expo prefers Node 22.13 or later. Only a native phone build needs it.",
    );
  const verb = Object.keys(present).length === 0 ? "ci" : "install";
  npm(folder, `${verb} --include=dev --no-audit --no-fund`);
}

/** better-sqlite3 is built for one version of Node, and fails to load under another. */
export function rebuildForThisNode(folder) {
  // In a process of its own, since this one could not load the file a second time.
  const { status } = spawnSync(
    process.execPath,
    ["-e", "require('better-sqlite3')(':memory:')"],
    { cwd: folder },
  );
  if (status === 0) return;
  console.error(`Rebuilding better-sqlite3 for Node ${process.version}.`);
  npm(folder, "rebuild better-sqlite3");
}
