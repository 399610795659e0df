// The real server, and three friends who shoot and lock through the app's own client.
import { randomUUID } from "node:crypto";
import { DEFAULT_FRAME_ID } from "@booth/protocol";
import { pino } from "pino";
import sharp from "sharp";
import { WebSocket } from "ws";
import { serveParent } from "../../../bench/support/child";
import { startApp, type App } from "../../server/src/app";
import { readSettings } from "../../server/src/config/settings";
import { createUser } from "../../server/test/createUser";
import { silence } from "../../server/test/silence";
import { createClient } from "../src/services/client";
import { headlessShoot } from "../src/services/shoot/headlessShoot";

let app: App;
let friends: Awaited<ReturnType<typeof befriend>>[];

async function takePhoto() {
  const size = { width: 240, height: 240 };
  const create = { ...size, channels: 3 as const, background: "orange" };
  return { ...size, bytes: await sharp({ create }).jpeg().toBuffer() };
}

async function befriend(name: string) {
  const client = createClient({ baseUrl: app.url, newId: randomUUID });
  client.credentials.set(await createUser(app, name));
  client.realtime.connect();
  const grab = async () => (await takePhoto()).bytes;
  const frames = { quietMs: 150, grab, shrink: grab };
  const session = headlessShoot(client, takePhoto, {
    live: { WebSocket, frames },
  });
  session.camera.taken.on(() => void session.lock());
  return { ...client, live: session.live };
}

const methods = {
  async start(DATA_DIR: string) {
    const settings = readSettings({ PORT: "0", DATA_DIR });
    app = await startApp({ settings, log: pino({ level: "error" }) });
    friends = await Promise.all(["Ben", "Cleo", "Dev"].map(befriend));
    return app.url;
  },
  /** Ben hosts. */
  open: () => friends[0].booths.open("private", DEFAULT_FRAME_ID),
  /** Seats the first `count` of them. Ben is live. */
  async join(code: string, count = friends.length) {
    for (const { booths, tracker } of friends.slice(0, count))
      if (!tracker.booth) await booths.join({ code });
    friends[0].live.show();
  },
  /** As Ben sees it. */
  booth: () => friends[0].tracker.booth,
  tileOf: (userId: string) => friends[0].live.tiles.of(userId),
  download: (path: string) => friends[0].http.download(path),
  silence,
};
export type Friends = typeof methods;

serveParent(methods);
