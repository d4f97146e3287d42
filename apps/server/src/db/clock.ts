import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

/** The first of a run of milliseconds that no other write has, as a stamp and as a date. */
export interface Ticks {
  stampMs: number;
  dateMs: number;
}

/** Locks the clock until the transaction ends, and takes `count` milliseconds from it. */
export async function takeTicks(db: Db, now: number, count: number): Promise<Ticks> {
  const advanced = (column: RawBuilder<unknown>): RawBuilder<number> =>
    sql`case when ${column} < ${now} then ${now} else ${column} + 1 end + ${count - 1}`;
  const { ms, dateMs } = await db
    .updateTable('clock')
    .set({ ms: advanced(sql.ref('ms')), dateMs: advanced(sql.ref('dateMs')) })
    .returning(['ms', 'dateMs'])
    .executeTakeFirstOrThrow();
  return { stampMs: ms - (count - 1), dateMs: dateMs - (count - 1) };
}
