import { isRefusal, type Strip, type Visibility } from "@booth/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { client, media } from "../../services/appClient";
import { currentStrip } from "../../services/strips/currentStrip";
import { cache, queries, queryClient } from "../../stores/cache";
import { useLatestChoice } from "../useLatestChoice";
import { useVoicePlayer } from "./useVoicePlayer";

/** One strip: at once from the lists if it is in them, then from the server, and live for its members. */
export function useStrip(stripId: string) {
  const {
    data: strip,
    error,
    refetch,
  } = useQuery(
    {
      ...queries.strip(stripId),
      enabled: useIsFocused(),
      initialData: cache.strips.find(stripId),
    },
    queryClient,
  );
  return {
    strip,
    error,
    // A link with a mangled id is a bad request, and the same to its reader.
    isGone:
      strip === null ||
      isRefusal(error, "no_such_strip") ||
      isRefusal(error, "bad_request"),
    refresh: () => void refetch(),
  };
}

export const useStripVoices = (strip: Strip) =>
  useVoicePlayer(async (path) => {
    await currentStrip(client, strip);
    return media.uriOf(path);
  });

/** "Keep Private" never waits behind a slow request, since the app may be closed next. */
export function useStripVisibility({ id, visibility }: Strip) {
  return useLatestChoice<Visibility>(
    `visibility of ${id}`,
    visibility,
    (to) =>
      client.strips.setVisibility(id, to, cache.strips.find(id)?.revision),
    "private",
  );
}
