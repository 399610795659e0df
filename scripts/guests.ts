// Fills a booth's seats with practice guests, so that one person can try the whole shoot.
import { join } from "node:path";
import { parseArgs } from "node:util";
import { isRefusal, readInviteCode, SEAT_COUNT } from "@booth/protocol";
import { readSettings } from "../apps/server/src/config/settings";
import { sendGuests } from "./guests/party";
import { ROOT } from "./paths";
import { loadSettingsFile } from "./settingsFile";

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
  const party = { ...readArguments(), baseUrl: serverAddress() };
  const stopping = new AbortController();
  // npm passes on the terminal's Ctrl-C, so one press arrives twice.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => stopping.abort());
  }
  await sendGuests({
    ...party,
    rosterFolder: join(ROOT, ".guests"),
    say: console.log,
    signal: stopping.signal,
  }).catch((error: unknown) => {
    if (!isRefusal(error, "offline")) throw error;
    throw new Error(
      `No server answers at ${party.baseUrl}. Start one with npm start, or set PORT.`,
    );
  });
}

try {
  await run();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
