import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery, sql } from 'kysely';
import { Announcements, type Voice } from '../realtime/announcements';
import type { Bus } from '../realtime/bus';
import { isoTime } from '../time';
import type { Db } from './schema';
import { send } from './send';

/** All of it happens or none. No other runs meanwhile, on any server, so what it reads stays true. */
export interface Write extends Voice {
  db: Db;
  /** Later than that of every write before it. */
  stamp: string;
}

export type Writer = <Result>(work: (write: Write) => Promise<Result>) => Promise<Result>;

interface Waiting {
  work(write: Write): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Under PostgreSQL's 64 subtransactions, past which every reader slows. */
const MOST_IN_A_COMMIT = 32;

/** Locks the clock, and gives the first of `count` milliseconds that no other write has. */
async function takeStamps(db: Db, count: number): Promise<number> {
  const now = Date.now();
  const { ms } = await db
    .updateTable('clock')
    .set({ ms: sql`case when ms < ${now} then ${now} else ms + 1 end + ${count - 1}` })
    .returning('ms')
    .executeTakeFirstOrThrow();
  return ms - (count - 1);
}

/** Runs writes in turn. One that fails is undone alone. Gives what to call after the commit. */
async function runBatch(db: Db, bus: Bus, batch: Waiting[]): Promise<(() => void)[]> {
  const first = await takeStamps(db, batch.length);
  const news = new Announcements();
  const outcomes: (() => void)[] = [];

  for (const [turn, { work, resolve, reject }] of batch.entries()) {
    if (batch.length > 1) await send(db, CompiledQuery.raw('savepoint write'));
    try {
      const result = await news.gather((say) => work({ db, stamp: isoTime(first + turn), ...say }));
      outcomes.push(() => resolve(result));
    } catch (error) {
      if (batch.length === 1) throw error;
      await sql`rollback to savepoint write`.execute(db).catch(() => Promise.reject(error));
      outcomes.push(() => reject(error));
    }
  }
  const events = await news.address(db, isoTime(first + batch.length - 1));
  return [await bus.publish(db, events), ...outcomes];
}

/**
 * Writes wait here and not on the clock's lock, where each would keep a connection from readers.
 * Those that waited together share a commit, so a busy server flushes its disk no more often.
 */
export function createWriter(database: Db, bus: Bus): Writer {
  const waiting: Waiting[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      // SQLite never yields, so this is when other requests get to run, and to join the batch.
      await nextTurn();
      const batch = waiting.splice(0, MOST_IN_A_COMMIT);
      try {
        const committed = await database.transaction().execute((db) => runBatch(db, bus, batch));
        for (const settle of committed) settle();
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!draining) void drain();
    });
}
