import { useEffect } from "react";
import { useBoothStore } from "../../stores/booth";
import type { Destination } from "../../types/booth";

/** Hands each destination to `go`, once. */
export function useDestination(go: (destination: Destination) => void): void {
  const destination = useBoothStore((state) => state.destination);
  useEffect(() => {
    if (!destination || destination !== useBoothStore.getState().destination) {
      return;
    }
    useBoothStore.setState({ destination: null });
    // A navigator that mounts with a destination waiting is ready only after its own effects.
    queueMicrotask(() => go(destination));
  }, [destination, go]);
}
