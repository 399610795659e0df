import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";
import { TestServer } from "./harness";

const PAGE = "<title>Shared Photo Booth</title>";
const SCRIPT = "start();";
const folder = mkdtempSync(join(tmpdir(), "booth-web-"));
let server: TestServer;

beforeAll(async () => {
  const webRoot = join(folder, "web");
  mkdirSync(join(webRoot, "_expo"), { recursive: true });
  for (const [name, content] of Object.entries({
    "index.html": PAGE,
    "service-worker.js": SCRIPT,
    "_expo/index-1f.js": SCRIPT,
    "_expo/index-1f.js.br": brotliCompressSync(SCRIPT),
    "_expo/index-1f.js.gz": gzipSync(SCRIPT),
    "../beside.txt": "not part of the build",
  })) {
    writeFileSync(join(webRoot, name), content);
  }
  server = await TestServer.start({ settings: { webRoot } });
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const get = (path, headers = {}) => fetch(server.url + path, { headers });
const AS_BROWSER = { accept: "text/html,*/*" };

test("every screen's address gives the app's page, never from a cache", async () => {
  for (const path of ["/", "/rolls", "/legal/terms?from=chat"]) {
    const response = await get(path, AS_BROWSER);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get("cache-control")).toBe("no-cache");
  }
});

test.each([
  ["gzip, br", "br"],
  ["gzip", "gzip"],
  ["identity", null],
])(
  "a browser that takes %s gets a hashed file as %s, to keep",
  async (takes, gets) => {
    const response = await get("/_expo/index-1f.js", {
      "accept-encoding": takes,
    });
    expect(await response.text()).toBe(SCRIPT);
    expect(response.headers.get("content-encoding")).toBe(gets);
    expect(response.headers.get("content-type")).toMatch(/javascript/);
    expect(response.headers.get("cache-control")).toMatch(/immutable/);
    expect(response.headers.get("vary")).toMatch(/accept-encoding/i);
  },
);

test("the service worker is checked for changes each time", async () => {
  const response = await get("/service-worker.js");
  expect(await response.text()).toBe(SCRIPT);
  expect(response.headers.get("cache-control")).toBe("no-cache");
});

test.each([
  "/api/nothing",
  "/_expo/index-old.js",
  "/..%2Fbeside.txt",
  "/a%00.js",
  `/${"long".repeat(100)}.js`,
])("%s is refused, and not answered with the page", async (path) => {
  const response = await get(path, AS_BROWSER);
  expect([400, 404]).toContain(response.status);
  expect(await response.json()).toHaveProperty("code");
});
