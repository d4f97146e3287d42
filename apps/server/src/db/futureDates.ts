import type { BusEvent } from '../realtime/bus';
import { DAY, ERASURE_DELAY_MS, isoTime, MAX_SKEW_MS } from '../time';
import { keyOf, primaryKeys, untyped, type AnyRow } from './rows';
import type { Db, Tables } from './schema';

/** The columns that say when something happened, as users see it. */
const DATE_COLUMNS = {
  users: ['createdAt'],
  groups: ['createdAt'],
  memberships: ['joinedAt'],
  materials: ['createdAt'],
  posts: ['createdAt', 'editedAt'],
  comments: ['createdAt'],
  reports: ['createdAt'],
  threads: ['lastMessageAt'],
  messages: ['createdAt', 'readAt'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

const datedTables = Object.keys(DATE_COLUMNS) as (keyof typeof DATE_COLUMNS)[];

/** No school is older than the first release. */
const EARLIEST_DATE = '2027-01-01T00:00:00.000Z';

/**
 * Where each future date belongs: in the same order and as far apart, ending just before `now`.
 * If they do not fit after `lastPast`, then it is today's clock that is wrong, and none is moved.
 */
export function moveIntoPast(future: string[], lastPast: string, now: number): Map<string, string> {
  const latestFirst = [...new Set(future)].sort().reverse();
  let age = 0;
  const ages = latestFirst.map((date, index) => {
    // A long gap is where the clock jumped, or a holiday.
    const gap = Date.parse(latestFirst[index - 1] ?? date) - Date.parse(date);
    return [date, (age += Math.min(gap, DAY))] as const;
  });
  const room = Math.max(0, now - Date.parse(lastPast) - 2);
  if (isoTime(now) < lastPast || age > room + MAX_SKEW_MS) return new Map();
  const scale = age > room ? room / age : 1;
  return new Map(ages.map(([date, ms]) => [date, isoTime(now - 1 - Math.round(ms * scale))]));
}

async function lastPastDate(db: Db, now: string): Promise<string> {
  let last = EARLIEST_DATE;
  for (const table of datedTables) {
    for (const column of DATE_COLUMNS[table]) {
      const { latest } = await untyped(db)
        .selectFrom(table)
        .select(({ fn }) => fn.max<string | null>(column).as('latest'))
        .where(column, '<=', now)
        .executeTakeFirstOrThrow();
      if (latest && latest > last) last = latest;
    }
  }
  return last;
}

/** Undoes what a clock that ran ahead has left. Gives the events that have devices fetch that. */
export async function correctFutureDates(db: Db, now: number, stamp: string): Promise<BusEvent[]> {
  const today = isoTime(now);
  await db.updateTable('jobs').set({ dueAt: today }).where('dueAt', '>', today).execute();

  const misdated: { table: keyof typeof DATE_COLUMNS; column: string; row: AnyRow }[] = [];
  for (const table of datedTables) {
    for (const column of DATE_COLUMNS[table]) {
      const query = untyped(db)
        .selectFrom(table)
        .select([...primaryKeys[table], column]);
      const rows = await query.where(column, '>', today).execute();
      for (const row of rows) misdated.push({ table, column, row });
    }
  }
  const future = misdated.map(({ row, column }) => String(row[column]));
  const moved = moveIntoPast(future, await lastPastDate(db, today), now);
  // Those that cannot be moved show that it is today's clock that is wrong.
  if (future.length > 0 && moved.size === 0) return [];

  const erasure = isoTime(now + ERASURE_DELAY_MS);
  for (const table of ['comments', 'reports'] as const) {
    await db.updateTable(table).set({ eraseAt: erasure }).where('eraseAt', '>', erasure).execute();
  }
  const requests = db.updateTable('supportRequests').set({ createdAt: today });
  await requests.where('createdAt', '>', today).execute();
  if (moved.size === 0) return [];

  for (const { table, column, row } of misdated) {
    await untyped(db)
      .updateTable(table)
      .set({ [column]: moved.get(String(row[column])), stamp })
      .where((eb) => eb.and(keyOf(table, row)))
      .execute();
  }
  // A group's record shows when its viewer joined.
  await db.updateTable('groups').set({ stamp }).execute();
  await db.updateTable('activity').set({ stamp }).execute();
  const users = await db.selectFrom('users').select('id').execute();
  return [{ to: users.map(({ id }) => id), frame: { type: 'stale' } }];
}
