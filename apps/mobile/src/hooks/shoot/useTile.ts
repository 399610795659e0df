import { liveFrames } from "../../services/appShoot";
import type { Tile } from "../../types/live";
import { useSignal } from "../useSignal";

const { tiles } = liveFrames;

/** A friend's newest frame. It changes ten times a second, so keep the caller small. */
export function useTile(personId: string): Tile | null {
  return useSignal(tiles.changed, () => tiles.of(personId));
}
