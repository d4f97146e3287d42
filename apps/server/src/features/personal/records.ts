import type { PersonalCollection, Placement, RecordOf } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import { changedSince, readPage, type Page, type Range } from '../../db/paging';
import type { Db, Row, Tables } from '../../db/schema';

export type PersonalRow = Row<'personalRecords'>;

export interface Shelf<Name extends PersonalCollection = PersonalCollection> {
  userId: string;
  collection: Name;
}

export function rowsOf(
  db: Db,
  { userId, collection }: Shelf,
): SelectQueryBuilder<Tables, 'personalRecords', object> {
  const own = db.selectFrom('personalRecords').where('userId', '=', userId);
  return own.where('collection', '=', collection);
}

/** The fields passed the collection's schema on their way in. */
export function toRecord<Name extends PersonalCollection>(row: PersonalRow): RecordOf<Name> {
  const { id, userId, fields, updatedAt, stamp, deleted } = row;
  return { ...fields, id, userId, updatedAt, stamp, deleted } as RecordOf<Name>;
}

export function readPersonalChanges<Name extends PersonalCollection>(
  db: Db,
  shelf: Shelf<Name>,
  since: string | undefined,
  range: Range,
): Promise<Page<RecordOf<Name>>> {
  const rows = rowsOf(db, shelf).selectAll().where(changedSince('personalRecords', since));
  return readPage(rows, { table: 'personalRecords', by: ['stamp', 'id'] }, range, toRecord<Name>);
}

/** By material, tombstones included. */
export async function readPlacements(db: Db, userId: string): Promise<Map<string, Placement>> {
  const rows = await rowsOf(db, { userId, collection: 'placements' }).selectAll().execute();
  return new Map(rows.map((row) => [row.id, toRecord<'placements'>(row)]));
}
