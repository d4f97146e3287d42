import type { Group, Post } from '@textbook/contract';
import { selectRecords, type Account } from '@/data';

/** The groups on whose walls a post, or a copy of it, still is. */
export function groupsWithCopies({ store }: Account, { batchId }: Post): Group[] {
  const state = store.getState();
  return selectRecords(state, 'groups').filter(({ id }) =>
    selectRecords(state, 'posts', id).some((post) => post.batchId === batchId),
  );
}
