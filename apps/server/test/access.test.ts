import { randomUUID } from "node:crypto";
import {
  accountApi,
  boothApi,
  CLOCK_PROBE,
  commands,
  pathOf,
} from "@booth/protocol";
import { io } from "socket.io-client";
import { expect, onTestFinished, test } from "vitest";
import { COMMANDS, ROUTES } from "./accessTable";
import {
  drawPicture,
  lockCut,
  lockTake,
  NAMES,
  seat,
  uploadPicture,
} from "./factories";
import { silence } from "./silence";
import { confirmStrip } from "./stripFactories";
import { useServer } from "./useServer";

const t = useServer({
  settings: { webRoot: `${import.meta.dirname}/../../mobile/public` },
});
const STAGES = ["waiting", "shooting", "lab", "archived"];
const SECRET_FIELDS = /authSubject|pushToken|passwordHash|tokenHash|mediaKey/;

/** Four people's private booth, taken as far as `stage`. The last seat's cut has a voice tag. */
async function setScene(stage) {
  const users = await Promise.all(
    NAMES.map((name) => t.server.createUser(name)),
  );
  await t.server.app.deps.store.users.update(users[2].userId, {
    kind: "nameOnly",
    email: null,
  });
  const phones = await Promise.all(users.map((user) => t.server.phone(user)));
  const [host, member, nameOnly, last] = phones;
  const stranger = await t.server.createUser("Eve");
  const { userId: outsiderId } = await t.server.createUser("Finn");
  const { portrait } = await host.http.call(accountApi.savePortrait, {
    body: await drawPicture("red", 64, 64),
  });
  const emails = phones.map(({ userId }) => `${userId}@example.test`);
  const scene = {
    askers: [{}, stranger, nameOnly, member, host],
    last,
    outsiderId,
    portrait,
    emails,
  };

  const reaches = (name) => STAGES.indexOf(stage) >= STAGES.indexOf(name);
  if (!reaches("waiting")) return scene;
  const { id: boothId, code } = await seat(
    reaches("shooting") ? phones : [host, member, nameOnly],
  );
  Object.assign(scene, { boothId, code });
  if (!reaches("shooting")) return scene;

  const params = { boothId, takeId: randomUUID() };
  await last.http.call(boothApi.uploadVoice, {
    params,
    body: await silence(1),
  });
  const pictureId = await uploadPicture(last, await drawPicture("blue"));
  scene.cut = (await lockTake(last, pictureId, params.takeId)).seats[3].cut;
  if (reaches("lab")) {
    for (const phone of phones.slice(0, 3)) await lockCut(phone);
    await expect.poll(() => last.tracker.booth.state).toBe("lab");
  }
  if (reaches("archived")) scene.strip = await confirmStrip(host);
  return scene;
}

// These two read the wire raw: the app's client would drop a field that should not be there.

async function callRoute(name, { token }, { path, params, body }) {
  const [method, pattern] = name.split(" ");
  const isJson = body && !(body instanceof Uint8Array);
  const response = await fetch(
    t.server.url + (path ?? pathOf({ path: pattern }, params)),
    {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    },
  );
  const heard = await response.text();
  return { outcome: response.ok ? "ok" : JSON.parse(heard).code, heard };
}

async function sendCommand(name, { token }, input) {
  const auth = { token, deviceId: "raw" };
  const socket = io(t.server.url, {
    transports: ["websocket"],
    forceNew: true,
    auth,
  });
  onTestFinished(() => socket.disconnect());
  const events = [];
  socket.onAny((...event) => events.push(event));
  const answer = await Promise.race([
    socket.emitWithAck(name, input),
    new Promise((resolve) =>
      socket.on("connect_error", ({ data }) => resolve({ error: data })),
    ),
  ]);
  return {
    outcome: answer.error?.code ?? "ok",
    heard: JSON.stringify([answer, events]),
  };
}

async function checkRow(attempt, name, { at, send = () => ({}), outcomes }) {
  const scene = await setScene(at);
  const { booths, strips } = t.server.app.deps.store;
  const stored = () =>
    at && Promise.all([booths.find(scene.boothId), strips.find(scene.boothId)]);
  const results = [];

  for (const [n, asker] of scene.askers.entries()) {
    const before = await stored();
    const { outcome, heard } = await attempt(name, asker, await send(scene));
    results.push(outcome);

    expect(heard).not.toMatch(SECRET_FIELDS);
    for (const email of scene.emails) {
      if (!email.startsWith(asker.userId)) expect(heard).not.toContain(email);
    }
    const isOutside = n < 2;
    if (at && isOutside)
      expect(heard).not.toMatch(
        new RegExp(`${scene.code}|${scene.last.userId}|"Ada"`),
      );
    if (isOutside || outcome !== "ok") expect(await stored()).toEqual(before);
  }
  expect(results).toEqual(outcomes);
}

test.each(Object.entries(ROUTES))("%s", (name, row) =>
  checkRow(callRoute, name, row),
);
test.each(Object.entries(COMMANDS))("%s", (name, row) =>
  checkRow(sendCommand, name, row),
);

test("the table holds every route and every command", () => {
  const served = [];
  const stems = [];
  for (const line of t.server.app.http.printRoutes().split("\n")) {
    const [, indent, part, methods] =
      /^(.*?)── (.+?)(?: \(([A-Z, ]+)\))?$/.exec(line) ?? [];
    if (!part) continue;
    stems.splice(
      (indent.length - 1) / 4,
      Infinity,
      part.replace("(empty root node)", ""),
    );
    const path = stems.join("");
    for (const method of methods?.split(", ") ?? []) {
      if (method !== "HEAD") served.push(`${method} ${path}`);
    }
  }
  expect(Object.keys(ROUTES).toSorted()).toEqual(served.toSorted());
  expect(Object.keys(COMMANDS).toSorted()).toEqual(
    [CLOCK_PROBE, ...Object.keys(commands)].toSorted(),
  );
});
