// Fills a booth's seats with practice guests, so that one person can try the whole shoot.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import {
  inviteApi,
  isRefusal,
  practiceApi,
  readInviteCode,
  Refusal,
  SEAT_COUNT,
} from "@booth/protocol";
import { createClient } from "../apps/mobile/src/services/client";
import { readSettings } from "../apps/server/src/config/settings";
import { loadSettingsFile } from "./settingsFile";

const WATCH_MS = 1000;
const MOST_GUESTS = SEAT_COUNT - 1;
const USAGE = `Usage: npm run guests -- CODE [--count N]
CODE is a booth's invite code, and N is from 1 to ${MOST_GUESTS}.`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { count: { type: "string", default: String(MOST_GUESTS) } },
  });
  const count = Number(values.count);
  const isCount = Number.isInteger(count) && count >= 1 && count <= MOST_GUESTS;
  if (positionals.length === 0 || !isCount) throw new Error(USAGE);
  return { code: readInviteCode(positionals.join(" ")), count };
}

/** Where `npm start` listens, given the same settings. */
function serverAddress(): string {
  loadSettingsFile();
  const { host, port } = readSettings();
  const name = ["0.0.0.0", "::"].includes(host) ? "127.0.0.1" : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${port}`;
}

async function run(): Promise<void> {
  const { code, count } = readArguments();
  const baseUrl = serverAddress();
  const { http } = createClient({ baseUrl, newId: randomUUID });
  const params = { code };
  const { names } = await http
    .call(practiceApi.add, { params, body: { count } })
    .catch((error: unknown) => {
      if (!isRefusal(error, "offline")) throw error;
      throw new Error(
        `No server answers at ${baseUrl}. Start one with npm start, or set PORT.`,
      );
    });
  for (const name of names) console.log(`${name} has a seat.`);
  console.log("They stay until the booth closes, or the host removes them.");

  // The guests live in the server, so they outlast a restart of it, and this only watches.
  const isOpen = () =>
    http.call(inviteApi.status, { params }).then(
      ({ state }) => state !== "ended",
      (error: unknown) => error instanceof Refusal && error.isRetryable,
    );
  while (await isOpen()) await setTimeout(WATCH_MS);
  console.log("The booth has closed, or has a new code.");
}

try {
  await run();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
