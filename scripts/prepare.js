// npm runs `prepare` when it packs the project or installs it from git, and both need the build.
// It also runs it after installing this checkout's own packages, which needs none.
import { execFileSync } from "node:child_process";
import { realpathSync } from "node:fs";

const isPacking = ["pack", "publish"].includes(process.env.npm_command);
const project = process.env.npm_config_local_prefix ?? ".";
const isForAnotherProject =
  process.env.npm_config_global === "true" ||
  realpathSync(project) !== realpathSync(".");

if (isPacking || isForAnotherProject) {
  execFileSync(
    process.execPath,
    ["scripts/run.js", "scripts/buildPackage.ts"],
    {
      // `npm pack` keeps standard output for the tarball's name.
      stdio: ["ignore", 2, 2],
      env: { ...process.env, npm_config_global: "false" },
    },
  );
}
