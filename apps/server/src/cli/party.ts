import { isLoopback, WAYS_PAST_WARNING } from "@booth/protocol";
import { renderUnicodeCompact } from "uqr";
import type { App } from "../app";
import { blameSetting } from "../config/operatorError";
import { readLocalHttpsSettings } from "../config/settings";
import { keptCertificate } from "../localHttps/certificate";
import { originOf, LocalHttpsListener } from "../localHttps/listener";
import {
  isEveryInterface,
  networkAddresses,
  nextAddress,
} from "../localHttps/networkAddress";
import { RepeatingJob } from "../services/runtime/repeatingJob";
import { serve } from "./serve";

const ADDRESS_CHECK_MS = 2000;

const WARNING = [
  "Each browser warns once, because this computer made its own certificate. To go on:",
  ...WAYS_PAST_WARNING.map(
    ({ browser, warning, steps }) =>
      `  ${browser.padEnd(8)} "${warning}": ${steps}`,
  ),
  "If the page does not load, let this program through the computer's firewall.",
];

/** Serves HTTPS on the local network, since browsers give the camera to no plain address there. */
export async function party(write: (line: string) => void): Promise<void> {
  const settings = readLocalHttpsSettings();
  const { host, dataDir } = settings;
  const [address, ...others] = isEveryInterface(host)
    ? networkAddresses()
    : [host];

  const listener = new LocalHttpsListener();
  const port = await blameSetting("HOST or PORT", () =>
    listener.listen(host, settings.port),
  );
  const pem = await blameSetting("DATA_DIR", () =>
    keptCertificate(dataDir, address),
  );
  const origin = originOf(address, port);
  const app = await serve({
    ...settings,
    host: "127.0.0.1",
    port: 0,
    publicUrl: origin,
  });
  listener.serve(app.http.server, pem, origin);

  if (isEveryInterface(host)) {
    followAddress(app, address, async (next) => {
      const moved = originOf(next, port);
      listener.serve(
        app.http.server,
        await keptCertificate(dataDir, next),
        moved,
      );
      app.deps.settings.publicUrl = moved;
      // A page on this computer asks for its invites' address whenever it connects.
      app.deps.publisher.disconnectLocal();
      write(
        "\nThis computer's address has changed. Everyone must scan the new code.",
      );
      write(announcementOf(moved));
    });
  }

  write(announcementOf(origin));
  write(
    isLoopback(address)
      ? "Only this computer can reach it, because of HOST. Unset HOST to let phones in."
      : "Friends on the same Wi-Fi can scan this, or the code in your booth.",
  );
  write(
    'For more than four, sign in and press "Host a party" on Booths: everyone then scans one code.',
  );
  for (const line of WARNING) write(line);
  if (isEveryInterface(host))
    write(`On this computer, http://localhost:${port} opens with no warning.`);
  if (others.length > 0)
    write(
      `If the phones are on another of its networks, set HOST to one of: ${others.join(", ")}`,
    );
}

/** Calls `move` with each new address, until the server stops. */
function followAddress(
  { http, deps }: App,
  first: string,
  move: (address: string) => Promise<void>,
): void {
  let current = first;
  async function check(): Promise<void> {
    const next = nextAddress(current);
    if (next !== current) await move(next);
    current = next;
  }
  const job = new RepeatingJob("address", ADDRESS_CHECK_MS, check, deps.log);
  job.start();
  http.server.once("close", () => void job.stop());
}

const announcementOf = (origin: string) =>
  `Shared Photo Booth is at ${origin}\n\n${qrCodeOf(origin)}\n`;

/** Its blocks stand for the light modules, so a terminal is told to draw white on black. */
function qrCodeOf(text: string): string {
  const code = renderUnicodeCompact(text, { border: 2 });
  return process.stdout.isTTY
    ? code.replace(/.+/g, "\x1b[97;40m$&\x1b[0m")
    : code;
}
