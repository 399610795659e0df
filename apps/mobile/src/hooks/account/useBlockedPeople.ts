import { useMemo } from "react";
import { refreshBlocks, setBlocked, useBlockStore } from "../../stores/blocks";
import { useFreshOnFocus } from "../useFreshOnFocus";
import { useTask } from "../useTask";

export function useBlockedPeople() {
  useFreshOnFocus(refreshBlocks);
  return { ...useBlockStore(), refresh: refreshBlocks };
}

export function useBlockedIds(): string[] {
  const people = useBlockStore((state) => state.people);
  return useMemo(() => people?.map(({ id }) => id) ?? [], [people]);
}

export const useBlocking = () => useTask(setBlocked);
