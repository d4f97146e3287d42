import type { Post } from '@textbook/contract';
import { selectAllRecords, selectRecord, type Account } from '@/data';

/** How many walls that can still change hold this post. */
export function countCopies({ store }: Account, { batchId }: Post): number {
  const state = store.getState();
  return selectAllRecords(state, 'posts').filter(
    (post) => post.batchId === batchId && !selectRecord(state, 'groups', post.groupId)?.archived,
  ).length;
}
