import { isShallowEqual } from "../utils/isShallowEqual";

/** FlashList leaves recycled rows anywhere in the page's order, which Tab and screen readers follow. */
export function sortRows(list: { getScrollableNode(): unknown } | null): void {
  const scroller = list?.getScrollableNode() as HTMLElement | undefined;
  const rows = Array.from(
    scroller?.querySelectorAll("[data-testid=row]") ?? [],
  );
  const cells = rows.flatMap((row) => row.parentElement ?? []);
  const sorted = [...cells].sort(
    (a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft,
  );
  if (isShallowEqual(cells, sorted)) return;
  // An element that is moved loses the focus, so the others move around that one.
  const at = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[at]?.before(...sorted.slice(0, at));
  sorted[at]?.after(...sorted.slice(at + 1));
}
