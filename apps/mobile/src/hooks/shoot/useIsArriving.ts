import { hasLiveFrames, isGathering, type Booth } from "@booth/protocol";
import { useEffect, useState } from "react";

/** On a home link, the friends' first frames take about this long to arrive and be drawn. */
const ARRIVAL_MS = 150;

/**
 * True for a moment in a room that opens on three waiting friends. Starting the camera and drawing
 * the controls would keep their faces from showing, so both wait.
 */
export function useIsArriving(booth: Booth): boolean {
  const [isArriving, setIsArriving] = useState(
    hasLiveFrames(booth) && isGathering(booth),
  );
  useEffect(() => {
    const timer = setTimeout(() => setIsArriving(false), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArriving;
}
