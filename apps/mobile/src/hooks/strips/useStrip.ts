import { isRefusal, type Strip, type Visibility } from "@booth/protocol";
import { useCallback, useState } from "react";
import { client } from "../../services/appClient";
import { library } from "../../stores/strips";
import { useFreshOnFocus } from "../useFreshOnFocus";
import { useLatestChoice } from "../useLatestChoice";
import { useSignal } from "../useSignal";

/** One strip: at once from the lists if it is in them, then from the server, and live for its members. */
export function useStrip(stripId: string) {
  const strip = useSignal(library.changed, () => library.find(stripId));
  const [error, setError] = useState<unknown>(null);
  const refresh = useCallback(() => {
    client.strips.find(stripId).then(() => setError(null), setError);
  }, [stripId]);
  useFreshOnFocus(refresh);

  return {
    strip,
    error,
    // A link with a mangled id is a bad request, and the same to its reader.
    isGone: strip === null || isRefusal(error, "bad_request"),
    refresh,
  };
}

export function useStripVisibility({ id, visibility }: Strip) {
  return useLatestChoice(`visibility of ${id}`, visibility, (to: Visibility) =>
    client.strips.setVisibility(id, to),
  );
}
