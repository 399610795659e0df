import { useSyncExternalStore } from "react";
import { liveFrames } from "../../services/appShoot";
import type { Tile } from "../../types/live";

const { tiles } = liveFrames;
const subscribe = (listener: () => void) => tiles.changed.on(listener);

/** A friend's newest frame. It changes ten times a second, so keep the caller small. */
export function useTile(personId: string): Tile | null {
  return useSyncExternalStore(subscribe, () => tiles.of(personId));
}
