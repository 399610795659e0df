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
    go(destination);
  }, [destination, go]);
}
