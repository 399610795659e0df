import type { Reaction } from "@booth/protocol";
import { useEffect, useState } from "react";
import { REACTION_MS } from "../../config/tokens";
import { client } from "../../services/appClient";

const MOST_AT_ONCE = 6;

/** A seat's reactions of the last moments. */
export function useReactions(seatIndex: number) {
  const [shown, setShown] = useState<{ serial: number; reaction: Reaction }[]>(
    [],
  );
  useEffect(() => {
    let count = 0;
    return client.booths.reacted.on(({ seatIndex: from, reaction }) => {
      if (from !== seatIndex) return;
      const latest = { serial: (count += 1), reaction };
      setShown((all) => [...all, latest].slice(-MOST_AT_ONCE));
      setTimeout(
        () => setShown((all) => all.filter((each) => each !== latest)),
        REACTION_MS,
      );
    });
  }, [seatIndex]);
  return shown;
}
