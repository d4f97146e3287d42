import type { PersonalCollection, Placement, RecordOf } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import { userCollection, type UserCollection } from '../../sync/userCollection';

type PersonalRow = Row<'personalRecords'>;

/** The fields passed the collection's schema on their way in. */
function toRecord<Name extends PersonalCollection>(row: PersonalRow): RecordOf<Name> {
  const { id, userId, fields, updatedAt, fieldTimes, stamp, deleted } = row;
  const times = { updatedAt, ...(fieldTimes && { fieldTimes }) };
  return { ...fields, id, userId, ...times, stamp, deleted } as RecordOf<Name>;
}

export function toRow(
  userId: string,
  collection: PersonalCollection,
  record: RecordOf<PersonalCollection>,
): Omit<PersonalRow, 'stamp'> {
  const { id, userId: owner, updatedAt, fieldTimes = null, stamp, deleted, ...fields } = record;
  return { userId, collection, id, fields, updatedAt, fieldTimes, deleted };
}

const personal = <Name extends PersonalCollection>(
  name: Name,
): UserCollection<Name, 'personalRecords', PersonalRow> =>
  userCollection({
    name,
    table: 'personalRecords',
    tombstones: true,
    match: { collection: name },
    viewers: ['userId'],
    view: toRecord<Name>,
  });

export const personalCollections: {
  [Name in PersonalCollection]: UserCollection<Name, 'personalRecords', PersonalRow>;
} = {
  annotations: personal('annotations'),
  slots: personal('slots'),
  subjects: personal('subjects'),
  placements: personal('placements'),
  ticks: personal('ticks'),
  postViews: personal('postViews'),
  readMarks: personal('readMarks'),
};

export function rowsOf(
  db: Db,
  userId: string,
  collection: PersonalCollection,
): SelectQueryBuilder<Tables, 'personalRecords', object> {
  const own = db.selectFrom('personalRecords').where('userId', '=', userId);
  return own.where('collection', '=', collection);
}

/** By material, tombstones included. */
export async function readPlacements(db: Db, userId: string): Promise<Map<string, Placement>> {
  const rows = await rowsOf(db, userId, 'placements').selectAll().execute();
  return new Map(rows.map((row) => [row.id, toRecord<'placements'>(row)]));
}
