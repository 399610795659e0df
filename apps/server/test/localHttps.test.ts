import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { readFileSync, statSync } from "node:fs";
import { get } from "node:https";
import { connect } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { inviteApi, TEST_STORE } from "@booth/protocol";
import { renderUnicodeCompact } from "uqr";
import { expect, onTestFinished, test } from "vitest";
import { keptCertificate } from "../src/localHttps/certificate";
import { createFolderPlace } from "./place";
import { signUp, useProgram } from "./serverProcess";
import { placeForTest } from "./useServer";

const program = useProgram();

test("a party serves HTTPS with no HSTS and no test purchases, and its address goes into invites", async () => {
  const env = await placeForTest(createFolderPlace);
  const party = program.run(
    { ...env, HOST: "127.0.0.1", PUBLIC_URL: "https://booth.example.org" },
    "party",
  );
  await expect
    .poll(() => party.stdout, { timeout: 50_000 })
    .toContain("firewall");
  expect(party.stdout).toContain("Accept the Risk");
  expect(party.url).toMatch(/^https:\/\/127\.0\.0\.1:\d+$/);
  expect(party.stdout).toContain(
    renderUnicodeCompact(party.url, { border: 2 }),
  );

  const ca = readFileSync(join(env.DATA_DIR, "party.pem"));
  const [response] = await once(
    get(party.url + inviteApi.origin.path, { ca }),
    "response",
  );
  expect(await json(response)).toEqual({ origin: party.url });
  expect(response.headers).not.toHaveProperty("strict-transport-security");

  const host = await signUp(party.url.replace("https", "http"), "Ada");
  expect(await host.invites.origin()).toBe(party.url);
  await expect(
    host.emulsion.redeem({
      store: TEST_STORE,
      packId: "emulsion_50",
      proof: "any",
    }),
  ).rejects.toMatchObject({ code: "packs_unavailable" });

  const silent = connect(new URL(party.url).port, "127.0.0.1").on(
    "error",
    () => undefined,
  );
  onTestFinished(() => void silent.destroy());
  await once(silent, "connect");
  expect(await party.kill("SIGTERM")).toBe(0);
  expect(party.stderr).toBe("");
});

test("the certificate is private, meets Apple's rules, and is kept until the address changes", async () => {
  const { DATA_DIR } = await placeForTest(createFolderPlace);
  const pem = await keptCertificate(DATA_DIR, "192.168.1.20");
  const certificate = new X509Certificate(pem);
  expect(statSync(join(DATA_DIR, "party.pem")).mode & 0o077).toBe(0);
  expect(certificate).toMatchObject({
    ca: false,
    keyUsage: ["1.3.6.1.5.5.7.3.1"],
    subjectAltName:
      "IP Address:192.168.1.20, DNS:localhost, IP Address:127.0.0.1",
  });
  const days =
    (Date.parse(certificate.validTo) - Date.parse(certificate.validFrom)) /
    86_400_000;
  expect(days).toBeLessThan(398);

  expect(await keptCertificate(DATA_DIR, "192.168.1.20")).toBe(pem);
  const next = new X509Certificate(await keptCertificate(DATA_DIR, "10.0.0.7"));
  expect(next.checkIP("10.0.0.7")).toBe("10.0.0.7");
  // Firefox refuses outright a second certificate with the same issuer and number.
  expect(next.serialNumber).not.toBe(certificate.serialNumber);
});
