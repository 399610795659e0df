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
import { hostParty, KNOWS, screenSecretOf } from "./partyFactories";
import { silence } from "./silence";
import { confirmStrip } from "./stripFactories";
import { useServer } from "./useServer";

const t = useServer({
  settings: { webRoot: `${import.meta.dirname}/../../mobile/public` },
});
const STAGES = ["waiting", "shooting", "lab", "archived"];
const SECRET_FIELDS =
  /authSubject|pushToken|passwordHash|tokenHash|secretHash|mediaKey/;

/** In the order of a row's `atParty`. */
async function partyRoles({ organiser, partyId, code }) {
  const guests = [];
  for (const each of [code, (await hostParty(t.server)).code]) {
    const guest = await t.server.phone("Gus");
    await guest.booths.join({ code: each }, KNOWS);
    await guest.booths.leave();
    guests.push(guest);
  }
  return [
    organiser,
    { token: await screenSecretOf(organiser, partyId) },
    ...guests,
  ];
}

async function seatAtParty(phones, code) {
  let booth;
  for (const phone of phones) booth = await phone.booths.join({ code }, KNOWS);
  return booth;
}

/** Four people's booth, at a party or beside one, taken as far as `stage`. The last seat's cut has a voice tag. */
async function setScene(stage, isAtParty = false) {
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
  const party = await hostParty(t.server);
  const scene = {
    askers: isAtParty
      ? await partyRoles(party)
      : [{}, stranger, nameOnly, member, host],
    hostId: host.userId,
    partyId: party.partyId,
    partyCode: party.code,
    last,
    outsiderId,
    portrait,
    emails,
  };

  const reaches = (name) => STAGES.indexOf(stage) >= STAGES.indexOf(name);
  if (!reaches("waiting")) return scene;
  const seated = reaches("shooting") ? phones : [host, member, nameOnly];
  const { id: boothId, code } = await (isAtParty
    ? seatAtParty(seated, party.code)
    : seat(seated));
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
  if (reaches("archived"))
    scene.strip = await confirmStrip(host, isAtParty ? "shown" : "private");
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

  const hangUp = () => void socket.disconnect();
  onTestFinished(hangUp);
  const events = [];
  socket.onAny((...event) => events.push(event));
  const answer = await Promise.race([
    socket.emitWithAck(name, input),
    new Promise((resolve) =>
      socket.on("connect_error", ({ data }) => resolve({ error: data })),
    ),
  ]);
  return {
    hangUp,
    outcome: answer.error?.code ?? "ok",
    heard: JSON.stringify([answer, events]),
  };
}

/** Outsiders ask first. They may learn nothing of the booth, and change nothing. */
async function outcomesOf(scene, name, { send = () => ({}) }, insiders) {
  const attempt = name in ROUTES ? callRoute : sendCommand;
  const { booths, strips, parties } = t.server.app.deps.store;
  const { boothId = "", partyId } = scene;
  const stored = () =>
    Promise.all([
      booths.find(boothId),
      strips.find(boothId),
      parties.find(partyId),
    ]);
  const outsiders = scene.askers.filter((asker) => !insiders.includes(asker));
  const results = new Map();

  for (const asker of [...outsiders, ...insiders]) {
    const before = await stored();
    const isOutside = outsiders.includes(asker);
    const { outcome, heard, hangUp } = await attempt(
      name,
      asker,
      await send(scene),
    );
    results.set(asker, outcome);

    expect(heard).not.toMatch(SECRET_FIELDS);
    for (const email of scene.emails) {
      if (!email.startsWith(asker.userId)) expect(heard).not.toContain(email);
    }
    if (boothId && isOutside)
      expect(heard).not.toMatch(
        new RegExp(`${scene.code}|${scene.last.userId}|"Ada"`),
      );
    if (isOutside || outcome !== "ok") expect(await stored()).toEqual(before);
    // A member's socket stays, since its going would change the booth.
    if (isOutside) hangUp?.();
  }
  return scene.askers.map((asker) => results.get(asker));
}

const ROWS = Object.entries({ ...ROUTES, ...COMMANDS });

test.each(ROWS)("%s", async (name, row) => {
  const scene = await setScene(row.at);
  const members = scene.askers.slice(2);
  expect(await outcomesOf(scene, name, row, members)).toEqual(row.outcomes);
});

test.each(ROWS.filter(([, row]) => row.atParty))(
  "%s at a party",
  async (name, row) => {
    const scene = await setScene(row.at, true);
    const [organiser] = scene.askers;
    expect(await outcomesOf(scene, name, row, [organiser])).toEqual(
      row.atParty,
    );
  },
);

test.each(STAGES)(
  "nothing else opens to anyone at a party, for a booth that is %s",
  async (stage) => {
    const scene = await setScene(stage, true);
    for (const [name, row] of ROWS) {
      if (row.atParty || (row.at ?? "waiting") !== stage) continue;
      const [signedOut, stranger] = row.outcomes;
      expect(await outcomesOf(scene, name, row, []), name).toEqual([
        stranger,
        signedOut,
        stranger,
        stranger,
      ]);
    }
  },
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
