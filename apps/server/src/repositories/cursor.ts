import { PAGE_SIZE, Refusal, type Page } from "@booth/protocol";

/** A place in a list ordered by moment, then id, newest first. */
export interface Cursor {
  at: number;
  id: string;
}

export function readCursor(text: string): Cursor {
  const [, at, id] = /^(\d+(?:\.\d+)?)_([\da-f-]{36})$/i.exec(text) ?? [];
  if (!at || !id)
    throw new Refusal("bad_request", "That page cursor is not valid.");
  return { at: Number(at), id };
}

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  cursorOf: (row: Row) => Cursor,
  limit = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const cursor = last && cursorOf(last);
  return { items, nextCursor: cursor ? `${cursor.at}_${cursor.id}` : null };
}
