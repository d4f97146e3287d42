import { randomUUID } from 'node:crypto';
import type { Frame, Thread } from '@textbook/contract';
import type { SelectQueryBuilder } from 'kysely';
import { readPage, type Page, type Range } from '../../db/paging';
import type { Db, Row, Tables } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { sharesClass } from '../groups';

type NamedThread = Row<'threads'> & { firstName: string; secondName: string };
type WithPeople = Tables & Record<'first' | 'second', Tables['users']>;

function threadsOf(
  db: Db,
  userId: string,
  since = '',
): SelectQueryBuilder<WithPeople, 'threads' | 'first' | 'second', NamedThread> {
  return db
    .selectFrom('threads')
    .innerJoin('users as first', 'first.id', 'firstId')
    .innerJoin('users as second', 'second.id', 'secondId')
    .selectAll('threads')
    .select(['first.displayName as firstName', 'second.displayName as secondName'])
    .where((eb) => eb('firstId', '=', userId).or('secondId', '=', userId))
    .where('threads.stamp', '>', since);
}

function toThread(row: NamedThread): Thread {
  const { id, firstId, secondId, firstName, secondName, lastMessageAt, stamp } = row;
  const people = { participantIds: [firstId, secondId], participantNames: [firstName, secondName] };
  return { id, ...people, lastMessageAt, stamp, deleted: false };
}

export async function ownThread(db: Db, userId: string, id: string): Promise<Thread> {
  const row = await threadsOf(db, userId).where('threads.id', '=', id).executeTakeFirst();
  return row ? toThread(row) : refuse('notFound');
}

export function tellBoth(write: Write, thread: Thread, frame: Frame): void {
  for (const userId of thread.participantIds) write.tell({ userId }, frame);
}

function announceThread(write: Write, thread: Thread): Thread {
  tellBoth(write, thread, { type: 'changed', changes: { threads: [thread] } });
  return thread;
}

export const listThreads: Handlers['listThreads'] = ({ db, viewer, query }) =>
  pagedList(viewer, query, (range) =>
    readPage(
      threadsOf(db, viewer.id, query.since),
      { table: 'threads', by: ['lastMessageAt', 'id'], direction: 'desc' },
      range,
      toThread,
    ),
  );

export const openThread: Handlers['openThread'] = ({ transact, viewer, body: { userId } }) =>
  transact(async (write) => {
    const { db, stamp } = write;
    const [firstId, secondId] = viewer.id < userId ? [viewer.id, userId] : [userId, viewer.id];
    const existing = await threadsOf(db, viewer.id)
      .where('firstId', '=', firstId)
      .where('secondId', '=', secondId)
      .executeTakeFirst();
    if (existing) return toThread(existing);

    if (!(await sharesClass(db, viewer.id, userId))) refuse('forbidden');
    const thread = { id: randomUUID(), firstId, secondId, lastMessageAt: stamp, stamp };
    await db.insertInto('threads').values(thread).execute();
    return announceThread(write, await ownThread(db, viewer.id, thread.id));
  });

export async function announceRenameToThreads(write: Write, userId: string): Promise<void> {
  await write.db
    .updateTable('threads')
    .set({ stamp: write.stamp })
    .where((eb) => eb('firstId', '=', userId).or('secondId', '=', userId))
    .execute();
  for (const row of await threadsOf(write.db, userId).execute())
    announceThread(write, toThread(row));
}

export function readThreadChanges(
  db: Db,
  userId: string,
  since: string | undefined,
  range: Range,
): Promise<Page<Thread>> {
  const threads = threadsOf(db, userId, since);
  return readPage(threads, { table: 'threads', by: ['stamp', 'id'] }, range, toThread);
}
