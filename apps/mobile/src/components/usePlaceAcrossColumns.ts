import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";

/** FlashList keeps the reader's place when its items change. This does so when its columns do. */
export function usePlaceAcrossColumns<Item>(columns: number) {
  const list = useRef<FlashListRef<Item>>(null);
  /** The first row that starts in view, and how far down. */
  const place = useRef<{ key?: string; top: number }>(null);
  const isRestoring = useRef(false);

  function onScroll() {
    if (!list.current || isRestoring.current) return;
    const { current } = list;
    const scrolled =
      current.getAbsoluteLastScrollOffset() - current.getFirstItemOffset();
    const topOf = (index: number) =>
      (current.getLayout(index)?.y ?? Infinity) - scrolled;
    let index = Math.max(0, current.getFirstVisibleIndex());
    while (topOf(index) < -1) index += 1;
    place.current = { key: keysOf(current)[index], top: topOf(index) };
  }

  useLayoutEffect(() => {
    if (!list.current || !place.current) return;
    const index = keysOf(list.current).indexOf(place.current.key);
    isRestoring.current = true;
    void list.current
      .scrollToIndex({ index, viewOffset: -place.current.top, animated: false })
      .then(() => (isRestoring.current = false));
  }, [columns]);

  return { list, onScroll };
}

const keysOf = <Item>({ props }: FlashListRef<Item>) =>
  props.data?.map((item, index) => props.keyExtractor?.(item, index)) ?? [];
