import { request } from "node:http";
import { json } from "node:stream/consumers";
import { CLOCK_PROBE, MAX_PICTURE_BYTES } from "@booth/protocol";
import { io } from "socket.io-client";
import { expect, onTestFinished, test, vi } from "vitest";
import { drawPicture, lockCut, seat, uploadPicture } from "./factories";
import type { TestServer, TestUser } from "./harness";
import { dialLive } from "./liveSeat";
import { confirmStrip } from "./stripFactories";
import { expectRefusal, startServer } from "./useServer";

const MINUTE = 60_000;

/** A socket without the app's patience: it resolves to "connected", or to why it was refused. */
function dial(server: TestServer, { token }: TestUser, extraHeaders = {}) {
  const socket = io(server.url, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    auth: { token, deviceId: "test" },
    extraHeaders,
  });
  onTestFinished(() => void socket.disconnect());
  const outcome = new Promise<string>((resolve) => {
    socket.on("connect", () => resolve("connected"));
    socket.on("connect_error", (error) => resolve(error.message));
  });
  return { socket, outcome };
}

/** Announces a portrait and holds its body back. */
function beginUpload(server: TestServer, { token }: TestUser, bytes: number) {
  const upload = request(`${server.url}/api/me/portrait`, {
    method: "PUT",
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "image/jpeg",
      "content-length": bytes,
    },
  });
  upload.on("error", () => undefined).flushHeaders();
  onTestFinished(() => void upload.destroy());
  const refusal = new Promise((resolve) =>
    upload.on("response", (response) => resolve(json(response))),
  );
  return { upload, refusal };
}

const statusFor = async (server: TestServer, forwardedFor: string) =>
  (
    await fetch(`${server.url}/api/lobby`, {
      headers: { "x-forwarded-for": forwardedFor },
    })
  ).status;

test("an address is refused past its rate until the minute is over, whatever it claims to be", async () => {
  const server = await startServer({
    limits: { requestsAMinuteForAddress: 2 },
  });
  expect(await statusFor(server, "192.0.2.1")).toBe(401);
  expect(await statusFor(server, "192.0.2.2")).toBe(401);
  expect(await statusFor(server, "192.0.2.3")).toBe(429);
  expect(await dial(server, await server.createUser("Ada")).outcome).not.toBe(
    "connected",
  );
  expect((await fetch(`${server.url}/health`)).status).toBe(200);

  server.clock.skip(MINUTE);
  expect(await statusFor(server, "192.0.2.4")).toBe(401);
});

test("behind a named proxy, requests and sockets count for the address that the proxy saw", async () => {
  const server = await startServer({
    env: { TRUST_PROXY: "loopback" },
    limits: { requestsAMinuteForAddress: 2 },
  });
  const ada = await server.createUser("Ada");
  const from = (address: string) =>
    dial(server, ada, { "x-forwarded-for": address }).outcome;

  expect(await from("192.0.2.1")).toBe("connected");
  expect(await statusFor(server, "198.51.100.9, 192.0.2.1")).toBe(429);
  expect(await from("::ffff:192.0.2.1")).not.toBe("connected");
  expect(await from("2001:db8::1")).toBe("connected");
  expect(await statusFor(server, "2001:db8::2")).toBe(429);
  expect(await statusFor(server, "2001:db8:0:1::2")).toBe(401);
  expect(await statusFor(server, "not an address")).toBe(401);
});

test("an account is refused past its rate, and its neighbour is not", async () => {
  const server = await startServer({
    limits: { requestsAMinuteForAccount: 1 },
  });
  const [ada, ben] = [await server.phone("Ada"), await server.phone("Ben")];
  await ada.strips.rolls();
  await expectRefusal(ada.strips.rolls(), "busy");
  expect((await ben.strips.rolls()).items).toEqual([]);
});

test("connections are limited for an account, even at once, and for the instance", async () => {
  const server = await startServer({ limits: { connectionsForAccount: 2 } });
  const ada = await server.createUser("Ada");
  const dials = [1, 2, 3].map(() => dial(server, ada));
  const outcomes = await Promise.all(dials.map(({ outcome }) => outcome));
  expect(outcomes.toSorted()).toEqual([
    expect.stringContaining("too many devices"),
    "connected",
    "connected",
  ]);
  dials[outcomes.indexOf("connected")].socket.disconnect();
  await expect.poll(() => dial(server, ada).outcome).toBe("connected");

  const small = await startServer({ env: { MAX_CONNECTIONS: "1" } });
  expect(await dial(small, await small.createUser("Ben")).outcome).toBe(
    "connected",
  );
  expect(await dial(small, await small.createUser("Cleo")).outcome).not.toBe(
    "connected",
  );
});

test("a socket that floods is refused and closed, and so is one that sends too much at once", async () => {
  const server = await startServer({
    limits: { eventsAMinuteForConnection: 2 },
  });
  const ada = await server.createUser("Ada");
  const { socket } = dial(server, ada);
  const closed = new Promise((resolve) => socket.on("disconnect", resolve));
  const answers = await Promise.all(
    [1, 2, 3].map(() => socket.emitWithAck(CLOCK_PROBE)),
  );
  expect(answers).toMatchObject([
    expect.any(Number),
    expect.any(Number),
    { error: { code: "busy" } },
  ]);
  expect(await closed).toBe("io server disconnect");

  await expect(
    dial(server, ada).socket.emitWithAck("booth:join", "x".repeat(20_000)),
  ).rejects.toThrow("disconnected");
});

