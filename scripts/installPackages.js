import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const packagesIn = (lockFile) =>
  existsSync(lockFile)
    ? JSON.parse(readFileSync(lockFile, "utf8")).packages
    : {};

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
  // Only better-sqlite3 needs its script, which `buildSqlite` runs beside other work.
  const { status } = spawnSync(
    `npm ${verb} --prefix . --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`,
    // npm's output goes to stderr, which leaves stdout to the script.
    { cwd: folder, shell: true, stdio: ["ignore", 2, 2] },
  );
  if (status !== 0) throw new Error(`npm ${verb} failed in ${folder}.`);
}
