import { once } from "node:events";
import { createServer } from "node:http";
import { randomUUID } from "node:crypto";
import * as protocol from "@booth/protocol";
import { Server } from "socket.io";
import { expect, onTestFinished, test, vi } from "vitest";
import { createClient } from "../../mobile/src/services/client";
import { sendErrorsTo } from "../../mobile/src/utils/reportError";
import { seat } from "./factories";
import { expectRefusal, startServer } from "./useServer";

const { APP_VERSION, commands, serverEvents } = protocol;
const APIS = Object.entries(protocol).flatMap(([name, api]) =>
  name.endsWith("Api") ? [api] : [],
);

/** A later release, which says what the test has it say. */
async function newerServer(status = 200, body = {}) {
  const http = createServer((_, reply) =>
    reply.writeHead(status).end(JSON.stringify(body)),
  );
  const io = new Server(http);
  await once(http.listen(0, "127.0.0.1"), "listening");
  const baseUrl = `http://127.0.0.1:${http.address().port}`;
  const client = createClient({ baseUrl, newId: randomUUID });
  onTestFinished(() => {
    client.realtime.disconnect();
    return io.close();
  });
  client.realtime.connect();
  const [socket] = await once(io, "connection");
  await expect.poll(() => client.realtime.isConnected).toBe(true);
  const outdated = vi.fn();
  client.answers.outdated.on(outdated);
  return { client, socket, outdated };
}

/** A real snapshot, and whose it is. */
async function realBooth() {
  const ann = await (await startServer()).phone("Ann");
  return { ann, booth: await seat([ann]) };
}

test("a refusal with a new code keeps its words", async () => {
  const error = { code: "too_sunny", message: "Come back after dark." };
  const { client, socket } = await newerServer(503, error);
  socket.on("booth:join", (_, answer) => answer({ error }));
  await expect(client.booths.join({ code: "K7M2QX" })).rejects.toMatchObject({
    message: error.message,
    isRetryable: false,
  });
  await expect(client.accounts.site()).rejects.toMatchObject({
    message: error.message,
    isRetryable: true,
  });
});

test("new values in a booth get a cautious default, and a new ending still ends it", async () => {
  const { ann, booth } = await realBooth();
  const { client, socket, outdated } = await newerServer();
  const ended = vi.fn();
  client.credentials.set(ann);
  client.tracker.ended.on(ended);

  const seats = [{ ...booth.seats[0], progress: "juggling" }];
  const novel = { kind: "club", visibilityDraft: "friends", seats, mood: 1 };
  socket.emit("booth:changed", { booth: { ...booth, ...novel } });
  await expect
    .poll(() => client.tracker.booth)
    .toMatchObject({
      kind: "lobby",
      visibilityDraft: "shown",
      seats: [{ progress: "posing" }],
    });

  socket.emit("booth:closed", {
    booth: {
      ...booth,
      revision: booth.revision + 1,
      state: "closed",
      endReason: "flooded",
      seats: [{ ...booth.seats[0], left: true }],
    },
  });
  await expect.poll(() => ended.mock.calls[0]?.[0].reason).toBeNull();
  expect(outdated).not.toHaveBeenCalled();
});

test("every enum that the server sends has a default, but for a booth's state", () => {
  const strict = new Set();
  const seen = new Set();
  function visit(node) {
    if (typeof node !== "object" || !node || seen.has(node)) return;
    seen.add(node);
    const def = node._zod?.def;
    if (def?.type === "enum") strict.add(node.options.join());
    if (def?.type !== "catch") Object.values(def ?? node).forEach(visit);
  }
  visit(serverEvents);
  for (const { reply } of [commands, ...APIS].flatMap(Object.values))
    visit(reply);
  expect([...strict]).toEqual(["waiting,shooting,lab,closed"]);
});

test("an answer that cannot be read asks for an update, and is reported", async () => {
  const { ann, booth } = await realBooth();
  const { client, socket, outdated } = await newerServer(200, { rolls: [] });
  const report = vi.fn();
  sendErrorsTo(report);
  client.credentials.set(ann);

  socket.emit("booth:changed", { booth: { ...booth, state: "encore" } });
  await expect.poll(() => outdated).toHaveBeenCalled();
  expect(report.mock.calls[0][0].message).toContain("booth.state");
  await expectRefusal(client.strips.unfinishedRolls(), "app_too_old");
});

test("an app that the server calls too old is told so, and is not called offline", async () => {
  const limits = { oldestAppVersion: APP_VERSION + 1 };
  const server = await startServer({ limits });
  const client = server.client();
  const outdated = vi.fn();
  client.answers.outdated.on(outdated);
  client.credentials.set(await server.createUser("Ann"));
  client.realtime.connect();

  await expectRefusal(client.booths.open("private", "paper"), "app_too_old");
  expect(outdated).toHaveBeenCalledOnce();
  expect(client.connectivity.isOnline).toBe(true);
});
