import { randomUUID } from 'node:crypto';
import type { Thread } from '@textbook/contract';
import { readPage } from '../../db/paging';
import type { Write } from '../../db/writer';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { refuse } from '../../refusal';
import { sharesClass } from '../groups';
import { selectThreads, threads } from './collections';

const THREADS_PER_PAGE = 200;

export const listThreads: Handlers['listThreads'] = ({ db, viewer, query: { since, cursor } }) => {
  const rows = selectThreads(db)
    .where(threads.seenBy(viewer.id))
    .where('threads.stamp', '>', since ?? '');
  return pagedList(viewer, { cursor, size: THREADS_PER_PAGE }, (range) =>
    readPage(
      rows,
      { table: 'threads', by: ['lastMessageAt', 'id'], direction: 'desc' },
      range,
      threads.view,
    ),
  );
};

/** Finds their thread, or starts it if they share a class. */
export async function threadBetween(
  write: Write,
  userId: string,
  otherId: string,
): Promise<Thread> {
  const { db } = write;
  const [firstId, secondId] = userId < otherId ? [userId, otherId] : [otherId, userId];
  const existing = await selectThreads(db)
    .where('firstId', '=', firstId)
    .where('secondId', '=', secondId)
    .executeTakeFirst();
  if (existing) return threads.view(existing);

  if (!(await sharesClass(db, userId, otherId))) refuse('forbidden');
  const id = randomUUID();
  await threads.put(write, { id, firstId, secondId, lastMessageAt: write.now });
  return threads.find(db, userId, id);
}

export const openThread: Handlers['openThread'] = ({ transact, viewer, body }) =>
  transact((write) => threadBetween(write, viewer.id, body.userId));

/** Threads show the user's name, so their records change with it. */
export function renameInThreads(write: Write, userId: string): Promise<void> {
  return threads.updateAll(write, () => threads.seenBy(userId), {});
}
