import { useEffect, useState } from "react";
import { OWN_ROLLS_WAIT_MS } from "../../config/patience";
import {
  chooseArchiveView,
  useArchiveViewStore,
} from "../../stores/archiveView";
import { queries } from "../../stores/cache";
import { useOnline } from "../useOnline";
import { usePagedList } from "../usePagedList";

export function useArchive() {
  const list = usePagedList(queries.archive());
  return { list, ...useArchiveViewStore(), chooseView: chooseArchiveView };
}

export function useRolls() {
  const list = usePagedList(queries.rolls());
  const unfinished = usePagedList(queries.unfinishedRolls());
  const online = useOnline();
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
  // An unfinished roll can be opened only online.
  const error = list.error ?? (online ? unfinished.error : null);
  return {
    list: { ...list, checking, error, onRefresh, onRetry: onRefresh },
    unfinished,
  };
}
