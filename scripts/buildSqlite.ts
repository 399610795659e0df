import { spawn } from "node:child_process";
import { ROOT } from "./paths";
import { succeeds } from "./tools";

/** Builds better-sqlite3, unless it has been built for this version of Node. */
export async function buildSqlite(): Promise<void> {
  // In a process of its own, since this one could not load the file a second time.
  const trial = spawn(
    process.execPath,
    ["-e", "require('better-sqlite3')(':memory:')"],
    { cwd: ROOT, stdio: "ignore" },
  );
  if (await succeeds(trial)) return;

  console.error(`Building better-sqlite3 for Node ${process.version}.`);
  const build = spawn(
    "npm rebuild better-sqlite3 --prefix . --loglevel=error",
    {
      cwd: ROOT,
      shell: true,
      stdio: ["ignore", 2, 2],
    },
  );
  if (!(await succeeds(build)))
    throw new Error(
      "better-sqlite3 could not be built. It needs Python, make and a C++ compiler.",
    );
}
