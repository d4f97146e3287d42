import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { markActivity, toEvents, type Announcement } from '../realtime/announcements';
import type { Bus, BusEvent } from '../realtime/bus';
import { Refusal } from '../refusal';
import { isoTime, MAX_SKEW_MS } from '../time';
import { takeTicks, type Ticks } from './clock';
import { correctFutureDates } from './futureDates';
import { pipelined, together } from './pipeline';
import type { Db } from './schema';

/** All of it happens or none. No other runs meanwhile, on any server, so what it reads stays true. */
export interface Write {
  db: Db;
  /** Orders writes: later than that of every write before it. It is no date. */
  stamp: string;
  /** The date of this write, by the wall clock. */
  now: string;
  /** Runs `prepare` when the work is done, and sends what it gives after the commit. */
  announce(prepare: () => Announcement[] | Promise<Announcement[]>): void;
  /** Closes a user's sockets after the commit: those of one sign-in, or all. */
  disconnect(userId: string, sessionId?: string): void;
}

/** A request can outlast its sign-in, and even its account, so a write for `sessionId` checks again. */
export type Writer = <Result>(
  work: (write: Write) => Promise<Result>,
  sessionId?: string,
) => Promise<Result>;

interface Waiting {
  work(write: Write): Promise<unknown>;
  sessionId?: string;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Outcome {
  result: unknown;
  announcements: Announcement[];
  disconnections: BusEvent[];
}

/** Under PostgreSQL's 64 subtransactions, past which every reader slows. */
const MAX_WRITES_PER_COMMIT = 32;

async function runWrite(db: Db, ticks: Ticks, turn: number, { work }: Waiting): Promise<Outcome> {
  const pending: Parameters<Write['announce']>[0][] = [];
  const disconnections: BusEvent[] = [];
  const result = await work({
    db,
    stamp: isoTime(ticks.stampMs + turn),
    now: isoTime(ticks.dateMs + turn),
    announce: (prepare) => pending.push(prepare),
    disconnect: (userId, sessionId) => disconnections.push({ disconnect: { userId, sessionId } }),
  });
  const announcements: Announcement[][] = [];
  for (const prepare of pending) announcements.push(await prepare());
  return { result, announcements: announcements.flat(), disconnections };
}

/** A stamp only ever rises. Dates go back with the wall clock, and take those given since along. */
async function startBatch(db: Db, count: number): Promise<{ ticks: Ticks; events: BusEvent[] }> {
  const now = Date.now();
  const ticks = await takeTicks(db, now, count);
  if (ticks.dateMs <= Date.now() + MAX_SKEW_MS) return { ticks, events: [] };
  const events = await correctFutureDates(db, now, isoTime(ticks.stampMs));
  await db.updateTable('clock').set({ dateMs: 0 }).execute();
  return { ticks: await takeTicks(db, now, count), events };
}

async function liveSessions(db: Db, batch: Waiting[]): Promise<Set<string>> {
  const ids = batch.flatMap(({ sessionId }) => sessionId ?? []);
  if (ids.length === 0) return new Set();
  const rows = await db.selectFrom('sessions').select('id').where('id', 'in', ids).execute();
  return new Set(rows.map(({ id }) => id));
}

/** Runs writes in turn. One that fails is undone alone. Gives what to call after the commit. */
async function runBatch(db: Db, bus: Bus, batch: Waiting[]): Promise<(() => void)[]> {
  const { ticks, events } = await startBatch(db, batch.length);
  let sessions = await liveSessions(db, batch);
  const outcomes: Outcome[] = [];
  const replies: (() => void)[] = [];

  for (const [turn, waiting] of batch.entries()) {
    if (waiting.sessionId && !sessions.has(waiting.sessionId)) {
      replies.push(() => waiting.reject(new Refusal('unauthenticated')));
      continue;
    }
    try {
      const [, outcome] = await together(
        batch.length > 1 && sql`savepoint write`.execute(db),
        runWrite(db, ticks, turn, waiting),
      );
      if (outcome.disconnections.length > 0) sessions = await liveSessions(db, batch);
      outcomes.push(outcome);
      replies.push(() => waiting.resolve(outcome.result));
    } catch (error) {
      if (batch.length === 1) throw error;
      await sql`rollback to savepoint write`.execute(db).catch(() => Promise.reject(error));
      replies.push(() => waiting.reject(error));
    }
  }

  const announcements = outcomes.flatMap((outcome) => outcome.announcements);
  const [, frames] = await together(
    markActivity(db, announcements, isoTime(ticks.stampMs + batch.length - 1)),
    toEvents(db, announcements),
  );
  const disconnections = outcomes.flatMap((outcome) => outcome.disconnections);
  const deliver = await bus.publish(db, [...disconnections, ...events, ...frames]);
  return [deliver, ...replies];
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
      const batch = waiting.splice(0, MAX_WRITES_PER_COMMIT);
      try {
        const committed = await database
          .transaction()
          .execute(async (db) => runBatch(await pipelined(db), bus, batch));
        for (const settle of committed) settle();
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = false;
  }

  return (work, sessionId) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, sessionId, resolve, reject });
      if (!draining) void drain();
    });
}
