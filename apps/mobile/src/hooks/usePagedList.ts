import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { itemsOf, type PagedQuery } from "../services/cache/pages";
import { queryClient } from "../stores/cache";
import { useOnline } from "./useOnline";
import { useTask } from "./useTask";

/** The props of a `PagedList`, for a query that is read again whenever its screen comes to the front. */
export function usePagedList<Item>(options: PagedQuery<Item>, isWanted = true) {
  const enabled = useIsFocused() && isWanted;
  const query = useInfiniteQuery({ ...options, enabled }, queryClient);
  const { data, error, isStale, isFetching, isRefetching, refetch } = query;
  const online = useOnline();
  const pull = useTask(() => refetch());

  // A refresh that is under way will do, but a next page checks none of the rows above it.
  const refresh = useEffectEvent(() =>
    refetch({ cancelRefetch: query.isFetchingNextPage }),
  );
  useEffect(() => void (enabled && refresh()), [enabled]);

  const items = itemsOf(data);
  // The offline banner has said it already.
  const isExplained = !online && data !== undefined;
  return {
    items,
    loading: data === undefined,
    /** The rows may show what was withdrawn since, and the server has yet to say. */
    checking: online && isStale && isRefetching && !pull.busy,
    error: isExplained || isFetching ? null : error,
    onRetry: () => void refetch(),
    refreshing: pull.busy,
    onRefresh: () => void pull.run(),
    hasMore: online && query.hasNextPage,
    onEndReached: () =>
      void (isFetching || query.fetchNextPage({ cancelRefetch: false })),
  };
}
