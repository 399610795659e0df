import { isRefusal } from "@booth/protocol";
import { useCallback, useSyncExternalStore } from "react";
import type { StripFeed } from "../../services/strips/stripFeed";
import {
  chooseArchiveView,
  library,
  refreshUnfinished,
  useStripStore,
} from "../../stores/strips";
import { useFreshOnFocus } from "../useFreshOnFocus";
import { useOnline } from "../useOnline";
import { useTask } from "../useTask";

/** A feed as the props of a `PagedList`. */
function useFeed(feed: StripFeed, refreshMore?: () => Promise<void>) {
  const { items, nextCursor, loading, checking, error } = useSyncExternalStore(
    useCallback((notify: () => void) => feed.changed.on(notify), [feed]),
    () => feed.state,
  );
  const online = useOnline();
  const refresh = useCallback(
    () => Promise.all([feed.check(), refreshMore?.()]),
    [feed, refreshMore],
  );
  useFreshOnFocus(refresh);
  const pull = useTask(() => Promise.all([feed.refresh(), refreshMore?.()]));

  // The offline banner has said it already.
  const isExplained =
    !online && items.length > 0 && isRefusal(error, "offline");
  return {
    items,
    loading,
    veiled: online && checking,
    error: isExplained ? null : error,
    onRetry: () => void refresh(),
    refreshing: pull.busy,
    onRefresh: () => void pull.run(),
    hasMore: online && nextCursor !== null,
    onEndReached: () => void feed.loadMore(),
  };
}

export function useRolls() {
  const list = useFeed(library.rolls, refreshUnfinished);
  return { list, unfinished: useStripStore((state) => state.unfinished) };
}

export function useArchive() {
  const list = useFeed(library.archive);
  const view = useStripStore((state) => state.archiveView);
  return { list, view, chooseView: chooseArchiveView };
}
