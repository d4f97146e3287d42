import { sql } from 'kysely';
import type { Db, Tables } from '../../db/schema';

type Table = Exclude<keyof Tables, 'mailbox'>;
type AnyRow = Record<string, unknown>;

/** Each table's key, with a table after those it refers to. A new table must be added to compile. */
const KEYS: { [Name in Table]: (keyof Tables[Name] & string)[] } = {
  clock: ['ms'],
  school: ['teacherCode'],
  users: ['id'],
  usage: ['userId'],
  sessions: ['id'],
  throttles: ['key'],
  supportRequests: ['id'],
  groups: ['id'],
  memberships: ['groupId', 'userId'],
  materials: ['id'],
  shares: ['materialId', 'groupId'],
  posts: ['id'],
  comments: ['id'],
  threads: ['id'],
  messages: ['id'],
  assessments: ['id'],
  grades: ['assessmentId', 'studentId'],
  personalRecords: ['userId', 'collection', 'id'],
  jobs: ['id'],
};

/** Well under both databases' limit of about 32,000 values in a statement. */
const ROWS_AT_ONCE = 500;

async function* batchesOf(db: Db, table: Table): AsyncGenerator<AnyRow[]> {
  const key: string[] = KEYS[table];
  const columns = sql.join(key.map((column) => sql.ref(column)));
  for (let rest = sql``; ;) {
    const { rows } = await sql<AnyRow>`
      select * from ${sql.table(table)} ${rest} order by ${columns} limit ${ROWS_AT_ONCE}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** JSON columns are read as values, and written as text. */
function toStored(row: AnyRow): AnyRow {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof Object) row[column] = JSON.stringify(value);
  }
  return row;
}

/** Copies between two transactions, of either kind of database, into one that has no accounts. */
export async function copyTables(from: Db, to: Db, except: Table[] = []): Promise<void> {
  // Even a school without accounts has rows in these.
  for (const table of ['clock', 'school', 'throttles'] as const)
    await to.deleteFrom(table).execute();
  for (const table of Object.keys(KEYS) as Table[]) {
    if (except.includes(table)) continue;
    for await (const rows of batchesOf(from, table)) {
      await to.insertInto(table).values(rows.map(toStored)).execute();
    }
  }
}
