import type { CollectionName, RecordOf } from '@textbook/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { readPage, type Page, type Range } from '../db/paging';
import { primaryKeys, untyped, type AnyRow, type KeyedTable } from '../db/rows';
import type { Db, Tables } from '../db/schema';

// A collection says once who sees what of a table's rows. Route guards, catch-ups and live frames
// all follow from that: a record is news to a viewer if its stamp, as they see it, is newer.

export type StampedTable = {
  [Table in KeyedTable]: Tables[Table] extends { stamp: string } ? Table : never;
}[KeyedTable];

/** Reads one run of records that an index gives in order, such as the comments of one group. */
export type Reader<Item> = (range: Range) => Promise<Page<Item>>;

/** A viewer's membership of a group, as far as it decides what they see. */
export interface GroupViewer {
  groupId: string;
  teaches: boolean;
  joinedStamp: string;
}

/** What a catch-up needs of a collection that groups hold. */
export interface HeldByGroups<Name extends CollectionName> {
  heldBy: 'group';
  readers(db: Db, viewer: GroupViewer, since: string | undefined): Reader<RecordOf<Name>>[];
}

/** What a catch-up needs of a collection that users hold. */
export interface HeldByUsers<Name extends CollectionName> {
  heldBy: 'user';
  readers(db: Db, userId: string, since: string | undefined): Reader<RecordOf<Name>>[];
}

/** Where a collection's rows are. */
export interface Storage<Name extends CollectionName, Table extends StampedTable, Found> {
  name: Name;
  table: Table;
  /** Whether a deleted row stays, with `deleted` set. */
  tombstones?: true;
  /** For records that show columns of other tables too: the rows with those joined on. */
  select?(db: Db): { execute(): Promise<Found[]> };
}

type AnyQuery = SelectQueryBuilder<Record<string, AnyRow>, string, AnyRow>;
type AnyStorage = Storage<CollectionName, StampedTable, unknown>;

export function selectRows(db: Db, { table, select }: AnyStorage): AnyQuery {
  return select ? (select(db) as AnyQuery) : untyped(db).selectFrom(table).selectAll(table);
}

/**
 * Whether a caller lacks a record: without `since` if it is live, with it if it changed later, and
 * in either case if the caller joined its group later.
 */
export function isNews(
  record: { stamp: string; deleted: boolean },
  since: string | undefined,
  joinedStamp = '',
): boolean {
  if (since === undefined) return !record.deleted;
  return record.stamp > since || (joinedStamp > since && !record.deleted);
}

/** The rows that can pass `isNews`. */
export function mayBeNews(
  { table, tombstones }: Pick<AnyStorage, 'table' | 'tombstones'>,
  since: string | undefined,
  joinedStamp = '',
): RawBuilder<boolean> {
  const live = tombstones ? sql<boolean>`not ${sql.ref(`${table}.deleted`)}` : sql<boolean>`true`;
  if (since === undefined) return live;
  const changed = sql<boolean>`${sql.ref(`${table}.stamp`)} > ${since}`;
  return joinedStamp > since ? sql`(${live} or ${changed})` : changed;
}

/** Reads the news among the rows that match, in the order of their stamps. */
export function newsReader<Name extends CollectionName, Found>(
  db: Db,
  storage: Storage<Name, StampedTable, Found>,
  view: (row: Found) => RecordOf<Name> | undefined,
  { match, since, joinedStamp }: { match: AnyRow; since?: string; joinedStamp?: string },
): Reader<RecordOf<Name>> {
  const { table } = storage;
  const by = ['stamp', ...primaryKeys[table].filter((column) => !(column in match))];
  return (range) => {
    const rows = selectRows(db, storage)
      .where(matching(table, match))
      .where(mayBeNews(storage, since, joinedStamp));
    return readPage(rows, { table: table as string, by }, range, (row) => {
      const record = view(row as Found);
      return record && isNews(record, since, joinedStamp) ? record : undefined;
    });
  };
}

/** The rows of `table` that have these values. */
export function matching(table: string, values: AnyRow): RawBuilder<boolean> {
  const tests = Object.entries(values).map(([column, value]) =>
    value === null
      ? sql`${sql.ref(`${table}.${column}`)} is null`
      : sql`${sql.ref(`${table}.${column}`)} = ${value}`,
  );
  return sql`${sql.join(tests, sql` and `)}`;
}
