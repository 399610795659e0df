import { isRefusal, type Visibility } from "@booth/protocol";
import { useCallback, useState, useSyncExternalStore } from "react";
import { client } from "../../services/appClient";
import { feeds, knownStrip, useStripStore } from "../../stores/strips";
import { showError } from "../../utils/toast";
import { useFreshOnFocus } from "../useFreshOnFocus";

function subscribe(notify: () => void): () => void {
  const stops = [
    useStripStore.subscribe(notify),
    feeds.rolls.changed.on(notify),
    feeds.archive.changed.on(notify),
  ];
  return () => stops.forEach((stop) => stop());
}

/** One strip: at once from the lists if it is in them, then from the server, and live for its members. */
export function useStrip(stripId: string) {
  const strip = useSyncExternalStore(subscribe, () => knownStrip(stripId));
  const [error, setError] = useState<unknown>(null);
  const refresh = useCallback(() => {
    client.strips.find(stripId).then(() => setError(null), setError);
  }, [stripId]);
  useFreshOnFocus(refresh);

  return {
    strip,
    error,
    // A link with a mangled id is a bad request, and the same to its reader.
    isGone:
      isRefusal(error, "no_such_strip") || isRefusal(error, "bad_request"),
    refresh,
    setVisibility: (visibility: Visibility) =>
      void client.strips.setVisibility(stripId, visibility).catch(showError),
  };
}
