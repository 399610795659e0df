import { once } from "node:events";
import { decodeLive, LIVE_PATH, LIVE_PROTOCOL } from "@booth/protocol";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { headlessShoot } from "../../mobile/src/services/shoot/headlessShoot";

export const drawFrame = async (background: string, side = 240) =>
  new Uint8Array(
    await sharp({
      create: { width: side, height: side, channels: 3, background },
    })
      .jpeg()
      .toBuffer(),
  );

/** The app's live frames on a phone whose camera shows one picture, and shoots another. */
export function goLive(phone, jpeg: Uint8Array, shot = drawFrame("gold")) {
  const camera = { grabs: 0, isBroken: false };
  const take = async () => ({
    bytes: await shot,
    width: 240,
    height: 240,
  });
  const frames = {
    quietMs: 150,
    shrink: async ({ bytes }) => bytes,
    async grab() {
      camera.grabs += 1;
      if (camera.isBroken) throw new Error("No frame");
      return jpeg;
    },
  };
  const shoot = headlessShoot(phone, take, { live: { WebSocket, frames } });
  const { live } = shoot;
  onTestFinished(() => shoot.setInForeground(false));

  return {
    ...phone,
    jpeg,
    live,
    camera,
    frames,
    shoot,
    sees: ({ userId }) => live.tiles.of(userId)?.jpeg ?? null,
  };
}

/** A bare socket for frames, which rejects with the server's status if it is refused. */
export async function dialLive(
  url: string,
  boothId: string,
  { token, realtime },
) {
  const socket = new WebSocket(
    `${url}${LIVE_PATH}?booth=${boothId}&device=${realtime.deviceId}`,
    [LIVE_PROTOCOL, token],
  );
  const messages = [];
  socket.on("message", (bytes) => messages.push(decodeLive(bytes)));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  socket.on("error", () => undefined);
  onTestFinished(() => socket.terminate());
  return { socket, messages, closed };
}
