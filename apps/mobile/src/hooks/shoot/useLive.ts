import { hasLiveFrames, type Booth } from "@booth/protocol";
import { useSyncExternalStore } from "react";
import { liveFrames } from "../../services/appShoot";
import { useAllowsLiveFrames } from "../account/useSite";

const subscribe = (listener: () => void) => liveFrames.changed.on(listener);

/** My own choice to be seen. Null where the booth or the server has no live frames. */
export function useLive(booth: Booth) {
  const state = useSyncExternalStore(subscribe, () => liveFrames.snapshot);
  const isAllowed = useAllowsLiveFrames();
  if (!hasLiveFrames(booth) || !isAllowed) return null;
  return { ...state, show: liveFrames.show, hide: liveFrames.hide };
}
