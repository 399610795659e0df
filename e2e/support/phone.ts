import { join } from "node:path";
import type { Browser } from "playwright-core";
import { expect } from "vitest";
import type { TestServer, TestUser } from "../../apps/server/test/harness";
import { seriousFindings } from "./axe";
import { aimCamera, type Camera } from "./camera";
import { dropNewBuiltIns } from "./floor";
import { guard } from "./guard";
import { openLine } from "./line";

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 402, height: 874 },
  desktop: { width: 1280, height: 800 },
  tv: { width: 1920, height: 1080 },
};

export interface PhoneOptions {
  name?: string;
  /** Another device of someone who already has an account. */
  user?: TestUser;
  signedIn?: boolean;
  camera?: Camera;
  microphone?: "granted" | "denied";
  viewport?: keyof typeof VIEWPORTS;
  /** Device pixels for each CSS pixel. */
  density?: number;
  hasTouch?: boolean;
  /** Where the browser goes first. With null it waits, so that a test can prepare the page. */
  path?: string | null;
  /** Lets the service worker install. `page.route` then misses the app's own files. */
  serviceWorker?: boolean;
  /** Origins besides the server's that the page may visit. */
  alsoVisits?: string[];
}

const SCREENSHOTS = join(import.meta.dirname, "../screenshots");
const TIMEOUT_MS = 30_000;

/** One person's browser, with its own storage, camera and connection. */
export async function openPhone(
  browser: Browser,
  server: Pick<TestServer, "url" | "createUser">,
  report: (offence: string) => void,
  {
    name = "Ada",
    user: existing,
    signedIn = true,
    camera = "#808080",
    microphone = "granted",
    viewport = "phone",
    density = 1,
    hasTouch = false,
    path = "/",
    serviceWorker = false,
    alsoVisits = [],
  }: PhoneOptions,
) {
  const user = signedIn ? (existing ?? (await server.createUser(name))) : null;
  const localStorage = user
    ? [{ name: "sessionToken", value: user.token }]
    : [];
  const line = await openLine();
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: VIEWPORTS[viewport],
    deviceScaleFactor: density,
    hasTouch,
    proxy: line.proxy,
    serviceWorkers: serviceWorker ? "allow" : "block",
    storageState: {
      cookies: [],
      origins: [{ origin: server.url, localStorage }],
    },
    // Whatever is not granted here is denied.
    permissions: [
      "clipboard-read",
      "clipboard-write",
      ...(camera === "denied" ? [] : ["camera"]),
      ...(microphone === "denied" ? [] : ["microphone"]),
    ],
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  await guard(context, [server.url, ...alsoVisits], (offence) =>
    report(`${name}'s page ${offence}`),
  );
  await context.addInitScript(dropNewBuiltIns);
  if (camera !== "denied") await aimCamera(context, camera);

  const page = await context.newPage();
  if (path !== null) await page.goto(path);

  return {
    name,
    context,
    page,
    /** For `server.phone(user)`, which acts as this person from Node. */
    get user(): TestUser {
      if (!user) throw new Error(`${name} started signed out.`);
      return user;
    },

    button: (label: string | RegExp) =>
      page.getByRole("button", { name: label, exact: true }),
    tab: (label: string) => page.getByRole("tab", { name: label }),
    /** Waits until these words are on show. */
    sees: (words: string | RegExp) =>
      page.getByText(words).filter({ visible: true }).first().waitFor(),

    /** The device knows that it has no network, and its open connections end. */
    async setOffline(offline: boolean) {
      line.setCut(offline);
      await context.setOffline(offline);
    },
    /** The device still believes in its network, but nothing reaches the server. */
    setUnreachable: line.setCut,

    /** Saves `e2e/screenshots/NAME.png`. */
    screenshot: (file: string) =>
      page.screenshot({ path: join(SCREENSHOTS, `${file}.png`) }),
    async expectAccessible() {
      expect(await seriousFindings(page)).toEqual([]);
    },

    async close() {
      await context.close();
      line.close();
    },
  };
}
export type BrowserPhone = Awaited<ReturnType<typeof openPhone>>;
