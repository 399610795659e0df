import { MAX_PAGE_SIZE, PAGE_SIZE, type Page } from "@booth/protocol";
import type { InfiniteData, QueryKey } from "@tanstack/query-core";

export type Pages<Item> = InfiniteData<Page<Item>>;
export type ReadPage<Item> = (
  cursor?: string,
  limit?: number,
) => Promise<Page<Item>>;

export const itemsOf = <Item>(list: Pages<Item> | undefined): Item[] =>
  list?.pages.flatMap(({ items }) => items) ?? [];

export const pagedQuery = <Item>(queryKey: QueryKey, read: ReadPage<Item>) => ({
  queryKey,
  queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
    read(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<Item>) => nextCursor,
});
export type PagedQuery<Item> = ReturnType<typeof pagedQuery<Item>>;

/** The first page grows by what is new on top, so that the reader's row is never pushed out of the list. */
export async function rereadFirstPage<Item extends { id: string }>(
  read: ReadPage<Item>,
  before: Item[] = [],
): Promise<Page<Item>> {
  const known = new Set(before.map(({ id }) => id));
  let page: Page<Item> = { items: [], nextCursor: null };
  let wanted = Math.max(known.size, PAGE_SIZE);
  do {
    const limit = Math.min(wanted - page.items.length, MAX_PAGE_SIZE);
    const more = await read(page.nextCursor ?? undefined, limit);
    page = { ...more, items: [...page.items, ...more.items] };
    const newOnTop = page.items.findIndex(({ id }) => known.has(id));
    wanted = Math.max(wanted, known.size + newOnTop);
  } while (page.nextCursor && page.items.length < wanted);
  return page;
}
