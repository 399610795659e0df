import { isRefusal, type Strip, type Visibility } from "@booth/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { client, media } from "../../services/appClient";
import { currentStrip } from "../../services/strips/currentStrip";
import { cache, queries, queryClient } from "../../stores/cache";
import { useSession } from "../account/useSession";
import { useLatestChoice } from "../useLatestChoice";
import { useOnline } from "../useOnline";
import { useVoicePlayer } from "./useVoicePlayer";

/** One strip. Its members get it at once from the lists, and live. Online, anyone else waits for the server's word. */
export function useStrip(stripId: string) {
  const { data, error, isFetching, isFetchedAfterMount, refetch } = useQuery(
    {
      ...queries.strip(stripId),
      enabled: useIsFocused(),
      initialData: cache.strips.find(stripId),
    },
    queryClient,
  );
  const myId = useSession().account?.id;
  const isMember = data?.members.some(({ person }) => person?.id === myId);
  const isChecking = useOnline() && isFetching && !isFetchedAfterMount;
  return {
    strip: isChecking && !isMember ? undefined : data,
    error,
    // A link with a mangled id is a bad request, and the same to its reader.
    isGone:
      data === null ||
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
