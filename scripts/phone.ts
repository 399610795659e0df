// Serves on the local network and starts Expo's development server, which prints the QR code.
import { isIPv4 } from "node:net";
import app from "../apps/mobile/package.json";
import { networkAddresses } from "../apps/server/src/localHttps/networkAddress";
import { buildSqlite } from "./buildSqlite";
import { loadSettingsFile } from "./settingsFile";
import { startTool, succeeds } from "./tools";
import { buildWeb } from "./web/build";

loadSettingsFile();
const host = process.env.HOST ?? "";
const [address] =
  isIPv4(host) && !/^(0|127)\./.test(host) ? [host] : networkAddresses();
const serverUrl = `http://${address}:${process.env.PORT ?? 3000}`;
process.env.HOST = "0.0.0.0";

await Promise.all([buildSqlite(), buildWeb()]);
await import("../apps/server/src/main");

const sdk = parseInt(app.dependencies.expo);
console.log(`
Phones will use ${serverUrl}. If that is the wrong network, set HOST.
They need Expo Go for SDK ${sdk}. On an iPhone, sign in to it, and run \`npx expo login\` here as the same person.
If the store's Expo Go is newer: on Android, install SDK ${sdk}'s from https://expo.dev/go.
On an iPhone, get it from https://sign.expo.dev with a free Apple ID. docs/phones.md has more.
`);
const expo = startTool("expo", ["start", "--go"], {
  stdio: "inherit",
  env: {
    // Offline, Expo hides the login that an iPhone's Expo Go asks for.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  },
});
process.once("exit", () => expo.kill());

// Expo takes Ctrl+C for itself, so the server stops when Expo does.
if (!(await succeeds(expo))) process.exitCode = 1;
process.kill(process.pid, "SIGTERM");
