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

/** A transaction. No other write, on any server, changes what it depends on meanwhile. */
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

export interface WriteOptions {
  /** A request can outlast its sign-in, and even its account, so the write checks again. */
  sessionId?: string;
  /**
   * Lets the write run at the same time as others that have `keys`, none of them in common. It must
   * not depend on what those change, and may be undone and run again.
   */
  keys?: string[];
}

export type Writer = <Result>(
  work: (write: Write) => Promise<Result>,
  options?: WriteOptions,
) => Promise<Result>;

interface Waiting extends WriteOptions {
  work(write: Write): Promise<unknown>;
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

/** Stamps only rise. If the wall clock was set back, the dates that it gave are corrected first. */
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

/** The writes that can go first and all at once, without passing an earlier one of their sign-in. */
function independentIn(batch: Waiting[]): Waiting[] {
  const taken = new Set<string>();
  return batch.filter(({ sessionId, keys }) => {
    const all = (keys ?? []).concat(sessionId ?? []);
    const free = keys && !all.some((key) => taken.has(key));
    for (const key of all) taken.add(key);
    return free;
  });
}

/** Runs writes, and undoes only those that fail. Gives what to call after the commit. */
async function runBatch(db: Db, bus: Bus, batch: Waiting[]): Promise<(() => void)[]> {
  const [{ ticks, events }, signedIn] = await together(
    startBatch(db, batch.length),
    liveSessions(db, batch),
  );
  let sessions = signedIn;
  const isSignedIn = ({ sessionId }: Waiting): boolean => !sessionId || sessions.has(sessionId);
  const done = new Map<Waiting, Outcome>();
  const replies: (() => void)[] = [];

  /** All of them succeed, or all are undone. */
  async function run(writes: Waiting[]): Promise<void> {
    const [, ...outcomes] = await together(
      batch.length > 1 && sql`savepoint write`.execute(db),
      ...writes.map((waiting, at) => runWrite(db, ticks, done.size + at, waiting)),
    );
    if (outcomes.some(({ disconnections }) => disconnections.length > 0)) {
      sessions = await liveSessions(db, batch);
    }
    for (const [at, outcome] of outcomes.entries()) done.set(writes[at] as Waiting, outcome);
  }

  async function undo(error: unknown): Promise<void> {
    if (batch.length === 1) throw error;
    await sql`rollback to savepoint write`.execute(db).catch(() => Promise.reject(error));
  }

  // If one of these fails, they take their turns with the rest, which shows whose fault it was.
  const independent = independentIn(batch).filter(isSignedIn);
  if (independent.length > 1) await run(independent).catch(undo);

  for (const waiting of batch) {
    if (done.has(waiting)) continue;
    if (!isSignedIn(waiting)) {
      replies.push(() => waiting.reject(new Refusal('unauthenticated')));
      continue;
    }
    await run([waiting]).catch(async (error: unknown) => {
      await undo(error);
      replies.push(() => waiting.reject(error));
    });
  }

  const outcomes = [...done.values()];
  for (const [{ resolve }, { result }] of done) replies.push(() => resolve(result));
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

  return (work, options) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject, ...options });
      if (!draining) void drain();
    });
}
