// `npm run party` on one made-up computer, and its guests on another. Neither has a way out.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { chromium } from "playwright-core";
import { expect, onTestFinished, test } from "vitest";
import { createFolderPlace } from "../../apps/server/test/place";
import { Run } from "../../apps/server/test/serverProcess";
import { placeForTest } from "../../apps/server/test/useServer";
import { ensureBrowser } from "../../scripts/browser";
import { ROOT } from "../../scripts/paths";
import { aimCamera } from "../support/camera";
import { quartersOf } from "../support/shooting";

const ORIGIN = "https://192.168.50.1:3000";

/** A network namespace, which lasts until the test ends. `enter` runs a command in it. */
async function createComputer() {
  const holder = spawn("unshare", ["--net", "sh", "-c", "echo; exec cat"]);
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, "data");
  const enter = ["--net", "--target", String(holder.pid)];
  const ip = (words) =>
    execFileSync("nsenter", [...enter, "/sbin/ip", ...words.split(" ")]);
  ip("link set lo up");
  return { pid: holder.pid, enter, ip };
}

async function launchOn({ pid, enter }, folder) {
  const executablePath = join(folder, `chromium-${pid}`);
  const script = `#!/bin/sh\nexec nsenter ${enter.join(" ")} "${await ensureBrowser()}" "$@"\n`;
  writeFileSync(executablePath, script, { mode: 0o700 });
  const browser = await chromium.launch({
    executablePath,
    args: ["--use-fake-device-for-media-stream", "--no-proxy-server"],
  });
  onTestFinished(() => browser.close());
  return browser;
}

async function openPage(browser, colour) {
  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    permissions: ["camera", "clipboard-read", "clipboard-write"],
  });
  context.setDefaultTimeout(60_000);
  await aimCamera(context, colour);
  return context.newPage();
}

const press = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

test("four people in one room make a strip with their cameras, past the browser's warning", async () => {
  const [laptop, phones] = [await createComputer(), await createComputer()];
  laptop.ip(`link add name wifi type veth peer name wifi netns ${phones.pid}`);
  for (const [index, { ip }] of [laptop, phones].entries()) {
    ip(`address add 192.168.50.${index + 1}/24 dev wifi`);
    ip("link set dev wifi up");
  }
  const { DATA_DIR } = await placeForTest(createFolderPlace);
  const party = new Run(
    spawn("nsenter", [...laptop.enter, "npm", "run", "party"], {
      cwd: ROOT,
      env: { ...process.env, DATA_DIR, HOST: "", PORT: "" },
    }),
  );
  onTestFinished(async () => void (await party.kill("SIGTERM")));
  await expect.poll(() => party.url, { timeout: 120_000 }).toBe(ORIGIN);

  const ada = await openPage(await launchOn(laptop, DATA_DIR), "#f00");
  await ada.goto("http://localhost:3000");
  await press(ada, "Create account");
  await ada.getByLabel("Email").fill("ada@example.com");
  await ada.getByLabel("Password").fill("four friends");
  await press(ada, "Create account");
  await ada.getByLabel("Display name").fill("Ada");
  await press(ada, "Continue");
  await press(ada, "Open booth");
  await ada.getByRole("radio", { name: "Private" }).click();
  await press(ada, "Open");
  await press(ada, "Show me live");
  await press(ada, "Share invite");
  const readLink = async () =>
    /http\S+/.exec(
      await ada.evaluate(() => navigator.clipboard.readText()),
    )?.[0];
  await expect.poll(readLink).toContain(`${ORIGIN}/j/`);
  expect(await ada.getByText("only on this computer").count()).toBe(0);
  const link = await readLink();

  const browser = await launchOn(phones, DATA_DIR);
  const pages = [ada];
  for (const [name, colour] of [
    ["Ben", "#0f0"],
    ["Cleo", "#00f"],
    ["Dev", "#ff0"],
  ]) {
    const page = await openPage(browser, colour);
    pages.push(page);
    // As Safari on iOS is said to, with a certificate that was only accepted.
    if (name === "Cleo")
      await page.routeWebSocket(/./, (socket) => socket.close());
    const typed = name === "Dev" ? link.replace("https", "http") : link;
    await expect(page.goto(typed)).rejects.toThrow(
      "ERR_CERT_AUTHORITY_INVALID",
    );
    await page.locator("#details-button").click();
    await page.locator("#proceed-link").click();
    await page.getByLabel("Display name").fill(name);
    await press(page, "Sit down");
    if (name === "Ben")
      await page.getByRole("img", { name: "Ada, live" }).waitFor();
  }

  for (const page of pages) await press(page, "Lock cut");
  const cover = pages[3].getByRole("img", { name: "Cover" });
  await expect
    .poll(async () => quartersOf(await cover.screenshot()))
    .toEqual(["red", "green", "blue", "yellow"]);
  await press(ada, "Confirm");
  for (const page of pages)
    await page.getByRole("button", { name: "Save to library" }).waitFor();
});
