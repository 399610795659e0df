import { expect, test } from "vitest";
import { createLog } from "../src/adapters/log";
import {
  boothOf,
  getReady,
  lockCut,
  shootingBooth,
  uploadPicture,
} from "./factories";
import { expectRefusal, startServer } from "./useServer";

const METRICS_TOKEN = "sixteen characters";

test("metrics are not there without a token, and need it once there is one", async () => {
  const open = await startServer();
  expect((await fetch(`${open.url}/metrics`)).status).toBe(404);
  const { url } = await startServer({ env: { METRICS_TOKEN } });
  expect((await fetch(`${url}/metrics`)).status).toBe(401);
  const headers = { authorization: "Bearer a wrong one" };
  expect((await fetch(`${url}/metrics`, { headers })).status).toBe(401);
});

test("metrics give booths by state, the time to fill, the shutter's spread and failed uploads", async () => {
  const server = await startServer({ env: { METRICS_TOKEN } });
  await (await server.phone("Eve")).booths.open("lobby", "paper");
  const { phones, booth } = await shootingBooth(server);
  for (const phone of phones) await getReady(phone);
  for (const [index, { realtime }] of phones.entries()) {
    await realtime.request("shoot:fired", {
      boothId: booth.id,
      round: 1,
      firedAt: 1000 + index * 5,
    });
  }
  await lockCut(phones[1]);
  await expectRefusal(
    uploadPicture(phones[0], Buffer.from("no picture")),
    "picture_type",
  );

  const response = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  expect((await response.text()).split("\n")).toEqual(
    expect.arrayContaining([
      'booth_booths{state="waiting"} 1',
      'booth_booths{state="shooting"} 1',
      'booth_booths{state="lab"} 0',
      "booth_connections 5",
      "booth_fill_seconds_count 1",
      "booth_shutter_spread_seconds_count 1",
      "booth_shutter_spread_seconds_sum 0.015",
      'booth_upload_failures_total{code="picture_type"} 1',
    ]),
  );
});

test("the log is JSON, and holds no token, code, email, name or address", async () => {
  const lines: string[] = [];
  const log = createLog("debug", { write: (line) => void lines.push(line) });
  const server = await startServer({ log });
  const ada = await server.phone("Ada Lovelace");
  await ada.booths.open("private", "paper");
  const { code } = boothOf(ada);
  const [email, password] = ["ada@example.test", "analytical engine"];
  await server.client().accounts.signUp({ email, password });
  await ada.strips.rolls();
  for (const path of [
    `/j/${code}`,
    `/api/${code}`,
    `/%zz${code}`,
    `/reset-password?token=${ada.token}`,
  ]) {
    await fetch(server.url + path);
  }
  const cause = new Error(
    `550 <${email}> refused at https://example.test/j/${code} for ${ada.token}`,
  );
  const err = Object.assign(
    new Error('invalid input: "Ada Lovelace"', { cause }),
    { code: "22P02", detail: password },
  );
  log.error({ err }, "A request failed");

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      level: "info",
      route: "/api/rolls",
      status: 200,
    }),
  );
  expect(entries.at(-1).err).toMatchObject({
    code: "22P02",
    message: "invalid input: …",
  });
  for (const secret of [
    ada.token,
    code,
    email,
    password,
    "Lovelace",
    "remoteAddress",
  ]) {
    expect(lines.join("")).not.toContain(secret);
  }
});

test("every answer carries the security headers, and HTTPS is demanded only where it exists", async () => {
  const home = await startServer();
  const { headers } = await fetch(`${home.url}/api/nothing`);
  const policy = headers.get("content-security-policy");
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toContain("upgrade-insecure-requests");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.get("referrer-policy")).toBe("no-referrer");
  expect(headers.has("strict-transport-security")).toBe(false);

  const deployed = await startServer({
    env: { PUBLIC_URL: "https://booth.example.org" },
  });
  expect(
    (await fetch(`${deployed.url}/health`)).headers.get(
      "strict-transport-security",
    ),
  ).toMatch(/^max-age=\d+$/);
});
