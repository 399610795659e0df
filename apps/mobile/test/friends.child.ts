// The real server, and three friends who shoot and lock through the app's own client.
import { randomUUID } from "node:crypto";
import { DEFAULT_FRAME_ID } from "@booth/protocol";
import { pino } from "pino";
import { serveParent } from "../../../bench/support/child";
import { startApp, type App } from "../../server/src/app";
import { readSettings } from "../../server/src/config/settings";
import { createUser } from "../../server/test/createUser";
import { silence } from "../../server/test/silence";
import sharp from "sharp";
import { createClient, type Client } from "../src/services/client";
import { headlessShoot } from "../src/services/shoot/headlessShoot";

let app: App;
let friends: Client[];

async function takePhoto() {
  const size = { width: 400, height: 400 };
  const create = { ...size, channels: 3 as const, background: "orange" };
  return { ...size, bytes: await sharp({ create }).jpeg().toBuffer() };
}

async function befriend(name: string): Promise<Client> {
  const client = createClient({ baseUrl: app.url, newId: randomUUID });
  client.credentials.set(await createUser(app, name));
  client.realtime.connect();
  const session = headlessShoot(client, takePhoto);
  session.camera.taken.on(() => void session.lock());
  return client;
}

const methods = {
  async start(DATA_DIR: string) {
    const settings = readSettings({ PORT: "0", DATA_DIR });
    app = await startApp({ settings, log: pino({ level: "error" }) });
    friends = await Promise.all(["Ben", "Cleo", "Dev"].map(befriend));
    return app.url;
  },
  createUser: (name: string) => createUser(app, name),
  /** Ben hosts. */
  open: () => friends[0].booths.open("private", DEFAULT_FRAME_ID),
  async join(code: string) {
    for (const { booths, tracker } of friends)
      if (!tracker.booth) await booths.join({ code });
  },
  /** As Ben sees it. */
  booth: () => friends[0].tracker.booth,
  download: (path: string) => friends[0].http.download(path),
  silence,
};
export type Friends = typeof methods;

serveParent(methods);
