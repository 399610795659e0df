import { Refusal } from "@booth/protocol";
import type { Photo } from "../../types/takes";
import type { Client } from "../client";
import { ShootSession, type ShootDevices } from "./shootSession";

const nothing = () => {};

/** A session with no screen or hardware that is always looking. Its camera is `take`. */
export function headlessShoot(
  client: Client,
  take: () => Promise<Photo>,
  devices: Partial<ShootDevices<unknown>> = {},
): ShootSession {
  const session = new ShootSession(client, {
    camera: {
      permission: () => Promise.resolve("granted"),
      start: () => Promise.resolve("starting"),
      stop: nothing,
      show: nothing,
      take,
    },
    audio: {
      prepareTick: () => nothing,
      tick: nothing,
      isMicrophoneDenied: () => Promise.resolve(true),
      record: () => Promise.reject(new Refusal("microphone_denied")),
    },
    haptics: { tap: nothing, shutter: nothing, success: nothing },
    drafts: {
      load: () => Promise.resolve(null),
      save: () => Promise.resolve(),
      uriOf: ({ id }) => id,
    },
    live: null,
    ...devices,
  });
  // There is no preview to say so.
  session.camera.changed.on(session.camera.reportLive);
  session.setInForeground(true);
  session.show();
  return session;
}
