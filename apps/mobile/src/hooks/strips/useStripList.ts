import { isRefusal } from "@booth/protocol";
import { useCallback } from "react";
import {
  chooseArchiveView,
  library,
  refreshUnfinished,
  useStripStore,
} from "../../stores/strips";
import { useFreshOnFocus } from "../useFreshOnFocus";
import { useOnline } from "../useOnline";
import { useTask } from "../useTask";
import { useSignal } from "../useSignal";

/** Rolls or the Archive. `list` is the props of a `PagedList`. */
export function useStripList(name: "rolls" | "archive") {
  const feed = library[name];
  const refreshMore = name === "rolls" ? refreshUnfinished : undefined;
  const { unfinished, archiveView: view } = useStripStore();
  const { items, nextCursor, loading, checking, error } = useSignal(
    feed.changed,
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
  const list = {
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
  return { list, unfinished, view, chooseView: chooseArchiveView };
}
