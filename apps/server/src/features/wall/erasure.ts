import type { Db, Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import { ERASURE_DELAY_MS, fromNow } from '../../time';
import { comments, posts } from './collections';

export function deletionMark(): Pick<Row<'comments'>, 'deleted' | 'eraseAt'> {
  return { deleted: true, eraseAt: fromNow(ERASURE_DELAY_MS) };
}

/** `trustedTime` does not follow a clock that jumps ahead. */
export async function eraseDeletedComments(db: Db, trustedTime: string): Promise<void> {
  const erasure = db.updateTable('comments').set({ body: '', quote: null, eraseAt: null });
  await erasure.where('eraseAt', '<=', trustedTime).execute();
}

export async function anonymiseComments(write: Write, authorId: string): Promise<void> {
  const groups = write.db.selectFrom('memberships').select('groupId');
  for (const { groupId } of await groups.where('userId', '=', authorId).execute()) {
    await comments.updateAll(write, { groupId, authorId }, { anonymous: true });
  }
}

/** Deletes a post with its comments. */
export async function removePost(write: Write, { id }: { id: string }): Promise<void> {
  const blank = {
    title: '',
    body: '',
    dueAt: null,
    materialIds: [],
    quote: null,
    pinned: false,
    commentCount: 0,
  };
  await posts.update(write, { id }, { ...blank, deleted: true });
  // Devices drop these with the post, so they need no new stamp.
  await write.db.deleteFrom('completions').where('postId', '=', id).execute();
  const marked = write.db.updateTable('comments').set(deletionMark());
  await marked.where('postId', '=', id).where('deleted', '=', false).execute();
}
