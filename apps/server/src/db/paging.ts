import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { refuse } from '../refusal';

/** The values, in the columns that order a list, of the last row given. */
export type Position = string[];

export interface Range {
  after?: Position;
  size: number;
}

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  next: Position | null;
}

/** Reads on from a position, so that a page costs the same however deep it lies. */
export async function readPage<Schema, Table extends keyof Schema, Found, Item>(
  query: SelectQueryBuilder<Schema, Table, Found>,
  order: { table: Table & string; by: (keyof Found & string)[]; direction?: 'asc' | 'desc' },
  { after, size }: Range,
  toItem: (row: Found) => Item,
): Promise<Page<Item>> {
  const { table, by, direction = 'asc' } = order;
  const columns = by.map((name) => sql.ref(`${table}.${name}`));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (after) {
    if (after.length !== by.length) refuseCursor();
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(after)})`);
  }
  const rows = (await page.limit(size + 1).execute()) as Found[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(toItem),
    next: last ? by.map((name) => String(last[name])) : null,
  };
}

/**
 * The rows that a caller lacks: without `since` the live ones, with it those changed later, and
 * both if the caller joined their group later.
 */
export function changedSince(table: string, since?: string, joinedAt = ''): RawBuilder<boolean> {
  const live = sql<boolean>`not ${sql.ref(`${table}.deleted`)}`;
  if (since === undefined) return live;
  const changed = sql<boolean>`${sql.ref(`${table}.stamp`)} > ${since}`;
  return joinedAt > since ? sql`(${live} or ${changed})` : changed;
}

/** `changedSince` for a record in hand. */
export function isNews(record: { stamp: string; deleted: boolean }, since?: string): boolean {
  return since === undefined ? !record.deleted : record.stamp > since;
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
