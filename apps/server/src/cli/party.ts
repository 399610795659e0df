import { isLoopback } from "@booth/protocol";
import { renderUnicodeCompact } from "uqr";
import { blameSetting } from "../config/operatorError";
import { readLocalHttpsSettings } from "../config/settings";
import { keptCertificate } from "../localHttps/certificate";
import { originOf, LocalHttpsListener } from "../localHttps/listener";
import {
  isEveryInterface,
  networkAddresses,
} from "../localHttps/networkAddress";
import { serve } from "./serve";

const WARNING = [
  "Each browser warns once, because this computer made its own certificate. To go on:",
  '  Safari   "This Connection Is Not Private": Show Details, visit this website, Visit Website',
  '  Chrome   "Your connection is not private": Advanced, Proceed',
  '  Firefox  "Potential Security Risk Ahead": Advanced, Accept the Risk and Continue',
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

  write(`Shared Photo Booth is at ${origin}`);
  write(`\n${qrCodeOf(origin)}\n`);
  write(
    isLoopback(address)
      ? "Only this computer can reach it, because of HOST. Unset HOST to let phones in."
      : "Friends on the same Wi-Fi can scan this, or the code in your booth.",
  );
  for (const line of WARNING) write(line);
  if (isEveryInterface(host))
    write(`On this computer, http://localhost:${port} opens with no warning.`);
  if (others.length > 0)
    write(
      `If the phones are on another of its networks, set HOST to one of: ${others.join(", ")}`,
    );
}

/** Its blocks stand for the light modules, so a terminal is told to draw white on black. */
function qrCodeOf(text: string): string {
  const code = renderUnicodeCompact(text, { border: 2 });
  return process.stdout.isTTY
    ? code.replace(/.+/g, "\x1b[97;40m$&\x1b[0m")
    : code;
}
