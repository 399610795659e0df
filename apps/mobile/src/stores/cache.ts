// Tied to the session here, and not in wiring.ts, so that an invite's page loads without the cache.
import { client, media } from "../services/appClient";
import { ServerCache } from "../services/cache/serverCache";
import { keyValue } from "../services/device/storage/keyValue";
import { onForegroundChange } from "../services/device/system/foreground";
import { sessionBegan, sessionEnded, useSessionStore } from "./session";

export const cache = new ServerCache(client, media, keyValue);
export const { queries, queryClient } = cache;

if (useSessionStore.getState().stage === "signedIn") void cache.open();
sessionBegan.on(() => void cache.open());
sessionEnded.on(() => cache.close());
// A socket that slept may have missed events, and takes a while to find out.
onForegroundChange((active) => void (active && cache.refresh()));
