// Makes a strip in WebKit and in Firefox. Any arguments go to vitest.
import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { buildSqlite } from "./buildSqlite";
import { ROOT } from "./paths";
import { find, fromCondaForge, fromDebian, missing } from "./programs";
import { finish, tests } from "./steps";
import { buildWeb } from "./web/build";

const PACKAGES = [
  "firefox-esr",
  "webkit2gtk-driver",
  ...["plugins-good", "plugins-bad", "libav"].map(
    (name) => `gstreamer1.0-${name}`,
  ),
  "iproute2",
  "xauth",
  "xvfb",
];

/** Installs and builds, and then runs this script again with a display and no network but loopback. */
async function runIsolated(): Promise<void> {
  if (!fromDebian(...PACKAGES)) {
    throw new Error(
      `These tests need Debian, with: apt-get install ${PACKAGES.join(" ")}`,
    );
  }
  const geckodriver =
    find("geckodriver") ??
    fromCondaForge("geckodriver", "geckodriver") ??
    missing("geckodriver");
  await Promise.all([buildSqlite(), buildWeb()]);

  // Firefox calls its maker's servers, whatever its preferences say.
  const { status } = spawnSync(
    "unshare",
    [
      ...["--net", "--map-root-user", "sh", "-c"],
      ...[
        '/sbin/ip link set lo up && exec xvfb-run --auto-servernum "$@"',
        "sh",
      ],
      ...[
        process.execPath,
        join(ROOT, "scripts/run.js"),
        ...process.argv.slice(1),
      ],
    ],
    {
      stdio: "inherit",
      env: { ...process.env, BOOTH_TEST_GECKODRIVER: geckodriver },
    },
  );
  process.exitCode = status ?? 1;
}

if (process.env.BOOTH_TEST_GECKODRIVER) {
  await tests(
    "WebKit and Firefox",
    "vitest",
    "--project=engines",
    ...process.argv.slice(2),
  );
  finish();
} else {
  await runIsolated();
}
