import { editBetween, type Post } from '@textbook/contract';
import { toast } from '@/components/ui';
import { selectRecord, selectRecords, type Account } from '@/data';
import { i18n } from '@/locales';
import type { PostContent } from './postForm';

export type EditablePost = Pick<Post, 'body' | 'materialIds'> & Partial<Pick<Post, 'scheduledFor'>>;

/** What an edit can make of a post. One that is already on the wall stays there. */
export function editableIn(
  post: Pick<Post, 'scheduledFor'>,
  { body, materialIds, scheduledFor }: PostContent,
): EditablePost {
  return { body, materialIds, ...(post.scheduledFor !== null && { scheduledFor }) };
}

/** A post and its copies on other walls, of those that the device holds. */
export function copiesOf({ store }: Account, { batchId }: Pick<Post, 'batchId'>): Post[] {
  const state = store.getState();
  return selectRecords(state, 'groups').flatMap(({ id }) =>
    selectRecords(state, 'posts', id).filter((post) => post.batchId === batchId),
  );
}

/** For posts that were just given a time. Says which are on a wall all the same, if any are. */
export function warnIfPosted({ store }: Account, scheduled: Post[]): boolean {
  const state = store.getState();
  const groups = scheduled
    .filter(({ id }) => selectRecord(state, 'posts', id)?.scheduledFor === null)
    .map(({ groupId }) => selectRecord(state, 'groups', groupId)?.name)
    .join(', ');
  if (groups) toast.error(i18n.t('wall:schedule.alreadyPosted', { groups }));
  return groups !== '';
}

/**
 * Posts once, however often it is called with one id. An attempt whose reply was lost may have
 * gone through, and the teacher may have changed the draft since, so the posts are then brought in
 * line with it. Gives the groups added meanwhile, which need a post with another id.
 */
export async function publish(
  account: Pick<Account, 'call'>,
  id: string,
  wanted: PostContent,
): Promise<string[]> {
  const { items } = await account.call('createPost', { body: { ...wanted, id } });
  const copies = items.filter((post) => !post.deleted);
  for (const post of copies) {
    const params = { id: post.id };
    const body = editBetween<EditablePost>(post, editableIn(post, wanted));
    if (!wanted.groupIds.includes(post.groupId)) await account.call('deletePost', { params });
    else if (Object.keys(body).length > 0) await account.call('updatePost', { params, body });
  }
  return wanted.groupIds.filter((groupId) => !copies.some((post) => post.groupId === groupId));
}
