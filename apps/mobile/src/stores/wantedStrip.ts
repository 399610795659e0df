// The strip that someone was on their way to when they had to sign in. It is kept on the device,
// because a provider or a reset link loads the page anew.
import { z } from "zod";
import { watchOpenedLinks } from "../services/device/sharing/openedLinks";
import { keyValue } from "../services/device/storage/keyValue";
import { KEEP_LINK_MS } from "./invite";
import { useSessionStore } from "./session";

const KEY = "wantedStrip";
const Wanted = z.object({ stripId: z.string(), since: z.number() });

export const keepWantedStrip = (stripId: string): Promise<void> =>
  keyValue.write(KEY, { stripId, since: Date.now() });

export async function takeWantedStrip(): Promise<string | null> {
  const wanted = await keyValue.read(KEY, Wanted);
  if (!wanted) return null;
  await keyValue.remove(KEY);
  return Date.now() - wanted.since < KEEP_LINK_MS ? wanted.stripId : null;
}

/** For someone who is signed in, the navigator follows a link by itself. */
export const watchStripLinks = (): Promise<void> =>
  watchOpenedLinks((url) => {
    const stripId = /\/strips\/([\w-]+)/.exec(url)?.[1];
    if (stripId && useSessionStore.getState().stage !== "signedIn")
      void keepWantedStrip(stripId);
  });
