import { useEffect, useState } from "react";
import { OWN_ROLLS_WAIT_MS } from "../../config/patience";
import {
  chooseArchiveView,
  useArchiveViewStore,
} from "../../stores/archiveView";
import { queries } from "../../stores/cache";
import { usePagedList } from "../usePagedList";

export function useArchive() {
  const list = usePagedList(queries.archive());
  return { list, ...useArchiveViewStore(), chooseView: chooseArchiveView };
}

export function useRolls() {
  const list = usePagedList(queries.rolls());
  const unfinished = usePagedList(queries.unfinishedRolls());
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!list.checking) return;
    const timer = setTimeout(() => setOverdue(true), OWN_ROLLS_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [list.checking]);

  function onRefresh() {
    list.onRefresh();
    unfinished.onRefresh();
  }
  const checking = list.checking && !isOverdue;
  return {
    list: { ...list, checking, onRefresh, onRetry: onRefresh },
    unfinished,
  };
}
