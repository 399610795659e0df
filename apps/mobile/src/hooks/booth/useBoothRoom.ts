import { goTo, useBoothStore } from "../../stores/booth";
import type { BoothRoom } from "../../types/booth";
import { isCalledBack } from "../../utils/shootSeats";

export function useBoothRoom(): BoothRoom | null {
  return useBoothStore((state) => state.room);
}

/** Until this is true, having no room means only that the server has yet to answer. */
export function useIsSeatKnown(): boolean {
  return useBoothStore((state) => state.isKnown);
}

export function useIsSeated(): boolean {
  return useBoothStore(({ room }) => room !== null);
}

export function useIsCalledBack(): boolean {
  return useBoothStore((state) => isCalledBack(state.room));
}

export const returnToRoom = (): void => goTo({ to: "room" });
