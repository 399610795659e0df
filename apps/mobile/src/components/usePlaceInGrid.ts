import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";

/** FlashList holds its first visible item in place. In a grid, the reader's can still move to another row. */
export function usePlaceInGrid<Item>(columns: number) {
  const list = useRef<FlashListRef<Item>>(null);
  /** The item last pressed, or after a scroll the first that starts in view. */
  const place = useRef<{
    key?: string;
    index: number;
    top: number;
    columns: number;
  }>(null);
  const isRestoring = useRef(false);

  function topOf(index: number): number {
    const { current } = list;
    if (!current) return 0;
    const scrolled =
      current.getAbsoluteLastScrollOffset() - current.getFirstItemOffset();
    return (current.getLayout(index)?.y ?? Infinity) - scrolled;
  }

  function holdPlace(index: number) {
    const key = keysOf(list.current)[index];
    place.current = { key, index, top: topOf(index), columns };
  }

  function onScroll() {
    const held = place.current;
    if (
      isRestoring.current ||
      (held && Math.abs(topOf(held.index) - held.top) < 2)
    )
      return;
    let index = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0);
    while (topOf(index) < -1) index += 1;
    holdPlace(index);
  }

  useLayoutEffect(() => {
    const held = place.current;
    if (!list.current || !held) return;
    const index = keysOf(list.current).indexOf(held.key);
    if (index < 0 || (index === held.index && columns === held.columns)) return;
    place.current = { ...held, index, columns };
    isRestoring.current = true;
    void list.current
      .scrollToIndex({ index, viewOffset: -held.top, animated: false })
      .then(() => (isRestoring.current = false));
  });

  return { list, onScroll, holdPlace };
}

const keysOf = <Item>(list: FlashListRef<Item> | null) =>
  list?.props.data?.map((item, index) =>
    list.props.keyExtractor?.(item, index),
  ) ?? [];
