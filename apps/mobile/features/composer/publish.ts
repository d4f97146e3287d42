import { editBetween, type Post } from '@textbook/contract';
import { toast } from '@/components/ui';
import { selectRecord, selectRecords, type Account } from '@/data';
import { i18n } from '@/locales';
import { dueDatesOf, type PostContent } from './postForm';

export type EditablePost = Pick<PostContent, 'title' | 'body' | 'materialIds' | 'dueAtByGroup'> &
  Partial<Pick<PostContent, 'scheduledFor' | 'maxScore'>>;

/** What an edit can make of a post. One that is already on the wall stays there. */
export function editableIn(
  post: Pick<Post, 'scheduledFor'>,
  { groupIds, quote, scheduledFor, ...content }: PostContent,
): EditablePost {
  return { ...content, ...(post.scheduledFor !== null && { scheduledFor }) };
}

/** A post and its copies on the teacher's other walls, of those that the device holds. */
export function copiesOf({ store }: Account, { batchId }: Pick<Post, 'batchId'>): Post[] {
  const state = store.getState();
  return selectRecords(state, 'groups').flatMap(({ id, teaches }) =>
    teaches ? selectRecords(state, 'posts', id).filter((post) => post.batchId === batchId) : [],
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
  { again }: { again: boolean },
): Promise<string[]> {
  const { items } = await account.call('createPost', { body: { ...wanted, id } });
  const copies = items.filter((post) => !post.deleted);
  for (const post of again ? copies : []) {
    const params = { id: post.id };
    const graded = post.assessmentId !== null;
    if (!wanted.groupIds.includes(post.groupId)) {
      if (graded) await account.call('updatePost', { params, body: { maxScore: null } });
      await account.call('deletePost', { params });
      continue;
    }
    // A post does not say its maximum, so that of a graded one is always sent.
    const dueAtByGroup = { ...wanted.dueAtByGroup, ...dueDatesOf([post]) };
    const found = { ...post, dueAtByGroup, maxScore: graded ? undefined : null };
    const body = editBetween<EditablePost>(found, editableIn(post, wanted));
    if (body.maxScore) body.dueAtByGroup = wanted.dueAtByGroup;
    if (Object.keys(body).length > 0) await account.call('updatePost', { params, body });
  }
  return wanted.groupIds.filter((groupId) => !copies.some((post) => post.groupId === groupId));
}
