import { fromCursor, PageLimit, toCursor, type Page, type Range } from '../db/paging';
import type { Viewer } from './handler';

export interface List<Item> {
  items: Item[];
  since: string;
  next: string | null;
}

/** For the few records that a write gives back. */
export const wholeList = <Item>(viewer: Viewer, items: Item[]): List<Item> => ({
  items,
  since: viewer.asOf,
  next: null,
});

/**
 * A page ends at `size` items or about 1 MB. The cursor carries the first page's `since`, so
 * nothing that changes while paging is missed.
 */
export async function pagedList<Item>(
  viewer: Viewer,
  { cursor, size = Infinity }: { cursor?: string; size?: number },
  read: (range: Range, startedAt: string) => Page<Item> | Promise<Page<Item>>,
): Promise<List<Item>> {
  const [since = viewer.asOf, ...after] = cursor ? fromCursor(cursor) : [];
  const range = { after: cursor ? after : undefined, limit: new PageLimit(size) };
  const { items, next } = await read(range, since);
  return { items, since, next: next && toCursor([since, ...next]) };
}
