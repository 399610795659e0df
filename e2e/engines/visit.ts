import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, vi } from "vitest";
import { TestServer } from "../../apps/server/test/harness";
import { Daemon, freePorts } from "../../scripts/cluster/daemon";
import { WEB_BUILD } from "../../scripts/paths";
import type { Engine } from "./engines";
import { findByRole, recordOffences } from "./inPage";

const SCREENSHOTS = join(import.meta.dirname, "../screenshots");
const PATIENCE = { timeout: 60_000, interval: 100 };

/** The web build, with a first script that records offences. */
function watchedBuild(folder: string): string {
  cpSync(WEB_BUILD, folder, { recursive: true });
  writeFileSync(join(folder, "watch.js"), `(${recordOffences})()`);
  const page = join(folder, "index.html");
  const script = `<head><script src="/watch.js"></script>`;
  writeFileSync(page, readFileSync(page, "utf8").replace("<head>", script));
  return folder;
}

/** Starts the engine, and gives a way to send it WebDriver commands. */
async function startSession(
  { program, env, capabilities }: Engine,
  home: string,
) {
  const [port] = await freePorts(1);
  const driver = new Daemon(
    program,
    [`--port=${port}`],
    { env: { ...process.env, ...env, HOME: home } },
    "SIGTERM",
  );
  onTestFinished(() => driver.stop());

  async function send(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await driver.waitFor(() => send("GET", "/status"));
  const { sessionId } = await send("POST", "/session", {
    capabilities: { alwaysMatch: capabilities },
  });
  onTestFinished(() => send("DELETE", `/session/${sessionId}`));
  return (path: string, body?: object) =>
    send(body ? "POST" : "GET", `/session/${sessionId}/${path}`, body);
}

/**
 * A fresh server and one person's browser, for this test. The test fails if a page throws, calls
 * `console.error` or breaks the content security policy.
 */
export async function visitWith(engine: Engine) {
  const home = mkdtempSync(join(tmpdir(), "booth-engine-"));
  onTestFinished(() =>
    rmSync(home, { recursive: true, force: true, maxRetries: 5 }),
  );
  const webRoot = watchedBuild(join(home, "web"));
  const server = await TestServer.start({ settings: { webRoot } });
  onTestFinished(() => server.stop());
  const command = await startSession(engine, home);

  const run = (script: string | ((...args) => unknown), ...args: unknown[]) =>
    command("execute/sync", {
      script: `return ${typeof script === "string" ? script : `(${script})(...arguments)`}`,
      args,
    });
  const find = (role: string, name: string) =>
    vi.waitFor(async () => {
      const element = await run(findByRole, role, name);
      if (!element) throw new Error(`No ${role} is named "${name}".`);
      return element;
    }, PATIENCE);
  const act = async (role: string, name: string, action: string, body = {}) =>
    command(
      `element/${Object.values(await find(role, name))[0]}/${action}`,
      body,
    );

  const screenshot = async () =>
    Buffer.from(await command("screenshot"), "base64");

  onTestFinished(async ({ task }) => {
    mkdirSync(SCREENSHOTS, { recursive: true });
    const file = `${task.name.replace(/\W+/g, "-")}.png`;
    writeFileSync(join(SCREENSHOTS, file), await screenshot());
    expect(await run(`sessionStorage.offences ?? ""`)).toBe("");
  });

  return {
    server,
    run,
    find,
    screenshot,
    open: (path: string) => command("url", { url: server.url + path }),
    press: (name: string, role = "button") => act(role, name, "click"),
    type: (name: string, text: string) =>
      act("textbox", name, "value", { text }),
    sees: (words: string) =>
      expect
        .poll(() => run("document.body.innerText"), PATIENCE)
        .toContain(words),
  };
}
export type Visit = Awaited<ReturnType<typeof visitWith>>;
