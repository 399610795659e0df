import type { WayBack } from "@booth/protocol";
import { useEffect, useState } from "react";
import { client } from "../../services/appClient";
import { dismissEnding, useBoothStore } from "../../stores/booth";
import { useOnline } from "../useOnline";
import { useSeatTaking } from "./useSeatTaking";

/** A booth tells only its members that a seat was taken, so whoever is outside has to ask. */
const ASK_EVERY_MS = 5000;

/** Why I am no longer in my last booth, and the way back into it while there is one. */
export function useEnding() {
  const ending = useBoothStore((state) => state.ending);
  const isOnline = useOnline();
  const { takeSeat, busy } = useSeatTaking();
  const [known, setKnown] = useState<{ boothId: string; way: WayBack }>();

  useEffect(() => {
    if (!ending || !isOnline) return;
    const { boothId, reason } = ending;
    const ask = () =>
      void client.booths.wayBack(boothId).then(
        (way) => setKnown({ boothId, way }),
        () => setKnown(undefined),
      );
    ask();
    if (reason !== "away" && reason !== "stalled") return;
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [ending, isOnline]);

  if (!ending) return null;
  const { boothId } = ending;
  const way = isOnline && known?.boothId === boothId ? known.way : null;
  return {
    reason: ending.reason,
    way,
    busy,
    goBack: () =>
      void takeSeat(
        way === "rejoin"
          ? { type: "join", to: { boothId } }
          : { type: "reopen", boothId },
      ),
    dismiss: dismissEnding,
  };
}
