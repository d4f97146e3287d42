import { fromCursor, toCursor, type Page, type Range } from '../db/paging';
import type { Viewer } from './handler';

export interface List<Item> {
  items: Item[];
  since: string;
  next: string | null;
}

export const wholeList = <Item>(viewer: Viewer, items: Item[]): List<Item> => ({
  items,
  since: viewer.asOf,
  next: null,
});

/** The cursor carries the first page's `since`, so nothing that changes while paging is missed. */
export async function pagedList<Item>(
  viewer: Viewer,
  { cursor, size = 200 }: { cursor?: string; size?: number },
  read: (range: Range, startedAt: string) => Promise<Page<Item>>,
): Promise<List<Item>> {
  const [since = viewer.asOf, ...after] = cursor ? fromCursor(cursor) : [];
  const { items, next } = await read({ after: cursor ? after : undefined, size }, since);
  return { items, since, next: next && toCursor([since, ...next]) };
}
