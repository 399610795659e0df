import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { AWAY_LIMIT_MS } from "@booth/protocol";
import { afterEach, beforeEach, expect, test } from "vitest";
import { sendGuests } from "../../../scripts/guests/party";
import { ROOT } from "../../../scripts/paths";
import { boothOf, getReady, lockCut, seat } from "./factories";
import { reconnect, type Phone } from "./harness";
import { confirmStrip } from "./stripFactories";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();
const PATIENTLY = { timeout: 40_000 };

let rosterFolder: string;
beforeEach(async () => {
  rosterFolder = await mkdtemp(join(tmpdir(), "booth-guests-"));
});
afterEach(() => rm(rosterFolder, { recursive: true }));

const command = (args: string[], port = new URL(context.server.url).port) =>
  promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "scripts/guests.ts", ...args],
    { cwd: ROOT, env: { ...process.env, HOST: "127.0.0.1", PORT: port } },
  );

function invite(code: string, count: number) {
  const stopping = new AbortController();
  const said: string[] = [];
  const gone = sendGuests({
    baseUrl: context.server.url,
    code,
    count,
    rosterFolder,
    say: (line) => said.push(line),
    signal: stopping.signal,
  });
  return { gone, said, stop: () => stopping.abort() };
}

const guestsOf = (host: Phone) => boothOf(host).seats.slice(1);
const seesGuests = (host: Phone, count: number) =>
  expect
    .poll(() => guestsOf(host).filter(({ ready }) => ready), PATIENTLY)
    .toHaveLength(count);

async function hostWithBooth(name = "Ada") {
  const host = await context.server.phone(name);
  return { host, code: (await seat([host])).code };
}

test("the command's three guests shoot on the shared shutter, lock, and exit with the strip", async () => {
  const { host, code } = await hostWithBooth();
  const run = command([code.toLowerCase()]);
  await seesGuests(host, 3);
  expect(guestsOf(host).map(({ cut }) => cut)).toEqual([null, null, null]);

  const { shutterAt } = await getReady(host);
  const cuts = () => guestsOf(host).flatMap(({ cut }) => cut ?? []);
  await expect.poll(cuts, PATIENTLY).toHaveLength(3);
  expect(context.server.clock.now()).toBeGreaterThan(shutterAt ?? Infinity);

  const names = guestsOf(host).map(({ person }) => person.displayName);
  expect(new Set(names).size).toBe(3);
  for (const name of names) expect(name).toMatch(/\(practice guest\)$/);

  await lockCut(host);
  await confirmStrip(host);
  expect((await run).stdout.match(/in the finished strip/g)).toHaveLength(3);
});

test("the command says what is wrong with a code, a count or the server", async () => {
  const fails = (run: Promise<unknown>, words: string) =>
    expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(words),
    });
  await Promise.all([
    fails(command(["K7M2QX", "--count", "4"]), "N is from 1 to 3"),
    fails(command(["K7M", "2QX"]), "No booth has this code"),
    fails(command(["K7M2QX"], "0"), "No server answers at http://127.0.0.1:0"),
  ]);
});

test("a later run uses the same accounts, and a run alongside uses others", async () => {
  const [first, second] = [await hostWithBooth(), await hostWithBooth("Ben")];
  const idsOf = (host: Phone) => guestsOf(host).map(({ person }) => person.id);
  const earlier = invite(first.code, 1);
  await seesGuests(first.host, 1);
  const earlierIds = idsOf(first.host);

  const alongside = invite(second.code, 1);
  await seesGuests(second.host, 1);
  expect(idsOf(second.host)).not.toEqual(earlierIds);

  earlier.stop();
  await earlier.gone;
  await seesGuests(first.host, 0);
  const later = invite(first.code, 1);
  await seesGuests(first.host, 1);
  expect(idsOf(first.host)).toEqual(earlierIds);

  await first.host.booths.leave();
  await second.host.booths.leave();
  await Promise.all([later.gone, alongside.gone]);
  expect(later.said.at(-1)).toContain("the host closed the booth");
});

test("a removed guest exits, and another comes in its place", async () => {
  const { host, code } = await hostWithBooth();
  const removed = invite(code, 1);
  await seesGuests(host, 1);
  await host.booths.removeGuest(guestsOf(host)[0].person.id);
  await removed.gone;
  expect(removed.said.at(-1)).toContain("was removed");

  const next = invite(code, 1);
  await seesGuests(host, 1);
  next.stop();
  await next.gone;
});

test("guests take the seats there are, and leave when no real person is left", async () => {
  const { host, code } = await hostWithBooth();
  const friend = await context.server.phone("Ben");
  await friend.booths.join({ code });
  const { gone, said } = invite(code, 3);
  await expect
    .poll(() => said, PATIENTLY)
    .toContain("The booth had room for 2 of 3 guests.");
  await expectRefusal(invite(code, 1).gone, "booth_full");

  await host.booths.leave();
  await friend.booths.leave();
  await gone;
  await expectRefusal(host.booths.join({ code }), "booth_ended");
});

test("guests hand Strip Lab back to a host who was away", async () => {
  const { host, code } = await hostWithBooth();
  const { gone } = invite(code, 3);
  await seesGuests(host, 3);
  await lockCut(host);
  await expect.poll(() => boothOf(host).state, PATIENTLY).toBe("lab");

  const { id } = boothOf(host);
  host.realtime.disconnect();
  const stored = () => context.server.app.deps.store.booths.find(id);
  await expect
    .poll(async () => (await stored())?.seats[0].connections)
    .toEqual([]);
  await context.server.pass(AWAY_LIMIT_MS);
  await gone;

  await reconnect(host);
  expect(boothOf(host).hostId).toBe(host.userId);
});
