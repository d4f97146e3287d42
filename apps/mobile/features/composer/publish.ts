import type { Body, Post } from '@textbook/contract';
import type { Account } from '@/data';
import type { PostContent } from './postForm';

/** The part of `wanted` that differs from a post. What is already on the wall stays there. */
export function changesTo(post: Post, wanted: PostContent): Body<'updatePost'> | null {
  const { body, materialIds, scheduledFor } = wanted;
  const changes = {
    ...(body !== post.body && { body }),
    ...(materialIds.join() !== post.materialIds.join() && { materialIds }),
    ...(post.scheduledFor !== null && scheduledFor !== post.scheduledFor && { scheduledFor }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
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
    const body = changesTo(post, wanted);
    if (!wanted.groupIds.includes(post.groupId)) await account.call('deletePost', { params });
    else if (body) await account.call('updatePost', { params, body });
  }
  return wanted.groupIds.filter((groupId) => !copies.some((post) => post.groupId === groupId));
}
