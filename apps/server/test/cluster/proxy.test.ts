// The Caddyfiles of docs/hosting.md, run as they are written but for their addresses.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { CLOCK_PROBE } from "@booth/protocol";
import { io } from "socket.io-client";
import { expect, onTestFinished, test } from "vitest";
import { Daemon, freePorts } from "../../../../scripts/cluster/daemon";
import { caddyProgram } from "../../../../scripts/cluster/programs";
import { ROOT } from "../../../../scripts/paths";
import { boothOf, lockCut, NAMES, seat, SEAT_COLOURS } from "../factories";
import { drawFrame, goLive } from "../liveSeat";
import { createFolderPlace } from "../place";
import { confirmStrip } from "../stripFactories";
import { placeForTest, startServer } from "../useServer";

const [FOR_ONE, SITE_FOR_SEVERAL] = [
  ...readFileSync(join(ROOT, "docs/hosting.md"), "utf8").matchAll(
    /```caddyfile\n(.*?)```/gs,
  ),
].map(([, text]) => text.trim());
const FOR_SEVERAL = FOR_ONE.replace(/booth\.example\.org.*/s, SITE_FOR_SEVERAL);
const BEHIND_PROXY = {
  PUBLIC_URL: "https://booth.example.org",
  TRUST_PROXY: "loopback",
};

/** On loopback, with no admin endpoint and no certificate authority. */
async function startCaddy(caddyfile, servers) {
  const { DATA_DIR: folder } = await placeForTest(createFolderPlace);
  const [port] = await freePorts(1);
  const url = `https://127.0.0.1:${port}`;
  const pem = process.env.NODE_EXTRA_CA_CERTS;
  const file = join(folder, "Caddyfile");
  const upstreams = servers.map((server) => new URL(server.url).host);
  writeFileSync(
    file,
    caddyfile
      .replace(/[\d.]+:3000/g, () => upstreams.shift())
      .replace("{", "{\nadmin off\nauto_https off\nskip_install_trust")
      .replace(
        "booth.example.org {",
        `${url} {\nbind 127.0.0.1\ntls ${pem} ${pem}`,
      ),
  );
  const caddy = new Daemon(
    caddyProgram(),
    ["run", "--config", file],
    { env: { HOME: folder } },
    "SIGKILL",
  );
  onTestFinished(() => caddy.stop());
  await caddy.waitFor(() => fetch(`${url}/health`));
  return { url, caddy };
}

async function expectAllTiles(phones) {
  const seats = await Promise.all(
    phones.map(async (phone, index) =>
      goLive(phone, await drawFrame(SEAT_COLOURS[index])),
    ),
  );
  for (const { live } of seats) live.show();
  for (const viewer of seats) {
    for (const sender of seats.filter((other) => other !== viewer))
      await expect.poll(() => viewer.sees(sender)).toEqual(sender.jpeg);
  }
}

test("one server behind the proxy makes a strip over HTTPS, and the proxy's log holds no invite code", async () => {
  const server = await startServer({ env: BEHIND_PROXY });
  const { url, caddy } = await startCaddy(FOR_ONE, [server]);
  const phones = await Promise.all(
    NAMES.map((name) => server.phone(name, url)),
  );
  const { code } = await seat(phones);
  await expectAllTiles(phones);
  for (const phone of phones) await lockCut(phone);
  await expect.poll(() => boothOf(phones[0]).state).toBe("lab");
  const { print } = await confirmStrip(phones[0]);
  expect((await phones[3].http.download(print)).length).toBeGreaterThan(0);

  await server.app.stop();
  expect((await fetch(`${url}/j/${code}`)).status).toBe(502);
  await expect.poll(() => caddy.output).toContain('"status":502');
  expect(caddy.output).not.toContain(code);
});

test("two instances behind the proxy show all tiles, keep a long-polling session, and survive one's stop", async () => {
  const env = { ...(await placeForTest()), ...BEHIND_PROXY };
  const servers = await Promise.all([1, 2].map(() => startServer({ env })));
  const { url } = await startCaddy(FOR_SEVERAL, servers);

  // Several booths, since one could land whole on an instance by chance.
  for (let count = 0; count < 4; count += 1) {
    const phones = await Promise.all(
      NAMES.map((name) => servers[0].phone(name, url)),
    );
    await seat(phones);
    await expectAllTiles(phones);
  }

  const { token } = await servers[0].createUser("Eve");
  const polling = io(url, {
    transports: ["polling"],
    auth: { token, deviceId: "eve" },
    reconnection: false,
  });
  onTestFinished(() => void polling.disconnect());
  for (let count = 0; count < 10; count += 1)
    expect(
      await polling.timeout(10_000).emitWithAck(CLOCK_PROBE),
    ).toBeGreaterThan(0);

  await servers[0].app.stop();
  for (let count = 0; count < 10; count += 1)
    expect((await fetch(`${url}/health`)).status).toBe(200);
});
