// npm runs `prepare` when it packs the project or installs it from git, and both need the build.
// It also runs it after installing this checkout's own packages, which needs none.
import { execFileSync } from "node:child_process";
import { realpathSync } from "node:fs";

const isPacking = ["pack", "publish"].includes(process.env.npm_command);
const isGlobal = process.env.npm_config_global === "true";
const project = process.env.npm_config_local_prefix ?? ".";
const isForAnotherProject =
  isGlobal || realpathSync(project) !== realpathSync(".");

// Otherwise npm would report success, and leave a link to its temporary clone.
const isFromGit = process.env._PACOTE_NO_PREPARE_ !== undefined;
if (isGlobal && isFromGit && process.env.npm_config_install_links !== "true") {
  console.error("To install globally from git, add --install-links.");
  process.exit(1);
}

if (isPacking || isForAnotherProject) {
  execFileSync(
    process.execPath,
    ["scripts/run.js", "scripts/buildPackage.ts"],
    {
      // `npm pack` keeps standard output for the tarball's name.
      stdio: ["ignore", 2, 2],
      // The build may first install the checkout's packages, to which these must not apply.
      env: {
        ...process.env,
        npm_config_global: "false",
        npm_config_dry_run: "false",
        npm_config_install_links: "false",
      },
    },
  );
}
