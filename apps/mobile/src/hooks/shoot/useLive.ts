import { hasLiveFrames, type Booth } from "@booth/protocol";
import { liveFrames } from "../../services/appShoot";
import { useAllowsLiveFrames } from "../account/useSite";
import { useSignal } from "../useSignal";

/** My own choice to be seen. Null where the booth or the server has no live frames. */
export function useLive(booth: Booth) {
  const state = useSignal(liveFrames.changed, () => liveFrames.snapshot);
  const isAllowed = useAllowsLiveFrames();
  if (!hasLiveFrames(booth) || !isAllowed) return null;
  return { ...state, show: liveFrames.show, hide: liveFrames.hide };
}
