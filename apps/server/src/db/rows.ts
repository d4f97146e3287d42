import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from './schema';

export type AnyRow = Record<string, unknown>;

/** The database as code sees it that works on any table. */
export const untyped = (db: Db): Kysely<Record<string, AnyRow>> =>
  db as unknown as Kysely<Record<string, AnyRow>>;

export type KeyedTable = Exclude<keyof Tables, 'mailbox'>;

/** With a table after those it refers to. A new table must be added to compile. */
export const primaryKeys: { [Table in KeyedTable]: (keyof Tables[Table] & string)[] } = {
  clock: ['ms'],
  activity: ['holderId', 'collection'],
  school: ['teacherCode'],
  users: ['id'],
  usage: ['userId'],
  sessions: ['id'],
  throttles: ['key'],
  supportRequests: ['id'],
  groups: ['id'],
  memberships: ['groupId', 'userId'],
  materials: ['id'],
  formerOwners: ['materialId', 'userId'],
  shares: ['materialId', 'groupId'],
  posts: ['id'],
  comments: ['id'],
  completions: ['postId', 'userId'],
  reports: ['id'],
  threads: ['id'],
  messages: ['id'],
  assessments: ['id'],
  grades: ['assessmentId', 'studentId'],
  personalRecords: ['userId', 'collection', 'id'],
  jobs: ['id'],
};

export function keyOf(table: KeyedTable, row: object): AnyRow {
  return Object.fromEntries(primaryKeys[table].map((column) => [column, (row as AnyRow)[column]]));
}

/** JSON columns are read as values, and written as text. */
export function toStored(row: object): AnyRow {
  const stored: AnyRow = { ...row };
  for (const [column, value] of Object.entries(stored)) {
    if (value instanceof Object) stored[column] = JSON.stringify(value);
  }
  return stored;
}

/** Keeps well under both databases' limit of about 32,000 values in a statement. */
export const MAX_BATCH_ROWS = 500;

export function* inBatches<Item>(rows: Item[]): Generator<Item[]> {
  for (let from = 0; from < rows.length; from += MAX_BATCH_ROWS) {
    yield rows.slice(from, from + MAX_BATCH_ROWS);
  }
}

export async function countRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const row = await query.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (row as { count: number }).count;
}
