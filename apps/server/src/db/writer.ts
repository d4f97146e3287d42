import type { Frame } from '@textbook/contract';
import { sql } from 'kysely';
import { Announcements, type Audience } from '../realtime/announcements';
import type { Bus } from '../realtime/bus';
import { isoTime } from '../time';
import type { Db } from './schema';

/** One transaction. No other runs meanwhile, on any server, so what it has read stays true. */
export interface Write {
  db: Db;
  /** Later than that of every write before it. */
  stamp: string;
  /**
   * Sends a frame once the write is committed, and marks the audience as having something to catch
   * up on. So every change to a record must be told to all who may see it.
   */
  tell(audience: Audience, frame: Frame): void;
  /** Closes a user's sockets once the write is committed: those of one sign-in, or all. */
  disconnect(userId: string, sessionId?: string): void;
}

export type Writer = <Result>(work: (write: Write) => Promise<Result>) => Promise<Result>;

async function takeStamp(db: Db): Promise<string> {
  const now = Date.now();
  const { ms } = await db
    .updateTable('clock')
    .set({ ms: sql`case when ms < ${now} then ${now} else ms + 1 end` })
    .returning('ms')
    .executeTakeFirstOrThrow();
  return isoTime(ms);
}

export function createWriter(database: Db, bus: Bus): Writer {
  const run: Writer = async (work) => {
    const { result, committed } = await database.transaction().execute(async (db) => {
      const stamp = await takeStamp(db);
      const news = new Announcements();
      const result = await work({ db, stamp, tell: news.tell, disconnect: news.disconnect });
      return { result, committed: await bus.publish(db, await news.address(db, stamp)) };
    });
    committed();
    return result;
  };

  // Writes wait here and not on the clock's lock, where each would hold a connection from readers.
  let queue: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = queue.then(() => run(work));
    queue = result.catch(() => undefined);
    return result;
  };
}
