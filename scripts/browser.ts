import { existsSync } from "node:fs";
import { chromium, type Browser } from "playwright-core";
import { find, fromDebian } from "./programs";
import { startTool, succeeds } from "./tools";

const NAMES = ["chromium", "google-chrome", "google-chrome-stable", "chrome"];
const MAC_CHROME =
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

function findBrowser(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => find(name)).find(Boolean) ||
    [MAC_CHROME, chromium.executablePath()].find(existsSync)
  );
}

/** The path of a Chromium. Where there is none, it installs Debian's if it may, and else Playwright's. */
export async function ensureBrowser(): Promise<string> {
  if (!findBrowser()) fromDebian("chromium");
  if (!findBrowser()) {
    await succeeds(
      startTool("playwright", ["install", "chromium", "--no-shell"]),
    );
  }
  const path = findBrowser();
  if (path) return path;
  throw new Error(
    "No browser could be found or installed. Install Chromium or Chrome, or set CHROMIUM_PATH.",
  );
}

const FEATURES_OFF = [
  // Each window would load its address bar's two pages, at a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's, so it repeats what Playwright needs in order to drive a page,
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "PaintHolding",
  "ThirdPartyStoragePartitioning",
  // and what would call the browser's maker.
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

/** A headless Chromium with a made-up camera and microphone, which can reach only this machine. */
export async function launchBrowser(...args: string[]): Promise<Browser> {
  return chromium.launch({
    executablePath: await ensureBrowser(),
    args: [
      "--use-fake-device-for-media-stream",
      `--disable-features=${FEATURES_OFF.join()}`,
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      ...args,
    ],
  });
}
