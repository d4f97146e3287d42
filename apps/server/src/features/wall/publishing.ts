import type { Frame, Post } from '@textbook/contract';
import { attachedIds, type Attaching } from '../../db/attachments';
import type { Row } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Services } from '../../services';
import { now } from '../../time';
import { share } from '../library';
import { posts } from './collections';

export const postAppeared = (post: Post): Frame => ({ type: 'post.new', post });

/** For a post that is on the wall as of this write. */
export async function shareAttachments(write: Write, post: Row<'posts'>): Promise<void> {
  for (const materialId of attachedIds(post)) await share(write, materialId, post.groupId);
}

export const withoutMaterials = (
  { materialIds, quote }: Attaching,
  goneIds: string[],
): Attaching => ({
  materialIds: materialIds.filter((id) => !goneIds.includes(id)),
  quote: quote && goneIds.includes(quote.materialId) ? null : quote,
});

/** Puts a scheduled post on the wall, without the materials that were deleted while it waited. */
export async function publish(write: Write, scheduled: Row<'posts'>): Promise<Row<'posts'>> {
  const deleted = await write.db
    .selectFrom('materials')
    .select('id')
    .where('id', 'in', ['', ...attachedIds(scheduled)])
    .where('deleted', '=', true)
    .execute();
  const goneIds = deleted.map(({ id }) => id);
  const change = {
    scheduledFor: null,
    createdAt: write.now,
    ...withoutMaterials(scheduled, goneIds),
  };
  const post = await posts.update(write, scheduled, change, postAppeared);
  await shareAttachments(write, post);
  return post;
}

/**
 * Each post gets a write of its own, and so its own date. Of several servers, only one posts it.
 * Those of an archived group wait until it is restored.
 */
export async function publishDuePosts({ db, transact }: Services): Promise<void> {
  const nextDue = (current: Services['db']): Promise<Row<'posts'> | undefined> =>
    current
      .selectFrom('posts')
      .innerJoin('groups', 'groups.id', 'posts.groupId')
      .selectAll('posts')
      .where('scheduledFor', '<=', now())
      .where('deleted', '=', false)
      .where('archived', '=', false)
      .orderBy('scheduledFor')
      .orderBy('posts.createdAt')
      .limit(1)
      .executeTakeFirst();

  while (await nextDue(db)) {
    await transact(async (write) => {
      const post = await nextDue(write.db);
      if (post) await publish(write, post);
    });
  }
}