test("a socket that talks on and never reads is let go", async () => {
  const server = await startServer();
  const ada = await server.createUser("Ada");
  const { socket, outcome } = dial(server, ada);
  await outcome;
  const { ws } = socket.io.engine.transport;
  ws.pause();
  onTestFinished(() => ws.terminate());
  const { deps, services } = server.app;
  deps.publisher.toUsers([ada.userId], "cut:locked", {
    preview: Buffer.alloc(50_000_000),
  });

  await expect
    .poll(async () => {
      server.clock.skip(MINUTE);
      socket.emit(CLOCK_PROBE);
      return (await services.metrics.connections.get()).values[0].value;
    })
    .toBe(0);
});

test("a body that is too large is refused before it is sent", async () => {
  const server = await startServer();
  const { refusal } = beginUpload(
    server,
    await server.createUser("Ada"),
    MAX_PICTURE_BYTES + 1,
  );
  expect(await refusal).toMatchObject({
    code: "too_large",
    message: expect.stringContaining("10 MB"),
  });
});

test.each([
  ["an account's", { uploadsForAccount: 1 }, true],
  ["the instance's", { uploadBytes: 600_000 }, false],
])(
  "uploads past %s share are refused unread, and one that is abandoned makes room",
  async (_, limits, isSameAccount) => {
    const server = await startServer({ limits });
    const ada = await server.phone("Ada");
    const other = isSameAccount ? ada : await server.phone("Ben");
    const both = [
      beginUpload(server, ada, 149_999),
      beginUpload(server, other, 149_999),
    ];
    expect(
      await Promise.race(both.map(({ refusal }) => refusal)),
    ).toMatchObject({ code: "busy" });

    for (const { upload } of both) upload.destroy();
    const picture = await drawPicture("teal");
    const save = () => other.accounts.savePortrait(picture);
    await expect.poll(save).toHaveProperty("portrait");
    expect(await save()).toHaveProperty("portrait");
  },
);

test("uploads that declare a size and send nothing give way to a cut", async () => {
  const server = await startServer();
  const reserve = vi.spyOn(server.app.services.uploadMemory, "reserve");
  const refusals = [];
  // Each takes all that it may.
  let free = server.app.deps.settings.limits.uploadBytes;
  for (const name of ["Mal", "Mel", "Mol"]) {
    const user = await server.createUser(name);
    for (let n = 0; n < 8; n++) {
      const bytes = Math.min(MAX_PICTURE_BYTES, Math.floor(free / 4));
      free -= bytes;
      refusals.push(beginUpload(server, user, bytes).refusal);
      await expect.poll(() => reserve).toHaveReturnedTimes(refusals.length);
    }
  }

  const ada = await server.phone("Ada");
  await seat([ada]);
  const cut = new Uint8Array(200_000);
  cut.set(await drawPicture("teal"));
  expect(cut.length).toBeGreaterThan(free);
  await uploadPicture(ada, cut);
  expect(await Promise.race(refusals)).toMatchObject({ code: "busy" });
});

test("a live sender who keeps redialling is refused for the minute, and their neighbour is not", async () => {
  const server = await startServer({
    limits: { liveSocketsAMinuteForAccount: 2 },
  });
  const [ada, ben] = [await server.phone("Ada"), await server.phone("Ben")];
  const { id } = await seat([ada, ben]);
  await dialLive(server.url, id, ada);
  await dialLive(server.url, id, ada);
  await expect(dialLive(server.url, id, ada)).rejects.toThrow("429");
  await dialLive(server.url, id, ben);
  server.clock.skip(MINUTE);
  await dialLive(server.url, id, ada);
});

test("a day's storage is limited for a person and for an address, across a restart, and never stops a withdrawal", async () => {
  const server = await startServer();
  const [ada, ben] = [await server.phone("Ada"), await server.phone("Ben")];
  await seat([ada]);
  await ada.booths.addPracticeGuests();
  await lockCut(ada);
  const strip = await confirmStrip(ada);
  let storedMb = 0;
  for (const key of await server.mediaKeys())
    storedMb += (await server.app.deps.media.get(key)).length / 1e6;

  await server.restart();
  const picture = await drawPicture("teal");
  const portraitOf = ({ accounts }) =>
    accounts.savePortrait(picture).then(
      () => "saved",
      ({ message }) => message,
    );
  const { limits } = server.app.deps.settings;
  limits.storedMbADayForPerson = storedMb;
  expect(await portraitOf(ben)).toBe("saved");
  expect(await portraitOf(ada)).toContain("in a day");

  limits.storedMbADayForAddress = storedMb;
  expect(await portraitOf(ben)).toContain("in a day");
  await ada.strips.removeCut(strip.id);

  server.clock.skip(12 * 60 * MINUTE);
  expect(await portraitOf(ada)).toContain("in a day");
  server.clock.skip(12 * 60 * MINUTE);
  expect(await portraitOf(ada)).toBe("saved");
});
