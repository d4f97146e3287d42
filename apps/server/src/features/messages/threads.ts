import { randomUUID } from 'node:crypto';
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

export const openThread: Handlers['openThread'] = ({ transact, viewer, body: { userId } }) =>
  transact(async (write) => {
    const { db } = write;
    const [firstId, secondId] = viewer.id < userId ? [viewer.id, userId] : [userId, viewer.id];
    const existing = await selectThreads(db)
      .where('firstId', '=', firstId)
      .where('secondId', '=', secondId)
      .executeTakeFirst();
    if (existing) return threads.view(existing);

    if (!(await sharesClass(db, viewer.id, userId))) refuse('forbidden');
    const id = randomUUID();
    await threads.put(write, { id, firstId, secondId, lastMessageAt: write.now });
    return threads.find(db, viewer.id, id);
  });

/** Threads show the user's name, so their records change with it. */
export function renameInThreads(write: Write, userId: string): Promise<void> {
  return threads.updateAll(write, () => threads.seenBy(userId), {});
}
