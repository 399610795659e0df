import type { Controls } from "../../types/shoot";
import { useShootSession } from "./useShoot";

/** The control for being seen, if one is offered. */
export function useLiveChoice({ showLive, hideLive }: Controls) {
  const session = useShootSession();
  if (hideLive) {
    const icon = "eye-off-outline" as const;
    return { label: "Hide me", icon, onPress: session.live.hide };
  }
  const icon = "videocam" as const;
  return showLive && { label: "Show me live", icon, onPress: session.showLive };
}
