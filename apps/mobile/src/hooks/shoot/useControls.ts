import { hasLiveFrames } from "@booth/protocol";
import type { BoothRoom } from "../../types/booth";
import type { Controls, Shoot } from "../../types/shoot";
import { controlsOf } from "../../utils/shootControls";
import { useAllowsLiveFrames } from "../account/useSite";
import { useOnline } from "../useOnline";
import { useCamera } from "./useShoot";

export function useControls(room: BoothRoom, shoot: Shoot): Controls {
  return controlsOf(room, shoot, {
    isOnline: useOnline(),
    hasLive: useAllowsLiveFrames() && hasLiveFrames(room.booth),
    help: useCamera().help,
  });
}
