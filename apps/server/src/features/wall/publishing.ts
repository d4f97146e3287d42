import type { Updateable } from 'kysely';
import type { Row, Tables } from '../../db/schema';
import type { Write } from '../../db/writer';
import type { Services } from '../../services';
import { now } from '../../time';
import { share } from '../library';
import { toPost } from './records';

type Attaching = Pick<Row<'posts'>, 'materialIds' | 'quote'>;

export const attachedIds = ({ materialIds, quote }: Attaching): string[] =>
  quote ? [...materialIds, quote.materialId] : materialIds;

export function savePost(
  write: Write,
  id: string,
  change: Updateable<Tables['posts']>,
): Promise<Row<'posts'>> {
  const update = write.db.updateTable('posts').set({ ...change, stamp: write.stamp });
  return update.where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function announceChange(write: Write, post: Row<'posts'>): void {
  write.tell(
    { groupId: post.groupId, only: post.scheduledFor ? 'teacher' : undefined },
    { type: 'changed', changes: { posts: [toPost(post)] } },
  );
}

/** For a post that is on the wall as of this write. */
export async function announceAppearance(write: Write, post: Row<'posts'>): Promise<void> {
  for (const materialId of attachedIds(post)) await share(write, materialId, post.groupId);
  write.tell({ groupId: post.groupId }, { type: 'post.new', post: toPost(post) });
}

/** Puts a scheduled post on the wall, without the materials that were deleted while it waited. */
export async function publish(write: Write, scheduled: Row<'posts'>): Promise<Row<'posts'>> {
  const { id, quote, materialIds } = scheduled;
  const deleted = await write.db
    .selectFrom('materials')
    .select('id')
    .where('ownerId', '=', scheduled.authorId)
    .where('deleted', '=', true)
    .execute();
  const exists = (materialId: string): boolean => !deleted.some((gone) => gone.id === materialId);

  const post = await savePost(write, id, {
    scheduledFor: null,
    createdAt: write.stamp,
    materialIds: JSON.stringify(materialIds.filter(exists)),
    ...(quote && !exists(quote.materialId) && { quote: null }),
  });
  await announceAppearance(write, post);
  return post;
}

/**
 * Each gets a write of its own, for its own place on the wall. Any server may do it, but once.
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
