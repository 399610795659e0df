import { isRefusal } from "@booth/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { queries, queryClient } from "../../stores/cache";

/** A party that I organise. */
export function useParty(partyId: string) {
  const { data, error, refetch } = useQuery(
    { ...queries.party(partyId), enabled: useIsFocused() },
    queryClient,
  );
  // A link with a mangled id is a bad request, and the same to its reader.
  const isGone =
    isRefusal(error, "no_such_party") || isRefusal(error, "bad_request");
  return {
    party: isGone ? undefined : data,
    error,
    isGone,
    refresh: () => void refetch(),
  };
}
