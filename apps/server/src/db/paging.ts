import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { refuse } from '../refusal';

/** The values, in the columns that order a list, of the last row given. */
export type Position = string[];

/** The item that passes this is a page's last, which leaves the page at about 1 MB. */
const PAGE_BYTES = 950_000;

/** Rows are read some at a time, since there is no knowing beforehand how many will fit. */
const FIRST_READ = 64;
const MAX_READ = 250;

/** What one page still has room for. Several reads can fill it between them. */
export class PageLimit {
  private readonly maxItems: number;
  private items = 0;
  private bytes = 0;

  constructor(maxItems: number) {
    this.maxItems = maxItems;
  }

  get reached(): boolean {
    return this.items >= this.maxItems || this.bytes >= PAGE_BYTES;
  }

  /** How many rows to read next: about what fits, and one to show whether more follow. */
  get nextRead(): number {
    const fitting = this.items ? ((PAGE_BYTES - this.bytes) * this.items) / this.bytes : FIRST_READ;
    return Math.max(0, Math.min(Math.ceil(fitting), this.maxItems - this.items, MAX_READ)) + 1;
  }

  count(item: unknown): void {
    this.items++;
    this.bytes += Buffer.byteLength(JSON.stringify(item));
  }
}

export interface Range {
  after?: Position;
  limit: PageLimit;
}

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  next: Position | null;
}

type Direction = 'asc' | 'desc';

/**
 * Reads on from a position, so that a page costs the same however deep it lies. Rows for which
 * `toItem` gives nothing are left out.
 */
export async function readPage<Schema, Table extends keyof Schema, Found, Item>(
  query: SelectQueryBuilder<Schema, Table, Found>,
  order: { table: Table & string; by: (keyof Found & string)[]; direction?: Direction },
  { after, limit }: Range,
  toItem: (row: Found) => Item | undefined,
): Promise<Page<Item>> {
  const { table, by, direction = 'asc' } = order;
  if (after && after.length !== by.length) refuseCursor();
  const columns = by.map((name) => sql.ref(`${table}.${name}`));
  const sorted = columns.reduce((partly, column) => partly.orderBy(column, direction), query);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const positionOf = (row: Found): Position => by.map((name) => String(row[name]));

  const items: Item[] = [];
  let last: Found | undefined;
  for (;;) {
    const from = last ? positionOf(last) : after;
    const rest = from
      ? sorted.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(from)})`)
      : sorted;
    const wanted = limit.nextRead;
    const rows = (await rest.limit(wanted).execute()) as Found[];
    for (const row of rows) {
      if (last && limit.reached) return { items, next: positionOf(last) };
      last = row;
      const item = toItem(row);
      if (item === undefined) continue;
      limit.count(item);
      items.push(item);
    }
    if (rows.length < wanted) return { items, next: null };
  }
}

/** `readPage` for items that are already in memory. */
export function pageOf<Item>(
  all: Item[],
  { by, direction = 'asc' }: { by: (item: Item) => Position; direction?: Direction },
  { after, limit }: Range,
): Page<Item> {
  const follows = (a: string, b: string): boolean => (direction === 'asc' ? a > b : a < b);
  const rest = all
    .map((item) => ({ item, key: by(item).join(' ') }))
    .filter(({ key }) => !after || follows(key, after.join(' ')))
    .sort((a, b) => (follows(a.key, b.key) ? 1 : -1));

  const items: Item[] = [];
  for (const { item } of rest) {
    const last = items.at(-1);
    if (last && limit.reached) return { items, next: by(last) };
    limit.count(item);
    items.push(item);
  }
  return { items, next: null };
}

export function refuseCursor(): never {
  refuse('invalid', 'cursor: Pass the `next` of the page before');
}

const cursorParts = z.array(z.string().regex(/^[\w:.+-]*$/)).max(8);

export const toCursor = (position: Position): string =>
  Buffer.from(position.join(' ')).toString('base64url');

export function fromCursor(cursor: string): Position {
  const parts = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  return parts.data ?? refuseCursor();
}
